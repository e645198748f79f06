import { screen } from '@testing-library/react-native';
import { buildOneSlotProgram } from '../support/trainingBuilders';
import { expectSyncedRecords, openTraining, startWorkout, toggleSquatSet } from '../support/trainingScreens';
import { getActionCount, tapControl, typeText } from '../support/userActions';

test('acceptance 8: ticking set 1 of 5 starts the timer, whose notification arrives in the background', async () => {
  const phone = await startWorkout({ program: buildOneSlotProgram({ sets: 5 }) });
  const { notifications } = phone.services;

  phone.setNow('2027-01-12T09:00:00Z');
  await toggleSquatSet(1);
  expect(await screen.findByText('Set 1/5')).toBeOnTheScreen();

  await phone.enterBackground();
  expect(notifications.listDelivered()).toEqual([]);
  phone.setNow('2027-01-12T09:02:30Z');
  expect(notifications.listDelivered()).toMatchObject([{ id: 'restTimer', title: 'Rest is over' }]);
});

test('starting today’s workout and logging set 1 takes 3 actions', async () => {
  const phone = await startWorkout();
  await toggleSquatSet(1);

  await expectSyncedRecords(phone, 'setLogs', [{ exerciseId: 'common-squat', setIndex: 0, loadKg: 100, reps: 5 }]);
  expect(getActionCount()).toBe(3);
});

test('each further set as prescribed takes 1 action', async () => {
  const phone = await startWorkout();
  await toggleSquatSet(1);
  const previousActionCount = getActionCount();

  await toggleSquatSet(2);

  await expectSyncedRecords(phone, 'setLogs', [{ setIndex: 0 }, { setIndex: 1, loadKg: 100, reps: 5 }]);
  expect(getActionCount() - previousActionCount).toBe(1);
});

test('one set of a listed exercise without a program takes 6 actions', async () => {
  const phone = await openTraining({ records: {} });

  await tapControl('Train without a program');
  await tapControl('Bench press');
  await typeText('Load', '42,5');
  await tapControl('× 8', 'radio');
  await tapControl('Log set');

  expect(await screen.findByRole('checkbox', { name: 'Bench press set 1' })).toBeChecked();
  await expectSyncedRecords(phone, 'setLogs', [{ exerciseId: 'common-bench-press', loadKg: 42.5, reps: 8 }]);
  expect(getActionCount()).toBe(6);
});

test('one set of a new exercise, typed with its load and reps, takes 5 actions', async () => {
  const phone = await openTraining();

  await tapControl('Train without a program');
  await typeText('Search exercises', 'Zercher squat 70x7');
  await tapControl('Create “Zercher squat”');
  await tapControl('Log set');

  expect(await screen.findByRole('button', { name: 'Change Zercher squat set 1, 70 kg × 7' })).toBeOnTheScreen();
  await expectSyncedRecords(phone, 'sessions', [{ programDayId: null, prescriptions: [], state: 'active' }]);
  expect(getActionCount()).toBe(5);
});
