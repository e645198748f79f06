import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { Platform } from 'react-native';
import { ListRow } from '@/shared/components';
import { useServices } from '@/shared/state';

const ANDROID_12_API_LEVEL = 31;

/** JavaScript cannot read the exact-alarm permission, so the row shows on every version that has the setting. */
export function ExactAlarmRow() {
  const { system } = useServices();
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return null;

  return (
    <ListRow
      icon={AlarmClock}
      title="Rest alerts arriving late?"
      subtitle="Allow alarms and reminders for Plateline"
      onPress={system.openExactAlarmSettings}
    />
  );
}
