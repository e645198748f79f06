import { maxBy } from 'es-toolkit';
import { toDayNumber } from './dayNumber.js';
import { isDeviating } from './deviation.js';

// A series is the ascending indexes of weigh-ins that can be one person's: each is within 5% of the one before it.

const MAX_SERIES_GAP_DAYS = 28;
// With fewer, the two series can be one person's sudden change of weight, or a typo.
const MIN_OVERLAP_COUNT = 3;

function splitIntoSeries(weighIns) {
  const seriesList = [];
  weighIns.forEach(({ date, kg }, index) => {
    const candidates = seriesList.filter((series) => {
      const previous = weighIns[series.at(-1)];
      return !isDeviating(kg, previous.kg) && toDayNumber(date) - toDayNumber(previous.date) <= MAX_SERIES_GAP_DAYS;
    });
    if (candidates.length === 0) seriesList.push([index]);
    else maxBy(candidates, (series) => series.at(-1)).push(index);
  });
  return seriesList;
}

/**
 * Returns those of `weighIns` (oldest first) that are another person's on a shared scale: a series that comes only from
 * the health store and runs alongside the user's. The user's series has a typed weigh-in, or else is the longer one.
 */
export function listForeignWeighIns(weighIns) {
  const isImported = ({ source }) => source === 'health';
  if (!weighIns.some(isImported)) return [];

  const seriesList = splitIntoSeries(weighIns);
  const hasTypedWeighIn = (series) => series.some((index) => !isImported(weighIns[index]));
  const runsAlongsideUser = (series) =>
    seriesList.some(
      (other) =>
        (hasTypedWeighIn(other) || other.length > series.length) &&
        other.filter((index) => index > series[0] && index < series.at(-1)).length >= MIN_OVERLAP_COUNT,
    );

  return seriesList
    .filter((series) => !hasTypedWeighIn(series) && runsAlongsideUser(series))
    .flatMap((series) => series.map((index) => weighIns[index]));
}
