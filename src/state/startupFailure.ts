import { NewerDatabaseError } from '../storage/database';

export type StartupFailureCause = 'newerDatabase' | 'unreadable';

export function getStartupFailureCause(error: unknown): StartupFailureCause {
  return error instanceof NewerDatabaseError ? 'newerDatabase' : 'unreadable';
}
