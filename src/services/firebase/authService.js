import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

/** Failures reject with Firebase's `auth/…` codes. */
export function createAuthService(auth) {
  return {
    /** Calls `listener` with `{ id, email }`, or null when signed out. A stored session is kept while offline. */
    subscribe: (listener) => onAuthStateChanged(auth, (user) => listener(user && { id: user.uid, email: user.email })),
    signIn: ({ email, password }) => signInWithEmailAndPassword(auth, email, password),
    createAccount: ({ email, password }) => createUserWithEmailAndPassword(auth, email, password),
    sendPasswordReset: ({ email }) => sendPasswordResetEmail(auth, email),
    async reauthenticate({ email, password }) {
      await auth.authStateReady();
      await reauthenticateWithCredential(auth.currentUser, EmailAuthProvider.credential(email, password));
    },
    signOut: () => signOut(auth),
  };
}
