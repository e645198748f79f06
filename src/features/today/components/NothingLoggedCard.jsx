import Copy from 'lucide-react-native/icons/copy';
import Utensils from 'lucide-react-native/icons/utensils';
import { StyleSheet, Text, View } from 'react-native';
import { Button, Card } from '@/shared/components';
import { colors, layoutStyles, spacing, textStyles } from '@/shared/theme';
import { formatEntryCount, formatTotalKcal } from '../entryLabels';

/** Shorter than a `MessageCard`, so that its button is reachable without scrolling. */
export function NothingLoggedCard({ isToday, previousDayEntries, onCopy }) {
  const canCopy = previousDayEntries.length > 0;
  const dayName = isToday ? 'yesterday' : 'the day before';
  const total = `${formatEntryCount(previousDayEntries.length)}, ${formatTotalKcal(previousDayEntries)}`;

  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <Utensils size={spacing.xl} color={colors.textTertiary} />
        <View style={layoutStyles.fill}>
          <Text role="heading" style={textStyles.heading}>
            Nothing logged
          </Text>
          <Text style={textStyles.secondary}>
            {canCopy ? `Reuse ${dayName}: ${total}.` : 'Tap Add food, or scan a barcode.'}
          </Text>
        </View>
      </View>
      {canCopy && <Button isCompact variant="secondary" icon={Copy} title={`Copy ${dayName}`} onPress={onCopy} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  message: { ...layoutStyles.row, gap: spacing.md },
});
