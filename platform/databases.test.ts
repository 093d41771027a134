import { openDatabaseAsync } from 'expo-sqlite';
import { beforeEach, expect, test, vi } from 'vitest';
import { fileContents } from '../test/support/fakeExpoFileSystem';
import { createDatabaseService } from './databases';

vi.mock('expo-file-system', () => import('../test/support/fakeExpoFileSystem'));
vi.mock('expo-sqlite', () => ({ openDatabaseAsync: vi.fn() }));

const NO_BACKUP_URI = 'file:///Application%20Support/NoBackup';
const service = createDatabaseService({ ensureNoBackupDirectory: async () => NO_BACKUP_URI });

beforeEach(() => fileContents.clear());

test('opens the private database outside backups', async () => {
  await service.openConnection('private');
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('private.db', {}, NO_BACKUP_URI);
});

test('opens the main database in the documents directory', async () => {
  await service.openConnection('main');
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('main.db', {}, 'file:///documents/SQLite');
});

test('deletion removes the -wal and -shm files too', async () => {
  for (const suffix of ['', '-wal', '-shm'])
    fileContents.set(`${NO_BACKUP_URI}/private.db${suffix}`, '');
  await service.deleteDatabase('private');
  expect(fileContents.size).toBe(0);
});

test('deleting a missing database changes nothing', async () => {
  fileContents.set('file:///documents/SQLite/main.db', '');
  await service.deleteDatabase('private');
  expect(fileContents.size).toBe(1);
});
