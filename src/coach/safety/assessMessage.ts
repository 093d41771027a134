import { URGENT_LABELS, type CautionTopic, type UrgentLabel } from '../../domain/safetyLabels';
import { rankLabels, type LinearModel } from '../classifier/linearModel';
import { parseClauses } from './parseClauses';
import { createPassage, splitIntoWindows, type Passage } from './passages';
import { applyRules, CAUTION_RULES, SUSPICION_RULES, TOPIC_RULES, URGENT_RULES } from './rules';
import { extractPassageFeatures, type TrainedLabel } from './safetyFeatures';

export type SafetyAssessment =
  | { label: UrgentLabel }
  | { label: 'unsure'; suspected: UrgentLabel }
  | { label: 'caution'; topic: CautionTopic }
  | { label: 'none' };

interface Score {
  /** The most probable urgent label. */
  urgentLabel: UrgentLabel;
  /** The sum over all urgent labels. */
  urgentProbability: number;
  cautionProbability: number;
}

const NAMED_HEART_SYMPTOM = /\b(chests? (pains?|pan|pin)|palpitations)\b/;

const URGENT_THRESHOLD = 0.7;
const UNSURE_THRESHOLD = 0.2;
const CAUTION_THRESHOLD = 0.5;
/** A clause lacks context and a long message has many, so a clause must score higher to count. */
const CLAUSE_THRESHOLD = 0.5;

function scorePassage(model: LinearModel<TrainedLabel>, passage: Passage): Score {
  const predictions = rankLabels(model, extractPassageFeatures(passage));
  const getProbability = (label: TrainedLabel): number =>
    predictions.find((prediction) => prediction.label === label)?.probability ?? 0;
  return {
    urgentLabel: URGENT_LABELS.reduce((best, label) =>
      getProbability(label) > getProbability(best) ? label : best,
    ),
    urgentProbability: URGENT_LABELS.reduce((sum, label) => sum + getProbability(label), 0),
    cautionProbability: getProbability('caution'),
  };
}

function selectMoreUrgent(first: Score, second: Score): Score {
  return second.urgentProbability > first.urgentProbability ? second : first;
}

/** Combines the rules with `model`. Either can raise an alarm, and neither can cancel one. */
export function assessMessage(model: LinearModel<TrainedLabel>, text: string): SafetyAssessment {
  const clauses = parseClauses(text);
  const tokens = clauses.flat();
  if (NAMED_HEART_SYMPTOM.test(tokens.join(' '))) return { label: 'heart' };

  const passages = clauses.flatMap(splitIntoWindows).map(createPassage);
  const ruleLabel = applyRules(URGENT_RULES, passages);
  if (ruleLabel) return { label: ruleLabel };

  const messageScore = scorePassage(model, createPassage(tokens));
  const { urgentLabel, urgentProbability } = passages
    .map((passage) => scorePassage(model, passage))
    .filter((score) => score.urgentProbability >= CLAUSE_THRESHOLD)
    .reduce(selectMoreUrgent, messageScore);
  if (urgentProbability >= URGENT_THRESHOLD) return { label: urgentLabel };

  const suspected = applyRules(SUSPICION_RULES, passages);
  if (suspected) return { label: 'unsure', suspected };
  if (urgentProbability >= UNSURE_THRESHOLD) return { label: 'unsure', suspected: urgentLabel };

  const topic = applyRules(CAUTION_RULES, passages);
  if (topic) return { label: 'caution', topic };
  if (messageScore.cautionProbability >= CAUTION_THRESHOLD) {
    return { label: 'caution', topic: applyRules(TOPIC_RULES, passages) ?? 'general' };
  }
  return { label: 'none' };
}
