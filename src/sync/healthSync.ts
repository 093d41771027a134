import type { HealthPermission } from '../services/health';
import {
  enqueueAllLogs,
  markEntriesDone,
  markEntriesFailed,
  readPendingEntries,
  type HealthEntry,
} from '../storage/healthLedger';
import {
  assertNotAborted,
  commitSettings,
  type SyncContext,
  type TransactionTask,
} from './syncContext';
import type { RunOutcome } from './syncWorker';

const HEALTH_BATCH_SIZE = 100;
/** Deleting a sample that is already gone can fail forever, so its attempts are bounded. */
export const MAX_DELETE_ATTEMPT_COUNT = 20;

/** Turns sync on and queues the whole history or, without permission, off with the reason. */
export function createPermissionTask(permission: HealthPermission): TransactionTask {
  return async (connection) => {
    if (permission !== 'granted') {
      return { settings: { isHealthSyncEnabled: false, healthProblem: permission } };
    }
    await enqueueAllLogs(connection);
    return {
      settings: { isHealthSyncEnabled: true, hasUsedHealthSync: true, healthProblem: null },
    };
  };
}

/** Makes the toggle follow a permission that changed in Settings. Returns true when granted. */
async function refreshPermission(context: SyncContext): Promise<boolean> {
  const permission = await context.services.health.getPermission();
  const isGranted = permission === 'granted';
  const { isHealthSyncEnabled, healthProblem } = context.getSettings();
  const hasChanged = isGranted ? healthProblem !== null : isHealthSyncEnabled;
  if (hasChanged) await context.commitTransaction(createPermissionTask(permission));
  return isGranted;
}

/** Returns false when the entry needs another attempt. */
async function applyEntry({ services }: SyncContext, entry: HealthEntry): Promise<boolean> {
  const { logId, version, log, failureCount } = entry;
  try {
    if (log) {
      const { caffeineMg, loggedAt } = log;
      await services.health.writeSample({ logId, version, caffeineMg, loggedAt });
    } else {
      await services.health.deleteSample(logId);
    }
    return true;
  } catch {
    return log === null && failureCount + 1 >= MAX_DELETE_ATTEMPT_COUNT;
  }
}

/** Returns the entries that failed. */
async function applyBatch(context: SyncContext, batch: HealthEntry[]): Promise<HealthEntry[]> {
  const doneEntries: HealthEntry[] = [];
  const failedEntries: HealthEntry[] = [];
  for (const entry of batch) {
    assertNotAborted(context.signal);
    if (await applyEntry(context, entry)) doneEntries.push(entry);
    else failedEntries.push(entry);
  }
  await context.commitTransaction(async (connection) => {
    await markEntriesDone(connection, doneEntries);
    await markEntriesFailed(connection, failedEntries);
  });
  return failedEntries;
}

/** Attempts each pending entry once, and returns the number that failed. */
async function applyPendingEntries(context: SyncContext): Promise<number> {
  function readBatch(afterLogId = ''): Promise<HealthEntry[]> {
    return context.runQuery((connection) =>
      readPendingEntries(connection, afterLogId, HEALTH_BATCH_SIZE),
    );
  }

  let failedCount = 0;
  let batch = await readBatch();
  while (batch.length > 0) {
    const failedEntries = await applyBatch(context, batch);
    failedCount += failedEntries.length;
    // A whole batch of failed writes means that the health store is down or rate-limited.
    if (failedEntries.filter(({ log }) => log !== null).length === HEALTH_BATCH_SIZE) break;
    batch = await readBatch(batch.at(-1)?.logId);
  }
  return failedCount;
}

/** One run of health sync: any pending wipe, then the pending ledger entries. */
export async function syncHealth(context: SyncContext): Promise<RunOutcome> {
  const { isHealthSyncEnabled, healthProblem, isHealthWipePending } = context.getSettings();
  const hasWork = isHealthSyncEnabled || healthProblem !== null || isHealthWipePending;
  if (!hasWork || !(await refreshPermission(context))) return { shouldRetry: false };

  if (isHealthWipePending) {
    await context.services.health.deleteAllSamples();
    await commitSettings(context, { isHealthWipePending: false });
  }
  if (!context.getSettings().isHealthSyncEnabled) return { shouldRetry: false };

  // Errors are opaque, so only the permission distinguishes a revocation from a transient failure.
  const failedCount = await applyPendingEntries(context);
  return { shouldRetry: failedCount > 0 && (await refreshPermission(context)) };
}
