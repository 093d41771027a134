import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { getInstant, TEST_FORMATTER } from '../../test/support/builders';
import { computeLoad, predictCrash } from './caffeine';
import { DEFAULT_HALF_LIFE_HOURS } from './profile';

function buildDose(time: string, caffeineMg: number) {
  return { loggedAt: getInstant(1, time), caffeineMg };
}

describe('computeLoad', () => {
  it('halves a 160 mg dose in 5 hours', () => {
    expect(computeLoad([buildDose('08:00', 160)], getInstant(1, '13:00'), 5)).toBeCloseTo(80);
  });

  it('sums doses at the given half-life', () => {
    const doses = [buildDose('08:00', 160), buildDose('11:00', 100)];
    expect(computeLoad(doses, getInstant(1, '11:00'), 3)).toBeCloseTo(180);
  });

  it('ignores a dose in the future', () => {
    expect(computeLoad([buildDose('08:01', 160)], getInstant(1, '08:00'), 5)).toBe(0);
  });

  // Group-mean plasma levels in mg/L by hour after the dose, digitized from the papers by the Open
  // Systems Pharmacology project (Database for observed data). Both peak at 1 hour.
  it.each([
    [
      'Darwish 2008',
      {
        1: 4.918,
        2: 4.432,
        3: 3.831,
        4: 3.453,
        6: 2.69,
        9: 1.888,
        12: 1.271,
        18: 0.681,
        24: 0.414,
      },
    ],
    ['Culm-Merdek 2005', { 1: 5.171, 2: 4.547, 3: 3.924, 4: 3.554, 6: 2.526, 8: 1.954, 24: 0.269 }],
  ])('is within 6 percentage points of %s from 1 to 24 hours', (_, levelsByHour) => {
    const computeLoadAtHour = (hour: number) =>
      computeLoad(
        [{ loggedAt: 0, caffeineMg: 200 }],
        hour * millisecondsInHour,
        DEFAULT_HALF_LIFE_HOURS,
      );
    const errors = Object.entries(levelsByHour).map(([hour, level]) =>
      Math.abs(computeLoadAtHour(Number(hour)) / computeLoadAtHour(1) - level / levelsByHour[1]),
    );
    expect(Math.max(...errors)).toBeLessThanOrEqual(0.06);
  });
});

describe('predictCrash', () => {
  it.each([
    ['one can', [buildDose('08:00', 160)], '13:00'],
    ['a peak of exactly 80 mg', [buildDose('08:00', 80)], '13:00'],
    ['a small dose before the crash', [buildDose('08:00', 100), buildDose('12:00', 10)], '14:09'],
    ['a second dose of 40 mg', [buildDose('08:00', 160), buildDose('12:00', 40)], '17:00'],
    [
      'a small dose that exceeds the peak',
      [buildDose('08:00', 100), buildDose('09:00', 30)],
      '14:00',
    ],
    ['a second dose in the future', [buildDose('08:00', 160), buildDose('12:30', 160)], '13:00'],
  ])('times the crash for %s', (_, doses, expected) => {
    const crash = predictCrash(doses, getInstant(1, '12:00'), 5);
    expect(crash.status === 'upcoming' && TEST_FORMATTER.formatTime(crash.crashAt)).toBe(expected);
  });

  it.each([
    ['noLoad', 'no doses', []],
    ['noLoad', 'a load under 1 mg', [buildDose('00:00', 5)]],
    ['lowPeak', 'a peak under 80 mg', [buildDose('14:00', 79)]],
    ['passed', 'a decaf after the crash', [buildDose('08:00', 100), buildDose('14:00', 15)]],
  ])('returns %s for %s', (expected, _, doses) => {
    expect(predictCrash(doses, getInstant(1, '14:00'), 5).status).toBe(expected);
  });
});
