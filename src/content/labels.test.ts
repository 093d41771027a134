import { expect, it } from 'vitest';
import {
  buildDailyLogs,
  buildQuit,
  COFFEE,
  getDay,
  getInstant,
  TEST_FORMATTER,
} from '../../test/support/builders';
import { createSlip } from '../domain/rollCall';
import { describeAmount, describeDayStatus } from './labels';

it('counts coffee in servings', () => {
  expect(describeAmount({ drink: COFFEE, count: 2 }, TEST_FORMATTER)).toBe('2 servings');
});

it('tells clean, over-target and slipped days apart', () => {
  const { closedDays } = buildQuit(getInstant(4), {
    log: buildDailyLogs([3, 4]),
    slip: [createSlip('profile', getDay(3))],
  }).progress;
  expect(closedDays.map((record) => describeDayStatus(record, false))).toEqual([
    'Clean',
    'Not clean, over target',
    'Not clean, slipped',
  ]);
});
