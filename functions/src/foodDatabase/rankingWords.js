import { listKeywords } from './keywords.js';

const createKeywordSet = (text) => new Set(listKeywords(text));

// USDA files a food under its group: "Fish, salmon" is salmon, whereas "Pie, apple" is not an apple.
export const GROUP_WORDS = createKeywordSet(`
  agents alcoholic beans beverages cereals cheese coffee crustaceans drink fish game leavening lettuce meat melons
  mollusks nuts seeds snacks soft spices squash
`);

// These describe a food as it usually is.
export const PLAIN_WORDS = createKeywordSet('100 brewed fluid fresh not only plain raw regular ripe whole without');

// These name a usual cut, colour or state of a food.
export const MINOR_WORDS = createKeywordSet('black breast cooked eaten green hot leaf meat red white');

// After a food's name, these leave it the same food: "Ginger root" is ginger, whereas "Ginger ale" is not.
export const PART_WORDS = createKeywordSet('beans fruit nuts root');

// These describe a form that people name when they mean it.
export const UNUSUAL_WORDS = createKeywordSet(`
  alaska baby babyfood concentrate dehydrated dried imitation infant meatless mix navajo no pickled powder school
  substitute toddler
`);

// People type these, and a description without them is still the food that they mean.
export const OPTIONAL_WORDS = createKeywordSet(`
  boiled chopped cold cooked fillet fresh homemade large leaf medium natural organic plain regular ripe slice sliced small
  steamed warm
`);
