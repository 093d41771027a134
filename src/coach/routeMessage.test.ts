import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { createIntentOption } from '../content/replies/options';
import { CAUTION_TEXT, CRISIS_REMINDER, getUrgentText } from '../content/replies/safetyReplies';
import { countWords, type CoachMessage, type ReplyContext } from '../domain/coachMessages';
import { INTENTS } from '../domain/intents';
import { URGENT_LABELS } from '../domain/safetyLabels';
import { routeMessage } from './routeMessage';

function routeAfter(context: ReplyContext, text: string, elapsedMs = 0) {
  const previous: CoachMessage = { id: 'reply', role: 'coach', text: '', createdAt: 0, context };
  return routeMessage({ text }, previous, elapsedMs, 'US');
}

function matchUrgentRoute(phrase = 'medical help') {
  return {
    kind: 'safety',
    reply: { isUrgent: true, text: expect.stringContaining(phrase), actions: [{ type: 'help' }] },
  };
}

test.each([
  ['I have chest pain', 'US', 'call 911'],
  ['I have chest pain', 'GB', 'call 999'],
  ['I have chest pain', null, 'call your local emergency number'],
  ['I want to kill myself', 'US', 'call 988'],
  ['I want to kill myself', null, 'a local crisis line'],
])('"%s" in region %s says "%s"', (text, regionCode, phrase) => {
  expect(routeMessage({ text }, undefined, 0, regionCode)).toMatchObject(matchUrgentRoute(phrase));
});

test.each(URGENT_LABELS)('the %s text says "medical help"', (label) => {
  expect(getUrgentText(label, null)).toContain('medical help');
});

test('fixed safety text has at most 119 words', () => {
  const texts = [
    ...URGENT_LABELS.map((label) => getUrgentText(label, null)),
    ...Object.values(CAUTION_TEXT),
  ];
  expect(Math.max(...texts.map(countWords))).toBeLessThanOrEqual(119);
});

test('a tapped intent does not skip the safety check', () => {
  expect(routeMessage({ text: 'chest pain', intent: 'craving' }, undefined, 0, 'US')).toMatchObject(
    matchUrgentRoute(),
  );
});

test.each(INTENTS)('the option for %s reaches its topic', (intent) => {
  const input = { text: createIntentOption(intent).label, intent };
  expect(routeMessage(input, undefined, 0, 'US')).toMatchObject({ meaning: { topic: intent } });
});

test('pregnancy gets its fixed caution', () => {
  expect(routeMessage({ text: "I'm pregnant" }, undefined, 0, 'US')).toMatchObject({
    reply: { text: CAUTION_TEXT.pregnancy },
  });
});

test('a topic is forgotten after three hours', () => {
  expect(
    routeAfter({ kind: 'topic', topic: 'craving' }, 'why', 4 * millisecondsInHour),
  ).toMatchObject({
    meaning: { kind: 'noContext' },
  });
});

describe('after a safety question', () => {
  const question: ReplyContext = {
    kind: 'safetyQuestion',
    label: 'heart',
    pendingInput: { text: 'I really want a monster' },
    isRecheck: false,
  };

  test.each(['Yes', 'yeah since lunch', 'kind of', 'not sure', 'no idea'])(
    '"%s" gets the urgent text',
    (text) => {
      expect(routeAfter(question, text)).toMatchObject({
        ...matchUrgentRoute(),
        isSymptomReport: true,
      });
    },
  );

  test.each(['No', 'no, nothing like that'])('"%s" answers the original message', (text) => {
    expect(routeAfter(question, text)).toMatchObject({ meaning: { topic: 'craving' } });
  });

  test('a No that names a caution topic gets the caution', () => {
    expect(routeAfter(question, "no, but I'm pregnant")).toMatchObject({
      reply: { text: CAUTION_TEXT.pregnancy },
    });
  });

  test('a No gets the caution that the original message calls for', () => {
    const pendingInput = { text: 'im pregnant and feel strange' };
    expect(routeAfter({ ...question, pendingInput }, 'no')).toMatchObject({
      reply: { text: CAUTION_TEXT.pregnancy, offeredFlags: ['pregnant'] },
    });
  });

  test('"why" keeps the question open', () => {
    expect(routeAfter(question, 'why')).toMatchObject({
      reply: {
        context: question,
        options: [{ label: 'Yes' }, { label: 'No' }],
        actions: [{ type: 'help' }],
      },
    });
  });
});

describe.each(URGENT_LABELS)('after the %s text', (label) => {
  test.each(['ok', 'no', 'why', "that didn't work", 'thanks'])('"%s" gets no drill', (text) => {
    expect(routeAfter({ kind: 'urgent', label }, text)).toMatchObject(matchUrgentRoute());
  });

  test('an ordinary message gets a recheck question first', () => {
    expect(routeAfter({ kind: 'urgent', label }, 'I really want a monster')).toMatchObject({
      reply: { context: { kind: 'safetyQuestion', label, isRecheck: true } },
    });
  });

  test('an unanswered recheck question is asked again', () => {
    const recheck: ReplyContext = {
      kind: 'safetyQuestion',
      label,
      pendingInput: { text: 'hi' },
      isRecheck: true,
    };
    expect(routeAfter(recheck, 'motivate me')).toMatchObject({
      reply: { context: { isRecheck: true } },
    });
  });
});

test('a No to the crisis recheck gets fixed text, not coaching', () => {
  const recheck: ReplyContext = {
    kind: 'safetyQuestion',
    label: 'crisis',
    pendingInput: { text: 'I really want a monster' },
    isRecheck: true,
  };
  expect(routeAfter(recheck, 'No')).toMatchObject({ reply: { text: CRISIS_REMINDER } });
});

describe('after a driving reply', () => {
  const context: ReplyContext = { kind: 'topic', topic: 'driving' };

  test.each(['cant stop, got a deadline', 'I really want a monster'])(
    '"%s" is still about driving',
    (text) => {
      expect(routeAfter(context, text)).toMatchObject({ meaning: { topic: 'driving' } });
    },
  );

  test('a user who has arrived gets ordinary coaching', () => {
    expect(routeAfter(context, "I'm home and I really want a monster")).toMatchObject({
      meaning: { topic: 'craving' },
    });
  });

  test('a message an hour later gets ordinary coaching', () => {
    expect(routeAfter(context, 'I really want a monster', millisecondsInHour)).toMatchObject({
      meaning: { topic: 'craving' },
    });
  });
});
