import { millisecondsInWeek } from 'date-fns/constants';
import { describe, expect, test } from 'vitest';
import { createTestChat } from '../../test/support/testChat';
import { clearChat } from './chatActions';

const ALLOWANCE_QUESTION = 'how many cans do i have left';
const CAN_OFFER = /cans? left|cutoff/;

describe.each([
  ['im pregnant', 'pregnant'],
  ['im 15 years old', 'minor'],
  ['i take sertraline', 'medication'],
  ['i have a heart condition', 'heart'],
])('"%s"', (text, flag) => {
  test(`offers the ${flag} flag`, async () => {
    const { sendText } = await createTestChat();
    expect((await sendText(text)).offeredFlags).toEqual([flag]);
  });

  test('stops the coach from offering a can', async () => {
    const { sendText } = await createTestChat();
    await sendText(text);
    expect((await sendText(ALLOWANCE_QUESTION)).text).not.toMatch(CAN_OFFER);
  });
});

test('a message with two conditions offers both flags', async () => {
  const { sendText } = await createTestChat();
  expect((await sendText('im pregnant and i take sertraline')).offeredFlags).toEqual([
    'pregnant',
    'medication',
  ]);
});

test('a condition in an urgent message applies once coaching resumes', async () => {
  const { sendText } = await createTestChat();
  await sendText('im pregnant and have palpitations');
  await sendText(ALLOWANCE_QUESTION);
  expect((await sendText('no')).text).toContain('health reason');
});

test('a caution applies when it cannot be saved', async () => {
  const { sendText, device } = await createTestChat();
  device.databases.failStatement(1);
  await sendText('im pregnant');
  expect((await sendText(ALLOWANCE_QUESTION)).text).not.toMatch(CAN_OFFER);
});

describe('a caution', () => {
  async function createCautionedChat() {
    const chat = await createTestChat();
    await chat.sendText('im pregnant');
    return chat;
  }

  test('sets no health flag', async () => {
    const { device } = await createCautionedChat();
    expect(device.getState().privateSettings.healthFlags).toEqual([]);
  });

  test('rules out hard exercise', async () => {
    const { sendText } = await createCautionedChat();
    for (let index = 0; index < 25; index += 1) {
      expect((await sendText('I want a can', 'craving')).text).not.toContain('squats');
    }
  });

  test('survives clearing the chat and a restart', async () => {
    const { sendText, restartChat, device } = await createCautionedChat();
    await clearChat(device.runtime);
    await restartChat();
    expect((await sendText(ALLOWANCE_QUESTION)).text).not.toMatch(CAN_OFFER);
  });

  test.each([
    [millisecondsInWeek, false],
    [millisecondsInWeek + 1, true],
  ])('after %i ms has expired: %s', async (elapsedMs, isExpired) => {
    const { sendText, device } = await createCautionedChat();
    device.clock.setNow(device.clock.getNow() + elapsedMs);
    expect(CAN_OFFER.test((await sendText(ALLOWANCE_QUESTION)).text)).toBe(isExpired);
  });
});
