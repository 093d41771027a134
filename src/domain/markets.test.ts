import { describe, expect, it } from 'vitest';

import { EU_REGION_CODES, getMarket } from './markets';

describe('getMarket', () => {
  it.each([
    ['US', 'US'],
    ['CA', 'CA'],
    ['AU', 'AU'],
    ['NZ', 'AU'],
    ['GB', 'UK-EU'],
    ['DE', 'UK-EU'],
    ['NO', 'UK-EU'],
  ])('maps %s to %s', (regionCode, expected) => {
    expect(getMarket(regionCode)).toBe(expected);
  });

  it('ignores case', () => {
    expect(getMarket('gb')).toBe('UK-EU');
  });

  it.each(['JP', '', null])('defaults to US for %j', (regionCode) => {
    expect(getMarket(regionCode)).toBe('US');
  });
});

describe('EU_REGION_CODES', () => {
  it('has 27 distinct codes', () => {
    expect(new Set(EU_REGION_CODES).size).toBe(27);
  });
});
