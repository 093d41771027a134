import type { Day } from './days';
import type { RecordEdit } from './envelope';
import { compareLogs, getDayLogs, type CanLog, type LogsByDay } from './logs';
import { isRecordKind, type RecordBody, type RecordKind } from './recordKinds';

type KeyedKind = Exclude<RecordKind, 'log'>;

/** The live records in memory: logs by day, and each other kind by id. */
export type Records = { readonly [Kind in KeyedKind]: ReadonlyMap<string, RecordBody<Kind>> } & {
  readonly logsByDay: LogsByDay;
};

export interface RecordChange extends RecordEdit {
  /** The body that `body` replaces. It tells which day an edited log leaves. */
  previousBody: object | null;
}

export const EMPTY_RECORDS: Records = {
  profile: new Map(),
  drink: new Map(),
  plan: new Map(),
  hold: new Map(),
  slip: new Map(),
  craving: new Map(),
  lessonRead: new Map(),
  logsByDay: new Map(),
};

function applyLogChanges(logsByDay: LogsByDay, changes: readonly RecordChange[]): LogsByDay {
  const changedDays = new Map<Day, CanLog[]>();
  function getChangedLogs(day: Day): CanLog[] {
    const logs = changedDays.get(day) ?? [...getDayLogs(logsByDay, day)];
    changedDays.set(day, logs);
    return logs;
  }

  for (const change of changes) {
    const previousLog = change.previousBody as CanLog | null;
    if (previousLog) {
      const remainingLogs = getChangedLogs(previousLog.day).filter(({ id }) => id !== change.id);
      changedDays.set(previousLog.day, remainingLogs);
    }
    const log = change.body as CanLog | null;
    if (log) getChangedLogs(log.day).push(log);
  }

  const updated = new Map(logsByDay);
  changedDays.forEach((logs, day) => {
    if (logs.length > 0) updated.set(day, logs.sort(compareLogs));
    else updated.delete(day);
  });
  return updated;
}

function applyKeyedChanges(
  bodiesById: ReadonlyMap<string, object>,
  changes: readonly RecordChange[],
): Map<string, object> {
  const updated = new Map(bodiesById);
  for (const { id, body } of changes) {
    if (body) updated.set(id, body);
    else updated.delete(id);
  }
  return updated;
}

/**
 * Returns new records in which unchanged kinds and days keep their identity. Bodies are trusted:
 * forms, sync and restore validate them before they are stored.
 */
export function applyRecordChanges(records: Records, changes: readonly RecordChange[]): Records {
  let updated = records;
  for (const kind of new Set(changes.map((change) => change.kind))) {
    if (!isRecordKind(kind)) continue;
    const kindChanges = changes.filter((change) => change.kind === kind);
    updated =
      kind === 'log'
        ? { ...updated, logsByDay: applyLogChanges(records.logsByDay, kindChanges) }
        : { ...updated, [kind]: applyKeyedChanges(records[kind], kindChanges) };
  }
  return updated;
}
