import * as v from 'valibot';
import { isRecordKind, RECORD_SCHEMAS, type RecordBody, type RecordKind } from './recordKinds';
import { InstantSchema, type Instant } from './time';

/** With its kind, an id must fit a CloudKit record name: 255 ASCII characters. */
const IdSchema = v.pipe(v.string(), v.regex(/^[ -~]{1,200}$/));

/** Passes `body` through as it is, so that fields from a newer version of the app are kept. */
export const EnvelopeSchema = v.object({
  kind: v.pipe(v.string(), v.regex(/^[a-z][A-Za-z0-9]{0,49}$/)),
  id: IdSchema,
  body: v.custom<object | null>((body) => typeof body === 'object'),
  updatedAt: InstantSchema,
  deviceId: IdSchema,
});

/** A change to one record, before it is stamped. */
export interface RecordEdit {
  /** A `RecordKind`, or a kind from a newer version of the app, which is stored untouched. */
  kind: string;
  id: string;
  /** Null is a tombstone. */
  body: object | null;
}

export type RecordIdentity = Pick<RecordEdit, 'kind' | 'id'>;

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

export function getRecordKey({ kind, id }: RecordIdentity): string {
  return `${kind}_${id}`;
}

/** The body of an unknown kind is valid, since only a newer version of the app can check it. */
export function hasValidBody({ kind, id, body }: RecordEdit): boolean {
  if (body === null || !isRecordKind(kind)) return true;
  return v.is(RECORD_SCHEMAS[kind], body) && body.id === id;
}

/**
 * The stamp exceeds that of every `stored` envelope, so that an edit wins even on a slow clock. The
 * edits share it, so that of two commits to the same records one wins on every record.
 */
export function stampEdits(
  edits: readonly RecordEdit[],
  stored: readonly Envelope[],
  now: Instant,
  deviceId: string,
): Envelope[] {
  const updatedAt = stored.reduce(
    (stamp, envelope) => Math.max(stamp, envelope.updatedAt + 1),
    now,
  );
  const lastEditsByKey = new Map(edits.map((edit) => [getRecordKey(edit), edit]));
  return [...lastEditsByKey.values()].map((edit) => ({ ...edit, updatedAt, deviceId }));
}

/** Last write wins. Ties break by device id, so that every device picks the same envelope. */
export function isNewerEnvelope(candidate: Envelope, stored: Envelope | undefined): boolean {
  if (!stored) return true;
  if (candidate.updatedAt !== stored.updatedAt) return candidate.updatedAt > stored.updatedAt;
  return candidate.deviceId > stored.deviceId;
}
