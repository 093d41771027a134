import assert from 'node:assert/strict';
import { createPutEdit } from '../../src/domain/envelope';
import { exportBackup, pickBackup, restoreBackup } from '../../src/state/backupActions';
import { commitChanges } from '../../src/state/commit';
import { buildLog } from './builders';
import type { TestDevice } from './testDevice';

export async function exportBackupText(device: TestDevice) {
  await exportBackup(device.runtime);
  return device.files.sharedFiles.at(-1)!.text;
}

export async function previewBackupText(device: TestDevice, text: string) {
  device.files.selectFile(text);
  const preview = await pickBackup(device.runtime);
  assert.ok(preview?.ok, `The backup was rejected: ${preview?.ok === false && preview.message}`);
  return preview.value;
}

export async function restoreBackupText(device: TestDevice, text: string) {
  await restoreBackup(device.runtime, await previewBackupText(device, text));
  await device.clock.flushTasks();
}

/** Saves `logCount` logs, one a second up to now, in one commit. */
export function saveManyLogs({ runtime, clock }: TestDevice, logCount: number) {
  const logs = Array.from({ length: logCount }, (_, index) =>
    buildLog(clock.getNow() - index * 1000),
  );
  return commitChanges(runtime, { edits: logs.map((log) => createPutEdit('log', log)) });
}
