import { round } from 'es-toolkit';
import { LIMITS } from '../limits.js';
import { convertFromKg, convertToKg } from '../units/conversions.js';

const DELOAD_FACTOR = 0.9;
// Removes the floating-point error of a unit conversion, so that repeated increments do not drift.
const DECIMAL_COUNT = 6;

function toUserUnit(kg, units) {
  return round(convertFromKg(kg, units), DECIMAL_COUNT);
}

export function raiseLoad({ loadKg, incrementKg, units }) {
  const load = round(toUserUnit(loadKg, units) + toUserUnit(incrementKg, units), DECIMAL_COUNT);
  return Math.min(convertToKg(load, units), LIMITS.loadKg.max);
}

/** 10% less, rounded to the nearest multiple of the increment that is below `loadKg`. Body weight (0) stays 0. */
export function dropLoad({ loadKg, incrementKg, units }) {
  const load = toUserUnit(loadKg, units);
  const increment = toUserUnit(incrementKg, units);
  if (increment === 0) return convertToKg(round(load * DELOAD_FACTOR, 2), units);

  const incrementCount = round(load / increment, 3);
  const droppedCount = Math.min(Math.round(incrementCount * DELOAD_FACTOR), Math.ceil(incrementCount) - 1);
  return convertToKg(round(Math.max(droppedCount, 0) * increment, DECIMAL_COUNT), units);
}
