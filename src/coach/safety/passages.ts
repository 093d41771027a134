import { findConcepts } from './findConcepts';
import type { Tokens } from './parseClauses';

/** A run of tokens that the rules and the model judge on its own. */
export interface Passage {
  tokens: Tokens;
  concepts: ReadonlySet<string>;
}

const WINDOW_LENGTH = 14;
const WINDOW_STRIDE = 7;

export function createPassage(tokens: Tokens): Passage {
  return { tokens, concepts: findConcepts(tokens) };
}

/** Splits a long clause into overlapping windows, since many people type without punctuation. */
export function splitIntoWindows(clause: Tokens): Tokens[] {
  const windows: Tokens[] = [];
  for (let start = 0; start + WINDOW_LENGTH < clause.length; start += WINDOW_STRIDE) {
    windows.push(clause.slice(start, start + WINDOW_LENGTH));
  }
  return [...windows, clause.slice(-WINDOW_LENGTH)];
}
