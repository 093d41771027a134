import { expect, it } from 'vitest';
import { buildLog, buildPlan, buildQuit, COFFEE, getInstant } from '../../test/support/builders';
import { CLEAR_MODELS, measureModel } from '../../test/support/dangerHourUsers';
import { createTimeOfDay } from './time';

function buildLogsAt(time: string, dayCount: number, drinkOverrides = {}) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildLog(getInstant(index + 1, time), 1, drinkOverrides),
  );
}

it('reports the time of a daily can', () => {
  expect(buildQuit(getInstant(8), { log: buildLogsAt('15:00', 6) }).dangerHour).toEqual({
    time: createTimeOfDay(15),
    dayCount: 6,
    observedDayCount: 7,
  });
});

it('prefers the can over target to the planned one', () => {
  const log = [...buildLogsAt('08:00', 7), ...buildLogsAt('16:00', 7)];
  expect(
    buildQuit(getInstant(8), { log, plan: [buildPlan({ baselineCans: 1 })] }).dangerHour?.time,
  ).toBe(createTimeOfDay(16));
});

it.each([
  ['three days of data', 4, buildLogsAt('15:00', 3)],
  ['a daily coffee', 8, buildLogsAt('08:00', 7, COFFEE)],
  ['a habit that ended two weeks ago', 22, buildLogsAt('15:00', 7)],
  [
    'many cans on one day',
    8,
    [0, 1, 2, 3, 4, 5].map((minute) => buildLog(getInstant(1, `15:0${minute}`))),
  ],
])('reports nothing for %s', (_, dayNumber, log) => {
  expect(buildQuit(getInstant(dayNumber), { log }).dangerHour).toBeNull();
});

it.each(CLEAR_MODELS)('is right for 9 of 10 simulated users: $name', (model) => {
  const { foundRate, silentRate } = measureModel(model, 0, 200);
  expect(foundRate).toBeGreaterThanOrEqual(0.9);
  expect(silentRate).toBeGreaterThanOrEqual(0.9);
});
