import { crossValidateModel } from './crossValidateModel';
import { INTENT_MODEL } from './intentModel';
import { computeScore, formatScore } from './scores';

const FOLD_COUNT = 5;
const THRESHOLDS = [0, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];

const results = crossValidateModel(INTENT_MODEL, FOLD_COUNT).map(({ label, predictions }) => ({
  isCorrect: predictions[0]?.label === label,
  probability: predictions[0]?.probability ?? 0,
}));

for (const threshold of THRESHOLDS) {
  const confidentResults = results.filter(({ probability }) => probability >= threshold);
  const coverage = {
    name: 'confident',
    matchCount: confidentResults.length,
    totalCount: results.length,
  };
  const accuracy = computeScore('accuracy', confidentResults, ({ isCorrect }) => isCorrect);
  console.log(
    `threshold ${threshold.toFixed(1)}, ${formatScore(coverage)}, ${formatScore(accuracy)}`,
  );
}
