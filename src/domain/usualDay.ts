import { minutesInHour } from 'date-fns/constants';

const CAN_INTERVAL_MINUTES = 2 * minutesInHour;
const MAX_SPAN_MINUTES = 12 * minutesInHour;

/**
 * Models a usual day from the quiz, last can first: the cans are 2 hours apart, or closer if that
 * is needed to fit them into 12 hours, and a half can comes earliest.
 */
export function listUsualCans(cansPerDay: number): { count: number; minutesBeforeLast: number }[] {
  const length = Math.ceil(cansPerDay);
  const intervalMinutes = Math.min(
    CAN_INTERVAL_MINUTES,
    MAX_SPAN_MINUTES / Math.max(1, length - 1),
  );
  return Array.from({ length }, (_, index) => ({
    count: Math.min(1, cansPerDay - index),
    minutesBeforeLast: index * intervalMinutes,
  }));
}
