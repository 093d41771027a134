import type { CoachFacts } from '../../domain/coachFacts';
import type { ModelProblem } from '../../domain/modelProblem';
import type { Clock } from '../../services/clock';
import type { CoachModel, ModelErrorCode, ModelResponse } from '../../services/coachModel';
import { applyTimeout, TimeoutError } from '../../services/timeout';
import type { Prompt } from './buildPrompt';
import { checkAnswer } from './checkAnswer';

/** Covers the request and its retry together. */
export const MODEL_TIMEOUT_MS = 15_000;

type ModelResult = { ok: true; text: string } | { ok: false; problem: ModelProblem };

const PROBLEMS_BY_CODE: Record<ModelErrorCode, ModelProblem> = {
  contextOverflow: 'failed',
  guardrailViolation: 'refused',
  refusal: 'refused',
  rateLimited: 'busy',
  concurrentRequests: 'busy',
  unsupportedLanguage: 'unsupportedLanguage',
  assetsUnavailable: 'notReady',
  timeout: 'timeout',
  unknown: 'failed',
};

async function requestResponse(model: CoachModel, prompt: Prompt): Promise<ModelResponse> {
  const { systemPrompt, history, userText } = prompt;
  const response = await model.generateResponse(systemPrompt, history, userText);
  const shouldRetry = !response.ok && response.code === 'contextOverflow' && history.length > 0;
  return shouldRetry ? model.generateResponse(systemPrompt, [], userText) : response;
}

/** Never rejects. */
export async function askModel(
  model: CoachModel,
  clock: Clock,
  prompt: Prompt,
  facts: CoachFacts,
): Promise<ModelResult> {
  try {
    const response = await applyTimeout(requestResponse(model, prompt), MODEL_TIMEOUT_MS, clock);
    if (!response.ok) return { ok: false, problem: PROBLEMS_BY_CODE[response.code] };
    const text = checkAnswer(response.text, prompt.systemPrompt, facts);
    return text === null ? { ok: false, problem: 'rejectedAnswer' } : { ok: true, text };
  } catch (error) {
    return { ok: false, problem: error instanceof TimeoutError ? 'timeout' : 'failed' };
  }
}
