import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { createFakeHealth, createFakeHealthState } from '../../dev/fakes/fakeHealth';
import { restoreBackupText } from '../../test/support/backupHelpers';
import { getInstant } from '../../test/support/builders';
import { createTestDatabases, type TestDatabases } from '../../test/support/testDatabases';
import { createTestDevice, type TestDevice } from '../../test/support/testDevice';
import type { DatabaseName } from '../services/database';
import { NewerDatabaseError, openDatabase } from '../storage/database';
import { loadChat } from './chatActions';

const DATABASE_NAMES = ['main', 'private'] as const;
const PAGE_BYTES = 4096;
const FIXTURE_SAVED_AT = getInstant(10, '18:00');

function readFixture(fileName: string) {
  return readFileSync(`test/fixtures/version-1/${fileName}`);
}

function createFixtureDatabases() {
  const databases = createTestDatabases();
  for (const name of DATABASE_NAMES) databases.files.set(name, readFixture(`${name}.db`));
  return databases;
}

async function openFixtureDevice() {
  const health = { ...createFakeHealthState(), hasPrompted: true };
  const device = await createTestDevice({
    databases: createFixtureDatabases(),
    now: FIXTURE_SAVED_AT,
    services: ({ clock }) => ({ health: createFakeHealth(health, { clock }) }),
  });
  return { ...device, health };
}

function readFileHex(databases: TestDatabases) {
  return Buffer.concat([...databases.files.values()]).toString('hex');
}

async function readSchema(databases: TestDatabases, name: DatabaseName) {
  const connection = await databases.openConnection(name);
  const objects = await connection.getAllAsync('SELECT sql FROM sqlite_master', []);
  const version = await connection.getAllAsync('PRAGMA user_version', []);
  await connection.closeAsync();
  return { objects, version };
}

function summarizeQuit(device: TestDevice) {
  const { profile, progress, records } = device.getQuit();
  return {
    startDate: profile.startDate,
    cansByDay: progress.closedDays.map(({ cans }) => cans),
    targetCans: progress.today.targetCans,
    drinkNames: [...records.drink.values()].map(({ name }) => name),
    otherRecordCounts: [records.hold, records.slip, records.craving, records.lessonRead].map(
      ({ size }) => size,
    ),
  };
}

describe('the saved version 1 files', () => {
  const expectedQuit = {
    startDate: '2027-01-04',
    cansByDay: [4, 4, 4, 3, 0, 2, 2, 1.5, 1],
    targetCans: 3,
    drinkNames: ['Volt, "Zero" Açaí'],
    otherRecordCounts: [1, 1, 1, 1],
  };

  test('main.db opens with its records and settings', async () => {
    const device = await openFixtureDevice();
    expect(summarizeQuit(device)).toEqual(expectedQuit);
    expect(device.getState().settings).toMatchObject({
      isCloudSyncEnabled: true,
      isHealthSyncEnabled: true,
    });
  });

  test('main.db still has its last log queued for the cloud and the health store', async () => {
    const device = await openFixtureDevice();
    expect(device.getState().pendingChangeCount).toBe(1);
    expect(device.health.samplesByLogId.size).toBe(1);
  });

  test('private.db opens with its chat and health flags', async () => {
    const device = await openFixtureDevice();
    await loadChat(device.runtime);
    expect(device.runtime.chatState.getState().messages).toMatchObject([
      { role: 'user', text: 'I want a can' },
      { role: 'coach' },
    ]);
    expect(device.getState().privateSettings.healthFlags).toEqual(['medication']);
  });

  test('backup.json restores', async () => {
    const device = await createTestDevice({ now: FIXTURE_SAVED_AT });
    await restoreBackupText(device, readFixture('backup.json').toString());
    expect(summarizeQuit(device)).toEqual(expectedQuit);
  });
});

describe.each(DATABASE_NAMES)('the %s database', (name) => {
  test('is reported and left untouched when it is from a newer build', async () => {
    const databases = createFixtureDatabases();
    const connection = await databases.openConnection(name);
    await connection.execAsync('PRAGMA user_version = 999');
    await connection.closeAsync();
    const hexBefore = readFileHex(databases);
    await expect(createTestDevice({ databases })).rejects.toThrow(NewerDatabaseError);
    expect(readFileHex(databases)).toBe(hexBefore);
  });

  test.each([0, PAGE_BYTES])(
    'is reported and left untouched when damaged from byte %i',
    async (offset) => {
      const databases = createFixtureDatabases();
      databases.files.get(name)!.fill(0xff, offset);
      const hexBefore = readFileHex(databases);
      await expect(createTestDevice({ databases })).rejects.toThrow(/not a database|malformed/);
      expect(readFileHex(databases)).toBe(hexBefore);
    },
  );

  test('keeps its old schema when any one statement of a migration fails', async () => {
    const reference = createTestDatabases();
    await (await openDatabase(reference, name)).close();
    const databases = createTestDatabases();
    const schemaBefore = await readSchema(databases, name);
    for (let offset = 1; offset <= reference.getStatementCount(); offset += 1) {
      databases.failStatement(offset);
      await expect(openDatabase(databases, name)).rejects.toThrow('Injected failure');
      expect(await readSchema(databases, name)).toEqual(schemaBefore);
    }
    await (await openDatabase(databases, name)).close();
    expect(await readSchema(databases, name)).toEqual(await readSchema(reference, name));
  });
});
