import type { CoachModelModule } from '../modules/coach-model/coachModelModule';
import type { CoachModel } from '../src/services/coachModel';

const TEMPERATURE = 0.7;
/** Above the reply's word limit, so that the coach can trim to the end of a sentence. */
const MAX_RESPONSE_TOKENS = 220;

const UNAVAILABLE_MODEL: CoachModel = {
  getAvailability: async () => 'deviceNotEligible',
  generateResponse: async () => ({ ok: false, code: 'assetsUnavailable' }),
};

export function createCoachModel(nativeModel: CoachModelModule | null): CoachModel {
  if (!nativeModel) return UNAVAILABLE_MODEL;
  return {
    getAvailability: () => nativeModel.getAvailability(),
    async generateResponse(systemPrompt, history, userText) {
      const response = await nativeModel.generateResponse({
        instructions: systemPrompt,
        history: history.map(({ role, text }) => ({ isUser: role === 'user', text })),
        prompt: userText,
        temperature: TEMPERATURE,
        maximumResponseTokens: MAX_RESPONSE_TOKENS,
      });
      return 'text' in response
        ? { ok: true, text: response.text }
        : { ok: false, code: response.errorCode };
    },
  };
}
