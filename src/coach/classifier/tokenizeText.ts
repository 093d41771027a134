import { ABBREVIATIONS } from './abbreviations';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`‘’ʼ]/g;
const REPEATED_LETTERS = /([a-z])\1{2,}/g;
/** A word or number, a question mark, a currency sign, or one emoji. */
const TOKEN = /[a-z0-9]+|[?$£€]|[\u2600-\u27bf]|[\u{1f300}-\u{1f3fa}]|[\u{1f400}-\u{1faff}]/gu;

/** Lowercases `text`, removes accents and apostrophes, and shortens letter runs to two. */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(REPEATED_LETTERS, '$1$1');
}

/**
 * Splits `text` into normalized tokens and expands abbreviations ("don't" becomes "do", "not").
 * "can't" stays the single token "cant", because "can" is also a noun here.
 */
export function tokenizeText(text: string): string[] {
  const tokens: string[] = normalizeText(text).match(TOKEN) ?? [];
  return tokens.flatMap((token) => ABBREVIATIONS.get(token) ?? token);
}
