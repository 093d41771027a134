import {
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  type Purchase,
} from 'expo-iap';
import type { SubscriptionStatus } from '../../src/domain/entitlement';
import type { Instant } from '../../src/domain/time';

const INACTIVE_STATUS: SubscriptionStatus = { active: false, trialEndsAt: null, expiresAt: null };

/** Always false on Android and below iOS 17.2, where the store does not report a trial. */
function isTrial(purchase: Purchase): boolean {
  const offer = 'offerIOS' in purchase ? purchase.offerIOS : null;
  // `paymentMode` is an untyped string, so both `free-trial` and StoreKit's spellings match.
  return /^free.?trial$/i.test(offer?.paymentMode ?? '');
}

export function getPurchaseStatus(purchase: Purchase, now: Instant): SubscriptionStatus {
  const expiresAt = 'expirationDateIOS' in purchase ? (purchase.expirationDateIOS ?? null) : null;
  const isExpired = expiresAt !== null && expiresAt <= now;
  const isRevoked = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  if (purchase.purchaseState !== 'purchased' || isExpired || isRevoked) return INACTIVE_STATUS;
  return { active: true, trialEndsAt: isTrial(purchase) ? expiresAt : null, expiresAt };
}

/** Google Play refunds a purchase that is not finished within three days. Never rejects. */
export async function finishPurchase(purchase: Purchase): Promise<void> {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (purchase.purchaseState !== 'purchased' || isAcknowledged) return;
  try {
    await finishTransaction({ purchase, isConsumable: false });
  } catch {
    // StoreKit replays the transaction at the next launch, and `fetchPlayStatus` retries it.
  }
}

export async function fetchAppStoreStatus(
  productId: string,
  now: Instant,
): Promise<SubscriptionStatus> {
  const subscriptions = await getActiveSubscriptions([productId]);
  const activeSubscription = subscriptions.find(({ isActive }) => isActive);
  if (activeSubscription) {
    const expiresAt = activeSubscription.expirationDateIOS ?? null;
    const purchases = await getAvailablePurchases();
    const purchase = purchases.find(({ id }) => id === activeSubscription.transactionId);
    return {
      active: true,
      trialEndsAt: purchase && isTrial(purchase) ? expiresAt : null,
      expiresAt,
    };
  }

  // `isActive` follows the expiry date alone, but a billing grace period still grants access.
  for (const { renewalInfoIOS } of subscriptions) {
    const gracePeriodEnd = renewalInfoIOS?.gracePeriodExpirationDate ?? 0;
    if (gracePeriodEnd > now) return { active: true, trialEndsAt: null, expiresAt: gracePeriodEnd };
  }
  return INACTIVE_STATUS;
}

/** Also finishes purchases that completed while the app was closed, which Play does not replay. */
export async function fetchPlayStatus(
  productId: string,
  now: Instant,
): Promise<SubscriptionStatus> {
  const allPurchases = await getAvailablePurchases();
  const purchases = allPurchases.filter((purchase) => purchase.productId === productId);
  purchases.forEach((purchase) => void finishPurchase(purchase));
  const statuses = purchases.map((purchase) => getPurchaseStatus(purchase, now));
  return statuses.find(({ active }) => active) ?? INACTIVE_STATUS;
}
