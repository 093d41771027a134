import { getRecordKey, type Envelope, type RecordEdit } from '../domain/envelope';
import { applyRecordChanges, EMPTY_RECORDS, type Records } from '../domain/records';
import type { SqlConnection } from '../services/database';

type EnvelopeRow = Omit<Envelope, 'body'> & { body: string | null };

/** Reads one JSON array a kind: crossing the native bridge once a row is several times slower. */
export async function readLiveRecords(connection: SqlConnection): Promise<Records> {
  const rows = await connection.getAllAsync<{ kind: string; bodies: string }>(
    `SELECT kind, '[' || group_concat(body) || ']' AS bodies
     FROM records WHERE body IS NOT NULL GROUP BY kind`,
    [],
  );
  const changes = rows.flatMap(({ kind, bodies }) =>
    (JSON.parse(bodies) as { id: string }[]).map((body) => ({
      kind,
      id: body.id,
      body,
      previousBody: null,
    })),
  );
  return applyRecordChanges(EMPTY_RECORDS, changes);
}

/** Returns the stored envelopes for `keys`, tombstones included, by `getRecordKey`. */
export async function readEnvelopes(
  connection: SqlConnection,
  keys: readonly Pick<RecordEdit, 'kind' | 'id'>[],
): Promise<Map<string, Envelope>> {
  if (keys.length === 0) return new Map();
  const rows = await connection.getAllAsync<EnvelopeRow>(
    `SELECT kind, records.id, body, updated_at AS updatedAt, device_id AS deviceId
     FROM json_each(?) AS keys
     CROSS JOIN records ON kind = keys.value ->> 0 AND records.id = keys.value ->> 1`,
    [JSON.stringify(keys.map(({ kind, id }) => [kind, id]))],
  );
  return new Map(
    rows.map((row) => [getRecordKey(row), { ...row, body: JSON.parse(row.body ?? 'null') }]),
  );
}

/** `isDirty` marks the rows as not yet pushed to the cloud. */
export async function writeEnvelopes(
  connection: SqlConnection,
  envelopes: readonly Envelope[],
  isDirty: boolean,
): Promise<void> {
  if (envelopes.length === 0) return;
  await connection.runAsync(
    `INSERT OR REPLACE INTO records (kind, id, body, updated_at, device_id, dirty)
     SELECT value ->> 'kind', value ->> 'id', value ->> 'body', value ->> 'updatedAt',
            value ->> 'deviceId', ?
     FROM json_each(?)`,
    [isDirty ? 1 : 0, JSON.stringify(envelopes)],
  );
}
