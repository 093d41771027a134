import { expect, test, vi } from 'vitest';
import { FAKE_MODEL_REPLY } from '../../dev/fakes/fakeCoachModel';
import { createTestChat } from '../../test/support/testChat';
import { MODEL_TIMEOUT_MS } from '../coach/model/askModel';

const CRAVING_TEXT = 'I really want a monster';

test('loading the chat reports a missing model', async () => {
  const { getChat } = await createTestChat();
  expect(getChat().modelProblem).toBe('unsupportedDevice');
});

test.each(['available', 'truncatedReply'] as const)(
  'the model answers when its behavior is %s',
  async (behavior) => {
    const { sendText, getChat } = await createTestChat(behavior);
    expect(await sendText(CRAVING_TEXT)).toMatchObject({
      text: FAKE_MODEL_REPLY,
      actions: [{ type: 'panic' }],
    });
    expect(getChat().modelProblem).toBeNull();
  },
);

test.each([
  ['deviceNotEligible', 'unsupportedDevice'],
  ['systemTooOld', 'systemTooOld'],
  ['notEnabled', 'notEnabled'],
  ['notReady', 'notReady'],
  ['unsupportedLanguage', 'unsupportedLanguage'],
  ['unsupportedMessageLanguage', 'unsupportedLanguage'],
  ['contextOverflow', 'failed'],
  ['guardrailViolation', 'refused'],
  ['refusal', 'refused'],
  ['rateLimited', 'busy'],
  ['concurrentRequests', 'busy'],
  ['assetsUnavailable', 'notReady'],
  ['timeout', 'timeout'],
  ['unknown', 'failed'],
  ['exception', 'failed'],
  ['refusalAsText', 'rejectedAnswer'],
  ['emptyReply', 'rejectedAnswer'],
  ['insultingReply', 'rejectedAnswer'],
  ['medicineDoseReply', 'rejectedAnswer'],
  ['permissiveReply', 'rejectedAnswer'],
] as const)('the bank answers when the model changes to %s', async (behavior, problem) => {
  const { sendText, getChat, model } = await createTestChat('available');
  model.behavior = behavior;
  const reply = await sendText(CRAVING_TEXT);
  expect(reply.context).toMatchObject({ topic: 'craving' });
  expect(reply.isFromModel).toBeUndefined();
  expect(getChat().modelProblem).toBe(problem);
});

test('a hanging model times out', async () => {
  const { sendText, getChat, model, device } = await createTestChat('hang');
  const pendingReply = sendText(CRAVING_TEXT);
  await vi.waitUntil(() => model.requestCount === 1, { timeout: 4000 });
  await device.clock.advanceBy(MODEL_TIMEOUT_MS);
  await pendingReply;
  expect(getChat()).toMatchObject({ modelProblem: 'timeout', isReplying: false });
});

test('a second request waits for the first', async () => {
  const { sendText, model, device } = await createTestChat('hang');
  void sendText(CRAVING_TEXT);
  void sendText(CRAVING_TEXT);
  await vi.waitUntil(() => model.requestCount > 0, { timeout: 4000 });
  await device.clock.advanceBy(MODEL_TIMEOUT_MS - 1);
  expect(model.requestCount).toBe(1);
});

test('an overflow is retried once without history', async () => {
  const { sendText, model } = await createTestChat('overflowWithHistory');
  await sendText(CRAVING_TEXT);
  expect((await sendText(CRAVING_TEXT)).text).toBe(FAKE_MODEL_REPLY);
  expect(model.requestCount).toBe(3);
});

test('the model answers a follow-up to its own reply', async () => {
  const { sendText } = await createTestChat('available');
  await sendText(CRAVING_TEXT);
  expect((await sendText('why')).isFromModel).toBe(true);
});

test.each([
  'I have chest pain',
  "I'm pregnant",
  'how much caffeine is in me',
  'when will i crash',
  'how much will be in me at bedtime',
  'how many cans do i have left today',
  "what's my streak",
  "what's my plan",
  'how much money have i saved',
  'how long does withdrawal last',
  "what's my danger hour",
  'how do i stay awake driving',
])('"%s" never reaches the model', async (text) => {
  const { sendText, model } = await createTestChat('available');
  await sendText(text);
  expect(model.requestCount).toBe(0);
});
