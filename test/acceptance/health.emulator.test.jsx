import { screen, waitFor } from '@testing-library/react-native';
import { renderAppWithEmulators } from '../support/renderAppWithEmulators';
import { saveWeight } from '../support/weighInSheet';

const DENIED_MESSAGE = 'No access to Health. Weigh-ins are still saved here.';

function waitForServerWeighIns(server, expectedWeighIns) {
  return waitFor(async () => expect(await server.listRecords('weighIns')).toMatchObject(expectedWeighIns));
}

test('acceptance 7: with permission granted, a weigh-in appears in the health store', async () => {
  const { services, server } = await renderAppWithEmulators({ profile: { healthSync: true } });

  await saveWeight('80.0');

  await waitFor(() => expect(services.healthStore.listSamples()).toMatchObject([{ kg: 80 }]));
  await waitForServerWeighIns(server, [{ kg: 80, healthSampleId: services.healthStore.listSamples()[0].id }]);
  expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
});

test('acceptance 7: with permission denied, a banner is shown and the weigh-in is saved', async () => {
  const { services, server } = await renderAppWithEmulators({
    profile: { healthSync: true },
    controls: { deniesHealth: true },
  });

  await saveWeight('80.0');

  await waitForServerWeighIns(server, [{ kg: 80, healthSampleId: null }]);
  expect(screen.getByRole('button', { name: 'Weight, 80 kg' })).toBeOnTheScreen();
  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  expect(services.healthStore.listSamples()).toEqual([]);
});
