import { View } from 'react-native';
import { Banner, Button } from '@/shared/components';
import { layoutStyles } from '@/shared/theme';
import { DraftCard } from './DraftCard';

export function DraftList({ rows, notice, onOpenSheet, onCreateFood, onSearchLiterally }) {
  const mayBeName = rows.length === 1 && rows[0].quantity.unit === '';

  return (
    <View style={layoutStyles.stack}>
      {rows.map((row) => (
        <DraftCard
          key={row.index}
          row={row}
          onChangeFood={() => onOpenSheet({ type: 'draftMatch', row })}
          onChangeAmount={() => onOpenSheet({ type: 'draftAmount', row })}
          onCreateFood={() => onCreateFood(row.name)}
        />
      ))}
      {notice && <Banner tone="warning" {...notice} />}
      {mayBeName && (
        <Button
          isCompact
          variant="quiet"
          title={`Search for “${rows[0].text}” as a name`}
          onPress={onSearchLiterally}
        />
      )}
    </View>
  );
}
