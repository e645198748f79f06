import { waitFor } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { buildTrainingRecords } from './trainingBuilders';
import { openTab, tapControl } from './userActions';

/** `program` and `workouts` go to `buildTrainingRecords`; the other options and the result are those of `renderApp`. */
export async function openTraining({ program, workouts, ...appOptions } = {}) {
  const phone = await renderApp({ records: buildTrainingRecords({ program, workouts }), ...appOptions });
  await openTab('Training');
  return phone;
}

export async function startWorkout(options) {
  const phone = await openTraining(options);
  await tapControl('Start Workout A');
  return phone;
}

export function toggleSquatSet(setNumber) {
  return tapControl(`Squat set ${setNumber}`, 'checkbox');
}

/** Waits until the server's records of `collection` match `expectedRecords`. */
export function expectSyncedRecords({ server }, collection, expectedRecords) {
  return waitFor(async () => expect(await server.listRecords(collection)).toMatchObject(expectedRecords));
}
