import { Mutex } from 'async-mutex';
import type { DatabaseName, DatabaseService, SqlConnection } from '../services/database';
import { MIGRATIONS } from './migrations';

/**
 * Launch reads the whole history, which takes fewer reads with large pages. The checkpoint interval
 * is in pages, and keeps the write-ahead log to about 1 MB.
 */
const CONNECTION_PRAGMAS =
  'PRAGMA page_size = 65536; PRAGMA journal_mode = WAL; PRAGMA wal_autocheckpoint = 16';

type Task<Value> = (connection: SqlConnection) => Promise<Value>;

/** One connection behind one mutex: in expo-sqlite, overlapping transactions corrupt each other. */
export interface Database {
  runQuery<Value>(task: Task<Value>): Promise<Value>;
  runTransaction<Value>(task: Task<Value>): Promise<Value>;
  /** Replaces the file with an empty database. After a failure the database stays closed. */
  recreateFile(): Promise<void>;
  close(): Promise<void>;
}

export class NewerDatabaseError extends Error {}

async function runInTransaction<Value>(
  connection: SqlConnection,
  task: Task<Value>,
): Promise<Value> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const value = await task(connection);
    await connection.execAsync('COMMIT');
    return value;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection, name: DatabaseName): Promise<void> {
  const migrations = MIGRATIONS[name];
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new NewerDatabaseError(
      `Database "${name}" has user_version ${version}; this build supports ${migrations.length}`,
    );
  }

  await connection.execAsync(CONNECTION_PRAGMAS);
  for (const [index, script] of migrations.entries()) {
    if (index < version) continue;
    await runInTransaction(connection, () =>
      connection.execAsync(`${script} PRAGMA user_version = ${index + 1};`),
    );
  }
}

async function openMigratedConnection(
  databases: DatabaseService,
  name: DatabaseName,
): Promise<SqlConnection> {
  const connection = await databases.openConnection(name);
  try {
    await applyMigrations(connection, name);
    return connection;
  } catch (error) {
    // Closing a damaged file can fail too, and must not hide `error`.
    await connection.closeAsync().catch(() => undefined);
    throw error;
  }
}

/** Rejects, and leaves the file untouched, when the database is damaged or from a newer build. */
export async function openDatabase(
  databases: DatabaseService,
  name: DatabaseName,
): Promise<Database> {
  const mutex = new Mutex();
  let connection: SqlConnection | null = await openMigratedConnection(databases, name);

  function requireConnection(): SqlConnection {
    if (!connection) throw new Error(`Database "${name}" is closed`);
    return connection;
  }

  async function closeConnection(): Promise<void> {
    const openConnection = connection;
    connection = null;
    await openConnection?.closeAsync();
  }

  async function recreateFile(): Promise<void> {
    await closeConnection();
    await databases.deleteDatabase(name);
    connection = await openMigratedConnection(databases, name);
  }

  return {
    runQuery: (task) => mutex.runExclusive(() => task(requireConnection())),
    runTransaction: (task) => mutex.runExclusive(() => runInTransaction(requireConnection(), task)),
    recreateFile: () => mutex.runExclusive(recreateFile),
    close: () => mutex.runExclusive(closeConnection),
  };
}
