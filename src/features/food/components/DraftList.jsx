import { View } from 'react-native';
import { Banner, Button } from '@/shared/components';
import { layoutStyles } from '@/shared/theme';
import { DraftCard } from './DraftCard';

export function DraftList({ rows, notice, alternativeAction, onOpenSheet, onCreateFood }) {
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
      {alternativeAction && <Button isCompact variant="quiet" {...alternativeAction} />}
    </View>
  );
}
