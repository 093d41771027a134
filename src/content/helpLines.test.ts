import { describe, expect, it } from 'vitest';

import { EU_REGION_CODES } from '../domain/markets';
import { getHelpLines } from './helpLines';

describe('getHelpLines', () => {
  it.each([
    ['US', ['911', '1-800-222-1222', '988']],
    ['CA', ['911', '1-844-764-7669', '988']],
    ['GB', ['999', '111', '116 123']],
    ['IE', ['112', '01 809 2166', '116 123']],
    ['AU', ['000', '13 11 26', '13 11 14']],
    ['NZ', ['111', '0800 764 766', '1737']],
  ])('returns the emergency, poison and crisis numbers of %s', (regionCode, expected) => {
    const { emergency, poison, crisis } = getHelpLines(regionCode);
    expect([emergency.number, poison[0].number, crisis[0].number]).toEqual(expected);
  });

  it.each(EU_REGION_CODES.filter((code) => code !== 'IE'))('returns only 112 for %s', (code) => {
    expect(getHelpLines(code)).toMatchObject({
      emergency: { number: '112' },
      poison: [],
      crisis: [],
    });
  });

  it.each(['JP', 'BR', '', null])('returns no numbers for the unlisted region %j', (code) => {
    expect(getHelpLines(code)).toEqual({ emergency: null, poison: [], crisis: [] });
  });

  it('ignores case', () => {
    expect(getHelpLines('gb').emergency.number).toBe('999');
  });

  it('states the opening hours of the Irish poison line', () => {
    expect(getHelpLines('IE').poison[0].note).toContain('8 a.m. to 10 p.m.');
  });

  it('directs an overdose in GB to 999', () => {
    expect(getHelpLines('GB').poison[0].note).toContain('For an overdose, call 999');
  });

  it('marks Shout as a text line', () => {
    expect(getHelpLines('GB').crisis.find((line) => line.name === 'Shout').channel).toBe('text');
  });
});
