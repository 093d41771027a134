import { createDeleteEdit, createPutEdit } from '../domain/envelope';
import { resolveLogDraft, type LogDraft } from '../domain/logDraft';
import { createLog, createQuitLogTime, type CanLog } from '../domain/logs';
import type { Result } from '../domain/result';
import { commitChanges } from './commit';
import { refreshState, requireQuit, type Runtime } from './runtime';

/** Also undoes a delete, since the new stamp is later than the tombstone's. */
export function saveLog(runtime: Runtime, log: CanLog): Promise<void> {
  return commitChanges(runtime, { edits: [createPutEdit('log', log)] });
}

export function deleteLog(runtime: Runtime, logId: string): Promise<void> {
  return commitChanges(runtime, { edits: [createDeleteEdit('log', logId)] });
}

export async function saveLogDraft(runtime: Runtime, draft: LogDraft): Promise<Result<CanLog>> {
  // The form validates against `state.now`, so refreshing it also shows the user any refusal.
  refreshState(runtime);
  const { profile, now, zone } = requireQuit(runtime.state.getState());
  const result = resolveLogDraft(draft, now, zone, profile);
  if (result.ok) await saveLog(runtime, result.value);
  return result;
}

export async function logUsualDrink(runtime: Runtime, count: number): Promise<CanLog> {
  const { clock } = runtime.services;
  const { profile } = requireQuit(runtime.state.getState());
  const time = createQuitLogTime(clock.getNow(), clock, profile);
  const log = createLog(runtime.services.createId(), profile.usualDrink, count, time);
  await saveLog(runtime, log);
  return log;
}
