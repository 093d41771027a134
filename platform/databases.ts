import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { DeviceSystemModule } from '../modules/device-system/deviceSystemModule';
import type { DatabaseName, DatabaseService } from '../src/services/database';

/** expo-sqlite's `deleteDatabaseAsync` leaves the write-ahead log, which can still hold rows. */
const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

export function createDatabaseService(deviceSystem: DeviceSystemModule): DatabaseService {
  // A URI, not a path: expo-sqlite parses it as a URL, and "Application Support" has a space.
  async function getDirectoryUri(name: DatabaseName): Promise<string> {
    return name === 'private'
      ? deviceSystem.ensureNoBackupDirectory()
      : new Directory(Paths.document, 'SQLite').uri;
  }

  return {
    async openConnection(name) {
      return openDatabaseAsync(`${name}.db`, {}, await getDirectoryUri(name));
    },
    async deleteDatabase(name) {
      const directoryUri = await getDirectoryUri(name);
      for (const suffix of FILE_SUFFIXES) {
        const file = new File(directoryUri, `${name}.db${suffix}`);
        if (file.exists) file.delete();
      }
    },
  };
}
