import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import { useServices } from '@/shared/state';
import { colors, layoutStyles, sizes, textStyles } from '@/shared/theme';

const MESSAGES = {
  awaitingCode: 'Waiting for the code…',
  awaitingCall: 'Waiting for its first request…',
  connected: 'Connected',
};

/** `status` is a key of MESSAGES. */
export function ConnectionStatusRow({ status }) {
  const { haptics } = useServices();
  const isConnected = status === 'connected';

  useEffect(() => {
    if (!isConnected) return;
    haptics.confirmAction();
    AccessibilityInfo.announceForAccessibility(MESSAGES.connected);
  }, [isConnected, haptics]);

  return (
    <View style={styles.row}>
      {isConnected ? (
        <CircleCheck size={sizes.icon} color={colors.accent} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      )}
      <Text style={[isConnected ? styles.connectedText : textStyles.secondary, styles.text]}>{MESSAGES[status]}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layoutStyles.row, justifyContent: 'center', minHeight: sizes.touchTarget },
  connectedText: { ...textStyles.heading, color: colors.accent },
  text: { flexShrink: 1 },
});
