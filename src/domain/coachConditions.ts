import {
  daysInWeek,
  millisecondsInDay,
  millisecondsInHour,
  minutesInHour,
} from 'date-fns/constants';
import { MIN_CRASH_PEAK_MG } from './caffeine';
import { OVER_DAYS_FOR_HOLD } from './holds';
import { isHardExerciseAllowed } from './panic';
import type { Quit } from './quit';
import { BEDTIME_LIMIT_MG } from './sleep';
import { createTimeOfDay, getTimeOfDay, wrapTimeOfDay, type Instant, type TimeOfDay } from './time';
import { isSignificantDose } from './withdrawal';

const HIGH_LOAD_MG = 200;
const RECENT_CRASH_MS = 2 * millisecondsInHour;

type DayCondition =
  | 'isFirstDay'
  | 'isClean'
  | 'isOver'
  | 'hasZeroTarget'
  | 'hasNoCanToday'
  | 'isAtTarget'
  | 'hasRoomInTarget'
  | 'isNextCanOver'
  | 'wasYesterdayOver'
  | 'hasRepeatedSlips';
type PlanCondition =
  'isColdTurkey' | 'isTapering' | 'hasSteadyTaper' | 'isAtFloor' | 'isDone' | 'isWeekHeld';
type TimeCondition =
  | 'isInSleepWindow'
  | 'isJustAwake'
  | 'isNearBedtime'
  | 'isFarFromBedtime'
  | 'isLateNight'
  | 'sleepsByDay'
  | 'isShortSleeper'
  | 'isDangerHourNear';
type CaffeineCondition =
  | 'hasNoLoad'
  | 'hasLowPeak'
  | 'hasActiveLoad'
  | 'hasHighLoad'
  | 'isCrashRecent'
  | 'isCrashAfterBedtime'
  | 'isBedtimeHigh'
  | 'hasStrongCans'
  | 'drinksOtherCaffeine';
type WithdrawalCondition =
  | 'isBeforeWithdrawal'
  | 'isWithdrawalOnset'
  | 'isWithdrawalPeak'
  | 'isWithdrawalFading'
  | 'isPastWithdrawal';
type HealthCondition =
  'hasHealthFlag' | 'isPregnant' | 'isMinor' | 'hasDoseNotice' | 'canExerciseHard';

export type ConditionName =
  | DayCondition
  | PlanCondition
  | TimeCondition
  | CaffeineCondition
  | WithdrawalCondition
  | HealthCondition;

function evaluateDay({ progress, outlook }: Quit): Record<DayCondition, boolean> {
  const { today, closedDays } = progress;
  const overDays = closedDays.slice(-daysInWeek).filter((day) => !day.isClean);
  return {
    isFirstDay: closedDays.length === 0,
    isClean: today.isClean,
    isOver: !today.isClean,
    hasZeroTarget: today.targetCans === 0,
    hasNoCanToday: today.cans === 0,
    isAtTarget: today.isClean && today.targetCans > 0 && outlook.cansLeft === 0,
    hasRoomInTarget: outlook.cansLeft > 0,
    isNextCanOver: today.isClean && outlook.cansLeft === 0,
    wasYesterdayOver: closedDays.at(-1)?.isClean === false,
    hasRepeatedSlips: closedDays.length >= daysInWeek && overDays.length >= OVER_DAYS_FOR_HOLD,
  };
}

function evaluatePlan({ progress }: Quit): Record<PlanCondition, boolean> {
  const { today, planState } = progress;
  const { plan, steps } = progress.rules.schedule.latest;
  const isActive = planState === 'active' && plan.startDate <= today.day;
  const startedSteps = steps.filter((step) => step.weekStart <= today.day);
  return {
    isColdTurkey: isActive && plan.mode === 'cold',
    isTapering: isActive && plan.mode === 'taper',
    hasSteadyTaper: plan.mode === 'taper' && plan.speed === 'steady',
    isAtFloor: planState === 'atFloor',
    isDone: planState === 'done',
    isWeekHeld: startedSteps.slice(-2).some((step) => step.isHeld),
  };
}

/** Whether `time` is from `startHours` up to `endHours` after `origin`, on the 24-hour clock. */
function isInTimeRange(
  time: TimeOfDay,
  origin: TimeOfDay,
  startHours: number,
  endHours: number,
): boolean {
  const elapsedMinutes = wrapTimeOfDay(time - origin - startHours * minutesInHour);
  return elapsedMinutes < (endHours - startHours) * minutesInHour;
}

/** Hours are relative to the user's own bedtime, because a night worker is mid-shift at 03:00. */
function evaluateTime({ profile, dangerHour, now, zone }: Quit): Record<TimeCondition, boolean> {
  const { bedtime, sleepHours } = profile;
  const time = getTimeOfDay(now, zone);
  const midnight = createTimeOfDay(0);
  return {
    isInSleepWindow: isInTimeRange(time, bedtime, 0, sleepHours),
    isJustAwake: isInTimeRange(time, bedtime, sleepHours, sleepHours + 1),
    isNearBedtime: isInTimeRange(time, bedtime, -2, 0),
    isFarFromBedtime: !isInTimeRange(time, bedtime, -3, sleepHours),
    isLateNight: isInTimeRange(time, midnight, 2, 6),
    sleepsByDay: isInTimeRange(bedtime, midnight, 6, 15),
    isShortSleeper: sleepHours <= 6,
    isDangerHourNear: dangerHour !== null && isInTimeRange(time, dangerHour.time, -0.5, 1),
  };
}

function evaluateCaffeine({ outlook, now }: Quit): Record<CaffeineCondition, boolean> {
  const { crash, loadMg, sleep } = outlook;
  const lastDayLogs = outlook.recentLogs.filter(
    ({ loggedAt }) => loggedAt <= now && now - loggedAt < millisecondsInDay,
  );
  return {
    hasNoLoad: crash.status === 'noLoad',
    hasLowPeak: crash.status === 'lowPeak',
    hasActiveLoad: loadMg >= MIN_CRASH_PEAK_MG,
    hasHighLoad: loadMg > HIGH_LOAD_MG,
    isCrashRecent: crash.status === 'passed' && now - crash.crashAt < RECENT_CRASH_MS,
    isCrashAfterBedtime: crash.status === 'upcoming' && crash.crashAt > sleep.bedtimeAt,
    // Rounded as displayed, so that no reply calls 35 mg above 35 mg.
    isBedtimeHigh: Math.round(sleep.bedtimeMg) > BEDTIME_LIMIT_MG,
    hasStrongCans: outlook.hasStrongCans,
    drinksOtherCaffeine: lastDayLogs.some(
      (log) => log.drink.kind === 'other' && isSignificantDose(log),
    ),
  };
}

function evaluateWithdrawal({
  outlook,
  progress,
  profile,
}: Quit): Record<WithdrawalCondition, boolean> {
  const stage = outlook.withdrawal?.stage;
  return {
    isBeforeWithdrawal: stage === 'beforeOnset',
    isWithdrawalOnset: stage === 'onset',
    isWithdrawalPeak: stage === 'peak',
    isWithdrawalFading: stage === 'fading',
    isPastWithdrawal: !stage && progress.today.targetCans === 0 && profile.baselineCans > 0,
  };
}

function evaluateHealth(
  { healthFlags, outlook, now }: Quit,
  lastSymptomAt: Instant | null,
): Record<HealthCondition, boolean> {
  return {
    hasHealthFlag: healthFlags.length > 0,
    isPregnant: healthFlags.includes('pregnant'),
    isMinor: healthFlags.includes('minor'),
    hasDoseNotice: outlook.doseNotice !== null,
    canExerciseHard: isHardExerciseAllowed({
      loadMg: outlook.loadMg,
      healthFlags,
      lastSymptomAt,
      now,
    }),
  };
}

export function evaluateConditions(
  quit: Quit,
  lastSymptomAt: Instant | null,
): Record<ConditionName, boolean> {
  return {
    ...evaluateDay(quit),
    ...evaluatePlan(quit),
    ...evaluateTime(quit),
    ...evaluateCaffeine(quit),
    ...evaluateWithdrawal(quit),
    ...evaluateHealth(quit, lastSymptomAt),
  };
}
