import { createStore } from 'zustand/vanilla';
import { createFormatter } from '../domain/formatter';
import { DEFAULT_PRIVATE_SETTINGS, DEFAULT_SETTINGS } from '../domain/settings';
import type { Services } from '../services/services';
import { openDatabase } from '../storage/database';
import { readLiveRecords } from '../storage/recordsTable';
import { readSettings } from '../storage/settingsTable';
import type { AppState } from './appState';
import { INITIAL_CHAT_STATE } from './chatState';
import { startClockTicker } from './clockTicker';
import { startDayClosing } from './dayClosing';
import { refreshState, type Runtime } from './runtime';
import { startEntitlementChecks } from './subscriptionActions';

export interface OpenRuntime extends Runtime {
  /** Stops the timers and listeners, and closes the databases. */
  close(): Promise<void>;
}

export async function openRuntime(services: Services): Promise<OpenRuntime> {
  const database = await openDatabase(services.databases, 'main');
  const privateDatabase = await openDatabase(services.databases, 'private');
  const initialState: AppState = {
    records: await database.runQuery(readLiveRecords),
    settings: await database.runQuery((connection) => readSettings(connection, DEFAULT_SETTINGS)),
    privateSettings: await privateDatabase.runQuery((connection) =>
      readSettings(connection, DEFAULT_PRIVATE_SETTINGS),
    ),
    now: services.clock.getNow(),
    quit: null,
  };
  const runtime: Runtime = {
    services,
    formatter: createFormatter(services.locale, services.clock),
    database,
    privateDatabase,
    deviceId: services.createId(),
    state: createStore(() => initialState),
    chatState: createStore(() => INITIAL_CHAT_STATE),
  };
  refreshState(runtime);

  const unsubscribes = [
    await startDayClosing(runtime),
    startClockTicker(runtime),
    startEntitlementChecks(runtime),
  ];
  return {
    ...runtime,
    async close() {
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      await database.close();
      await privateDatabase.close();
    },
  };
}
