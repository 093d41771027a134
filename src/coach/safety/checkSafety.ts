import type { SafetyLabel } from '../../domain/safetyLabels';
import { decodeModel } from '../classifier/decodeModel';
import { assessMessage, type SafetyAssessment } from './assessMessage';
import { TRAINED_LABELS } from './safetyFeatures';
import encodedModel from './weights.generated.json';

const MODEL = decodeModel(encodedModel, TRAINED_LABELS);

export function assessSafety(text: string): SafetyAssessment {
  return assessMessage(MODEL, text);
}

export function checkSafety(text: string): SafetyLabel {
  return assessSafety(text).label;
}
