import { checkModelAvailability } from '../coach/model/modelAvailability';
import {
  MAX_MESSAGE_COUNT,
  MAX_MESSAGE_LENGTH,
  type CoachMessage,
  type CoachReply,
  type UserInput,
} from '../domain/coachMessages';
import type { ModelProblem } from '../domain/modelProblem';
import { computeQuit } from '../domain/quit';
import type { Instant } from '../domain/time';
import { appendMessages, deleteChat, readChat } from '../storage/messagesTable';
import { listCoachHealthFlags, readCautionTimes, recordCaution } from './chatCautions';
import { commitPrivateSettings } from './commit';
import { refreshState, requireQuit, type Runtime } from './runtime';

function runExclusive({ chatMutex, chatState }: Runtime, task: () => Promise<void>): Promise<void> {
  return chatMutex.runExclusive(async () => {
    chatState.setState({ isReplying: true });
    try {
      await task();
    } finally {
      chatState.setState({ isReplying: false });
    }
  });
}

async function loadMessages(runtime: Runtime): Promise<readonly CoachMessage[]> {
  const { chatState, privateDatabase } = runtime;
  const { messages } = chatState.getState();
  if (messages) return messages;
  const stored = await privateDatabase.runQuery(readChat);
  const storedTimes = await privateDatabase.runQuery(readCautionTimes);
  // A send can finish its own load first, and its messages are then the newer ones.
  chatState.setState((state) =>
    state.messages ? state : { ...stored, cautionTimes: { ...storedTimes, ...state.cautionTimes } },
  );
  return stored.messages;
}

function createMessage(
  { services }: Runtime,
  role: CoachMessage['role'],
  content: CoachReply,
): CoachMessage {
  return { ...content, id: services.createId(), role, createdAt: services.clock.getNow() };
}

function showMessages(runtime: Runtime, messages: readonly CoachMessage[]): void {
  runtime.chatState.setState({ messages: messages.slice(-MAX_MESSAGE_COUNT) });
}

function saveMessages(
  runtime: Runtime,
  messages: readonly CoachMessage[],
  usedReplyIds: readonly string[],
): Promise<void> {
  return runtime.privateDatabase.runTransaction((connection) =>
    appendMessages(connection, messages, usedReplyIds),
  );
}

async function recordSymptom(runtime: Runtime, lastSymptomAt: Instant): Promise<void> {
  try {
    await commitPrivateSettings(runtime, { lastSymptomAt });
  } catch {
    // Panic must still leave out hard exercise for as long as the app runs.
    const { privateSettings } = runtime.state.getState();
    refreshState(runtime, { privateSettings: { ...privateSettings, lastSymptomAt } });
  }
}

async function answerMessage(runtime: Runtime, input: UserInput): Promise<void> {
  const { chatState, formatter, services } = runtime;
  const { composeReply, findHealthFlags, routeMessage } = await import('../coach/coach');
  const history = await loadMessages(runtime).catch(() => null);
  const userMessage = createMessage(runtime, 'user', { text: input.text });
  const now = userMessage.createdAt;
  const route = routeMessage(input, history?.at(-1), now, services.locale.regionCode);

  // Safety text is shown before it is saved, and stays when the database fails.
  if (route.kind === 'safety') {
    const exchange = [userMessage, createMessage(runtime, 'coach', route.reply)];
    showMessages(runtime, [...(history ?? []), ...exchange]);
    if (route.isSymptomReport) await recordSymptom(runtime, now);
    // An urgent reply or a safety question offers no flag, but its message can name a condition.
    const flags = route.reply.offeredFlags ?? findHealthFlags(input.text);
    if (flags.length > 0) await recordCaution(runtime, flags, now);
    await saveMessages(runtime, exchange, chatState.getState().usedReplyIds).catch(() => undefined);
    return;
  }

  const messages = history ?? (await loadMessages(runtime));
  const state = runtime.state.getState();
  const healthFlags = listCoachHealthFlags(runtime, now);
  // `state.quit` can be a minute old, and refreshing `state` would notify its subscribers.
  const quit = requireQuit({
    quit: computeQuit({ ...requireQuit(state), healthFlags, now }, state.quit),
  });
  showMessages(runtime, [...messages, userMessage]);
  try {
    const { reply, usedReplyIds, modelProblem } = await composeReply(route, {
      quit,
      formatter,
      messages,
      usedReplyIds: chatState.getState().usedReplyIds,
      lastSymptomAt: state.privateSettings.lastSymptomAt,
      services,
    });
    const exchange = [userMessage, createMessage(runtime, 'coach', reply)];
    await saveMessages(runtime, exchange, usedReplyIds).catch((error: unknown) => {
      if (!reply.isUrgent) throw error;
    });
    chatState.setState({ usedReplyIds, modelProblem });
    showMessages(runtime, [...messages, ...exchange]);
  } catch (error) {
    showMessages(runtime, messages);
    throw error;
  }
}

/** Returns null when the model can answer. Never rejects. */
export function findModelProblem({ services }: Runtime): Promise<ModelProblem | null> {
  return checkModelAvailability(services.coachModel, services.clock);
}

/** Reads the history once, and checks on every call whether the model is available. */
export async function loadChat(runtime: Runtime): Promise<void> {
  await loadMessages(runtime);
  runtime.chatState.setState({ modelProblem: await findModelProblem(runtime) });
}

/** Rejects, and leaves the chat as it was, when an exchange without safety text cannot be saved. */
export async function sendMessage(runtime: Runtime, input: UserInput): Promise<void> {
  const text = input.text.trim();
  if (text.length === 0 || text.length > MAX_MESSAGE_LENGTH) {
    throw new RangeError(`text has ${text.length} characters; expected 1 to ${MAX_MESSAGE_LENGTH}`);
  }
  await runExclusive(runtime, () => answerMessage(runtime, { text, intent: input.intent }));
}

export function clearChat(runtime: Runtime): Promise<void> {
  return runExclusive(runtime, async () => {
    await runtime.privateDatabase.runTransaction(deleteChat);
    runtime.chatState.setState({ messages: [], usedReplyIds: [] });
  });
}
