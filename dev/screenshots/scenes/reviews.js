import { importRecords } from '../../emulatorAdmin.js';
import { seedDemoJournal, seedEmptyJournal } from '../../seed/demoJournal.js';
import { generateJournal } from '../../seed/generateJournal.js';

const SUNDAY_AFTERNOON = '2027-01-10T15:00:00Z';
const READY_CARD_NAME = /^Your Sunday review is ready/;

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '20px';
    heading.scrollIntoView();
  });
}

async function openReviewList({ openTab, tapControl }) {
  await openTab('Trends');
  await tapControl('Weekly reviews');
}

export const scenes = [
  {
    name: 'reviews-sunday',
    now: SUNDAY_AFTERNOON,
    seed: seedDemoJournal,
    async play({ page, capture, tapControl, tapDevControl, waitForText, openTab }) {
      await waitForText('Your Sunday review is ready');
      await tapControl(READY_CARD_NAME);
      await tapControl('Back');
      await capture('review-today-read');
      await tapDevControl('Sunday 18:01', 'button');
      await waitForText('Your Sunday review is ready');
      await capture('review-today-unread');

      await openReviewList({ openTab, tapControl });
      await capture('review-list');
      await tapControl(/3 – 9 Jan/i);
      await capture('review');
      await scrollToHeading(page, 'Weight trend');
      await capture('review-figures');
      await scrollToHeading(page, 'How this was worked out');
      await capture('review-calculation');
    },
  },
  {
    name: 'reviews-first-week',
    now: '2027-01-10T19:00:00Z',
    seed: ({ userId, now }) =>
      importRecords(userId, generateJournal({ userId, now, dayCount: 5, profile: { units: 'lb' } })),
    async play({ page, capture, tapControl, tapDevControl, waitForText, openTab }) {
      await tapControl(READY_CARD_NAME);
      await capture('review-first-week');
      await scrollToHeading(page, 'Weight trend');
      await capture('review-collecting-data');
      await tapControl('Back');

      await openReviewList({ openTab, tapControl });
      await tapDevControl('Offline');
      await tapDevControl('Sunday 18:01', 'button');
      await waitForText('Your review is waiting');
      await capture('review-list-offline');
    },
  },
  {
    name: 'reviews-empty',
    now: '2027-01-12T09:00:00Z',
    seed: seedEmptyJournal,
    async play({ capture, waitForText, ...actions }) {
      await openReviewList(actions);
      await waitForText('Your first review');
      await capture('review-list-empty');
    },
  },
];
