import { stemmer } from 'stemmer';
import { URGENT_LABELS } from '../../domain/safetyLabels';
import {
  buildFeatureVector,
  listBigrams,
  listCharacterNgrams,
  type FeatureGroup,
  type FeatureVector,
} from '../classifier/features';
import { parseClauses } from './parseClauses';
import { createPassage, type Passage } from './passages';
import { CRISIS_VOCABULARY } from './vocabulary/crisis';
import { EMERGENCY_VOCABULARY } from './vocabulary/emergency';
import { HEART_VOCABULARY } from './vocabulary/heart';

/** `unsure` is a range of probabilities, not a trained label. */
export const TRAINED_LABELS = [...URGENT_LABELS, 'caution', 'none'] as const;

export type TrainedLabel = (typeof TRAINED_LABELS)[number];

const URGENT_VOCABULARIES = {
  heart: HEART_VOCABULARY,
  emergency: EMERGENCY_VOCABULARY,
  crisis: CRISIS_VOCABULARY,
};
const MAX_CONCEPT_COUNT = 3;
/** Word features are scaled down below this length, so that one rare word cannot decide alone. */
const FULL_SCALE_TOKEN_COUNT = 8;
const MAX_LENGTH_BUCKET = 6;

function listPairs(names: readonly string[]): string[] {
  return names.flatMap((first, index) =>
    names.slice(index + 1).map((second) => `${first} ${second}`),
  );
}

/** Two heart concepts give "heart1" and "heart2", so rare and common concepts share weights. */
function listConceptCounts(concepts: readonly string[]): string[] {
  const counts = URGENT_LABELS.flatMap((label) =>
    concepts
      .filter((concept) => concept in URGENT_VOCABULARIES[label])
      .slice(0, MAX_CONCEPT_COUNT)
      .map((_, index) => `${label}${index + 1}`),
  );
  return counts.length > 0 ? counts : ['none'];
}

/** Gives every feature the same `value`, so that other concepts do not dilute a symptom. */
function createFixedValueGroup(prefix: string, names: string[], value: number): FeatureGroup {
  return { prefix, names, norm: value * Math.sqrt(names.length) };
}

export function extractPassageFeatures({ tokens, concepts }: Passage): FeatureVector {
  const stems = tokens.map(stemmer);
  const conceptNames = [...concepts].sort();
  const lengthFactor = Math.sqrt(Math.min(1, tokens.length / FULL_SCALE_TOKEN_COUNT));
  const lengthBucket = Math.min(Math.floor(tokens.length / 2), MAX_LENGTH_BUCKET);
  return buildFeatureVector([
    { prefix: 'I', names: ['intercept'], norm: 1 },
    { prefix: 'L', names: [String(lengthBucket)], norm: 0.4 },
    { prefix: 'W', names: stems, norm: 1.5 * lengthFactor },
    { prefix: 'B', names: listBigrams(stems), norm: 2 * lengthFactor },
    { prefix: 'N', names: listCharacterNgrams(tokens), norm: 1.8 * lengthFactor },
    createFixedValueGroup('C', conceptNames, 0.5),
    createFixedValueGroup('P', listPairs(conceptNames), 0.3),
    createFixedValueGroup('G', listConceptCounts(conceptNames), 0.5),
  ]);
}

export function extractSafetyFeatures(text: string): FeatureVector {
  return extractPassageFeatures(createPassage(parseClauses(text).flat()));
}
