import { AddExerciseScreen } from './screens/AddExerciseScreen';
import { ProgramEditorScreen } from './screens/ProgramEditorScreen';
import { ProgramsScreen } from './screens/ProgramsScreen';
import { SessionHistoryScreen } from './screens/SessionHistoryScreen';
import { SessionScreen } from './screens/SessionScreen';

export { useRestNotificationTaps } from './hooks/useRestNotification';
export { TrainingScreen } from './screens/TrainingScreen';

export const trainingScreens = {
  Session: SessionScreen,
  AddExercise: AddExerciseScreen,
  SessionHistory: SessionHistoryScreen,
  Programs: ProgramsScreen,
  ProgramEditor: ProgramEditorScreen,
};
export { useRestCancellation } from './hooks/useRestControls';
