import {
  createFakeCoachModel,
  createFakeCoachModelState,
  type CoachModelBehavior,
} from '../../dev/fakes/fakeCoachModel';
import type { Intent } from '../../src/domain/intents';
import { loadChat, sendMessage } from '../../src/state/chatActions';
import { createTestDevice } from './testDevice';

/** An onboarded test device whose chat is loaded. */
export async function createTestChat(behavior: CoachModelBehavior = 'deviceNotEligible') {
  const model = { ...createFakeCoachModelState(), behavior };
  const device = await createTestDevice({ services: { coachModel: createFakeCoachModel(model) } });
  await device.startQuit();
  await loadChat(device.runtime);

  function getChat() {
    return device.runtime.chatState.getState();
  }

  return {
    device,
    model,
    getChat,
    /** Resolves with the coach's reply. */
    async sendText(text: string, intent?: Intent) {
      await sendMessage(device.runtime, { text, intent });
      return getChat().messages!.at(-1)!;
    },
    async restartChat() {
      await device.restartApp();
      await loadChat(device.runtime);
    },
  };
}
