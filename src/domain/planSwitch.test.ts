import { expect, it } from 'vitest';
import { buildDailyLogs, buildQuit, getInstant } from '../../test/support/builders';
import { suggestBaseline } from './planSwitch';

it.each([
  ['the mean of the last 7 days', [4, 2, 2, 2, 2, 1, 1, 1], 1.5],
  ['half a can after one slip', [0, 0, 0, 0, 0, 0, 1], 0.5],
  ['nothing with fewer than 7 closed days', [2, 2, 2, 2, 2, 2], null],
  ['nothing for an unlogged week', [3, 0, 0, 0, 0, 0, 0, 0], null],
])('suggests %s', (_, counts, expected) => {
  const { progress } = buildQuit(getInstant(counts.length + 1), { log: buildDailyLogs(counts) });
  expect(suggestBaseline(progress)).toBe(expected);
});
