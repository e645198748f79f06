import { useMutation } from '@tanstack/react-query';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { Banner, Button, ConfirmSheet, MessageCard } from '@/shared/components';
import { useAccount } from '@/shared/state';

function getDeletionErrorMessage({ code }) {
  return code === 'functions/failed-precondition'
    ? 'To confirm that this is you, sign out, sign in again and then finish deleting.'
    : 'The deletion didn’t finish. Check your connection and try again.';
}

/**
 * The rules refuse an owner's read once the deletion of the account has begun. A wrongly deployed project gives the
 * same error for an intact account, so deleting is never the default action.
 */
export function AccessRefusedCard() {
  const { sync, deleteAccount } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: finishDeletion, isPending, error } = useMutation({ mutationFn: deleteAccount });

  function handleConfirm() {
    setIsConfirming(false);
    finishDeletion();
  }

  return (
    <>
      <MessageCard
        icon={UserX}
        title="This account can’t be opened"
        message="If you started deleting it, the deletion didn’t finish. If you didn’t, try again later."
      >
        <Button title="Try again" disabled={isPending} onPress={sync.retry} />
        <Button title="Finish deleting" variant="danger" isBusy={isPending} onPress={() => setIsConfirming(true)} />
      </MessageCard>
      {error && <Banner tone="error" message={getDeletionErrorMessage(error)} />}
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Delete this account?"
          message="This permanently removes everything that is left in it. It can’t be undone."
          confirmLabel="Delete my account"
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
