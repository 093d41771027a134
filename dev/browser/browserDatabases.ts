import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseService } from '../../src/services/database';

export const DATABASE_BEHAVIORS = ['working', 'diskFull'] as const;

export interface DatabaseState {
  behavior: (typeof DATABASE_BEHAVIORS)[number];
}

/** Real SQLite, through expo-sqlite's WebAssembly build. The dev panel can make its writes fail. */
export function createBrowserDatabases(state: DatabaseState): DatabaseService {
  return {
    async openConnection(name) {
      const database = await openDatabaseAsync(`${name}.db`);
      // Without shared memory, SQLite can use a write-ahead log only with exclusive locking.
      await database.execAsync('PRAGMA locking_mode = EXCLUSIVE');
      return {
        execAsync: (sql) => database.execAsync(sql),
        getAllAsync: (sql, params) => database.getAllAsync(sql, params),
        closeAsync: () => database.closeAsync(),
        async runAsync(sql, params) {
          if (state.behavior === 'diskFull') throw new Error('database or disk is full');
          return database.runAsync(sql, params);
        },
      };
    },
    deleteDatabase: (name) => deleteDatabaseAsync(`${name}.db`),
  };
}
