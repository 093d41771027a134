import { expect, it } from 'vitest';
import { buildDailyLogs, buildQuit, getDay, getInstant } from '../../test/support/builders';
import { listWeeklyTotals } from './weeklyTotals';

it('sums cans and targets for the last weeks, including the open one', () => {
  const { progress } = buildQuit(getInstant(15), { log: buildDailyLogs(Array(15).fill(2)) });
  expect(listWeeklyTotals(progress, 2)).toEqual([
    { weekNumber: 2, weekStart: getDay(8), cans: 14, targetCans: 17.5 },
    { weekNumber: 3, weekStart: getDay(15), cans: 2, targetCans: 14 },
  ]);
});
