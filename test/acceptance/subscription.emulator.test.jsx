import { screen, waitFor } from '@testing-library/react-native';
import { buildFood } from '../support/builders';
import { searchFromToday, waitForRecords } from '../support/foodScreens';
import { renderAppWithEmulators } from '../support/renderAppWithEmulators';
import { openTab, tapControl } from '../support/userActions';

async function purchaseSubscription(billingOutcome) {
  const app = await renderAppWithEmulators({ controls: { billingOutcome } });
  await openTab('Coach');
  await tapControl(/^(Start free trial|Subscribe)$/);
  await waitForRecords(app, 'entitlements', [{ state: billingOutcome }]);
  return app;
}

test('acceptance 11: without a subscription Coach shows the paywall, and logging and Trends still work', async () => {
  const app = await renderAppWithEmulators({ records: { foods: [buildFood()] } });

  await openTab('Coach');
  expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();

  await openTab('Today');
  await searchFromToday('40g oats');
  await tapControl('Log 1 food · 152 kcal');
  await waitForRecords(app, 'foodEntries', [{ grams: 40 }]);

  await openTab('Trends');
  expect(await screen.findByLabelText(/^Current: 2,200 kcal/)).toBeOnTheScreen();
});

test('a purchase unlocks Coach', async () => {
  await purchaseSubscription('trial');

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

test('an expired purchase leaves the paywall open', async () => {
  await purchaseSubscription('expired');

  expect(await screen.findByText(/^That subscription has ended/)).toBeOnTheScreen();
});

test('the paywall returns when the trial ends', async () => {
  const app = await purchaseSubscription('trial');
  await waitFor(() => expect(screen.queryByText('Monthly plan')).toBeNull());

  await app.setNow('2027-01-20T08:00:00Z');

  await waitForRecords(app, 'entitlements', [{ coach: false, state: 'expired' }]);
  expect(await screen.findByText('Monthly plan')).toBeOnTheScreen();
});

test('a renewal extends the entitlement without any action', async () => {
  const app = await purchaseSubscription('active');

  await app.setNow('2027-02-13T08:00:00Z');

  await waitForRecords(app, 'entitlements', [{ coach: true, expiresAt: expect.stringMatching(/^2027-03-12/) }]);
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});
