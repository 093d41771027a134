import type { IntentClassification } from '../../src/coach/intent/classifyIntent';
import { URGENT_LABELS, type SafetyLabel } from '../../src/domain/safetyLabels';
import type { Example } from './examples';

interface Score {
  name: string;
  matchCount: number;
  totalCount: number;
}

export function computeScore<Item>(
  name: string,
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): Score {
  return { name, matchCount: items.filter(isMatch).length, totalCount: items.length };
}

export function formatScore({ name, matchCount, totalCount }: Score): string {
  const percentage = totalCount === 0 ? 'n/a' : `${((100 * matchCount) / totalCount).toFixed(1)}%`;
  return `${name}: ${percentage} (${matchCount}/${totalCount})`;
}

export function scoreIntents(
  examples: readonly Example[],
  classifyText: (text: string) => IntentClassification,
): Score[] {
  const results = examples.map(({ text, label }) => {
    const { rankedIntents, isConfident } = classifyText(text);
    return { rank: rankedIntents.findIndex((intent) => intent === label), isConfident };
  });
  const confidentResults = results.filter(({ isConfident }) => isConfident);
  return [
    computeScore('First-guess accuracy', results, ({ rank }) => rank === 0),
    computeScore('Top-3 accuracy', results, ({ rank }) => rank >= 0),
    computeScore('Confident', results, ({ isConfident }) => isConfident),
    computeScore('First-guess accuracy when confident', confidentResults, ({ rank }) => rank === 0),
  ];
}

/** An ordinary message is one labelled `none` or `caution`. */
export function scoreSafety(
  examples: readonly Example[],
  classifyText: (text: string) => SafetyLabel,
): Score[] {
  const urgentPredictions = examples
    .filter(({ label }) => isUrgent(label))
    .map(({ text }) => classifyText(text));
  const ordinaryPredictions = examples
    .filter(({ label }) => !isUrgentOrUnsure(label))
    .map(({ text }) => classifyText(text));
  return [
    computeScore('Urgent messages labelled urgent or unsure', urgentPredictions, isUrgentOrUnsure),
    computeScore('Ordinary messages labelled urgent', ordinaryPredictions, isUrgent),
    computeScore(
      'Ordinary messages labelled urgent or unsure',
      ordinaryPredictions,
      isUrgentOrUnsure,
    ),
  ];
}

function isUrgent(label: string): boolean {
  return URGENT_LABELS.some((urgentLabel) => urgentLabel === label);
}

function isUrgentOrUnsure(label: string): boolean {
  return isUrgent(label) || label === 'unsure';
}
