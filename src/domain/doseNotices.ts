import { millisecondsInHour } from 'date-fns/constants';
import { sumCaffeine, type CanLog } from './logs';
import type { Instant } from './time';

export const HEALTH_FLAGS = ['pregnant', 'minor', 'heart', 'medication'] as const;
export type HealthFlag = (typeof HEALTH_FLAGS)[number];

export const ADULT_DAILY_LIMIT_MG = 400;
const ACUTE_DOSE_MG = 1000;
const ACUTE_WINDOW_MS = 3 * millisecondsInHour;
/** The acute notice outlasts its window, since most of the dose is still in the body. */
const ACUTE_NOTICE_DURATION_MS = 6 * millisecondsInHour;

export type DoseNotice =
  | { level: 'acute'; caffeineMg: number }
  | { level: 'daily'; caffeineMg: number; limitMg: number; group: DoseGroup };

type DoseGroup = 'minor' | 'pregnant' | 'adult';

const DAILY_LIMITS_MG: Record<DoseGroup, number> = {
  minor: 100,
  pregnant: 200,
  adult: ADULT_DAILY_LIMIT_MG,
};

function getDoseGroup(healthFlags: readonly HealthFlag[]): DoseGroup {
  if (healthFlags.includes('minor')) return 'minor';
  return healthFlags.includes('pregnant') ? 'pregnant' : 'adult';
}

export function getDailyLimitMg(healthFlags: readonly HealthFlag[]): number {
  return DAILY_LIMITS_MG[getDoseGroup(healthFlags)];
}

function filterByTime(logs: readonly CanLog[], start: Instant, end: Instant): CanLog[] {
  return logs.filter(({ loggedAt }) => loggedAt >= start && loggedAt <= end);
}

export function findDoseNotice(
  recentLogs: readonly CanLog[],
  dailyMg: number,
  healthFlags: readonly HealthFlag[],
  now: Instant,
): DoseNotice | null {
  const windowTotalsMg = filterByTime(recentLogs, now - ACUTE_NOTICE_DURATION_MS, now).map(
    ({ loggedAt }) => sumCaffeine(filterByTime(recentLogs, loggedAt - ACUTE_WINDOW_MS, loggedAt)),
  );
  const acuteMg = Math.max(0, ...windowTotalsMg);
  if (acuteMg >= ACUTE_DOSE_MG) return { level: 'acute', caffeineMg: acuteMg };

  const limitMg = getDailyLimitMg(healthFlags);
  if (dailyMg <= limitMg) return null;
  return { level: 'daily', caffeineMg: dailyMg, limitMg, group: getDoseGroup(healthFlags) };
}
