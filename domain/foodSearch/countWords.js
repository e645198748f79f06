import { UNIT_SOURCE } from './quantities.js';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const NUMBER_WORD_SOURCE = NUMBER_WORDS.join('|');

const MIXED_NUMBER_PATTERN = new RegExp(`\\b(\\d+|${NUMBER_WORD_SOURCE}) and a half\\b`, 'gi');
const LEADING_COUNT_REPLACEMENTS = [
  [/^(?:a )?half (?!and |& |fat )(?:of )?(?:an? )?/i, '1/2 '],
  [/^a couple (?:of )?/i, '2 '],
  [/^an? /i, '1 '],
  [new RegExp(`^(?:${NUMBER_WORD_SOURCE})(?= )`, 'i'), (word) => NUMBER_WORDS.indexOf(word.toLowerCase()) + 1],
  // "cup of tea"
  [new RegExp(`^(?=(?:${UNIT_SOURCE}) of )`, 'i'), '1 '],
  // "2eggs", but not "7up"
  [/^(\d+)(?=[a-z]{3})/i, '$1 '],
];

/** Rewrites "one and a half" as "one 1/2", so that its "and" does not separate two foods. */
export function normalizeMixedNumbers(text) {
  return text.replace(MIXED_NUMBER_PATTERN, '$1 1/2');
}

/** Rewrites a count at the start of `text` as digits and a space: "two eggs" becomes "2 eggs". */
export function normalizeLeadingCount(text) {
  return LEADING_COUNT_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
