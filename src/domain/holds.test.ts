import { expect, it } from 'vitest';
import {
  buildDailyLogs,
  buildPlan,
  buildQuit,
  getDay,
  getInstant,
} from '../../test/support/builders';
import { findDueHolds } from './holds';
import { createSlip } from './rollCall';

function listDueWeeks(dayNumber: number, bodiesByKind: object) {
  const { progress, records } = buildQuit(getInstant(dayNumber, '20:00'), bodiesByKind);
  return findDueHolds(progress, records.hold).map((hold) => hold.weekStart);
}

it('holds a week with three closed days over target', () => {
  expect(listDueWeeks(4, { log: buildDailyLogs([4, 4, 4]) })).toEqual([getDay(1)]);
});

it('does not count the open day', () => {
  expect(listDueWeeks(3, { log: buildDailyLogs([4, 4, 4]) })).toEqual([]);
});

it('does not add up days from different weeks', () => {
  expect(listDueWeeks(12, { log: buildDailyLogs([0, 0, 0, 0, 0, 4, 4, 4, 4]) })).toEqual([]);
});

it('evaluates a repeated week against the repeated target', () => {
  expect(listDueWeeks(15, { log: buildDailyLogs([4, 4, 4, 0, 0, 0, 0, 3, 3, 3]) })).toEqual([
    getDay(1),
  ]);
});

it('holds a repeated week again', () => {
  expect(listDueWeeks(15, { log: buildDailyLogs([4, 4, 4, 0, 0, 0, 0, 4, 4, 4]) })).toEqual([
    getDay(1),
    getDay(8),
  ]);
});

it('counts roll call slips as over target', () => {
  expect(
    listDueWeeks(8, {
      slip: [2, 3, 4].map((dayNumber) => createSlip('profile', getDay(dayNumber))),
    }),
  ).toEqual([getDay(1)]);
});

it('does not hold a week at the floor', () => {
  expect(
    listDueWeeks(8, { plan: [buildPlan({ baselineCans: 0.5 })], log: buildDailyLogs([4, 4, 4]) }),
  ).toEqual([]);
});
