import type { Settings } from '../domain/settings';
import type { Instant } from '../domain/time';
import type { CloudFailure, CloudProgress } from '../sync/cloudSession';

export type CloudProblem =
  | 'noAccount'
  | 'offline'
  /** Screen Time or device management blocks iCloud. */
  | 'restricted'
  /** The account is signed in, but needs attention in Settings or is briefly unavailable. */
  | 'accountUnavailable'
  | 'throttled'
  | 'quotaExceeded'
  /** A fault in this build's iCloud set-up. */
  | 'configuration'
  | 'unknown';

export type CloudDecisionReason = 'accountChanged' | NonNullable<Settings['cloudZoneLoss']>;

export type CloudStatus =
  | { type: 'off' }
  | { type: 'syncing'; progress: CloudProgress }
  | { type: 'needsDecision'; reason: CloudDecisionReason }
  | { type: 'failed'; problem: CloudProblem; pendingChangeCount: number }
  | { type: 'pending'; pendingChangeCount: number }
  | { type: 'synced'; syncedAt: Instant };

/** The state of the current or last run. It is not stored. */
export interface CloudActivity {
  /** Null between runs. */
  progress: CloudProgress | null;
  failure: CloudFailure | null;
}

export const IDLE_CLOUD_ACTIVITY: CloudActivity = { progress: null, failure: null };

const PROBLEMS_BY_CODE: Partial<Record<CloudFailure['code'], CloudProblem>> = {
  noAccount: 'noAccount',
  network: 'offline',
  restricted: 'restricted',
  notAuthenticated: 'accountUnavailable',
  temporarilyUnavailable: 'accountUnavailable',
  couldNotDetermine: 'accountUnavailable',
  throttled: 'throttled',
  quotaExceeded: 'quotaExceeded',
  configuration: 'configuration',
};

export function getCloudProblem({ code }: CloudFailure): CloudProblem {
  return PROBLEMS_BY_CODE[code] ?? 'unknown';
}

export function computeCloudStatus(
  settings: Settings,
  { progress, failure }: CloudActivity,
  pendingChangeCount: number,
): CloudStatus {
  if (progress) return { type: 'syncing', progress };
  if (!settings.isCloudSyncEnabled) return { type: 'off' };
  if (settings.cloudZoneLoss) return { type: 'needsDecision', reason: settings.cloudZoneLoss };
  if (failure?.code === 'accountChanged') return { type: 'needsDecision', reason: failure.code };
  if (failure) return { type: 'failed', problem: getCloudProblem(failure), pendingChangeCount };
  if (pendingChangeCount > 0 || settings.lastCloudSyncAt === null) {
    return { type: 'pending', pendingChangeCount };
  }
  return { type: 'synced', syncedAt: settings.lastCloudSyncAt };
}
