import { COLLECTION_NAMES } from '@plateline/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useStore } from 'zustand';
import { Button, LoadingIndicator, MessageCard, Screen } from '@/shared/components';
import { useDeviceStatus, useRecords } from '@/shared/hooks';
import { useAccount } from '@/shared/state';
import { OnboardingScreen } from '../screens/OnboardingScreen';

/** Renders `children` once the profile and the most recent records are on this phone. */
export function ProfileGate({ children }) {
  const { journal, sync, signOut } = useAccount();
  const { records: profiles, isLoading } = useRecords('profile');
  const hasRecentRecords = useStore(journal.store, ({ cursors }) => COLLECTION_NAMES.every((name) => cursors[name]));
  const { isProfileConfirmed, error } = useStore(sync.store);
  const { isOnline } = useDeviceStatus();

  if (isLoading) return <LoadingIndicator />;
  if (hasRecentRecords && profiles.length > 0) return children;
  // Only the server can say that there is no profile; onboarding would otherwise overwrite one.
  if (hasRecentRecords && isProfileConfirmed) return <OnboardingScreen />;
  if (isOnline && !error) return <LoadingIndicator message="Loading your journal…" />;

  return (
    <Screen title="Plateline">
      <MessageCard
        icon={CloudOff}
        title="Can’t reach your account"
        message="This phone needs a connection once to load your journal. After that it works offline."
      >
        <Button title="Try again" onPress={sync.retry} />
        <Button title="Sign out" variant="secondary" onPress={signOut} />
      </MessageCard>
    </Screen>
  );
}
