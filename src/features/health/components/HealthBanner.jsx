import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState } from 'react';
import { Banner } from '@/shared/components';
import { useServices } from '@/shared/state';
import { useHealthStatus } from '../hooks/useHealthStatus';
import { useSetHealthSync } from '../hooks/useSetHealthSync';
import { HealthPermissionSheet } from './HealthPermissionSheet';

function ProblemBanner({ problem, ...actionProps }) {
  return (
    <Banner tone="warning" icon={HeartPulse} message={`${problem} Weigh-ins are still saved here.`} {...actionProps} />
  );
}

function DeniedBanner({ onGranted }) {
  const { healthStore } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // After a refusal the system stops showing its dialog, and only its settings can grant permission.
  async function handleAllow() {
    if ((await healthStore.requestPermission()) === 'granted') onGranted();
    else setIsSheetOpen(true);
  }

  return (
    <>
      <ProblemBanner problem={`No access to ${healthStore.name}.`} actionLabel="Fix" onAction={handleAllow} />
      {isSheetOpen && <HealthPermissionSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Says why weigh-ins do not reach the health store. It renders nothing while they do, or while sync is off. */
export function HealthBanner() {
  const { name } = useServices().healthStore;
  const { status, requestSync } = useHealthStatus();
  const setHealthSync = useSetHealthSync();

  if (status === 'denied') return <DeniedBanner onGranted={requestSync} />;
  if (status === 'unavailable') {
    const problem = `${name} isn’t available on this phone.`;
    return <ProblemBanner problem={problem} actionLabel="Turn off" onAction={() => setHealthSync(false)} />;
  }
  if (status === 'failed') {
    return <ProblemBanner problem={`Couldn’t sync with ${name}.`} actionLabel="Try again" onAction={requestSync} />;
  }
  return null;
}
