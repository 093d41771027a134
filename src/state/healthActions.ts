import { createPermissionTask } from '../sync/healthSync';
import { commitChanges, commitTransaction } from './commit';
import type { Runtime } from './runtime';

/** Enabling can prompt. A refusal leaves sync off and sets `settings.healthProblem`. */
export async function setHealthSyncEnabled(runtime: Runtime, isEnabled: boolean): Promise<void> {
  const worker = runtime.workers.health;
  if (!isEnabled) {
    worker.abortRun();
    await commitChanges(runtime, { settings: { isHealthSyncEnabled: false, healthProblem: null } });
    return;
  }

  const permission = await runtime.services.health.requestPermission();
  // A run in flight may have read the permission before the user answered the prompt.
  worker.abortRun();
  await commitTransaction(runtime, createPermissionTask(permission));
  worker.scheduleRun();
}
