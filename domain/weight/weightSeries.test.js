import { buildWeights } from '../../test/support/weightHistory.js';
import { calculateTrend } from './trend.js';
import { listWeightDays } from './weightSeries.js';

function listLastTwoDays(...pairs) {
  const history = { weighIns: buildWeights(...pairs), today: '2027-01-16' };
  return listWeightDays({ ...history, trendPoints: calculateTrend(history), dayCount: 2 });
}

test('lists every weigh-in of a date, and no trend for a date without one', () => {
  expect(listLastTwoDays([15, 81], [15, 80])).toMatchObject([
    { date: '2027-01-15', weighIns: [], trendKg: null },
    { date: '2027-01-16', weighIns: [{ kg: 81 }, { kg: 80 }], trendKg: 80 },
  ]);
});

test('marks an outlier against weigh-ins from before the period', () => {
  expect(listLastTwoDays([0, 80], [14, 176])[0].weighIns).toMatchObject([{ kg: 176, isOutlier: true }]);
});
