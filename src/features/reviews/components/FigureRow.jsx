import { StyleSheet, Text, View } from 'react-native';
import { layoutStyles, spacing, surfaceStyles, textStyles } from '@/shared/theme';

/** A title and an optional `detail`, with the figure (`children`) at the right, or below when the row is too narrow. */
export function FigureRow({ title, detail, isInset = false, style, children }) {
  return (
    <View style={[styles.row, isInset && styles.inset, style]}>
      <View style={styles.text}>
        <Text style={textStyles.secondaryStrong}>{title}</Text>
        {detail ? <Text style={textStyles.caption}>{detail}</Text> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...layoutStyles.row, flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  inset: { ...surfaceStyles.inset, paddingVertical: spacing.sm, paddingHorizontal: spacing.sm + spacing.xs },
  text: { flexGrow: 1, flexBasis: 96 },
});
