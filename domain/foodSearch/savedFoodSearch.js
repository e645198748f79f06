import { intersection, union, uniq } from 'es-toolkit';
import Fuse from 'fuse.js';
import { singularizeWord, splitWords, tokenizeFoodText } from '../foods/tokens.js';

const MAX_RESULT_COUNT = 12;
const MIN_TYPO_WORD_LENGTH = 4;
const MAX_CORRECTION_COUNT = 3;
// One wrong letter in three.
const FUSE_OPTIONS = { threshold: 0.34, includeScore: true };

function intersectAll(lists) {
  return lists.reduce((common, list) => intersection(common, list));
}

/** Maps each distinct word to the ascending indexes of the foods that have it. */
function indexWords(foods) {
  const indexesByWord = new Map();
  foods.forEach(({ name, brand, searchTokens }, foodIndex) => {
    for (const word of new Set([...splitWords(`${name} ${brand ?? ''}`), ...searchTokens])) {
      if (indexesByWord.has(word)) indexesByWord.get(word).push(foodIndex);
      else indexesByWord.set(word, [foodIndex]);
    }
  });
  return indexesByWord;
}

/** fuse.js reads only the words that begin like `typedWord`, which bounds its cost whatever the number of foods. */
function findCorrections(words, typedWord) {
  if (typedWord.length < MIN_TYPO_WORD_LENGTH) return [];
  const [first, second] = typedWord;
  const candidates = words.filter(
    (word) => word[0] === first || word[0] === second || word.startsWith(typedWord.slice(1, 3), 1),
  );

  const results = new Fuse(candidates, FUSE_OPTIONS).search(typedWord, { limit: MAX_CORRECTION_COUNT });
  return results.filter(({ score }) => score === results[0].score).map(({ item }) => item);
}

/**
 * Returns `searchSavedFoods(query)`, which lists the foods that match every word of `query`: by prefix, or as a typo
 * when no word has that prefix. `recentFoodIds` come first, in their order, and then the shortest names.
 */
export function createSavedFoodSearch(foods, recentFoodIds = []) {
  const recentRanks = new Map(recentFoodIds.map((id, index) => [id, index]));
  const getRank = ({ id, name }) => recentRanks.get(id) ?? recentFoodIds.length + name.length;
  const rankedFoods = [...foods].sort((first, second) => getRank(first) - getRank(second));
  const indexesByWord = indexWords(rankedFoods);
  const words = [...indexesByWord.keys()];

  function findFoodIndexes(typedWords, { allowsTypos = false } = {}) {
    const indexLists = typedWords.map((typedWord) => {
      const singular = singularizeWord(typedWord);
      const prefixed = words.filter((word) => word.startsWith(typedWord) || word === singular);
      const matchedWords = allowsTypos && prefixed.length === 0 ? findCorrections(words, typedWord) : prefixed;
      return uniq(matchedWords.flatMap((word) => indexesByWord.get(word)));
    });
    return intersectAll(indexLists);
  }

  return function searchSavedFoods(query) {
    const typedWords = splitWords(query);
    if (typedWords.length === 0) return [];

    // The tokens carry British names: "aubergine" finds a saved "Eggplant".
    const tokenIndexLists = tokenizeFoodText(query).map((token) => indexesByWord.get(token) ?? []);
    const exactIndexes = union(findFoodIndexes(typedWords), intersectAll(tokenIndexLists));
    const indexes = exactIndexes.length > 0 ? exactIndexes : findFoodIndexes(typedWords, { allowsTypos: true });
    return indexes
      .sort((first, second) => first - second)
      .slice(0, MAX_RESULT_COUNT)
      .map((index) => rankedFoods[index]);
  };
}
