import { StyleSheet, Text, View } from 'react-native';
import { colors, radius, sizes, textStyles } from '@/shared/theme';

const DAY_COLORS = [colors.accent, colors.protein, colors.carbs, colors.fat, colors.weight];

export function getDayColor(dayIndex) {
  return DAY_COLORS[dayIndex % DAY_COLORS.length];
}

export function DayNumber({ dayIndex }) {
  return (
    <View style={[styles.disc, { backgroundColor: getDayColor(dayIndex) }]}>
      <Text maxFontSizeMultiplier={1.3} style={styles.number}>
        {dayIndex + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: { ...textStyles.number, color: colors.onAccent },
});
