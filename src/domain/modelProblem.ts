/** Why the reply bank answers in place of the on-device model. */
export type ModelProblem =
  | 'unsupportedDevice'
  | 'systemTooOld'
  | 'notEnabled'
  | 'notReady'
  | 'unsupportedLanguage'
  | 'refused'
  | 'busy'
  | 'timeout'
  | 'rejectedAnswer'
  | 'failed';
