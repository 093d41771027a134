import * as v from 'valibot';
import { DaySchema, type Day } from './days';
import { DrinkSchema } from './drinks';
import { InstantSchema, TimeOfDaySchema } from './time';

export const DEFAULT_HALF_LIFE_HOURS = 5;
export const HALF_LIFE_RANGE = { min: 3, max: 8 };
export const MAX_CANS_PER_DAY = 20;
export const MAX_DAY_END_HOUR = 12;
export const SLEEP_HOURS_RANGE = { min: 3, max: 12 };

const CANS_MESSAGE = `Enter 0 to ${MAX_CANS_PER_DAY} cans, in whole or half cans.`;
const PRICE_MESSAGE = 'Enter the price of one can, from 0 to 1,000,000.';
const SLEEP_MESSAGE = 'Enter 3 to 12 hours.';
const MORNINGS_MESSAGE = 'Enter a whole number from 0 to 7.';
const HALF_LIFE_MESSAGE = 'Enter 3 to 8 hours.';

export const CansPerDaySchema = v.pipe(
  v.number(),
  v.minValue(0, CANS_MESSAGE),
  v.maxValue(MAX_CANS_PER_DAY, CANS_MESSAGE),
  v.multipleOf(0.5, CANS_MESSAGE),
);
export const PriceSchema = v.pipe(
  v.number(),
  v.minValue(0, PRICE_MESSAGE),
  v.maxValue(1_000_000, PRICE_MESSAGE),
);
export const SleepHoursSchema = v.pipe(
  v.number(),
  v.minValue(SLEEP_HOURS_RANGE.min, SLEEP_MESSAGE),
  v.maxValue(SLEEP_HOURS_RANGE.max, SLEEP_MESSAGE),
);
export const WreckedMorningsSchema = v.pipe(
  v.number(),
  v.integer(MORNINGS_MESSAGE),
  v.minValue(0, MORNINGS_MESSAGE),
  v.maxValue(7, MORNINGS_MESSAGE),
);
export const HalfLifeSchema = v.pipe(
  v.number(),
  v.minValue(HALF_LIFE_RANGE.min, HALF_LIFE_MESSAGE),
  v.maxValue(HALF_LIFE_RANGE.max, HALF_LIFE_MESSAGE),
);
export const CurrencySchema = v.pipe(
  v.string(),
  v.regex(/^[A-Z]{3}$/, 'Enter a three-letter currency code, such as USD or EUR.'),
);

export const ProfileSchema = v.object({
  id: v.string(),
  /** Day 1. */
  startDate: DaySchema,
  createdAt: InstantSchema,
  baselineCans: CansPerDaySchema,
  usualDrink: DrinkSchema,
  /** Ordered by `fromDay`. */
  prices: v.pipe(v.array(v.object({ fromDay: DaySchema, pricePerCan: PriceSchema })), v.nonEmpty()),
  currency: CurrencySchema,
  lastCanTime: TimeOfDaySchema,
  bedtime: TimeOfDaySchema,
  sleepHours: SleepHoursSchema,
  wreckedMornings: WreckedMorningsSchema,
  halfLifeHours: HalfLifeSchema,
  dayEndHour: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_DAY_END_HOUR)),
});

export type Profile = v.InferOutput<typeof ProfileSchema>;
type Prices = Profile['prices'];

export type QuizAnswers = { pricePerCan: number } & Pick<
  Profile,
  | 'baselineCans'
  | 'usualDrink'
  | 'currency'
  | 'lastCanTime'
  | 'bedtime'
  | 'sleepHours'
  | 'wreckedMornings'
>;

export function createProfile(
  { pricePerCan, ...answers }: QuizAnswers,
  origin: Pick<Profile, 'id' | 'startDate' | 'createdAt'>,
): Profile {
  return {
    ...answers,
    ...origin,
    prices: [{ fromDay: origin.startDate, pricePerCan }],
    halfLifeHours: DEFAULT_HALF_LIFE_HOURS,
    dayEndHour: 0,
  };
}

export function getPriceOnDay(prices: Prices, day: Day): number {
  return (prices.findLast((price) => price.fromDay <= day) ?? prices[0])?.pricePerCan ?? 0;
}

/** Days before `fromDay` keep the price that they had. */
export function setPriceFromDay(prices: Prices, fromDay: Day, pricePerCan: number): Prices {
  if (getPriceOnDay(prices, fromDay) === pricePerCan) return prices;
  return [
    ...prices.filter((price) => price.fromDay < fromDay),
    { fromDay, pricePerCan },
    ...prices.filter((price) => price.fromDay > fromDay),
  ];
}
