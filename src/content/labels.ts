import type { Trigger } from '../domain/cravings';
import type { DayRecord } from '../domain/dayRecords';
import type { Drink } from '../domain/drinks';
import type { Formatter } from '../domain/formatter';
import type { CanLog } from '../domain/logs';
import type { PlanChoice } from '../domain/plans';
import { createTimeOfDay } from '../domain/time';

export const TRIGGER_LABELS: Record<Trigger, string> = {
  tired: 'Tired',
  stress: 'Stress',
  bored: 'Bored',
  habit: 'Habit',
  work: 'Work or study',
  people: 'Other people',
  shop: 'Saw one for sale',
};

export function getPlanName({ speed }: Pick<PlanChoice, 'speed'>): string {
  if (speed === null) return 'Cold turkey';
  return speed === 'steady' ? 'Steady taper' : 'Hard taper';
}

/** Coffee, tea and cola are servings, since they never count as cans. */
export function describeAmount(
  { drink, count }: Pick<CanLog, 'drink' | 'count'>,
  formatter: Formatter,
): string {
  return formatter.formatCount(count, drink.kind === 'energy' ? 'can' : 'serving');
}

export function describeDrink(drink: Drink, formatter: Formatter): string {
  const notes = [
    formatter.formatVolume(drink.volumeMl),
    drink.kind === 'other' && 'not counted as a can',
    drink.kind === 'energy' && drink.sugarFree && 'sugar-free',
  ];
  return notes.filter(Boolean).join(' · ');
}

export function describeDayStatus(record: DayRecord, isToday: boolean): string {
  if (record.isSlip) return 'Not clean, slipped';
  if (!record.isClean) return 'Not clean, over target';
  return isToday ? 'Clean so far' : 'Clean';
}

export function describeDayEnd(dayEndHour: number, formatter: Formatter): string {
  return dayEndHour === 0 ? 'Midnight' : formatter.formatTimeOfDay(createTimeOfDay(dayEndHour));
}
