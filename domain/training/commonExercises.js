import { kebabCase } from 'es-toolkit';

// Each row is a name followed by its aliases. Ids are derived from the names and stored, so a name must never change.
const NAME_ROWS = [
  ['Squat', 'back squat', 'barbell squat', 'barbell back squat'],
  ['Bench press', 'bench', 'flat bench', 'barbell bench press'],
  ['Deadlift', 'conventional deadlift', 'barbell deadlift'],
  ['Overhead press', 'ohp', 'military press'],
  ['Barbell row', 'row', 'bent-over row'],
  ['Pull-up'],
  ['Lat pulldown', 'pulldown'],
  ['Romanian deadlift', 'rdl'],
  ['Leg press'],
  ['Biceps curl', 'curl', 'dumbbell curl'],
  ['Barbell curl'],
  ['Bulgarian split squat'],
  ['Cable crunch'],
  ['Calf raise'],
  ['Chest fly', 'chest flye'],
  ['Chin-up'],
  ['Dip'],
  ['Dumbbell bench press'],
  ['Dumbbell row'],
  ['Dumbbell shoulder press'],
  ['Face pull'],
  ['Front squat'],
  ['Goblet squat'],
  ['Hack squat'],
  ['Hammer curl'],
  ['Hanging leg raise'],
  ['Hip thrust'],
  ['Incline bench press'],
  ['Incline dumbbell press'],
  ['Kettlebell swing'],
  ['Lateral raise', 'side raise'],
  ['Leg curl', 'hamstring curl'],
  ['Leg extension'],
  ['Lunge'],
  ['Power clean'],
  ['Push-up', 'press-up'],
  ['Seated cable row'],
  ['Shrug'],
  ['Sumo deadlift'],
  ['Triceps extension'],
  ['Triceps pushdown'],
];

/** The id is the same for every writer, so two phones and the server never duplicate a common exercise. */
export function getCommonExerciseId(name) {
  return `common-${kebabCase(name)}`;
}

export const COMMON_EXERCISES = NAME_ROWS.map(([name, ...aliases]) => ({
  id: getCommonExerciseId(name),
  name,
  aliases,
}));

/** `exercises` are the user's records. A set can sync before its exercise does, hence the last default. */
export function getExerciseName(exercises, exerciseId) {
  const hasId = ({ id }) => id === exerciseId;
  return (exercises.find(hasId) ?? COMMON_EXERCISES.find(hasId))?.name ?? 'Unnamed exercise';
}
