import { expect, test } from 'vitest';
import { RETRY_AFTER_SECONDS } from '../../dev/fakes/fakeCloud';
import { saveManyLogs } from '../../test/support/backupHelpers';
import { createSyncedDevice, syncDevices } from '../../test/support/syncHelpers';
import { logUsualDrink } from './logActions';

test.each([
  ['offline', 'offline'],
  ['lostReplies', 'offline'],
  ['noAccount', 'noAccount'],
  ['restricted', 'restricted'],
  ['temporarilyUnavailable', 'accountUnavailable'],
  ['couldNotDetermine', 'accountUnavailable'],
  ['notAuthenticated', 'accountUnavailable'],
  ['throttled', 'throttled'],
  ['quotaExceeded', 'quotaExceeded'],
  ['misconfigured', 'configuration'],
  ['recordFailures', 'unknown'],
] as const)('%s shows as %s, and keeps the log queued', async (behavior, problem) => {
  const device = await createSyncedDevice();
  device.cloud.behavior = behavior;
  const log = await logUsualDrink(device.runtime, 1);
  await syncDevices(device);
  expect(device.getState().cloudStatus).toEqual({ type: 'failed', problem, pendingChangeCount: 1 });
  expect(device.listLogs()).toEqual([log]);
});

test('sync stays failed until the retry-after has passed, then recovers by itself', async () => {
  const device = await createSyncedDevice();
  device.cloud.behavior = 'throttled';
  await syncDevices(device);
  device.cloud.behavior = 'online';
  await device.clock.advanceBy(RETRY_AFTER_SECONDS * 1000 - 1);
  await syncDevices(device);
  expect(device.getState().cloudStatus.type).toBe('failed');
  await device.clock.advanceBy(1);
  expect(device.getState().cloudStatus.type).toBe('synced');
});

test('a large push reports its progress by batch', async () => {
  const device = await createSyncedDevice();
  await saveManyLogs(device, 900);
  const progressTexts = new Set();
  device.runtime.state.subscribe(({ cloudStatus }) => {
    if (cloudStatus.type !== 'syncing' || cloudStatus.progress.phase !== 'push') return;
    progressTexts.add(`${cloudStatus.progress.completedCount}/${cloudStatus.progress.totalCount}`);
  });
  await syncDevices(device);
  expect([...progressTexts]).toEqual(['0/900', '400/900', '800/900']);
});
