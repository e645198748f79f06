import { deburr, memoize, sortBy, uniqBy } from 'es-toolkit';
import pluralize from 'pluralize';
import { COMMON_EXERCISES } from './commonExercises.js';

// An option is `{ id, name, isSaved }`. `isSaved` is false for a common exercise that the user has no record of yet.

const ABBREVIATIONS = new Map([
  ['bb', 'barbell'],
  ['db', 'dumbbell'],
  ['kb', 'kettlebell'],
]);

function tokenizeName(name) {
  return deburr(name.toLowerCase())
    .split(/[\s_.,;:()/'’–-]+/)
    .filter(Boolean)
    .map((word) => ABBREVIATIONS.get(word) ?? (pluralize.singular(word) || word));
}

const getNameTokens = memoize(tokenizeName);

// Joining the tokens makes "pull-ups", "pull up" and "pullup" equal.
function getNameKey(name) {
  return getNameTokens(name).join('');
}

function findCommonExercise(nameKey) {
  return COMMON_EXERCISES.find(({ name, aliases }) => [name, ...aliases].map(getNameKey).includes(nameKey));
}

function getCanonicalId({ id, name }) {
  return findCommonExercise(getNameKey(name))?.id ?? id;
}

function listOptions(exercises) {
  const savedIds = new Set(exercises.flatMap((exercise) => [exercise.id, getCanonicalId(exercise)]));
  return [
    ...sortBy(exercises, [({ name }) => name.toLowerCase()]).map(({ id, name }) => ({ id, name, isSaved: true })),
    ...COMMON_EXERCISES.filter(({ id }) => !savedIds.has(id)).map(({ id, name }) => ({ id, name, isSaved: false })),
  ];
}

function listCandidates(text, options) {
  const tokens = tokenizeName(text);
  const nameKey = tokens.join('');
  const hasTypedName = ({ name }) => getNameKey(name) === nameKey;
  const identified = options.find((option) => option.id === text.trim() || (option.isSaved && hasTypedName(option)));
  if (identified) return [identified];
  if (tokens.length === 0) return [];

  const partialMatches = options.filter(({ name }) => tokens.every((token) => getNameTokens(name).includes(token)));
  const commonId = findCommonExercise(nameKey)?.id;
  if (!commonId) return partialMatches;

  // The full name "deadlift" never means another common exercise such as Romanian deadlift; the alias "bench" can.
  const commonMatch = options.find((option) => option.id === commonId || getCanonicalId(option) === commonId);
  const isExcluded = ({ name }) => hasTypedName(commonMatch) && findCommonExercise(getNameKey(name));
  const savedMatches = partialMatches.filter((option) => option.isSaved && !isExcluded(option));
  return uniqBy([commonMatch, ...savedMatches], ({ id }) => id);
}

/**
 * Resolves a typed name or an id against the user's `exercises` and the common ones. Returns
 * `{ status: 'exact', exercise }`, `{ status: 'ambiguous', candidates }` or `{ status: 'unknown' }`, with options.
 */
export function matchExercise(text, exercises) {
  const candidates = listCandidates(text, listOptions(exercises));
  if (candidates.length === 0) return { status: 'unknown' };
  return candidates.length === 1 ? { status: 'exact', exercise: candidates[0] } : { status: 'ambiguous', candidates };
}

/** Returns `{ options, isNewName }` for partly typed `text`, best first. Empty text lists every option. */
export function searchExercises(text, exercises) {
  const allOptions = listOptions(exercises);
  const tokens = tokenizeName(text);
  const substringMatches = allOptions.filter(({ name }) => tokens.every((token) => getNameKey(name).includes(token)));
  const options = uniqBy([...listCandidates(text, allOptions), ...substringMatches], ({ id }) => id);
  const isNewName = tokens.length > 0 && !options.some(({ name }) => getNameKey(name) === tokens.join(''));
  return { options, isNewName };
}
