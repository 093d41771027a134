import { createConceptMatcher } from '../classifier/concepts';
import type { Tokens } from './parseClauses';
import { CAUTION_VOCABULARY } from './vocabulary/caution';
import { CONTEXT_VOCABULARY } from './vocabulary/context';
import { CRISIS_VOCABULARY } from './vocabulary/crisis';
import { EMERGENCY_VOCABULARY } from './vocabulary/emergency';
import { HEART_VOCABULARY } from './vocabulary/heart';
import { QUANTITY_PATTERNS } from './vocabulary/quantities';

/** Maps each concept to its comma-separated words and phrases, which match by stem. */
export const VOCABULARY = {
  ...HEART_VOCABULARY,
  ...EMERGENCY_VOCABULARY,
  ...CRISIS_VOCABULARY,
  ...CAUTION_VOCABULARY,
  ...CONTEXT_VOCABULARY,
};

export type Concept = keyof typeof VOCABULARY | keyof typeof QUANTITY_PATTERNS;

const KNOWN_WORD = 'knownWord';
/** Ordinary words that are one edit away from a vocabulary word. */
const NEAR_MATCHES = `ability, blending, bought, concert, crumbled, grasping, heating, messing,
  paying, shaping, sharing, shouting, shutting, spending, stranger, swearing, tripped`;

const matchVocabulary = createConceptMatcher({
  ...Object.fromEntries(
    Object.entries(VOCABULARY).map(([concept, phrases]) => [concept, phrases.split(/,\s+/)]),
  ),
  // The matcher corrects any unlisted word, so it would read "is choking" as "is cooking".
  [KNOWN_WORD]: [...new Set([...Object.values(VOCABULARY), NEAR_MATCHES].join().split(/[,\s]+/))],
});

export function findConcepts(tokens: Tokens): ReadonlySet<string> {
  const text = tokens.join(' ');
  const quantities = Object.entries(QUANTITY_PATTERNS)
    .filter(([, pattern]) => pattern.test(text))
    .map(([concept]) => concept);
  const concepts = matchVocabulary(tokens).filter((concept) => concept !== KNOWN_WORD);
  return new Set([...concepts, ...quantities]);
}
