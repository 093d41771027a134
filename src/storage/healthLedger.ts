import type { CanLog } from '../domain/logs';
import type { SqlConnection } from '../services/database';

export interface HealthEntry {
  logId: string;
  /** The sample's version: the log's stamp, raised when needed to exceed the previous version. */
  version: number;
  failureCount: number;
  /** Null when the sample is to be deleted. */
  log: CanLog | null;
}

// Two devices can give a log equal stamps, and the health store drops a write of an equal version.
const REQUEUE_CLAUSE = `ON CONFLICT (log_id) DO UPDATE
  SET version = max(excluded.version, version + 1), is_pending = 1, failure_count = 0`;

/** While sync is off, only logs that may already have a sample are queued. */
export async function enqueueChangedLogs(
  connection: SqlConnection,
  logIds: readonly string[],
  isSyncEnabled: boolean,
): Promise<void> {
  if (logIds.length === 0) return;
  await connection.runAsync(
    `INSERT INTO health_ledger (log_id, version)
     SELECT records.id, updated_at FROM json_each(?)
     CROSS JOIN records ON kind = 'log' AND records.id = value
     WHERE (? AND body IS NOT NULL) OR records.id IN (SELECT log_id FROM health_ledger)
     ${REQUEUE_CLAUSE}`,
    [JSON.stringify(logIds), isSyncEnabled ? 1 : 0],
  );
}

export async function enqueueAllLogs(connection: SqlConnection): Promise<void> {
  await connection.runAsync(
    `INSERT INTO health_ledger (log_id, version)
     SELECT id, updated_at FROM records WHERE kind = 'log' AND body IS NOT NULL
     ${REQUEUE_CLAUSE}`,
    [],
  );
}

/** Reads in `logId` order, from the first id above `afterLogId`. */
export async function readPendingEntries(
  connection: SqlConnection,
  afterLogId: string,
  limit: number,
): Promise<HealthEntry[]> {
  const rows = await connection.getAllAsync<Omit<HealthEntry, 'log'> & { log: string | null }>(
    `SELECT log_id AS logId, version, failure_count AS failureCount, body AS log
     FROM health_ledger INDEXED BY pending_health_entries
     CROSS JOIN records ON kind = 'log' AND id = log_id
     WHERE is_pending = 1 AND log_id > ? ORDER BY log_id LIMIT ?`,
    [afterLogId, limit],
  );
  return rows.map((row) => ({ ...row, log: JSON.parse(row.log ?? 'null') }));
}

/** Skips an entry that was queued again since it was read, because its version differs. */
async function updateEntries(
  connection: SqlConnection,
  entries: readonly HealthEntry[],
  assignment: string,
): Promise<void> {
  if (entries.length === 0) return;
  await connection.runAsync(
    `UPDATE health_ledger SET ${assignment}
     WHERE (log_id, version) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(entries.map(({ logId, version }) => [logId, version]))],
  );
}

export function markEntriesDone(
  connection: SqlConnection,
  entries: readonly HealthEntry[],
): Promise<void> {
  return updateEntries(connection, entries, 'is_pending = 0');
}

export function markEntriesFailed(
  connection: SqlConnection,
  entries: readonly HealthEntry[],
): Promise<void> {
  return updateEntries(connection, entries, 'failure_count = failure_count + 1');
}
