import { FEATURE_SEPARATOR, type EncodedModel } from '../../src/coach/classifier/decodeModel';

const MAX_INT8 = 127;

/** Keeps the `maxWeightCount` weights of largest magnitude, plus ties, and quantizes them to int8. */
export function encodeModel(
  labels: readonly string[],
  weightsByFeature: ReadonlyMap<string, Float64Array>,
  maxWeightCount: number,
): EncodedModel {
  const allWeights = [...weightsByFeature.values()].flatMap((weights) => [...weights]);
  const magnitudes = Float64Array.from(allWeights, Math.abs).sort().reverse();
  const minMagnitude = magnitudes[maxWeightCount - 1] ?? 0;
  const scale = (magnitudes[0] ?? 0) / MAX_INT8;

  const featureNames: string[] = [];
  const bytes: number[] = [];
  for (const [name, weights] of weightsByFeature) {
    if (name.includes(FEATURE_SEPARATOR)) {
      throw new Error(`Feature name "${name}" contains the separator "${FEATURE_SEPARATOR}"`);
    }
    const pairs = [...weights].flatMap((weight, labelIndex) =>
      Math.abs(weight) >= minMagnitude ? [[labelIndex, Math.round(weight / scale)]] : [],
    );
    if (pairs.length === 0) continue;
    featureNames.push(name);
    bytes.push(pairs.length, ...pairs.flat());
  }
  return {
    labels,
    scale,
    features: featureNames.join(FEATURE_SEPARATOR),
    weights: Buffer.from(bytes).toString('base64'),
  };
}
