import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales, type Locale } from 'expo-localization';
import type { DeviceLocale } from '../src/domain/formatter';

const DEFAULT_CURRENCY = 'USD';
const DEFAULT_REGION = 'US';
const CURRENCY_BY_REGION: Record<string, string> = countryToCurrency;

/** The most common region of each language. Hermes has no `Intl.Locale` to supply it. */
const LIKELY_LANGUAGE_TAGS = `bg-BG cs-CZ da-DK de-DE el-GR es-ES et-EE fi-FI fil-PH fr-FR he-IL
  hi-IN hr-HR hu-HU id-ID is-IS it-IT ja-JP ko-KR lt-LT lv-LV ms-MY nb-NO nl-NL no-NO pl-PL pt-BR
  ro-RO ru-RU sk-SK sl-SI sv-SE th-TH tr-TR uk-UA vi-VN zh-CN`.split(/\s+/);

const SUNDAY_FIRST_REGIONS = 'BR CA CO HK ID IL IN JP KR MX PE PH SA SG TH TW US ZA'.split(' ');

function inferRegion({ regionCode, languageCode }: Locale): string {
  const likelyTag = LIKELY_LANGUAGE_TAGS.find((tag) => tag.startsWith(`${languageCode}-`));
  return regionCode ?? likelyTag?.split('-')[1] ?? DEFAULT_REGION;
}

export function readDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  const inferredRegion = inferRegion(locale);
  const inferredWeekdayIndex = SUNDAY_FIRST_REGIONS.includes(inferredRegion) ? 0 : 1;
  return {
    languageTag: locale.languageTag,
    // Never inferred, because it selects the emergency numbers.
    regionCode: locale.regionCode,
    currencyCode: locale.currencyCode ?? CURRENCY_BY_REGION[inferredRegion] ?? DEFAULT_CURRENCY,
    uses24HourClock: uses24hourClock,
    usesFluidOunces: locale.measurementSystem
      ? locale.measurementSystem === 'us'
      : inferredRegion === 'US',
    // expo-localization numbers Sunday as 1.
    firstWeekdayIndex: firstWeekday ? firstWeekday - 1 : inferredWeekdayIndex,
  };
}
