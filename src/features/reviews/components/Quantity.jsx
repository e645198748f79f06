import { StyleSheet, Text, View } from 'react-native';
import { colors, spacing, textStyles } from '@/shared/theme';

/** A formatted number in monospace, followed by its unit in words. */
export function Quantity({ value, unit, color = colors.text, isLarge = false }) {
  return (
    <View style={styles.quantity}>
      <Text style={[isLarge ? textStyles.numberLarge : textStyles.number, { color }]}>{value}</Text>
      {unit ? <Text style={textStyles.caption}>{unit}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
