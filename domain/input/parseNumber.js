const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// One separator before exactly three digits is a decimal mark in some locales and a thousands separator in others.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d+)?$/;
const FRACTION_PATTERN = /^(?:(\d+) )?(\d+) ?[/⁄] ?([1-9]\d*)$/;
const FRACTION_GLYPH_PATTERN = /[¼-¾⅐-⅞]/g;

/**
 * Reads a non-negative typed number, with a decimal point or comma. Returns null for text that is ambiguous or only
 * partly a number. `allowsThousands` (kcal and gram fields) reads "1,200" as 1200. `allowsFractions` (serving fields)
 * reads "1/2", "1 1/2" and "½".
 */
export function parseNumber(text, { allowsThousands = false, allowsFractions = false } = {}) {
  // NFKC expands "½" to "1⁄2"; the inserted space keeps "1½" from becoming "11⁄2".
  const normalized = text.replace(FRACTION_GLYPH_PATTERN, ' $&').normalize('NFKC').trim().replace(/\s+/g, ' ');

  if (allowsThousands && GROUPED_PATTERN.test(normalized)) return Number(normalized.replace(/[, ]/g, ''));
  if (AMBIGUOUS_PATTERN.test(normalized) && (allowsThousands || normalized.includes(','))) return null;
  if (DECIMAL_PATTERN.test(normalized)) return Number(normalized.replace(',', '.'));

  const fractionMatch = allowsFractions && FRACTION_PATTERN.exec(normalized);
  if (!fractionMatch) return null;
  const [, whole = 0, numerator, denominator] = fractionMatch;
  return Number(whole) + Number(numerator) / Number(denominator);
}

export function hasAmbiguousSeparator(text) {
  return AMBIGUOUS_PATTERN.test(text.trim());
}
