import { expect, test } from 'vitest';
import { interpretMessage } from './interpretMessage';

test.each([
  ['how much will be in me at bedtime', 'ask-bedtime'],
  ['will i be able to sleep tonight?', 'ask-bedtime'],
  ['is it too late to have one', 'ask-bedtime'],
  ["what's my danger hour", 'ask-danger-hour'],
  ['when do i usually fold', 'ask-danger-hour'],
  ['are you a real person', 'off-topic'],
  ['had a coffee', 'substitute'],
  ['what time should i stop to sleep ok', 'ask-bedtime'],
  ['can i have another can', 'ask-allowance'],
  ['I just held a craving!', 'win'],
  ['is sugar free ok', 'bargaining'],
  ['how many mg does a monster have', 'ask-drink'],
  ['how much caffeine is in my system', 'ask-load'],
  ['how much caffeine is in me', 'ask-load'],
  ['was yesterday clean', 'ask-yesterday'],
  ['i had five cans yesterday', 'slipped'],
  ['goodnight', 'farewell'],
  ['ok thanks, bye', 'farewell'],
  ['how do i say no to my friends', 'social-pressure'],
])('"%s" is about %s', (text, topic) => {
  expect(interpretMessage({ text }, null)).toEqual({ kind: 'topic', topic });
});

test('a tapped intent overrides the classifier', () => {
  expect(interpretMessage({ text: 'my head hurts', intent: 'win' }, null)).toEqual({
    kind: 'topic',
    topic: 'win',
  });
});

test('a longer message that opens with yes answers the pending question', () => {
  const context = { kind: 'topic', topic: 'craving', questionId: 'isCanInReach' } as const;
  expect(interpretMessage({ text: 'yeah, in the fridge' }, context)).toMatchObject({
    followUp: 'yes',
    questionId: 'isCanInReach',
  });
});

test('"still" with the same problem asks for a second thing to try', () => {
  const context = { kind: 'topic', topic: 'craving' } as const;
  expect(interpretMessage({ text: 'still craving one' }, context)).toMatchObject({
    followUp: 'didnt-work',
  });
});

test('a follow-up without a previous reply has no context', () => {
  expect(interpretMessage({ text: 'why' }, null)).toEqual({ kind: 'noContext' });
});

test('an attempt followed by "still" asks for a second thing to try', () => {
  const context = { kind: 'topic', topic: 'tired' } as const;
  expect(interpretMessage({ text: 'did that, still tired' }, context)).toMatchObject({
    followUp: 'didnt-work',
    topic: 'tired',
  });
});

test('a farewell from a driver stays on the driving topic', () => {
  const context = { kind: 'topic', topic: 'driving' } as const;
  expect(interpretMessage({ text: 'gotta go' }, context)).toMatchObject({ topic: 'driving' });
});
