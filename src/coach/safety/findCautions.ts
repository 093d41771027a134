import type { HealthFlag } from '../../domain/doseNotices';
import type { CautionTopic } from '../../domain/safetyLabels';
import { MAX_CLAUSE_LENGTH } from './assessMessage';
import { parseClauses } from './parseClauses';
import { splitIntoPassages } from './passages';
import { applyRules, CAUTION_RULES } from './rules';

const FLAGS_BY_TOPIC: Partial<Record<CautionTopic, HealthFlag>> = {
  pregnancy: 'pregnant',
  age: 'minor',
  medication: 'medication',
};

/** The classifier puts these under `general`, with every other medical condition. */
const HEART_CONDITION_PATTERNS = [
  /\b(heart|cardiac) (condition|defect|surgery|valve|failure)|\b(bad|weak|enlarged) heart\b/i,
  /\b(have|has|had|got|with|my) (\w+ ){0,2}heart (rhythm )?(problem|issue|disease|trouble)/i,
  /\b(murmur|pacemaker|stents?|long qt|wpw|svt|a-?fib|fibrillation|arr?h?ythmia|angina|cardio(myopathy|logist))\b/i,
];

function hasHeartCondition(text: string): boolean {
  return HEART_CONDITION_PATTERNS.some((pattern) => pattern.test(text));
}

/** Every topic that a rule finds in `text`, including those that another label outranks. */
export function findCautionTopics(text: string): CautionTopic[] {
  const clauses = parseClauses(text).flatMap((clause) =>
    splitIntoPassages(clause, MAX_CLAUSE_LENGTH),
  );
  const topics = CAUTION_RULES.flatMap((rule) => applyRules([rule], clauses) ?? []);
  return hasHeartCondition(text) ? [...topics, 'general'] : topics;
}

/** `assessedTopic` adds a topic that only the model found. */
export function findHealthFlags(
  text: string,
  assessedTopic: CautionTopic = 'general',
): HealthFlag[] {
  const topics = new Set([assessedTopic, ...findCautionTopics(text)]);
  const flags = [...topics].flatMap((topic) => FLAGS_BY_TOPIC[topic] ?? []);
  return hasHeartCondition(text) ? [...flags, 'heart'] : flags;
}
