import { Text } from 'react-native';
import { Button, Sheet } from '@/shared/components';
import { useServices } from '@/shared/state';
import { textStyles } from '@/shared/theme';
import { useSetHealthSync } from '../hooks/useSetHealthSync';

export function HealthPermissionSheet({ onClose }) {
  const { name, permissionPath, openSettings } = useServices().healthStore;
  const setHealthSync = useSetHealthSync();

  const buttons = (
    <>
      <Button title={`Open ${name}`} onPress={openSettings} />
      <Button title="Turn off health sync" variant="secondary" onPress={() => setHealthSync(false)} />
    </>
  );

  return (
    <Sheet title="Allow access to weight" footer={buttons} onClose={onClose}>
      <Text style={textStyles.body}>
        In {name}, go to {permissionPath} and allow reading and writing weight. The weigh-ins you have saved so far are
        sent when you come back.
      </Text>
    </Sheet>
  );
}
