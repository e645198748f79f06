import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, Text, View } from 'react-native';
import { Button, Card } from '@/shared/components';
import { layoutStyles, spacing, textStyles } from '@/shared/theme';

/** One row instead of a `MessageCard`, so that its button stays clear of the floating buttons. */
export function NothingLoggedCard({ isToday, canCopy, onCopy }) {
  const dayName = isToday ? 'yesterday' : 'the day before';

  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <Text role="heading" style={textStyles.heading}>
          Nothing logged
        </Text>
        <Text style={textStyles.secondary}>{canCopy ? 'Same food again?' : 'Tap Add food, or scan a barcode.'}</Text>
      </View>
      {canCopy && <Button isCompact variant="secondary" icon={Copy} title={`Copy ${dayName}`} onPress={onCopy} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layoutStyles.row, flexWrap: 'wrap', paddingVertical: spacing.sm + spacing.xs },
  message: { flexGrow: 1, flexShrink: 1 },
});
