import { Children } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layoutStyles, spacing, textStyles } from '../theme';

/** A label above a control and, below it, the error or else the hint. */
export function FieldFrame({ label, hint, error, style, children }) {
  return (
    <View style={[layoutStyles.stack, style]}>
      {label && <Text style={textStyles.label}>{label}</Text>}
      {children}
      {error && (
        <Text role="alert" aria-live="polite" style={styles.error}>
          {error}
        </Text>
      )}
      {!error && hint && <Text style={textStyles.secondary}>{hint}</Text>}
    </View>
  );
}

/** Places its children side by side at equal widths. */
export function FieldRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={layoutStyles.fill}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { ...textStyles.secondary, color: colors.danger },
  row: { flexDirection: 'row', gap: spacing.sm },
});
