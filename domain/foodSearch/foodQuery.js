import { quickAddKcalInputSchema } from './amountInput.js';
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
  const leadingMatch = LEADING_PATTERN.exec(text.replace(/^half an? /i, '1/2 ').replace(/^an? /i, '1 '));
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

function startsNewItem(previousItem, nextItem) {
  // An amount without a name belongs to the name before it, if that has none: "oats, 40 g".
  if (nextItem.name === '') return previousItem.quantity !== null;

  const hasLeadingQuantity = ({ text, name, quantity }) => quantity !== null && text.endsWith(name);
  if (hasLeadingQuantity(nextItem)) return true;
  // "rice, white 100 g" and "40 g oats, rolled" are each one food; "oats 40 g, milk" is two.
  return previousItem.quantity !== null && (nextItem.quantity !== null || !hasLeadingQuantity(previousItem));
}

function parseItems(text) {
  // The pattern captures its separators, so they are at the odd indexes.
  const parts = text.split(SEPARATOR_PATTERN);
  const items = [parseItem(parts[0])];
  for (let index = 1; index < parts.length; index += 2) {
    const nextItem = parseItem(parts[index + 1]);
    if (startsNewItem(items.at(-1), nextItem)) items.push(nextItem);
    else items.push(parseItem(items.pop().text + parts[index] + nextItem.text));
  }
  return items;
}

/**
 * Reads the text of the search field as `{ quickAdd, items }`.
 *   quickAdd   for a bare number `{ kcal }`, or `{ error }` with a user-facing message; otherwise null
 *   items      `{ text, name, quantity }` for each food. `quantity` is null, or `{ countText, unit }` for
 *              `resolveQuantity`. `name` is empty while only the amount has been typed
 */
export function parseFoodQuery(typedText) {
  // A comma after a letter cannot be a decimal mark, so it separates even without its space.
  const spacedText = typedText.replace(/([^\d\s]),/g, '$1, ').replace(/\s+/g, ' ');
  const text = spacedText
    .replace(/ (?=[,;] )/g, '')
    .trim()
    .replace(DANGLING_SEPARATOR_PATTERN, '');
  if (text === '') return { quickAdd: null, items: [] };

  const quickAddMatch = QUICK_ADD_PATTERN.exec(text);
  if (!quickAddMatch) return { quickAdd: null, items: parseItems(text) };
  const { data: kcal, error } = quickAddKcalInputSchema.safeParse(quickAddMatch[1]);
  return { quickAdd: error ? { error: error.issues[0].message } : { kcal }, items: [] };
}
