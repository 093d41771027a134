import type { Day } from './days';
import type { HealthFlag } from './doseNotices';
import type { Entitlement } from './entitlement';
import type { PanicSession } from './panic';
import type { Absence } from './rollCall';
import { createTimeOfDay, type Instant, type TimeOfDay } from './time';

/** Values that belong to this device. They are never synced or exported. */
export interface Settings {
  entitlement: Entitlement | null;
  /** True between saving the quit and leaving the first paywall. */
  isPaywallPending: boolean;
  isHealthSyncEnabled: boolean;
  isCloudSyncEnabled: boolean;
  areRemindersEnabled: boolean;
  isDangerReminderEnabled: boolean;
  checkInTime: TimeOfDay;
  dayCloseTime: TimeOfDay;
  lastOpenedDay: Day | null;
  /** Absences whose roll call is unanswered. */
  absences: readonly Absence[];
  celebratedMilestoneIds: readonly string[];
  panic: PanicSession | null;
  isPanicDiscreet: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  entitlement: null,
  isPaywallPending: false,
  isHealthSyncEnabled: false,
  isCloudSyncEnabled: false,
  areRemindersEnabled: false,
  isDangerReminderEnabled: false,
  checkInTime: createTimeOfDay(14),
  dayCloseTime: createTimeOfDay(21),
  lastOpenedDay: null,
  absences: [],
  celebratedMilestoneIds: [],
  panic: null,
  isPanicDiscreet: false,
};

/** Health facts, stored with the chat in the database that system backups leave out. */
export interface PrivateSettings {
  healthFlags: readonly HealthFlag[];
  /** When the user last reported heart or emergency symptoms in the chat. */
  lastSymptomAt: Instant | null;
}

export const DEFAULT_PRIVATE_SETTINGS: PrivateSettings = { healthFlags: [], lastSymptomAt: null };
