import { daysInWeek } from 'date-fns/constants';
import { addDays, listDays, type Day } from './days';
import { findDayRecord, type Progress } from './progress';
import { getTargetCans } from './schedule';

interface WeeklyTotal {
  weekNumber: number;
  weekStart: Day;
  cans: number;
  /** For all seven days, also in the week that is still running. */
  targetCans: number;
}

/** The last `weekCount` weeks of the quit, in 7-day blocks from Day 1, oldest first. */
export function listWeeklyTotals(progress: Progress, weekCount: number): WeeklyTotal[] {
  const { profile, schedule } = progress.rules;
  const currentWeekNumber = Math.ceil(progress.dayNumber / daysInWeek);
  const length = Math.min(weekCount, currentWeekNumber);
  return Array.from({ length }, (_, index) => {
    const weekNumber = currentWeekNumber - length + 1 + index;
    const weekStart = addDays(profile.startDate, (weekNumber - 1) * daysInWeek);
    const days = listDays(weekStart, daysInWeek);
    return {
      weekNumber,
      weekStart,
      cans: days.reduce((sum, day) => sum + (findDayRecord(progress, day)?.cans ?? 0), 0),
      targetCans: days.reduce((sum, day) => sum + getTargetCans(schedule, day), 0),
    };
  });
}
