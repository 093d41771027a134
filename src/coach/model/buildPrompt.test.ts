import { expect, test } from 'vitest';
import { buildLog, buildQuit, getInstant, TEST_FORMATTER } from '../../../test/support/builders';
import { computeCoachFacts } from '../../domain/coachFacts';
import type { CoachMessage } from '../../domain/coachMessages';
import { buildPrompt } from './buildPrompt';

const NOW = getInstant(4);
const QUIT = buildQuit(NOW, { log: [buildLog(NOW, 1, { name: 'Custom Volt' })] });
const FACTS = computeCoachFacts(QUIT, TEST_FORMATTER, null);

function buildExchange(text: string, isFromModel = true): CoachMessage[] {
  return [
    { id: 'request', role: 'user', text, createdAt: NOW },
    { id: 'reply', role: 'coach', text: 'Noted.', createdAt: NOW, isFromModel },
  ];
}

test.each(['on a taper', 'streak of 3 days', '160 mg in you'])(
  'the instructions state "%s"',
  (fact) => {
    expect(buildPrompt(FACTS, [], 'Hello').systemPrompt).toContain(fact);
  },
);

test('the instructions contain nothing that the user typed', () => {
  const { systemPrompt } = buildPrompt(FACTS, buildExchange('Earlier words'), 'Latest words');
  expect(systemPrompt).not.toMatch(/Earlier words|Latest words|Custom Volt/);
});

test('history leaves out an exchange that the model did not answer', () => {
  const messages = [...buildExchange('Answered'), ...buildExchange('Refused', false)];
  expect(buildPrompt(FACTS, messages, 'Hello').history.map((turn) => turn.text)).toEqual([
    'Answered',
    'Noted.',
  ]);
});

test('the oldest exchanges are dropped to fit the context window', () => {
  const messages = [...'abcdef'].flatMap((letter) => buildExchange(letter.repeat(2000)));
  const { history } = buildPrompt(FACTS, messages, 'g'.repeat(2000));
  expect(history.filter((turn) => turn.role === 'user').map((turn) => turn.text[0])).toEqual([
    ...'def',
  ]);
});

test('a character outside ASCII is budgeted as one token', () => {
  const text = '茶'.repeat(2000);
  expect(buildPrompt(FACTS, buildExchange(text), text).history).toEqual([]);
});
