import type { ModelProblem } from '../../domain/modelProblem';

export const MODEL_BANNER_TITLE = 'Full coach needs a supported device.';

const PROBLEM_DETAILS: Record<ModelProblem, string | null> = {
  unsupportedDevice: null,
  systemTooOld: 'It also needs iOS 26 or later.',
  notEnabled: 'Apple Intelligence is switched off. Turn it on in Settings.',
  notReady: 'The on-device model is still downloading.',
  unsupportedLanguage: 'The on-device model does not support this language.',
  refused: 'The on-device model refused that message, so this reply is scripted.',
  busy: 'The on-device model was busy, so this reply is scripted.',
  timeout: 'The on-device model took too long, so this reply is scripted.',
  rejectedAnswer: 'The on-device model gave an unusable answer, so this reply is scripted.',
  failed: 'The on-device model failed, so this reply is scripted.',
};

/** The banner's second line. Null when the cause is the device, which the title already states. */
export function getModelProblemDetail(problem: ModelProblem): string | null {
  return PROBLEM_DETAILS[problem];
}
