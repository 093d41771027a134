import { enqueueAllLogs } from '../storage/healthLedger';
import { getFailure, type CloudContext } from '../sync/cloudSession';
import { pullExistingQuit, rejoinCloud } from '../sync/cloudSync';
import { getCloudProblem, IDLE_CLOUD_ACTIVITY, type CloudProblem } from './cloudStatus';
import { commitChanges, commitTransaction } from './commit';
import { updateState, type Runtime } from './runtime';
import { createCloudContext, updateCloudActivity } from './workers';

type CloudActionResult<Value> = { ok: true; value: Value } | { ok: false; problem: CloudProblem };

/** A failure goes to the caller, and leaves `cloudStatus` as it was. */
function runCloudAction<Value>(
  runtime: Runtime,
  action: (context: CloudContext) => Promise<Value>,
): Promise<CloudActionResult<Value>> {
  return runtime.workers.cloud.runExclusive(async (signal) => {
    try {
      const value = await action(createCloudContext(runtime, signal));
      updateCloudActivity(runtime, signal, IDLE_CLOUD_ACTIVITY);
      void syncCloudNow(runtime);
      return { ok: true, value };
    } catch (error) {
      updateCloudActivity(runtime, signal, { progress: null });
      return { ok: false, problem: getCloudProblem(getFailure(error)) };
    }
  });
}

/** Never rejects. The outcome is in `cloudStatus`. */
export function syncCloudNow(runtime: Runtime): Promise<void> {
  return runtime.workers.cloud.runNow();
}

/** Disabling keeps the data on both sides. An open decision returns when sync is enabled again. */
export async function setCloudSyncEnabled(runtime: Runtime, isEnabled: boolean): Promise<void> {
  await commitChanges(runtime, { settings: { isCloudSyncEnabled: isEnabled } });
  runtime.workers.cloud.abortRun();
  updateState(runtime, { cloudActivity: IDLE_CLOUD_ACTIVITY });
  void syncCloudNow(runtime);
}

/**
 * Answers `needsDecision` by merging this device's data into the signed-in account. The consent is
 * not stored: after a failure the question stays, so it never covers a later Delete all.
 */
export async function approveCloudUpload(runtime: Runtime): Promise<CloudActionResult<void>> {
  const result = await runCloudAction(runtime, rejoinCloud);
  // Health syncs between devices by itself, so the other device's Delete all emptied it here too.
  if (result.ok && runtime.state.getState().settings.isHealthSyncEnabled) {
    await commitTransaction(runtime, enqueueAllLogs);
    runtime.workers.health.scheduleRun();
  }
  return result;
}

/** For Welcome. Sync is on afterwards only when a quit was restored. */
export function restoreFromCloud(
  runtime: Runtime,
): Promise<CloudActionResult<'restored' | 'nothingToRestore'>> {
  return runCloudAction(runtime, async (context) =>
    (await pullExistingQuit(context)) ? 'restored' : 'nothingToRestore',
  );
}
