import { describe, expect, it } from 'vitest';
import {
  buildLog,
  buildPlan,
  buildProfile,
  buildQuit,
  COFFEE,
  COLD_TURKEY,
  getInstant,
  TEST_FORMATTER,
} from '../../test/support/builders';
import { HEALTH_FLAGS } from './doseNotices';
import { createTimeOfDay } from './time';

const MORNING = getInstant(1, '08:00');

describe('sleep', () => {
  it('puts the cutoff at 12:02 for 160 mg, no load and bed at 23:00', () => {
    expect(TEST_FORMATTER.formatTime(buildQuit(MORNING).outlook.sleepCutoff!.latestAt)).toBe(
      '12:02',
    );
  });

  it('leaves 35 mg at bedtime when a can at the cutoff follows an earlier dose', () => {
    const coffee = buildLog(MORNING, 1, COFFEE);
    const { latestAt } = buildQuit(MORNING, { log: [coffee] }).outlook.sleepCutoff!;
    expect(
      buildQuit(latestAt, { log: [coffee, buildLog(latestAt)] }).outlook.sleep.bedtimeMg,
    ).toBeCloseTo(35);
  });

  it('times half a can when half a can is left', () => {
    const { count, latestAt } = buildQuit(MORNING, { plan: [buildPlan({ baselineCans: 0.5 })] })
      .outlook.sleepCutoff!;
    expect([count, TEST_FORMATTER.formatTime(latestAt)]).toEqual([0.5, '17:02']);
  });

  it('has no cutoff once it has passed', () => {
    expect(buildQuit(getInstant(1, '12:03')).outlook.sleepCutoff).toBeNull();
  });

  it('reports the current load to someone who is up past bedtime', () => {
    const { sleep } = buildQuit(getInstant(2, '01:00'), {
      log: [buildLog(getInstant(1, '20:00'))],
    }).outlook;
    expect(sleep).toMatchObject({ isPastBedtime: true, bedtimeMg: 80 });
  });

  it('uses the next morning for a bedtime of 08:00', () => {
    const profile = [buildProfile({ bedtime: createTimeOfDay(8) })];
    expect(buildQuit(getInstant(1, '22:00'), { profile }).outlook.sleep.bedtimeAt).toBe(
      getInstant(2, '08:00'),
    );
  });
});

describe('the next can', () => {
  const UNMENTIONED = { mayMentionNextCan: false, sleepCutoff: null };

  it.each(HEALTH_FLAGS)('is not mentioned with the %s flag', (flag) => {
    expect(buildQuit(MORNING, {}, { healthFlags: [flag] }).outlook).toMatchObject(UNMENTIONED);
  });

  it('is not mentioned when no can is left', () => {
    expect(buildQuit(MORNING, { plan: [buildPlan(COLD_TURKEY)] }).outlook).toMatchObject(
      UNMENTIONED,
    );
  });

  it('is not mentioned when it would pass 400 mg, counting coffee', () => {
    expect(buildQuit(MORNING, { log: [buildLog(MORNING, 3, COFFEE)] }).outlook).toMatchObject(
      UNMENTIONED,
    );
  });

  it('may be mentioned when it would reach exactly 400 mg', () => {
    expect(buildQuit(MORNING, { log: [buildLog(MORNING, 1.5)] }).outlook.mayMentionNextCan).toBe(
      true,
    );
  });
});

it.each([
  [false, 200],
  [true, 201],
])('sets hasStrongCans to %s for 3 of 3 cans of %i mg', (expected, caffeineMg) => {
  expect(
    buildQuit(MORNING, { log: [buildLog(MORNING, 3, { caffeineMg })] }).outlook.hasStrongCans,
  ).toBe(expected);
});

describe('withdrawal', () => {
  const plan = [buildPlan(COLD_TURKEY)];

  it('is absent during a taper', () => {
    expect(buildQuit(getInstant(2), { log: [buildLog(MORNING)] }).outlook.withdrawal).toBeNull();
  });

  it('is estimated from the usual last can when nothing is logged', () => {
    expect(buildQuit(MORNING, { plan }).outlook.withdrawal).toMatchObject({
      elapsedHours: 16,
      lastDose: null,
    });
  });

  it('is absent for a baseline of zero', () => {
    expect(
      buildQuit(MORNING, { plan, profile: [buildProfile({ baselineCans: 0 })] }).outlook.withdrawal,
    ).toBeNull();
  });

  it.each([
    ['a coffee', 96, 0],
    ['the can before a decaf', 5, 24],
  ])('counts from %s', (_, caffeineMg, expectedHours) => {
    const log = [buildLog(getInstant(1)), buildLog(getInstant(2), 1, { ...COFFEE, caffeineMg })];
    expect(buildQuit(getInstant(2), { plan, log }).outlook.withdrawal?.elapsedHours).toBe(
      expectedHours,
    );
  });
});

it('defers withdrawal while a daily coffee continues', () => {
  const log = [2, 3].map((dayNumber) => buildLog(getInstant(dayNumber, '08:00'), 1, COFFEE));
  const quit = buildQuit(getInstant(4, '07:00'), { log, plan: [buildPlan(COLD_TURKEY)] });
  expect(quit.outlook.withdrawal?.stage).toBe('deferred');
});
