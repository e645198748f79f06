import { screen } from '@testing-library/react-native';
import { createFormat1Storage } from '../format/format1';
import { renderApp } from '../support/renderApp';
import { openTab, tapControl } from '../support/userActions';

// The fixture's waiting coach message stays unanswered.
beforeEach(() =>
  renderApp({ services: { storage: createFormat1Storage() }, functions: { coach: () => new Promise(() => {}) } }),
);

test('Today shows the entries of a format 1 phone', async () => {
  expect(await screen.findByLabelText('Honey, 21 g, 64 kcal, By agent')).toBeOnTheScreen();
});

test('a coach message that waited in format 1 is still in the thread', async () => {
  await openTab('Coach');

  expect(await screen.findByText('1 banana')).toBeOnTheScreen();
});

test('a rest timer that ran in format 1 resumes', async () => {
  await openTab('Training');
  await tapControl('Resume workout');

  expect(await screen.findByText('Set 1/3')).toBeOnTheScreen();
});
