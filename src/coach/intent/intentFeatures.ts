import { stemmer } from 'stemmer';
import { createConceptMatcher } from '../classifier/concepts';
import { listBigrams, listCharacterNgrams, type FeatureVector } from '../classifier/features';
import { tokenizeText } from '../classifier/tokenizeText';
import { INTENT_CONCEPTS } from './intentConcepts';

/** Most people type no question mark, so the opening word counts as well. */
const QUESTION =
  /^(what|when|why|which|where|who|is|am|are|do|does|did|can|could|will|should|would|have|has|any) (?!not\b)|\bhow\b|\?/;
const NEGATIONS = new Set([
  'not',
  'no',
  'cant',
  'never',
  'without',
  'zero',
  'barely',
  'hardly',
  'nothing',
]);
const NEGATION_WINDOW_SIZE = 3;
const CHARACTER_NGRAM_SIZE = 4;
const MAX_LENGTH_BUCKET = 6;

const matchConcepts = createConceptMatcher(INTENT_CONCEPTS);

/** Returns a vector of unit length, so that a long message is no more confident than a short one. */
export function extractIntentFeatures(text: string): FeatureVector {
  const tokens = tokenizeText(text);
  const stems = tokens.map(stemmer);
  const concepts = matchConcepts(tokens);
  const negatedTokens = tokens.filter((_, index) => isNegated(tokens, index));
  const sentenceType = QUESTION.test(tokens.join(' ')) ? '?' : '.';
  const lengthBucket = Math.min(Math.floor(tokens.length / 2), MAX_LENGTH_BUCKET);
  const characterNgrams = listCharacterNgrams(tokens).filter(
    (ngram) => ngram.length === CHARACTER_NGRAM_SIZE,
  );

  // The values were chosen by cross-validation.
  const groups = [
    { prefix: 'W', value: 1, names: stems },
    { prefix: 'B', value: 0.9, names: listBigrams(stems) },
    { prefix: 'B', value: 0.6, names: listSkipBigrams(stems) },
    { prefix: 'N', value: 0.6, names: characterNgrams },
    { prefix: 'G', value: 0.7, names: negatedTokens.map(stemmer) },
    { prefix: 'Q', value: 0.7, names: sentenceType === '?' ? stems : [] },
    { prefix: 'C', value: 1.3, names: concepts },
    { prefix: sentenceType, value: 0.9, names: concepts },
    { prefix: 'P', value: 0.5, names: listBigrams(concepts) },
    { prefix: 'L', value: 0.7, names: [sentenceType, String(lengthBucket)] },
  ];

  const vector = new Map<string, number>();
  for (const { prefix, value, names } of groups) {
    for (const name of names) {
      if (!vector.has(prefix + name)) vector.set(prefix + name, value);
    }
  }
  return normalizeVector(vector);
}

/** Pairs each stem with those two and three positions later, so "had just one" matches "had one". */
function listSkipBigrams(stems: readonly string[]): string[] {
  return stems.flatMap((stem, index) =>
    stems.slice(index + 2, index + 4).map((laterStem) => `${stem} ${laterStem}`),
  );
}

function isNegated(tokens: readonly string[], index: number): boolean {
  const precedingTokens = tokens.slice(Math.max(0, index - NEGATION_WINDOW_SIZE), index);
  return precedingTokens.some((token) => NEGATIONS.has(token));
}

function normalizeVector(vector: FeatureVector): FeatureVector {
  const norm = Math.sqrt([...vector.values()].reduce((sum, value) => sum + value * value, 0));
  return new Map([...vector].map(([name, value]) => [name, value / norm]));
}
