import { countDaysBetween, formatCalendarDate, formatNumber, shiftDate } from '@plateline/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button, IconButton, MonthCalendar, Sheet, Touchable } from '@/shared/components';
import { colors, layoutStyles, sizes, spacing, surfaceStyles, textStyles } from '@/shared/theme';

// The screen title names a recent day in words and an older one by its date; this caption supplies the other form.
function formatDateCaption(date, today) {
  const ageInDays = countDaysBetween(date, today);
  return ageInDays > 1 ? `${formatNumber(ageInDays)} days ago` : formatCalendarDate(date, 'EEE d MMM');
}

export function DateSwitcher({ date, today, onChange }) {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const isToday = date === today;
  const caption = formatDateCaption(date, today);

  function handleCalendarChange(nextDate) {
    setIsCalendarOpen(false);
    onChange(nextDate);
  }

  return (
    <View style={styles.bar}>
      <Touchable label={`Choose a date: ${caption}`} style={styles.dateButton} onPress={() => setIsCalendarOpen(true)}>
        <CalendarDays size={sizes.smallIcon} color={colors.textSecondary} />
        <Text style={[textStyles.secondaryStrong, layoutStyles.fill]}>{caption}</Text>
      </Touchable>
      {!isToday && (
        <Button isCompact variant="quiet" title="Today" label="Go to today" onPress={() => onChange(today)} />
      )}
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label="Previous day"
        onPress={() => onChange(shiftDate(date, -1))}
      />
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label="Next day"
        disabled={isToday}
        onPress={() => onChange(shiftDate(date, 1))}
      />
      {isCalendarOpen && (
        <Sheet title="Choose a date" onClose={() => setIsCalendarOpen(false)}>
          <MonthCalendar value={date} onChange={handleCalendarChange} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...surfaceStyles.row, flexDirection: 'row' },
  dateButton: { ...layoutStyles.row, ...layoutStyles.fill, paddingLeft: spacing.md },
});
