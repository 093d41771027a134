import { millisecondsInMinute } from 'date-fns/constants';
import type { Day } from './days';
import { getTimeOfDay, type Instant, type TimeOfDay, type TimeZone } from './time';

export const ML_PER_FLUID_OUNCE = 29.5735;

export interface DeviceLocale {
  /** A BCP 47 tag, such as `en-US`. */
  languageTag: string;
  /** An ISO 3166 code, such as `GB`. */
  regionCode: string | null;
  /** An ISO 4217 code. It is only the default: the profile stores the user's currency. */
  currencyCode: string;
  /** Null follows `languageTag`. */
  uses24HourClock: boolean | null;
  usesFluidOunces: boolean;
  /** 0 is Sunday. */
  firstWeekdayIndex: number;
}

const DAY_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'short', day: 'numeric', month: 'long' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

export interface Formatter {
  formatNumber(value: number): string;
  /** `1 day`, `3 days`. `noun` takes a plain -s plural. */
  formatCount(count: number, noun: string): string;
  /** `0.5 can`, `1 can`, `2.5 cans`. */
  formatCans(cans: number): string;
  /** `189 mg`, rounded. */
  formatMg(caffeineMg: number): string;
  /** Whole amounts have no decimals: `$3,650`, `$2.50`. */
  formatMoney(amount: number, currency: string): string;
  formatVolume(volumeMl: number): string;
  formatTimeOfDay(time: TimeOfDay): string;
  /** The clock time of `instant` in the device's current time zone. */
  formatTime(instant: Instant): string;
  formatDay(day: Day, style: DayStyle): string;
}

/** Rounds to a tenth with a downward bias, as labels do: 250 ml is 8.4, and 473 ml is 16. */
function convertToFluidOunces(volumeMl: number): number {
  return Math.floor((volumeMl / ML_PER_FLUID_OUNCE) * 10 + 0.25) / 10;
}

/** Constructing an `Intl` formatter takes milliseconds on Hermes, so each is built once. */
function memoizeByKey<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? createValue(key);
    cache.set(key, value);
    return value;
  };
}

/** Dates are formatted as UTC, because `zone` supplies the offset and Hermes caches its own. */
export function createFormatter(locale: DeviceLocale, zone: TimeZone): Formatter {
  const { languageTag, uses24HourClock } = locale;
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    timeZone: 'UTC',
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  });
  // The month grid is Gregorian, so its labels must be too, whatever the locale's default.
  const getDayFormat = memoizeByKey(
    (style: DayStyle) =>
      new Intl.DateTimeFormat(languageTag, {
        timeZone: 'UTC',
        calendar: 'gregory',
        ...DAY_STYLES[style],
      }),
  );
  const getMoneyFormats = memoizeByKey((currency: string) => ({
    fractional: new Intl.NumberFormat(languageTag, { style: 'currency', currency }),
    whole: new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    }),
  }));

  function formatCount(count: number, noun: string): string {
    return `${numberFormat.format(count)} ${noun}${count > 0 && count <= 1 ? '' : 's'}`;
  }

  function formatTimeOfDay(time: TimeOfDay): string {
    return timeFormat.format(time * millisecondsInMinute);
  }

  return {
    formatCount,
    formatTimeOfDay,
    formatNumber: (value) => numberFormat.format(value),
    formatCans: (cans) => formatCount(cans, 'can'),
    formatMg: (caffeineMg) => `${numberFormat.format(Math.round(caffeineMg))} mg`,
    formatMoney(amount, currency) {
      // `|| 0` turns the negative zero that rounding errors leave into zero.
      const rounded = Number(amount.toFixed(3)) || 0;
      const { whole, fractional } = getMoneyFormats(currency);
      return Number.isInteger(rounded) ? whole.format(rounded) : fractional.format(amount);
    },
    formatVolume: (volumeMl) =>
      locale.usesFluidOunces
        ? `${numberFormat.format(convertToFluidOunces(volumeMl))} fl oz`
        : `${numberFormat.format(volumeMl)} ml`,
    formatTime: (instant) => formatTimeOfDay(getTimeOfDay(instant, zone)),
    formatDay: (day, style) => getDayFormat(style).format(Date.parse(day)),
  };
}
