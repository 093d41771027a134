import { stampEdits, type RecordEdit } from '../domain/envelope';
import { applyRecordChanges } from '../domain/records';
import type { PrivateSettings, Settings } from '../domain/settings';
import type { SqlConnection } from '../services/database';
import { enqueueChangedLogs } from '../storage/healthLedger';
import { countDirtyRecords } from '../storage/pushQueue';
import { createChanges, readEnvelopes, writeEnvelopes } from '../storage/recordsTable';
import { writeSettings } from '../storage/settingsTable';
import type { TransactionResult, TransactionTask } from '../sync/syncContext';
import type { AppState, StoredState } from './appState';
import { refreshState, updateState, type RuntimeCore } from './runtime';

export interface Changes {
  edits?: readonly RecordEdit[];
  settings?: Partial<Settings>;
}

export async function countPendingChanges(
  connection: SqlConnection,
  settings: Settings,
): Promise<number> {
  return settings.isCloudSyncEnabled ? countDirtyRecords(connection) : 0;
}

/** Writes what follows from a task's result, and returns the state that the database then holds. */
async function completeTransaction(
  connection: SqlConnection,
  state: StoredState,
  { recordChanges = [], settings: values = {} }: TransactionResult,
): Promise<Omit<StoredState, 'privateSettings'>> {
  const changedEntries = Object.entries(values).filter(
    ([key, value]) => value !== state.settings[key as keyof Settings],
  );
  const settings = changedEntries.length > 0 ? { ...state.settings, ...values } : state.settings;
  await writeSettings(connection, Object.fromEntries(changedEntries));
  if (settings.hasUsedHealthSync) {
    const logIds = recordChanges.filter(({ kind }) => kind === 'log').map(({ id }) => id);
    await enqueueChangedLogs(connection, logIds, settings.isHealthSyncEnabled);
  }
  return {
    records: applyRecordChanges(state.records, recordChanges),
    settings,
    pendingChangeCount: await countPendingChanges(connection, settings),
  };
}

/** The one write path: a SQLite transaction first, and memory only after it succeeds. */
export function commitTransaction(runtime: RuntimeCore, task: TransactionTask): Promise<void> {
  return runtime.commitMutex.runExclusive(async () => {
    const state = runtime.state.getState();
    const patch = await runtime.database.runTransaction(async (connection) =>
      completeTransaction(connection, state, (await task(connection)) ?? {}),
    );
    const hasChanges = patch.records !== state.records || patch.settings !== state.settings;
    if (hasChanges) refreshState(runtime, patch);
    else updateState(runtime, patch);
  });
}

/**
 * Stamps and commits changes made on this device. Pass a function when they depend on the state: it
 * runs after every earlier commit, so that it never overwrites one.
 */
export function commitChanges(
  runtime: RuntimeCore,
  changes: Changes | ((state: AppState) => Changes),
): Promise<void> {
  return commitTransaction(runtime, async (connection) => {
    const { edits = [], settings } =
      typeof changes === 'function' ? changes(runtime.state.getState()) : changes;
    const storedByKey = await readEnvelopes(connection, edits);
    const now = runtime.services.clock.getNow();
    const envelopes = stampEdits(edits, [...storedByKey.values()], now, runtime.deviceId);
    await writeEnvelopes(connection, envelopes, { isDirty: true });
    return { recordChanges: createChanges(envelopes, storedByKey), settings };
  });
}

export function commitPrivateSettings(
  runtime: RuntimeCore,
  values: Partial<PrivateSettings>,
): Promise<void> {
  return runtime.commitMutex.runExclusive(async () => {
    await runtime.privateDatabase.runTransaction((connection) => writeSettings(connection, values));
    const { privateSettings } = runtime.state.getState();
    refreshState(runtime, { privateSettings: { ...privateSettings, ...values } });
  });
}
