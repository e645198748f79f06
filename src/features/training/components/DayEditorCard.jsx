import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, FormField, IconButton, ListRow, Sheet } from '@/shared/components';
import { colors, layoutStyles } from '@/shared/theme';
import { DayNumber, getDayColor } from './DayNumber';
import { DaySlotsField } from './DaySlotsField';

function DayMenuSheet({ editor: { days, moveDay, removeDay }, dayIndex, onClose }) {
  const items = [
    dayIndex > 0 && { icon: ArrowUp, title: 'Move earlier', action: () => moveDay(dayIndex, dayIndex - 1) },
    dayIndex < days.length - 1 && {
      icon: ArrowDown,
      title: 'Move later',
      action: () => moveDay(dayIndex, dayIndex + 1),
    },
    { icon: Trash, title: 'Remove day', color: colors.danger, action: () => removeDay(dayIndex) },
  ].filter(Boolean);

  function handlePress(action) {
    onClose();
    action();
  }

  return (
    <Sheet title={`Day ${dayIndex + 1}`} onClose={onClose}>
      <View style={layoutStyles.stack}>
        {items.map(({ action, ...rowProps }) => (
          <ListRow key={rowProps.title} hasChevron={false} onPress={() => handlePress(action)} {...rowProps} />
        ))}
      </View>
    </Sheet>
  );
}

/** `editor` is the result of `useProgramForm`. */
export function DayEditorCard({ editor, dayIndex, units }) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const dayLabel = `Day ${dayIndex + 1}`;

  return (
    <Card tint={getDayColor(dayIndex)}>
      <View style={layoutStyles.row}>
        <DayNumber dayIndex={dayIndex} />
        <FormField
          control={editor.form.control}
          name={`days.${dayIndex}.name`}
          isLabelHidden
          label={`${dayLabel} name`}
          placeholder={dayLabel}
          style={layoutStyles.fill}
        />
        {editor.days.length > 1 && (
          <IconButton icon={Ellipsis} label={`${dayLabel} options`} onPress={() => setIsMenuOpen(true)} />
        )}
      </View>
      <DaySlotsField editor={editor} dayIndex={dayIndex} units={units} />
      {isMenuOpen && <DayMenuSheet editor={editor} dayIndex={dayIndex} onClose={() => setIsMenuOpen(false)} />}
    </Card>
  );
}
