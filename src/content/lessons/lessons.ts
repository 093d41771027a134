import { DAILY_LIFE_LESSONS } from './dailyLife';
import { FIRST_DAYS_LESSONS } from './firstDays';
import type { Lesson } from './lesson';
import { LONG_TERM_LESSONS } from './longTerm';

/** In reading order. */
export const LESSONS: readonly Lesson[] = [
  ...FIRST_DAYS_LESSONS,
  ...DAILY_LIFE_LESSONS,
  ...LONG_TERM_LESSONS,
];
