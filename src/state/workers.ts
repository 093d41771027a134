import { millisecondsInSecond } from 'date-fns/constants';
import type { Unsubscribe } from '../services/events';
import { getFailure, type CloudContext, type CloudFailure } from '../sync/cloudSession';
import { syncCloud } from '../sync/cloudSync';
import { syncHealth } from '../sync/healthSync';
import { assertNotAborted, type SyncContext } from '../sync/syncContext';
import { createSyncWorker, type RunOutcome } from '../sync/syncWorker';
import type { AppState } from './appState';
import { IDLE_CLOUD_ACTIVITY, type CloudActivity } from './cloudStatus';
import { commitTransaction } from './commit';
import { haveRemindersChanged, reconcileReminders } from './reminderSchedule';
import { updateState, type Runtime, type RuntimeCore, type Workers } from './runtime';

/** Time cannot fix these, so they get no retry timer. */
const PERMANENT_FAILURE_CODES: readonly CloudFailure['code'][] = [
  'noAccount',
  'restricted',
  'accountChanged',
  'configuration',
];

function createSyncContext(runtime: RuntimeCore, signal: AbortSignal): SyncContext {
  return {
    services: runtime.services,
    signal,
    getSettings: () => runtime.state.getState().settings,
    runQuery: runtime.database.runQuery,
    commitTransaction: (task) =>
      commitTransaction(runtime, (connection) => {
        assertNotAborted(signal);
        return task(connection);
      }),
  };
}

export function updateCloudActivity(
  runtime: RuntimeCore,
  signal: AbortSignal,
  patch: Partial<CloudActivity>,
): void {
  if (signal.aborted) return;
  updateState(runtime, { cloudActivity: { ...runtime.state.getState().cloudActivity, ...patch } });
}

export function createCloudContext(runtime: RuntimeCore, signal: AbortSignal): CloudContext {
  return {
    ...createSyncContext(runtime, signal),
    reportProgress: (progress) => updateCloudActivity(runtime, signal, { progress }),
  };
}

async function runCloudSync(runtime: RuntimeCore, signal: AbortSignal): Promise<RunOutcome> {
  try {
    await syncCloud(createCloudContext(runtime, signal));
    updateCloudActivity(runtime, signal, IDLE_CLOUD_ACTIVITY);
    return { shouldRetry: false };
  } catch (error) {
    const failure = getFailure(error);
    updateCloudActivity(runtime, signal, { progress: null, failure });
    if (PERMANENT_FAILURE_CODES.includes(failure.code)) return { shouldRetry: false };
    const retryAfterMs = (failure.retryAfterSeconds ?? 0) * millisecondsInSecond;
    return { shouldRetry: true, retryAfterMs };
  }
}

export function createWorkers(runtime: RuntimeCore): Workers {
  const { services } = runtime;
  return {
    cloud: createSyncWorker(services, (signal) => runCloudSync(runtime, signal)),
    health: createSyncWorker(services, (signal) => syncHealth(createSyncContext(runtime, signal))),
    reminders: createSyncWorker(services, () => reconcileReminders(runtime)),
  };
}

function handleStateChange(workers: Workers, state: AppState, previous: AppState): void {
  const { records, settings, pendingChangeCount } = state;
  // Editing a row that is already dirty leaves the count as it was.
  const hasDirtyEdit = pendingChangeCount > 0 && records !== previous.records;
  if (hasDirtyEdit || pendingChangeCount > previous.pendingChangeCount) workers.cloud.scheduleRun();

  if (settings.isHealthSyncEnabled && records.logsByDay !== previous.records.logsByDay) {
    workers.health.scheduleRun();
  }
  if (haveRemindersChanged(state, previous)) void workers.reminders.runNow();
}

/** Runs each worker now, and then whenever it may have work. */
export function startWorkers({ workers, state, services }: Runtime): Unsubscribe {
  const unsubscribes = [
    state.subscribe((current, previous) => handleStateChange(workers, current, previous)),
    services.events.addReconnectListener(() => void workers.cloud.runNow()),
  ];
  Object.values(workers).forEach((worker) => void worker.runNow());
  return () => {
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    Object.values(workers).forEach((worker) => worker.stop());
  };
}
