import CloudOff from 'lucide-react-native/icons/cloud-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useStore } from 'zustand';
import { Button, MessageCard, Screen } from '@/shared/components';
import { useAccount } from '@/shared/state';
import { AccessRefusedCard } from '../components/AccessRefusedCard';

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
  const { journal, sync, signOut } = useAccount();
  const writeError = useStore(journal.store, (state) => state.writeError);

  return (
    <Screen title="Plateline" footer={<Button title="Sign out" variant="secondary" onPress={signOut} />}>
      {error?.code === 'permission-denied' ? (
        <AccessRefusedCard />
      ) : (
        <MessageCard {...(writeError ? STORAGE_FULL_MESSAGE : UNREACHABLE_MESSAGE)}>
          <Button title="Try again" onPress={sync.retry} />
        </MessageCard>
      )}
    </Screen>
  );
}
