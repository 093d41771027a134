import { addDays, countDaysBetween, listDays, type Day } from './days';
import { getDayLogs, sumCaffeine, type CanLog, type LogsByDay } from './logs';
import { getPriceOnDay, type Profile } from './profile';
import { getTargetCans, type Schedule } from './schedule';

/** Everything, other than its logs, that decides whether a day is clean. */
export interface DayRules {
  profile: Profile;
  schedule: Schedule;
  slipDays: ReadonlySet<Day>;
}

export interface DayRecord {
  day: Day;
  logs: readonly CanLog[];
  targetCans: number;
  cans: number;
  caffeineMg: number;
  /** Reported at roll call. Such a day is not clean, whatever its logs say. */
  isSlip: boolean;
  isClean: boolean;
}

export interface Totals {
  streak: number;
  bestStreak: number;
  cleanDayCount: number;
  /** Net of days above the baseline, so this and `moneySaved` can be negative. */
  cansAvoided: number;
  moneySaved: number;
}

export interface ClosedDay extends DayRecord {
  /** Running totals from Day 1 through this day. */
  totals: Totals;
}

const ZERO_TOTALS: Totals = {
  streak: 0,
  bestStreak: 0,
  cleanDayCount: 0,
  cansAvoided: 0,
  moneySaved: 0,
};

export function isCountedAsCan(log: CanLog, { profile, schedule }: DayRules): boolean {
  if (log.drink.kind !== 'energy' || log.day < profile.startDate) return false;
  const { mode, startDate } = schedule.firstPlan;
  const precedesColdStart =
    mode === 'cold' && startDate === profile.startDate && log.loggedAt < profile.createdAt;
  return !precedesColdStart;
}

export function computeDayRecord(day: Day, logs: readonly CanLog[], rules: DayRules): DayRecord {
  const targetCans = getTargetCans(rules.schedule, day);
  const cans = logs.reduce((sum, log) => (isCountedAsCan(log, rules) ? sum + log.count : sum), 0);
  const isSlip = rules.slipDays.has(day);
  const isClean = !isSlip && cans <= targetCans;
  return { day, logs, targetCans, cans, caffeineMg: sumCaffeine(logs), isSlip, isClean };
}

export function getTotals(closedDays: readonly ClosedDay[]): Totals {
  return closedDays.at(-1)?.totals ?? ZERO_TOTALS;
}

function addToTotals(totals: Totals, record: DayRecord, profile: Profile): Totals {
  const streak = record.isClean ? totals.streak + 1 : 0;
  const cansAvoided = record.isSlip ? 0 : profile.baselineCans - record.cans;
  return {
    streak,
    bestStreak: Math.max(totals.bestStreak, streak),
    cleanDayCount: totals.cleanDayCount + (record.isClean ? 1 : 0),
    cansAvoided: totals.cansAvoided + cansAvoided,
    moneySaved: totals.moneySaved + cansAvoided * getPriceOnDay(profile.prices, record.day),
  };
}

/**
 * Lists the days from Day 1 up to, but not including, `today`. `cachedDays` is an earlier result
 * for the same `rules`: its days are reused up to the first one whose logs changed, and it is
 * returned as is when nothing changed.
 */
export function computeClosedDays(
  logsByDay: LogsByDay,
  rules: DayRules,
  today: Day,
  cachedDays: readonly ClosedDay[],
): readonly ClosedDay[] {
  const { profile } = rules;
  const dayCount = Math.max(0, countDaysBetween(profile.startDate, today));
  const staleIndex = cachedDays.findIndex(({ day, logs }) => logs !== getDayLogs(logsByDay, day));
  if (staleIndex === -1 && cachedDays.length === dayCount) return cachedDays;

  const reusedCount = Math.min(dayCount, staleIndex === -1 ? cachedDays.length : staleIndex);
  const closedDays = cachedDays.slice(0, reusedCount);
  for (const day of listDays(addDays(profile.startDate, reusedCount), dayCount - reusedCount)) {
    const record = computeDayRecord(day, getDayLogs(logsByDay, day), rules);
    closedDays.push({ ...record, totals: addToTotals(getTotals(closedDays), record, profile) });
  }
  return closedDays;
}
