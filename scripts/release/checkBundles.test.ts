import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { checkBundles } from './checkBundles';

let directory;

function checkExport({ sources = [], sizeBytes = 100 }) {
  const fileMetadata = { ios: { bundle: 'index.hbc' }, android: { bundle: 'index.hbc' } };
  const sourceMap = { sources: ['/platform/health.ts', '/platform/health.android.ts', ...sources] };
  writeFileSync(join(directory, 'metadata.json'), JSON.stringify({ fileMetadata }));
  writeFileSync(join(directory, 'index.hbc'), Buffer.alloc(sizeBytes));
  writeFileSync(join(directory, 'index.hbc.map'), JSON.stringify(sourceMap));
  return checkBundles(directory);
}

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'export-'));
  vi.spyOn(console, 'log').mockReturnValue();
});
afterEach(() => rmSync(directory, { recursive: true }));

test('a missing export names the build command', () => {
  expect(checkBundles(directory)).toEqual([expect.stringContaining('npm run build:phones')]);
});

test.each(['/dev/fakes/cloud.ts', '/test/support/builders.ts', '/src/a.test.ts'])(
  'a bundle that contains %s fails',
  (source) => {
    expect(checkExport({ sources: [source] })).toContain(`The ios bundle contains ${source}`);
  },
);

test('the dev directory of a library passes', () => {
  expect(checkExport({ sources: ['/node_modules/library/dev/index.js'] })).toEqual([]);
});

test('bytecode at the size limit fails', () => {
  expect(checkExport({ sizeBytes: 5_500_000 })).toContain('ios bytecode: 5.50 MB (limit 5.5 MB)');
});
