import { addDays } from '../../src/domain/days';
import { createPutEdit } from '../../src/domain/envelope';
import { createFormatter } from '../../src/domain/formatter';
import { createLog, createLogTime } from '../../src/domain/logs';
import { createProfile } from '../../src/domain/profile';
import { computeQuit } from '../../src/domain/quit';
import { applyRecordChanges, EMPTY_RECORDS } from '../../src/domain/records';
import { createFixedZone, createTimeOfDay } from '../../src/domain/time';

export const UTC = createFixedZone(0);
/** A Monday. */
export const START_DATE = '2027-01-04';

export const TEST_LOCALE = {
  languageTag: 'en-US',
  regionCode: 'US',
  currencyCode: 'USD',
  uses24HourClock: true,
  usesFluidOunces: false,
  firstWeekdayIndex: 1,
};
export const TEST_FORMATTER = createFormatter(TEST_LOCALE, UTC);

export const ENERGY_DRINK = {
  id: 'us-monster-original-473',
  name: 'Monster Original',
  kind: 'energy' as const,
  caffeineMg: 160,
  volumeMl: 473,
  sugarFree: false,
};
export const COFFEE = {
  ...ENERGY_DRINK,
  id: 'coffee',
  name: 'Coffee',
  kind: 'other' as const,
  caffeineMg: 96,
};

export const QUIZ_ANSWERS = {
  baselineCans: 3,
  usualDrink: ENERGY_DRINK,
  pricePerCan: 2.5,
  currency: 'USD',
  lastCanTime: createTimeOfDay(16),
  bedtime: createTimeOfDay(23),
  sleepHours: 7,
  wreckedMornings: 3,
};

export const COLD_TURKEY = { mode: 'cold' as const, speed: null };

/** The date of Day `dayNumber`. */
export function getDay(dayNumber: number) {
  return addDays(START_DATE, dayNumber - 1);
}

/** `time`, as `HH:MM` in UTC, on Day `dayNumber`. */
export function getInstant(dayNumber: number, time = '12:00') {
  return Date.parse(`${getDay(dayNumber)}T${time}Z`);
}

export function buildProfile(overrides = {}) {
  const origin = { id: 'profile', startDate: START_DATE, createdAt: getInstant(1, '00:00') };
  return { ...createProfile(QUIZ_ANSWERS, origin), ...overrides };
}

/** A steady taper from 3 cans that starts on Day 1. */
export function buildPlan(overrides = {}) {
  return {
    id: 'plan',
    profileId: 'profile',
    createdAt: getInstant(1, '00:00'),
    createdOn: START_DATE,
    mode: 'taper' as const,
    speed: 'steady' as const,
    baselineCans: 3,
    startDate: START_DATE,
    tailStopDate: null,
    ...overrides,
  };
}

export function buildLog(loggedAt: number, count = 1, drinkOverrides = {}) {
  const drink = { ...ENERGY_DRINK, ...drinkOverrides };
  return createLog(`log-${loggedAt}-${drink.id}`, drink, count, createLogTime(loggedAt, UTC, 0));
}

/** One log at noon for each day's count, from Day 1. A count of 0 leaves the day unlogged. */
export function buildDailyLogs(counts: number[]) {
  return counts.flatMap((count, index) => (count ? [buildLog(getInstant(index + 1), count)] : []));
}

/** `bodiesByKind` is, for example, `{ log: [buildLog(...)] }`. A profile and a plan are defaults. */
export function buildRecords(bodiesByKind = {}) {
  const changes = Object.entries({
    profile: [buildProfile()],
    plan: [buildPlan()],
    ...bodiesByKind,
  })
    .flatMap(([kind, bodies]) => bodies.map((body) => createPutEdit(kind as never, body as never)))
    .map((edit) => ({ ...edit, previousBody: null }));
  return applyRecordChanges(EMPTY_RECORDS, changes);
}

export function buildQuit(now: number, bodiesByKind = {}, inputOverrides = {}) {
  const records = buildRecords(bodiesByKind);
  return computeQuit({ records, healthFlags: [], now, zone: UTC, ...inputOverrides })!;
}
