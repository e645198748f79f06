import { Banner, Button } from '@/shared/components';
import { DraftCard } from './DraftCard';

export function DraftList({ rows, notice, onOpenSheet, onCreateFood, onSearchLiterally }) {
  const mayBeName = rows.length === 1 && rows[0].quantity.unit === '';

  return (
    <>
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
    </>
  );
}
