import type { Quit } from '../domain/quit';
import { EMPTY_RECORDS, type Records } from '../domain/records';
import {
  DEFAULT_PRIVATE_SETTINGS,
  DEFAULT_SETTINGS,
  type PrivateSettings,
  type Settings,
} from '../domain/settings';
import type { Instant } from '../domain/time';
import type { ReminderPermission } from '../services/reminders';
import { IDLE_CLOUD_ACTIVITY, type CloudActivity, type CloudStatus } from './cloudStatus';

/** What the databases hold, as of the last successful transaction. */
export interface StoredState {
  records: Records;
  settings: Settings;
  privateSettings: PrivateSettings;
  /** The records that wait for a push. Zero while cloud sync is off. */
  pendingChangeCount: number;
}

export interface AppState extends StoredState {
  /** Advances on each commit, and once a minute in the foreground. */
  now: Instant;
  /** Computed from the other fields. Null before onboarding. */
  quit: Quit | null;
  cloudActivity: CloudActivity;
  /** Computed from the other fields. */
  cloudStatus: CloudStatus;
  /** Read at launch and on each foreground. */
  reminderPermission: ReminderPermission;
}

export const EMPTY_STORED_STATE: StoredState = {
  records: EMPTY_RECORDS,
  settings: DEFAULT_SETTINGS,
  privateSettings: DEFAULT_PRIVATE_SETTINGS,
  pendingChangeCount: 0,
};

export const INITIAL_APP_STATE: AppState = {
  ...EMPTY_STORED_STATE,
  now: 0,
  quit: null,
  cloudActivity: IDLE_CLOUD_ACTIVITY,
  cloudStatus: { type: 'off' },
  reminderPermission: 'undetermined',
};
