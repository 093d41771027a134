import { useEffect, useState } from 'react';
import type { Offer } from '../../services/subscription';
import {
  fetchOffer,
  purchaseSubscription,
  restoreSubscription,
} from '../../state/subscriptionActions';
import type { MessageProps } from '../../ui/Message';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useRuntime } from '../hooks/useRuntime';

export const STORE_UNAVAILABLE = 'Store unavailable, try again';
const NO_MESSAGE: MessageProps = { text: null };

interface Paywall {
  /** Null while it loads, and when the store is unreachable. */
  offer: Offer | null;
  isBusy: boolean;
  message: MessageProps;
  reloadOffer(): void;
  startPurchase(): void;
  restorePurchase(): void;
}

export function usePaywall(): Paywall {
  const runtime = useRuntime();
  const [offer, setOffer] = useState<Offer | null>(null);
  const [message, setMessage] = useState(NO_MESSAGE);
  const storeCall = useAsyncAction(async (callStore: () => Promise<MessageProps | void>) => {
    setMessage(NO_MESSAGE);
    setMessage((await callStore()) ?? NO_MESSAGE);
  }, STORE_UNAVAILABLE);

  useEffect(() => {
    fetchOffer(runtime).then(setOffer, () => setMessage({ text: STORE_UNAVAILABLE }));
  }, [runtime]);

  async function requestPurchase(): Promise<MessageProps> {
    const result = await purchaseSubscription(runtime);
    if (result.outcome === 'refused') return { text: result.message };
    if (result.outcome !== 'pending') return NO_MESSAGE;
    return { tone: 'info', text: 'Your purchase is pending. It unlocks once it is approved.' };
  }

  async function requestRestore(): Promise<MessageProps> {
    const { active } = await restoreSubscription(runtime);
    return active ? NO_MESSAGE : { tone: 'info', text: 'No active subscription was found.' };
  }

  const shownMessage = storeCall.error ? { text: storeCall.error } : message;
  return {
    offer,
    isBusy: storeCall.isPending || (offer === null && !shownMessage.text),
    message: shownMessage,
    reloadOffer: () => storeCall.runAction(() => fetchOffer(runtime).then(setOffer)),
    startPurchase: () => storeCall.runAction(requestPurchase),
    restorePurchase: () => storeCall.runAction(requestRestore),
  };
}
