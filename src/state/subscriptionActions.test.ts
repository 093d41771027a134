import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { expect, test, vi } from 'vitest';
import { APPROVAL_DELAY_MS } from '../../dev/fakes/fakeSubscription';
import { getInstant } from '../../test/support/builders';
import { createTestDevice, type TestDevice } from '../../test/support/testDevice';
import { hasAccess } from '../domain/entitlement';
import { sendMessage } from './chatActions';
import {
  dismissFirstPaywall,
  fetchOffer,
  purchaseSubscription,
  restoreSubscription,
} from './subscriptionActions';

const PURCHASED_AT = getInstant(1, '08:00');
const TRIAL_ENDS_AT = getInstant(4, '08:00');

async function createPaywallDevice() {
  const device = await createTestDevice({ now: PURCHASED_AT });
  await device.startQuit();
  return device;
}

async function createTrialDevice() {
  const device = await createPaywallDevice();
  await purchaseSubscription(device.runtime);
  return device;
}

function isUnlocked(device: TestDevice) {
  const { settings, now } = device.getState();
  return hasAccess(settings.entitlement, now);
}

test('a purchase starts the 3-day trial and leaves the paywall', async () => {
  const device = await createTrialDevice();
  expect(device.getState().settings).toMatchObject({
    entitlement: { active: true, trialEndsAt: TRIAL_ENDS_AT, checkedAt: PURCHASED_AT },
    isPaywallPending: false,
  });
});

test('the trial is offered only once', async () => {
  const device = await createPaywallDevice();
  expect((await fetchOffer(device.runtime)).trialPeriod).toEqual({ count: 3, unit: 'day' });
  await purchaseSubscription(device.runtime);
  expect((await fetchOffer(device.runtime)).trialPeriod).toBeNull();
});

test('continuing without subscribing keeps the quit, on the free tier', async () => {
  const device = await createPaywallDevice();
  await dismissFirstPaywall(device.runtime);
  expect(device.getState()).toMatchObject({
    quit: expect.anything(),
    settings: { isPaywallPending: false },
  });
  expect(isUnlocked(device)).toBe(false);
});

test.each(['purchaseCancelled', 'purchaseRefused', 'purchasePending'] as const)(
  '%s changes nothing',
  async (behavior) => {
    const device = await createPaywallDevice();
    const { settings } = device.getState();
    device.subscription.behavior = behavior;
    await purchaseSubscription(device.runtime);
    expect(device.getState().settings).toBe(settings);
  },
);

test('a pending purchase unlocks when it is approved', async () => {
  const device = await createPaywallDevice();
  device.subscription.behavior = 'purchasePending';
  await purchaseSubscription(device.runtime);
  await device.clock.advanceBy(APPROVAL_DELAY_MS);
  expect(isUnlocked(device)).toBe(true);
});

test('restore unlocks a subscription from another device', async () => {
  const device = await createPaywallDevice();
  device.subscription.purchase = (await createTrialDevice()).subscription.purchase;
  await restoreSubscription(device.runtime);
  expect(isUnlocked(device)).toBe(true);
});

test.each(['unreachable', 'noProducts', 'hangs'] as const)(
  'fetchOffer rejects on %s',
  async (behavior) => {
    const device = await createPaywallDevice();
    device.subscription.behavior = behavior;
    const [result] = await Promise.allSettled([
      fetchOffer(device.runtime),
      device.clock.advanceBy(millisecondsInMinute),
    ]);
    expect(result.status).toBe('rejected');
  },
);

test.each(['unreachable', 'hangs'] as const)(
  'on %s, access lasts 72 hours from the last good check',
  async (behavior) => {
    const device = await createTrialDevice();
    device.subscription.behavior = behavior;
    await device.resumeApp(PURCHASED_AT + 72 * millisecondsInHour);
    expect(isUnlocked(device)).toBe(true);
    await device.clock.advanceBy(millisecondsInMinute);
    expect(isUnlocked(device)).toBe(false);
    expect(device.getState().settings.entitlement?.checkedAt).toBe(PURCHASED_AT);
  },
);

test.each([
  ['renews', true],
  ['gracePeriod', true],
  ['lapses', false],
] as const)(
  'the end of the trial triggers a check: on %s, active is %s',
  async (behavior, active) => {
    const device = await createTrialDevice();
    device.subscription.behavior = behavior;
    await device.resumeApp(TRIAL_ENDS_AT - millisecondsInMinute);
    await device.clock.advanceBy(millisecondsInMinute);
    expect(device.getState().settings.entitlement).toMatchObject({
      active,
      checkedAt: TRIAL_ENDS_AT,
    });
  },
);

test.each([
  ['refunded', false],
  ['nullExpiry', true],
] as const)('on %s, the next foreground sets access to %s', async (behavior, expected) => {
  const device = await createTrialDevice();
  device.subscription.behavior = behavior;
  await device.resumeApp();
  expect(isUnlocked(device)).toBe(expected);
});

test('a slow check does not overwrite a purchase that is still being saved', async () => {
  const device = await createPaywallDevice();
  const { subscription } = device.runtime.services;
  const inactiveStatus = await subscription.getStatus();
  vi.spyOn(subscription, 'getStatus').mockResolvedValue(inactiveStatus);
  const releaseCommits = await device.runtime.commitMutex.acquire();
  void purchaseSubscription(device.runtime);
  await device.resumeApp();
  releaseCommits();
  await device.clock.flushTasks();
  expect(isUnlocked(device)).toBe(true);
});

test('a chat message starts no store check, even when one is due', async () => {
  const device = await createTrialDevice();
  const getStatus = vi.spyOn(device.runtime.services.subscription, 'getStatus');
  device.clock.setNow(getInstant(3));
  await sendMessage(device.runtime, { text: 'I have chest pain' });
  await device.clock.flushTasks();
  expect(getStatus).not.toHaveBeenCalled();
});
