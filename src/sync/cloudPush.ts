import { getRecordKey, type Envelope } from '../domain/envelope';
import type { CloudResult } from '../services/cloud';
import { writeCloudMetadata, type CloudRecordMetadata } from '../storage/cloudRecordsTable';
import {
  countDirtyRecords,
  markRecordsSynced,
  readDirtyRecords,
  type DirtyRecord,
} from '../storage/pushQueue';
import { encodeEnvelope } from './cloudRecords';
import {
  assertSameAccount,
  CloudSyncError,
  getFailure,
  sendRequest,
  type CloudFailure,
  type CloudSession,
} from './cloudSession';

/** CloudKit's documented limit. The server may enforce a lower one. */
const PUSH_BATCH_SIZE = 400;

/** The change tag was stale. The record can be pushed again after a pull. */
export function isConflict({ code }: CloudFailure): boolean {
  return code === 'serverRecordChanged' || code === 'unknownItem';
}

function affectsOneRecord(failure: CloudFailure): boolean {
  return (
    isConflict(failure) || ['limitExceeded', 'configuration', 'unknown'].includes(failure.code)
  );
}

async function commitResults(
  session: CloudSession,
  batch: readonly DirtyRecord[],
  results: readonly CloudResult<string>[],
): Promise<void> {
  const savedEnvelopes: Envelope[] = [];
  const metadata: CloudRecordMetadata[] = [];
  batch.forEach(({ envelope }, index) => {
    const result = results[index];
    const recordName = getRecordKey(envelope);
    if (result?.ok) {
      savedEnvelopes.push(envelope);
      metadata.push({ recordName, changeTag: result.value, isInvalid: false });
    } else if (result?.error.code === 'unknownItem') {
      metadata.push({ recordName, changeTag: null, isInvalid: false });
    }
  });
  await session.commitTransaction(async (connection) => {
    await writeCloudMetadata(connection, metadata);
    await markRecordsSynced(connection, savedEnvelopes);
  });
}

async function pushBatch(
  session: CloudSession,
  generationId: string,
  batch: readonly DirtyRecord[],
): Promise<CloudFailure[]> {
  const records = batch.map(({ envelope, changeTag }) =>
    encodeEnvelope(envelope, generationId, changeTag),
  );
  await assertSameAccount(session);
  const results = await sendRequest(session, (cloud) => cloud.pushRecords(records));
  await commitResults(session, batch, results);

  const failures = results.flatMap((result) => (result.ok ? [] : [result.error]));
  const zoneFailure = failures.find((failure) => !affectsOneRecord(failure));
  if (zoneFailure) throw new CloudSyncError(zoneFailure);
  return failures;
}

async function pushWithHalving(
  session: CloudSession,
  generationId: string,
  batch: readonly DirtyRecord[],
): Promise<CloudFailure[]> {
  try {
    return await pushBatch(session, generationId, batch);
  } catch (error) {
    const failure = getFailure(error);
    if (failure.code !== 'limitExceeded') throw error;
    if (batch.length === 1) return [failure];
    const middleIndex = Math.ceil(batch.length / 2);
    return [
      ...(await pushWithHalving(session, generationId, batch.slice(0, middleIndex))),
      ...(await pushWithHalving(session, generationId, batch.slice(middleIndex))),
    ];
  }
}

/** Sends each dirty record once. Returns the failures of single records, which stay dirty. */
export async function pushDirtyRecords(
  session: CloudSession,
  generationId: string,
): Promise<CloudFailure[]> {
  function readBatch(after?: Envelope): Promise<DirtyRecord[]> {
    return session.runQuery((connection) => readDirtyRecords(connection, after, PUSH_BATCH_SIZE));
  }

  const dirtyCount = await session.runQuery(countDirtyRecords);
  const failures: CloudFailure[] = [];
  let completedCount = 0;
  let batch = await readBatch();
  while (batch.length > 0) {
    // Edits made during the push can add to `dirtyCount`.
    const totalCount = Math.max(dirtyCount, completedCount + batch.length);
    session.reportProgress({ phase: 'push', completedCount, totalCount });
    failures.push(...(await pushWithHalving(session, generationId, batch)));
    completedCount += batch.length;
    batch = await readBatch(batch.at(-1)?.envelope);
  }
  return failures;
}
