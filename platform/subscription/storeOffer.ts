import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type PricingPhaseAndroid,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'expo-iap';
import * as v from 'valibot';
import type { Offer, Period } from '../../src/services/subscription';

interface StoreOffer {
  offer: Offer;
  /** Identifies the offer to Google Play. Null on iOS. */
  offerToken: string | null;
}

const UNIT_BY_ISO_DESIGNATOR: Record<string, Period['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

const PeriodSchema = v.object({
  count: v.pipe(v.number(), v.integer(), v.minValue(1)),
  unit: v.picklist(Object.values(UNIT_BY_ISO_DESIGNATOR)),
});

/** Parses an ISO 8601 `duration` that has one unit, such as `P3D`. */
function parseIsoPeriod(duration: string): Period {
  return v.parse(PeriodSchema, {
    count: Number(duration.slice(1, -1)),
    unit: UNIT_BY_ISO_DESIGNATOR[duration.slice(-1)],
  });
}

async function fetchAppStoreTrial(product: ProductSubscriptionIOS): Promise<Period | null> {
  const groupId = product.subscriptionGroupIdIOS;
  if (product.introductoryPricePaymentModeIOS !== 'free-trial' || !groupId) return null;
  // The product describes the trial even when the user has already used it.
  if (!(await isEligibleForIntroOfferIOS(groupId))) return null;
  return v.parse(PeriodSchema, {
    count: Number(product.introductoryPriceNumberOfPeriodsIOS),
    unit: product.introductoryPriceSubscriptionPeriodIOS,
  });
}

async function fetchAppStoreOffer(product: ProductSubscriptionIOS): Promise<StoreOffer> {
  const offer = {
    displayPrice: product.displayPrice,
    billingPeriod: v.parse(PeriodSchema, {
      count: Number(product.subscriptionPeriodNumberIOS),
      unit: product.subscriptionPeriodUnitIOS,
    }),
    trialPeriod: await fetchAppStoreTrial(product),
  };
  return { offer, offerToken: null };
}

function getPricingPhases(offer: SubscriptionOffer | undefined): PricingPhaseAndroid[] {
  return offer?.pricingPhasesAndroid?.pricingPhaseList ?? [];
}

/** Play lists only the offers that the user is eligible for. Their `type` does not mark a trial. */
function selectPlayOffer({ id, subscriptionOffers }: ProductSubscriptionAndroid): StoreOffer {
  const trialOffer = subscriptionOffers.find(({ paymentMode }) => paymentMode === 'free-trial');
  const basePlanOffer = subscriptionOffers.find((offer) => getPricingPhases(offer).length === 1);
  const selectedOffer = trialOffer ?? basePlanOffer;

  // Phases are in time order: the trial is first, and the recurring price is last.
  const trialPhase = getPricingPhases(trialOffer).at(0);
  const recurringPhase = getPricingPhases(selectedOffer).at(-1);
  if (!recurringPhase || !selectedOffer?.offerTokenAndroid) {
    throw new Error(`Google Play returned no purchasable offer for productId "${id}"`);
  }
  const offer = {
    displayPrice: recurringPhase.formattedPrice,
    billingPeriod: parseIsoPeriod(recurringPhase.billingPeriod),
    trialPeriod: trialPhase ? parseIsoPeriod(trialPhase.billingPeriod) : null,
  };
  return { offer, offerToken: selectedOffer.offerTokenAndroid };
}

export async function fetchStoreOffer(productId: string): Promise<StoreOffer> {
  const products = await fetchProducts({ skus: [productId], type: 'subs' });
  const product = products?.[0];
  if (product?.type !== 'subs') {
    throw new Error(`The store returned no subscription for productId "${productId}"`);
  }
  return product.platform === 'ios' ? fetchAppStoreOffer(product) : selectPlayOffer(product);
}
