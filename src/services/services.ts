import type { ComponentType } from 'react';
import type { DeviceLocale } from '../domain/formatter';
import type { Clock } from './clock';
import type { CloudService } from './cloud';
import type { CoachModel } from './coachModel';
import type { DatabaseService } from './database';
import type { DeviceEvents } from './events';
import type { FileService } from './files';
import type { HealthService } from './health';
import type { LinkService } from './links';
import type { ReminderService } from './reminders';
import type { SubscriptionService } from './subscription';
import type { TimePickerProps } from './timePicker';

/** The external dependencies. The release entry injects adapters, and the dev entry fakes. */
export interface Services {
  clock: Clock;
  /** Null where the platform has no iCloud. */
  cloud: CloudService | null;
  coachModel: CoachModel;
  databases: DatabaseService;
  events: DeviceEvents;
  files: FileService;
  health: HealthService;
  links: LinkService;
  locale: DeviceLocale;
  reminders: ReminderService;
  subscription: SubscriptionService;
  TimePicker: ComponentType<TimePickerProps>;
  /** Returns a globally unique ASCII id. */
  createId(): string;
  /** A short haptic that confirms a saved action. */
  playConfirmHaptic(): void;
  hideSplashScreen(): void;
}
