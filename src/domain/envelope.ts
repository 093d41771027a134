import type { RecordBody, RecordKind } from './recordKinds';
import type { Instant } from './time';

/** A change to one record, before it is stamped. */
export interface RecordEdit {
  /** A `RecordKind`, or a kind from a newer version of the app, which is stored untouched. */
  kind: string;
  id: string;
  /** Null is a tombstone. */
  body: object | null;
}

/** The one shape in which every record is stored, synced and backed up. */
export interface Envelope extends RecordEdit {
  updatedAt: Instant;
  deviceId: string;
}

export function createPutEdit<Kind extends RecordKind>(
  kind: Kind,
  body: RecordBody<Kind>,
): RecordEdit {
  return { kind, id: body.id, body };
}

export function createDeleteEdit(kind: RecordKind, id: string): RecordEdit {
  return { kind, id, body: null };
}

export function getRecordKey({ kind, id }: Pick<RecordEdit, 'kind' | 'id'>): string {
  return `${kind}_${id}`;
}

/** The stamp always exceeds that of `stored`, so that an edit wins even on a slow clock. */
export function stampEdit(
  edit: RecordEdit,
  stored: Envelope | undefined,
  now: Instant,
  deviceId: string,
): Envelope {
  return { ...edit, updatedAt: Math.max(now, (stored?.updatedAt ?? 0) + 1), deviceId };
}

/** Last write wins. Ties break by device id, so that every device picks the same envelope. */
export function isNewerEnvelope(candidate: Envelope, stored: Envelope | undefined): boolean {
  if (!stored) return true;
  if (candidate.updatedAt !== stored.updatedAt) return candidate.updatedAt > stored.updatedAt;
  return candidate.deviceId > stored.deviceId;
}
