import { pluralizeWord } from '../foods/tokens.js';
import { formatNumber } from '../units/formatting.js';

// The first countable noun before any remark. Sizes ("large") and abbreviations ("oz") have no plural.
const UNIT_NOUN_PATTERN =
  /^([^,(]*?)\b(bagel|banana|bar|bottle|bowl|breast|can|container|cookie|cup|egg|fillet|fruit|glass|link|packet|piece|scoop|serving|slice|stick|tablespoon|teaspoon|thigh|tortilla)\b/;

/** The unit of `count` portions labelled "1 …", such as "slices". Returns null for any other label, such as "1/2 cup". */
export function formatPortionUnit({ label }, count) {
  const unit = /^1 (\D.*)/.exec(label)?.[1] ?? null;
  return unit && count > 1 ? unit.replace(UNIT_NOUN_PATTERN, (_, prefix, noun) => prefix + pluralizeWord(noun)) : unit;
}

/** "40 g", "2 slices" or "2 × 1/2 cup": the amount in the unit that it was logged in. */
export function formatShortAmount({ grams, portion }) {
  if (!portion) return `${formatNumber(grams, 1)} g`;

  const count = grams / portion.grams;
  const countText = formatNumber(count, 2);
  if (countText === '1') return portion.label;
  return `${countText} ${formatPortionUnit(portion, count) ?? `× ${portion.label}`}`;
}

/** "40 g" or "2 slices · 50 g". Returns null for a quick add, which has no weight. */
export function formatAmount({ grams, portion }) {
  if (grams === null) return null;
  const weight = formatShortAmount({ grams });
  return portion ? `${formatShortAmount({ grams, portion })} · ${weight}` : weight;
}
