import type { SubscriptionStatus } from '../domain/entitlement';
import type { Unsubscribe } from './events';

export interface Period {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface Offer {
  /** Formatted by the store, in the store's currency. */
  displayPrice: string;
  billingPeriod: Period;
  /** Null when the user is not eligible for a trial. */
  trialPeriod: Period | null;
}

export type PurchaseResult =
  | { outcome: 'purchased'; status: SubscriptionStatus }
  /** Ask to Buy or a slow payment. Approval arrives later, through the status listener. */
  | { outcome: 'pending' }
  | { outcome: 'cancelled' }
  | { outcome: 'refused'; message: string };

/** The platform's app store. Each call rejects when the store is unreachable, and may hang. */
export interface SubscriptionService {
  /** The name that users know the store by, as it reads after "in": `the App Store`. */
  displayName: string;
  getOffer(): Promise<Offer>;
  purchaseSubscription(): Promise<PurchaseResult>;
  /** Can prompt for sign-in, so it is only called on a tap. */
  restoreSubscription(): Promise<SubscriptionStatus>;
  getStatus(): Promise<SubscriptionStatus>;
  openManagement(): Promise<void>;
  /** Fires for a transaction outside `purchaseSubscription`. The status then needs a check. */
  addStatusListener(listener: () => void): Unsubscribe;
}
