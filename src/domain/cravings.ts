import * as v from 'valibot';
import { DaySchema } from './days';
import { InstantSchema, UtcOffsetSchema } from './time';

export const TRIGGERS = ['tired', 'stress', 'bored', 'habit', 'work', 'people', 'shop'] as const;
export type Trigger = (typeof TRIGGERS)[number];

export const CravingEventSchema = v.object({
  id: v.string(),
  startedAt: InstantSchema,
  day: DaySchema,
  utcOffsetMinutes: UtcOffsetSchema,
  held: v.boolean(),
  movesShown: v.array(v.string()),
  /** One of `TRIGGERS`, or one that a newer version of the app added. */
  trigger: v.nullable(v.string()),
});

export type CravingEvent = v.InferOutput<typeof CravingEventSchema>;

export interface CravingCounts {
  heldCount: number;
  totalCount: number;
}

export function countCravings(cravings: Iterable<CravingEvent>): CravingCounts {
  const counts = { heldCount: 0, totalCount: 0 };
  for (const craving of cravings) {
    counts.totalCount += 1;
    if (craving.held) counts.heldCount += 1;
  }
  return counts;
}

/** The triggers that were tagged at least once, most frequent first. */
export function countCravingsByTrigger(
  cravings: readonly CravingEvent[],
): (CravingCounts & { trigger: Trigger })[] {
  return TRIGGERS.map((trigger) => ({
    trigger,
    ...countCravings(cravings.filter((craving) => craving.trigger === trigger)),
  }))
    .filter(({ totalCount }) => totalCount > 0)
    .sort((first, second) => second.totalCount - first.totalCount);
}
