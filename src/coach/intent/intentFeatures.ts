import { createFeatureExtractor } from '../classifier/features';
import { INTENT_CONCEPTS } from './intentConcepts';

export const extractIntentFeatures = createFeatureExtractor(INTENT_CONCEPTS);
