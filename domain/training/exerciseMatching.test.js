import { matchExercise, searchExercises } from './exerciseMatching.js';

function buildExercises(...names) {
  return names.map((name, index) => ({ id: `own-${index}`, name }));
}

const listNames = (options) => options.map(({ name }) => name);

test.each([
  ['  SQUATS ', 'common-squat'],
  ['bench', 'common-bench-press'],
  ['bench presses', 'common-bench-press'],
  ['pullups', 'common-pull-up'],
  ['Pull Ups', 'common-pull-up'],
  ['db rows', 'common-dumbbell-row'],
  ['common-deadlift', 'common-deadlift'],
])('"%s" is the common exercise %s', (text, id) => {
  expect(matchExercise(text, [])).toMatchObject({ status: 'exact', exercise: { id, isSaved: false } });
});

test.each([
  ['own-0', 'Zercher squat'],
  ['zercher', 'Zercher squat'],
  ['squats', 'Squat'],
  ['bench press', 'Barbell Bench Press'],
  ['developpe couche', 'Développé couché'],
  ['жим', 'Жим'],
])('"%s" is the user’s own %s', (text, name) => {
  expect(matchExercise(text, buildExercises(name))).toEqual({
    status: 'exact',
    exercise: { id: 'own-0', name, isSaved: true },
  });
});

test.each([
  ['bench', ['Bench press', 'Incline bench press']],
  ['squat', ['Back squat', 'Front squat']],
])('"%s" is ambiguous between %j', (text, names) => {
  expect(listNames(matchExercise(text, buildExercises(...names)).candidates)).toEqual(names);
});

test('"deadlift" is not the user’s Romanian deadlift', () => {
  expect(matchExercise('deadlift', buildExercises('Romanian deadlift')).exercise.id).toBe('common-deadlift');
});

test.each(['Zercher squat', '', ' - ', 'constructor'])('"%s" is unknown', (text) => {
  expect(matchExercise(text, buildExercises('Squat'))).toEqual({ status: 'unknown' });
});

test('search lists the user’s exercises before common ones for a partly typed word', () => {
  const { options } = searchExercises('dead', buildExercises('Trap bar deadlift'));

  expect(listNames(options)).toEqual(['Trap bar deadlift', 'Deadlift', 'Romanian deadlift', 'Sumo deadlift']);
});

test.each([
  ['lunges', false],
  ['', false],
  ['Walking lunge', true],
])('search reports whether "%s" is a new name: %s', (text, expected) => {
  expect(searchExercises(text, []).isNewName).toBe(expected);
});
