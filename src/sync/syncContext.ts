import type { RecordChange } from '../domain/records';
import type { Settings } from '../domain/settings';
import type { SqlConnection } from '../services/database';
import type { Services } from '../services/services';
import type { Database } from '../storage/database';

export interface TransactionResult {
  /** The records that the task wrote. */
  recordChanges?: readonly RecordChange[];
  /** The settings to write in the same transaction. */
  settings?: Partial<Settings>;
}

export type TransactionTask = (connection: SqlConnection) => Promise<TransactionResult | void>;

/** The dependencies of one sync run, supplied by the state layer. */
export interface SyncContext {
  services: Services;
  /** Aborted when the sync is turned off, by Delete all, and when the app closes. */
  signal: AbortSignal;
  getSettings(): Settings;
  runQuery: Database['runQuery'];
  /** Rejects, and writes nothing, once `signal` is aborted. */
  commitTransaction(task: TransactionTask): Promise<void>;
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The sync run was aborted');
}

export function commitSettings(context: SyncContext, settings: Partial<Settings>): Promise<void> {
  return context.commitTransaction(async () => ({ settings }));
}
