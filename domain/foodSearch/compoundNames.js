import { splitWords } from '../foods/tokens.js';

// Dishes and flavours whose name contains "and", as the word before it and the word after it.
const COMPOUND_PAIRS = new Set(
  (
    'cheese onion, cookies cream, cream onion, fruit nut, half half, ham cheese, mac cheese, macaroni cheese, ' +
    'butter jelly, pork beans, salt vinegar, steak kidney, sweet sour, hot sour, ben jerrys, m ms'
  ).split(', '),
);

// Words that describe the food before them and are not a food on their own.
const QUALIFIER_WORDS = new Set(
  (
    'black bone boneless breast brown cold decaf diet dry fat fillet free fresh frozen full grain greek green ground ' +
    'hard hot large lean light low lowfat medium nonfat organic peel plain raw regular semi skim skin skinless small ' +
    'soft thigh wheat white whole wholegrain wholemeal'
  ).split(' '),
);
// A number, or a participle such as "rolled" but not "flaxseed".
const QUALIFIER_PATTERN = /^\d|[^e]ed$/;
const NEGATION_WORDS = ['no', 'not', 'without'];

/** Whether `nextName` continues `name` across a comma, "and" or "with", as in "oats, rolled" or "mac and cheese". */
export function isNameContinuation(name, nextName) {
  const nextWords = splitWords(nextName);
  return (
    COMPOUND_PAIRS.has(`${splitWords(name).at(-1)} ${nextWords[0]}`) ||
    NEGATION_WORDS.includes(nextWords[0]) ||
    nextWords.every((word) => QUALIFIER_WORDS.has(word) || QUALIFIER_PATTERN.test(word))
  );
}

/** Whether the name of `food` has the words of `phrase` in sequence, whatever their case and punctuation. */
export function hasPhraseInName(food, phrase) {
  return splitWords(food.name).join(' ').includes(splitWords(phrase).join(' '));
}
