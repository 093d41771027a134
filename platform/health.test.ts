import * as HealthKit from '@kingstinct/react-native-healthkit';
import { beforeEach, expect, test, vi } from 'vitest';
import { createHealthService } from './health';

vi.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  authorizationStatusFor: vi.fn(),
  deleteObjects: vi.fn(async () => 1),
  isHealthDataAvailable: vi.fn(() => true),
  requestAuthorization: vi.fn(async () => true),
  saveQuantitySample: vi.fn(async () => ({ uuid: 'uuid1' })),
}));

const CAFFEINE_TYPE = 'HKQuantityTypeIdentifierDietaryCaffeine';
const SAMPLE = { logId: 'log1', version: 7, caffeineMg: 160, loggedAt: Date.UTC(2027, 0, 8) };
const service = createHealthService();

beforeEach(() => vi.resetAllMocks());

test.each([
  ['notDetermined', 'denied'],
  ['sharingDenied', 'denied'],
  ['sharingAuthorized', 'granted'],
])('the authorization status %s is %s', async (status, expected) => {
  HealthKit.authorizationStatusFor.mockReturnValue(HealthKit.AuthorizationStatus[status]);
  expect(await service.getPermission()).toBe(expected);
});

test('a refused request is denied although the library resolves true', async () => {
  HealthKit.authorizationStatusFor.mockReturnValue(HealthKit.AuthorizationStatus.sharingDenied);
  expect(await service.requestPermission()).toBe('denied');
});

test('requests write access only', async () => {
  await service.requestPermission();
  expect(HealthKit.requestAuthorization).toHaveBeenCalledWith({ toShare: [CAFFEINE_TYPE] });
});

test('is unavailable on a device without Health', async () => {
  HealthKit.isHealthDataAvailable.mockReturnValue(false);
  HealthKit.requestAuthorization.mockRejectedValue('unavailable');
  expect(await service.requestPermission()).toBe('unavailable');
});

test('writes milligrams with the sync identifier and version', async () => {
  await service.writeSample(SAMPLE);
  const date = new Date(SAMPLE.loggedAt);
  const metadata = { HKSyncIdentifier: 'log1', HKSyncVersion: 7, HKWasUserEntered: true };
  expect(HealthKit.saveQuantitySample).toHaveBeenCalledWith(
    CAFFEINE_TYPE,
    'mg',
    160,
    date,
    date,
    metadata,
  );
});

test('rejects when the library returns no sample', async () => {
  HealthKit.saveQuantitySample.mockResolvedValue(undefined);
  await expect(service.writeSample(SAMPLE)).rejects.toThrow('log1');
});

test.each([{ logId: '' }, { caffeineMg: NaN }, { loggedAt: NaN }, { version: 1.5 }])(
  'a sample with %o never reaches HealthKit',
  async (invalidField) => {
    await expect(service.writeSample({ ...SAMPLE, ...invalidField })).rejects.toThrow();
    expect(HealthKit.saveQuantitySample).not.toHaveBeenCalled();
  },
);

test('deletes one sample by its sync identifier', async () => {
  await service.deleteSample('log1');
  expect(HealthKit.deleteObjects).toHaveBeenCalledWith(CAFFEINE_TYPE, {
    metadata: { withMetadataKey: 'HKSyncIdentifier', value: 'log1' },
  });
});

test('an undefined logId deletes nothing', async () => {
  await expect(service.deleteSample(undefined)).rejects.toThrow();
  expect(HealthKit.deleteObjects).not.toHaveBeenCalled();
});

test('deleteAllSamples matches every sync identifier', async () => {
  await service.deleteAllSamples();
  expect(HealthKit.deleteObjects).toHaveBeenCalledWith(CAFFEINE_TYPE, {
    metadata: { withMetadataKey: 'HKSyncIdentifier' },
  });
});
