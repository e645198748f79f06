import { seedEmptyJournal } from '../../seed/demoJournal.js';

export const scenes = [
  {
    name: 'subscription',
    seed: seedEmptyJournal,
    async play({ page, capture, openTab, tapControl, tapDevControl, waitForText }) {
      await openTab('Coach');
      await waitForText('7 days free');
      await capture('paywall');
      await tapDevControl('Offline');
      await capture('paywall-offline');
      await tapDevControl('Offline');
      await tapDevControl('failure', 'radio');
      await tapControl('Start free trial');
      await waitForText('didn’t go through');
      await capture('paywall-failure');

      await tapDevControl('active', 'radio');
      await openTab('Today');
      await tapControl('Settings');
      await tapControl(/^Coach subscription/);
      await waitForText('charged today');
      await capture('paywall-without-trial');
      await tapControl('Subscribe');
      await page.getByRole('link', { name: /^Manage subscription/ }).scrollIntoViewIfNeeded();
      await capture('settings-subscription');
    },
  },
];
