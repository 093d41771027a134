import {
  createBackupError,
  createRecordError,
  deduplicateEnvelopes,
  MAX_BACKUP_BYTES,
  parseBackup,
  parseBackupRecord,
  serializeBackup,
  serializeBackupRecord,
  summarizeRestore,
  type RestoreSummary,
} from '../domain/backup';
import type { Day } from '../domain/days';
import type { Envelope } from '../domain/envelope';
import { serializeCsv, serializeCsvRows } from '../domain/logCsv';
import { getDayLogs } from '../domain/logs';
import type { Result } from '../domain/result';
import { getLocalDay } from '../domain/time';
import type { PickedFile } from '../services/files';
import { mapBatches, type ProgressListener } from '../storage/batches';
import { findNewerChanges, readAllEnvelopes, writeEnvelopes } from '../storage/recordsTable';
import { commitTransaction } from './commit';
import type { Runtime } from './runtime';

export interface RestorePreview extends RestoreSummary {
  fileName: string;
  exportedOn: Day;
  /** The records of the backup that are newer than this device's. Empty when it has them all. */
  envelopes: readonly Envelope[];
}

/** Like `mapBatches`, for synchronous work: it yields to the event loop before each batch. */
function mapBatchesWithYield<Item, Value>(
  { services }: Runtime,
  items: readonly Item[],
  processBatch: (batch: Item[]) => Value[],
  onProgress?: ProgressListener,
): Promise<Value[]> {
  async function processAfterYield(batch: Item[]): Promise<Value[]> {
    await new Promise<void>((resolve) => services.clock.startTimer(resolve, 0));
    return processBatch(batch);
  }
  return mapBatches(items, processAfterYield, onProgress);
}

/** Returns a listener for each half of a job that has two steps. */
function splitProgress(onProgress?: ProgressListener): [ProgressListener, ProgressListener] {
  return [(fraction) => onProgress?.(fraction / 2), (fraction) => onProgress?.(0.5 + fraction / 2)];
}

function getToday({ services: { clock }, state }: Runtime): Day {
  return getLocalDay(clock.getNow(), clock, state.getState().quit?.profile.dayEndHour);
}

export async function exportBackup(runtime: Runtime, onProgress?: ProgressListener): Promise<void> {
  const [onReadProgress, onSerializeProgress] = splitProgress(onProgress);
  const envelopes = await runtime.database.runQuery((connection) =>
    readAllEnvelopes(connection, onReadProgress),
  );
  const serializedRecords = await mapBatchesWithYield(
    runtime,
    envelopes,
    (batch) => batch.map(serializeBackupRecord),
    onSerializeProgress,
  );
  const today = getToday(runtime);
  await runtime.services.files.shareFile({
    name: `caffeine-quit-backup-${today}.json`,
    mimeType: 'application/json',
    text: serializeBackup(today, serializedRecords),
  });
}

export async function exportLogsCsv(
  runtime: Runtime,
  onProgress?: ProgressListener,
): Promise<void> {
  const { logsByDay } = runtime.state.getState().records;
  const logs = [...logsByDay.keys()].sort().flatMap((day) => getDayLogs(logsByDay, day));
  const rowBlocks = await mapBatchesWithYield(
    runtime,
    logs,
    (batch) => [serializeCsvRows(batch)],
    onProgress,
  );
  await runtime.services.files.shareFile({
    name: `caffeine-quit-logs-${getToday(runtime)}.csv`,
    mimeType: 'text/csv',
    text: serializeCsv(rowBlocks),
  });
}

async function previewRestore(
  runtime: Runtime,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<Result<RestorePreview>> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) return createBackupError('tooLarge');
  const backup = await file.readText().then(parseBackup, () => createBackupError('unreadable'));
  if (!backup.ok) return backup;

  const { records, exportedOn } = backup.value;
  const [onParseProgress, onCompareProgress] = splitProgress(onProgress);
  const envelopes = await mapBatchesWithYield(
    runtime,
    records,
    (batch) => batch.map(parseBackupRecord),
    onParseProgress,
  );
  if (!envelopes.every((envelope) => envelope !== null)) {
    return createRecordError(envelopes.indexOf(null));
  }

  const changes = await mapBatches(
    deduplicateEnvelopes(envelopes),
    (batch) => runtime.database.runQuery((connection) => findNewerChanges(connection, batch)),
    onCompareProgress,
  );
  const summary = summarizeRestore(changes);
  return { ok: true, value: { ...summary, fileName: file.name, exportedOn, envelopes: changes } };
}

/** Lets the user pick a file, and changes nothing. Returns null when the user cancels. */
export async function pickBackup(
  runtime: Runtime,
  onProgress?: ProgressListener,
): Promise<Result<RestorePreview> | null> {
  const file = await runtime.services.files.pickFile();
  return file && previewRestore(runtime, file, onProgress);
}

/** Atomic. It compares the records again, since a sync can follow the preview. */
export function restoreBackup(
  runtime: Runtime,
  { envelopes, exportedOn }: RestorePreview,
  onProgress?: ProgressListener,
): Promise<void> {
  return commitTransaction(runtime, async (connection) => {
    const recordChanges = await mapBatches(
      envelopes,
      async (batch) => {
        const changes = await findNewerChanges(connection, batch);
        await writeEnvelopes(connection, changes, { isDirty: true });
        return changes;
      },
      onProgress,
    );
    // On a new device, roll call then asks about the days since the export.
    const lastOpenedDay = runtime.state.getState().settings.lastOpenedDay ?? exportedOn;
    return { recordChanges, settings: { lastOpenedDay } };
  });
}
