import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layoutStyles, sizes, spacing, surfaceStyles, textStyles } from '../theme';
import { Touchable } from './Touchable';

/** `accessory` is a separate control at the trailing edge; it replaces the chevron of a pressable row. */
export function ListRow({
  icon: Icon,
  title,
  subtitle,
  value,
  color = colors.text,
  accessory,
  onPress,
  hasChevron = Boolean(onPress) && !accessory,
  ...touchableProps
}) {
  const content = (
    <>
      {Icon && <Icon size={sizes.icon} color={color} />}
      <View style={layoutStyles.fill}>
        <Text style={[textStyles.bodyStrong, { color }]}>{title}</Text>
        {subtitle ? <Text style={textStyles.secondary}>{subtitle}</Text> : null}
      </View>
      {value ? <Text style={textStyles.number}>{value}</Text> : null}
      {hasChevron && <ChevronRight size={sizes.smallIcon} color={colors.textTertiary} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...surfaceStyles.row, flexDirection: 'row', alignItems: 'center' },
  content: {
    ...layoutStyles.row,
    flex: 1,
    gap: spacing.sm + spacing.xs,
    minHeight: sizes.primaryButton,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  accessory: { paddingRight: spacing.sm },
});
