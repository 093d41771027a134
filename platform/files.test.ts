import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { beforeEach, expect, test, vi } from 'vitest';
import { fileContents } from '../test/support/fakeExpoFileSystem';
import { createFileService } from './files';

vi.mock('expo-file-system', () => import('../test/support/fakeExpoFileSystem'));
vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-sharing', () => ({ shareAsync: vi.fn() }));

const CSV_FILE = { name: 'logs.csv', mimeType: 'text/csv', text: 'a,b' };
const service = createFileService();

function pickFileWithText(text) {
  const uri = 'file:///cache/DocumentPicker/1.json';
  fileContents.set(uri, text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'backup.json', uri }] });
  return service.pickFile();
}

function getSharedText() {
  return fileContents.get(shareAsync.mock.lastCall[0]);
}

beforeEach(() => fileContents.clear());

test('a shared file stays readable after the share sheet closes', async () => {
  await service.shareFile(CSV_FILE);
  expect(getSharedText()).toBe('a,b');
});

test('sharing the same name again replaces the file', async () => {
  await service.shareFile(CSV_FILE);
  await service.shareFile({ ...CSV_FILE, text: 'c' });
  expect(getSharedText()).toBe('c');
});

test('a cancelled pick returns null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await service.pickFile()).toBeNull();
});

test('a picked file has a size even when the picker reports none', async () => {
  expect(await pickFileWithText('{}')).toMatchObject({ name: 'backup.json', sizeBytes: 2 });
});

test('reads the text of a picked file', async () => {
  const file = await pickFileWithText('{}');
  expect(await file.readText()).toBe('{}');
});

test('deleteCachedFiles removes only shared and picked copies', async () => {
  fileContents.set('file:///cache/font.ttf', '');
  await service.shareFile(CSV_FILE);
  await pickFileWithText('{}');
  await service.deleteCachedFiles();
  expect([...fileContents.keys()]).toEqual(['file:///cache/font.ttf']);
});

test('deleteCachedFiles succeeds with an empty cache', async () => {
  await expect(service.deleteCachedFiles()).resolves.toBeUndefined();
});
