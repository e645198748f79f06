import { formatDayLabel } from '@plateline/domain';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { IconButton, Screen } from '@/shared/components';
import { AddFoodButtons } from '../components/AddFoodButtons';
import { CopyEntriesSheet } from '../components/CopyEntriesSheet';
import { DateSwitcher } from '../components/DateSwitcher';
import { DayColumns } from '../components/DayColumns';
import { EntryMenuSheet } from '../components/EntryMenuSheet';
import { useTodayState } from '../hooks/useTodayState';

const MAX_WIDTH = 1000;

export function TodayScreen({ navigation, route }) {
  const { date, today, showDate, openEntryId, setOpenEntryId } = useTodayState(route.params);
  const [copyDates, setCopyDates] = useState(null);

  return (
    <Screen
      title={formatDayLabel(date, today)}
      actions={<IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />}
      isScrollable={false}
      maxWidth={MAX_WIDTH}
    >
      <DateSwitcher date={date} today={today} onChange={showDate} />
      <DayColumns date={date} today={today} onOpenEntry={setOpenEntryId} onCopy={setCopyDates} onShowDate={showDate} />
      <AddFoodButtons date={date} />
      {openEntryId && <EntryMenuSheet entryId={openEntryId} today={today} onClose={() => setOpenEntryId(null)} />}
      {copyDates && (
        <CopyEntriesSheet {...copyDates} today={today} onCopied={showDate} onClose={() => setCopyDates(null)} />
      )}
    </Screen>
  );
}
