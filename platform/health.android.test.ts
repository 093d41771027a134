import * as HealthConnect from 'react-native-health-connect';
import { beforeEach, expect, test, vi } from 'vitest';
import { createHealthService } from './health.android';

vi.mock('react-native-health-connect', () => ({
  MealType: { UNKNOWN: 0 },
  RecordingMethod: { RECORDING_METHOD_MANUAL_ENTRY: 3 },
  SdkAvailabilityStatus: {
    SDK_UNAVAILABLE: 1,
    SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
    SDK_AVAILABLE: 3,
  },
  deleteRecordsByTimeRange: vi.fn(),
  deleteRecordsByUuids: vi.fn(),
  getGrantedPermissions: vi.fn(),
  getSdkStatus: vi.fn(async () => 3),
  initialize: vi.fn(async () => true),
  insertRecords: vi.fn(),
  requestPermission: vi.fn(),
}));

const SAMPLE = { logId: 'log1', version: 7, caffeineMg: 160, loggedAt: Date.UTC(2027, 0, 8) };
const service = createHealthService();

async function getWrittenRecord() {
  await service.writeSample(SAMPLE);
  return HealthConnect.insertRecords.mock.lastCall[0][0];
}

beforeEach(() => vi.resetAllMocks());

test.each(['SDK_UNAVAILABLE', 'SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED'])(
  '%s is unavailable',
  async (status) => {
    HealthConnect.getSdkStatus.mockResolvedValue(HealthConnect.SdkAvailabilityStatus[status]);
    expect(await service.requestPermission()).toBe('unavailable');
  },
);

test('a request that grants nothing is denied', async () => {
  HealthConnect.requestPermission.mockResolvedValue([]);
  expect(await service.requestPermission()).toBe('denied');
});

test.each([
  ['write', 'granted'],
  ['read', 'denied'],
])('%s access to nutrition counts as %s', async (accessType, expected) => {
  HealthConnect.getGrantedPermissions.mockResolvedValue([{ accessType, recordType: 'Nutrition' }]);
  expect(await service.getPermission()).toBe(expected);
});

test('writes the unit as milligrams', async () => {
  expect((await getWrittenRecord()).caffeine).toEqual({ value: 160, unit: 'milligrams' });
});

test('a record starts at the log time and ends after it', async () => {
  expect(await getWrittenRecord()).toMatchObject({
    startTime: '2027-01-08T00:00:00.000Z',
    endTime: '2027-01-08T00:00:00.001Z',
  });
});

test('keys a record by log id and version', async () => {
  expect((await getWrittenRecord()).metadata).toMatchObject({
    clientRecordId: 'log1',
    clientRecordVersion: 7,
  });
});

test('a write rejects when the client does not initialize', async () => {
  HealthConnect.initialize.mockResolvedValue(false);
  await expect(service.writeSample(SAMPLE)).rejects.toThrow('unavailable');
});

test('deletes one record by its client record id', async () => {
  await service.deleteSample('log1');
  expect(HealthConnect.deleteRecordsByUuids).toHaveBeenCalledWith('Nutrition', [], ['log1']);
});

test('deleteAllSamples covers all time', async () => {
  await service.deleteAllSamples();
  expect(HealthConnect.deleteRecordsByTimeRange).toHaveBeenCalledWith('Nutrition', {
    operator: 'after',
    startTime: '1970-01-01T00:00:00.000Z',
  });
});
