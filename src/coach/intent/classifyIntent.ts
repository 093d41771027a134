import { INTENTS, type Intent } from '../../domain/intents';
import { decodeModel } from '../classifier/decodeModel';
import { rankLabels } from '../classifier/linearModel';
import { extractIntentFeatures } from './intentFeatures';
import encodedModel from './weights.generated.json';

export interface IntentClassification {
  /** The three most probable intents, most probable first. */
  rankedIntents: [Intent, Intent, Intent];
  /** When false, the caller offers `rankedIntents` as choices instead of answering the first. */
  isConfident: boolean;
}

/** Chosen from the table that `npm run coach:cross-validate` prints. */
const MIN_CONFIDENT_PROBABILITY = 0.6;

const MODEL = decodeModel(encodedModel, INTENTS);

export function classifyIntent(text: string): IntentClassification {
  const [first, second, third] = rankLabels(MODEL, extractIntentFeatures(text));
  if (!first || !second || !third) {
    throw new Error(`The intent model has ${MODEL.labels.length} labels, expected at least 3`);
  }
  return {
    rankedIntents: [first.label, second.label, third.label],
    isConfident: first.probability >= MIN_CONFIDENT_PROBABILITY,
  };
}
