import { buildFood } from '../../test/support/builders.js';
import { chooseAutomaticMatch } from './automaticMatch.js';

function chooseName({ query = 'eggs', savedNames, databaseNames = ['Egg, whole, raw'] }) {
  const buildFoods = (names) => names && names.map((name) => buildFood({ name }));
  return chooseAutomaticMatch({ query, savedFoods: buildFoods(savedNames), databaseFoods: buildFoods(databaseNames) })
    ?.name;
}

test.each(['Egg noodles', 'Noodles, egg', 'Eggplant', 'Egg, white, raw', 'Egg, whole, dried'])(
  'prefers a plain egg from the database to a saved %j',
  (savedName) => {
    expect(chooseName({ savedNames: [savedName] })).toBe('Egg, whole, raw');
  },
);

test('prefers a saved food that the query names', () => {
  expect(chooseName({ savedNames: ['Egg noodles', 'Egg, boiled'] })).toBe('Egg, boiled');
});

test('proposes a named saved food before the database answers', () => {
  expect(chooseName({ query: 'egg whites', savedNames: ['Egg, white, raw'], databaseNames: null })).toBe(
    'Egg, white, raw',
  );
});

test('proposes no other saved food before the database answers', () => {
  expect(chooseName({ savedNames: ['Egg noodles'], databaseNames: null })).toBeUndefined();
});

test('proposes the best saved food when the database has none', () => {
  expect(chooseName({ query: 'chiken', savedNames: ['Chicken breast'], databaseNames: [] })).toBe('Chicken breast');
});
