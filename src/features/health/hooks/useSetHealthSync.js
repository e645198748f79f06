import { useJournalWrite, useProfile } from '@/shared/hooks';

/** Returns `setHealthSync(isEnabled)`, which saves the setting. */
export function useSetHealthSync() {
  const { id } = useProfile();
  const write = useJournalWrite();
  // The whole profile is written, and a stale copy must not revert a goal that was edited elsewhere.
  return (healthSync) => write([{ collection: 'profile', fields: { id, healthSync }, isLowPriority: true }]);
}
