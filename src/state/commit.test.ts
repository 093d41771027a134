import { describe, expect, test } from 'vitest';
import {
  exportBackupText,
  previewBackupText,
  saveManyLogs,
} from '../../test/support/backupHelpers';
import { buildLog, getInstant } from '../../test/support/builders';
import { createSyncedDevice, getCloudZone } from '../../test/support/syncHelpers';
import { createTestDevice, type TestDevice } from '../../test/support/testDevice';
import { createPutEdit } from '../domain/envelope';
import { restoreBackup } from './backupActions';
import { commitChanges } from './commit';
import { deleteAllData } from './deleteActions';
import { setHealthSyncEnabled } from './healthActions';
import { logUsualDrink, saveLog } from './logActions';

type Action = (device: TestDevice) => Promise<unknown>;

async function createDevice() {
  const device = await createSyncedDevice();
  await setHealthSyncEnabled(device.runtime, true);
  return device;
}

async function countStatements(device: TestDevice, action: Action) {
  const countBefore = device.databases.getStatementCount();
  await action(device);
  return device.databases.getStatementCount() - countBefore;
}

async function takeSnapshot(device: TestDevice) {
  const tables = ['records', 'settings', 'health_ledger', 'cloud_records'].map((table) =>
    device.runtime.database.runQuery((connection) =>
      connection.getAllAsync(`SELECT * FROM ${table}`, []),
    ),
  );
  return { state: device.getState(), tables: await Promise.all(tables) };
}

/** Fails each statement of `action` in turn, and then lets it succeed on the same device. */
async function failEachStatement(action: Action) {
  const statementCount = await countStatements(await createDevice(), action);
  const device = await createDevice();
  const snapshot = await takeSnapshot(device);
  for (let offset = 1; offset <= statementCount; offset += 1) {
    device.databases.failStatement(offset);
    await expect(action(device)).rejects.toThrow('Injected failure');
    expect(await takeSnapshot(device)).toEqual(snapshot);
  }
  await action(device);
  await device.restartApp();
  return device;
}

describe('a failure of any one statement', () => {
  test('leaves the old state during a log', async () => {
    const device = await failEachStatement(({ runtime }) => logUsualDrink(runtime, 1));
    expect(device.listLogs()).toHaveLength(1);
  });

  test('leaves the old state during a restore of several batches', async () => {
    const source = await createTestDevice();
    await saveManyLogs(source, 600);
    const preview = await previewBackupText(await createDevice(), await exportBackupText(source));
    const device = await failEachStatement(({ runtime }) => restoreBackup(runtime, preview));
    expect(device.listLogs()).toHaveLength(600);
  });

  test('leaves both the device and the cloud, or neither, during Delete all', async () => {
    const statementCount = await countStatements(await createDevice(), ({ runtime }) =>
      deleteAllData(runtime),
    );
    for (let offset = 1; offset <= statementCount; offset += 1) {
      const device = await createDevice();
      device.databases.failStatement(offset);
      await Promise.allSettled([deleteAllData(device.runtime)]);
      await device.restartApp();
      expect(getCloudZone(device) === undefined).toBe(device.getState().quit === null);
    }
  });
});

test('changes given as a function see every earlier commit', async () => {
  const { runtime, getState } = await createTestDevice();
  await Promise.all(
    ['a', 'b'].map((id) =>
      commitChanges(runtime, ({ settings }) => ({
        settings: { celebratedMilestoneIds: [...settings.celebratedMilestoneIds, id] },
      })),
    ),
  );
  expect(getState().settings.celebratedMilestoneIds).toEqual(['a', 'b']);
});

test('of two edits to one record in a commit, the last applies', async () => {
  const device = await createTestDevice();
  const logs = [buildLog(getInstant(1), 1), buildLog(getInstant(1), 2)];
  await commitChanges(device.runtime, { edits: logs.map((log) => createPutEdit('log', log)) });
  expect(device.listLogs()).toEqual([logs[1]]);
});

test('the edits of one commit share a stamp above all that they replace', async () => {
  const device = await createTestDevice({ now: getInstant(2) });
  const logs = [buildLog(getInstant(1, '09:00')), buildLog(getInstant(1, '10:00'))];
  await saveLog(device.runtime, logs[0]);
  device.clock.setNow(getInstant(1));
  await commitChanges(device.runtime, { edits: logs.map((log) => createPutEdit('log', log)) });
  const updatedAt = getInstant(2) + 1;
  expect(JSON.parse(await exportBackupText(device)).records).toMatchObject([
    { updatedAt },
    { updatedAt },
  ]);
});
