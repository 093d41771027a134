import * as v from 'valibot';
import { MAX_MESSAGE_COUNT } from '../../src/domain/coachMessages';
import { CansPerDaySchema } from '../../src/domain/profile';
import type { Result } from '../../src/domain/result';

const MAX_DAY_COUNT = 10_000;

const NumberParamSchema = v.pipe(v.string(), v.decimal(), v.transform(Number));

const ScenarioSchema = v.object({
  /** `none` is a new install. */
  plan: v.optional(v.picklist(['cold', 'steady', 'hard', 'none']), 'steady'),
  baseline: v.optional(v.pipe(NumberParamSchema, CansPerDaySchema), '3'),
  days: v.optional(
    v.pipe(NumberParamSchema, v.integer(), v.minValue(0), v.maxValue(MAX_DAY_COUNT)),
    '0',
  ),
  cans: v.optional(v.pipe(NumberParamSchema, CansPerDaySchema), '0'),
  /** The number of messages in the chat. */
  messages: v.optional(
    v.pipe(NumberParamSchema, v.integer(), v.minValue(0), v.maxValue(MAX_MESSAGE_COUNT)),
    '0',
  ),
  access: v.optional(v.picklist(['active', 'expired']), 'active'),
});

export type Scenario = v.InferOutput<typeof ScenarioSchema>;

/** Returns null when `query` has no scenario parameter. */
export function parseScenario(query: string): Result<Scenario> | null {
  const params = new URLSearchParams(query);
  if (!Object.keys(ScenarioSchema.entries).some((name) => params.has(name))) return null;

  const result = v.safeParse(ScenarioSchema, Object.fromEntries(params));
  if (result.success) return { ok: true, value: result.output };
  const [issue] = result.issues;
  return {
    ok: false,
    message: `Bad scenario parameter "${v.getDotPath(issue)}". ${issue.message}`,
  };
}
