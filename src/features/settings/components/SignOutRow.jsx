import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useStore } from 'zustand';
import { ConfirmSheet, ListRow } from '@/shared/components';
import { useUnsentCount } from '@/shared/hooks';
import { useAccount } from '@/shared/state';

function describeSignOut(unsentCount, writeError) {
  if (unsentCount === 0) return 'Your journal is saved in your account and comes back when you sign in.';
  const subject = unsentCount === 1 ? '1 change hasn’t' : `${unsentCount} changes haven’t`;
  const consequence = writeError
    ? 'This phone is out of space, so signing out now can lose unsent changes.'
    : 'Unsent changes stay on this phone and are sent when you sign in here again.';
  return `${subject} reached your account yet. ${consequence}`;
}

export function SignOutRow() {
  const { user, journal, signOut } = useAccount();
  const writeError = useStore(journal.store, (state) => state.writeError);
  const unsentCount = useUnsentCount();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon={LogOut}
        title="Sign out"
        subtitle={user.email}
        label={`Sign out of ${user.email}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message={describeSignOut(unsentCount, writeError)}
          confirmLabel="Sign out"
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
