import { isRecheckDue, type SubscriptionStatus } from '../domain/entitlement';
import type { Unsubscribe } from '../services/events';
import type { Offer, PurchaseResult } from '../services/subscription';
import { applyTimeout } from '../services/timeout';
import { commitChanges } from './commit';
import type { Runtime } from './runtime';

/** For queries only. A purchase or a restore waits on the user, so it has no timeout. */
const STORE_TIMEOUT_MS = 10_000;

function saveEntitlement(runtime: Runtime, status: SubscriptionStatus): Promise<void> {
  const entitlement = { ...status, checkedAt: runtime.services.clock.getNow() };
  return commitChanges(runtime, {
    settings: status.active ? { entitlement, isPaywallPending: false } : { entitlement },
  });
}

export function fetchOffer({ services }: Runtime): Promise<Offer> {
  return applyTimeout(services.subscription.getOffer(), STORE_TIMEOUT_MS, services.clock);
}

export async function purchaseSubscription(runtime: Runtime): Promise<PurchaseResult> {
  const result = await runtime.services.subscription.purchase();
  if (result.outcome === 'purchased') await saveEntitlement(runtime, result.status);
  return result;
}

export async function restoreSubscription(runtime: Runtime): Promise<SubscriptionStatus> {
  const status = await runtime.services.subscription.restore();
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

  async function checkEntitlement(): Promise<void> {
    const entitlementBefore = runtime.state.getState().settings.entitlement;
    pendingCheckCount += 1;
    try {
      const status = await applyTimeout(subscription.getStatus(), STORE_TIMEOUT_MS, clock);
      // A slow "inactive" must not overwrite a purchase that finished in the meantime.
      const isStale = runtime.state.getState().settings.entitlement !== entitlementBefore;
      if (status.active || !isStale) await saveEntitlement(runtime, status);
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
      // The chat writes private settings, and a message must not start a store check.
      if (pendingCheckCount > 0 || privateSettings !== previous.privateSettings) return;
      if (isRecheckDue(settings.entitlement, now)) void checkEntitlement();
    }),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
