import { round } from 'es-toolkit';

const FRACTIONS = new Map([
  [0.13, '1/8'],
  [0.25, '1/4'],
  [0.33, '1/3'],
  [0.5, '1/2'],
  [0.67, '2/3'],
  [0.75, '3/4'],
]);

/** The quantity in a portion label: "1/3" for 0.333, "2" for 2. */
export function formatQuantity(quantity) {
  return FRACTIONS.get(round(quantity, 2)) ?? String(round(quantity, 3));
}
