import { computeLoad, predictCrash, type CrashForecast } from './caffeine';
import { addDays } from './days';
import { findDoseNotice, getDailyLimitMg, type DoseNotice, type HealthFlag } from './doseNotices';
import { isCountedAsCan } from './dayRecords';
import { listLogs, sumCaffeine, type CanLog, type LogsByDay } from './logs';
import type { Progress } from './progress';
import { findPlanOnDay } from './schedule';
import { findDoseCutoff, forecastSleep, type SleepForecast } from './sleep';
import type { Instant, TimeZone } from './time';
import {
  computeWithdrawal,
  estimateLastDoseAt,
  findLastDose,
  hasDailyOtherCaffeine,
  isSignificantDose,
  type Withdrawal,
} from './withdrawal';

/** Covers the nine days of withdrawal, and 30 half-lives at the slowest setting. */
const LOOKBACK_DAY_COUNT = 10;
/** Travel west or a later day end can leave past logs on a day after today. */
const LOOKAHEAD_DAY_COUNT = 2;
const STRONG_CANS_RATIO = 1.25;

/** What the logs mean at this moment. Today, the Log sheet and the coach all read it. */
export interface Outlook {
  /** Oldest first. */
  recentLogs: readonly CanLog[];
  loadMg: number;
  crash: CrashForecast;
  sleep: SleepForecast;
  cansLeft: number;
  /** False with no can left, with a health flag, or when one more would pass the daily limit. */
  mayMentionNextCan: boolean;
  /** The latest time for `count` of the usual drink that stays within the bedtime limit. */
  sleepCutoff: { count: number; latestAt: Instant } | null;
  doseNotice: DoseNotice | null;
  /** The cans are within target, but hold over a quarter more caffeine than the target implies. */
  hasStrongCans: boolean;
  /** Null unless today's target is zero and the last dose is at most nine days old. */
  withdrawal: Withdrawal | null;
}

interface OutlookInput {
  progress: Progress;
  logsByDay: LogsByDay;
  healthFlags: readonly HealthFlag[];
  now: Instant;
  zone: TimeZone;
}

function findWithdrawal(input: OutlookInput, recentLogs: readonly CanLog[]): Withdrawal | null {
  const { now, zone } = input;
  const { today, closedDays, rules } = input.progress;
  const stopDate = findPlanOnDay(rules.schedule, today.day)?.stopDate;
  if (!stopDate || stopDate > today.day) return null;

  const lastDose = findLastDose(recentLogs, now);
  if (lastDose) {
    const withdrawal = computeWithdrawal(lastDose.loggedAt, lastDose, now);
    const isDeferred = withdrawal !== null && hasDailyOtherCaffeine(recentLogs, now);
    return isDeferred ? { ...withdrawal, stage: 'deferred' } : withdrawal;
  }

  const { profile } = rules;
  const hasOlderDose = closedDays.some(({ logs }) => logs.some(isSignificantDose));
  if (hasOlderDose || profile.baselineCans === 0) return null;
  const estimatedAt = estimateLastDoseAt(profile, stopDate, profile.createdAt, zone);
  return computeWithdrawal(estimatedAt, null, now);
}

export function computeOutlook(input: OutlookInput): Outlook {
  const { healthFlags, now, zone } = input;
  const { today, rules } = input.progress;
  const { halfLifeHours, usualDrink } = rules.profile;

  const recentLogs = listLogs(
    input.logsByDay,
    addDays(today.day, -LOOKBACK_DAY_COUNT),
    LOOKBACK_DAY_COUNT + 1 + LOOKAHEAD_DAY_COUNT,
  );
  const sleep = forecastSleep(recentLogs, rules.profile, now, zone);

  const cansLeft = Math.max(0, today.targetCans - today.cans);
  const nextCount = Math.min(1, cansLeft);
  const nextMg = nextCount * usualDrink.caffeineMg;
  const doseNotice = findDoseNotice(recentLogs, today.caffeineMg, healthFlags, now);
  const mayMentionNextCan =
    cansLeft > 0 &&
    healthFlags.length === 0 &&
    doseNotice === null &&
    today.caffeineMg + nextMg <= getDailyLimitMg(healthFlags);
  const latestAt = mayMentionNextCan ? findDoseCutoff(sleep, nextMg, halfLifeHours, now) : null;
  const canMg = sumCaffeine(today.logs.filter((log) => isCountedAsCan(log, rules)));

  return {
    recentLogs,
    loadMg: computeLoad(recentLogs, now, halfLifeHours),
    crash: predictCrash(recentLogs, now, halfLifeHours),
    sleep,
    cansLeft,
    mayMentionNextCan,
    sleepCutoff: latestAt === null ? null : { count: nextCount, latestAt },
    doseNotice,
    hasStrongCans:
      today.isClean && canMg > today.targetCans * usualDrink.caffeineMg * STRONG_CANS_RATIO,
    withdrawal: findWithdrawal(input, recentLogs),
  };
}
