import { useEffect } from 'react';
import { useJournal, useToast } from '@/shared/state';

function countFailedItems({ unsentItems }) {
  return unsentItems.filter(({ syncState }) => syncState === 'failed').length;
}

/** Announces a write that the server or the phone's storage refused, whichever screen is open. */
export function useRefusalToast() {
  const journal = useJournal();
  const showToast = useToast();

  useEffect(
    () =>
      journal.store.subscribe((state, previousState) => {
        if (state.writeError && !previousState.writeError) {
          showToast({ message: 'This phone couldn’t store a change. Free up some space.' });
        } else if (countFailedItems(state) > countFailedItems(previousState)) {
          showToast({ message: 'A change couldn’t be saved to your account.' });
        }
      }),
    [journal, showToast],
  );
}
