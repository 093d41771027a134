import { daysInWeek } from 'date-fns/constants';
import { addDays, type Day } from './days';
import { FLOOR_CANS, roundToHalf } from './plans';
import { MAX_CANS_PER_DAY } from './profile';
import type { Progress } from './progress';

/** A day with a can keeps its plan, so that a switch neither erases a slip nor causes one. */
export function getEarliestSwitchDay({ today }: Progress): Day {
  return today.cans > 0 ? addDays(today.day, 1) : today.day;
}

/** The mean cans of the last seven closed days, or null when they are missing or unlogged. */
export function suggestBaseline({ closedDays }: Progress): number | null {
  const lastWeek = closedDays.slice(-daysInWeek);
  const totalCans = lastWeek.reduce((sum, record) => sum + record.cans, 0);
  if (lastWeek.length < daysInWeek || totalCans === 0) return null;
  if (lastWeek.some((record) => record.isSlip)) return null;
  return Math.min(MAX_CANS_PER_DAY, Math.max(FLOOR_CANS, roundToHalf(totalCans / daysInWeek)));
}
