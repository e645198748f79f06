import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import UserX from 'lucide-react-native/icons/user-x';
import { useStore } from 'zustand';
import { Button, MessageCard, Screen } from '@/shared/components';
import { useAccount, useToast } from '@/shared/state';

const UNREACHABLE_MESSAGE = {
  icon: CloudOff,
  title: 'Can’t reach your account',
  message: 'This phone needs a connection once to load your journal. After that it works offline.',
};
const STORAGE_FULL_MESSAGE = {
  icon: HardDrive,
  title: 'Can’t store your journal',
  message: 'Free up some space on this phone, then try again.',
};

/** Shown when the first sync on this phone fails with `error`, or cannot start. */
export function AccountUnavailableScreen({ error }) {
  const { journal, sync, signOut, deleteAccount } = useAccount();
  const writeError = useStore(journal.store, (state) => state.writeError);
  const showToast = useToast();
  // The rules refuse an owner's read only once the deletion of the account has begun.
  const isBeingDeleted = error?.code === 'permission-denied';

  function handleFinishDeletion() {
    return deleteAccount().catch(() => showToast({ message: 'That didn’t work. Sign in again, then try once more.' }));
  }

  return (
    <Screen title="Plateline" footer={<Button title="Sign out" variant="secondary" onPress={signOut} />}>
      {isBeingDeleted ? (
        <MessageCard
          icon={UserX}
          title="This account is being deleted"
          message="The deletion was started but didn’t finish."
        >
          <Button title="Finish deleting" variant="danger" onPress={handleFinishDeletion} />
        </MessageCard>
      ) : (
        <MessageCard {...(writeError ? STORAGE_FULL_MESSAGE : UNREACHABLE_MESSAGE)}>
          <Button title="Try again" onPress={sync.retry} />
        </MessageCard>
      )}
    </Screen>
  );
}
