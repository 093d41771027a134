import type { DayRecord } from './dayRecords';
import { createPutEdit } from './envelope';
import type { CanLog } from './logs';
import type { Outlook } from './outlook';
import { findDayRecord } from './progress';
import { computeQuit, type Quit } from './quit';
import { applyRecordChanges } from './records';

export interface LogPreview {
  outlook: Outlook;
  /** The log's day, with the log in it. Undefined for a day outside the quit. */
  dayRecord: DayRecord | undefined;
  /** The day is clean without the log and over target with it. */
  breaksDay: boolean;
}

/** What saving `log` would do, computed by the same rules that will then apply to it. */
export function previewLog(quit: Quit, log: CanLog, original: CanLog | null): LogPreview {
  // Falling back to `log` keeps it from counting twice in the render that follows its save.
  const change = { ...createPutEdit('log', log), previousBody: original ?? log };
  const records = applyRecordChanges(quit.records, [change]);
  const { outlook, progress } = computeQuit({ ...quit, records }, quit) ?? quit;
  const dayRecord = findDayRecord(progress, log.day);
  const wasClean = findDayRecord(quit.progress, log.day)?.isClean ?? true;
  return { outlook, dayRecord, breaksDay: wasClean && dayRecord?.isClean === false };
}
