/** An auth service with one account. Its requests are Jest mocks, so a test can make one reject. */
export function createMemoryAuth({ user, isSignedIn }) {
  const listeners = new Set();
  let currentUser = isSignedIn ? user : null;

  async function setCurrentUser(nextUser) {
    currentUser = nextUser;
    listeners.forEach((listener) => listener(currentUser));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentUser);
      return () => listeners.delete(listener);
    },
    signIn: jest.fn(() => setCurrentUser(user)),
    createAccount: jest.fn(() => setCurrentUser(user)),
    sendPasswordReset: jest.fn(async () => {}),
    reauthenticate: jest.fn(async () => {}),
    signOut: () => setCurrentUser(null),
  };
}
