import { convertFromKg, formatNumber } from '@plateline/domain';
import { colors } from '@/shared/theme';
import { formatCount } from '../reviewLabels';
import { FigureCard } from './FigureCard';
import { FigureRow } from './FigureRow';
import { ValueChange } from './ValueChange';

export function TrainingCard({ training: { sessionCount, setCount, lifts }, units }) {
  if (sessionCount === 0) return <FigureCard title="Training" summary="No workouts this week" />;
  const formatLoad = (kg) => formatNumber(convertFromKg(kg, units), 2);

  return (
    <FigureCard
      title="Training"
      pill={{ text: formatCount(sessionCount, 'workout'), color: colors.accent }}
      summary={`${formatCount(setCount, 'set')}${lifts.length === 0 ? ', with no change of load' : ''}`}
    >
      {lifts.map(({ exerciseId, name, fromKg, toKg, isStalled }) => (
        <FigureRow key={exerciseId} title={name} detail={isStalled && 'Stalled, so rebuilding'}>
          <ValueChange
            name={name}
            from={formatLoad(fromKg)}
            to={formatLoad(toKg)}
            unit={units}
            color={isStalled ? colors.warning : colors.text}
          />
        </FigureRow>
      ))}
    </FigureCard>
  );
}
