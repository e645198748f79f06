import { mapValues, omit } from 'es-toolkit';

function createOfflineError(code) {
  return Object.assign(new Error('deviceStatus.isOnline is false'), { code });
}

/** Makes the backend services fail, with the codes that Firebase uses, while `deviceStatus.isOnline` is false. */
export function withOfflineSwitch({ auth, callFunction, createRemoteJournal }, deviceStatus) {
  const isOnline = () => deviceStatus.getState().isOnline;
  const requireNetwork =
    (code, request) =>
    (...requestArguments) =>
      isOnline() ? request(...requestArguments) : Promise.reject(createOfflineError(code));

  function createSwitchedRemoteJournal(userId) {
    const remote = createRemoteJournal(userId);
    return {
      ...mapValues(remote, (request) => requireNetwork('unavailable', request)),
      // An offline Firestore listener stays silent. Sync subscribes again when the status changes.
      subscribe: (collection, options) => (isOnline() ? remote.subscribe(collection, options) : () => {}),
    };
  }

  const authRequests = omit(auth, ['subscribe', 'signOut']);
  return {
    auth: { ...auth, ...mapValues(authRequests, (request) => requireNetwork('auth/network-request-failed', request)) },
    callFunction: requireNetwork('functions/internal', callFunction),
    createRemoteJournal: createSwitchedRemoteJournal,
  };
}
