import { getRecordKey, stampEdit, type RecordEdit } from '../domain/envelope';
import { applyRecordChanges } from '../domain/records';
import type { PrivateSettings, Settings } from '../domain/settings';
import { readEnvelopes, writeEnvelopes } from '../storage/recordsTable';
import { writeSettings } from '../storage/settingsTable';
import { refreshState, type Runtime } from './runtime';

export interface Changes {
  edits?: readonly RecordEdit[];
  settings?: Partial<Settings>;
}

/** The one write path: a SQLite transaction first, and memory only after it succeeds. */
export async function commitChanges(runtime: Runtime, changes: Changes): Promise<void> {
  const { edits = [], settings = {} } = changes;
  const recordChanges = await runtime.database.runTransaction(async (connection) => {
    const now = runtime.services.clock.getNow();
    const stored = await readEnvelopes(connection, edits);
    const envelopes = edits.map((edit) =>
      stampEdit(edit, stored.get(getRecordKey(edit)), now, runtime.deviceId),
    );
    await writeEnvelopes(connection, envelopes, true);
    await writeSettings(connection, settings);
    return envelopes.map((envelope) => ({
      ...envelope,
      previousBody: stored.get(getRecordKey(envelope))?.body ?? null,
    }));
  });

  const state = runtime.state.getState();
  refreshState(runtime, {
    records: applyRecordChanges(state.records, recordChanges),
    settings: changes.settings ? { ...state.settings, ...settings } : state.settings,
  });
}

export async function commitPrivateSettings(
  runtime: Runtime,
  values: Partial<PrivateSettings>,
): Promise<void> {
  await runtime.privateDatabase.runTransaction((connection) => writeSettings(connection, values));
  const { privateSettings } = runtime.state.getState();
  refreshState(runtime, { privateSettings: { ...privateSettings, ...values } });
}
