import { StyleSheet, Text } from 'react-native';
import { colors, layoutStyles, radius, sizes, spacing, surfaceStyles, textStyles } from '../theme';
import { Touchable } from './Touchable';

/** A compact button, or with `isSelected` given, one option of a single choice. */
export function Chip({ title, icon: Icon, isSelected, ...touchableProps }) {
  const color = isSelected ? colors.background : colors.text;
  const choiceProps = isSelected !== undefined && { role: 'radio', 'aria-checked': isSelected };

  return (
    <Touchable style={[styles.chip, isSelected && styles.selectedChip]} {...choiceProps} {...touchableProps}>
      {Icon && <Icon size={sizes.smallIcon} color={color} />}
      <Text style={[styles.title, { color }]}>{title}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...surfaceStyles.inset,
    ...layoutStyles.row,
    justifyContent: 'center',
    maxWidth: '100%',
    borderRadius: radius.card,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  selectedChip: { backgroundColor: colors.text },
  title: { ...textStyles.secondaryStrong, flexShrink: 1 },
});
