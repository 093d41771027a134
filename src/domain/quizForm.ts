import * as v from 'valibot';
import { DrinkSchema, type Drink } from './drinks';
import { validateForm, type FormResult } from './formValidation';
import { createNumberTextSchema, type NumberTextOptions } from './numberText';
import {
  CansPerDaySchema,
  CurrencySchema,
  PriceSchema,
  SleepHoursSchema,
  SLEEP_HOURS_RANGE,
  WreckedMorningsSchema,
  type QuizAnswers,
} from './profile';
import { suggestBedtime } from './crashScore';
import { createTimeOfDay, wrapTimeOfDay, type TimeOfDay } from './time';

/** The quiz as typed. */
export interface QuizForm {
  baselineCans: string;
  usualDrink: Drink | null;
  pricePerCan: string;
  currency: string;
  lastCanTime: TimeOfDay | null;
  sleepHours: string;
  /** Null follows the suggested bedtime. */
  bedtime: TimeOfDay | null;
  wreckedMornings: string;
}

const SleepHoursTextSchema = v.pipe(createNumberTextSchema(), SleepHoursSchema);
const CurrencyTextSchema = v.pipe(v.string(), v.trim(), v.toUpperCase(), CurrencySchema);

/** Currencies whose prices have no decimals in practice, and those that have three. */
const WHOLE_CURRENCIES = ['CLP', 'COP', 'HUF', 'IDR', 'ISK', 'JPY', 'KRW', 'PYG', 'UGX', 'VND'];
const THOUSANDTH_CURRENCIES = ['BHD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

function getPriceOptions(currency: string): NumberTextOptions {
  const unitFactors = [
    [/^(p|pence|c|ct|cents?|¢)$/i, 0.01],
    [/^k$/i, 1000],
  ] as const;
  if (WHOLE_CURRENCIES.includes(currency)) return { unitFactors, threeDigitTail: 'thousands' };
  if (THOUSANDTH_CURRENCIES.includes(currency)) return { unitFactors, threeDigitTail: 'decimals' };
  return { unitFactors };
}

export function createEmptyQuizForm(currency: string): QuizForm {
  return {
    baselineCans: '',
    usualDrink: null,
    pricePerCan: '',
    currency,
    lastCanTime: null,
    sleepHours: '',
    bedtime: null,
    wreckedMornings: '',
  };
}

/** The bedtime that the user picked, or else the suggested one, if any. */
export function getFormBedtime({ bedtime, lastCanTime, sleepHours }: QuizForm): TimeOfDay | null {
  const hours = v.safeParse(SleepHoursTextSchema, sleepHours);
  if (bedtime !== null || lastCanTime === null || !hours.success) return bedtime;
  return suggestBedtime(lastCanTime, hours.output);
}

function isCanDuringSleep(lastCanTime: TimeOfDay | null, bedtime: TimeOfDay | null): boolean {
  if (lastCanTime === null || bedtime === null) return false;
  const minutesAfterBedtime = wrapTimeOfDay(lastCanTime - bedtime);
  return minutesAfterBedtime > 0 && minutesAfterBedtime < createTimeOfDay(SLEEP_HOURS_RANGE.min);
}

export function validateQuizForm(form: QuizForm): FormResult<QuizForm, QuizAnswers> {
  const priceOptions = getPriceOptions(form.currency.trim().toUpperCase());
  const schema = v.object({
    baselineCans: v.pipe(createNumberTextSchema(), CansPerDaySchema),
    usualDrink: v.nonNullable(DrinkSchema, 'Pick your usual drink, or add a custom one.'),
    pricePerCan: v.pipe(createNumberTextSchema(priceOptions), PriceSchema),
    currency: CurrencyTextSchema,
    lastCanTime: v.number('Pick the time of your last can.'),
    sleepHours: SleepHoursTextSchema,
    bedtime: v.number('Pick your usual bedtime.'),
    wreckedMornings: v.pipe(createNumberTextSchema(), WreckedMorningsSchema),
  });
  const bedtime = getFormBedtime(form);
  const result = validateForm(schema, { ...form, bedtime });
  if (!isCanDuringSleep(form.lastCanTime, bedtime)) return result;
  const bedtimeError = 'That is before your last can. Pick when you really go to sleep.';
  return { value: null, errors: { ...result.errors, bedtime: bedtimeError } };
}
