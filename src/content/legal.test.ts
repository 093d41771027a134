import { describe, expect, it } from 'vitest';

import { PRIVACY_POLICY, TERMS_OF_USE } from './legal';

const getText = ({ sections }) =>
  sections.map(({ heading, body }) => `${heading} ${body}`).join(' ');

describe('PRIVACY_POLICY', () => {
  it.each([
    'no account, no servers, no analytics',
    "device's own system backup",
    'never synced or exported',
    'reads nothing from your health data',
    'does not cancel your subscription',
  ])('discloses: %s', (expected) => {
    expect(getText(PRIVACY_POLICY)).toContain(expected);
  });
});

describe('TERMS_OF_USE', () => {
  it.each([
    'Not medical advice',
    'written character',
    '3-day free trial',
    'renews automatically',
    'Cancel under Subscriptions',
  ])('discloses: %s', (expected) => {
    expect(getText(TERMS_OF_USE)).toContain(expected);
  });
});

describe.each([PRIVACY_POLICY, TERMS_OF_USE])('$title', ({ sections }) => {
  it('has unique section headings', () => {
    expect(new Set(sections.map((section) => section.heading)).size).toBe(sections.length);
  });
});
