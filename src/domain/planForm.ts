import * as v from 'valibot';
import { getLaterDay, type Day } from './days';
import { FLOOR_CANS, type PlanChoice, type TaperSpeed } from './plans';
import { CansPerDaySchema } from './profile';

export const TaperBaselineSchema = v.pipe(
  CansPerDaySchema,
  v.minValue(FLOOR_CANS, 'A taper starts from at least half a can.'),
);

/** Keeps a speed for cold turkey too, so that changing the mode back loses nothing. */
export interface PlanForm extends Pick<PlanChoice, 'mode' | 'startDate'> {
  speed: TaperSpeed;
}

export function resolvePlanForm(
  form: PlanForm,
  baselineCans: number,
  earliestDay: Day,
): PlanChoice {
  return {
    mode: form.mode,
    speed: form.mode === 'taper' ? form.speed : null,
    baselineCans,
    startDate: getLaterDay(form.startDate, earliestDay),
  };
}
