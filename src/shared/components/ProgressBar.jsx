import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../theme';

export function ProgressBar({ label, ratio, color = colors.accent }) {
  const percent = Math.round(clamp(ratio, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.sm, borderRadius: radius.full, backgroundColor: colors.surfaceTop, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: radius.full },
});
