import {
  deleteRecordsByTimeRange,
  deleteRecordsByUuids,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  MealType,
  RecordingMethod,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { HealthPermission, HealthService } from '../src/services/health';

const RECORD_TYPE = 'Nutrition';
/** Health Connect requires `startTime` to be strictly before `endTime`. */
const RECORD_DURATION_MS = 1;

/** Runs before each call, because Health Connect can be installed or removed while the app runs. */
async function initializeClient(): Promise<boolean> {
  const status = await getSdkStatus();
  return status === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function requireClient(): Promise<void> {
  if (!(await initializeClient())) throw new Error('Health Connect is unavailable');
}

function getWritePermission(
  grants: { accessType: string; recordType: string }[],
): HealthPermission {
  const canWrite = grants.some(
    ({ accessType, recordType }) => accessType === 'write' && recordType === RECORD_TYPE,
  );
  return canWrite ? 'granted' : 'denied';
}

/** Health Connect. The file is Android-only, because importing the library can throw on iOS. */
export function createHealthService(): HealthService {
  return {
    displayName: 'Health Connect',
    async getPermission() {
      if (!(await initializeClient())) return 'unavailable';
      return getWritePermission(await getGrantedPermissions());
    },
    async requestPermission() {
      if (!(await initializeClient())) return 'unavailable';
      const grants = await requestPermission([{ accessType: 'write', recordType: RECORD_TYPE }]);
      return getWritePermission(grants);
    },
    async writeSample({ logId, version, caffeineMg, loggedAt }) {
      await requireClient();
      await insertRecords([
        {
          recordType: RECORD_TYPE,
          startTime: new Date(loggedAt).toISOString(),
          endTime: new Date(loggedAt + RECORD_DURATION_MS).toISOString(),
          mealType: MealType.UNKNOWN,
          // The library treats any unknown unit, such as `mg`, as grams.
          caffeine: { value: caffeineMg, unit: 'milligrams' },
          metadata: {
            clientRecordId: logId,
            clientRecordVersion: version,
            recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
          },
        },
      ]);
    },
    async deleteSample(logId) {
      await requireClient();
      await deleteRecordsByUuids(RECORD_TYPE, [], [logId]);
    },
    async deleteAllSamples() {
      await requireClient();
      // Health Connect limits a deletion by time range to the records that this app wrote.
      await deleteRecordsByTimeRange(RECORD_TYPE, {
        operator: 'after',
        startTime: new Date(0).toISOString(),
      });
    },
  };
}
