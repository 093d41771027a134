import { isDeepStrictEqual } from 'node:util';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { COFFEE, ENERGY_DRINK } from '../../test/support/builders';
import { buildDraft } from '../../test/support/quitHelpers';
import { createTestDevice, type TestDevice } from '../../test/support/testDevice';
import { addDays, countDaysBetween } from '../domain/days';
import { isInEditWindow } from '../domain/logs';
import { computeQuit, type Quit } from '../domain/quit';
import { listRollCallDays } from '../domain/rollCall';
import { getLocalDay, getTimeOfDay } from '../domain/time';
import { deleteLog, saveLogDraft } from './logActions';
import { cutTail, switchPlan } from './planActions';
import { updateProfile } from './profileActions';
import { answerRollCall } from './progressActions';

const SEED = 20270104;
const HISTORY_COUNT = 20;
const HISTORY_DAY_COUNT = 90;

const planArbitrary = fc.record({
  speed: fc.constantFrom(null, 'steady', 'hard', 'hard'),
  baselineCans: fc.constantFrom(0.5, 1, 2, 3, 6),
  leadDayCount: fc.oneof(fc.constant(0), fc.nat(14)),
});
const logFields = {
  count: fc.constantFrom(0.5, 1, 2, 4),
  ageMinutes: fc.oneof(fc.constant(0), fc.nat(47 * 60)),
  drink: fc.constantFrom(ENERGY_DRINK, ENERGY_DRINK, COFFEE),
};
const stepArbitrary = fc.oneof(
  {
    weight: 30,
    arbitrary: fc.record({ type: fc.constant('wait'), hours: fc.integer({ min: 1, max: 30 }) }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('wait'), hours: fc.integer({ min: 96, max: 480 }) }),
  },
  { weight: 30, arbitrary: fc.record({ type: fc.constant('log'), ...logFields }) },
  { weight: 6, arbitrary: fc.record({ type: fc.constant('edit'), ...logFields }) },
  { weight: 6, arbitrary: fc.record({ type: fc.constant('delete') }) },
  { weight: 4, arbitrary: fc.record({ type: fc.constant('rollCall'), slipCount: fc.nat(5) }) },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('cutTail'),
      leadDayCount: fc.integer({ min: 1, max: 14 }),
    }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('switch'), plan: planArbitrary }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('restart') }) },
);
const historyArbitrary = fc.record({
  timeZone: fc.constantFrom('Europe/Berlin', 'America/New_York', 'Australia/Lord_Howe'),
  dayEndHour: fc.constantFrom(0, 0, 6, 12),
  plan: planArbitrary,
  steps: fc.array(stepArbitrary, { minLength: 500, maxLength: 500 }),
});

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function createChoice(
  { speed, baselineCans, leadDayCount }: Generated<typeof planArbitrary>,
  today: string,
) {
  return {
    mode: speed ? 'taper' : 'cold',
    speed,
    baselineCans,
    startDate: addDays(today, leadDayCount),
  } as const;
}

/** Skips a step that the screens would not offer in the current state. */
async function runStep(device: TestDevice, step: Generated<typeof stepArbitrary>) {
  const { runtime, clock } = device;
  const { now, progress, records } = device.getQuit();
  const editableLog = device.listLogs().find((log) => isInEditWindow(log.loggedAt, now)) ?? null;
  switch (step.type) {
    case 'wait':
      return device.resumeApp(now + step.hours * millisecondsInHour);
    case 'log':
    case 'edit': {
      const loggedAt = now - step.ageMinutes * millisecondsInMinute;
      const pickedTime = {
        date: getLocalDay(loggedAt, clock),
        time: getTimeOfDay(loggedAt, clock),
      };
      const original = step.type === 'edit' ? editableLog : null;
      return saveLogDraft(
        runtime,
        buildDraft({ drink: step.drink, count: step.count, pickedTime, original }),
      );
    }
    case 'delete':
      return editableLog && deleteLog(runtime, editableLog.id);
    case 'rollCall': {
      const days = listRollCallDays(
        device.getState().settings.absences,
        records.logsByDay,
        progress.rules.slipDays,
      );
      return answerRollCall(runtime, days.slice(0, step.slipCount));
    }
    case 'cutTail':
      return (
        progress.planState === 'atFloor' &&
        cutTail(runtime, addDays(progress.today.day, step.leadDayCount))
      );
    case 'switch':
      return switchPlan(runtime, createChoice(step.plan, progress.today.day));
    case 'restart':
      return device.restartApp();
  }
}

/** Returns the quit before and after each step. Every history crosses a DST change. */
async function runHistory(history: Generated<typeof historyArbitrary>, historyIndex: number) {
  const device = await createTestDevice({
    now: Date.parse('2027-02-15T09:00Z'),
    timeZone: history.timeZone,
  });
  await device.startQuit(createChoice(history.plan, '2027-02-15'), {
    baselineCans: history.plan.baselineCans,
  });
  await updateProfile(device.runtime, { dayEndHour: history.dayEndHour });
  const transitions = [];
  for (const [stepIndex, step] of history.steps.entries()) {
    const before = device.getQuit();
    if (before.progress.dayNumber > HISTORY_DAY_COUNT) break;
    await runStep(device, step);
    await device.clock.flushTasks();
    transitions.push({
      before,
      after: device.getQuit(),
      label: `history ${historyIndex}, step ${stepIndex} (${step.type})`,
    });
  }
  await device.runtime.close();
  return transitions;
}

/** Recounts the streak from the stored records, without the schedule or the day records. */
function recountStreak({ records, profile, progress }: Quit) {
  const plans = [...records.plan.values()].sort(
    (first, second) => first.createdAt - second.createdAt,
  );
  const firstPlan = plans[0]!;
  const startedPlans = plans.filter((plan, index) =>
    plans.slice(index + 1).every((later) => later.createdOn >= plan.startDate),
  );
  const startsCold = firstPlan.mode === 'cold' && firstPlan.startDate === profile.startDate;

  function computeTarget(day: string) {
    const plan = startedPlans.findLast(({ startDate }) => startDate <= day);
    if (!plan) return firstPlan.baselineCans;
    if (plan.mode === 'cold' || (plan.tailStopDate && day >= plan.tailStopDate)) return 0;
    const holds = [...records.hold.values()].filter(
      (hold) => hold.planId === plan.id && countDaysBetween(hold.weekStart, day) >= 7,
    );
    const dropCount = Math.floor(countDaysBetween(plan.startDate, day) / 7) - holds.length;
    return Math.max(0.5, plan.baselineCans - dropCount * (plan.speed === 'hard' ? 1 : 0.5));
  }

  let streak = 0;
  for (
    let day = addDays(progress.today.day, -1);
    day >= profile.startDate;
    day = addDays(day, -1)
  ) {
    const cans = (records.logsByDay.get(day) ?? [])
      .filter(
        (log) => log.drink.kind === 'energy' && !(startsCold && log.loggedAt < profile.createdAt),
      )
      .reduce((sum, log) => sum + log.count, 0);
    if (cans > computeTarget(day) || [...records.slip.values()].some((slip) => slip.day === day))
      break;
    streak += 1;
  }
  return streak;
}

/** Maps each target of the latest plan to the first day on which it applies. */
function mapTargetsToDates({ progress }: Quit) {
  const { steps, stopDate } = progress.rules.schedule.latest;
  const datesByTarget = new Map(
    [...steps].reverse().map((step) => [step.targetCans, step.weekStart]),
  );
  return stopDate ? datesByTarget.set(0, stopDate) : datesByTarget;
}

describe('over random 90-day histories', () => {
  const transitions: Awaited<ReturnType<typeof runHistory>> = [];

  beforeAll(async () => {
    const histories = fc.sample(historyArbitrary, {
      seed: SEED,
      numRuns: HISTORY_COUNT,
      unbiased: true,
    });
    for (const [index, history] of histories.entries())
      transitions.push(...(await runHistory(history, index)));
  }, 120_000);

  it('the sample covers every plan state, holds and slips', () => {
    expect(new Set(transitions.map(({ after }) => after.progress.planState))).toEqual(
      new Set(['active', 'atFloor', 'tailCut', 'done']),
    );
    expect(
      transitions.some(({ after }) => after.records.hold.size > 1 && after.records.slip.size > 0),
    ).toBe(true);
  });

  it('no plan date moves earlier', () => {
    for (const { before, after, label } of transitions) {
      if (after.records.plan.size > before.records.plan.size) continue;
      const datesAfter = mapTargetsToDates(after);
      const movedDates = [...mapTargetsToDates(before)].filter(
        ([target, date]) => (datesAfter.get(target) ?? '') < date,
      );
      expect(movedDates, label).toEqual([]);
    }
  });

  it('no target of a closed day gets stricter', () => {
    for (const { before, after, label } of transitions) {
      const stricterDays = before.progress.closedDays.filter(
        (record, index) => after.progress.closedDays[index]!.targetCans < record.targetCans,
      );
      expect(stricterDays, label).toEqual([]);
    }
  });

  it('the streak equals a plain recount', () => {
    for (const { after, label } of transitions) {
      expect(after.progress.totals.streak, label).toBe(recountStreak(after));
    }
  });

  it('the cached quit equals an uncached one', () => {
    for (const { after, label } of transitions) {
      const { records, healthFlags, now, zone } = after;
      expect(
        isDeepStrictEqual(after, computeQuit({ records, healthFlags, now, zone })),
        label,
      ).toBe(true);
    }
  });
});
