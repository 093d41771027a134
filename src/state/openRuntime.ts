import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { createFormatter } from '../domain/formatter';
import { DEFAULT_PRIVATE_SETTINGS, DEFAULT_SETTINGS } from '../domain/settings';
import type { DatabaseService } from '../services/database';
import type { Services } from '../services/services';
import { openDatabase } from '../storage/database';
import { resumeInterruptedReset, type Databases } from '../storage/databaseReset';
import { readLiveRecords } from '../storage/recordsTable';
import { readSettings } from '../storage/settingsTable';
import { INITIAL_APP_STATE, type StoredState } from './appState';
import { INITIAL_CHAT_STATE } from './chatState';
import { startClockTicker } from './clockTicker';
import { countPendingChanges } from './commit';
import { startDayClosing } from './dayClosing';
import { refreshState, type Runtime, type RuntimeCore } from './runtime';
import { startEntitlementChecks } from './subscriptionActions';
import { createWorkers, startWorkers } from './workers';

interface OpenRuntime extends Runtime {
  /** Stops the timers and listeners, and closes the databases. */
  close(): Promise<void>;
}

async function openDatabases(service: DatabaseService): Promise<Databases> {
  const database = await openDatabase(service, 'main');
  try {
    return { database, privateDatabase: await openDatabase(service, 'private') };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Lets the commits that are already queued finish first. */
function closeDatabases({ commitMutex, database, privateDatabase }: RuntimeCore): Promise<void> {
  return commitMutex.runExclusive(async () => {
    await Promise.all([database.close(), privateDatabase.close()]);
  });
}

async function readStoredState({ database, privateDatabase }: Databases): Promise<StoredState> {
  const privateSettings = await privateDatabase.runQuery((connection) =>
    readSettings(connection, DEFAULT_PRIVATE_SETTINGS),
  );
  return database.runQuery(async (connection) => {
    const records = await readLiveRecords(connection);
    const settings = await readSettings(connection, DEFAULT_SETTINGS);
    const pendingChangeCount = await countPendingChanges(connection, settings);
    return { records, settings, privateSettings, pendingChangeCount };
  });
}

/**
 * Rejects with a `NewerDatabaseError` for a database from a newer build, and with SQLite's error for
 * a damaged one. The files are then closed and unchanged, so the call can be repeated.
 */
export async function openRuntime(services: Services): Promise<OpenRuntime> {
  const core: RuntimeCore = {
    services,
    formatter: createFormatter(services.locale, services.clock),
    deviceId: services.createId(),
    commitMutex: new Mutex(),
    chatMutex: new Mutex(),
    state: createStore(() => INITIAL_APP_STATE),
    chatState: createStore(() => INITIAL_CHAT_STATE),
    ...(await openDatabases(services.databases)),
  };
  try {
    await resumeInterruptedReset(core);
    refreshState(core, await readStoredState(core));
  } catch (error) {
    await closeDatabases(core);
    throw error;
  }

  const runtime: Runtime = { ...core, workers: createWorkers(core) };
  const unsubscribes = [
    startClockTicker(runtime),
    await startDayClosing(runtime),
    startEntitlementChecks(runtime),
    startWorkers(runtime),
  ];
  return {
    ...runtime,
    close() {
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      return closeDatabases(runtime);
    },
  };
}
