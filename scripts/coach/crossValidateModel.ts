import { decodeModel } from '../../src/coach/classifier/decodeModel';
import { rankLabels, type Prediction } from '../../src/coach/classifier/linearModel';
import { readExamples, type Example } from './examples';
import type { ModelDefinition } from './modelDefinition';
import { trainModel } from './trainModel';

interface HeldOutResult<Label extends string> extends Example<Label> {
  predictions: Prediction<Label>[];
}

/** Predicts every training example with a model trained on the other folds. */
export function crossValidateModel<Label extends string>(
  definition: ModelDefinition<Label>,
  foldCount: number,
): HeldOutResult<Label>[] {
  const examples = readExamples(definition);
  const results: HeldOutResult<Label>[] = [];
  for (let foldIndex = 0; foldIndex < foldCount; foldIndex++) {
    const trainingExamples = examples.filter((_, index) => index % foldCount !== foldIndex);
    const heldOutExamples = examples.filter((_, index) => index % foldCount === foldIndex);
    const model = decodeModel(trainModel(definition, trainingExamples), definition.labels);
    for (const example of heldOutExamples) {
      const predictions = rankLabels(model, definition.extractFeatures(example.text));
      results.push({ ...example, predictions });
    }
  }
  return results;
}
