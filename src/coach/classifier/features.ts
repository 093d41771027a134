/** A sparse vector: feature name to value. */
export type FeatureVector = ReadonlyMap<string, number>;
export type FeatureExtractor = (text: string) => FeatureVector;

export interface FeatureGroup {
  /** Keeps equal names in different groups distinct. */
  prefix: string;
  names: readonly string[];
  /** The group's Euclidean length in the vector, whatever the length of the text. */
  norm: number;
}

const CHARACTER_NGRAM_SIZES = [3, 4];

export function buildFeatureVector(groups: readonly FeatureGroup[]): FeatureVector {
  const vector = new Map<string, number>();
  for (const { prefix, names, norm } of groups) {
    const uniqueNames = new Set(names);
    const value = norm / Math.sqrt(uniqueNames.size);
    for (const name of uniqueNames) vector.set(prefix + name, value);
  }
  return vector;
}

/** Lists adjacent pairs, with "^" and "$" marking the start and end of `terms`. */
export function listBigrams(terms: readonly string[]): string[] {
  return [...terms, '$'].map((term, index) => `${terms[index - 1] ?? '^'} ${term}`);
}

export function listCharacterNgrams(tokens: readonly string[]): string[] {
  const ngrams: string[] = [];
  for (const token of new Set(tokens)) {
    const paddedToken = ` ${token} `;
    for (const size of CHARACTER_NGRAM_SIZES) {
      for (let start = 0; start + size <= paddedToken.length; start++) {
        ngrams.push(paddedToken.slice(start, start + size));
      }
    }
  }
  return ngrams;
}
