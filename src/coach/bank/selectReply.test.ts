import { expect, test } from 'vitest';
import { buildQuit, getInstant, TEST_FORMATTER } from '../../../test/support/builders';
import type { Reply } from '../../content/replies/reply';
import { computeCoachFacts } from '../../domain/coachFacts';
import { getReplyId, renderReply, selectReply } from './selectReply';

const FACTS = computeCoachFacts(buildQuit(getInstant(1)), TEST_FORMATTER, null);
const GENERAL: Reply = { text: 'General.' };
const SPECIFIC: Reply = { text: 'Specific.', when: ['isFirstDay'] };

test('a more specific reply comes first', () => {
  expect(selectReply([GENERAL, SPECIFIC], FACTS, '', [])).toBe(SPECIFIC);
});

test("a reply to the user's own words outranks one about the state", () => {
  const reply = { text: 'Coffee.', mentions: /coffee/ };
  expect(selectReply([SPECIFIC, reply], FACTS, 'is coffee ok', [])).toBe(reply);
});

test('an unused reply outranks a more specific used one', () => {
  expect(selectReply([SPECIFIC, GENERAL], FACTS, '', [getReplyId(SPECIFIC)])).toBe(GENERAL);
});

test('the least recent reply repeats once all are used', () => {
  expect(selectReply([SPECIFIC, GENERAL], FACTS, '', [GENERAL, SPECIFIC].map(getReplyId))).toBe(
    GENERAL,
  );
});

test('a reply does not fit when its figure has no value', () => {
  expect(selectReply([{ text: 'A streak of {streak}.' }, GENERAL], FACTS, '', [])).toBe(GENERAL);
});

test('rendering a figure without a value throws', () => {
  expect(() => renderReply({ text: '{streak}' }, FACTS)).toThrow('{streak} has no value');
});
