import type { Envelope, RecordIdentity } from '../domain/envelope';
import type { SqlConnection } from '../services/database';
import { ENVELOPE_COLUMNS, parseEnvelopeRow, type EnvelopeRow } from './recordsTable';

// The push queue is the dirty rows of `records`.

export interface DirtyRecord {
  envelope: Envelope;
  /** Null when the cloud has no such record. */
  changeTag: string | null;
}

export async function countDirtyRecords(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ rowCount: number }>(
    'SELECT count(*) AS rowCount FROM records INDEXED BY dirty_records WHERE dirty = 1',
    [],
  );
  return row?.rowCount ?? 0;
}

/** Reads in key order, from the first key above `after`. */
export async function readDirtyRecords(
  connection: SqlConnection,
  after: RecordIdentity | undefined,
  limit: number,
): Promise<DirtyRecord[]> {
  const rows = await connection.getAllAsync<EnvelopeRow & Pick<DirtyRecord, 'changeTag'>>(
    `SELECT ${ENVELOPE_COLUMNS}, change_tag AS changeTag
     FROM records INDEXED BY dirty_records
     LEFT JOIN cloud_records ON record_name = kind || '_' || id
     WHERE dirty = 1 AND (kind, id) > (?, ?) ORDER BY kind, id LIMIT ?`,
    [after?.kind ?? '', after?.id ?? '', limit],
  );
  return rows.map((row) => ({ envelope: parseEnvelopeRow(row), changeTag: row.changeTag }));
}

/** Dequeues each row whose stamp is no later than the cloud's. A row edited since stays dirty. */
export async function markRecordsSynced(
  connection: SqlConnection,
  cloudEnvelopes: readonly Envelope[],
): Promise<void> {
  const stamps = cloudEnvelopes.map(({ kind, id, updatedAt, deviceId }) => ({
    kind,
    id,
    updatedAt,
    deviceId,
  }));
  await connection.runAsync(
    `UPDATE records SET dirty = 0 WHERE (kind, id) IN (
       SELECT kind, records.id FROM json_each(?)
       CROSS JOIN records ON kind = value ->> 'kind' AND records.id = value ->> 'id'
       WHERE dirty = 1 AND (updated_at, device_id) <= (value ->> 'updatedAt', value ->> 'deviceId')
     )`,
    [JSON.stringify(stamps)],
  );
}

export async function markAllRecordsDirty(connection: SqlConnection): Promise<void> {
  await connection.runAsync('UPDATE records SET dirty = 1 WHERE dirty = 0', []);
}
