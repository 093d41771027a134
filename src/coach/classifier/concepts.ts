import { distance } from 'fastest-levenshtein';
import { stemmer } from 'stemmer';
import { tokenizeText } from './tokenizeText';

/** Maps a concept name to the words and phrases that express it. */
export type ConceptList = Readonly<Record<string, readonly string[]>>;

/** Returns the names of the concepts in `tokens`, in order of occurrence. */
type ConceptMatcher = (tokens: readonly string[]) => string[];

/** Shorter words are too often one edit away from an unrelated word. */
const MIN_FUZZY_WORD_LENGTH = 7;

/** Phrases match by stem. A long single word also matches at an edit distance of 1. */
export function createConceptMatcher(conceptList: ConceptList): ConceptMatcher {
  const conceptsByPhrase = new Map<string, Set<string>>();
  const fuzzyWordsByInitial = new Map<string, string[]>();
  let maxPhraseLength = 1;

  for (const [concept, phrases] of Object.entries(conceptList)) {
    for (const phrase of phrases) {
      const tokens = tokenizeText(phrase);
      const key = tokens.map(stemmer).join(' ');
      conceptsByPhrase.set(key, (conceptsByPhrase.get(key) ?? new Set<string>()).add(concept));
      maxPhraseLength = Math.max(maxPhraseLength, tokens.length);
      if (tokens.length === 1 && phrase.length >= MIN_FUZZY_WORD_LENGTH) {
        const initial = phrase.charAt(0);
        fuzzyWordsByInitial.set(initial, [...(fuzzyWordsByInitial.get(initial) ?? []), phrase]);
      }
    }
  }

  function getCorrectedStem(token: string): string {
    const stem = stemmer(token);
    if (conceptsByPhrase.has(stem) || token.length < MIN_FUZZY_WORD_LENGTH - 1) return stem;
    const correction = fuzzyWordsByInitial
      .get(token.charAt(0))
      ?.find((word) => Math.abs(word.length - token.length) <= 1 && distance(word, token) === 1);
    return correction === undefined ? stem : stemmer(correction);
  }

  return (tokens) => {
    const stems = tokens.map(getCorrectedStem);
    const concepts: string[] = [];
    for (let start = 0; start < stems.length; start++) {
      const maxEnd = Math.min(start + maxPhraseLength, stems.length);
      for (let end = start + 1; end <= maxEnd; end++) {
        concepts.push(...(conceptsByPhrase.get(stems.slice(start, end).join(' ')) ?? []));
      }
    }
    return concepts;
  };
}
