import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button, IconButton, LoadingIndicator, MessageCard } from '@/shared/components';
import { useServices } from '@/shared/state';
import { applyOpacity, colors, radius, spacing, surfaceStyles, textStyles } from '@/shared/theme';
import { useCameraPermission } from '../hooks/useCameraPermission';

/** The camera with its aiming frame, or the reason that there is none. Without `onRead`, detection is off. */
export function Viewfinder({ onRead }) {
  const { scanner, system } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (!permission) return <LoadingIndicator />;
  if (!permission.granted) {
    return (
      <MessageCard
        icon={CameraOff}
        title="Camera access is off"
        message="Plateline needs the camera to read a barcode, and keeps no picture of it."
      >
        {permission.canAskAgain && <Button title="Allow camera" onPress={requestPermission} />}
        <Button
          title="Open settings"
          variant={permission.canAskAgain ? 'secondary' : 'primary'}
          onPress={system.openSettings}
        />
      </MessageCard>
    );
  }
  if (hasFailed) {
    return (
      <MessageCard icon={CameraOff} title="The camera didn’t start" message="Another app may be using it.">
        <Button title="Restart camera" onPress={() => setHasFailed(false)} />
      </MessageCard>
    );
  }

  return (
    <View style={styles.viewfinder}>
      {isFocused && (
        <scanner.BarcodeCamera
          isTorchOn={isTorchOn}
          style={StyleSheet.absoluteFill}
          onRead={onRead}
          onError={() => setHasFailed(true)}
        />
      )}
      <View style={styles.frame} />
      <Text style={styles.caption}>Point the camera at a barcode</Text>
      <IconButton
        icon={isTorchOn ? FlashlightOff : Flashlight}
        label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
        style={styles.torchButton}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    ...surfaceStyles.card,
    flexGrow: 1,
    minHeight: 300,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
    overflow: 'hidden',
  },
  frame: {
    width: '90%',
    maxWidth: 340,
    aspectRatio: 1.8,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.row,
    pointerEvents: 'none',
  },
  caption: {
    ...textStyles.secondaryStrong,
    textAlign: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.inset,
    backgroundColor: applyOpacity(colors.background, 0.8),
  },
  torchButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
