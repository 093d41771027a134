import {
  extractSafetyFeatures,
  TRAINED_LABELS,
  type TrainedLabel,
} from '../../src/coach/safety/safetyFeatures';
import { INTENT_MODEL } from './intentModel';
import type { ModelDefinition } from './modelDefinition';

export const SAFETY_MODEL: ModelDefinition<TrainedLabel> = {
  labels: TRAINED_LABELS,
  trainingDirectory: 'training/safety',
  extraTrainingPaths: {
    none: INTENT_MODEL.labels.map((intent) => `${INTENT_MODEL.trainingDirectory}/${intent}.txt`),
  },
  weightsPath: 'src/coach/safety/weights.generated.json',
  extractFeatures: extractSafetyFeatures,
  settings: {
    epochCount: 15,
    learningRate: 0.2,
    // Dropout also drops the intercept, which makes unfamiliar words look urgent.
    dropoutRate: 0,
    minFeatureCount: 2,
    maxWeightCount: 23000,
  },
};
