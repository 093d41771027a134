import type { SqlConnection } from '../services/database';

/** What this device last saw of one cloud record. */
export interface CloudRecordMetadata {
  recordName: string;
  changeTag: string | null;
  /** The record failed validation, so it was not applied. */
  isInvalid: boolean;
}

export async function writeCloudMetadata(
  connection: SqlConnection,
  rows: readonly CloudRecordMetadata[],
): Promise<void> {
  await connection.runAsync(
    `INSERT OR REPLACE INTO cloud_records (record_name, change_tag, is_invalid)
     SELECT value ->> 'recordName', value ->> 'changeTag', value ->> 'isInvalid' FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

export async function deleteCloudMetadata(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM cloud_records', []);
}

export async function countInvalidCloudRecords(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ rowCount: number }>(
    'SELECT count(*) AS rowCount FROM cloud_records WHERE is_invalid = 1',
    [],
  );
  return row?.rowCount ?? 0;
}
