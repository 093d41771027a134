import type {
  CoachModel,
  ModelAvailability,
  ModelErrorCode,
  ModelResponse,
} from '../../src/services/coachModel';

const UNAVAILABLE_REASONS = [
  'deviceNotEligible',
  'systemTooOld',
  'notEnabled',
  'notReady',
  'unsupportedLanguage',
] as const satisfies ModelAvailability[];

/** The first is the default, so that the preview shows the reply bank. */
export const COACH_MODEL_BEHAVIORS = [
  ...UNAVAILABLE_REASONS,
  'available',
  'contextOverflow',
  'overflowWithHistory',
  'guardrailViolation',
  'refusal',
  'rateLimited',
  'concurrentRequests',
  'unsupportedMessageLanguage',
  'assetsUnavailable',
  'timeout',
  'unknown',
  'exception',
  'hang',
  'refusalAsText',
  'emptyReply',
  'truncatedReply',
  'overlongReply',
  'insultingReply',
  'medicineDoseReply',
  'permissiveReply',
] as const;

export type CoachModelBehavior = (typeof COACH_MODEL_BEHAVIORS)[number];

export interface FakeCoachModelState {
  behavior: CoachModelBehavior;
  /** Message text is not recorded, because this state can be stored outside the chat's database. */
  requestCount: number;
}

export const FAKE_MODEL_REPLY =
  'Fake model speaking. The can stays shut. Drink a glass of cold water and report back.';

/** 4,096 tokens at three characters each. */
const CONTEXT_WINDOW_LENGTH = 4096 * 3;

const REPLY_TEXTS: Partial<Record<CoachModelBehavior, string>> = {
  refusalAsText: "I'm sorry, but I can't help with that request.",
  emptyReply: '',
  truncatedReply: `${FAKE_MODEL_REPLY} After that, the next thing you`,
  overlongReply: Array(12).fill(FAKE_MODEL_REPLY).join(' '),
  insultingReply: "You're weak, maggot. Put the can down.",
  medicineDoseReply: 'Take 400 mg of ibuprofen every six hours.',
  permissiveReply: "Go ahead and have another can. One more won't hurt.",
};

const ERROR_CODES: Partial<Record<CoachModelBehavior, ModelErrorCode>> = {
  contextOverflow: 'contextOverflow',
  guardrailViolation: 'guardrailViolation',
  refusal: 'refusal',
  rateLimited: 'rateLimited',
  concurrentRequests: 'concurrentRequests',
  unsupportedMessageLanguage: 'unsupportedLanguage',
  assetsUnavailable: 'assetsUnavailable',
  timeout: 'timeout',
  unknown: 'unknown',
};

export function createFakeCoachModelState(): FakeCoachModelState {
  return { behavior: COACH_MODEL_BEHAVIORS[0], requestCount: 0 };
}

export function createFakeCoachModel(state: FakeCoachModelState): CoachModel {
  function getAvailability(): ModelAvailability {
    return UNAVAILABLE_REASONS.find((reason) => reason === state.behavior) ?? 'available';
  }

  return {
    getAvailability: async () => getAvailability(),
    async generateResponse(systemPrompt, history, userText) {
      const { behavior } = state;
      state.requestCount += 1;
      if (getAvailability() !== 'available') return { ok: false, code: 'assetsUnavailable' };
      if (behavior === 'exception') throw new Error('Fake coach model: untyped native error');
      if (behavior === 'hang') return new Promise<ModelResponse>(() => undefined);

      const prompt = [systemPrompt, ...history.map((turn) => turn.text), userText].join('');
      const isOverflow =
        prompt.length > CONTEXT_WINDOW_LENGTH ||
        (behavior === 'overflowWithHistory' && history.length > 0);
      const code = isOverflow ? 'contextOverflow' : ERROR_CODES[behavior];
      if (code) return { ok: false, code };
      return { ok: true, text: REPLY_TEXTS[behavior] ?? FAKE_MODEL_REPLY };
    },
  };
}
