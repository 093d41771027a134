import { expect, it } from 'vitest';
import { parseScenario } from './scenario';

it('reads the parameters', () => {
  expect(parseScenario('?plan=hard&baseline=2.5&days=11&cans=2&access=expired')).toMatchObject({
    ok: true,
    value: { plan: 'hard', baseline: 2.5, days: 11, cans: 2, access: 'expired' },
  });
});

it.each(['', '?other=1'])('returns null for "%s"', (query) => {
  expect(parseScenario(query)).toBeNull();
});

it.each([
  ['plan', 'fast'],
  ['days', '-1'],
  ['days', '1.5'],
  ['cans', ''],
  ['baseline', '21'],
])('names the parameter in the error for %s=%s', (name, value) => {
  expect(parseScenario(`?${name}=${value}`)).toEqual({
    ok: false,
    message: expect.stringContaining(`"${name}"`),
  });
});
