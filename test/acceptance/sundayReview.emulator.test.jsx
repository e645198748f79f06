import { screen } from '@testing-library/react-native';
import { buildEntitlement } from '../support/builders';
import { renderAppWithEmulators } from '../support/renderAppWithEmulators';
import { AFTER_REVIEW, buildReview, buildReviewJournal } from '../support/reviewBuilders';
import { tapControl } from '../support/userActions';

test.each([
  ['without a subscription', [], 'Follow your new target of 2,050 kcal a day, 150 less than before.'],
  [
    'with a subscription',
    [buildEntitlement()],
    'For the week ahead: follow your new target of 2,050 kcal a day, 150 less than before.',
  ],
])(
  'acceptance 10: %s, Sunday 18:01 brings a review that moves the target 150 kcal',
  async (_, entitlements, change) => {
    // The 28 days ask for 1,650 kcal, which is 550 below the current target.
    const reviews = [buildReview({ sunday: '2027-01-03', dayCount: 7 })];
    const app = await renderAppWithEmulators({
      now: '2027-01-10T12:00:00Z',
      records: buildReviewJournal({ entitlements, reviews }),
    });

    await app.setNow(AFTER_REVIEW);
    await tapControl(`Your Sunday review is ready. ${change}`);

    expect(await screen.findByLabelText('Calories: from 2,200 to 2,050 kcal')).toBeVisible();
    expect(await app.server.getRecord('reviews', '2027-01-03')).toMatchObject({ change });
    expect(await app.server.getRecord('targets', '2027-01-11')).toMatchObject({ kcal: 2050, mode: 'adaptive' });
  },
);
