import { expect, test } from 'vitest';
import {
  countCloudLogs,
  createSyncedDevice,
  createSyncedPair,
  enableCloudSync,
  getCloudZone,
  syncDevices,
} from '../../test/support/syncHelpers';
import { createTestDevice } from '../../test/support/testDevice';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { SYNC_DELAY_MS } from '../sync/syncWorker';
import { EMPTY_STORED_STATE } from './appState';
import { exportBackup } from './backupActions';
import { sendMessage } from './chatActions';
import { INITIAL_CHAT_STATE } from './chatState';
import { restoreFromCloud, syncCloudNow } from './cloudActions';
import { deleteAllData, deleteDeviceData } from './deleteActions';
import { setHealthSyncEnabled } from './healthActions';
import { logUsualDrink } from './logActions';
import { setHealthFlags } from './profileActions';
import { setDailyRemindersEnabled } from './reminderActions';
import { purchaseSubscription } from './subscriptionActions';

async function createPopulatedDevice() {
  const device = await createSyncedDevice();
  const { runtime } = device;
  await purchaseSubscription(runtime);
  await setHealthSyncEnabled(runtime, true);
  await setDailyRemindersEnabled(runtime, true);
  await setHealthFlags(runtime, ['pregnant']);
  await logUsualDrink(runtime, 1);
  await sendMessage(runtime, { text: 'MARKER7431' });
  await exportBackup(runtime);
  await device.clock.advanceBy(SYNC_DELAY_MS);
  return device;
}

test('only the entitlement survives in the state', async () => {
  const device = await createPopulatedDevice();
  const { entitlement } = device.getState().settings;
  await deleteAllData(device.runtime);
  await device.clock.flushTasks();
  const settings = { ...DEFAULT_SETTINGS, entitlement };
  expect(device.getState()).toMatchObject({ ...EMPTY_STORED_STATE, settings, quit: null });
  expect(device.runtime.chatState.getState()).toBe(INITIAL_CHAT_STATE);
});

test('the cloud zone, the samples, the reminders and cached exports are removed', async () => {
  const device = await createPopulatedDevice();
  await deleteAllData(device.runtime);
  await device.clock.flushTasks();
  expect(getCloudZone(device)).toBeUndefined();
  expect(device.health.samplesByLogId.size).toBe(0);
  expect(device.reminders.remindersById.size).toBe(0);
  expect(device.files.sharedFiles).toEqual([]);
});

test('the database files retain no data, even from a reply that was in flight', async () => {
  const device = await createPopulatedDevice();
  await Promise.all([
    sendMessage(device.runtime, { text: 'MARKER7431' }),
    deleteAllData(device.runtime),
  ]);
  await device.runtime.close();
  const bytes = Buffer.concat([...device.databases.files.values()]);
  expect(bytes.toString()).not.toMatch(/MARKER7431|pregnant|Monster/);
});

test('the same runtime can start a new quit', async () => {
  const device = await createPopulatedDevice();
  await deleteAllData(device.runtime);
  await device.startQuit();
  const log = await logUsualDrink(device.runtime, 2);
  await device.restartApp();
  expect(device.listLogs()).toEqual([log]);
});

test('a device that never synced has no pending wipe', async () => {
  const device = await createTestDevice();
  await deleteAllData(device.runtime);
  expect(device.getState().settings).toMatchObject({
    isHealthWipePending: false,
    pendingCloudWipeAccountIds: [],
  });
});

test('a pending health wipe survives a restart', async () => {
  const device = await createPopulatedDevice();
  device.health.behavior = 'locked';
  await deleteAllData(device.runtime);
  await device.restartApp();
  expect(device.getState().settings.isHealthWipePending).toBe(true);
  device.health.behavior = 'allowed';
  await device.resumeApp();
  expect(device.health.samplesByLogId.size).toBe(0);
});

test('a pending cloud wipe survives a restart, and runs before a restore', async () => {
  const device = await createPopulatedDevice();
  device.cloud.behavior = 'offline';
  await deleteAllData(device.runtime);
  await device.restartApp();
  expect(device.getState().settings.pendingCloudWipeAccountIds).toHaveLength(1);
  device.cloud.behavior = 'online';
  expect(await restoreFromCloud(device.runtime)).toEqual({ ok: true, value: 'nothingToRestore' });
});

test('a pending cloud wipe waits for its own account', async () => {
  const device = await createPopulatedDevice();
  device.cloud.accountId = 'other';
  await deleteAllData(device.runtime);
  await device.clock.flushTasks();
  expect(device.cloudServer.zoneLossCodesByAccountId.size).toBe(0);
  expect(device.getState().settings.pendingCloudWipeAccountIds).toHaveLength(1);
});

test('a cloud wipe stays pending when the account changes during its request', async () => {
  const device = await createSyncedDevice();
  const cloud = device.runtime.services.cloud!;
  const { deleteZone } = cloud;
  cloud.deleteZone = () => {
    device.cloud.accountId = 'other';
    return deleteZone();
  };
  await deleteAllData(device.runtime);
  await device.clock.flushTasks();
  expect(device.getState().settings.pendingCloudWipeAccountIds).toHaveLength(1);
});

test('a pull that was in flight restores no record', async () => {
  const { phone, tablet } = await createSyncedPair();
  await logUsualDrink(tablet.runtime, 1);
  await syncDevices(tablet);
  const cloud = phone.runtime.services.cloud!;
  const { pullChanges } = cloud;
  cloud.pullChanges = async (changeToken) => {
    const page = await pullChanges(changeToken);
    await deleteAllData(phone.runtime);
    return page;
  };
  await syncCloudNow(phone.runtime);
  expect(phone.listLogs()).toEqual([]);
});

test('another device asks and uploads nothing, even when a new quit has a new zone', async () => {
  const { phone, tablet } = await createSyncedPair();
  await logUsualDrink(tablet.runtime, 1);
  await deleteAllData(phone.runtime);
  await phone.startQuit();
  await enableCloudSync(phone);
  await syncDevices(tablet);
  expect(tablet.getState().cloudStatus).toEqual({ type: 'needsDecision', reason: 'dataDeleted' });
  expect(countCloudLogs(tablet)).toBe(0);
});

test('deleteDeviceData does not modify the cloud', async () => {
  const device = await createPopulatedDevice();
  await deleteDeviceData(device.runtime);
  await device.clock.flushTasks();
  expect(device.getState().quit).toBeNull();
  expect(countCloudLogs(device)).toBe(1);
});
