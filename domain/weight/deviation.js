const MAX_DEVIATION_RATIO = 0.05;

export function isDeviating(kg, referenceKg) {
  return Math.abs(kg - referenceKg) > referenceKg * MAX_DEVIATION_RATIO;
}
