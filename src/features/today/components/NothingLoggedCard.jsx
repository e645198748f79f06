import Copy from 'lucide-react-native/icons/copy';
import Utensils from 'lucide-react-native/icons/utensils';
import { Button, MessageCard } from '@/shared/components';
import { formatEntryCount, formatTotalKcal } from '../entryLabels';

export function NothingLoggedCard({ isToday, previousDayEntries, onCopy }) {
  if (previousDayEntries.length === 0) {
    return <MessageCard icon={Utensils} title="Nothing logged" message="Tap Add food, or scan a barcode." />;
  }

  const dayName = isToday ? 'yesterday' : 'the day before';
  const total = `${formatEntryCount(previousDayEntries.length)}, ${formatTotalKcal(previousDayEntries)}`;
  return (
    <MessageCard icon={Utensils} title="Nothing logged" message={`Start from ${dayName}: ${total}.`}>
      <Button isCompact variant="secondary" icon={Copy} title={`Copy ${dayName}`} onPress={onCopy} />
    </MessageCard>
  );
}
