import {
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type ErrorCode,
  type Purchase,
} from 'expo-iap';
import * as v from 'valibot';
import type { Clock } from '../../src/services/clock';
import type { PurchaseResult } from '../../src/services/subscription';
import { getPurchaseStatus } from './storeStatus';

type StoreErrorCode = `${ErrorCode}`;

/** Errors from the listener are plain objects, not `Error` instances. */
const StoreErrorSchema = v.object({ code: v.string(), message: v.string() });

const STORE_UNAVAILABLE_CODES: StoreErrorCode[] = [
  'connection-closed',
  'init-connection',
  'network-error',
  'not-prepared',
  'query-product',
  'remote-error',
  'service-disconnected',
  'service-error',
  'service-timeout',
  'sku-not-found',
];

export function hasErrorCode(error: unknown, codes: StoreErrorCode[]): boolean {
  return v.is(StoreErrorSchema, error) && codes.some((code) => code === error.code);
}

/** Throws when `error` means that the store is unavailable. */
export function convertPurchaseError(error: unknown): PurchaseResult {
  if (hasErrorCode(error, ['user-cancelled'])) return { outcome: 'cancelled' };
  // iOS reports Ask to Buy as the error `deferred-payment`.
  if (hasErrorCode(error, ['deferred-payment', 'pending'])) return { outcome: 'pending' };
  if (!v.is(StoreErrorSchema, error) || hasErrorCode(error, STORE_UNAVAILABLE_CODES)) {
    throw new Error('The store did not complete the purchase request', { cause: error });
  }
  return { outcome: 'refused', message: error.message };
}

/** The outcome can arrive through a listener, the request's promise or both. The first one wins. */
function requestTransaction(
  productId: string,
  offerToken: string | null,
  clock: Clock,
): Promise<Purchase> {
  const request = {
    apple: { sku: productId },
    google: {
      skus: [productId],
      subscriptionOffers: offerToken ? [{ sku: productId, offerToken }] : [],
    },
  };
  const listeners: { remove(): void }[] = [];

  return new Promise<Purchase>((resolve, reject) => {
    listeners.push(
      purchaseUpdatedListener((purchase) => {
        if (purchase.productId !== productId) return;
        // StoreKit can replay an expired transaction while the payment sheet is open.
        const { active } = getPurchaseStatus(purchase, clock.getNow());
        if (active || purchase.purchaseState === 'pending') resolve(purchase);
      }),
      purchaseErrorListener((error) => {
        // iOS also sends the failure of an unrelated `fetchProducts` call to this listener.
        if (!hasErrorCode(error, ['query-product'])) reject(error);
      }),
    );
    requestPurchase({ type: 'subs', request }).then((result) => {
      // expo-iap sends no event for a transaction that it has already delivered once.
      const purchase = Array.isArray(result) ? result[0] : result;
      if (purchase) resolve(purchase);
    }, reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

/** Shows the payment sheet. Rejects with the store's own error, also when the user cancels. */
export async function purchaseOffer(
  productId: string,
  offerToken: string | null,
  clock: Clock,
): Promise<PurchaseResult> {
  const purchase = await requestTransaction(productId, offerToken, clock);
  if (purchase.purchaseState === 'pending') return { outcome: 'pending' };
  const status = getPurchaseStatus(purchase, clock.getNow());
  if (!status.active) throw new Error(`The store returned inactive transaction "${purchase.id}"`);
  return { outcome: 'purchased', status };
}
