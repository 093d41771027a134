import { compareByCreation } from './creationOrder';
import { findDangerHour, type DangerHour } from './dangerHour';
import type { DayRules } from './dayRecords';
import type { HealthFlag } from './doseNotices';
import { createQuitLogTime } from './logs';
import { computeOutlook, type Outlook } from './outlook';
import type { Profile } from './profile';
import { computeProgress, type Progress } from './progress';
import type { Records } from './records';
import { computeSchedule } from './schedule';
import type { Instant, TimeZone } from './time';

interface QuitInput {
  records: Records;
  healthFlags: readonly HealthFlag[];
  now: Instant;
  zone: TimeZone;
}

/** Everything that the app computes from the stored facts, at the instant `now`. */
export interface Quit extends QuitInput {
  profile: Profile;
  progress: Progress;
  outlook: Outlook;
  dangerHour: DangerHour | null;
}

const RULE_KINDS = ['profile', 'plan', 'hold', 'slip'] as const;

/**
 * The profiles that have a plan, oldest first. Several exist when separately started quits merge
 * through sync or restore. The oldest applies until the user chooses.
 */
export function listQuitProfiles(records: Records): Profile[] {
  const plannedIds = new Set([...records.plan.values()].map((plan) => plan.profileId));
  return [...records.profile.values()]
    .filter((profile) => plannedIds.has(profile.id))
    .sort(compareByCreation);
}

function computeDayRules(records: Records, previous: Quit | null): DayRules | null {
  if (previous && RULE_KINDS.every((kind) => records[kind] === previous.records[kind])) {
    return previous.progress.rules;
  }
  const [profile] = listQuitProfiles(records);
  const schedule = profile && computeSchedule(records, profile.id);
  if (!schedule) return null;
  const slips = [...records.slip.values()].filter((slip) => slip.profileId === profile.id);
  return { profile, schedule, slipDays: new Set(slips.map((slip) => slip.day)) };
}

/**
 * Returns null before onboarding. `previous` is only a cache: reusing its unchanged parts keeps the
 * cost of a log independent of the length of the history.
 */
export function computeQuit(input: QuitInput, previous: Quit | null = null): Quit | null {
  const { records, healthFlags, now, zone } = input;
  const rules = computeDayRules(records, previous);
  if (!rules) return null;

  const { logsByDay, craving: cravings } = records;
  const { profile } = rules;
  const today = createQuitLogTime(now, zone, profile).day;
  const progress = computeProgress(logsByDay, rules, today, previous?.progress);
  const hasSameHistory =
    previous?.progress.closedDays === progress.closedDays && previous.records.craving === cravings;
  return {
    ...input,
    profile,
    progress,
    outlook: computeOutlook({ progress, logsByDay, healthFlags, now, zone }),
    dangerHour: hasSameHistory ? previous.dangerHour : findDangerHour(progress, cravings.values()),
  };
}
