import { finishTransaction, getActiveSubscriptions, getAvailablePurchases } from 'expo-iap';
import { beforeEach, expect, test, vi } from 'vitest';
import { fetchAppStoreStatus, fetchPlayStatus, getPurchaseStatus } from './storeStatus';

vi.mock('expo-iap', () => ({
  finishTransaction: vi.fn(),
  getActiveSubscriptions: vi.fn(async () => []),
  getAvailablePurchases: vi.fn(async () => []),
}));

const NOW = 1000;
const ACTIVE_SUBSCRIPTION = { isActive: true, transactionId: 't1', expirationDateIOS: 2000 };

function getAppStoreStatus(subscription) {
  getActiveSubscriptions.mockResolvedValue([subscription]);
  return fetchAppStoreStatus('coach', NOW);
}

function getGracePeriodStatus(gracePeriodExpirationDate) {
  return getAppStoreStatus({
    isActive: false,
    expirationDateIOS: 500,
    renewalInfoIOS: { gracePeriodExpirationDate },
  });
}

function getPlayStatus(overrides) {
  const purchase = { productId: 'coach', purchaseState: 'purchased', isAcknowledgedAndroid: false };
  getAvailablePurchases.mockResolvedValue([{ ...purchase, ...overrides }]);
  return fetchPlayStatus('coach', NOW);
}

beforeEach(() => vi.resetAllMocks());

test('no App Store subscription is inactive', async () => {
  expect((await fetchAppStoreStatus('coach', NOW)).active).toBe(false);
});

test('a paid App Store period has no trial end', async () => {
  getAvailablePurchases.mockResolvedValue([{ id: 't1', offerIOS: null }]);
  expect(await getAppStoreStatus(ACTIVE_SUBSCRIPTION)).toEqual({
    active: true,
    trialEndsAt: null,
    expiresAt: 2000,
  });
});

test.each(['free-trial', 'FREE_TRIAL'])(
  'the payment mode %s sets the trial end',
  async (paymentMode) => {
    getAvailablePurchases.mockResolvedValue([
      { id: 't1', offerIOS: { type: 'introductory', paymentMode } },
    ]);
    expect((await getAppStoreStatus(ACTIVE_SUBSCRIPTION)).trialEndsAt).toBe(2000);
  },
);

test('a grace period is active until it ends', async () => {
  expect(await getGracePeriodStatus(3000)).toEqual({
    active: true,
    trialEndsAt: null,
    expiresAt: 3000,
  });
});

test('an ended grace period is inactive', async () => {
  expect((await getGracePeriodStatus(NOW)).active).toBe(false);
});

test('a refunded purchase is inactive', () => {
  const purchase = { purchaseState: 'purchased', expirationDateIOS: 2000, revocationDateIOS: 900 };
  expect(getPurchaseStatus(purchase, NOW).active).toBe(false);
});

test('a Play purchase is active without an expiry', async () => {
  expect(await getPlayStatus()).toEqual({ active: true, trialEndsAt: null, expiresAt: null });
});

test.each([{ purchaseState: 'pending' }, { productId: 'other' }])(
  'a Play purchase with %j is inactive',
  async (overrides) => {
    expect((await getPlayStatus(overrides)).active).toBe(false);
  },
);

test('a status check finishes an unacknowledged Play purchase', async () => {
  await getPlayStatus();
  expect(finishTransaction).toHaveBeenCalledWith(expect.objectContaining({ isConsumable: false }));
});

test.each([{ purchaseState: 'pending' }, { isAcknowledgedAndroid: true }])(
  'a Play purchase with %j is not finished',
  async (overrides) => {
    await getPlayStatus(overrides);
    expect(finishTransaction).not.toHaveBeenCalled();
  },
);

test('a failed acknowledgement does not remove access', async () => {
  finishTransaction.mockRejectedValue(new Error('offline'));
  expect((await getPlayStatus()).active).toBe(true);
});
