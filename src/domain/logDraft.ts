import type { Day } from './days';
import type { LoggedDrink } from './drinks';
import { createLog, createQuitLogTime, validateLoggedAt, type CanLog } from './logs';
import type { Profile } from './profile';
import type { Result } from './result';
import { resolveInstant, type Instant, type TimeOfDay, type TimeZone } from './time';

export interface LogDraft {
  /** Fixed for the life of the form, so that saving twice writes one log. */
  id: string;
  drink: LoggedDrink;
  count: number;
  /** A calendar date and clock time. Null means the moment of saving, or the time of `original`. */
  pickedTime: { date: Day; time: TimeOfDay } | null;
  /** The log being edited. */
  original: CanLog | null;
}

export function resolveLogDraft(
  draft: LogDraft,
  now: Instant,
  zone: TimeZone,
  profile: Profile,
): Result<CanLog> {
  const { id, drink, count, pickedTime, original } = draft;
  let time = original ?? createQuitLogTime(now, zone, profile);
  if (pickedTime) {
    const loggedAt = validateLoggedAt(resolveInstant(pickedTime.date, pickedTime.time, zone), now);
    if (!loggedAt.ok) return loggedAt;
    time = createQuitLogTime(loggedAt.value, zone, profile);
  }
  // Spreading `original` keeps any fields that a newer version of the app added.
  return { ok: true, value: { ...original, ...createLog(id, drink, count, time) } };
}
