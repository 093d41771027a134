/** Returns one message for each item that is in only one of `actual` and `expected`. */
export function compareLists(label: string, actual: string[], expected: string[]): string[] {
  const unexpectedItems = [...new Set(actual)].filter((item) => !expected.includes(item));
  const missingItems = expected.filter((item) => !actual.includes(item));
  return [
    ...unexpectedItems.map((item) => `Unexpected ${label}: ${item}`),
    ...missingItems.map((item) => `Missing ${label}: ${item}`),
  ];
}
