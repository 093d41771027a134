import { assert, property, string } from 'fast-check';
import { expect, test } from 'vitest';
import { classifyIntent } from './classifyIntent';

test.each([
  ['craving', 'i really want a rockstar right now'],
  ['slipped', 'i caved and drank two this morning'],
  ['bargaining', 'can i have just one small one'],
  ['giving-up', 'im done, i give up on this'],
  ['headache', 'got a pounding hedache'],
  ['tired', 'so exhausted this afternoon'],
  ['cant-sleep', 'I can’t sleep again'],
  ['mood', 'really irritable and angry today'],
  ['focus', 'cant concentrate on my report'],
  ['driving', 'sleepy and i have to drive home'],
  ['social-pressure', 'my coworkers keep offering me one'],
  ['substitute', 'what could i drink instead at lunch'],
  ['withdrawal-timeline', 'how long will withdrawal take'],
  ['win', 'made it through the week, so proud'],
  ['motivation', 'pep talk now please'],
  ['ask-load', 'how much caffeine is in my blood'],
  ['ask-crash', 'what time do i crash'],
  ['ask-allowance', 'how many cans are left today'],
  ['ask-streak', 'how long is my streak now'],
  ['ask-plan', 'when does the taper finish'],
  ['ask-money', 'how much money did i save'],
  ['greeting', 'hello sarge'],
  ['insult', 'you are a useless bot'],
  ['off-topic', 'whats the capital of italy'],
])('confidently returns %s for "%s"', (expectedIntent, text) => {
  const { rankedIntents, isConfident } = classifyIntent(text);
  expect({ intent: rankedIntents[0], isConfident }).toEqual({
    intent: expectedIntent,
    isConfident: true,
  });
});

test('reads a negated slip as a win', () => {
  expect(classifyIntent('i didnt cave today').rankedIntents[0]).toBe('win');
});

test.each(['today', 'the thing is', 'caffeine and work'])(
  'is not confident about the vague message "%s"',
  (text) => {
    expect(classifyIntent(text).isConfident).toBe(false);
  },
);

test('returns three distinct intents for any text', () => {
  assert(
    property(string({ unit: 'binary', maxLength: 2000, size: 'max' }), (text) => {
      expect(new Set(classifyIntent(text).rankedIntents).size).toBe(3);
    }),
    { examples: [['']] },
  );
});
