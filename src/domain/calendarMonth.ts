import { daysInWeek } from 'date-fns/constants';
import { addDays, countDaysBetween, getUtcDay, getWeekdayIndex, listDays, type Day } from './days';

/** The first day of the month that is `monthOffset` months after the month of `day`. */
export function getMonthStart(day: Day, monthOffset = 0): Day {
  const date = new Date(day);
  return getUtcDay(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthOffset, 1));
}

/** The whole weeks that cover a month, including the days that belong to its neighbors. */
export function listCalendarWeeks(monthStart: Day, firstWeekdayIndex: number): Day[][] {
  const leadingDayCount =
    (getWeekdayIndex(monthStart) - firstWeekdayIndex + daysInWeek) % daysInWeek;
  const dayCount = leadingDayCount + countDaysBetween(monthStart, getMonthStart(monthStart, 1));
  return Array.from({ length: Math.ceil(dayCount / daysInWeek) }, (_, weekIndex) =>
    listDays(addDays(monthStart, weekIndex * daysInWeek - leadingDayCount), daysInWeek),
  );
}
