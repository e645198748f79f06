import { ConfirmSheet } from './ConfirmSheet';

/** `guard` is the result of `useDiscardGuard`. */
export function DiscardSheet({ guard }) {
  if (!guard.isAsking) return null;

  return (
    <ConfirmSheet
      isDestructive
      title="Discard changes?"
      message="What you typed hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={guard.confirmDiscard}
      onClose={guard.cancelDiscard}
    />
  );
}
