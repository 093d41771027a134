import { daysInWeek } from 'date-fns/constants';
import type { Day } from './days';
import { computeSteps, getHoldId, type Hold, type Plan } from './plans';
import { sliceClosedDays, type Progress } from './progress';
import type { Records } from './records';
import { findPlanOnDay } from './schedule';

export const OVER_DAYS_FOR_HOLD = 3;

function countOverDays(progress: Progress, plan: Plan, weekStart: Day, targetCans: number): number {
  return sliceClosedDays(progress.closedDays, weekStart, daysInWeek).filter(
    ({ day, cans, isSlip }) =>
      findPlanOnDay(progress.rules.schedule, day)?.plan === plan && (isSlip || cans > targetCans),
  ).length;
}

/**
 * Finds the holds that are due and not yet stored. Weeks are evaluated oldest first, against the
 * target that each has once the earlier holds apply. A plan whose tail is cut stays at the floor.
 */
export function findDueHolds(progress: Progress, storedHolds: Records['hold']): Hold[] {
  const entries = progress.rules.schedule.entries.filter(({ plan }) => plan.tailStopDate === null);
  return entries.flatMap(({ plan }) =>
    computeSteps(
      plan,
      (weekStart, targetCans) =>
        storedHolds.has(getHoldId(plan.id, weekStart)) ||
        countOverDays(progress, plan, weekStart, targetCans) >= OVER_DAYS_FOR_HOLD,
    )
      .filter((step) => step.isHeld)
      .map(({ weekStart }) => ({ id: getHoldId(plan.id, weekStart), planId: plan.id, weekStart }))
      .filter((hold) => !storedHolds.has(hold.id)),
  );
}
