import type { CloudError, CloudRecord, CloudResult, CloudService } from '../../src/services/cloud';
import {
  addZone,
  readPage,
  removeZone,
  saveRecord,
  type FakeCloudServer,
  type FakeZone,
} from './fakeCloudServer';
import type { FakeOptions } from './fakeOptions';

const UNAVAILABLE_ACCOUNT_STATUSES = [
  'noAccount',
  'restricted',
  'temporarilyUnavailable',
  'couldNotDetermine',
] as const;

export const CLOUD_BEHAVIORS = [
  'online',
  'offline',
  ...UNAVAILABLE_ACCOUNT_STATUSES,
  'notAuthenticated',
  'throttled',
  'quotaExceeded',
  'misconfigured',
  /** The server applies each write, but the device gets a network error. */
  'lostReplies',
  /** Every second record of a push fails. */
  'recordFailures',
  'conflictsWithoutServerRecord',
  /** Pages and pushes hold at most `LOW_LIMIT` records. */
  'lowLimits',
] as const;
export type CloudBehavior = (typeof CLOUD_BEHAVIORS)[number];

export const DEFAULT_ACCOUNT_ID = 'account-1';
export const RETRY_AFTER_SECONDS = 30;
const PAGE_SIZE = 200;
const MAX_PUSH_SIZE = 400;
const LOW_LIMIT = 2;

const REQUEST_ERRORS: Partial<Record<CloudBehavior, CloudError>> = {
  offline: { code: 'network' },
  noAccount: { code: 'notAuthenticated' },
  restricted: { code: 'notAuthenticated' },
  temporarilyUnavailable: { code: 'notAuthenticated' },
  couldNotDetermine: { code: 'notAuthenticated' },
  notAuthenticated: { code: 'notAuthenticated' },
  throttled: { code: 'throttled', retryAfterSeconds: RETRY_AFTER_SECONDS },
  misconfigured: { code: 'configuration' },
};

/** The state of one device. Changing `accountId` switches its iCloud account. */
export interface FakeCloudState {
  behavior: CloudBehavior;
  accountId: string;
}

export function createFakeCloudState(): FakeCloudState {
  return { behavior: CLOUD_BEHAVIORS[0], accountId: DEFAULT_ACCOUNT_ID };
}

export function createFakeCloud(
  state: FakeCloudState,
  { server, onChange }: FakeOptions & { server: FakeCloudServer },
): CloudService {
  function handleRequest<Value>(handler: () => CloudResult<Value>): CloudResult<Value> {
    const error = REQUEST_ERRORS[state.behavior];
    return error ? { ok: false, error } : handler();
  }

  function handleZoneRequest<Value>(
    handler: (zone: FakeZone) => CloudResult<Value>,
  ): CloudResult<Value> {
    return handleRequest(() => {
      const zone = server.zonesByAccountId.get(state.accountId);
      const code = server.zoneLossCodesByAccountId.get(state.accountId) ?? 'zoneNotFound';
      return zone ? handler(zone) : { ok: false, error: { code } };
    });
  }

  function acknowledgeWrite<Value>(value: Value): CloudResult<Value> {
    onChange?.();
    if (state.behavior === 'lostReplies') return { ok: false, error: { code: 'network' } };
    return { ok: true, value };
  }

  function pushRecord(zone: FakeZone, record: CloudRecord, index: number): CloudResult<string> {
    if (state.behavior === 'quotaExceeded') return { ok: false, error: { code: 'quotaExceeded' } };
    if (state.behavior === 'recordFailures' && index % 2 === 0) {
      return { ok: false, error: { code: 'unknown' } };
    }
    const result = saveRecord(server, zone, record);
    if (result.ok || state.behavior !== 'conflictsWithoutServerRecord') return result;
    return { ok: false, error: { code: result.error.code } };
  }

  return {
    async getAccount() {
      if (state.behavior === 'offline') return { ok: false, error: { code: 'network' } };
      const status = UNAVAILABLE_ACCOUNT_STATUSES.find((value) => value === state.behavior);
      if (status) return { ok: true, value: { status } };
      return { ok: true, value: { status: 'available', accountId: state.accountId } };
    },
    async createZone() {
      return handleRequest(() => {
        addZone(server, state.accountId);
        return acknowledgeWrite(null);
      });
    },
    async deleteZone() {
      return handleRequest(() => {
        removeZone(server, state.accountId, 'zoneNotFound');
        return acknowledgeWrite(null);
      });
    },
    async pullChanges(changeToken) {
      const pageSize = state.behavior === 'lowLimits' ? LOW_LIMIT : PAGE_SIZE;
      return handleZoneRequest((zone) => readPage(zone, changeToken, pageSize));
    },
    async pushRecords(records) {
      const maxSize = state.behavior === 'lowLimits' ? LOW_LIMIT : MAX_PUSH_SIZE;
      return handleZoneRequest((zone) => {
        if (records.length > maxSize) return { ok: false, error: { code: 'limitExceeded' } };
        return acknowledgeWrite(records.map((record, index) => pushRecord(zone, record, index)));
      });
    },
  };
}
