import { expect, test, vi } from 'vitest';
import { createCoachModel } from './coachModel';

test('reports deviceNotEligible without the native module', async () => {
  expect(await createCoachModel(null).getAvailability()).toBe('deviceNotEligible');
});

test('generateResponse fails without the native module', async () => {
  expect(await createCoachModel(null).generateResponse('', [], 'Hi')).toEqual({
    ok: false,
    code: 'assetsUnavailable',
  });
});

test('sends the new message separately from the history', async () => {
  const generateResponse = vi.fn(async () => ({ text: 'Walk.' }));
  const history = [
    { role: 'user', text: 'Tired' },
    { role: 'coach', text: 'Water.' },
  ];
  await createCoachModel({ generateResponse }).generateResponse('Be blunt.', history, 'Then?');
  expect(generateResponse.mock.lastCall[0]).toMatchObject({
    instructions: 'Be blunt.',
    history: [
      { isUser: true, text: 'Tired' },
      { isUser: false, text: 'Water.' },
    ],
    prompt: 'Then?',
  });
});

test.each([
  [{ text: 'Walk.' }, { ok: true, text: 'Walk.' }],
  [{ text: '' }, { ok: true, text: '' }],
  [{ errorCode: 'contextOverflow' }, { ok: false, code: 'contextOverflow' }],
])('converts the native response %j', async (response, expected) => {
  const model = createCoachModel({ generateResponse: async () => response });
  expect(await model.generateResponse('', [], 'Hi')).toEqual(expected);
});
