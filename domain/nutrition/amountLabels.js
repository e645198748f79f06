import { formatNumber } from '../units/formatting.js';

/** "40 g", "1 large · 50 g" or "2 × 1/2 cup · 158 g". Returns null for a quick add, which has no weight. */
export function formatAmount({ grams, portion }) {
  if (grams === null) return null;
  const weight = `${formatNumber(grams, 1)} g`;
  if (!portion) return weight;

  const count = formatNumber(grams / portion.grams, 2);
  if (count === '1') return `${portion.label} · ${weight}`;
  const singleUnit = /^1 (\D.*)/.exec(portion.label)?.[1];
  return `${singleUnit ? `${count} ${singleUnit}` : `${count} × ${portion.label}`} · ${weight}`;
}
