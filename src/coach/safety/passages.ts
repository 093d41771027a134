import { findConcepts } from './findConcepts';
import type { Tokens } from './parseClauses';

/** A run of tokens that the rules and the model evaluate independently. */
export interface Passage {
  tokens: Tokens;
  concepts: ReadonlySet<string>;
}

export function createPassage(tokens: Tokens): Passage {
  return { tokens, concepts: findConcepts(tokens) };
}

/** Splits `tokens` into passages of at most `maxLength` tokens that overlap by half or more. */
export function splitIntoPassages(tokens: Tokens, maxLength: number): Passage[] {
  const windows: Tokens[] = [];
  for (let start = 0; start + maxLength < tokens.length; start += Math.ceil(maxLength / 2)) {
    windows.push(tokens.slice(start, start + maxLength));
  }
  return [...windows, tokens.slice(-maxLength)].map(createPassage);
}
