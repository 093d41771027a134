import * as v from 'valibot';
import { DaySchema, type Day } from './days';
import {
  EnvelopeSchema,
  getRecordKey,
  hasValidBody,
  isNewerEnvelope,
  type Envelope,
} from './envelope';
import { isRecordKind, type RecordKind } from './recordKinds';
import type { RecordChange } from './records';
import type { Result } from './result';

const BACKUP_FORMAT = 'caffeine-quit-coach-backup';
const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 50_000_000;

export const BACKUP_MESSAGES = {
  tooLarge: 'That file is over 50 MB, too large to be a backup from this app. Pick another file.',
  unreadable: 'That file could not be read. Save a copy on this device and pick that.',
  empty: 'That file is empty. Export the backup again, or let it finish downloading.',
  wrongFile: 'That is not a Caffeine Quit Coach backup. Pick the .json file that the app exported.',
  wrongEncoding: 'That backup was saved in another text encoding. Save it as UTF-8 and try again.',
  truncated: 'That backup is cut off or broken. Export it again, or pick another copy.',
  newerVersion: 'That backup is from a newer version of the app. Update the app, then try again.',
  damaged: 'That backup is damaged. Export it again, or pick another copy.',
};

const HeaderSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.optional(v.unknown()),
});
const ContentSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  exportedOn: DaySchema,
  records: v.array(v.unknown()),
});

/** `records` still need `parseBackupRecord`, which the caller runs in batches. */
type BackupContent = v.InferOutput<typeof ContentSchema>;

export interface RestoreSummary {
  /** Has no entry for a kind with nothing to add. */
  addedCounts: Partial<Record<RecordKind, number>>;
  /** Records of which the backup has a later edit. */
  updatedCount: number;
  /** Records of which the backup has a later delete. */
  deletedCount: number;
}

/** Escapes all but ASCII, so that an editor that changes the code page changes no name. */
export function serializeBackupRecord(envelope: Envelope): string {
  return JSON.stringify(envelope).replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function serializeBackup(exportedOn: Day, serializedRecords: readonly string[]): string {
  const header = `"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"exportedOn":"${exportedOn}"`;
  return `{${header},"records":[\n${serializedRecords.join(',\n')}\n]}\n`;
}

export function createBackupError(cause: keyof typeof BACKUP_MESSAGES): Result<never> {
  return { ok: false, message: BACKUP_MESSAGES[cause] };
}

export function createRecordError(recordIndex: number): Result<never> {
  const cause = `Entry ${recordIndex + 1} of that backup has a missing or wrong value.`;
  return { ok: false, message: `${cause} Export it again, or pick an unedited copy.` };
}

export function parseBackup(fileText: string): Result<BackupContent> {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') return createBackupError('empty');
  if (!text.includes(BACKUP_FORMAT)) {
    // UTF-16 that is decoded as UTF-8 has a NUL between the letters.
    const isUtf16 = text.includes([...BACKUP_FORMAT].join('\0'));
    return createBackupError(isUtf16 ? 'wrongEncoding' : 'wrongFile');
  }
  if (text.includes('\uFFFD')) return createBackupError('wrongEncoding');

  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (!json.success) return createBackupError('truncated');
  if (!v.is(HeaderSchema, json.output)) return createBackupError('wrongFile');
  if (Number(json.output.version) > BACKUP_VERSION) return createBackupError('newerVersion');
  const content = v.safeParse(ContentSchema, json.output);
  return content.success ? { ok: true, value: content.output } : createBackupError('damaged');
}

/** Returns null for an invalid record. */
export function parseBackupRecord(record: unknown): Envelope | null {
  const result = v.safeParse(EnvelopeSchema, record);
  return result.success && hasValidBody(result.output) ? result.output : null;
}

/** Keeps the newest envelope of a record that a file lists more than once. */
export function deduplicateEnvelopes(envelopes: readonly Envelope[]): Envelope[] {
  const envelopesByKey = new Map<string, Envelope>();
  for (const envelope of envelopes) {
    const key = getRecordKey(envelope);
    if (isNewerEnvelope(envelope, envelopesByKey.get(key))) envelopesByKey.set(key, envelope);
  }
  return [...envelopesByKey.values()];
}

export function summarizeRestore(changes: readonly RecordChange[]): RestoreSummary {
  const summary: RestoreSummary = { addedCounts: {}, updatedCount: 0, deletedCount: 0 };
  for (const { kind, body, previousBody } of changes) {
    if (!isRecordKind(kind)) continue;
    if (body && previousBody) summary.updatedCount += 1;
    else if (previousBody) summary.deletedCount += 1;
    else if (body) summary.addedCounts[kind] = (summary.addedCounts[kind] ?? 0) + 1;
  }
  return summary;
}
