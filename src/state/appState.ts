import type { Quit } from '../domain/quit';
import type { Records } from '../domain/records';
import type { PrivateSettings, Settings } from '../domain/settings';
import type { Instant } from '../domain/time';

/** What the databases hold, as of the last successful transaction. */
export interface StoredState {
  records: Records;
  settings: Settings;
  privateSettings: PrivateSettings;
}

export interface AppState extends StoredState {
  /** Advances on each commit, and once a minute in the foreground. */
  now: Instant;
  /** Computed from the other fields. Null before onboarding. */
  quit: Quit | null;
}
