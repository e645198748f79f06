import { shortenFoodName } from './names.js';

test.each([
  ['Yogurt, Greek, plain, nonfat (Includes foods for a distribution program)', 'Greek yogurt'],
  ['Chicken, broilers or fryers, breast, meat only, cooked, roasted', 'chicken breast'],
  ['Fish, salmon, Atlantic, farmed, cooked, dry heat', 'salmon'],
  ['Fish, smoked', 'smoked fish'],
  ['Beef, ground, 90% lean meat / 10% fat, raw', 'ground beef'],
  ['Egg, white, raw, fresh', 'egg white'],
  ['Cheese, NFS', 'cheese'],
  ['Beverages, OCEAN SPRAY, Light Cranberry', 'OCEAN SPRAY Light Cranberry'],
  ['Greek yogurt', 'Greek yogurt'],
  ['Alpine Farm Skyr', 'Alpine Farm Skyr'],
  ['Sandwich with ham and cheese on rye with pickles', 'sandwich with ham and cheese on…'],
  ['(leftovers)', '(leftovers)'],
])('shortens %j to %j', (name, expected) => {
  expect(shortenFoodName(name)).toBe(expected);
});
