export type SqlValue = string | number | null;

/** `private` holds the chat and the health flags, in a directory that system backups leave out. */
export type DatabaseName = 'main' | 'private';

/** One SQLite connection: the part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseService {
  openConnection(name: DatabaseName): Promise<SqlConnection>;
  /** Removes the file of a closed database. Does nothing when there is none. */
  deleteDatabase(name: DatabaseName): Promise<void>;
}
