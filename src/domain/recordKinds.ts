import * as v from 'valibot';
import { CravingEventSchema } from './cravings';
import { DrinkSchema } from './drinks';
import { CanLogSchema } from './logs';
import { HoldSchema, PlanSchema } from './plans';
import { ProfileSchema } from './profile';
import { SlipSchema } from './rollCall';
import { InstantSchema } from './time';

/** Every kind of record that is synced and backed up. */
export const RECORD_SCHEMAS = {
  profile: ProfileSchema,
  drink: DrinkSchema,
  log: CanLogSchema,
  plan: PlanSchema,
  hold: HoldSchema,
  slip: SlipSchema,
  craving: CravingEventSchema,
  /** `id` is the lesson's id. */
  lessonRead: v.object({ id: v.string(), readAt: InstantSchema }),
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type RecordBody<Kind extends RecordKind> = v.InferOutput<(typeof RECORD_SCHEMAS)[Kind]>;

export function isRecordKind(kind: string): kind is RecordKind {
  return Object.hasOwn(RECORD_SCHEMAS, kind);
}
