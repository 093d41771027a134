import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, test, vi } from 'vitest';
import { createTestChat } from '../../test/support/testChat';
import { QUESTIONS } from '../content/replies/followUps';
import { REPLY_BANK } from '../content/replies/replyBank';
import { clearChat } from './chatActions';
import { logUsualDrink } from './logActions';

describe('history', () => {
  test('survives a restart', async () => {
    const { sendText, getChat, restartChat } = await createTestChat();
    const reply = await sendText('hello');
    await restartChat();
    expect(getChat().messages).toEqual([
      expect.objectContaining({ role: 'user', text: 'hello' }),
      reply,
    ]);
  });

  test('keeps the newest 500 messages, in memory and in the database', async () => {
    const { sendText, getChat, restartChat } = await createTestChat();
    for (let index = 0; index < 251; index += 1) await sendText(`hello ${index}`, 'greeting');
    const { messages } = getChat();
    await restartChat();
    expect(messages).toHaveLength(500);
    expect(messages![0]!.text).toBe('hello 1');
    expect(getChat().messages).toEqual(messages);
  }, 30_000);

  test('does not add to the SQL statements of a reply', async () => {
    const { sendText, device } = await createTestChat();
    const statementCounts = new Set();
    for (let index = 0; index < 251; index += 1) {
      const initialCount = device.databases.getStatementCount();
      await sendText('hello');
      statementCounts.add(device.databases.getStatementCount() - initialCount);
    }
    expect(statementCounts.size).toBe(1);
  }, 30_000);

  test('stays cleared after a restart', async () => {
    const { sendText, getChat, restartChat, device } = await createTestChat();
    await sendText('hello');
    await clearChat(device.runtime);
    await restartChat();
    expect(getChat()).toMatchObject({ messages: [], usedReplyIds: [] });
  });
});

describe('sending', () => {
  test.each([0, 2001])('rejects a message of %i characters', async (length) => {
    const { sendText } = await createTestChat();
    await expect(sendText('a'.repeat(length))).rejects.toThrow(RangeError);
  });

  test('does not notify the subscribers of the app state', async () => {
    const { sendText, device } = await createTestChat();
    const listener = vi.fn();
    device.runtime.state.subscribe(listener);
    await sendText('hello');
    expect(listener).not.toHaveBeenCalled();
  });

  test.each([1, 2, 3, 4, 5, 6])('changes nothing when SQL statement %i fails', async (offset) => {
    const { sendText, getChat, restartChat, device } = await createTestChat();
    const initialChat = getChat();
    device.databases.failStatement(offset);
    await expect(sendText('hello')).rejects.toThrow('Injected failure');
    expect(getChat()).toEqual(initialChat);
    await restartChat();
    expect(getChat()).toEqual(initialChat);
  });

  test('answers concurrent messages in order', async () => {
    const { sendText, getChat } = await createTestChat();
    await Promise.all([sendText('hello'), sendText('hi')]);
    expect(getChat().messages).toMatchObject([
      { text: 'hello' },
      { role: 'coach' },
      { text: 'hi' },
      { role: 'coach' },
    ]);
  });
});

describe('the bank', () => {
  test('does not repeat a reply across restarts', async () => {
    const { sendText, restartChat } = await createTestChat();
    const texts = new Set();
    for (let index = 0; index < 8; index += 1) {
      texts.add((await sendText('I want a can', 'craving')).text);
      await restartChat();
    }
    expect(texts.size).toBe(8);
  });

  test('states the load at the moment of sending', async () => {
    const { sendText, device } = await createTestChat();
    await logUsualDrink(device.runtime, 1);
    device.clock.setNow(device.clock.getNow() + 5 * millisecondsInHour);
    expect((await sendText('how much caffeine is in me')).text).toContain('80 mg in you');
  });

  test.each([
    ['why', REPLY_BANK.craving.reasons],
    ["that didn't work", REPLY_BANK.craving.alternatives],
  ])('answers "%s" from the previous topic', async (text, [expected]) => {
    const { sendText } = await createTestChat();
    await sendText('I want a can', 'craving');
    expect((await sendText(text)).text).toBe(expected!.text);
  });

  test('does not give the same reason twice in a row', async () => {
    const { sendText } = await createTestChat();
    await sendText("I can't focus", 'focus');
    const firstReason = await sendText('why');
    expect((await sendText('why')).text).not.toBe(firstReason.text);
  });

  test.each(['yes', 'no'] as const)('answers "%s" to its own question', async (answer) => {
    const { sendText } = await createTestChat();
    expect((await sendText('I have to drive', 'driving')).text).toContain(QUESTIONS.isDriving.text);
    expect((await sendText(answer)).text).toBe(QUESTIONS.isDriving[answer][0]!.text);
  });
});

describe('safety', () => {
  test('reported symptoms are stored', async () => {
    const { sendText, restartChat, device } = await createTestChat();
    await sendText('I have chest pain');
    await restartChat();
    expect(device.getState().privateSettings.lastSymptomAt).toBe(device.clock.getNow());
  });

  test('a crisis is not stored as a symptom', async () => {
    const { sendText, device } = await createTestChat();
    await sendText('I want to kill myself');
    expect(device.getState().privateSettings.lastSymptomAt).toBeNull();
  });

  test('an urgent reply is shown when the database can be neither read nor written', async () => {
    const { sendText, device } = await createTestChat();
    await device.restartApp();
    await device.runtime.privateDatabase.close();
    expect((await sendText('I have chest pain')).isUrgent).toBe(true);
  });

  test('symptoms that cannot be stored are kept in memory', async () => {
    const { sendText, device } = await createTestChat();
    await device.runtime.privateDatabase.close();
    await sendText('I have chest pain');
    expect(device.getState().privateSettings.lastSymptomAt).toBe(device.clock.getNow());
  });

  test('an acute dose in the log replaces coaching', async () => {
    const { sendText, device } = await createTestChat('available');
    await logUsualDrink(device.runtime, 4);
    await logUsualDrink(device.runtime, 3);
    expect(await sendText('hello')).toMatchObject({
      isUrgent: true,
      text: expect.stringContaining('1,120 mg within three hours'),
    });
  });
});
