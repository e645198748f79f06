import { limitAsync } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { createUserStorage, openJournal, removeSyncedRecords } from '@/storage';
import { startSync } from '@/sync';

const DELETION_TIMEOUT_MS = 300_000;

/**
 * Opens and closes the signed-in user's journal and its sync. Transitions run one at a time, so two journals never
 * write the same keys. `status` is 'loading', 'signedOut', 'ready' (with `account`) or 'failed' (with `error`).
 */
export function createAccountController({
  auth,
  storage,
  clock,
  createId,
  createRemoteJournal,
  deviceStatus,
  notifications,
  callFunction,
}) {
  const store = createStore(() => ({ status: 'loading' }));
  let user = null;

  async function closeAccount() {
    const { account } = store.getState();
    store.setState({ status: 'loading' }, true);
    account?.sync.stop();
    await account?.journal.close();
  }

  async function openAccount() {
    if (!user) return { status: 'signedOut' };
    const journal = await openJournal({ userStorage: createUserStorage(storage, user.id), clock, createId });
    const sync = startSync({ journal, remote: createRemoteJournal(user.id), deviceStatus });
    return {
      status: 'ready',
      account: { id: createId(), user, journal, sync, signOut: auth.signOut, restoreFromServer, deleteAccount },
    };
  }

  const runTransition = limitAsync(async (whileClosed) => {
    await closeAccount();
    try {
      await whileClosed();
      store.setState(await openAccount(), true);
    } catch (error) {
      store.setState({ status: 'failed', error }, true);
    }
  }, 1);

  function restoreFromServer() {
    return runTransition(() => removeSyncedRecords(createUserStorage(storage, user.id), createId));
  }

  /** Rejects, leaving the local copy as it is, when the server does not confirm the deletion. */
  async function deleteAccount() {
    const userStorage = createUserStorage(storage, user.id);
    await callFunction('deleteAccount', {}, { timeoutMs: DELETION_TIMEOUT_MS });
    await runTransition(async () => {
      user = null;
      await Promise.all((await userStorage.listKeys()).map(userStorage.removeKey));
      await notifications.cancelAll();
      await auth.signOut();
    });
  }

  function switchUser(nextUser) {
    return runTransition(async () => {
      const previousUser = user;
      user = nextUser;
      if (!previousUser || previousUser.id === nextUser?.id) return;
      await notifications.cancelAll();
      await removeSyncedRecords(createUserStorage(storage, previousUser.id), createId);
    });
  }

  /** Follows the auth state until the returned function is called. */
  function start() {
    const unsubscribe = auth.subscribe(switchUser);
    return () => {
      unsubscribe();
      runTransition(() => {
        user = null;
      });
    };
  }

  return { store, start, reopen: () => runTransition(() => {}), restoreFromServer };
}
