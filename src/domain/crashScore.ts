import { daysInWeek, millisecondsInMinute } from 'date-fns/constants';
import { computeLoad } from './caffeine';
import { DEFAULT_HALF_LIFE_HOURS, type QuizAnswers } from './profile';
import { createTimeOfDay, wrapTimeOfDay, type TimeOfDay } from './time';
import { listUsualCans } from './usualDay';

export interface CrashScore {
  score: number;
  /** Whole points that add up to `score`. */
  points: { cans: number; sleep: number; mornings: number };
  yearlyCost: number;
  dailyMg: number;
  bedtimeMg: number;
}

const DAYS_PER_YEAR = 365;

/** Returns null when the result is outside 21:00 to 03:00, where it is not credible. */
export function suggestBedtime(lastCanTime: TimeOfDay, sleepHours: number): TimeOfDay | null {
  const bedtime = wrapTimeOfDay(lastCanTime + Math.round(createTimeOfDay(16 - sleepHours)));
  return bedtime >= createTimeOfDay(21) || bedtime <= createTimeOfDay(3) ? bedtime : null;
}

function estimateBedtimeMg(answers: QuizAnswers): number {
  // The last can is at instant 0.
  const doses = listUsualCans(answers.baselineCans).map(({ count, minutesBeforeLast }) => ({
    loggedAt: -minutesBeforeLast * millisecondsInMinute,
    caffeineMg: count * answers.usualDrink.caffeineMg,
  }));
  const bedtimeAt = wrapTimeOfDay(answers.bedtime - answers.lastCanTime) * millisecondsInMinute;
  return computeLoad(doses, bedtimeAt, DEFAULT_HALF_LIFE_HOURS);
}

export function computeYearlyCost(cansPerDay: number, pricePerCan: number): number {
  return cansPerDay * pricePerCan * DAYS_PER_YEAR;
}

export function computeCrashScore(answers: QuizAnswers): CrashScore {
  const bedtimeMg = estimateBedtimeMg(answers);
  const canPoints = 40 * Math.min(answers.baselineCans / 6, 1);
  const sleepPoints = 30 * Math.min(bedtimeMg / 100, 1);
  const morningPoints = (30 * answers.wreckedMornings) / daysInWeek;

  // Rounding the running sums keeps the parts consistent with the total.
  const afterCans = Math.round(canPoints);
  const afterSleep = Math.round(canPoints + sleepPoints);
  const score = Math.round(canPoints + sleepPoints + morningPoints);
  return {
    score,
    points: { cans: afterCans, sleep: afterSleep - afterCans, mornings: score - afterSleep },
    yearlyCost: computeYearlyCost(answers.baselineCans, answers.pricePerCan),
    dailyMg: answers.baselineCans * answers.usualDrink.caffeineMg,
    bedtimeMg,
  };
}
