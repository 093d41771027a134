import { daysInWeek } from 'date-fns/constants';
import { compareByCreation } from './creationOrder';
import { countDaysBetween, type Day } from './days';
import { computeSteps, FLOOR_CANS, getHoldId, type Plan, type TaperStep } from './plans';
import type { Records } from './records';

export interface ScheduledPlan {
  plan: Plan;
  steps: readonly TaperStep[];
  /** Null for cold turkey. */
  floorDate: Day | null;
  /** The first day with a target of zero. Null for a taper until its tail is cut. */
  stopDate: Day | null;
}

export interface Schedule {
  /** The plan chosen at onboarding. Its baseline is the target until any plan starts. */
  firstPlan: Plan;
  /** The plan chosen last, which may not have started yet. */
  latest: ScheduledPlan;
  /** Oldest first, without plans that were replaced before they started. */
  entries: readonly ScheduledPlan[];
}

function schedulePlan(plan: Plan, holds: Records['hold']): ScheduledPlan {
  const steps = computeSteps(plan, (weekStart) => holds.has(getHoldId(plan.id, weekStart)));
  return {
    plan,
    steps,
    floorDate: steps.at(-1)?.weekStart ?? null,
    stopDate: plan.mode === 'cold' ? plan.startDate : plan.tailStopDate,
  };
}

/** Returns null when the profile has no plan. */
export function computeSchedule(records: Records, profileId: string): Schedule | null {
  const plans = [...records.plan.values()]
    .filter((plan) => plan.profileId === profileId)
    .sort(compareByCreation);
  const entries = plans
    .filter((plan, index) => {
      const nextPlan = plans[index + 1];
      return !nextPlan || nextPlan.createdOn >= plan.startDate;
    })
    .map((plan) => schedulePlan(plan, records.hold));

  const [firstPlan] = plans;
  const latest = entries.at(-1);
  return firstPlan && latest ? { firstPlan, latest, entries } : null;
}

export function findPlanOnDay(schedule: Schedule, day: Day): ScheduledPlan | undefined {
  return schedule.entries.findLast(({ plan }) => plan.startDate <= day);
}

export function getTargetCans(schedule: Schedule, day: Day): number {
  // Only a wrong clock asks for a day before Day 1, and cold turkey must not offer cans then.
  const { createdOn } = schedule.firstPlan;
  if (day < createdOn) return getTargetCans(schedule, createdOn);

  const entry = findPlanOnDay(schedule, day);
  if (!entry) return schedule.firstPlan.baselineCans;
  if (entry.stopDate !== null && day >= entry.stopDate) return 0;
  const weekIndex = Math.floor(countDaysBetween(entry.plan.startDate, day) / daysInWeek);
  return entry.steps[weekIndex]?.targetCans ?? FLOOR_CANS;
}
