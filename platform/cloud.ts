import type {
  CloudZoneModule,
  NativeCloudError,
  NativeResult,
} from '../modules/cloud-zone/cloudZoneModule';
import type { CloudError, CloudErrorCode, CloudResult, CloudService } from '../src/services/cloud';

const CODE_BY_ERROR_NAME: Record<string, CloudErrorCode> = {
  networkUnavailable: 'network',
  networkFailure: 'network',
  serverResponseLost: 'network',
  notAuthenticated: 'notAuthenticated',
  accountTemporarilyUnavailable: 'notAuthenticated',
  requestRateLimited: 'throttled',
  serviceUnavailable: 'throttled',
  zoneBusy: 'throttled',
  quotaExceeded: 'quotaExceeded',
  limitExceeded: 'limitExceeded',
  changeTokenExpired: 'changeTokenExpired',
  zoneNotFound: 'zoneNotFound',
  userDeletedZone: 'userDeletedZone',
  serverRecordChanged: 'serverRecordChanged',
  unknownItem: 'unknownItem',
  badContainer: 'configuration',
  badDatabase: 'configuration',
  invalidArguments: 'configuration',
  missingEntitlement: 'configuration',
  permissionFailure: 'configuration',
};

function convertError({ name, isEncryptionKeyReset, ...details }: NativeCloudError): CloudError {
  if (name === 'zoneNotFound' && isEncryptionKeyReset) {
    return { code: 'encryptionKeyReset', ...details };
  }
  return { code: CODE_BY_ERROR_NAME[name] ?? 'unknown', ...details };
}

function convertResult<Value>(result: NativeResult<Value>): CloudResult<Value> {
  return 'error' in result
    ? { ok: false, error: convertError(result.error) }
    : { ok: true, value: result.value };
}

/** Returns null on Android, and in an iOS build without iCloud. */
export function createCloudService(cloudZone: CloudZoneModule | null): CloudService | null {
  if (!cloudZone?.isConfigured()) return null;
  return {
    getAccount: async () => convertResult(await cloudZone.getAccount()),
    createZone: async () => convertResult(await cloudZone.createZone()),
    deleteZone: async () => convertResult(await cloudZone.deleteZone()),
    pullChanges: async (changeToken) => convertResult(await cloudZone.pullChanges(changeToken)),
    async pushRecords(records) {
      const result = convertResult(await cloudZone.pushRecords(records));
      return result.ok ? { ok: true, value: result.value.map(convertResult) } : result;
    },
  };
}
