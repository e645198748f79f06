import { quickAddKcalInputSchema } from './amountInput.js';
import { isNameContinuation } from './compoundNames.js';
import { normalizeLeadingCount, normalizeMixedNumbers } from './countWords.js';
import { UNIT_SOURCE } from './quantities.js';

// A fraction has single digits, so that the "80/20" of minced beef stays part of a name. The last alternative also
// matches malformed numbers, which then get a message instead of becoming a search for their digits.
const COUNT_SOURCE = '(?:\\d+ )?\\d/\\d|(?:\\d+ ?)?[¼-¾⅐-⅞]|-?[.,]?\\d[\\d.,]*';

const QUICK_ADD_PATTERN = /^(-?[.,]?\d[\d.,]*(?: \d{3})?) ?(?:k?cals?|calories?)?$/i;
const LEADING_PATTERN = new RegExp(
  `^(${COUNT_SOURCE})(?: ?[x×])?(?: ?(${UNIT_SOURCE})\\.?)?(?:$| (?!%|percent)(?:of )?(.*))`,
  'i',
);
const TRAILING_PATTERN = new RegExp(`^(.+?) (?:(${COUNT_SOURCE}) ?(${UNIT_SOURCE})\\.?|[x×] ?(${COUNT_SOURCE}))$`, 'i');
const SEPARATOR_PATTERN = /((?:[,;]? (?:and|with|[&+])|[,;]) )/i;
const DANGLING_SEPARATOR_PATTERN = /(?:[,;]? (?:and|with|[&+])|[,;])$/i;

function parseItem(text) {
  const leadingMatch = LEADING_PATTERN.exec(normalizeLeadingCount(text));
  if (leadingMatch) {
    const [, countText, unit = '', name = ''] = leadingMatch;
    return { text, name, quantity: { countText, unit: unit.toLowerCase() } };
  }

  const trailingMatch = TRAILING_PATTERN.exec(text);
  if (!trailingMatch) return { text, name: text, quantity: null };
  const [, name, unitCountText, unit = '', multiplierText] = trailingMatch;
  const quantity = { countText: unitCountText ?? multiplierText, unit: unit.toLowerCase() };
  return { text, name: name.replace(/,$/, ''), quantity };
}

function hasLeadingQuantity({ text, name, quantity }) {
  return quantity !== null && text.endsWith(name);
}

/** Whether the amounts show that `nextItem` is another food. Returns null when only the names can tell. */
function isSeparatedByAmount(previousItem, nextItem) {
  const hasPreviousQuantity = previousItem.quantity !== null;
  if (nextItem.name !== '' && hasLeadingQuantity(nextItem)) return true;
  // "oats, 40 g" and "rice, white 100 g" are each one food; "40 g oats, milk 200 g" is two.
  if (nextItem.quantity !== null) return hasPreviousQuantity;
  // An amount after a name ends it: "oats 40 g, milk".
  return hasPreviousQuantity && !hasLeadingQuantity(previousItem) ? true : null;
}

function parseItems(text, isOneFood) {
  // The pattern captures its separators, so they are at the odd indexes.
  const parts = text.split(SEPARATOR_PATTERN);
  // Text without any amount is a search for one name.
  const hasAmount = parts.some((part) => parseItem(part).quantity !== null);
  const items = [parseItem(parts[0])];

  for (let index = 1; index < parts.length; index += 2) {
    const previousItem = items.pop();
    const nextItem = parseItem(parts[index + 1]);
    const joinedItem = parseItem(previousItem.text + parts[index] + nextItem.text);
    const isSeparate =
      isSeparatedByAmount(previousItem, nextItem) ??
      (hasAmount && !isNameContinuation(previousItem.name, nextItem.name) && !isOneFood(joinedItem.name));
    items.push(...(isSeparate ? [previousItem, nextItem] : [joinedItem]));
  }
  return items;
}

/**
 * Reads the text of the search field as `{ quickAdd, items }`.
 *   quickAdd   for a bare number `{ kcal }`, or `{ error }` with a user-facing message; otherwise null
 *   items      `{ text, name, quantity }` for each food. `quantity` is null, or `{ countText, unit }` for
 *              `resolveQuantity`. `name` is empty while only the amount has been typed
 * `isOneFood(name)` can keep a name such as "rice and beans" from being split into two foods.
 */
export function parseFoodQuery(typedText, isOneFood = () => false) {
  // A comma after a letter cannot be a decimal mark, so it separates even without its space.
  const spacedText = typedText.replace(/([^\d\s]),/g, '$1, ').replace(/\s+/g, ' ');
  const text = spacedText
    .replace(/ (?=[,;] )/g, '')
    .trim()
    .replace(DANGLING_SEPARATOR_PATTERN, '');
  if (text === '') return { quickAdd: null, items: [] };

  const quickAddMatch = QUICK_ADD_PATTERN.exec(text);
  if (!quickAddMatch) return { quickAdd: null, items: parseItems(normalizeMixedNumbers(text), isOneFood) };
  const { data: kcal, error } = quickAddKcalInputSchema.safeParse(quickAddMatch[1]);
  return { quickAdd: error ? { error: error.issues[0].message } : { kcal }, items: [] };
}
