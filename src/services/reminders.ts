import type { Instant, TimeOfDay } from '../domain/time';

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  /** Scheduling an id again replaces the earlier request. */
  id: string;
  title: string;
  body: string;
  /** A `daily` reminder carries the "Log a can" and "Panic" actions. */
  trigger: { type: 'daily'; time: TimeOfDay } | { type: 'once'; instant: Instant };
  /** The app link path that a tap on the reminder opens. Null only opens the app. */
  linkPath: 'log' | 'panic' | null;
}

/** Local notifications. Taps and actions arrive as links, through the `LinkService`. */
export interface ReminderService {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  scheduleReminder(reminder: Reminder): Promise<void>;
  /** Does nothing when `id` is not scheduled. */
  cancelReminder(id: string): Promise<void>;
}
