import {
  findLastSet,
  findUpcomingSet,
  formatDayLabel,
  formatNounCount,
  formatSets,
  getSessionName,
  isSessionFinished,
  summarizeSession,
} from '@plateline/domain';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button, ConfirmSheet, DetailScreen, IconButton, SyncBanner } from '@/shared/components';
import { ExactAlarmRow } from '../components/ExactAlarmRow';
import { RestCard } from '../components/RestCard';
import { SessionExerciseCard } from '../components/SessionExerciseCard';
import { SessionTotalsCard } from '../components/SessionTotalsCard';
import { SetSheet } from '../components/SetSheet';
import { createFinishedExerciseNotes, createOpenExerciseNotes } from '../exerciseNotes';
import { useAwakeScreen } from '../hooks/useAwakeScreen';
import { useSession } from '../hooks/useSession';
import { useSessionEditor } from '../hooks/useSessionEditor';
import { useTraining } from '../hooks/useTraining';
import { UnavailableRecordScreen } from './UnavailableRecordScreen';

function OpenSessionControls({ sessionId, upcomingSet, canFinish, units, onFinish }) {
  const detail = upcomingSet
    ? `Next: ${upcomingSet.exercise.name}, ${formatSets([upcomingSet.row], units)}`
    : 'Add a set or finish';

  return (
    <>
      <RestCard sessionId={sessionId} detail={detail} />
      <Button
        title="Finish workout"
        variant={upcomingSet ? 'secondary' : 'primary'}
        disabled={!canFinish}
        onPress={onFinish}
      />
    </>
  );
}

function SessionDetails({ session, setLogs, training }) {
  const navigation = useNavigation();
  const { exercises, saveSet, toggleSet, finishSession, deleteSession } = useSessionEditor({
    session,
    setLogs,
    training,
  });
  // `{ type: 'set', exercise, row }`, `{ type: 'finish' }` or `{ type: 'delete' }`.
  const [sheet, setSheet] = useState(null);
  const { programs, units, today, now } = training;
  const isFinished = isSessionFinished({ session, setLogs, today, now });
  useAwakeScreen(!isFinished);

  const totals = summarizeSession(exercises);
  const upcomingSet = isFinished ? null : findUpcomingSet(exercises, findLastSet(session, setLogs)?.exerciseId);
  const createNotes = isFinished ? createFinishedExerciseNotes : createOpenExerciseNotes;
  const deleteVerb = isFinished ? 'Delete' : 'Discard';
  const closeSheet = () => setSheet(null);
  const closeSheetIfSaved = (isSaved) => isSaved && closeSheet();

  const controls = !isFinished && (
    <OpenSessionControls
      sessionId={session.id}
      upcomingSet={upcomingSet}
      canFinish={totals.loggedSetCount > 0}
      units={units}
      onFinish={upcomingSet ? () => setSheet({ type: 'finish' }) : finishSession}
    />
  );

  return (
    <DetailScreen
      title={getSessionName(session, programs)}
      actions={<IconButton icon={Trash} label={`${deleteVerb} workout`} onPress={() => setSheet({ type: 'delete' })} />}
      footer={controls}
    >
      <SyncBanner />
      <SessionTotalsCard
        dayLabel={formatDayLabel(session.date, today)}
        totals={totals}
        isFinished={isFinished}
        units={units}
      />
      {exercises.map((exercise) => (
        <SessionExerciseCard
          key={exercise.exerciseId}
          exercise={exercise}
          notes={createNotes({ exercise, session, training })}
          upcomingRow={upcomingSet?.row}
          units={units}
          onEditRow={(row) => setSheet({ type: 'set', exercise, row })}
          onToggleRow={(row) => toggleSet(exercise, row)}
        />
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        title="Add exercise"
        onPress={() => navigation.navigate('AddExercise', { sessionId: session.id })}
      />
      {!isFinished && <ExactAlarmRow />}

      {sheet?.type === 'set' && (
        <SetSheet
          exerciseName={sheet.exercise.name}
          row={sheet.row}
          hasRemainingSets={!isFinished && sheet.exercise.rows.some((row) => !row.set && row !== sheet.row)}
          units={units}
          onSave={(row, options) => saveSet(sheet.exercise, row, options).then(closeSheetIfSaved)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'finish' && (
        <ConfirmSheet
          title={`Finish with ${formatNounCount(totals.rowCount - totals.loggedSetCount, 'set')} left?`}
          message="An exercise with only some sets ticked counts as falling short. One with none ticked is skipped and keeps its load."
          confirmLabel="Finish"
          cancelLabel="Keep training"
          onConfirm={() => finishSession().then(closeSheetIfSaved)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={`${deleteVerb} this workout?`}
          message="Its sets are removed and no longer count towards your loads."
          confirmLabel={deleteVerb}
          onConfirm={() => deleteSession().then((isSaved) => isSaved && navigation.goBack())}
          onClose={closeSheet}
        />
      )}
    </DetailScreen>
  );
}

export function SessionScreen({ route }) {
  const { session, setLogs, isLoading } = useSession(route.params.sessionId);
  const training = useTraining();

  if (isLoading || !training || !session)
    return <UnavailableRecordScreen title="Workout" isLoading={isLoading || !training} />;
  return <SessionDetails key={session.id} session={session} setLogs={setLogs} training={training} />;
}
