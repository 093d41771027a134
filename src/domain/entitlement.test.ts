import { expect, it } from 'vitest';
import { HOUR_MS } from '../../test/support/quitHelpers';
import { hasAccess, isRecheckDue } from './entitlement';

const TRIAL = { active: true, checkedAt: 0, trialEndsAt: HOUR_MS, expiresAt: HOUR_MS };

it('keeps access for 72 hours after a check, past the end of the trial', () => {
  expect(hasAccess(TRIAL, 72 * HOUR_MS)).toBe(true);
});

it('locks more than 72 hours after a check', () => {
  expect(hasAccess(TRIAL, 72 * HOUR_MS + 1)).toBe(false);
});

it.each([null, { ...TRIAL, active: false }])('locks for the entitlement %j', (entitlement) => {
  expect(hasAccess(entitlement, 0)).toBe(false);
});

it('is due for a check once the trial has ended', () => {
  expect([isRecheckDue(TRIAL, HOUR_MS - 1), isRecheckDue(TRIAL, HOUR_MS)]).toEqual([false, true]);
});
