import type { CloudError, CloudResult, CloudService } from '../services/cloud';
import { assertNotAborted, type SyncContext } from './syncContext';

/** The total of a pull is unknown until its last page. */
export type CloudProgress =
  | { phase: 'pull'; completedCount: number }
  | { phase: 'push'; completedCount: number; totalCount: number };

export interface CloudContext extends SyncContext {
  reportProgress(progress: CloudProgress): void;
}

/** One run against the account that was signed in when it started. */
export interface CloudSession extends CloudContext {
  accountId: string;
}

export interface CloudFailure extends Pick<CloudError, 'retryAfterSeconds'> {
  code:
    | CloudError['code']
    | 'noAccount'
    | 'restricted'
    | 'temporarilyUnavailable'
    | 'couldNotDetermine'
    | 'accountChanged';
}

export class CloudSyncError extends Error {
  readonly failure: CloudFailure;

  constructor(failure: CloudFailure) {
    super(`Cloud sync failed with code "${failure.code}"`);
    this.failure = failure;
  }
}

export function getFailure(error: unknown): CloudFailure {
  return error instanceof CloudSyncError ? error.failure : { code: 'unknown' };
}

export function isZoneMissing({ code }: CloudFailure): boolean {
  return code === 'zoneNotFound' || code === 'userDeletedZone' || code === 'encryptionKeyReset';
}

/** Returns the value of the reply, or throws a `CloudSyncError`. */
export async function sendRequest<Value>(
  { services, signal }: CloudContext,
  request: (cloud: CloudService) => Promise<CloudResult<Value>>,
): Promise<Value> {
  assertNotAborted(signal);
  if (!services.cloud) throw new CloudSyncError({ code: 'noAccount' });
  const result = await request(services.cloud);
  if (!result.ok) throw new CloudSyncError(result.error);
  return result.value;
}

export async function fetchAccountId(context: CloudContext): Promise<string> {
  const account = await sendRequest(context, (cloud) => cloud.getAccount());
  if (account.status !== 'available') throw new CloudSyncError({ code: account.status });
  return account.accountId;
}

/** The account can change during a run, and requests then go to the new one. */
export async function assertSameAccount(session: CloudSession): Promise<void> {
  const accountId = await fetchAccountId(session);
  if (accountId !== session.accountId) throw new CloudSyncError({ code: 'accountChanged' });
}
