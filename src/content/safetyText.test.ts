import { describe, expect, it } from 'vitest';

import { DROWSY_DRIVING_WARNING, HEALTH_FLAG_TEXT, WARNING_SIGNS } from './safetyText';

describe('WARNING_SIGNS', () => {
  it('starts with chest pain as an emergency', () => {
    expect(WARNING_SIGNS[0]).toEqual({
      sign: expect.stringContaining('Chest pain'),
      action: expect.stringContaining('emergency number now'),
    });
  });

  it('contains no region-specific phone number', () => {
    expect(WARNING_SIGNS.filter(({ action }) => /\d/.test(action))).toEqual([]);
  });
});

describe('HEALTH_FLAG_TEXT', () => {
  it.each([
    ['pregnant', 'at most 200 mg'],
    ['minor', 'no energy drinks at all'],
    ['heart', 'Ask your doctor'],
    ['medication', 'prescriber before a sudden stop'],
  ])('includes in the %s advice: %s', (flag, expected) => {
    expect(HEALTH_FLAG_TEXT[flag].advice).toContain(expected);
  });
});

describe('DROWSY_DRIVING_WARNING', () => {
  it('tells a sleepy user not to drive', () => {
    expect(DROWSY_DRIVING_WARNING).toContain('do not drive');
  });
});
