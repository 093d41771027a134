import { daysInWeek } from 'date-fns/constants';
import * as v from 'valibot';
import { addDays, DaySchema, type Day } from './days';
import { CansPerDaySchema } from './profile';
import { InstantSchema } from './time';

export const FLOOR_CANS = 0.5;
/** How far ahead a plan's start or a tail stop can be set. */
export const MAX_LEAD_DAYS = 14;
export const WEEKLY_DROP_CANS = { steady: 0.5, hard: 1 };

export const PlanSchema = v.object({
  id: v.string(),
  profileId: v.string(),
  createdAt: InstantSchema,
  createdOn: DaySchema,
  mode: v.picklist(['cold', 'taper']),
  /** Null for cold turkey. */
  speed: v.nullable(v.picklist(['steady', 'hard'])),
  baselineCans: CansPerDaySchema,
  startDate: DaySchema,
  tailStopDate: v.nullable(DaySchema),
});

/** A taper week that went badly, so that its target is repeated for another week. */
export const HoldSchema = v.object({ id: v.string(), planId: v.string(), weekStart: DaySchema });

export type Plan = v.InferOutput<typeof PlanSchema>;
export type Hold = v.InferOutput<typeof HoldSchema>;
export type TaperSpeed = keyof typeof WEEKLY_DROP_CANS;
export type PlanChoice = Pick<Plan, 'mode' | 'speed' | 'baselineCans' | 'startDate'>;

export interface TaperStep {
  weekStart: Day;
  targetCans: number;
  /** The following week repeats this week's target. */
  isHeld: boolean;
}

/** Deterministic, so that two devices that evaluate the same week store one hold. */
export function getHoldId(planId: string, weekStart: Day): string {
  return `${planId}_${weekStart}`;
}

export function roundToHalf(cans: number): number {
  return Math.round(cans * 2) / 2;
}

/** Lists the weeks of a taper. The last is the first week at the floor. Cold turkey has none. */
export function computeSteps(
  plan: PlanChoice,
  isWeekHeld: (weekStart: Day, targetCans: number) => boolean = () => false,
): TaperStep[] {
  if (plan.speed === null) return [];

  const steps: TaperStep[] = [];
  let weekStart = plan.startDate;
  let targetCans = plan.baselineCans;
  while (targetCans > FLOOR_CANS) {
    const isHeld = isWeekHeld(weekStart, targetCans);
    steps.push({ weekStart, targetCans, isHeld });
    weekStart = addDays(weekStart, daysInWeek);
    if (!isHeld) targetCans -= WEEKLY_DROP_CANS[plan.speed];
  }
  steps.push({ weekStart, targetCans: FLOOR_CANS, isHeld: false });
  return steps;
}
