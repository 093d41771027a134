import { describe, expect, test } from 'vitest';
import { TEST_FORMATTER } from '../../../test/support/builders';
import { sampleQuits } from '../../../test/support/randomQuits';
import { computeExpectedValues } from '../../../test/support/replyOracle/expectedValues';
import { hasUnverifiedNumber, parseClaims } from '../../../test/support/replyOracle/parseClaims';
import { LESSONS } from '../../content/lessons/lessons';
import {
  AGREEMENTS,
  CLARIFICATIONS,
  EXHAUSTED_TOPIC_REPLIES,
  NO_CONTEXT_REPLIES,
  QUESTIONS,
  THANKS_REPLIES,
} from '../../content/replies/followUps';
import type { Reply } from '../../content/replies/reply';
import { REPLY_BANK } from '../../content/replies/replyBank';
import { SYMPTOM_REMINDER } from '../../content/replies/safetyReplies';
import { computeCoachFacts, type CoachFacts } from '../../domain/coachFacts';
import { countWords, type Topic } from '../../domain/coachMessages';
import { buildCoachReply, renderFigures } from './composeBankReply';
import { filterFittingReplies, getReplyId, renderReply } from './selectReply';

const SAMPLE_COUNT = 2000;
const SEED = 1;
/** Triggers every optional statement of a figure. */
const TEXT_WITH_ALL_MENTIONS = 'how long, too late, week, month';

const TOPICS = Object.keys(REPLY_BANK) as Topic[];
const REPLIES = [
  ...new Set([
    ...Object.values(REPLY_BANK).flatMap(
      ({ replies, reasons, alternatives, acknowledgments = [] }) => [
        ...replies,
        ...reasons,
        ...alternatives,
        ...acknowledgments,
      ],
    ),
    ...Object.values(QUESTIONS).flatMap(({ yes, no }) => [...yes, ...no]),
    ...[AGREEMENTS, THANKS_REPLIES, CLARIFICATIONS, NO_CONTEXT_REPLIES].flat(),
    ...EXHAUSTED_TOPIC_REPLIES,
  ]),
];
const TEMPLATES = [...REPLIES, ...Object.values(REPLY_BANK).flatMap(({ figures = [] }) => figures)];

/** The replies that fit `facts` for at least one message. */
function filterByFacts(replies: readonly Reply[], facts: CoachFacts) {
  return replies.filter(
    (reply) => filterFittingReplies([{ ...reply, mentions: undefined }], facts, '').length > 0,
  );
}

test('the bank has at least 330 replies', () => {
  expect(REPLIES.length).toBeGreaterThanOrEqual(330);
});

test('reply ids are unique', () => {
  expect(new Set(REPLIES.map(getReplyId)).size).toBe(REPLIES.length);
});

test('every linked lesson exists', () => {
  const linkedIds = REPLIES.flatMap(({ actions = [] }) => actions).flatMap((action) =>
    action.type === 'lesson' ? [action.lessonId] : [],
  );
  expect(LESSONS.map((lesson) => lesson.id)).toEqual(expect.arrayContaining(linkedIds));
});

test('no reply shouts, cheers or uses emoji', () => {
  const pattern = /!|\b[A-Z]{3,}\b|[Gg]reat job|\p{Extended_Pictographic}/u;
  expect(TEMPLATES.filter(({ text }) => pattern.test(text))).toEqual([]);
});

test('every driving reply and follow-up tells a sleepy driver to stop', () => {
  const { replies, reasons, alternatives, acknowledgments = [] } = REPLY_BANK.driving;
  const { yes, no } = QUESTIONS.isDriving;
  for (const { text } of [replies, reasons, alternatives, acknowledgments, yes, no].flat()) {
    expect(text).toMatch(/don't drive|pull over|parked/i);
  }
});

describe(`in ${SAMPLE_COUNT} random states`, () => {
  // The bank never answers during an acute dose notice.
  const samples = sampleQuits(SAMPLE_COUNT, SEED)
    .filter(({ quit }) => quit.outlook.doseNotice?.level !== 'acute')
    .map((sample) => {
      const facts = computeCoachFacts(sample.quit, TEST_FORMATTER, sample.lastSymptomAt);
      const templates = filterByFacts(TEMPLATES, facts);
      return {
        ...sample,
        facts,
        templates,
        texts: templates.map((reply) => renderReply(reply, facts)),
      };
    });
  const distinctTexts = [...new Set(samples.flatMap((sample) => sample.texts))];

  test('no reply makes a false claim', () => {
    const claimsByText = new Map(distinctTexts.map((text) => [text, parseClaims(text)]));
    const failures = samples.flatMap((sample, index) => {
      const expected = computeExpectedValues(sample);
      return sample.texts.flatMap((text) =>
        claimsByText
          .get(text)!
          .filter((claim) => !claim.isTrue(expected))
          .map(({ phrase }) => `Sample ${index}: "${phrase}" in "${text}"`),
      );
    });
    expect(failures.slice(0, 10)).toEqual([]);
  });

  test('the oracle rejects a reply shown in the wrong state', () => {
    const sample = samples.find(({ quit }) => quit.progress.today.isClean)!;
    const [claim] = parseClaims('Today went over.');
    expect(claim!.isTrue(computeExpectedValues(sample))).toBe(false);
  });

  test('the oracle verifies every number', () => {
    expect(distinctTexts.filter(hasUnverifiedNumber).slice(0, 10)).toEqual([]);
  });

  test('no placeholder is left unfilled', () => {
    expect(distinctTexts.filter((text) => /[{}]|\b(null|undefined|NaN)\b/.test(text))).toEqual([]);
  });

  test('nouns agree with their numbers', () => {
    const pattern =
      /(?<![\d.,])(1 (day|can|hour|craving|time)s|([2-9]|\d\d+) (day|can|hour|craving|time))\b/;
    expect(distinctTexts.filter((text) => pattern.test(text))).toEqual([]);
  });

  test('every reply fits some state', () => {
    const reachable = new Set(samples.flatMap((sample) => sample.templates));
    expect(TEMPLATES.filter((reply) => !reachable.has(reply))).toEqual([]);
  });

  test.each(TOPICS)('%s has at least three fitting replies', (topic) => {
    const counts = samples.map(
      ({ facts }) => filterFittingReplies(REPLY_BANK[topic].replies, facts, '').length,
    );
    expect(Math.min(...counts)).toBeGreaterThanOrEqual(3);
  });

  test.each(['reasons', 'alternatives'] as const)('every topic has fitting %s', (group) => {
    const uncoveredTopics = TOPICS.filter((topic) =>
      samples.some(
        ({ facts }) => filterFittingReplies(REPLY_BANK[topic][group], facts, '').length === 0,
      ),
    );
    expect(uncoveredTopics).toEqual([]);
  });

  test.each(TOPICS)('%s replies have at most 119 words, with the longest prefix', (topic) => {
    const prefixWordCount = countWords(SYMPTOM_REMINDER);
    const texts = samples.flatMap(({ facts }) =>
      filterByFacts(REPLY_BANK[topic].replies, facts).map(
        (reply) =>
          buildCoachReply(reply, { kind: 'topic', topic }, facts, TEXT_WITH_ALL_MENTIONS).text,
      ),
    );
    expect(
      [...new Set(texts)].find((text) => prefixWordCount + countWords(text) > 119),
    ).toBeUndefined();
  });

  test.each<[Topic, RegExp]>([
    ['ask-load', /\d mg in you/],
    ['ask-crash', /around \d\d:\d\d|No (real )?crash/],
    ['ask-bedtime', /\d mg (at bedtime|in you)/],
    ['cant-sleep', /\d mg (at bedtime|in you)/],
    ['ask-allowance', /\d of [\d.]+ cans? logged|target is zero/],
    ['ask-streak', /streak (of|is) \d/],
    ['ask-plan', /ceiling is \d|target is zero/],
    ['ask-money', /\d saved|Nothing saved/],
    ['withdrawal-timeline', /2 to 9 days/],
    ['ask-danger-hour', /around \d\d:\d\d|No danger hour/],
  ])('%s always states its figure', (topic, pattern) => {
    const statements = samples.map(({ facts }) => renderFigures(topic, facts).join(' '));
    expect(statements.find((text) => !pattern.test(text))).toBeUndefined();
  });
});
