import { screen, waitFor } from '@testing-library/react-native';
import { buildEntry, buildFood, TODAY, YESTERDAY } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { findEntryRow, listEntryLabels, listTimeHeadings } from '../support/todayScreen';
import { getActionCount, tapControl, typeText } from '../support/userActions';

const USUAL_OATS = 'Log usual Oats, 40 g, 152 kcal';

function renderWithYesterdayLogged() {
  const foodEntries = ['08:00', '12:30', '19:00'].map((time) => buildEntry({ date: YESTERDAY, time, grams: 40 }));
  return renderApp({ records: { foods: [buildFood()], foodEntries } });
}

async function changeOatsAmount(text) {
  await tapControl('Oats, 100 g, 379 kcal');
  await tapControl('Change amount');
  await typeText('Amount', text);
  await tapControl('Save');
}

async function copyYesterday() {
  await tapControl('Copy yesterday');
  await tapControl('Copy 3 entries');
}

test('acceptance 1: an empty journal shows "Nothing logged" and the provisional targets', async () => {
  await renderApp();

  expect(await screen.findByText('Nothing logged')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 2,200 kcal eaten')).toBeOnTheScreen();
  expect(screen.getByText('0/144 g')).toBeOnTheScreen();
  expect(screen.getByText('Provisional targets')).toBeOnTheScreen();
});

test('acceptance 4: Undo returns an entry changed to 150 g to 100 g', async () => {
  await renderApp({ records: { foodEntries: [buildEntry({ grams: 100 })] } });
  await changeOatsAmount('150');
  await findEntryRow('Oats, 150 g, 569 kcal');

  await tapControl('Undo');

  await waitFor(() => expect(listEntryLabels()).toEqual(['Oats, 100 g, 379 kcal']));
});

test('acceptance 5: entries added at 08:00, 12:00 and 08:30 sort by time, under one heading each', async () => {
  const { setNow } = await renderWithYesterdayLogged();

  for (const time of ['08:00', '12:00', '08:30', '08:00']) {
    setNow(`${TODAY}T${time}:00+01:00`);
    await tapControl(USUAL_OATS);
  }

  await waitFor(() => expect(listEntryLabels()).toHaveLength(4));
  expect(listTimeHeadings()).toEqual(['08:00', '08:30', '12:00']);
});

test('acceptance 6: copying three entries forward adds three to today with origin "copy"', async () => {
  const { server } = await renderWithYesterdayLogged();

  await copyYesterday();

  await waitFor(async () => {
    const copies = (await server.listRecords('foodEntries')).filter(({ date }) => date === TODAY);
    expect(copies.map(({ origin }) => origin)).toEqual(['copy', 'copy', 'copy']);
  });
  expect(await server.listRecords('foodEntries')).toHaveLength(6);
  expect(listTimeHeadings()).toEqual(['08:00', '12:30', '19:00']);
});

test('action budget: a usual food takes 1 action', async () => {
  await renderWithYesterdayLogged();

  await tapControl(USUAL_OATS);

  expect(await findEntryRow('Oats, 40 g, 152 kcal')).toBeOnTheScreen();
  expect(getActionCount()).toBe(1);
});

test('action budget: copying all of yesterday takes 2 actions', async () => {
  await renderWithYesterdayLogged();

  await copyYesterday();

  await waitFor(() => expect(listEntryLabels()).toHaveLength(3));
  expect(getActionCount()).toBe(2);
});

test('action budget: changing an amount takes 4 actions', async () => {
  await renderApp({ records: { foodEntries: [buildEntry({ grams: 100 })] } });

  await changeOatsAmount('150');

  expect(await findEntryRow('Oats, 150 g, 569 kcal')).toBeOnTheScreen();
  expect(getActionCount()).toBe(4);
});
