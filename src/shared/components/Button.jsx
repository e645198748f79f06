import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import { applyOpacity, colors, layoutStyles, radius, sizes, spacing, textStyles } from '../theme';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { backgroundColor: colors.accent, color: colors.onAccent },
  secondary: { backgroundColor: colors.surfaceTop, color: colors.text },
  danger: { backgroundColor: applyOpacity(colors.danger, 0.14), color: colors.danger },
  quiet: { backgroundColor: 'transparent', color: colors.accent },
};

export function Button({
  title,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { backgroundColor, color } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, isCompact ? styles.compact : styles.regular, { backgroundColor }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {Icon && !isBusy && <Icon size={sizes.smallIcon} color={color} />}
      <Text style={[isCompact ? textStyles.secondaryStrong : textStyles.heading, styles.title, { color }]}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...layoutStyles.row, justifyContent: 'center', paddingVertical: spacing.xs },
  regular: { minHeight: sizes.primaryButton, borderRadius: radius.row, paddingHorizontal: spacing.md },
  compact: { borderRadius: radius.inset, paddingHorizontal: spacing.sm + spacing.xs },
  title: { flexShrink: 1, textAlign: 'center' },
});
