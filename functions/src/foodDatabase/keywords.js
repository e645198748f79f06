import { pluralizeWord, splitWords, tokenizeFoodText } from '@plateline/domain';
import { compact, uniq } from 'es-toolkit';

const STOP_WORDS = new Set(['a', 'an', 'and', 'as', 'for', 'from', 'in', 'of', 'on', 'or', 'the', 'to', 'with']);

// People write "toast" and "roast chicken" where USDA writes "toasted" and "roasted".
const PARTICIPLES = new Map(
  ['grill', 'ice', 'mash', 'roast', 'scramble', 'toast'].map((verb) => [verb, verb.replace(/e?$/, 'ed')]),
);
const VERBS = new Map([...PARTICIPLES].map(([verb, participle]) => [participle, verb]));

/** The tokens by which a query and a description are compared. */
export function listKeywords(text) {
  const tokens = tokenizeFoodText(text).filter((token) => !STOP_WORDS.has(token));
  return uniq(tokens.map((token) => VERBS.get(token) ?? token));
}

/**
 * FoodData Central matches any whole word, so the query holds every form of each keyword, then the words as typed.
 * Lower-case words contain no Lucene operator. Returns '' for text without a keyword.
 */
export function buildFdcQuery(text) {
  const forms = listKeywords(text).flatMap((keyword) => [keyword, pluralizeWord(keyword), PARTICIPLES.get(keyword)]);
  const typedWords = splitWords(text).filter((word) => !STOP_WORDS.has(word));
  return uniq([...compact(forms), ...typedWords]).join(' ');
}
