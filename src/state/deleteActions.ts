import { DEFAULT_SETTINGS, type RetainedSettings, type Settings } from '../domain/settings';
import { resetDatabases } from '../storage/databaseReset';
import { EMPTY_STORED_STATE } from './appState';
import { clearChat } from './chatActions';
import { INITIAL_CHAT_STATE } from './chatState';
import { IDLE_CLOUD_ACTIVITY } from './cloudStatus';
import { refreshState, type Runtime } from './runtime';

type DeleteScope = 'device' | 'deviceAndCloud';

function getRetainedSettings(
  settings: Settings,
  scope: DeleteScope,
  hasHealthPermission: boolean,
): RetainedSettings {
  const accountIds = new Set(settings.pendingCloudWipeAccountIds);
  if (scope === 'deviceAndCloud' && settings.cloudAccountId)
    accountIds.add(settings.cloudAccountId);
  return {
    entitlement: settings.entitlement,
    // The permission alone is enough, since an earlier install may have written samples.
    isHealthWipePending:
      settings.isHealthWipePending || settings.hasUsedHealthSync || hasHealthPermission,
    pendingCloudWipeAccountIds: [...accountIds],
  };
}

async function deleteData(runtime: Runtime, scope: DeleteScope): Promise<void> {
  const { files, health } = runtime.services;
  const workers = Object.values(runtime.workers);
  // `clearChat` waits for a reply in flight, which would otherwise be saved to the new database.
  // A failure of these three calls must not stop the deletion.
  await Promise.allSettled([clearChat(runtime), files.deleteCachedFiles()]);
  const healthPermission = await health.getPermission().catch(() => null);

  await runtime.commitMutex.runExclusive(async () => {
    const { settings } = runtime.state.getState();
    const retained = getRetainedSettings(settings, scope, healthPermission === 'granted');
    await resetDatabases(runtime, retained);
    workers.forEach((worker) => worker.abortRun());
    runtime.chatState.setState(INITIAL_CHAT_STATE, true);
    refreshState(runtime, {
      ...EMPTY_STORED_STATE,
      settings: { ...DEFAULT_SETTINGS, ...retained },
      cloudActivity: IDLE_CLOUD_ACTIVITY,
    });
  });
  workers.forEach((worker) => void worker.runNow());
}

/** Resolves once the device's data is gone. The settings show the wipes that are still pending. */
export function deleteAllData(runtime: Runtime): Promise<void> {
  return deleteData(runtime, 'deviceAndCloud');
}

/** Answers `needsDecision`. It does not modify the cloud, which may hold a new quit by now. */
export function deleteDeviceData(runtime: Runtime): Promise<void> {
  return deleteData(runtime, 'device');
}
