import type { DatabaseName } from '../services/database';

/** Append-only: the script at index n takes a database from `user_version` n to n + 1. */
export const MIGRATIONS: Record<DatabaseName, readonly string[]> = {
  main: [
    `CREATE TABLE records (
       kind TEXT NOT NULL,
       id TEXT NOT NULL,
       body TEXT,
       updated_at INTEGER NOT NULL,
       device_id TEXT NOT NULL,
       dirty INTEGER NOT NULL,
       PRIMARY KEY (kind, id)
     ) WITHOUT ROWID;
     CREATE INDEX dirty_records ON records (kind, id) WHERE dirty = 1;
     CREATE TABLE cloud_records (
       record_name TEXT PRIMARY KEY,
       is_invalid INTEGER NOT NULL,
       change_tag TEXT
     );
     CREATE INDEX invalid_cloud_records ON cloud_records (record_name) WHERE is_invalid = 1;
     CREATE TABLE health_ledger (
       log_id TEXT PRIMARY KEY,
       version INTEGER NOT NULL,
       is_pending INTEGER NOT NULL DEFAULT 1,
       failure_count INTEGER NOT NULL DEFAULT 0
     ) WITHOUT ROWID;
     CREATE INDEX pending_health_entries ON health_ledger (log_id) WHERE is_pending = 1;
     CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;`,
  ],
  private: [
    `CREATE TABLE messages (sequence INTEGER PRIMARY KEY, body TEXT NOT NULL);
     CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;`,
  ],
};
