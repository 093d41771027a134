import { extractIntentFeatures } from '../../src/coach/intent/intentFeatures';
import { INTENTS, type Intent } from '../../src/domain/intents';
import type { ModelDefinition } from './modelDefinition';

export const INTENT_MODEL: ModelDefinition<Intent> = {
  labels: INTENTS,
  trainingDirectory: 'training/intents',
  weightsPath: 'src/coach/intent/weights.generated.json',
  extractFeatures: extractIntentFeatures,
  settings: {
    epochCount: 50,
    learningRate: 1.5,
    dropoutRate: 0.6,
    minFeatureCount: 2,
    maxWeightCount: 47000,
  },
};
