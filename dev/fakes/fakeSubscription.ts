import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { SubscriptionStatus } from '../../src/domain/entitlement';
import type { Instant } from '../../src/domain/time';
import type { SubscriptionService } from '../../src/services/subscription';
import type { FakeOptions } from './fakeOptions';

export const SUBSCRIPTION_BEHAVIORS = [
  /** The trial converts, and the subscription renews each month. */
  'renews',
  /** Auto-renewal is off, so access ends with the period that the store last reported. */
  'lapses',
  /** The next payment fails, so access ends after the grace period. */
  'gracePeriod',
  'refunded',
  'trialIneligible',
  /** As on Google Play, the status has no dates. */
  'nullExpiry',
  'purchaseCancelled',
  'purchaseRefused',
  /** Ask to Buy: the purchase is approved after `APPROVAL_DELAY_MS`. */
  'purchasePending',
  'noProducts',
  'unreachable',
  'hangs',
] as const;
export type SubscriptionBehavior = (typeof SUBSCRIPTION_BEHAVIORS)[number];

export const APPROVAL_DELAY_MS = millisecondsInMinute;
const TRIAL_DAY_COUNT = 3;
const BILLING_PERIOD_MS = 30 * millisecondsInDay;
const GRACE_PERIOD_MS = 16 * millisecondsInDay;
const INACTIVE_STATUS: SubscriptionStatus = { active: false, trialEndsAt: null, expiresAt: null };

export interface FakeSubscriptionState {
  behavior: SubscriptionBehavior;
  /** The latest purchase. Only the first one has a trial. */
  purchase: { startsAt: Instant; trialEndsAt: Instant | null; expiresAt: Instant } | null;
}

interface FakeSubscription extends SubscriptionService {
  /** Reports a transaction outside `purchaseSubscription`: a renewal, a refund or a replay. */
  emitStatusChange(): void;
}

export function createFakeSubscriptionState(): FakeSubscriptionState {
  return { behavior: SUBSCRIPTION_BEHAVIORS[0], purchase: null };
}

export function createFakeSubscription(
  state: FakeSubscriptionState,
  { clock, onChange }: FakeOptions,
): FakeSubscription {
  const listeners = new Set<() => void>();

  function emitStatusChange(): void {
    listeners.forEach((listener) => listener());
  }

  async function connectToStore(): Promise<void> {
    if (state.behavior === 'unreachable') throw new Error('Store is unreachable');
    if (state.behavior === 'hangs') await new Promise(() => undefined);
  }

  async function fetchProduct(): Promise<{ hasTrial: boolean }> {
    await connectToStore();
    if (state.behavior === 'noProducts') throw new Error('Store returned no products');
    return { hasTrial: state.purchase === null && state.behavior !== 'trialIneligible' };
  }

  function startSubscription(startsAt: Instant, hasTrial: boolean): void {
    const trialEndsAt = hasTrial ? startsAt + TRIAL_DAY_COUNT * millisecondsInDay : null;
    const expiresAt = trialEndsAt ?? startsAt + BILLING_PERIOD_MS;
    state.purchase = { startsAt, trialEndsAt, expiresAt };
    onChange?.();
  }

  function applyRenewals(): void {
    const { behavior, purchase } = state;
    if (!purchase || behavior === 'lapses' || behavior === 'gracePeriod') return;
    while (purchase.expiresAt <= clock.getNow()) {
      purchase.expiresAt += BILLING_PERIOD_MS;
      onChange?.();
    }
  }

  async function getStatus(): Promise<SubscriptionStatus> {
    await connectToStore();
    applyRenewals();
    const { behavior, purchase } = state;
    const now = clock.getNow();
    if (!purchase || now < purchase.startsAt || behavior === 'refunded') return INACTIVE_STATUS;

    const { trialEndsAt } = purchase;
    const expiresAt = purchase.expiresAt + (behavior === 'gracePeriod' ? GRACE_PERIOD_MS : 0);
    if (now >= expiresAt) return INACTIVE_STATUS;
    if (behavior === 'nullExpiry') return { active: true, trialEndsAt: null, expiresAt: null };
    const isInTrial = trialEndsAt !== null && now < trialEndsAt;
    return { active: true, trialEndsAt: isInTrial ? trialEndsAt : null, expiresAt };
  }

  return {
    displayName: 'the App Store',
    async getOffer() {
      const { hasTrial } = await fetchProduct();
      return {
        displayPrice: '$4.99',
        billingPeriod: { count: 1, unit: 'month' },
        trialPeriod: hasTrial ? { count: TRIAL_DAY_COUNT, unit: 'day' } : null,
      };
    },
    async purchaseSubscription() {
      const { hasTrial } = await fetchProduct();
      switch (state.behavior) {
        case 'purchaseCancelled':
          return { outcome: 'cancelled' };
        case 'purchaseRefused':
          return { outcome: 'refused', message: 'Your payment method was declined.' };
        case 'purchasePending':
          startSubscription(clock.getNow() + APPROVAL_DELAY_MS, hasTrial);
          clock.startTimer(emitStatusChange, APPROVAL_DELAY_MS);
          return { outcome: 'pending' };
        default:
          startSubscription(clock.getNow(), hasTrial);
          return { outcome: 'purchased', status: await getStatus() };
      }
    },
    restoreSubscription: getStatus,
    getStatus,
    openManagement: connectToStore,
    addStatusListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitStatusChange,
  };
}
