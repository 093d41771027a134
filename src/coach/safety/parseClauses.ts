import { tokenizeText } from '../classifier/tokenizeText';
import { correctSpelling } from './correctSpelling';
import { maskHarmlessPhrases } from './maskHarmlessPhrases';

export type Tokens = readonly string[];

/** Applied before tokenizing, which would lose these distinctions. */
const REWRITES: readonly (readonly [RegExp, string])[] = [
  [/(\d),(\d{3})/g, '$1$2'],
  [/(\d)\.\d+/g, '$1'],
  [/\b(my|resting) hr\b/gi, '$1 heart rate'],
  [/\bhr(?= (is |at |of |was |hit )?\d{3})/gi, 'heart rate'],
  [/(\d|few|many|more|hundred) ?kms\b/gi, '$1 km'],
  [/\bmy [❤♥]/gi, 'my heart '],
  [/\boh no\b/gi, 'oh'],
];

const CLAUSE_BOUNDARY = /[.,;:!?()\n…—]+|\s(?:but|also|btw|anyway|though|tho|however)\b/i;

/** Splits `text` into clauses of spell-corrected tokens, with harmless phrases masked. */
export function parseClauses(text: string): Tokens[] {
  const clauses = REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  )
    .split(CLAUSE_BOUNDARY)
    .map((clause) => tokenizeText(clause).map(correctSpelling).join(' '))
    .filter((clause) => clause !== '');
  return maskHarmlessPhrases(clauses).map((clause) => clause.split(' '));
}
