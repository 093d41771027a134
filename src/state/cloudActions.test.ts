import { describe, expect, test } from 'vitest';
import { DEFAULT_ACCOUNT_ID } from '../../dev/fakes/fakeCloud';
import { removeZone } from '../../dev/fakes/fakeCloudServer';
import { getInstant, START_DATE } from '../../test/support/builders';
import {
  countCloudLogs,
  createSyncedDevice,
  createSyncedPair,
  getCloudZone,
  listCloudRecords,
  syncDevices,
} from '../../test/support/syncHelpers';
import { createTestDevice } from '../../test/support/testDevice';
import { SYNC_DELAY_MS } from '../sync/syncWorker';
import { approveCloudUpload, restoreFromCloud, setCloudSyncEnabled } from './cloudActions';
import { logUsualDrink } from './logActions';

describe('when sync runs', () => {
  test('nothing is uploaded until sync is turned on', async () => {
    const device = await createTestDevice();
    await device.startQuit();
    await syncDevices(device);
    expect(getCloudZone(device)).toBeUndefined();
  });

  test('an edit is pushed after a short delay, as its own record type', async () => {
    const device = await createSyncedDevice();
    await logUsualDrink(device.runtime, 1);
    expect(device.getState().cloudStatus).toEqual({ type: 'pending', pendingChangeCount: 1 });
    await device.clock.advanceBy(SYNC_DELAY_MS);
    const recordTypes = listCloudRecords(device).map(({ recordType }) => recordType);
    expect(recordTypes.sort()).toEqual(['Generation', 'Log', 'Plan', 'Profile']);
    expect(device.getState().cloudStatus).toEqual({
      type: 'synced',
      syncedAt: device.clock.getNow(),
    });
  });

  test('an offline edit is pushed on reconnect', async () => {
    const device = await createSyncedDevice();
    device.cloud.behavior = 'offline';
    await logUsualDrink(device.runtime, 1);
    await device.restartApp();
    device.cloud.behavior = 'online';
    device.events.emitReconnect();
    await device.clock.flushTasks();
    expect(countCloudLogs(device)).toBe(1);
  });

  test.each(['restartApp', 'resumeApp'] as const)('%s pulls', async (method) => {
    const { phone, tablet } = await createSyncedPair();
    const log = await logUsualDrink(phone.runtime, 1);
    await syncDevices(phone);
    await tablet[method]();
    expect(tablet.listLogs()).toEqual([log]);
  });

  test('no timer is pending in the background, even after a failure', async () => {
    const device = await createSyncedDevice();
    device.cloud.behavior = 'offline';
    await logUsualDrink(device.runtime, 1);
    await device.setForeground(false);
    expect(device.clock.getTimerCount()).toBe(0);
  });

  test('nothing is pushed after sync is turned off', async () => {
    const device = await createSyncedDevice();
    await logUsualDrink(device.runtime, 1);
    await setCloudSyncEnabled(device.runtime, false);
    await device.clock.advanceBy(SYNC_DELAY_MS);
    expect(countCloudLogs(device)).toBe(0);
    expect(device.getState().cloudStatus).toEqual({ type: 'off' });
  });
});

describe('accounts and zones', () => {
  test('a different account gets no upload until the user approves', async () => {
    const device = await createSyncedDevice();
    await logUsualDrink(device.runtime, 1);
    await syncDevices(device);
    device.cloud.accountId = 'other';
    await device.resumeApp();
    expect(device.getState().cloudStatus).toEqual({
      type: 'needsDecision',
      reason: 'accountChanged',
    });
    expect(getCloudZone(device, 'other')).toBeUndefined();

    await approveCloudUpload(device.runtime);
    await device.clock.flushTasks();
    expect(countCloudLogs(device, 'other')).toBe(1);
  });

  test.each([
    ['zoneNotFound', 'dataDeleted'],
    ['userDeletedZone', 'dataDeleted'],
    ['encryptionKeyReset', 'keysReset'],
  ] as const)('after %s, everything is uploaded again only with approval', async (code, reason) => {
    const device = await createSyncedDevice();
    removeZone(device.cloudServer, DEFAULT_ACCOUNT_ID, code);
    await syncDevices(device, device);
    expect(device.getState().cloudStatus).toEqual({ type: 'needsDecision', reason });
    expect(getCloudZone(device)).toBeUndefined();

    await approveCloudUpload(device.runtime);
    await device.clock.flushTasks();
    expect(listCloudRecords(device)).toHaveLength(3);
  });

  test('an approval that fails leaves the decision open', async () => {
    const device = await createSyncedDevice();
    removeZone(device.cloudServer, DEFAULT_ACCOUNT_ID, 'zoneNotFound');
    await syncDevices(device);
    device.cloud.behavior = 'offline';
    expect(await approveCloudUpload(device.runtime)).toEqual({ ok: false, problem: 'offline' });
    device.cloud.behavior = 'online';
    await device.restartApp();
    expect(device.getState().cloudStatus.type).toBe('needsDecision');
  });

  test('a new phone with its own quit keeps the older Day 1 and merges the logs', async () => {
    const oldPhone = await createSyncedDevice();
    await logUsualDrink(oldPhone.runtime, 1);
    const newPhone = await createSyncedDevice({
      cloudServer: oldPhone.cloudServer,
      now: getInstant(9),
    });
    await logUsualDrink(newPhone.runtime, 1);
    await syncDevices(oldPhone, newPhone);
    expect(newPhone.getQuit().profile.startDate).toBe(START_DATE);
    expect(newPhone.listLogs()).toHaveLength(2);
  });
});

describe('restoreFromCloud', () => {
  test('restores the quit and turns sync on', async () => {
    const oldPhone = await createSyncedDevice();
    const newPhone = await createTestDevice({ cloudServer: oldPhone.cloudServer });
    expect(await restoreFromCloud(newPhone.runtime)).toEqual({ ok: true, value: 'restored' });
    expect(newPhone.getQuit().profile).toEqual(oldPhone.getQuit().profile);
    expect(newPhone.getState().settings.isCloudSyncEnabled).toBe(true);
  });

  test('reports an empty account, and leaves sync off', async () => {
    const device = await createTestDevice();
    expect(await restoreFromCloud(device.runtime)).toEqual({ ok: true, value: 'nothingToRestore' });
    expect(device.getState().cloudStatus).toEqual({ type: 'off' });
  });

  test('reports no account on a platform without iCloud', async () => {
    const device = await createTestDevice({ services: { cloud: null } });
    expect(await restoreFromCloud(device.runtime)).toEqual({ ok: false, problem: 'noAccount' });
  });
});
