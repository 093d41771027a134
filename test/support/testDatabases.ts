import initSqlJs, { type Database } from 'sql.js';
import type { DatabaseName, SqlConnection, SqlValue } from '../../src/services/database';

export type TestDatabases = ReturnType<typeof createTestDatabases>;

function selectRows<Row>(database: Database, sql: string, params: SqlValue[]) {
  const statement = database.prepare(sql, params);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/** A `DatabaseService` on real SQLite, whose files are byte arrays in memory. */
export function createTestDatabases() {
  /** Each file as of the last time that its connection closed. */
  const files = new Map<DatabaseName, Uint8Array>();
  let statementCount = 0;
  let failingStatementNumber = 0;

  function countStatement(sql: string) {
    statementCount += 1;
    if (statementCount === failingStatementNumber) throw new Error(`Injected failure in: ${sql}`);
  }

  return {
    async openConnection(name: DatabaseName): Promise<SqlConnection> {
      const sqlJs = await initSqlJs();
      const database = new sqlJs.Database(Uint8Array.from(files.get(name) ?? []));
      // In WAL mode sql.js leaks each connection's shared memory. An exclusive lock needs none.
      database.run('PRAGMA locking_mode = EXCLUSIVE');
      return {
        async execAsync(script) {
          for (const statement of database.iterateStatements(script)) {
            countStatement(statement.getSQL());
            statement.run();
          }
        },
        async runAsync(sql, params) {
          countStatement(sql);
          database.run(sql, params);
        },
        async getAllAsync(sql, params) {
          countStatement(sql);
          return selectRows(database, sql, params);
        },
        async closeAsync() {
          files.set(name, database.export());
          database.close();
        },
      };
    },
    async deleteDatabase(name: DatabaseName) {
      files.delete(name);
    },

    files,
    getStatementCount: () => statementCount,
    /** Makes one later statement reject without running. An `offset` of 1 is the next one. */
    failStatement(offset: number) {
      failingStatementNumber = statementCount + offset;
    },
  };
}
