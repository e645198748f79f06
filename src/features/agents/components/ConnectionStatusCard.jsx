import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, Text } from 'react-native';
import { Card } from '@/shared/components';
import { useServices } from '@/shared/state';
import { colors, layoutStyles, radius, sizes, spacing, textStyles } from '@/shared/theme';

const MESSAGES = {
  awaitingCode: 'Waiting for the code…',
  awaitingCall: 'Waiting for its first request…',
  connected: 'Connected',
};

/** `status` is a key of MESSAGES. */
export function ConnectionStatusCard({ status }) {
  const { haptics } = useServices();
  const isConnected = status === 'connected';

  useEffect(() => {
    if (!isConnected) return;
    haptics.confirmAction();
    AccessibilityInfo.announceForAccessibility(MESSAGES.connected);
  }, [isConnected, haptics]);

  return (
    <Card tint={isConnected ? colors.accent : null} style={styles.card}>
      {isConnected ? (
        <CircleCheck size={sizes.icon} color={colors.accent} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      )}
      <Text style={[isConnected ? textStyles.bodyStrong : textStyles.secondary, styles.text]}>{MESSAGES[status]}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    ...layoutStyles.row,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    borderRadius: radius.row,
  },
  text: { flexShrink: 1 },
});
