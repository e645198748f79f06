import { COLLECTION_NAMES } from '@plateline/domain';
import { limitAsync } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { listenForChanges, pullFirstPage, pullOlderPage } from './pull.js';
import { listPendingItems, pushPendingRecords, requeueFailedRecords } from './push.js';
import { retryUntilAborted } from './retryUntilAborted.js';

/**
 * Keeps `journal` and `remote` in step until `stop`. It pushes whenever a record is pending and listens while the app
 * is in the foreground. A change of `deviceStatus` restarts both, which skips any backoff delay.
 */
export function startSync({ journal, remote, deviceStatus }) {
  // The server has answered for the profile since launch (`isProfileConfirmed`) or since the last restart
  // (`isProfileCurrent`). `error` is the latest failure.
  const store = createStore(() => ({ isProfileConfirmed: false, isProfileCurrent: false, error: null }));
  const onError = (error) => store.setState({ error });
  const pushPending = limitAsync(() => pushPendingRecords({ journal, remote }), 1);
  let controller = new AbortController();

  function startPushing(signal) {
    const pushWithRetry = limitAsync(async () => {
      if (listPendingItems(journal).length === 0) return;
      await retryUntilAborted(() => pushPending().then(() => onError(null)), { signal, onError });
    }, 1);

    const unsubscribe = journal.store.subscribe(pushWithRetry);
    signal.addEventListener('abort', unsubscribe);
    pushWithRetry();
  }

  async function startPulling(signal) {
    const runWithRetry = (operation) => retryUntilAborted(operation, { signal, onError });
    const pulls = COLLECTION_NAMES.map((collection) => ({ journal, remote, collection }));
    await Promise.all(pulls.map((pull) => runWithRetry(() => pullFirstPage(pull))));

    for (const pull of pulls) {
      const onCurrent = () => {
        if (pull.collection === 'profile')
          store.setState({ isProfileConfirmed: true, isProfileCurrent: true, error: null });
      };
      runWithRetry(() => listenForChanges({ ...pull, signal, onCurrent }));
    }

    await runWithRetry(async () => {
      let hasMore = true;
      while (hasMore && !signal.aborted) hasMore = (await Promise.all(pulls.map(pullOlderPage))).includes(true);
    });
  }

  function restart() {
    controller.abort();
    controller = new AbortController();
    store.setState({ isProfileCurrent: false, error: null });
    startPushing(controller.signal);
    if (deviceStatus.getState().isForeground) startPulling(controller.signal);
  }

  const unsubscribeFromDevice = deviceStatus.subscribe(restart);
  restart();

  return {
    store,
    /** Resolves when every record that was pending is sent or refused; rejects when the server is unreachable. */
    pushPending,
    async retry() {
      await requeueFailedRecords(journal);
      restart();
    },
    stop() {
      unsubscribeFromDevice();
      controller.abort();
    },
  };
}
