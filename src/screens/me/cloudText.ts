import type { Formatter } from '../../domain/formatter';
import { getLocalDay, type TimeZone } from '../../domain/time';
import type { CloudDecisionReason, CloudProblem, CloudStatus } from '../../state/cloudStatus';

export const DEVICE_ONLY_TEXT = 'Stored on this device only.';

export const CLOUD_PROBLEM_TEXT: Record<CloudProblem, string> = {
  noAccount: `${DEVICE_ONLY_TEXT} Sign in to iCloud in Settings to sync.`,
  offline: 'iCloud can’t be reached. Check your connection.',
  restricted: 'iCloud is blocked on this device by Screen Time or device management.',
  accountUnavailable: 'Your iCloud account needs attention. Check it in Settings.',
  throttled: 'iCloud is busy right now.',
  quotaExceeded: 'Your iCloud storage is full. Free some space to keep syncing.',
  configuration: 'iCloud is not set up correctly in this version of the app. Look for an update.',
  unknown: 'iCloud reported an error.',
};

export const CLOUD_DECISION_TEXT: Record<CloudDecisionReason, string> = {
  accountChanged: 'Sync stopped: a different iCloud account is signed in.',
  dataDeleted: 'Sync stopped: your data was deleted from iCloud, on another device or in Settings.',
  keysReset: 'Sync stopped: your account’s encrypted iCloud data was reset.',
};

export function describeCloudStatus(
  status: CloudStatus,
  formatter: Formatter,
  zone: TimeZone,
): string {
  switch (status.type) {
    case 'off':
      return DEVICE_ONLY_TEXT;
    case 'syncing': {
      const { progress } = status;
      const completed = formatter.formatNumber(progress.completedCount);
      return progress.phase === 'push'
        ? `Syncing: sent ${completed} of ${formatter.formatNumber(progress.totalCount)}…`
        : `Syncing: received ${completed}…`;
    }
    case 'needsDecision':
      return 'Stopped until you decide.';
    case 'failed':
    case 'pending': {
      const { pendingChangeCount } = status;
      const problem = status.type === 'failed' ? CLOUD_PROBLEM_TEXT[status.problem] : null;
      const waiting =
        pendingChangeCount > 0 && `${formatter.formatCount(pendingChangeCount, 'change')} waiting.`;
      return [problem, waiting].filter(Boolean).join(' ') || 'Waiting for the first sync.';
    }
    case 'synced': {
      const day = formatter.formatDay(getLocalDay(status.syncedAt, zone), 'short');
      return `Last synced ${day}, ${formatter.formatTime(status.syncedAt)}.`;
    }
  }
}
