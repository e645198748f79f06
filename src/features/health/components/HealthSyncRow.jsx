import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { SwitchRow } from '@/shared/components';
import { useJournalWrite, useProfile } from '@/shared/hooks';
import { useServices } from '@/shared/state';

export function HealthSyncRow() {
  const { healthStore } = useServices();
  const { id, healthSync } = useProfile();
  const write = useJournalWrite();

  async function handleChange(isEnabled) {
    await write([{ collection: 'profile', fields: { id, healthSync: isEnabled } }]);
    if (isEnabled) await healthStore.requestPermission();
  }

  return <SwitchRow icon={HeartPulse} title="Health sync" value={healthSync} onChange={handleChange} />;
}
