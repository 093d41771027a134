import type { RetainedSettings } from '../domain/settings';
import type { Database } from './database';
import { readSettings, writeSettings } from './settingsTable';

export interface Databases {
  database: Database;
  privateDatabase: Database;
}

/** Stored in the private database during a reset, so that an interrupted reset can resume. */
interface ResetMarker {
  pendingReset: RetainedSettings | null;
}

function writeMarker(privateDatabase: Database, marker: ResetMarker): Promise<void> {
  return privateDatabase.runTransaction((connection) => writeSettings(connection, marker));
}

async function resetMainDatabase(
  { database, privateDatabase }: Databases,
  retained: RetainedSettings,
): Promise<void> {
  try {
    await database.recreateFile();
    await database.runTransaction((connection) => writeSettings(connection, retained));
    await writeMarker(privateDatabase, { pendingReset: null });
  } catch (error) {
    // The next launch repeats the reset, so it would erase anything saved from now on.
    await database.close();
    throw error;
  }
}

/** Replaces both files with empty databases that hold only `retained`. */
export async function resetDatabases(
  databases: Databases,
  retained: RetainedSettings,
): Promise<void> {
  await databases.privateDatabase.recreateFile();
  await writeMarker(databases.privateDatabase, { pendingReset: retained });
  await resetMainDatabase(databases, retained);
}

export async function resumeInterruptedReset(databases: Databases): Promise<void> {
  const { pendingReset } = await databases.privateDatabase.runQuery((connection) =>
    readSettings<ResetMarker>(connection, { pendingReset: null }),
  );
  if (pendingReset) await resetMainDatabase(databases, pendingReset);
}
