import { useCallback } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { StorageReadError } from '@/storage';
import { useJournal, useServices, useToast } from '../state';

/**
 * Returns `write(changes, { undoMessage })` for changes that the user asked for; see `journal.writeRecords`.
 * It confirms with a haptic and, given `undoMessage`, a toast with Undo. It resolves to the written records, or to null
 * after showing the failure, in which case the caller keeps its form open.
 */
export function useJournalWrite() {
  const journal = useJournal();
  const { haptics } = useServices();
  const showToast = useToast();
  const { showBoundary } = useErrorBoundary();

  return useCallback(
    (changes, { undoMessage } = {}) => {
      function handleError(error) {
        console.warn('Journal write failed', error);
        showToast({ message: 'That couldn’t be saved. Please try again.' });
        // Trying again cannot repair a damaged value; the recovery screen can.
        if (error instanceof StorageReadError) showBoundary(error);
        return null;
      }

      return journal.writeRecords(changes).then(({ records, undo }) => {
        haptics.confirmAction();
        if (undoMessage)
          showToast({ message: undoMessage, actionLabel: 'Undo', onAction: () => undo().catch(handleError) });
        return records;
      }, handleError);
    },
    [journal, haptics, showToast, showBoundary],
  );
}
