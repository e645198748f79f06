import { createFoodFields } from '@plateline/domain';
import { range } from 'es-toolkit';
import { createFdcClient } from '../../functions/src/foodDatabase/fdcClient';
import { buildEntry, buildFood, YESTERDAY } from '../support/builders';
import { buildOatsInput, createLocalAgent, OATS_ID } from './localAgent';

function buildSavedFood(fields) {
  return buildFood(createFoodFields(buildFood(fields)));
}

async function searchSavedNames(agent, query) {
  const { foods } = await agent.call('search_food', { query });
  return foods.filter(({ isSaved }) => isSaved).map(({ name }) => name);
}

test('lists a saved food before the database foods, and only once', async () => {
  const agent = await createLocalAgent({ records: { foods: [buildSavedFood({ name: 'My oats' })] } });

  const { foods, databaseAvailable } = await agent.call('search_food', { query: 'OATS' });

  expect(foods[0]).toMatchObject({ foodId: OATS_ID, name: 'My oats', per100g: { kcal: 379 }, isSaved: true });
  expect(foods.filter(({ foodId }) => foodId === OATS_ID)).toHaveLength(1);
  expect(databaseAvailable).toBe(true);
});

test('finds a packaged food by barcode, with its serving as the default amount', async () => {
  const agent = await createLocalAgent();

  const { foods } = await agent.call('search_food', { barcode: '722252512161' });

  expect(foods).toMatchObject([{ brand: 'Clif Bar', defaultAmount: { grams: 68 }, isSaved: false }]);
});

test.each(['müsli bircher', 'Bircher Musli', 'birch', 'bircher muslo'])('finds a saved food by %j', async (query) => {
  const agent = await createLocalAgent({ records: { foods: [buildSavedFood({ name: 'Bircher Müsli' })] } });

  expect(await searchSavedNames(agent, query)).toEqual(['Bircher Müsli']);
});

test('finds a saved food whose every word is in hundreds of other names', async () => {
  const otherFoods = range(500).map((index) =>
    buildSavedFood({ id: `food-${index}`, name: `${index % 2 ? 'Chicken' : 'Soup'} ${index}` }),
  );
  const foods = [...otherFoods, buildSavedFood({ id: 'last', name: 'Chicken soup' })];
  const agent = await createLocalAgent({ records: { foods } });

  expect(await searchSavedNames(agent, 'chicken soup')).toEqual(['Chicken soup']);
});

test('ranks a recently logged food first, with its last amount as the default', async () => {
  const loggedFood = buildSavedFood({ id: 'logged', name: 'Overnight oats' });
  const foodEntries = [buildEntry({ food: loggedFood, grams: 65, date: YESTERDAY })];
  const agent = await createLocalAgent({ records: { foods: [buildSavedFood(), loggedFood], foodEntries } });

  const { foods } = await agent.call('search_food', { query: 'oats' });

  expect(foods[0]).toMatchObject({ foodId: 'logged', defaultAmount: { grams: 65, portion: null } });
});

test('lists pinned and then recently logged foods when called without arguments', async () => {
  const foods = [buildSavedFood(), buildSavedFood({ id: 'pinned', usual: true }), buildSavedFood({ id: 'unused' })];
  const agent = await createLocalAgent({ records: { foods, foodEntries: [buildEntry()] } });

  expect((await agent.call('search_food')).foods).toMatchObject([{ foodId: 'pinned' }, { foodId: OATS_ID }]);
});

test('refuses a query together with a barcode', async () => {
  const agent = await createLocalAgent();

  const { message } = await agent.getError('search_food', { query: 'bar', barcode: '722252512161' });

  expect(message).toContain('Expected query or barcode, not both');
});

describe('while FoodData Central is down', () => {
  const fdcClient = createFdcClient({
    apiKey: 'test',
    baseUrl: 'http://down.invalid',
    fetch: async () => new Response('', { status: 503 }),
  });
  const options = { dependencies: { fdcClient }, records: { foods: [buildSavedFood({ id: 'saved' })] } };

  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

  test('search_food returns the saved foods and says so', async () => {
    const agent = await createLocalAgent(options);

    const result = await agent.call('search_food', { query: 'oats' });

    expect(result).toMatchObject({ foods: [{ foodId: 'saved' }], databaseAvailable: false });
  });

  test('log_food logs a saved food', async () => {
    const agent = await createLocalAgent(options);

    const { totals } = await agent.call('log_food', buildOatsInput({ items: [{ foodId: 'saved', grams: 40 }] }));

    expect(totals.kcal).toBe(151.6);
  });

  test('log_food responds 503 for a food that is not saved', async () => {
    const agent = await createLocalAgent(options);

    expect(await agent.getError('log_food', buildOatsInput())).toMatchObject({ status: 503, code: 'unavailable' });
  });
});
