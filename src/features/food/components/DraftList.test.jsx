import { screen } from '@testing-library/react-native';
import {
  buildNamedFood,
  renderWithFoodDatabase,
  searchFromToday,
  waitForRecords,
} from '../../../../test/support/foodScreens';
import { tapControl, typeText } from '../../../../test/support/userActions';

const findButton = (name) => screen.findByRole('button', { name });

test('"2 eggs" matches the plain egg, not the saved egg noodles', async () => {
  await renderWithFoodDatabase({ records: { foods: [buildNamedFood('Egg noodles', 384)] } });

  await searchFromToday('2 eggs');

  expect(await findButton(/^Change match/)).toHaveAccessibleName('Change match: Egg, whole');
});

test('a second food without an amount takes its default portion and says so', async () => {
  await renderWithFoodDatabase();

  await searchFromToday('2 eggs and rice');

  expect(await findButton('Log 2 foods · 348 kcal')).toBeOnTheScreen();
  expect(screen.getByText('“rice” · no amount given, so check this one')).toBeOnTheScreen();
});

test('the name of a saved food is not split at its "and"', async () => {
  await renderWithFoodDatabase({ records: { foods: [buildNamedFood('Rice and beans', 150)] } });

  await searchFromToday('200g rice and beans');

  expect(await findButton('Log 1 food · 300 kcal')).toBeOnTheScreen();
});

test('a name that was split can be read as one food', async () => {
  await renderWithFoodDatabase();

  await searchFromToday('200g rice with honey');
  await tapControl('Read “rice with honey” as one food');

  expect(await findButton('Create rice with honey')).toBeOnTheScreen();
});

test('a match and an amount can be changed before logging', async () => {
  const app = await renderWithFoodDatabase();

  await searchFromToday('50g oat, 21g honey');
  await tapControl('Change match: Oats');
  await tapControl('Oat bran, 50 g, 123 kcal', 'radio');
  await tapControl('Amount of Honey: 21 g');
  await typeText('Amount', '10');
  await tapControl('Use this amount');
  await tapControl('Log 2 foods · 153 kcal');

  await waitForRecords(app, 'foodEntries', [{ name: 'Oat bran' }, { name: 'Honey', grams: 10 }]);
});

test('a unit without a gram weight opens the portion editor', async () => {
  await renderWithFoodDatabase();

  await searchFromToday('2 cups oats');
  await tapControl('Set the amount');

  expect(await screen.findByLabelText('Amount')).toBeOnTheScreen();
  expect(screen.getByText(/no weight for “cups”/)).toBeOnTheScreen();
});

test.each([
  ['6000g oats', 'Amount must be a number from 1 to 5,000 g.'],
  ['40g oats, 20g zzz', 'No match for “zzz”'],
  ['20000', 'Calories must be a number from 1 to 10,000 kcal.'],
])('%j cannot be logged, and the screen says why', async (text, message) => {
  await renderWithFoodDatabase();

  await searchFromToday(text);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Log (\d|calories)/ })).toBeDisabled();
});

test('a name that starts with a number can be searched as typed', async () => {
  await renderWithFoodDatabase({ records: { foods: [buildNamedFood('7 grain bread', 265)] } });

  await searchFromToday('7 grain');
  await tapControl('Search for “7 grain” as a name');

  expect(await findButton('Log 7 grain bread')).toBeOnTheScreen();
});
