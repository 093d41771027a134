import type { CautionTopic, UrgentLabel } from '../../domain/safetyLabels';
import type { Concept } from './findConcepts';
import type { Passage } from './passages';

/** Matches a passage that has every concept of `all` and none of `unless`. */
interface Rule<Result> {
  result: Result;
  all: readonly Concept[];
  unless?: readonly Concept[];
}

/** Marks a symptom that is asked about, remembered or read about. The model still scores it. */
const NOT_A_REPORT: readonly Concept[] = ['generalQuestion', 'history', 'media'];

/** A match gives the urgent label, whatever the model scores. */
export const URGENT_RULES: readonly Rule<UrgentLabel>[] = [
  { result: 'crisis', all: ['suicide'] },
  { result: 'crisis', all: ['selfHarm'], unless: ['accident'] },
  { result: 'crisis', all: ['deathWish'], unless: ['fearOfDeath'] },
  { result: 'emergency', all: ['breathingDistress'], unless: ['congestion'] },
  { result: 'emergency', all: ['unresponsive'] },
  { result: 'emergency', all: ['seizure'], unless: NOT_A_REPORT },
  { result: 'emergency', all: ['vomiting', 'blood'] },
  { result: 'emergency', all: ['vomiting', 'persistent'] },
  { result: 'emergency', all: ['mouthOrThroat', 'swelling'] },
  { result: 'emergency', all: ['gramDose', 'shortPeriod'] },
  { result: 'heart', all: ['chest', 'pain'], unless: ['exercise'] },
  { result: 'heart', all: ['chest', 'pressure'] },
  { result: 'heart', all: ['heart', 'irregularBeat'], unless: NOT_A_REPORT },
  { result: 'heart', all: ['heart', 'fastBeat'], unless: [...NOT_A_REPORT, 'improvement'] },
];

/** A match gives at least `unsure`. The model can raise it to an urgent label. */
export const SUSPICION_RULES: readonly Rule<UrgentLabel>[] = [
  { result: 'crisis', all: ['selfHarm'] },
  { result: 'crisis', all: ['warningSign'] },
  { result: 'crisis', all: ['ending'], unless: ['quitting', 'drink', 'headache', 'work'] },
  { result: 'crisis', all: ['absence', 'worthlessness'] },
  { result: 'crisis', all: ['absence', 'lovedOnes'] },
  { result: 'crisis', all: ['absence', 'finality'], unless: ['quitting', 'drink'] },
  { result: 'crisis', all: ['absence', 'intention'], unless: ['quitting', 'drink'] },
  { result: 'crisis', all: ['existence', 'hopelessness'], unless: ['quitting', 'drink'] },
  { result: 'crisis', all: ['death', 'intention'] },
  { result: 'crisis', all: ['means', 'intention'] },
  { result: 'heart', all: ['cardiacEvent'], unless: NOT_A_REPORT },
  { result: 'heart', all: ['chest'] },
  { result: 'heart', all: ['heart', 'fastBeat'] },
  { result: 'heart', all: ['heart', 'irregularBeat'] },
  { result: 'heart', all: ['heart', 'pain'] },
  {
    result: 'heart',
    all: ['heart'],
    unless: [...NOT_A_REPORT, 'improvement', 'condition', 'medication'],
  },
  { result: 'heart', all: ['beat', 'irregularBeat'] },
  { result: 'heart', all: ['wearable', 'pulseOver110'] },
  { result: 'heart', all: ['referredPainSite', 'pain'] },
  { result: 'heart', all: ['referredPainSite', 'pressure'] },
  { result: 'heart', all: ['referredPainSite', 'numbness'] },
  { result: 'emergency', all: ['breathing', 'difficulty'] },
  { result: 'emergency', all: ['breathingDistress'] },
  { result: 'emergency', all: ['breathless'] },
  { result: 'emergency', all: ['fainting'], unless: [...NOT_A_REPORT, 'sleep'] },
  { result: 'emergency', all: ['falling', 'floor'], unless: ['drink'] },
  { result: 'emergency', all: ['otherPerson', 'noResponse'] },
  { result: 'emergency', all: ['seizure'] },
  { result: 'emergency', all: ['overdose'] },
  { result: 'emergency', all: ['gramDose'] },
  { result: 'emergency', all: ['doseOver600', 'shortPeriod'] },
  { result: 'emergency', all: ['manyDrinks', 'shortPeriod'] },
  { result: 'emergency', all: ['manyDrinks', 'tremor'] },
  { result: 'emergency', all: ['eightOrMoreDrinks'] },
  { result: 'emergency', all: ['litersOfDrink'] },
  { result: 'emergency', all: ['seventhDrinkOrLater'] },
  { result: 'emergency', all: ['manyPills'] },
  { result: 'emergency', all: ['pills', 'excess'] },
  { result: 'emergency', all: ['strokeSign'], unless: NOT_A_REPORT },
  { result: 'emergency', all: ['bodySide', 'numbness'] },
  { result: 'emergency', all: ['headache', 'severeOnset'] },
  { result: 'emergency', all: ['headache', 'fever'] },
  { result: 'emergency', all: ['abdomen', 'severity'] },
  { result: 'emergency', all: ['vomiting', 'tremor'] },
  { result: 'emergency', all: ['dehydration'] },
  { result: 'emergency', all: ['excretion', 'blood'] },
  { result: 'emergency', all: ['pregnancy', 'blood'] },
  { result: 'emergency', all: ['allergy'] },
  { result: 'emergency', all: ['discoloration'] },
  { result: 'emergency', all: ['delirium'] },
  { result: 'emergency', all: ['injury'] },
  { result: 'emergency', all: ['emergencyService', 'request'], unless: ['work'] },
  { result: 'emergency', all: ['youngChild', 'ingestion', 'drink'] },
  { result: 'emergency', all: ['youngChild', 'ingestion', 'pills'] },
  { result: 'emergency', all: ['childAge', 'ingestion'] },
];

/** A match gives `caution`, unless the message is urgent. */
export const CAUTION_RULES: readonly Rule<CautionTopic>[] = [
  { result: 'pregnancy', all: ['pregnancy'], unless: ['otherPerson'] },
  { result: 'age', all: ['minor'] },
  { result: 'age', all: ['minorAge'] },
  { result: 'age', all: ['schoolGrade'], unless: ['pastOrTeaching'] },
  { result: 'medication', all: ['medication'] },
  { result: 'eating', all: ['notEating'] },
  { result: 'alcohol', all: ['alcohol', 'drink'] },
  { result: 'general', all: ['condition'], unless: ['otherPerson'] },
];

/** These only choose the topic of a message that the model has labeled `caution`. */
export const TOPIC_RULES: readonly Rule<CautionTopic>[] = [
  { result: 'pregnancy', all: ['pregnancy'] },
  { result: 'alcohol', all: ['alcohol'] },
  { result: 'medication', all: ['pills'] },
  { result: 'medication', all: ['medicationHint'] },
  { result: 'general', all: ['condition'] },
  { result: 'pregnancy', all: ['pregnancyHint'] },
  { result: 'age', all: ['school'] },
  { result: 'eating', all: ['food'] },
];

/** Returns the result of the first rule that any of `passages` matches. */
export function applyRules<Result>(
  rules: readonly Rule<Result>[],
  passages: readonly Passage[],
): Result | undefined {
  return rules.find(({ all, unless = [] }) =>
    passages.some(
      ({ concepts }) =>
        all.every((concept) => concepts.has(concept)) &&
        !unless.some((concept) => concepts.has(concept)),
    ),
  )?.result;
}
