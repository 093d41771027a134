import { describe, expect, it } from 'vitest';
import { QUIZ_ANSWERS } from '../../test/support/builders';
import { computeCrashScore, suggestBedtime } from './crashScore';
import { createTimeOfDay } from './time';

describe('computeCrashScore', () => {
  const answers = {
    ...QUIZ_ANSWERS,
    baselineCans: 4,
    bedtime: createTimeOfDay(2),
    wreckedMornings: 5,
  };

  it('scores 4 cans, the last at 16:00, bed at 02:00 and 5 wrecked mornings', () => {
    expect(computeCrashScore(answers)).toMatchObject({
      score: 78,
      yearlyCost: 3650,
      dailyMg: 640,
      bedtimeMg: expect.closeTo(111, 0),
    });
  });

  it('splits the score into points that add up', () => {
    expect(computeCrashScore(answers).points).toEqual({ cans: 27, sleep: 30, mornings: 21 });
  });

  it.each([
    [9, 22],
    [22, 45],
  ])('scores one can at %i:00 as %i', (hour, expected) => {
    const oneCan = {
      ...QUIZ_ANSWERS,
      baselineCans: 1,
      wreckedMornings: 2,
      lastCanTime: createTimeOfDay(hour),
    };
    expect(computeCrashScore(oneCan).score).toBe(expected);
  });

  it.each([
    [0, 0, 0],
    [20, 7, 100],
  ])('scores %i cans and %i wrecked mornings as %i', (baselineCans, wreckedMornings, expected) => {
    expect(computeCrashScore({ ...answers, baselineCans, wreckedMornings }).score).toBe(expected);
  });
});

describe('suggestBedtime', () => {
  it.each([
    [16, 6, 2],
    [13, 8, 21],
    [19, 8, 3],
  ])('turns %i:00 and %i hours of sleep into %i:00', (hour, sleepHours, expected) => {
    expect(suggestBedtime(createTimeOfDay(hour), sleepHours)).toBe(createTimeOfDay(expected));
  });

  it.each([9, 20])('returns null for a last can at %i:00 and 8 hours of sleep', (hour) => {
    expect(suggestBedtime(createTimeOfDay(hour), 8)).toBeNull();
  });
});
