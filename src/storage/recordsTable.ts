import {
  getRecordKey,
  isNewerEnvelope,
  type Envelope,
  type RecordIdentity,
} from '../domain/envelope';
import { RECORD_SCHEMAS } from '../domain/recordKinds';
import {
  applyRecordChanges,
  EMPTY_RECORDS,
  type RecordChange,
  type Records,
} from '../domain/records';
import type { SqlConnection } from '../services/database';
import { BATCH_SIZE, type ProgressListener } from './batches';

/** One string for the whole history would be slower, because SQLite would keep growing it. */
const STARTUP_PAGE_SIZE = 1500;

export type EnvelopeRow = Omit<Envelope, 'body'> & { body: string | null };
export type EnvelopeChange = Envelope & RecordChange;

export const ENVELOPE_COLUMNS =
  'kind, records.id, body, updated_at AS updatedAt, device_id AS deviceId';

export function parseEnvelopeRow({ kind, id, body, updatedAt, deviceId }: EnvelopeRow): Envelope {
  return { kind, id, body: JSON.parse(body ?? 'null'), updatedAt, deviceId };
}

/** Reads a page as one string: crossing the native bridge once a row is several times slower. */
async function readLiveBodies(
  connection: SqlConnection,
  kind: string,
  afterId = '',
): Promise<{ id: string }[]> {
  const [page] = await connection.getAllAsync<{ bodies: string | null; lastId: string }>(
    `SELECT group_concat(body) AS bodies, max(id) AS lastId FROM (
       SELECT id, body FROM records WHERE kind = ? AND id > ? AND body IS NOT NULL
       ORDER BY id LIMIT ?)`,
    [kind, afterId, STARTUP_PAGE_SIZE],
  );
  const bodies = JSON.parse(`[${page?.bodies ?? ''}]`) as { id: string }[];
  if (bodies.length < STARTUP_PAGE_SIZE) return bodies;
  return bodies.concat(await readLiveBodies(connection, kind, page?.lastId));
}

export async function readLiveRecords(connection: SqlConnection): Promise<Records> {
  let records = EMPTY_RECORDS;
  for (const kind of Object.keys(RECORD_SCHEMAS)) {
    const bodies = await readLiveBodies(connection, kind);
    records = applyRecordChanges(
      records,
      bodies.map((body) => ({ kind, id: body.id, body, previousBody: null })),
    );
  }
  return records;
}

/** Returns the stored envelopes for `keys`, tombstones included, by `getRecordKey`. */
export async function readEnvelopes(
  connection: SqlConnection,
  keys: readonly RecordIdentity[],
): Promise<Map<string, Envelope>> {
  if (keys.length === 0) return new Map();
  const rows = await connection.getAllAsync<EnvelopeRow>(
    `SELECT ${ENVELOPE_COLUMNS} FROM json_each(?) AS keys
     CROSS JOIN records ON kind = keys.value ->> 0 AND records.id = keys.value ->> 1`,
    [JSON.stringify(keys.map(({ kind, id }) => [kind, id]))],
  );
  return new Map(rows.map((row) => [getRecordKey(row), parseEnvelopeRow(row)]));
}

/** Includes tombstones and unknown kinds. */
export async function readAllEnvelopes(
  connection: SqlConnection,
  onProgress: ProgressListener,
): Promise<Envelope[]> {
  const [{ totalCount } = { totalCount: 0 }] = await connection.getAllAsync<{ totalCount: number }>(
    'SELECT count(*) AS totalCount FROM records',
    [],
  );
  const envelopes: Envelope[] = [];
  while (envelopes.length < totalCount) {
    const last = envelopes.at(-1);
    const rows = await connection.getAllAsync<EnvelopeRow>(
      `SELECT ${ENVELOPE_COLUMNS} FROM records WHERE (kind, id) > (?, ?) ORDER BY kind, id LIMIT ?`,
      [last?.kind ?? '', last?.id ?? '', BATCH_SIZE],
    );
    if (rows.length === 0) throw new Error(`Read ${envelopes.length} of ${totalCount} records`);
    envelopes.push(...rows.map(parseEnvelopeRow));
    onProgress(envelopes.length / totalCount);
  }
  return envelopes;
}

export function createChanges(
  envelopes: readonly Envelope[],
  storedByKey: ReadonlyMap<string, Envelope>,
): EnvelopeChange[] {
  return envelopes.map((envelope) => ({
    ...envelope,
    previousBody: storedByKey.get(getRecordKey(envelope))?.body ?? null,
  }));
}

/** The merge of sync and restore: those of `envelopes` that win over the stored ones. */
export async function findNewerChanges(
  connection: SqlConnection,
  envelopes: readonly Envelope[],
): Promise<EnvelopeChange[]> {
  const storedByKey = await readEnvelopes(connection, envelopes);
  const newerEnvelopes = envelopes.filter((envelope) =>
    isNewerEnvelope(envelope, storedByKey.get(getRecordKey(envelope))),
  );
  return createChanges(newerEnvelopes, storedByKey);
}

/** `isDirty` marks the rows as not yet pushed to the cloud. */
export async function writeEnvelopes(
  connection: SqlConnection,
  envelopes: readonly Envelope[],
  { isDirty }: { isDirty: boolean },
): Promise<void> {
  if (envelopes.length === 0) return;
  const rows = envelopes.map(({ kind, id, body, updatedAt, deviceId }) => ({
    kind,
    id,
    body,
    updatedAt,
    deviceId,
  }));
  await connection.runAsync(
    `INSERT OR REPLACE INTO records (kind, id, body, updated_at, device_id, dirty)
     SELECT value ->> 'kind', value ->> 'id', value ->> 'body', value ->> 'updatedAt',
            value ->> 'deviceId', ?
     FROM json_each(?)`,
    [isDirty ? 1 : 0, JSON.stringify(rows)],
  );
}
