import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { SwitchRow } from '@/shared/components';
import { useProfile } from '@/shared/hooks';
import { useServices } from '@/shared/state';
import { useHealthStatus } from '../hooks/useHealthStatus';
import { useSetHealthSync } from '../hooks/useSetHealthSync';
import { HealthBanner } from './HealthBanner';

export function HealthSyncRow() {
  const { healthStore } = useServices();
  const { healthSync } = useProfile();
  const { requestSync } = useHealthStatus();
  const setHealthSync = useSetHealthSync();

  async function handleChange(isEnabled) {
    await setHealthSync(isEnabled);
    if (!isEnabled) return;
    await healthStore.requestPermission();
    requestSync();
  }

  return (
    <>
      <SwitchRow
        icon={HeartPulse}
        title="Health sync"
        subtitle={`Weigh-ins to and from ${healthStore.name}`}
        value={healthSync}
        onChange={handleChange}
      />
      <HealthBanner />
    </>
  );
}
