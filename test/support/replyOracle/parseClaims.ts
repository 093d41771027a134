import type { Expected } from './expectedValues';
import { FIGURE_CLAIMS } from './figureClaims';
import { VERBAL_CLAIMS } from './verbalClaims';

// The oracle reads rendered English and compares it with the quit. It shares no code with the
// reply conditions or figures, so a reply with a wrong or missing condition fails here.

const CLAIMS = [...FIGURE_CLAIMS, ...VERBAL_CLAIMS].map(([pattern, isTrue]) => ({
  pattern: new RegExp(pattern, 'gi'),
  isTrue,
}));

/** Each statement in `text` about the user's state, with a function that verifies it. */
export function parseClaims(text: string) {
  return CLAIMS.flatMap(({ pattern, isTrue }) =>
    [...text.matchAll(pattern)].map(([phrase, ...captures]) => ({
      phrase,
      isTrue: (expected: Expected) => Boolean(isTrue(expected, ...captures)),
    })),
  );
}

export function hasUnverifiedNumber(text: string) {
  return /\d/.test(CLAIMS.reduce((rest, { pattern }) => rest.replace(pattern, ''), text));
}
