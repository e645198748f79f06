import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { Button, MessageCard, Section } from '@/shared/components';
import { ProgramDayCard } from './ProgramDayCard';
import { StarterProgramsSection } from './StarterProgramsSection';

/** The days of the active program, or ways to get one. `choice` is the result of `useWorkoutChoice`. */
export function ProgramSection({ training, choice: { days, nextDay, openSession, workout, selectDay } }) {
  const navigation = useNavigation();
  const { program } = training;

  if (!program) {
    return (
      <>
        <MessageCard
          icon={Dumbbell}
          title="No active program"
          message="A program gives you the loads for each workout and raises them as you get stronger."
        >
          <Button
            isCompact
            variant="secondary"
            title="Create a program"
            onPress={() => navigation.navigate('ProgramEditor')}
          />
        </MessageCard>
        <StarterProgramsSection />
      </>
    );
  }

  const isInProgress = (day) => day.id === openSession?.programDayId;

  function getStatus(day) {
    if (isInProgress(day)) return 'In progress';
    return day.id === nextDay?.id ? 'Up next' : null;
  }

  function handleDayPress(day) {
    selectDay(isInProgress(day) ? null : day.id);
    if (isInProgress(day)) navigation.navigate('Session', { sessionId: openSession.id });
  }

  const editButton = (
    <Button
      isCompact
      variant="quiet"
      title="Edit"
      label="Edit program"
      onPress={() => navigation.navigate('ProgramEditor', { programId: program.id })}
    />
  );

  return (
    <Section title={program.name} accessory={editButton}>
      {days.map((day, dayIndex) => (
        <ProgramDayCard
          key={day.id}
          day={day}
          dayIndex={dayIndex}
          status={getStatus(day)}
          workout={workout?.day.id === day.id ? workout : null}
          training={training}
          onPress={() => handleDayPress(day)}
        />
      ))}
    </Section>
  );
}
