import type { Settings } from '../domain/settings';
import type { CloudRecord } from '../services/cloud';
import type { SqlConnection } from '../services/database';
import { mapBatches } from '../storage/batches';
import {
  countInvalidCloudRecords,
  deleteCloudMetadata,
  writeCloudMetadata,
  type CloudRecordMetadata,
} from '../storage/cloudRecordsTable';
import { markAllRecordsDirty, markRecordsSynced } from '../storage/pushQueue';
import { findNewerChanges, writeEnvelopes, type EnvelopeChange } from '../storage/recordsTable';
import {
  decodeEnvelope,
  decodeGenerationId,
  GENERATION_RECORD_NAME,
  type PulledEnvelope,
} from './cloudRecords';
import { getFailure, sendRequest, type CloudSession } from './cloudSession';

/** All the pages of one pull, not yet applied. */
interface Pull {
  /** True when it started without a change token, so that it lists the whole zone. */
  isFull: boolean;
  /** Null when the zone has no generation record. */
  generationId: string | null;
  changeToken: string | null;
  envelopesByName: Map<string, PulledEnvelope>;
}

function addRecord(pull: Pull, record: CloudRecord): CloudRecordMetadata {
  const { recordName, changeTag } = record;
  if (recordName === GENERATION_RECORD_NAME) {
    pull.generationId = decodeGenerationId(record);
    return { recordName, changeTag, isInvalid: false };
  }
  const pulled = decodeEnvelope(record);
  if (pulled) pull.envelopesByName.set(recordName, pulled);
  return { recordName, changeTag, isInvalid: !pulled?.isBodyValid };
}

async function fetchPages(
  session: CloudSession,
  start: Pick<Pull, 'generationId' | 'changeToken'>,
): Promise<Pull> {
  const pull: Pull = { ...start, isFull: start.changeToken === null, envelopesByName: new Map() };
  let hasMore = true;
  while (hasMore) {
    const page = await sendRequest(session, (cloud) => cloud.pullChanges(pull.changeToken));
    const metadata = page.records.map((record) => addRecord(pull, record));
    // Change tags are too large to hold in memory. Storing them before their records is safe,
    // because no push starts until a pull has been applied.
    if (metadata.length > 0) {
      await session.commitTransaction((connection) => writeCloudMetadata(connection, metadata));
    }
    session.reportProgress({ phase: 'pull', completedCount: pull.envelopesByName.size });
    pull.changeToken = page.changeToken;
    hasMore = page.hasMore;
  }
  return pull;
}

export async function fetchWholeZone(session: CloudSession): Promise<Pull> {
  await session.commitTransaction(async (connection) => {
    await deleteCloudMetadata(connection);
    return { settings: { cloudChangeToken: null } };
  });
  return fetchPages(session, { generationId: null, changeToken: null });
}

export async function fetchChanges(session: CloudSession): Promise<Pull> {
  const { cloudGenerationId: generationId, cloudChangeToken: changeToken } = session.getSettings();
  if (changeToken === null) return fetchWholeZone(session);
  try {
    return await fetchPages(session, { generationId, changeToken });
  } catch (error) {
    if (getFailure(error).code !== 'changeTokenExpired') throw error;
    return fetchWholeZone(session);
  }
}

/** Leaves out the records of earlier generations. */
export function listCurrentEnvelopes(pull: Pull): PulledEnvelope[] {
  const envelopes = [...pull.envelopesByName.values()];
  return envelopes.filter(({ generationId }) => generationId === pull.generationId);
}

async function mergeBatch(
  connection: SqlConnection,
  batch: readonly PulledEnvelope[],
): Promise<EnvelopeChange[]> {
  const validEnvelopes = batch
    .filter((pulled) => pulled.isBodyValid)
    .map(({ envelope }) => envelope);
  const changes = await findNewerChanges(connection, validEnvelopes);
  await writeEnvelopes(connection, changes, { isDirty: false });
  // Includes the invalid records, so that an older local copy is not pushed over one.
  const allEnvelopes = batch.map(({ envelope }) => envelope);
  await markRecordsSynced(connection, allEnvelopes);
  return changes;
}

/** Applies `pull` in one commit, which also binds this device to its account and generation. */
export function applyPull(
  session: CloudSession,
  pull: Pull,
  otherSettings: Partial<Settings> = {},
): Promise<void> {
  return session.commitTransaction(async (connection) => {
    // The merge dequeues what the cloud has, which leaves queued exactly what it lacks.
    if (pull.isFull) await markAllRecordsDirty(connection);
    const envelopes = listCurrentEnvelopes(pull);
    return {
      recordChanges: await mapBatches(envelopes, (batch) => mergeBatch(connection, batch)),
      settings: {
        ...otherSettings,
        cloudAccountId: session.accountId,
        cloudGenerationId: pull.generationId,
        cloudChangeToken: pull.changeToken,
        cloudZoneLoss: null,
        invalidCloudRecordCount: await countInvalidCloudRecords(connection),
      },
    };
  });
}
