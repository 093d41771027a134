import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import {
  exportBackupText,
  previewBackupText,
  restoreBackupText,
  saveManyLogs,
} from '../../test/support/backupHelpers';
import { buildLog, getDay, getInstant } from '../../test/support/builders';
import {
  countCloudLogs,
  createSyncedDevice,
  enableCloudSync,
  listCloudRecords,
  syncDevices,
} from '../../test/support/syncHelpers';
import { createTestDevice, type TestDevice } from '../../test/support/testDevice';
import { BACKUP_MESSAGES, MAX_BACKUP_BYTES } from '../domain/backup';
import { exportBackup, exportLogsCsv, pickBackup, restoreBackup } from './backupActions';
import { sendMessage } from './chatActions';
import { deleteAllData } from './deleteActions';
import { deleteLog, logUsualDrink, saveLog } from './logActions';
import { setHealthFlags } from './profileActions';

async function createBackup() {
  const source = await createTestDevice();
  await source.startQuit();
  const log = buildLog(getInstant(1, '07:00'), 1, { name: 'Açaí ⚡' });
  await saveLog(source.runtime, log);
  return { source, log, text: await exportBackupText(source) };
}

async function exportCsvText(device: TestDevice) {
  await exportLogsCsv(device.runtime);
  return device.files.sharedFiles.at(-1)!.text;
}

async function exportCsvRows(device: TestDevice) {
  return Papa.parse(await exportCsvText(device), { header: true, skipEmptyLines: true }).data;
}

describe('restore', () => {
  test('the preview counts what it will add, and changes nothing', async () => {
    const { text } = await createBackup();
    const device = await createTestDevice();
    const preview = await previewBackupText(device, text);
    expect(preview.addedCounts).toEqual({ profile: 1, plan: 1, log: 1 });
    expect(device.getState().quit).toBeNull();
  });

  test('export, Delete all, two restores, a restart and a sync leave each log once', async () => {
    const device = await createSyncedDevice();
    await saveManyLogs(device, 5);
    await syncDevices(device);
    const logs = device.listLogs();
    const text = await exportBackupText(device);
    await deleteAllData(device.runtime);
    await restoreBackupText(device, text);
    await restoreBackupText(device, text);
    await device.restartApp();
    await enableCloudSync(device);
    expect(device.listLogs()).toEqual(logs);
    expect(countCloudLogs(device)).toBe(5);
  });

  test('a log deleted after the export stays deleted', async () => {
    const { source, log, text } = await createBackup();
    await deleteLog(source.runtime, log.id);
    await restoreBackupText(source, text);
    expect(source.listLogs()).toEqual([]);
  });

  test('the preview counts a later delete in the backup', async () => {
    const { source, log, text } = await createBackup();
    const device = await createTestDevice();
    await restoreBackupText(device, text);
    await deleteLog(source.runtime, log.id);
    const preview = await previewBackupText(device, await exportBackupText(source));
    expect(preview).toMatchObject({ updatedCount: 0, deletedCount: 1 });
  });

  test('on a new device, roll call covers the days since the export', async () => {
    const { text } = await createBackup();
    const device = await createTestDevice({ now: getInstant(10) });
    await restoreBackupText(device, text);
    expect(device.getState().settings.absences).toEqual([{ firstDay: getDay(2), dayCount: 8 }]);
  });

  test.each<[string, (text: string) => string]>([
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['CRLF line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['other indentation', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
    ['a repeated record', (text) => text.replace(/^\{"kind":"log".*\n/m, '$&$&')],
  ])('a backup with %s restores the same', async (_name, transformText) => {
    const { source, text } = await createBackup();
    const device = await createTestDevice();
    await restoreBackupText(device, transformText(text));
    expect(device.getState().records).toEqual(source.getState().records);
  });

  test.each<[keyof typeof BACKUP_MESSAGES, (text: string) => string]>([
    ['empty', () => '\n'],
    ['wrongFile', () => 'Day,Drink\n'],
    ['wrongFile', () => '{"version":1}'],
    ['wrongEncoding', (text) => Buffer.from(text, 'utf16le').toString()],
    ['truncated', (text) => text.slice(0, -20)],
    ['newerVersion', (text) => text.replace('"version":1', '"version":2')],
    ['damaged', (text) => text.replace('"exportedOn"', '"date"')],
  ])('a bad file gets the %s message', async (cause, transformText) => {
    const { source, text } = await createBackup();
    source.files.selectFile(transformText(text));
    expect(await pickBackup(source.runtime)).toEqual({
      ok: false,
      message: BACKUP_MESSAGES[cause],
    });
  });

  test('an invalid record is reported by its number', async () => {
    const { source, text } = await createBackup();
    source.files.selectFile(text.replace('"mode":"taper"', '"mode":"slow"'));
    expect(await pickBackup(source.runtime)).toEqual({
      ok: false,
      message: expect.stringContaining('Entry 2 '),
    });
  });

  test('a file over 50 MB is refused by its size', async () => {
    const { source, text } = await createBackup();
    source.files.selectFile(text, MAX_BACKUP_BYTES + 1);
    expect(await pickBackup(source.runtime)).toEqual({
      ok: false,
      message: BACKUP_MESSAGES.tooLarge,
    });
  });

  test('a cancelled pick returns null', async () => {
    const device = await createTestDevice();
    expect(await pickBackup(device.runtime)).toBeNull();
  });
});

test('export and restore report their progress by batch', async () => {
  const source = await createTestDevice();
  await saveManyLogs(source, 1000);
  const exportFractions: number[] = [];
  await exportBackup(source.runtime, (fraction) => exportFractions.push(fraction));
  expect(exportFractions).toEqual([0.25, 0.5, 0.75, 1]);

  const device = await createTestDevice();
  const preview = await previewBackupText(device, source.files.sharedFiles[0]!.text);
  const restoreFractions: number[] = [];
  await restoreBackup(device.runtime, preview, (fraction) => restoreFractions.push(fraction));
  expect(restoreFractions).toEqual([0.5, 1]);
});

describe('CSV', () => {
  test('has a byte order mark, and the local time at which each can was logged', async () => {
    const device = await createTestDevice({ timeZone: 'America/New_York' });
    await device.startQuit();
    await logUsualDrink(device.runtime, 1.5);
    device.clock.setTimeZone('Asia/Tokyo');
    expect(await exportCsvText(device)).toBe(
      '\uFEFFDay,Local time,UTC offset (minutes),Drink,Kind,Count,Caffeine (mg)\r\n' +
        '2027-01-04,2027-01-04 03:00,-300,Monster Original,energy,1.5,240\r\n',
    );
  });

  test.each([
    ['Volt, "Zero" Açaí', 'Volt, "Zero" Açaí'],
    ['=1+1', "'=1+1"],
    ['=1+1\nx', "'=1+1\nx"],
  ])('keeps the drink %j as text in its column', async (name, expectedCell) => {
    const device = await createTestDevice();
    await saveLog(device.runtime, buildLog(getInstant(1), 1, { name }));
    expect(await exportCsvRows(device)).toMatchObject([{ Drink: expectedCell, Count: '1' }]);
  });

  test('has one row a log across batches', async () => {
    const device = await createTestDevice();
    await saveManyLogs(device, 1001);
    expect(await exportCsvRows(device)).toHaveLength(1001);
  });
});

test('chat messages and health flags reach no cloud record, backup, CSV or main database', async () => {
  const device = await createSyncedDevice();
  await setHealthFlags(device.runtime, ['pregnant']);
  await sendMessage(device.runtime, { text: 'I want a can MARKER7431' });
  await logUsualDrink(device.runtime, 1);
  await device.restartApp();
  const { files } = device.databases;
  expect(Buffer.from(files.get('private')!).toString()).toContain('MARKER7431');
  expect(countCloudLogs(device)).toBe(1);

  const outputs = [
    JSON.stringify(listCloudRecords(device)),
    await exportBackupText(device),
    await exportCsvText(device),
    Buffer.from(files.get('main')!).toString(),
  ];
  expect(outputs.join()).not.toMatch(/MARKER7431|pregnant/);
});
