import type { Day } from './days';
import type { HealthFlag } from './doseNotices';
import type { Entitlement } from './entitlement';
import type { PanicSession } from './panic';
import type { Absence } from './rollCall';
import { createTimeOfDay, type Instant, type TimeOfDay } from './time';

interface HealthSettings {
  isHealthSyncEnabled: boolean;
  /** Why sync is off although the user turned it on. */
  healthProblem: 'denied' | 'unavailable' | null;
  /** True once sync has been on, so that the health store may hold samples. */
  hasUsedHealthSync: boolean;
  /** Delete all has not yet removed the samples. */
  isHealthWipePending: boolean;
}

interface CloudSettings {
  isCloudSyncEnabled: boolean;
  /** The account that this device's data belongs to. */
  cloudAccountId: string | null;
  /** Differs after the zone is deleted and created again. Null before the first pull. */
  cloudGenerationId: string | null;
  cloudChangeToken: string | null;
  /** Set when the zone of `cloudGenerationId` is gone. Sync stops until the user decides. */
  cloudZoneLoss: 'dataDeleted' | 'keysReset' | null;
  lastCloudSyncAt: Instant | null;
  invalidCloudRecordCount: number;
  /** The accounts whose zone Delete all has not yet removed. */
  pendingCloudWipeAccountIds: readonly string[];
}

/** Values that belong to this device. They are never synced or exported. */
export interface Settings extends HealthSettings, CloudSettings {
  entitlement: Entitlement | null;
  /** True between saving the quit and leaving the first paywall. */
  isPaywallPending: boolean;
  /** Has no effect until the user grants the notification permission. */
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
  healthProblem: null,
  hasUsedHealthSync: false,
  isHealthWipePending: false,
  isCloudSyncEnabled: false,
  cloudAccountId: null,
  cloudGenerationId: null,
  cloudChangeToken: null,
  cloudZoneLoss: null,
  lastCloudSyncAt: null,
  invalidCloudRecordCount: 0,
  pendingCloudWipeAccountIds: [],
  areRemindersEnabled: true,
  isDangerReminderEnabled: false,
  checkInTime: createTimeOfDay(14),
  dayCloseTime: createTimeOfDay(21),
  lastOpenedDay: null,
  absences: [],
  celebratedMilestoneIds: [],
  panic: null,
  isPanicDiscreet: false,
};

/** All that survives Delete all. */
export type RetainedSettings = Pick<
  Settings,
  'entitlement' | 'isHealthWipePending' | 'pendingCloudWipeAccountIds'
>;

/** Health facts, stored with the chat in the database that system backups leave out. */
export interface PrivateSettings {
  healthFlags: readonly HealthFlag[];
  /** When the user last reported heart or emergency symptoms in the chat. */
  lastSymptomAt: Instant | null;
}

export const DEFAULT_PRIVATE_SETTINGS: PrivateSettings = { healthFlags: [], lastSymptomAt: null };
