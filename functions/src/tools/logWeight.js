import {
  calculateTrend,
  CONFIRMATION_WINDOW_DAYS,
  findConflictingWeighIn,
  formatMass,
  LIMITS,
  MEDIAN_RADIUS_DAYS,
  shiftDate,
  TREND_WINDOW_DAYS,
} from '@plateline/domain';
import { z } from 'zod';
import { CREATE_ANNOTATIONS } from './annotations.js';
import {
  createArgumentError,
  createArgumentsSchema,
  optionalDateArgument,
  requestIdArgument,
  resolveDate,
  resolveMassKg,
  unitArgument,
} from './argumentSchemas.js';
import { toTrendResult, toWeighInResult, trendResult, weighInResult } from './resultSchemas.js';

/** `nearbyWeighIns` holds every weigh-in that decides whether a weight on `date` is plausible. */
async function loadWeighIns(reader, { date, today }) {
  const trendStartDate = shiftDate(today, -TREND_WINDOW_DAYS);
  const nearbyStartDate = shiftDate(date, -CONFIRMATION_WINDOW_DAYS - MEDIAN_RADIUS_DAYS);
  const trendWeighIns = await reader.listRecordsBetween('weighIns', trendStartDate, today);
  const nearbyWeighIns =
    nearbyStartDate >= trendStartDate
      ? trendWeighIns
      : await reader.listRecordsBetween('weighIns', nearbyStartDate, shiftDate(date, MEDIAN_RADIUS_DAYS));
  return { trendWeighIns, nearbyWeighIns };
}

function createJumpError({ weight, unit }, lastWeighIn) {
  const requirement =
    `Is implausibly far from the last weigh-in, ${formatMass(lastWeighIn.kg, unit)} on ${lastWeighIn.date}. ` +
    'Ask the user to check the number and the unit; if both are right, call again with confirmed: true';
  return createArgumentError({ code: 'failed-precondition', name: 'weight', value: weight, requirement });
}

async function logWeight(input, { caller, profile, today, time }, transaction) {
  const date = resolveDate(input, 'date', today);
  const kg = resolveMassKg(input, 'weight', LIMITS.weightKg);
  const { trendWeighIns, nearbyWeighIns } = await loadWeighIns(transaction, { date, today });
  const conflictingWeighIn = findConflictingWeighIn({ kg, date, weighIns: nearbyWeighIns });
  if (conflictingWeighIn && !input.confirmed) throw createJumpError(input, conflictingWeighIn);

  const weighIn = transaction.writeRecord('weighIns', { date, time, kg, source: caller.origin, healthSampleId: null });
  const trendKg = calculateTrend({ weighIns: [...trendWeighIns, weighIn], today }).at(-1)?.trendKg ?? null;
  return { weighIn: toWeighInResult(weighIn, profile.units), ...toTrendResult(trendKg, profile.units) };
}

export const logWeightTool = {
  name: 'log_weight',
  title: 'Log body weight',
  description:
    'Logs a body weight and returns the smoothed trend, which lags the scale. If the user named no unit, use ' +
    'context.units from get_day. A weight far from the last one is refused: ask the user, and send confirmed only ' +
    'after they say that it is right.',
  inputSchema: createArgumentsSchema({
    requestId: requestIdArgument,
    weight: z.number(),
    unit: unitArgument,
    date: optionalDateArgument,
    confirmed: z.boolean().optional(),
  }),
  outputSchema: z.object({ weighIn: weighInResult, ...trendResult.shape }),
  annotations: CREATE_ANNOTATIONS,
  handler: logWeight,
};
