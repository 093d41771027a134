import { isRecheckDue, type SubscriptionStatus } from '../domain/entitlement';
import type { Unsubscribe } from '../services/events';
import type { Offer, PurchaseResult } from '../services/subscription';
import { applyTimeout } from '../services/timeout';
import { commitChanges, type Changes } from './commit';
import type { Runtime } from './runtime';

/** For queries only. A purchase or a restore waits on the user, so it has no timeout. */
const STORE_TIMEOUT_MS = 10_000;

function createEntitlementChanges(runtime: Runtime, status: SubscriptionStatus): Changes {
  const entitlement = { ...status, checkedAt: runtime.services.clock.getNow() };
  return { settings: status.active ? { entitlement, isPaywallPending: false } : { entitlement } };
}

function saveEntitlement(runtime: Runtime, status: SubscriptionStatus): Promise<void> {
  return commitChanges(runtime, createEntitlementChanges(runtime, status));
}

export function fetchOffer({ services }: Runtime): Promise<Offer> {
  return applyTimeout(services.subscription.getOffer(), STORE_TIMEOUT_MS, services.clock);
}

export async function purchaseSubscription(runtime: Runtime): Promise<PurchaseResult> {
  const result = await runtime.services.subscription.purchaseSubscription();
  if (result.outcome === 'purchased') await saveEntitlement(runtime, result.status);
  return result;
}

export async function restoreSubscription(runtime: Runtime): Promise<SubscriptionStatus> {
  const status = await runtime.services.subscription.restoreSubscription();
  await saveEntitlement(runtime, status);
  return status;
}

export function dismissFirstPaywall(runtime: Runtime): Promise<void> {
  return commitChanges(runtime, { settings: { isPaywallPending: false } });
}

/** Checks at launch, on foreground, on reconnect, on a store event and when a deadline passes. */
export function startEntitlementChecks(runtime: Runtime): Unsubscribe {
  const { subscription, events, clock } = runtime.services;
  let pendingCheckCount = 0;
  let latestCheckId = 0;

  async function checkEntitlement(): Promise<void> {
    const entitlementBefore = runtime.state.getState().settings.entitlement;
    latestCheckId += 1;
    const checkId = latestCheckId;
    pendingCheckCount += 1;
    try {
      const status = await applyTimeout(subscription.getStatus(), STORE_TIMEOUT_MS, clock);
      await commitChanges(runtime, ({ settings }) => {
        // A slow reply must not overwrite a later check, or a purchase that finished meanwhile.
        const isStale = checkId !== latestCheckId || settings.entitlement !== entitlementBefore;
        return isStale ? {} : createEntitlementChanges(runtime, status);
      });
    } catch {
      // The saved entitlement stays as it is, including `checkedAt`.
    } finally {
      pendingCheckCount -= 1;
    }
  }

  void checkEntitlement();
  const unsubscribes = [
    subscription.addStatusListener(() => void checkEntitlement()),
    events.addReconnectListener(() => void checkEntitlement()),
    events.addForegroundListener((isForeground) => {
      if (isForeground) void checkEntitlement();
    }),
    runtime.state.subscribe(({ settings, now, privateSettings }, previous) => {
      if (pendingCheckCount > 0 || now === previous.now) return;
      // The chat writes private settings, and a message must not start a store check.
      if (privateSettings !== previous.privateSettings) return;
      if (isRecheckDue(settings.entitlement, now)) void checkEntitlement();
    }),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
