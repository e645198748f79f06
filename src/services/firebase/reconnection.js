import { disableNetwork, enableNetwork } from 'firebase/firestore';

/**
 * Restarts Firestore's streams whenever the app resumes or regains its network. The SDK has no connectivity monitor on
 * React Native, so it would otherwise wait out a dead socket or a backoff of about a minute.
 */
export function startReconnecting(firestore, deviceStatus) {
  deviceStatus.subscribe(({ isOnline, isForeground }) => {
    if (!isOnline || !isForeground) return;
    // The SDK queues both calls. Awaiting the first would let a read run between them and fail as offline.
    disableNetwork(firestore);
    enableNetwork(firestore);
  });
}
