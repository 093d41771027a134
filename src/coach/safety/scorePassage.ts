import { URGENT_LABELS, type UrgentLabel } from '../../domain/safetyLabels';
import { rankLabels, type LinearModel } from '../classifier/linearModel';
import type { Passage } from './passages';
import { extractPassageFeatures, type TrainedLabel } from './safetyFeatures';

interface Score {
  /** The most probable urgent label. */
  urgentLabel: UrgentLabel;
  /** The sum over all urgent labels. */
  urgentProbability: number;
  cautionProbability: number;
}

export function scorePassage(model: LinearModel<TrainedLabel>, passage: Passage): Score {
  const predictions = rankLabels(model, extractPassageFeatures(passage));
  const getProbability = (label: TrainedLabel): number =>
    predictions.find((prediction) => prediction.label === label)?.probability ?? 0;
  return {
    urgentLabel: URGENT_LABELS.reduce((best, label) =>
      getProbability(label) > getProbability(best) ? label : best,
    ),
    urgentProbability: URGENT_LABELS.reduce((sum, label) => sum + getProbability(label), 0),
    cautionProbability: getProbability('caution'),
  };
}
