export type CloudAccount =
  | { status: 'available'; accountId: string }
  | { status: 'noAccount' | 'restricted' | 'temporarilyUnavailable' | 'couldNotDetermine' };

export interface CloudRecord {
  /** One record type an entity: the record kind with a capital first letter, such as `Log`. */
  recordType: string;
  /** ASCII, at most 255 characters, and unique in the zone across types. */
  recordName: string;
  /** The record's one field, which CloudKit encrypts. Empty when the field is missing. */
  payload: string;
  /** The opaque system fields that hold the change tag. Null for a record that is new. */
  changeTag: string | null;
}

export type CloudErrorCode =
  /** `networkUnavailable` or `networkFailure`. The request may still have been applied. */
  | 'network'
  | 'notAuthenticated'
  /** `requestRateLimited`, `serviceUnavailable` or `zoneBusy`. */
  | 'throttled'
  | 'quotaExceeded'
  /** The request has too many records or bytes. */
  | 'limitExceeded'
  | 'changeTokenExpired'
  | 'zoneNotFound'
  /** `zoneNotFound` because the user reset the account's encryption keys. */
  | 'encryptionKeyReset'
  | 'userDeletedZone'
  /** The change tag is stale, or is null while the record exists. */
  | 'serverRecordChanged'
  /** The record has a change tag, but the server no longer has the record. */
  | 'unknownItem'
  /** A fault in the container, the entitlement or the schema. A retry cannot help. */
  | 'configuration'
  | 'unknown';

export interface CloudError {
  code: CloudErrorCode;
  retryAfterSeconds?: number;
  /** The server's copy. Only with `serverRecordChanged`, and not always then. */
  serverRecord?: CloudRecord;
}

export type CloudResult<Value> = { ok: true; value: Value } | { ok: false; error: CloudError };

export interface CloudPage {
  /** In no set order. Includes this device's own writes. Can be empty while `hasMore` is true. */
  records: CloudRecord[];
  changeToken: string;
  hasMore: boolean;
}

/** The app's one zone in the user's private CloudKit database. */
export interface CloudService {
  getAccount(): Promise<CloudResult<CloudAccount>>;
  /** Succeeds when the zone already exists. */
  createZone(): Promise<CloudResult<null>>;
  deleteZone(): Promise<CloudResult<null>>;
  /** A null `changeToken` pulls from the beginning. */
  pullChanges(changeToken: string | null): Promise<CloudResult<CloudPage>>;
  /** Not atomic. Gives one result a record, in order, whose value is the new change tag. */
  pushRecords(records: CloudRecord[]): Promise<CloudResult<CloudResult<string>[]>>;
}
