import { millisecondsInHour } from 'date-fns/constants';
import { expect, it } from 'vitest';
import { hasAccess, isRecheckDue } from './entitlement';

const TRIAL = {
  active: true,
  checkedAt: 0,
  trialEndsAt: millisecondsInHour,
  expiresAt: millisecondsInHour,
};

it('keeps access for 72 hours after a check, past the end of the trial', () => {
  expect(hasAccess(TRIAL, 72 * millisecondsInHour)).toBe(true);
});

it('locks more than 72 hours after a check', () => {
  expect(hasAccess(TRIAL, 72 * millisecondsInHour + 1)).toBe(false);
});

it.each([null, { ...TRIAL, active: false }])('locks for the entitlement %j', (entitlement) => {
  expect(hasAccess(entitlement, 0)).toBe(false);
});

it('is due for a check once the trial has ended', () => {
  expect([
    isRecheckDue(TRIAL, millisecondsInHour - 1),
    isRecheckDue(TRIAL, millisecondsInHour),
  ]).toEqual([false, true]);
});
