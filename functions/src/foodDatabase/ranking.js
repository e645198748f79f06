import { sortBy, sumBy, uniqBy } from 'es-toolkit';
import { DATA_TYPES } from './dataTypes.js';
import { removeBoilerplate } from './foodNames.js';
import { listKeywords } from './keywords.js';
import { GROUP_WORDS, PLAIN_WORDS, UNUSUAL_WORDS } from './rankingWords.js';

function calculatePenalty({ description, dataType }, keywords) {
  const segments = removeBoilerplate(description).split(',').map(listKeywords);
  const wordPenalty = sumBy([...segments.entries()], ([index, tokens]) => {
    const extraTokens = tokens.filter((token) => !keywords.includes(token));
    if (index === 0 && tokens.every((token) => GROUP_WORDS.has(token))) return 0.3 * extraTokens.length;
    return sumBy(extraTokens, (token) => {
      if (PLAIN_WORDS.has(token)) return 0.1;
      return index === 0 || UNUSUAL_WORDS.has(token) ? 3 : 1;
    });
  });
  return wordPenalty + (dataType === DATA_TYPES.survey ? 0 : 0.25);
}

/** The hits that contain every keyword: generic foods before Branded ones, and the plainest first. */
export function rankHits(hits, keywords) {
  const matches = hits.filter(({ food, record }) => {
    const tokens = listKeywords(`${record.description}, ${food.brand ?? ''}`);
    return keywords.every((keyword) => tokens.includes(keyword));
  });
  const sortedHits = sortBy(matches, [
    ({ record }) => record.dataType === DATA_TYPES.branded,
    ({ record }) => calculatePenalty(record, keywords),
  ]);
  return uniqBy(sortedHits, ({ food }) => `${food.name}/${food.brand}`).slice(0, 20);
}
