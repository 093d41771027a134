import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';
import { addDays } from '../../src/domain/days';
import { HEALTH_FLAGS } from '../../src/domain/doseNotices';
import { findDueHolds } from '../../src/domain/holds';
import { createLog, createLogTime } from '../../src/domain/logs';
import { createSlip } from '../../src/domain/rollCall';
import {
  buildPlan,
  buildProfile,
  buildQuit,
  COFFEE,
  ENERGY_DRINK,
  getDay,
  getInstant,
  START_DATE,
  UTC,
} from './builders';

const minuteOfDay = fc.nat(1439);
const speed = fc.constantFrom(null, 'steady', 'hard');
const baselineCans = fc.constantFrom(0.5, 1, 1.5, 2, 3, 6, 10);

const scenarioArbitrary = fc.record({
  dayNumber: fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 50 })),
  minute: minuteOfDay,
  speed,
  baselineCans,
  hasNoBaseline: fc.nat(19).map((value) => value === 0),
  leadDayCount: fc.constantFrom(0, 0, 0, 5),
  planSwitch: fc.option(fc.record({ speed, baselineCans, ageDays: fc.nat(10) }), { freq: 2 }),
  tailDelayDays: fc.option(fc.integer({ min: 1, max: 14 }), { freq: 2 }),
  bedtime: fc.oneof(fc.constant(23 * 60), minuteOfDay),
  sleepHours: fc.integer({ min: 3, max: 12 }),
  wreckedMornings: fc.nat(7),
  halfLifeHours: fc.integer({ min: 3, max: 8 }),
  dayEndHour: fc.constantFrom(0, 0, 10),
  pricePerCan: fc.constantFrom(0, 1, 2.5, 3.19),
  usualMg: fc.constantFrom(80, 160, 300),
  habits: fc.array(
    fc.record({
      minute: minuteOfDay,
      kind: fc.constantFrom('usual', 'usual', 'strong', 'coffee', 'decaf', 'craving'),
      count: fc.constantFrom(0.5, 1, 1, 2),
      intervalDays: fc.constantFrom(1, 1, 2, 5),
      stoppedDaysAgo: fc.constantFrom(0, 0, 0, 2, 4, 20),
    }),
    { maxLength: 4 },
  ),
  healthFlags: fc.oneof(fc.constant([]), fc.constant([]), fc.subarray([...HEALTH_FLAGS])),
  symptomAgeDays: fc.constantFrom(null, null, 1, 8),
  hasRollCallSlip: fc.nat(9).map((value) => value === 0),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function buildPlans(scenario: Scenario, firstBaselineCans: number) {
  const { planSwitch, dayNumber } = scenario;
  const firstPlan = buildPlan({
    mode: scenario.speed ? 'taper' : 'cold',
    speed: scenario.speed,
    baselineCans: firstBaselineCans,
    startDate: getDay(1 + (scenario.speed ? scenario.leadDayCount : 0)),
  });
  if (!planSwitch || dayNumber - planSwitch.ageDays < 7) return [firstPlan];

  const switchDayNumber = dayNumber - planSwitch.ageDays;
  const secondPlan = buildPlan({
    id: 'second-plan',
    mode: planSwitch.speed ? 'taper' : 'cold',
    speed: planSwitch.speed,
    baselineCans: planSwitch.baselineCans,
    createdAt: getInstant(switchDayNumber),
    createdOn: getDay(switchDayNumber),
    startDate: getDay(switchDayNumber + 1),
  });
  return [firstPlan, secondPlan];
}

function buildEvents(scenario: Scenario, startedAt: number, now: number) {
  const drinks = {
    usual: { ...ENERGY_DRINK, caffeineMg: scenario.usualMg },
    strong: { ...ENERGY_DRINK, caffeineMg: 300 },
    coffee: COFFEE,
    decaf: { ...COFFEE, caffeineMg: 5 },
  };
  const log = [];
  const craving = [];
  for (const [habitIndex, habit] of scenario.habits.entries()) {
    const dayCount = scenario.dayNumber - habit.stoppedDaysAgo;
    for (let dayIndex = 0; dayIndex < dayCount; dayIndex += habit.intervalDays) {
      const instant =
        startedAt + dayIndex * millisecondsInDay + habit.minute * millisecondsInMinute;
      if (instant > now) break;
      const id = `${habitIndex}-${dayIndex}`;
      const time = createLogTime(instant, UTC, scenario.dayEndHour);
      if (habit.kind === 'craving') {
        craving.push({ ...time, id, startedAt: instant, held: habit.count >= 1, movesShown: [] });
      } else {
        log.push(createLog(id, drinks[habit.kind], habit.count, time));
      }
    }
  }
  return { log, craving };
}

function buildSample(scenario: Scenario) {
  const { bedtime, sleepHours, wreckedMornings, halfLifeHours, dayEndHour, dayNumber } = scenario;
  const createdAt = getInstant(1, '00:00') + dayEndHour * 60 * millisecondsInMinute;
  const now =
    createdAt + (dayNumber - 1) * millisecondsInDay + scenario.minute * millisecondsInMinute;
  const profile = buildProfile({
    createdAt,
    bedtime,
    sleepHours,
    wreckedMornings,
    halfLifeHours,
    dayEndHour,
    baselineCans: scenario.hasNoBaseline && !scenario.speed ? 0 : scenario.baselineCans,
    usualDrink: { ...ENERGY_DRINK, caffeineMg: scenario.usualMg },
    prices: [{ fromDay: START_DATE, pricePerCan: scenario.pricePerCan }],
  });
  const hasSlip = scenario.hasRollCallSlip && dayNumber > 1;
  const bodies = {
    ...buildEvents(scenario, createdAt, now),
    profile: [profile],
    plan: buildPlans(scenario, profile.baselineCans),
    slip: hasSlip ? [createSlip(profile.id, getDay(dayNumber - 1))] : [],
  };
  const hold = findDueHolds(buildQuit(now, bodies).progress, new Map());

  const { planState, rules } = buildQuit(now, { ...bodies, hold }).progress;
  if (planState === 'atFloor' && scenario.tailDelayDays) {
    const tailStopDate = addDays(rules.schedule.latest.floorDate!, scenario.tailDelayDays);
    bodies.plan.push(buildPlan({ ...bodies.plan.pop(), tailStopDate }));
  }
  return {
    quit: buildQuit(now, { ...bodies, hold }, { healthFlags: scenario.healthFlags }),
    lastSymptomAt: scenario.symptomAgeDays && now - scenario.symptomAgeDays * millisecondsInDay,
  };
}

export type QuitSample = ReturnType<typeof buildSample>;

/** Random users at random moments, in UTC. The same `seed` gives the same samples. */
export function sampleQuits(sampleCount: number, seed: number) {
  return fc
    .sample(scenarioArbitrary, { numRuns: sampleCount, seed, unbiased: true })
    .map(buildSample);
}
