import { seedDemoJournal, seedEmptyJournal } from '../../seed/demoJournal.js';

export const scenes = [
  {
    name: 'food-search',
    seed: seedDemoJournal,
    async play({ capture, tapControl, tapDevControl, typeText, waitForText }) {
      await tapControl('Add food');
      await waitForText(/^Recent$/);
      await capture('add-food');
      await typeText('Search foods', 'chicken');
      await waitForText('USDA FoodData Central');
      await tapControl(/^Chicken breast/);
      await capture('add-food-portion');
      await tapControl('Close');
      await tapControl(/^Log Chicken breast/);
      await capture('add-food-results');
      await tapControl('Undo');
      await tapDevControl('Offline');
      await typeText('Search foods', 'yougurt');
      await capture('add-food-offline');
    },
  },
  {
    name: 'food-amounts',
    seed: seedEmptyJournal,
    async play({ capture, tapControl, typeText, waitForText }) {
      await tapControl('Add food');
      await capture('add-food-empty');
      await typeText('Search foods', '2 eggs, 1 slice toast and 170g greek yogurt');
      await waitForText('Log 3 foods ·');
      await capture('add-food-several');
      await tapControl(/^Change match/);
      await capture('add-food-match');
      await tapControl('Close');
      await typeText('Search foods', '2 scoops oats, 9000g rice, 20g zzz');
      await waitForText('No match for');
      await capture('add-food-problems');
      await typeText('Search foods', '650');
      await capture('add-food-quick-add');
      await tapControl('Add a name or macros');
      await capture('add-food-quick-add-details');
    },
  },
  {
    name: 'food-scanner',
    seed: seedEmptyJournal,
    async play({ capture, tapControl, tapDevControl, typeText, waitForText }) {
      await tapControl('Scan a barcode');
      await capture('scanner');
      await tapControl('Known code');
      await waitForText('Clif Bar');
      await capture('scanner-portion');
      await tapControl('Close');
      await tapDevControl('Offline');
      await tapControl('Unknown code');
      await capture('scanner-unreachable');
      await tapDevControl('Offline');
      await tapControl('Try again');
      await waitForText('New food');
      await capture('food-form');
      await typeText('Calories', '1,900');
      await typeText('Name', 'Seeded flapjack');
      await tapControl('Save food');
      await capture('food-form-error');
      await tapControl('Back');
      await capture('food-form-discard');
      await tapControl('Discard');
      await tapDevControl(/camera/i);
      await tapControl('Scan a barcode');
      await waitForText('Camera access is off');
      await capture('scanner-permission');
      await tapControl('Type the code');
      await capture('scanner-type-code');
    },
  },
];
