import { findCatalogDrink } from '../../src/content/catalog';
import { MILESTONES } from '../../src/content/milestones';
import { addDays, listDays, type Day } from '../../src/domain/days';
import { createPutEdit, type RecordEdit } from '../../src/domain/envelope';
import { findDueHolds } from '../../src/domain/holds';
import { createLog, createLogTime, type CanLog } from '../../src/domain/logs';
import { listReachedMilestones } from '../../src/domain/milestones';
import { createProfile, type Profile } from '../../src/domain/profile';
import { computeQuit, type Quit } from '../../src/domain/quit';
import { applyRecordChanges, EMPTY_RECORDS } from '../../src/domain/records';
import type { Settings } from '../../src/domain/settings';
import { createTimeOfDay, getLocalDay, resolveInstant } from '../../src/domain/time';
import type { Clock } from '../../src/services/clock';
import { requireQuit } from '../../src/state/runtime';
import type { Scenario } from './scenario';

const USUAL_DRINK_ID = 'us-monster-original-473';
const FIRST_CAN_TIME = createTimeOfDay(8);
const LAST_CAN_TIME = createTimeOfDay(16);

function createScenarioProfile(scenario: Scenario, startDate: Day, clock: Clock): Profile {
  const usualDrink = findCatalogDrink(USUAL_DRINK_ID);
  if (!usualDrink) throw new Error(`The catalog has no drink with id "${USUAL_DRINK_ID}"`);
  const answers = {
    baselineCans: scenario.baseline,
    usualDrink,
    pricePerCan: 2.5,
    currency: 'USD',
    lastCanTime: LAST_CAN_TIME,
    bedtime: createTimeOfDay(23),
    sleepHours: 7,
    wreckedMornings: 3,
  };
  const createdAt = resolveInstant(startDate, 0, clock);
  return createProfile(answers, { id: crypto.randomUUID(), startDate, createdAt });
}

/** Spreads single cans evenly from the first time to the last. A half can comes last. */
function createDayLogs(day: Day, cans: number, profile: Profile, clock: Clock): CanLog[] {
  const logCount = Math.ceil(cans);
  const intervalMinutes = Math.floor((LAST_CAN_TIME - FIRST_CAN_TIME) / Math.max(1, logCount - 1));
  return Array.from({ length: logCount }, (_, index) => {
    const loggedAt = resolveInstant(day, FIRST_CAN_TIME + index * intervalMinutes, clock);
    const time = createLogTime(loggedAt, clock, profile.dayEndHour);
    return createLog(crypto.randomUUID(), profile.usualDrink, Math.min(1, cans - index), time);
  });
}

function computeScenarioQuit(edits: readonly RecordEdit[], clock: Clock): Quit {
  const changes = edits.map((edit) => ({ ...edit, previousBody: null }));
  const records = applyRecordChanges(EMPTY_RECORDS, changes);
  return requireQuit({
    quit: computeQuit({ records, healthFlags: [], now: clock.getNow(), zone: clock }),
  });
}

/** A quit that began `scenario.days` days ago and was opened daily since. */
export function createScenarioData(
  scenario: Scenario,
  clock: Clock,
): { edits: RecordEdit[]; settings: Partial<Settings> } {
  const today = getLocalDay(clock.getNow(), clock);
  const startDate = addDays(today, -scenario.days);
  const profile = createScenarioProfile(scenario, startDate, clock);
  const speed = scenario.plan === 'steady' || scenario.plan === 'hard' ? scenario.plan : null;

  const userEdits = [
    createPutEdit('profile', profile),
    createPutEdit('plan', {
      id: crypto.randomUUID(),
      profileId: profile.id,
      createdAt: profile.createdAt,
      createdOn: startDate,
      mode: speed ? 'taper' : 'cold',
      speed,
      baselineCans: scenario.baseline,
      startDate,
      tailStopDate: null,
    }),
    ...listDays(startDate, scenario.days)
      .flatMap((day) => createDayLogs(day, scenario.cans, profile, clock))
      .map((log) => createPutEdit('log', log)),
  ];
  const holds = findDueHolds(computeScenarioQuit(userEdits, clock).progress, EMPTY_RECORDS.hold);
  const edits = [...userEdits, ...holds.map((hold) => createPutEdit('hold', hold))];
  const milestones = listReachedMilestones(MILESTONES, computeScenarioQuit(edits, clock));
  return {
    edits,
    settings: { lastOpenedDay: today, celebratedMilestoneIds: milestones.map(({ id }) => id) },
  };
}
