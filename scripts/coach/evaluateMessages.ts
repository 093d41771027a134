import * as v from 'valibot';
import { classifyIntent } from '../../src/coach/intent/classifyIntent';
import { checkSafety } from '../../src/coach/safety/checkSafety';
import { INTENTS } from '../../src/domain/intents';
import { SAFETY_LABELS } from '../../src/domain/safetyLabels';
import { formatScore, scoreIntents, scoreSafety } from './scores';

const LINE_SCHEMA = v.pipe(v.string(), v.parseJson(), v.looseObject({ text: v.string() }));
const INTENT_SET_SCHEMA = v.array(v.object({ text: v.string(), label: v.picklist(INTENTS) }));
const SAFETY_SET_SCHEMA = v.array(v.object({ text: v.string(), label: v.picklist(SAFETY_LABELS) }));

/** Returns one JSON line of predictions for each of `jsonLines`, which need no label. */
export function formatPredictions(jsonLines: readonly string[]): string[] {
  return parseMessages(jsonLines).map(({ text }) =>
    JSON.stringify({ safety: checkSafety(text), intent: classifyIntent(text).rankedIntents[0] }),
  );
}

/** Returns the intent scores or the safety scores, depending on the labels in `jsonLines`. */
export function formatScores(jsonLines: readonly string[]): string[] {
  const messages = parseMessages(jsonLines);
  if (v.is(INTENT_SET_SCHEMA, messages))
    return scoreIntents(messages, classifyIntent).map(formatScore);
  if (v.is(SAFETY_SET_SCHEMA, messages)) return scoreSafety(messages, checkSafety).map(formatScore);
  throw new Error('Expected every "label" to be an intent, or every "label" to be a safety label');
}

function parseMessages(jsonLines: readonly string[]): { text: string }[] {
  return jsonLines.map((line) => {
    const result = v.safeParse(LINE_SCHEMA, line);
    if (!result.success)
      throw new Error(`Expected a JSON object with a string "text", received: ${line}`);
    return result.output;
  });
}
