import { isSubset } from 'es-toolkit';
import { tokenizeFoodText } from '../foods/tokens.js';

// A part of a food, or its dried form, differs too much from the food to be chosen without being named.
const DERIVATIVE_PATTERN = /\b(yolk|dried|powder|juice|peel)\b|^eggs?, white/i;

/**
 * The first of `savedFoods` that `query` names, as opposed to one that only contains its words: "eggs" names "Egg,
 * whole, raw" but not "Egg noodles". What a food is stands before the first comma of its name. Null when there is none.
 */
function findNamedFood(query, savedFoods) {
  const queryTokens = tokenizeFoodText(query);

  function isNamed({ name, brand }) {
    const requiredText = `${name.split(/[,(]/)[0]} ${DERIVATIVE_PATTERN.exec(name)?.[0] ?? ''}`;
    return (
      isSubset(queryTokens, tokenizeFoodText(requiredText)) &&
      isSubset(tokenizeFoodText(`${name}, ${brand ?? ''}`), queryTokens)
    );
  }
  return savedFoods.find(isNamed) ?? null;
}

/**
 * The food to propose for a typed amount of `query`, or null. `databaseFoods` is null until the database has answered
 * or failed; a saved food that `query` does not name is proposed only after that.
 */
export function chooseAutomaticMatch({ query, savedFoods, databaseFoods }) {
  const namedFood = findNamedFood(query, savedFoods);
  if (namedFood || !databaseFoods) return namedFood;
  return databaseFoods[0] ?? savedFoods[0] ?? null;
}
