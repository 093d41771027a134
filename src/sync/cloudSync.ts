import { applyPull, fetchChanges, fetchWholeZone, listCurrentEnvelopes } from './cloudPull';
import { isConflict, pushDirtyRecords } from './cloudPush';
import { encodeGeneration } from './cloudRecords';
import {
  assertSameAccount,
  CloudSyncError,
  fetchAccountId,
  getFailure,
  isZoneMissing,
  sendRequest,
  type CloudContext,
  type CloudSession,
} from './cloudSession';
import { commitSettings } from './syncContext';

const MAX_CONFLICT_RETRY_COUNT = 3;

/** Runs any pending wipe of the signed-in account, before any other request. */
async function openSession(context: CloudContext): Promise<CloudSession> {
  const accountId = await fetchAccountId(context);
  const session = { ...context, accountId };
  const { pendingCloudWipeAccountIds: pendingIds } = context.getSettings();
  if (pendingIds.includes(accountId)) {
    try {
      await sendRequest(context, (cloud) => cloud.deleteZone());
    } catch (error) {
      if (!isZoneMissing(getFailure(error))) throw error;
    }
    await assertSameAccount(session);
    const remainingIds = pendingIds.filter((id) => id !== accountId);
    await commitSettings(context, { pendingCloudWipeAccountIds: remainingIds });
  }
  return session;
}

async function createGeneration(session: CloudSession): Promise<void> {
  const record = encodeGeneration(session.services.createId());
  const [result] = await sendRequest(session, (cloud) => cloud.pushRecords([record]));
  // After a conflict, the generation that another device has just created applies.
  if (result?.ok === false && !isConflict(result.error)) throw new CloudSyncError(result.error);
}

/** Merges with whatever zone the account has, or with a new one. Returns its generation id. */
async function joinZone(session: CloudSession): Promise<string> {
  await sendRequest(session, (cloud) => cloud.createZone());
  let pull = await fetchWholeZone(session);
  if (pull.generationId === null) {
    await createGeneration(session);
    pull = await fetchWholeZone(session);
  }
  if (pull.generationId === null) throw new CloudSyncError({ code: 'unknown' });
  await assertSameAccount(session);
  await applyPull(session, pull);
  return pull.generationId;
}

async function pullChanges(session: CloudSession, generationId: string): Promise<void> {
  const pull = await fetchChanges(session);
  // Another generation means that the zone was deleted and then created again.
  if (pull.generationId !== generationId) throw new CloudSyncError({ code: 'zoneNotFound' });
  await applyPull(session, pull);
}

/** A conflict is resolved by pulling again, because it does not always carry the server's copy. */
async function exchangeChanges(
  session: CloudSession,
  generationId: string,
  retryCount = 0,
): Promise<void> {
  await pullChanges(session, generationId);
  const failures = await pushDirtyRecords(session, generationId);
  if (failures.some(isConflict) && retryCount < MAX_CONFLICT_RETRY_COUNT) {
    return exchangeChanges(session, generationId, retryCount + 1);
  }
  if (failures[0]) throw new CloudSyncError(failures[0]);
}

/** One run of cloud sync. Throws a `CloudSyncError` when it cannot finish. */
export async function syncCloud(context: CloudContext): Promise<void> {
  const settings = context.getSettings();
  const shouldSync = settings.isCloudSyncEnabled && settings.cloudZoneLoss === null;
  if (!shouldSync) {
    if (settings.pendingCloudWipeAccountIds.length > 0) await openSession(context);
    return;
  }

  context.reportProgress({ phase: 'pull', completedCount: 0 });
  const session = await openSession(context);
  if (settings.cloudAccountId === null) {
    await commitSettings(session, { cloudAccountId: session.accountId });
  } else if (settings.cloudAccountId !== session.accountId) {
    throw new CloudSyncError({ code: 'accountChanged' });
  }

  const generationId = settings.cloudGenerationId ?? (await joinZone(session));
  try {
    await exchangeChanges(session, generationId);
    await commitSettings(session, { lastCloudSyncAt: session.services.clock.getNow() });
  } catch (error) {
    const failure = getFailure(error);
    if (!isZoneMissing(failure)) throw error;
    await assertSameAccount(session);
    // A key reset also waits for the user, because it can hide an earlier Delete all.
    const cloudZoneLoss = failure.code === 'encryptionKeyReset' ? 'keysReset' : 'dataDeleted';
    await commitSettings(session, { cloudZoneLoss });
  }
}

/** With the user's consent, queues this device's data for the signed-in account's zone. */
export async function rejoinCloud(context: CloudContext): Promise<void> {
  context.reportProgress({ phase: 'pull', completedCount: 0 });
  await joinZone(await openSession(context));
}

/** Pulls the account's quit and turns sync on. Returns false, with sync off, when it has none. */
export async function pullExistingQuit(context: CloudContext): Promise<boolean> {
  context.reportProgress({ phase: 'pull', completedCount: 0 });
  const session = await openSession(context);
  try {
    const pull = await fetchWholeZone(session);
    const liveKinds = listCurrentEnvelopes(pull)
      .filter(({ envelope, isBodyValid }) => isBodyValid && envelope.body !== null)
      .map(({ envelope }) => envelope.kind);
    if (!liveKinds.includes('profile') || !liveKinds.includes('plan')) return false;
    await assertSameAccount(session);
    await applyPull(session, pull, { isCloudSyncEnabled: true });
    return true;
  } catch (error) {
    if (isZoneMissing(getFailure(error))) return false;
    throw error;
  }
}
