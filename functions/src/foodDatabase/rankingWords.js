import { tokenizeFoodText } from '@plateline/domain';

const createTokenSet = (text) => new Set(tokenizeFoodText(text));

// USDA files a food under its group, as in "Fish, salmon" and "Cheese, Cheddar". "Pie, apple" is not an apple.
export const GROUP_WORDS =
  createTokenSet(`alcoholic beans beverages bread cereals cheese coffee crustaceans fish game leavening
  agents lettuce meat melons mollusks nuts seeds snacks spices squash`);

// These describe a food as it usually is.
export const PLAIN_WORDS = createTokenSet('100 cooked fresh fluid plain raw regular ripe whole');

// These describe a form that people name when they mean it.
export const UNUSUAL_WORDS = createTokenSet(`alaska baby babyfood concentrate dehydrated dried imitation infant
  meatless mix navajo powder school substitute toddler`);
