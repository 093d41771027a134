export type ModelAvailability =
  | 'available'
  | 'deviceNotEligible'
  | 'systemTooOld'
  | 'notEnabled'
  | 'notReady'
  | 'unsupportedLanguage';

export type ModelErrorCode =
  | 'contextOverflow'
  | 'guardrailViolation'
  | 'refusal'
  | 'rateLimited'
  | 'concurrentRequests'
  | 'unsupportedLanguage'
  | 'assetsUnavailable'
  | 'timeout'
  | 'unknown';

export interface ModelTurn {
  role: 'user' | 'coach';
  text: string;
}

/** `text` is unchecked: it can be empty, cut off, too long or a refusal in plain words. */
export type ModelResponse = { ok: true; text: string } | { ok: false; code: ModelErrorCode };

/** The platform's on-device language model. Instructions, history and reply share 4,096 tokens. */
export interface CoachModel {
  getAvailability(): Promise<ModelAvailability>;
  generateResponse(
    systemPrompt: string,
    history: ModelTurn[],
    userText: string,
  ): Promise<ModelResponse>;
}
