import { millisecondsInDay } from 'date-fns/constants';
import type { Instant } from './time';

export const FREE_LESSON_COUNT = 3;
const ENTITLEMENT_TTL_MS = 3 * millisecondsInDay;
const RECHECK_INTERVAL_MS = millisecondsInDay;

export interface SubscriptionStatus {
  /** True during a trial, a paid period and a billing grace period. */
  active: boolean;
  trialEndsAt: Instant | null;
  /** Always null on Google Play, which does not report it. */
  expiresAt: Instant | null;
}

export interface Entitlement extends SubscriptionStatus {
  /** The time of the last successful check. */
  checkedAt: Instant;
}

/** A passed trial end or expiry does not lock by itself, since the store may have renewed. */
export function hasAccess(entitlement: Entitlement | null, now: Instant): boolean {
  return entitlement?.active === true && now - entitlement.checkedAt <= ENTITLEMENT_TTL_MS;
}

export function isRecheckDue(entitlement: Entitlement | null, now: Instant): boolean {
  if (!entitlement?.active) return false;
  const { checkedAt, trialEndsAt, expiresAt } = entitlement;
  return [trialEndsAt, expiresAt, checkedAt + RECHECK_INTERVAL_MS].some(
    (deadline) => deadline !== null && checkedAt < deadline && deadline <= now,
  );
}
