import { fetchProducts, isEligibleForIntroOfferIOS } from 'expo-iap';
import { beforeEach, expect, test, vi } from 'vitest';
import { fetchStoreOffer } from './storeOffer';

vi.mock('expo-iap', () => ({
  fetchProducts: vi.fn(async () => []),
  isEligibleForIntroOfferIOS: vi.fn(async () => true),
}));

const APP_STORE_PRODUCT = {
  platform: 'ios',
  displayPrice: '$4.99',
  subscriptionGroupIdIOS: 'group1',
  subscriptionPeriodNumberIOS: '1',
  subscriptionPeriodUnitIOS: 'month',
  introductoryPricePaymentModeIOS: 'free-trial',
  introductoryPriceNumberOfPeriodsIOS: '3',
  introductoryPriceSubscriptionPeriodIOS: 'day',
};
const TRIAL_PHASE = { billingPeriod: 'P3D', formattedPrice: 'Free', recurrenceMode: 2 };
const RECURRING_PHASE = { billingPeriod: 'P1M', formattedPrice: '$4.99', recurrenceMode: 1 };
const PLAY_BASE_OFFER = {
  type: 'introductory',
  paymentMode: 'pay-as-you-go',
  offerTokenAndroid: 'baseToken',
  pricingPhasesAndroid: { pricingPhaseList: [RECURRING_PHASE] },
};
const PLAY_TRIAL_OFFER = {
  type: 'promotional',
  paymentMode: 'free-trial',
  offerTokenAndroid: 'trialToken',
  pricingPhasesAndroid: { pricingPhaseList: [TRIAL_PHASE, RECURRING_PHASE] },
};
const EXPECTED_OFFER = {
  displayPrice: '$4.99',
  billingPeriod: { count: 1, unit: 'month' },
  trialPeriod: { count: 3, unit: 'day' },
};

function fetchOfferFor(product) {
  fetchProducts.mockResolvedValue([{ id: 'coach', type: 'subs', ...product }]);
  return fetchStoreOffer('coach');
}

function fetchPlayOffer(subscriptionOffers) {
  return fetchOfferFor({ platform: 'android', displayPrice: 'Free', subscriptionOffers });
}

beforeEach(() => vi.resetAllMocks());

test('an empty product list rejects', async () => {
  await expect(fetchStoreOffer('coach')).rejects.toThrow('no subscription');
});

test('reads the App Store price, period and trial', async () => {
  expect((await fetchOfferFor(APP_STORE_PRODUCT)).offer).toEqual(EXPECTED_OFFER);
});

test('an ineligible App Store user gets no trial', async () => {
  isEligibleForIntroOfferIOS.mockResolvedValue(false);
  expect((await fetchOfferFor(APP_STORE_PRODUCT)).offer.trialPeriod).toBeNull();
});

test('a paid introductory offer is not a trial', async () => {
  const product = { ...APP_STORE_PRODUCT, introductoryPricePaymentModeIOS: 'pay-up-front' };
  expect((await fetchOfferFor(product)).offer.trialPeriod).toBeNull();
});

test('a product without a billing period rejects', async () => {
  await expect(
    fetchOfferFor({ ...APP_STORE_PRODUCT, subscriptionPeriodUnitIOS: 'empty' }),
  ).rejects.toThrow();
});

test('selects the Play trial by payment mode, with the recurring price', async () => {
  expect(await fetchPlayOffer([PLAY_BASE_OFFER, PLAY_TRIAL_OFFER])).toEqual({
    offer: EXPECTED_OFFER,
    offerToken: 'trialToken',
  });
});

test('selects the Play base plan when no trial is listed', async () => {
  expect(await fetchPlayOffer([PLAY_BASE_OFFER])).toEqual({
    offer: { ...EXPECTED_OFFER, trialPeriod: null },
    offerToken: 'baseToken',
  });
});

test('a Play product without offers rejects', async () => {
  await expect(fetchPlayOffer([])).rejects.toThrow('no purchasable offer');
});
