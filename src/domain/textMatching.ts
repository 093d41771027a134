import { distance } from 'fastest-levenshtein';

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;

/** Latin letters that have no Unicode decomposition. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

/** Splits `text` of any script into lowercase words without accents or punctuation. */
export function splitIntoWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z]/g, (character) => LETTER_REPLACEMENTS[character] ?? character)
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter((word) => word !== '');
}

/** Returns a predicate for whether a text starts with a near misspelling of `word`. */
export function createFuzzyPrefixMatcher(word: string): (text: string) => boolean {
  if (word.length < MIN_LENGTH_FOR_ONE_EDIT) return () => false;

  const maxDistance = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const prefixLengths = [word.length - 1, word.length, word.length + 1];
  // Levenshtein distance counts a transposition as two edits, although it is one typo.
  const transpositions = listTranspositions(word);

  return (text) => {
    // Rejects most texts before the costlier distance computation.
    if (text[0] !== word[0] && text[0] !== word[1] && text[1] !== word[1]) return false;
    return (
      transpositions.some((transposition) => text.startsWith(transposition)) ||
      prefixLengths.some((length) => distance(word, text.slice(0, length)) <= maxDistance)
    );
  };
}

function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) =>
      word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2),
  );
}
