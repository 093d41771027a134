import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import {
  buildDailyLogs,
  buildLog,
  buildPlan,
  buildProfile,
  buildQuit,
  COFFEE,
  COLD_TURKEY,
  getInstant,
  TEST_FORMATTER,
  UTC,
} from '../../test/support/builders';
import { sampleQuits } from '../../test/support/randomQuits';
import { addDays } from '../domain/days';
import { getDailyLimitMg } from '../domain/doseNotices';
import { previewLog } from '../domain/logPreview';
import { type Quit } from '../domain/quit';
import { getTargetCans } from '../domain/schedule';
import { createTimeOfDay, getTimeOfDay, wrapTimeOfDay } from '../domain/time';
import { composeTodayLine } from './todayLine';

function composeLine(now: number, bodiesByKind = {}, inputOverrides = {}) {
  return composeTodayLine(buildQuit(now, bodiesByKind, inputOverrides), TEST_FORMATTER);
}

function getNextTarget({ progress }: Quit) {
  return getTargetCans(progress.rules.schedule, addDays(progress.today.day, 1));
}

function getCansLeft({ progress: { today } }: Quit) {
  return today.targetCans - today.cans;
}

/** Each claim that a line can make, and the check of it. `value` is the captured text. */
const CLAIMS: [RegExp, (quit: Quit, value: string) => boolean][] = [
  [/too much caffeine, too fast/, ({ outlook }) => outlook.doseNotice?.level === 'acute'],
  [/Over target by ([\d.]+)/, (quit, value) => getCansLeft(quit) === -Number(value)],
  [
    /keep your (\d+) clean/,
    ({ progress }, value) =>
      progress.closedDays.filter((day) => day.isClean).length === Number(value),
  ],
  [/within target/i, (quit) => getCansLeft(quit) >= 0],
  [
    /stronger than your usual/,
    ({ progress, profile }) =>
      progress.today.logs.some(
        ({ drink }) => drink.kind === 'energy' && drink.caffeineMg > profile.usualDrink.caffeineMg,
      ),
  ],
  [
    /enough caffeine|past the daily guideline/,
    ({ progress, healthFlags }) => progress.today.caffeineMg > getDailyLimitMg(healthFlags),
  ],
  [
    /Around (\S+) is when/,
    ({ dangerHour }, value) => value === TEST_FORMATTER.formatTimeOfDay(dangerHour!.time),
  ],
  [/Yesterday was not clean/, ({ progress }) => !progress.closedDays.at(-1)!.isClean],
  [/still at zero/, ({ progress }) => progress.today.cans === 0],
  [
    /withdrawal peaks/,
    ({ outlook, progress, now }) =>
      progress.today.targetCans === 0 &&
      outlook.recentLogs.every(
        (log) => log.caffeineMg < 40 || now - log.loggedAt >= 20 * millisecondsInHour,
      ),
  ],
  [
    /past your bedtime/,
    ({ now, profile }) =>
      wrapTimeOfDay(getTimeOfDay(now, UTC) - profile.bedtime) < profile.sleepHours * 60,
  ],
  [
    /dip is due around ([\d:]+)/,
    ({ outlook: { crash } }, value) =>
      crash.status === 'upcoming' && value === TEST_FORMATTER.formatTime(crash.crashAt),
  ],
  [/the target is zero/, (quit) => getNextTarget(quit) === 0],
  [
    /drops to ([\d.]+)/,
    (quit, value) =>
      getNextTarget(quit) === Number(value) && Number(value) < quit.progress.today.targetCans,
  ],
  [
    /(\d+) clean days? to go/,
    ({ progress }, value) =>
      progress.planState === 'tailCut' && progress.tailCleanDayCount + Number(value) === 14,
  ],
  [
    /^(Zero is|Nothing to decide|Walk past|Eat something|A dull day)/,
    ({ progress: { today } }) => today.targetCans === 0 && today.cans === 0,
  ],
  [/at the target/, (quit) => getCansLeft(quit) === 0],
  [/([\d.]+) cans? left/, (quit, value) => getCansLeft(quit) === Number(value)],
  [/Half a can left/, (quit) => getCansLeft(quit) === 0.5],
  [
    /passes the 400 mg/,
    (quit) =>
      quit.progress.today.caffeineMg + getCansLeft(quit) * quit.profile.usualDrink.caffeineMg > 400,
  ],
  [
    /One more would take you past the 400 mg/,
    ({ progress: { today }, profile }) =>
      today.caffeineMg <= 400 && today.caffeineMg + profile.usualDrink.caffeineMg > 400,
  ],
  [
    /take to bed/,
    (quit) =>
      previewLog(
        quit,
        buildLog(quit.now, Math.min(1, getCansLeft(quit)), quit.profile.usualDrink),
        null,
      ).outlook.sleep.bedtimeMg > 35,
  ],
  [/ceiling, not a dose/, (quit) => getCansLeft(quit) > 0],
];

describe('over random states', () => {
  const samples = sampleQuits(3000, 7).map(({ quit }) => ({
    quit,
    line: composeTodayLine(quit, TEST_FORMATTER),
  }));

  it.each(CLAIMS)('%s is true wherever it is shown', (pattern, isTrue) => {
    const matches = samples.filter(({ line }) => pattern.test(line));
    expect(matches.length).toBeGreaterThan(0);
    for (const { quit, line } of matches)
      expect(isTrue(quit, pattern.exec(line)![1]!), line).toBe(true);
  });

  it('every line has a checked claim', () => {
    expect(
      samples
        .map(({ line }) => line)
        .filter((line) => !CLAIMS.some(([pattern]) => pattern.test(line))),
    ).toEqual([]);
  });

  it('no line offers a can unless mayMentionNextCan is true', () => {
    const lines = samples
      .filter(({ quit }) => !quit.outlook.mayMentionNextCan)
      .map(({ line }) => line);
    expect(lines.filter((line) => /\b(left|until|allowed)\b/.test(line))).toEqual([]);
  });
});

describe('on a taper from 10 cans', () => {
  const plan = [buildPlan({ baselineCans: 10 })];
  const log = [1, 7].map((dayNumber) => buildLog(getInstant(dayNumber, '08:00'), 3));

  it('says that the allowance exceeds the daily guideline', () => {
    expect(composeLine(getInstant(1, '07:00'), { plan })).toContain('passes the 400 mg');
  });

  it('warns about drowsy driving after the third can', () => {
    expect(composeLine(getInstant(1, '09:00'), { plan, log })).toContain('do not drive');
  });

  it('orders a stop after the third can when a health flag is set', () => {
    expect(
      composeLine(getInstant(1, '09:00'), { plan, log }, { healthFlags: ['heart'] }),
    ).toContain('enough caffeine');
  });

  it('announces the next step despite the dose notice', () => {
    expect(composeLine(getInstant(7, '18:00'), { plan, log })).toContain('drops to 9.5 cans');
  });
});

it('puts an acute dose before the broken target', () => {
  expect(
    composeLine(getInstant(1), { log: [buildLog(getInstant(1), 4, { caffeineMg: 300 })] }),
  ).toContain('Get help');
});

it('names the day end instead of tomorrow on a night shift', () => {
  const profile = [buildProfile({ dayEndHour: 10, bedtime: createTimeOfDay(9) })];
  expect(composeLine(getInstant(8, '02:00'), { profile })).toContain('From 10:00 the target drops');
});

it('reports no withdrawal peak before a daily coffee', () => {
  const log = [1, 2].map((dayNumber) => buildLog(getInstant(dayNumber, '08:00'), 1, COFFEE));
  expect(
    composeLine(getInstant(3, '07:30'), { log, plan: [buildPlan(COLD_TURKEY)] }),
  ).not.toContain('withdrawal');
});

describe('in the danger hour', () => {
  it('warns before the usual can', () => {
    expect(composeLine(getInstant(6, '11:45'), { log: buildDailyLogs([1, 1, 1, 1, 1]) })).toContain(
      'Around 12:00',
    );
  });

  it('stops warning once that can is logged', () => {
    expect(
      composeLine(getInstant(6, '12:05'), { log: buildDailyLogs([1, 1, 1, 1, 1, 1]) }),
    ).not.toContain('Around 12:00');
  });
});
