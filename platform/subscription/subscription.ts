import {
  deepLinkToSubscriptions,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { SubscriptionStatus } from '../../src/domain/entitlement';
import type { Clock } from '../../src/services/clock';
import type { PurchaseResult, SubscriptionService } from '../../src/services/subscription';
import { fetchStoreOffer } from './storeOffer';
import { convertPurchaseError, hasErrorCode, purchaseOffer } from './storePurchase';
import { fetchAppStoreStatus, fetchPlayStatus, finishPurchase } from './storeStatus';

interface StoreConfig {
  productId: string;
  androidPackage: string;
}

export function createSubscriptionService(
  { productId, androidPackage }: StoreConfig,
  clock: Clock,
): SubscriptionService {
  const isAppStore = Platform.OS === 'ios';
  const statusListeners = new Set<() => void>();
  let isConnected = false;
  let purchaseInProgress: Promise<PurchaseResult> | null = null;

  // Attached before `initConnection`, which replays unfinished transactions.
  purchaseUpdatedListener((purchase) => {
    if (purchase.productId !== productId) return;
    void finishPurchase(purchase);
    if (!purchaseInProgress) statusListeners.forEach((listener) => listener());
  });

  async function callStore<Value>(operation: () => Promise<Value>): Promise<Value> {
    try {
      if (!isConnected) isConnected = await initConnection();
      if (!isConnected) throw new Error('initConnection returned false');
      return await operation();
    } catch (error) {
      // Play can drop the connection at any time, so the next call reconnects.
      isConnected = false;
      throw error;
    }
  }

  function getStatus(): Promise<SubscriptionStatus> {
    const fetchStatus = isAppStore ? fetchAppStoreStatus : fetchPlayStatus;
    return callStore(() => fetchStatus(productId, clock.getNow()));
  }

  async function runPurchase(): Promise<PurchaseResult> {
    const { offerToken } = await callStore(() => fetchStoreOffer(productId));
    try {
      return await callStore(() => purchaseOffer(productId, offerToken, clock));
    } catch (error) {
      if (hasErrorCode(error, ['already-owned', 'duplicate-purchase'])) {
        const status = await getStatus();
        if (status.active) return { outcome: 'purchased', status };
      }
      return convertPurchaseError(error);
    }
  }

  return {
    displayName: isAppStore ? 'the App Store' : 'Google Play',
    getStatus,
    async getOffer() {
      const { offer } = await callStore(() => fetchStoreOffer(productId));
      return offer;
    },
    purchaseSubscription() {
      purchaseInProgress ??= runPurchase().finally(() => {
        purchaseInProgress = null;
      });
      return purchaseInProgress;
    },
    async restoreSubscription() {
      try {
        await callStore(() => restorePurchases());
      } catch (error) {
        if (!hasErrorCode(error, ['user-cancelled'])) throw error;
      }
      return getStatus();
    },
    openManagement: () =>
      deepLinkToSubscriptions({ skuAndroid: productId, packageNameAndroid: androidPackage }),
    addStatusListener(listener) {
      statusListeners.add(listener);
      return () => statusListeners.delete(listener);
    },
  };
}
