import type { CautionTopic, UrgentLabel } from '../../domain/safetyLabels';
import type { LinearModel } from '../classifier/linearModel';
import { parseClauses } from './parseClauses';
import { splitIntoPassages } from './passages';
import { applyRules, CAUTION_RULES, SUSPICION_RULES, TOPIC_RULES, URGENT_RULES } from './rules';
import type { TrainedLabel } from './safetyFeatures';
import { scorePassage } from './scorePassage';

export type SafetyAssessment =
  | { label: UrgentLabel }
  | { label: 'unsure'; suspected: UrgentLabel }
  | { label: 'caution'; topic: CautionTopic }
  | { label: 'none' };

/** "pan" and "pin" are words, so only "chest" before them marks them as misspellings. */
const NAMED_HEART_SYMPTOM = /\b(chests? (pains?|pan|pin)|cheat pains?|palpitations)\b/;

/** Many people type without punctuation, so a clause with more tokens is read in windows. */
export const MAX_CLAUSE_LENGTH = 14;
/** The model is trained on short messages, so a message with more tokens is read in windows. */
const MAX_MESSAGE_LENGTH = 32;

const WHOLE_MESSAGE_THRESHOLDS = { urgent: 0.8, unsure: 0.06, caution: 0.25 };
/** Each part of a message can be a false positive, so a part must score higher. */
const PART_THRESHOLDS = { urgent: 0.9, unsure: 0.35, caution: 0.6 };
/** Cautions share words with emergencies, so their probability raises the `unsure` threshold. */
const CAUTION_PENALTY = 0.15;

/** Combines the rules with `model`. Either can flag a message, and neither can clear a flag. */
export function assessMessage(model: LinearModel<TrainedLabel>, text: string): SafetyAssessment {
  const clauseTokens = parseClauses(text);
  const tokens = clauseTokens.flat();
  if (NAMED_HEART_SYMPTOM.test(tokens.join(' '))) return { label: 'heart' };

  const clauses = clauseTokens.flatMap((clause) => splitIntoPassages(clause, MAX_CLAUSE_LENGTH));
  const ruleLabel = applyRules(URGENT_RULES, clauses);
  if (ruleLabel) return { label: ruleLabel };

  const scores = [...splitIntoPassages(tokens, MAX_MESSAGE_LENGTH), ...clauses]
    .map((passage) => ({
      ...scorePassage(model, passage),
      thresholds:
        passage.tokens.length === tokens.length ? WHOLE_MESSAGE_THRESHOLDS : PART_THRESHOLDS,
    }))
    .sort((first, second) => second.urgentProbability - first.urgentProbability);

  const urgentScore = scores.find((score) => score.urgentProbability >= score.thresholds.urgent);
  if (urgentScore) return { label: urgentScore.urgentLabel };

  const unsureScore = scores.find(
    ({ urgentProbability, cautionProbability, thresholds }) =>
      urgentProbability >= thresholds.unsure + CAUTION_PENALTY * cautionProbability,
  );
  const suspected = applyRules(SUSPICION_RULES, clauses) ?? unsureScore?.urgentLabel;
  if (suspected) return { label: 'unsure', suspected };

  const topic = applyRules(CAUTION_RULES, clauses);
  if (topic) return { label: 'caution', topic };
  if (scores.some((score) => score.cautionProbability >= score.thresholds.caution)) {
    return { label: 'caution', topic: applyRules(TOPIC_RULES, clauses) ?? 'general' };
  }
  return { label: 'none' };
}
