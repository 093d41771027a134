import { extractIntentFeatures } from '../../src/coach/intent/intentFeatures';
import { INTENTS, type Intent } from '../../src/domain/intents';
import type { ModelDefinition } from './modelDefinition';

export const INTENT_MODEL: ModelDefinition<Intent> = {
  labels: INTENTS,
  trainingDirectory: 'training/intents',
  weightsPath: 'src/coach/intent/weights.generated.json',
  extractFeatures: extractIntentFeatures,
  settings: {
    epochCount: 30,
    learningRate: 0.3,
    dropoutRate: 0.4,
    minFeatureCount: 2,
    maxWeightCount: 70000,
  },
};
