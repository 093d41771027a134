import type { FeatureVector } from './features';

export interface LinearModel<Label extends string> {
  labels: readonly Label[];
  featureIndexes: ReadonlyMap<string, number>;
  /** Quantized weights in row-major order: a row for each feature, a column for each label. */
  weights: Int8Array;
  /** The real value of one quantization step. */
  scale: number;
}

export interface Prediction<Label extends string> {
  label: Label;
  probability: number;
}

/** Returns every label with its softmax probability, most probable first. */
export function rankLabels<Label extends string>(
  model: LinearModel<Label>,
  features: FeatureVector,
): Prediction<Label>[] {
  const { labels, featureIndexes, weights, scale } = model;
  const rows: { offset: number; value: number }[] = [];
  for (const [name, value] of features) {
    const featureIndex = featureIndexes.get(name);
    if (featureIndex !== undefined) rows.push({ offset: featureIndex * labels.length, value });
  }

  const scores = labels.map((label, labelIndex) => ({
    label,
    logit:
      scale *
      rows.reduce((sum, row) => sum + row.value * (weights[row.offset + labelIndex] ?? 0), 0),
  }));
  const maxLogit = Math.max(...scores.map(({ logit }) => logit));
  const total = scores.reduce((sum, { logit }) => sum + Math.exp(logit - maxLogit), 0);
  return scores
    .map(({ label, logit }) => ({ label, probability: Math.exp(logit - maxLogit) / total }))
    .sort((first, second) => second.probability - first.probability);
}
