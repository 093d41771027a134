import * as Iap from 'expo-iap';
import { EventEmitter } from 'node:events';
import { beforeEach, expect, test, vi } from 'vitest';
import { createSubscriptionService } from './subscription';

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-iap', () => ({
  fetchProducts: vi.fn(),
  finishTransaction: vi.fn(),
  getActiveSubscriptions: vi.fn(async () => []),
  getAvailablePurchases: vi.fn(async () => []),
  initConnection: vi.fn(async () => true),
  purchaseErrorListener: vi.fn(),
  purchaseUpdatedListener: vi.fn(),
  requestPurchase: vi.fn(),
  restorePurchases: vi.fn(),
}));

const PRODUCT = {
  type: 'subs',
  platform: 'ios',
  subscriptionPeriodNumberIOS: '1',
  subscriptionPeriodUnitIOS: 'month',
};
const PURCHASE = {
  id: 't1',
  productId: 'coach',
  purchaseState: 'purchased',
  expirationDateIOS: 2000,
};
const EXPIRED_PURCHASE = { ...PURCHASE, id: 't0', expirationDateIOS: 500 };
const PURCHASED_RESULT = {
  outcome: 'purchased',
  status: { active: true, trialEndsAt: null, expiresAt: 2000 },
};

let storeEvents;
let service;

function addStoreListener(eventName, listener) {
  storeEvents.on(eventName, listener);
  return { remove: () => storeEvents.off(eventName, listener) };
}

function createStoreError(code) {
  return { code, message: 'Store message' };
}

/** Each of `events` is an event name and its payload, emitted after `requestPurchase` resolves. */
function purchaseWithEvents(...events) {
  Iap.requestPurchase.mockImplementation(async () => {
    setImmediate(() => events.forEach((event) => storeEvents.emit(...event)));
    return [];
  });
  return service.purchaseSubscription();
}

beforeEach(() => {
  vi.resetAllMocks();
  storeEvents = new EventEmitter();
  Iap.purchaseUpdatedListener.mockImplementation((listener) =>
    addStoreListener('update', listener),
  );
  Iap.purchaseErrorListener.mockImplementation((listener) => addStoreListener('failure', listener));
  Iap.fetchProducts.mockResolvedValue([PRODUCT]);
  service = createSubscriptionService({ productId: 'coach' }, { getNow: () => 1000 });
});

test('listens for transactions before it connects', async () => {
  await service.getStatus();
  expect(Iap.purchaseUpdatedListener).toHaveBeenCalledBefore(Iap.initConnection);
});

test('a failed connection rejects instead of reporting inactive', async () => {
  Iap.initConnection.mockResolvedValue(false);
  await expect(service.getStatus()).rejects.toThrow('initConnection');
});

test('reconnects only after a failed call', async () => {
  Iap.getActiveSubscriptions.mockRejectedValueOnce(createStoreError('service-disconnected'));
  await expect(service.getStatus()).rejects.toBeDefined();
  await service.getStatus();
  await service.getStatus();
  expect(Iap.initConnection).toHaveBeenCalledTimes(2);
});

test('a purchase succeeds through the listener', async () => {
  expect(await purchaseWithEvents(['update', PURCHASE])).toEqual(PURCHASED_RESULT);
});

test('a purchase succeeds through the return value when no event fires', async () => {
  Iap.requestPurchase.mockResolvedValue(PURCHASE);
  expect(await service.purchaseSubscription()).toEqual(PURCHASED_RESULT);
});

test('finishes a purchased transaction once', async () => {
  await purchaseWithEvents(['update', PURCHASE]);
  expect(Iap.finishTransaction).toHaveBeenCalledExactlyOnceWith({
    purchase: PURCHASE,
    isConsumable: false,
  });
});

test('sends the offer token to Google Play', async () => {
  const offer = {
    offerTokenAndroid: 'token1',
    pricingPhasesAndroid: { pricingPhaseList: [{ billingPeriod: 'P1M' }] },
  };
  Iap.fetchProducts.mockResolvedValue([
    { type: 'subs', platform: 'android', subscriptionOffers: [offer] },
  ]);
  await purchaseWithEvents(['update', PURCHASE]);
  expect(Iap.requestPurchase.mock.lastCall[0].request.google.subscriptionOffers).toEqual([
    { sku: 'coach', offerToken: 'token1' },
  ]);
});

test('a pending payment is pending', async () => {
  expect(await purchaseWithEvents(['update', { ...PURCHASE, purchaseState: 'pending' }])).toEqual({
    outcome: 'pending',
  });
});

test.each([
  ['user-cancelled', { outcome: 'cancelled' }],
  ['deferred-payment', { outcome: 'pending' }],
  ['billing-unavailable', { outcome: 'refused', message: 'Store message' }],
  ['already-owned', { outcome: 'refused', message: 'Store message' }],
])('the error %s gives %j', async (code, expected) => {
  expect(await purchaseWithEvents(['failure', createStoreError(code)])).toEqual(expected);
});

test('already-owned succeeds when the subscription is active', async () => {
  Iap.getActiveSubscriptions.mockResolvedValue([{ isActive: true, expirationDateIOS: 2000 }]);
  expect(await purchaseWithEvents(['failure', createStoreError('already-owned')])).toEqual(
    PURCHASED_RESULT,
  );
});

test('a network error rejects', async () => {
  await expect(
    purchaseWithEvents(['failure', createStoreError('network-error')]),
  ).rejects.toThrow();
});

test('an error that is both emitted and thrown gives one outcome', async () => {
  Iap.requestPurchase.mockImplementation(async () => {
    storeEvents.emit('failure', createStoreError('user-cancelled'));
    throw createStoreError('user-cancelled');
  });
  expect(await service.purchaseSubscription()).toEqual({ outcome: 'cancelled' });
});

test('a failed product query does not end a purchase', async () => {
  expect(
    await purchaseWithEvents(['failure', createStoreError('query-product')], ['update', PURCHASE]),
  ).toEqual(PURCHASED_RESULT);
});

test('a replayed expired transaction does not end a purchase', async () => {
  expect(await purchaseWithEvents(['update', EXPIRED_PURCHASE], ['update', PURCHASE])).toEqual(
    PURCHASED_RESULT,
  );
});

test('a request that returns an expired transaction rejects', async () => {
  Iap.requestPurchase.mockResolvedValue(EXPIRED_PURCHASE);
  await expect(service.purchaseSubscription()).rejects.toThrow();
});

test('concurrent purchase calls share one request', async () => {
  await Promise.all([purchaseWithEvents(['update', PURCHASE]), service.purchaseSubscription()]);
  expect(Iap.requestPurchase).toHaveBeenCalledOnce();
});

test('a later approval notifies status listeners', async () => {
  const listener = vi.fn();
  service.addStatusListener(listener);
  await purchaseWithEvents(['failure', createStoreError('deferred-payment')]);
  storeEvents.emit('update', PURCHASE);
  expect(listener).toHaveBeenCalledOnce();
});

test('restore queries the status afterwards', async () => {
  await service.restoreSubscription();
  expect(Iap.restorePurchases).toHaveBeenCalledBefore(Iap.getActiveSubscriptions);
});

test('a cancelled sign-in during restore returns the current status', async () => {
  Iap.restorePurchases.mockRejectedValue(createStoreError('user-cancelled'));
  expect((await service.restoreSubscription()).active).toBe(false);
});
