import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createCloudService } from './cloud';

const RECORD = { recordType: 'Log', recordName: 'log_1', payload: '{}', changeTag: 'tag1' };

function createService(nativeFunctions) {
  return createCloudService({ isConfigured: () => true, ...nativeFunctions });
}

async function getPullError(nativeError) {
  const service = createService({ pullChanges: async () => ({ error: nativeError }) });
  return (await service.pullChanges(null)).error;
}

test('is null without the native module', () => {
  expect(createCloudService(null)).toBeNull();
});

test('is null in a build without iCloud', () => {
  expect(createService({ isConfigured: () => false })).toBeNull();
});

test('a null value is a success', async () => {
  const service = createService({ createZone: async () => ({ value: null }) });
  expect(await service.createZone()).toEqual({ ok: true, value: null });
});

test.each([
  ['networkFailure', 'network'],
  ['serverResponseLost', 'network'],
  ['zoneBusy', 'throttled'],
  ['accountTemporarilyUnavailable', 'notAuthenticated'],
  ['zoneNotFound', 'zoneNotFound'],
  ['userDeletedZone', 'userDeletedZone'],
  ['invalidArguments', 'configuration'],
  ['unknown', 'unknown'],
])('maps the CloudKit error %s to %s', async (name, code) => {
  expect(await getPullError({ name })).toEqual({ code });
});

test('maps every error name that the Swift module sends', async () => {
  const swiftSource = readFileSync('modules/cloud-zone/ios/ErrorCoding.swift', 'utf8');
  const names = swiftSource.match(/(?<=^ {2}\.\w+: ")\w+/gm);
  const errors = await Promise.all(names.map((name) => getPullError({ name })));
  expect(errors).not.toContainEqual({ code: 'unknown' });
});

test('distinguishes an encryption key reset from a deleted zone', async () => {
  const error = await getPullError({ name: 'zoneNotFound', isEncryptionKeyReset: true });
  expect(error).toEqual({ code: 'encryptionKeyReset' });
});

test('keeps the retry delay', async () => {
  const error = await getPullError({ name: 'requestRateLimited', retryAfterSeconds: 30 });
  expect(error).toEqual({ code: 'throttled', retryAfterSeconds: 30 });
});

test('converts the result of each pushed record', async () => {
  const conflict = { error: { name: 'serverRecordChanged', serverRecord: RECORD } };
  const service = createService({
    pushRecords: async () => ({ value: [{ value: 'tag2' }, conflict] }),
  });
  expect((await service.pushRecords([RECORD, RECORD])).value).toEqual([
    { ok: true, value: 'tag2' },
    { ok: false, error: { code: 'serverRecordChanged', serverRecord: RECORD } },
  ]);
});

test('reports the failure of a whole push', async () => {
  const service = createService({
    pushRecords: async () => ({ error: { name: 'limitExceeded' } }),
  });
  expect(await service.pushRecords([RECORD])).toEqual({
    ok: false,
    error: { code: 'limitExceeded' },
  });
});
