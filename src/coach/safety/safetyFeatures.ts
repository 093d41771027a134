import { stemmer } from 'stemmer';
import { URGENT_LABELS } from '../../domain/safetyLabels';
import {
  buildFeatureVector,
  listBigrams,
  listCharacterNgrams,
  type FeatureVector,
} from '../classifier/features';
import { parseClauses } from './parseClauses';
import { createPassage, type Passage } from './passages';

/** `unsure` is a range of probabilities, not a trained label. */
export const TRAINED_LABELS = [...URGENT_LABELS, 'caution', 'none'] as const;

export type TrainedLabel = (typeof TRAINED_LABELS)[number];

const CONCEPT_VALUE = 0.5;
const CONCEPT_PAIR_VALUE = 0.3;

function listPairs(names: readonly string[]): string[] {
  return names.flatMap((first, index) =>
    names.slice(index + 1).map((second) => `${first} ${second}`),
  );
}

export function extractPassageFeatures({ tokens, concepts }: Passage): FeatureVector {
  const stems = tokens.map(stemmer);
  const conceptNames = [...concepts].sort();
  const conceptPairs = listPairs(conceptNames);
  return buildFeatureVector([
    { prefix: 'I', names: ['intercept'], norm: 0.5 },
    { prefix: 'W', names: stems, norm: 1 },
    { prefix: 'B', names: listBigrams(stems), norm: 1 },
    { prefix: 'N', names: listCharacterNgrams(tokens), norm: 1.4 },
    // These norms grow with the group, so that other concepts do not dilute a symptom.
    { prefix: 'C', names: conceptNames, norm: CONCEPT_VALUE * Math.sqrt(conceptNames.length) },
    { prefix: 'P', names: conceptPairs, norm: CONCEPT_PAIR_VALUE * Math.sqrt(conceptPairs.length) },
  ]);
}

export function extractSafetyFeatures(text: string): FeatureVector {
  return extractPassageFeatures(createPassage(parseClauses(text).flat()));
}
