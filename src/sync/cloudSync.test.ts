import { describe, expect, test, vi } from 'vitest';
import { expireChangeTokens, saveRecord } from '../../dev/fakes/fakeCloudServer';
import { exportBackupText, saveManyLogs } from '../../test/support/backupHelpers';
import { buildDailyLogs, buildLog, getInstant } from '../../test/support/builders';
import {
  countCloudLogs,
  createSyncedDevice,
  createSyncedPair,
  enableCloudSync,
  getCloudZone,
  syncDevices,
} from '../../test/support/syncHelpers';
import type { TestDevice } from '../../test/support/testDevice';
import type { RecordEdit } from '../domain/envelope';
import { deleteAllData } from '../state/deleteActions';
import { deleteLog, logUsualDrink, saveLog } from '../state/logActions';
import { updateProfile } from '../state/profileActions';
import { encodeEnvelope } from './cloudRecords';

/** Runs `action` after the device has read its next batch, and before the server receives it. */
function runBeforeNextPush(device: TestDevice, action: () => Promise<unknown>) {
  const cloud = device.runtime.services.cloud!;
  const { pushRecords } = cloud;
  vi.spyOn(cloud, 'pushRecords').mockImplementationOnce(async (records) => {
    await action();
    return pushRecords(records);
  });
}

/** Writes to the server as another version of the app would. */
function pushForeignEdit(device: TestDevice, edit: RecordEdit, recordOverrides = {}) {
  const zone = getCloudZone(device)!;
  const envelope = { ...edit, updatedAt: device.clock.getNow() + 1, deviceId: 'foreign' };
  const record = encodeEnvelope(envelope, device.getState().settings.cloudGenerationId!, null);
  const changeTag = zone.recordsByName.get(record.recordName)?.changeTag ?? null;
  saveRecord(device.cloudServer, zone, { ...record, changeTag, ...recordOverrides });
}

async function createPairWithLog() {
  const { phone, tablet } = await createSyncedPair();
  const log = await logUsualDrink(phone.runtime, 1);
  await syncDevices(phone, tablet);
  return { phone, tablet, log };
}

test('a can logged offline on each of two devices gives 2 cans on both', async () => {
  const { phone, tablet } = await createSyncedPair();
  for (const device of [phone, tablet]) {
    device.cloud.behavior = 'offline';
    await logUsualDrink(device.runtime, 1);
    await syncDevices(device);
    device.cloud.behavior = 'online';
  }
  await syncDevices(phone, tablet, phone);
  expect([phone, tablet].map((device) => device.getQuit().progress.today.cans)).toEqual([2, 2]);
});

describe('last write wins', () => {
  test('a later edit wins on a slow clock', async () => {
    const { phone, tablet, log } = await createPairWithLog();
    tablet.clock.setNow(getInstant(1, '01:00'));
    await deleteLog(tablet.runtime, log.id);
    await syncDevices(tablet, phone);
    expect(phone.listLogs()).toEqual([]);
  });

  test('equal stamps break by device id', async () => {
    const { phone, tablet, log } = await createPairWithLog();
    await saveLog(phone.runtime, { ...log, count: 2 });
    await saveLog(tablet.runtime, { ...log, count: 3 });
    await syncDevices(phone, tablet, phone);
    const count = phone.runtime.deviceId > tablet.runtime.deviceId ? 2 : 3;
    expect([...phone.listLogs(), ...tablet.listLogs()]).toMatchObject([{ count }, { count }]);
  });

  test.each([
    ['07:00', 2],
    ['10:00', 3],
  ])(
    'a push of 09:00 that conflicts with an edit of %s ends with count %i',
    async (time, count) => {
      const { phone, tablet, log } = await createPairWithLog();
      phone.cloud.behavior = 'conflictsWithoutServerRecord';
      phone.clock.setNow(getInstant(1, '09:00'));
      tablet.clock.setNow(getInstant(1, time));
      await saveLog(phone.runtime, { ...log, count: 2 });
      await saveLog(tablet.runtime, { ...log, count: 3 });
      runBeforeNextPush(phone, () => syncDevices(tablet));
      await syncDevices(phone, tablet);
      expect([...phone.listLogs(), ...tablet.listLogs()]).toMatchObject([{ count }, { count }]);
    },
  );

  test('a row edited during its push is pushed again', async () => {
    const { phone, tablet, log } = await createPairWithLog();
    await saveLog(phone.runtime, { ...log, count: 2 });
    runBeforeNextPush(phone, () => saveLog(phone.runtime, { ...log, count: 3 }));
    await syncDevices(phone, phone, tablet);
    expect(tablet.listLogs()).toMatchObject([{ count: 3 }]);
  });
});

describe('server limits', () => {
  test('an oversized push is halved until it fits', async () => {
    const device = await createSyncedDevice();
    device.cloud.behavior = 'lowLimits';
    await saveManyLogs(device, 11);
    await syncDevices(device);
    expect(countCloudLogs(device)).toBe(11);
  });

  test('an expired token starts a full pull, and no record is pushed again', async () => {
    const { phone, tablet, log } = await createPairWithLog();
    await deleteLog(phone.runtime, log.id);
    await syncDevices(phone);
    expireChangeTokens(phone.cloudServer);
    const saveCount = getCloudZone(phone)!.changeLog.length;
    await syncDevices(tablet);
    expect(tablet.listLogs()).toEqual([]);
    expect(getCloudZone(phone)!.changeLog).toHaveLength(saveCount);
  });

  test('a full account still pulls', async () => {
    const { phone, tablet } = await createSyncedPair();
    tablet.cloud.behavior = 'quotaExceeded';
    await logUsualDrink(phone.runtime, 1);
    await logUsualDrink(tablet.runtime, 1);
    await syncDevices(tablet, phone, tablet);
    expect(tablet.listLogs()).toHaveLength(2);
  });

  test('holds are evaluated only after the last page of a pull', async () => {
    const { phone, tablet } = await createSyncedPair();
    const logs = buildDailyLogs([2, 2, 2]);
    for (const log of logs) await saveLog(phone.runtime, log);
    await syncDevices(phone, tablet);
    // The first two pages put three days over target, and the later ones undo that.
    for (const log of logs) await saveLog(phone.runtime, { ...log, id: `${log.id}-copy` });
    await syncDevices(phone);
    await saveLog(phone.runtime, buildLog(getInstant(4)));
    await syncDevices(phone);
    for (const log of logs) await deleteLog(phone.runtime, log.id);
    await syncDevices(phone);

    tablet.cloud.behavior = 'lowLimits';
    await tablet.resumeApp(getInstant(5));
    expect(tablet.listLogs()).toEqual(phone.listLogs());
    expect(tablet.getState().records.hold.size).toBe(0);
  });
});

describe('records from other versions', () => {
  test('invalid records are counted, and the rest is applied', async () => {
    const device = await createSyncedDevice();
    const log = buildLog(getInstant(1));
    pushForeignEdit(device, { kind: 'log', id: 'a', body: { ...log, id: 'a', count: -1 } });
    pushForeignEdit(device, { kind: 'log', id: 'b', body: null }, { payload: '' });
    pushForeignEdit(device, { kind: 'log', id: 'differs-from-body', body: log });
    pushForeignEdit(device, { kind: 'log', id: log.id, body: log });
    await syncDevices(device);
    expect(device.listLogs()).toEqual([log]);
    expect(device.getState().settings.invalidCloudRecordCount).toBe(3);
  });

  test('an older local copy is not pushed over a newer invalid record', async () => {
    const { phone, log } = await createPairWithLog();
    pushForeignEdit(phone, { kind: 'log', id: log.id, body: { ...log, count: 9 } });
    expireChangeTokens(phone.cloudServer);
    await syncDevices(phone);
    expect(getCloudZone(phone)!.recordsByName.get(`log_${log.id}`)!.payload).toContain('"count":9');
  });

  test('an unknown field survives an edit', async () => {
    const { phone, tablet } = await createSyncedPair();
    const { profile } = phone.getQuit();
    pushForeignEdit(phone, { kind: 'profile', id: profile.id, body: { ...profile, motto: 'x' } });
    await syncDevices(phone);
    await updateProfile(phone.runtime, { halfLifeHours: 6 });
    await syncDevices(phone, tablet);
    expect(tablet.getQuit().profile).toMatchObject({ motto: 'x', halfLifeHours: 6 });
  });

  test('an unknown kind is stored and backed up', async () => {
    const device = await createSyncedDevice();
    pushForeignEdit(device, { kind: 'mood', id: '1', body: { level: [7] } });
    await syncDevices(device);
    await device.restartApp();
    expect(await exportBackupText(device)).toContain('"kind":"mood","id":"1","body":{"level":[7]}');
  });
});

test('a push that was in flight during a Delete all does not restore a log', async () => {
  const { phone, tablet } = await createSyncedPair();
  await logUsualDrink(tablet.runtime, 1);
  runBeforeNextPush(tablet, async () => {
    await deleteAllData(phone.runtime);
    await enableCloudSync(phone);
  });
  await syncDevices(tablet, phone);
  expect(phone.listLogs()).toEqual([]);
});
