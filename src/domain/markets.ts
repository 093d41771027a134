import type { Market } from './drinks';

/** ISO 3166-1 alpha-2 codes of the 27 member states. */
export const EU_REGION_CODES: readonly string[] =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK'.split(' ');

const NON_EU_EUROPEAN_REGION_CODES = ['CH', 'GB', 'GG', 'GI', 'IM', 'IS', 'JE', 'LI', 'NO'];

/** Maps an ISO 3166-1 alpha-2 `regionCode` to a catalog market. The default is `US`. */
export function getMarket(regionCode: string | null): Market {
  const code = regionCode?.toUpperCase() ?? '';
  if (code === 'CA') return 'CA';
  if (code === 'AU' || code === 'NZ') return 'AU';
  if (EU_REGION_CODES.includes(code) || NON_EU_EUROPEAN_REGION_CODES.includes(code)) return 'UK-EU';
  return 'US';
}
