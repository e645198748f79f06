import { StyleSheet, Text, View } from 'react-native';
import { applyOpacity, colors, layoutStyles, radius, spacing, textStyles } from '../theme';

export function Pill({ text, icon: Icon, color = colors.textSecondary, style }) {
  return (
    <View style={[styles.pill, { backgroundColor: applyOpacity(color, 0.12) }, style]}>
      {Icon && <Icon size={textStyles.caption.fontSize} color={color} />}
      <Text style={[styles.text, { color }]}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...layoutStyles.row,
    gap: spacing.xs,
    alignSelf: 'flex-start',
    borderRadius: radius.full,
    paddingVertical: 3,
    paddingHorizontal: spacing.sm,
  },
  text: { ...textStyles.caption, fontWeight: '700', flexShrink: 1 },
});
