import { screen } from '@testing-library/react-native';
import { buildWeighIn, YESTERDAY } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { getActionCount } from '../support/userActions';
import { saveWeight } from '../support/weighInSheet';

test('action budget: a weigh-in takes 3 actions', async () => {
  await renderApp({ records: { weighIns: [buildWeighIn({ date: YESTERDAY })] } });

  await saveWeight('80.4');

  expect(await screen.findByRole('button', { name: 'Weight, 80.4 kg' })).toBeOnTheScreen();
  expect(getActionCount()).toBe(3);
});
