import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, Text, View } from 'react-native';
import { applyOpacity, colors, layoutStyles, radius, sizes, spacing, textStyles } from '../theme';
import { Button } from './Button';

const TONES = {
  info: { color: colors.textSecondary, icon: Info },
  warning: { color: colors.warning, icon: TriangleAlert },
  error: { color: colors.danger, icon: CircleAlert },
};

export function Banner({ tone = 'info', icon: Icon = TONES[tone].icon, message, actionLabel, onAction }) {
  const { color } = TONES[tone];

  return (
    <View style={[styles.banner, { backgroundColor: applyOpacity(color, 0.12) }]}>
      <View style={styles.content}>
        <Icon size={sizes.smallIcon} color={color} />
        <Text role="alert" aria-live="polite" style={styles.message}>
          {message}
        </Text>
      </View>
      {actionLabel && <Button isCompact variant="quiet" title={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.inset,
  },
  // The basis moves the action to its own line before the message becomes a narrow column.
  content: { ...layoutStyles.row, flexGrow: 1, flexBasis: 200, padding: spacing.sm + spacing.xs },
  message: { ...textStyles.secondary, flex: 1, color: colors.text },
});
