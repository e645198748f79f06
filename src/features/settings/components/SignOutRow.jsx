import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { ConfirmSheet, ListRow } from '@/shared/components';
import { useUnsentCount } from '@/shared/hooks';
import { useAccount } from '@/shared/state';

function describeSignOut(unsentCount) {
  if (unsentCount === 0) return 'Your journal is saved in your account and comes back when you sign in.';
  const subject = unsentCount === 1 ? '1 change hasn’t' : `${unsentCount} changes haven’t`;
  return `${subject} reached your account yet. Unsent changes stay on this phone and are sent when you sign in here again.`;
}

export function SignOutRow() {
  const { user, signOut } = useAccount();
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
          message={describeSignOut(unsentCount)}
          confirmLabel="Sign out"
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
