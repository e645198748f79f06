import { StyleSheet, View } from 'react-native';
import { applyOpacity, spacing, surfaceStyles } from '../theme';
import { Touchable } from './Touchable';

export function Card({ tint, onPress, style, ...containerProps }) {
  const tintStyle = tint && { backgroundColor: applyOpacity(tint, 0.07), borderColor: applyOpacity(tint, 0.3) };
  const cardStyle = [styles.card, tintStyle, style];

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...containerProps} />
  ) : (
    <View style={cardStyle} {...containerProps} />
  );
}

const styles = StyleSheet.create({
  card: { ...surfaceStyles.card, padding: spacing.md, gap: spacing.sm },
});
