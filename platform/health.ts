import {
  AuthorizationStatus,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  requestAuthorization,
  saveQuantitySample,
} from '@kingstinct/react-native-healthkit';
import * as v from 'valibot';
import { InstantSchema } from '../src/domain/time';
import type { HealthPermission, HealthService } from '../src/services/health';

const CAFFEINE_TYPE = 'HKQuantityTypeIdentifierDietaryCaffeine';
const SYNC_IDENTIFIER_KEY = 'HKSyncIdentifier';

const LogIdSchema = v.pipe(v.string(), v.nonEmpty());
const SampleSchema = v.object({
  logId: LogIdSchema,
  version: v.pipe(v.number(), v.safeInteger()),
  caffeineMg: v.pipe(v.number(), v.finite(), v.minValue(0)),
  loggedAt: InstantSchema,
});

async function getPermission(): Promise<HealthPermission> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const status = authorizationStatusFor(CAFFEINE_TYPE);
  return status === AuthorizationStatus.sharingAuthorized ? 'granted' : 'denied';
}

/** Apple Health. Android builds resolve this module to health.android.ts. */
export function createHealthService(): HealthService {
  return {
    displayName: 'Apple Health',
    getPermission,
    async requestPermission() {
      // The request resolves true even when the user refuses, so its result is ignored.
      if (isHealthDataAvailable()) await requestAuthorization({ toShare: [CAFFEINE_TYPE] });
      return getPermission();
    },
    async writeSample(sample) {
      // An invalid sample raises a native exception that JavaScript cannot catch.
      const { logId, version, caffeineMg, loggedAt } = v.parse(SampleSchema, sample);
      const date = new Date(loggedAt);
      const savedSample = await saveQuantitySample(CAFFEINE_TYPE, 'mg', caffeineMg, date, date, {
        [SYNC_IDENTIFIER_KEY]: logId,
        HKSyncVersion: version,
        HKWasUserEntered: true,
      });
      if (!savedSample) throw new Error(`HealthKit did not save the sample for logId "${logId}"`);
    },
    async deleteSample(logId) {
      // A filter without a value would match every sample.
      const value = v.parse(LogIdSchema, logId);
      await deleteObjects(CAFFEINE_TYPE, {
        metadata: { withMetadataKey: SYNC_IDENTIFIER_KEY, value },
      });
    },
    async deleteAllSamples() {
      // HealthKit limits a deletion to the samples that this app saved.
      await deleteObjects(CAFFEINE_TYPE, { metadata: { withMetadataKey: SYNC_IDENTIFIER_KEY } });
    },
  };
}
