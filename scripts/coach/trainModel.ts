import type { EncodedModel } from '../../src/coach/classifier/decodeModel';
import type { FeatureVector } from '../../src/coach/classifier/features';
import { approximateExp, createRandomGenerator, shuffleItems } from './deterministicMath';
import { encodeModel } from './encodeModel';
import type { Example } from './examples';
import type { ModelDefinition } from './modelDefinition';

/** One feature of an example: its value, and the model's weights for it, one for each label. */
interface Input {
  value: number;
  weights: Float64Array;
}

const RANDOM_SEED = 1;
/** Smaller gradients barely change the weights, and skipping them speeds up training. */
const MIN_GRADIENT = 0.001;

/** Fits a multinomial logistic regression by stochastic gradient descent with feature dropout. */
export function trainModel<Label extends string>(
  definition: ModelDefinition<Label>,
  examples: readonly Example<Label>[],
): EncodedModel {
  const { labels, extractFeatures, settings } = definition;
  const vectors = examples.map(({ text, label }) => ({ label, features: extractFeatures(text) }));
  const featureNames = listFrequentFeatures(
    vectors.map(({ features }) => features),
    settings.minFeatureCount,
  );
  const weightsByFeature = new Map(
    featureNames.map((name) => [name, new Float64Array(labels.length)]),
  );
  const samples = vectors.map(({ label, features }) => ({
    labelIndex: labels.indexOf(label),
    inputs: [...features].flatMap(([name, value]) => {
      const weights = weightsByFeature.get(name);
      return weights ? [{ value, weights }] : [];
    }),
  }));

  const getRandom = createRandomGenerator(RANDOM_SEED);
  const keepRate = 1 - settings.dropoutRate;
  for (let epoch = 0; epoch < settings.epochCount; epoch++) {
    const learningRate = settings.learningRate * (1 - epoch / settings.epochCount);
    for (const sample of shuffleItems(samples, getRandom)) {
      const inputs = sample.inputs.filter(() => getRandom() < keepRate);
      const logits = labels.map((_, labelIndex) => computeLogit(inputs, labelIndex) / keepRate);
      computeSoftmax(logits).forEach((probability, labelIndex) => {
        const gradient = probability - (labelIndex === sample.labelIndex ? 1 : 0);
        if (Math.abs(gradient) < MIN_GRADIENT) return;
        for (const { value, weights } of inputs) {
          weights[labelIndex] = (weights[labelIndex] ?? 0) - learningRate * gradient * value;
        }
      });
    }
  }
  return encodeModel(labels, weightsByFeature, settings.maxWeightCount);
}

function listFrequentFeatures(vectors: readonly FeatureVector[], minCount: number): string[] {
  const counts = new Map<string, number>();
  for (const vector of vectors) {
    for (const name of vector.keys()) counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return [...counts]
    .filter(([, count]) => count >= minCount)
    .map(([name]) => name)
    .sort();
}

function computeLogit(inputs: readonly Input[], labelIndex: number): number {
  let logit = 0;
  for (const { value, weights } of inputs) logit += value * (weights[labelIndex] ?? 0);
  return logit;
}

function computeSoftmax(logits: readonly number[]): number[] {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => approximateExp(logit - maxLogit));
  const total = exponentials.reduce((sum, exponential) => sum + exponential, 0);
  return exponentials.map((exponential) => exponential / total);
}
