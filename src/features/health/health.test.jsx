import { screen, waitFor } from '@testing-library/react-native';
import { buildWeighIn, NOW } from '../../../test/support/builders';
import { renderApp } from '../../../test/support/renderApp';
import { tapControl } from '../../../test/support/userActions';
import { saveWeight } from '../../../test/support/weighInSheet';

const renderWithHealthSync = (options) => renderApp({ profile: { healthSync: true }, ...options });
const renderDenied = () =>
  renderWithHealthSync({ controls: { deniesHealth: true }, records: { weighIns: [buildWeighIn()] } });
const waitForNoBanner = () => waitFor(() => expect(screen.queryAllByText(/still saved here/)).toHaveLength(0));

function waitForSamples({ healthStore }, expectedSamples) {
  return waitFor(() => expect(healthStore.listSamples()).toMatchObject(expectedSamples));
}

test('writes a weigh-in from the coach as it arrives', async () => {
  const { server, services } = await renderWithHealthSync();

  await server.writeRecord('weighIns', buildWeighIn({ kg: 81, source: 'coach' }));

  await waitForSamples(services, [{ kg: 81 }]);
});

test('removes the sample when a weigh-in is undone', async () => {
  const { services } = await renderWithHealthSync();
  await saveWeight('80');
  await waitForSamples(services, [{ kg: 80 }]);

  await tapControl('Undo');

  await waitForSamples(services, []);
});

test('imports a new sample on resume', async () => {
  const { services, enterBackground, enterForeground } = await renderWithHealthSync();

  await enterBackground();
  services.healthStore.addExternalSample({ id: 'A1', kg: 79.5, instant: new Date(NOW) });
  await enterForeground();

  expect(await screen.findByRole('button', { name: 'Weight, 79.5 kg' })).toBeOnTheScreen();
});

test('asks for permission and writes earlier weigh-ins when the switch is turned on', async () => {
  const { services } = await renderApp({ records: { weighIns: [buildWeighIn()] } });
  const requestPermission = jest.spyOn(services.healthStore, 'requestPermission');

  await tapControl('Settings');
  await tapControl('Health sync', 'switch');

  await waitForSamples(services, [{ kg: 80 }]);
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('clears the banner when permission is granted from it', async () => {
  const { services, controls } = await renderDenied();
  await screen.findByText(/^No access to Health/);

  controls.setState({ deniesHealth: false });
  await tapControl('Fix');

  await waitForSamples(services, [{ kg: 80 }]);
  await waitForNoBanner();
});

test('offers the system settings when permission stays denied', async () => {
  const { services } = await renderDenied();
  const openSettings = jest.spyOn(services.healthStore, 'openSettings');

  await tapControl('Fix');
  await tapControl('Open Health');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('offers to turn sync off when the store is unavailable', async () => {
  await renderWithHealthSync({
    services: { healthStore: { name: 'Health Connect', getPermission: async () => 'unavailable' } },
  });
  await screen.findByText('Health Connect isn’t available on this phone. Weigh-ins are still saved here.');

  await tapControl('Turn off');

  await waitForNoBanner();
});

test('shows a failed write and retries it', async () => {
  const { services } = await renderWithHealthSync();
  const saveSamples = jest.spyOn(services.healthStore, 'saveSamples').mockRejectedValue(new Error('IO_EXCEPTION'));
  await saveWeight('80');
  await screen.findByText(/^Couldn’t sync with Health/);

  saveSamples.mockRestore();
  await tapControl('Try again');

  await waitForSamples(services, [{ kg: 80 }]);
  await waitForNoBanner();
});
