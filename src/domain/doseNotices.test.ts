import { describe, expect, it } from 'vitest';
import { buildLog, getInstant } from '../../test/support/builders';
import { findDoseNotice } from './doseNotices';

describe.each([
  [[], 400],
  [['heart'], 400],
  [['pregnant'], 200],
  [['minor'], 100],
  [['pregnant', 'minor'], 100],
] as const)('with the health flags %j', (healthFlags, limitMg) => {
  it(`gives no notice at ${limitMg} mg`, () => {
    expect(findDoseNotice([], limitMg, healthFlags, 0)).toBeNull();
  });

  it(`gives the daily notice over ${limitMg} mg`, () => {
    expect(findDoseNotice([], limitMg + 1, healthFlags, 0)).toMatchObject({
      level: 'daily',
      limitMg,
    });
  });
});

describe('after 500 mg at 22:00 and 500 mg after midnight', () => {
  it.each([
    ['acute', '01:00', '01:00'],
    ['acute', '01:00', '07:00'],
    ['daily', '01:00', '07:01'],
    ['daily', '01:01', '01:01'],
  ])('gives the %s notice for a second dose at %s, read at %s', (expected, doseTime, time) => {
    const logs = [getInstant(1, '22:00'), getInstant(2, doseTime)].map((instant) =>
      buildLog(instant, 2, { caffeineMg: 250 }),
    );
    expect(findDoseNotice(logs, 500, [], getInstant(2, time))?.level).toBe(expected);
  });
});
