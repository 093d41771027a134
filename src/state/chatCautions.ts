import { millisecondsInWeek } from 'date-fns/constants';
import { HEALTH_FLAGS, type HealthFlag } from '../domain/doseNotices';
import type { Instant } from '../domain/time';
import type { SqlConnection } from '../services/database';
import { readSettings, writeSettings } from '../storage/settingsTable';
import type { CautionTimes } from './chatState';
import type { Runtime } from './runtime';

export async function readCautionTimes(connection: SqlConnection): Promise<CautionTimes> {
  const { cautionTimes } = await readSettings(connection, { cautionTimes: {} });
  return cautionTimes;
}

/** Never rejects. After a failed write, `flags` still apply for as long as the app runs. */
export async function recordCaution(
  { chatState, privateDatabase }: Runtime,
  flags: readonly HealthFlag[],
  now: Instant,
): Promise<void> {
  const cautionTimes = { ...chatState.getState().cautionTimes };
  for (const flag of flags) cautionTimes[flag] = now;
  chatState.setState({ cautionTimes });
  await privateDatabase
    .runTransaction((connection) => writeSettings(connection, { cautionTimes }))
    .catch(() => undefined);
}

/** The flags that the user set, and those that the chat raised in the 7 days before `now`. */
export function listCoachHealthFlags({ chatState, state }: Runtime, now: Instant): HealthFlag[] {
  const { healthFlags } = state.getState().privateSettings;
  const { cautionTimes } = chatState.getState();
  return HEALTH_FLAGS.filter((flag) => {
    const cautionAt = cautionTimes[flag];
    const hasRecentCaution = cautionAt !== undefined && now - cautionAt <= millisecondsInWeek;
    return hasRecentCaution || healthFlags.includes(flag);
  });
}
