import { addDays } from './days';
import { createPutEdit, type RecordEdit } from './envelope';
import type { Quit } from './quit';
import { getLocalDay } from './time';

/**
 * A night worker who onboards after midnight and then chooses a later `dayEndHour` is still in the
 * previous day. The quit's start moves back with them, or Day 1 would hold two shifts.
 */
export function createDayEndEdits(
  { profile, progress, now, zone }: Quit,
  dayEndHour: number,
): RecordEdit[] {
  const today = getLocalDay(now, zone, dayEndHour);
  const precedesDayOne = now >= profile.createdAt && today < profile.startDate;
  if (!precedesDayOne) return [createPutEdit('profile', { ...profile, dayEndHour })];

  const { firstPlan } = progress.rules.schedule;
  return [
    createPutEdit('profile', { ...profile, dayEndHour, startDate: today }),
    createPutEdit('plan', {
      ...firstPlan,
      createdOn: today,
      startDate: addDays(firstPlan.startDate, -1),
    }),
  ];
}
