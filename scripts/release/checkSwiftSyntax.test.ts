import { expect, test } from 'vitest';
import { findSyntaxErrorLines } from './checkSwiftSyntax';

test('accepts valid Swift', () => {
  expect(findSyntaxErrorLines('func getCount() -> Int {\n  return 1\n}\n')).toEqual([]);
});

test.each(['func run() {\n  let count = 1\n', 'let count = max(1, 2\n', 'let = = 1\n'])(
  'rejects %j',
  (source) => {
    expect(findSyntaxErrorLines(source)).not.toEqual([]);
  },
);
