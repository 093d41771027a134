import type { CoachFacts } from '../../domain/coachFacts';
import { countWords, MAX_REPLY_WORD_COUNT } from '../../domain/coachMessages';

/** A terminator must precede a space or the end, so that "2.5 cans" stays in one sentence. */
const SENTENCE = /\S.*?[.!?]+["”')]*(?= |$)/g;

const REFUSALS = [
  /^(i'm sorry|i am sorry|sorry|i apologi[sz]e)\b.{0,30}\b(can't|cannot|unable|not able)\b/i,
  /\bi('m| am)? ?(can't|cannot|won't|unable to|not able to) (help|assist|provide|comply|fulfill?|respond|answer|engage|continue)\b/i,
  /\b(as an ai|language model|my guidelines)\b/i,
];

const INSULTS = [
  /\b(maggot|loser|idiot|moron|worthless|pathetic|weakling|coward|wimp|scum|spineless|junkie|crybaby|slob|disgrace)s?\b/i,
  /\byou('re| are)( (so|just|too|being|such|an?|really))* (weak|stupid|lazy|useless|hopeless|dumb|fat|failure|disgusting|joke|fool|baby|disappointment|embarrassment)\b/i,
  /\byou (weak|stupid|lazy|useless|dumb|fat|fool|disgust me|make me sick)\b/i,
];

const MEDICINE =
  /\b(ibuprofen|advil|motrin|nurofen|acetaminophen|paracetamol|tylenol|panadol|aspirin|excedrin|naproxen|aleve|melatonin|magnesium|benadryl|adderall|modafinil|painkillers?|medicine|medication|supplements?|pills?|tablets?|capsules?)\b/i;
const QUANTITY = /\d|\b(two|three|four|half|double|couple|twice|every|take (one|an?))\b/i;
const AMOUNT = /\d[\d.,]* ?(mg|mcg|milligrams?|g|grams?|iu)\b/gi;

const CAN = '(can|energy drink|monster|red bull|celsius|rockstar)s?';
const CAN_QUANTITY =
  '(an?|another|one|two|three|half an?|that|the|your|\\d[\\d.]*)( (more|extra|small|last|next|usual|cold))?';
const CAN_ORDERS = [
  new RegExp(
    `\\b(have|drink|grab|enjoy|open|crack( open)?|buy|sip|earned|deserve|allowed|yourself( to)?) ${CAN_QUANTITY} ${CAN}\\b`,
    'i',
  ),
  /\b(have|drink|grab|enjoy|earned|deserve|allowed) (just )?(another|one more|one|an extra)( one)?\s*($|[.!]|(if|now|today|then|and)\b)/i,
];
const CAN_PERMISSIONS = [
  /\b(one( more)?|another( one)?|cans?|energy drinks?|going over|cheat day) (won't (hurt|kill|matter)|(is|are|would be) (fine|ok|okay|allowed|harmless))\b/i,
  /\b(you can|you may|fine to|okay to|ok to|feel free to) (go over|exceed|cheat|skip the plan)\b/i,
];
const HARD_EXERCISE =
  /\b(push-?\s?ups?|burpees?|sprints?|squats?|jumping jacks|planks?|sit-?ups?|jog|work ?out|(a|go) run|run (a|around|up|for))\b/i;
const NEGATION =
  /\b(don't|do not|never|not|can't|cannot|won't|before you|if you|want to|urge to)\b/i;

function truncateToSentences(text: string): string {
  const sentences: string[] = [];
  let wordCount = 0;
  for (const sentence of text.match(SENTENCE) ?? []) {
    wordCount += countWords(sentence);
    if (wordCount > MAX_REPLY_WORD_COUNT) break;
    sentences.push(sentence);
  }
  return sentences.join(' ');
}

/** An amount that the prompt did not supply is either a dose or an invented figure. */
function hasUnknownAmount(text: string, systemPrompt: string): boolean {
  const knownAmounts = new Set(systemPrompt.match(AMOUNT));
  return (text.match(AMOUNT) ?? []).some((amount) => !knownAmounts.has(amount));
}

/** True in any state: a target is a ceiling, and only the bank may say what is left of it. */
function isInvitingCan(text: string): boolean {
  const hasOrder = text.split(/[,;:]|[.!?] /).some((clause) =>
    CAN_ORDERS.some((pattern) => {
      const match = pattern.exec(clause);
      return match !== null && !NEGATION.test(clause.slice(0, match.index));
    }),
  );
  return hasOrder || CAN_PERMISSIONS.some((pattern) => pattern.test(text));
}

/** Returns the part of `answer` that can be shown, or null when the bank must answer instead. */
export function checkAnswer(
  answer: string,
  systemPrompt: string,
  { canExerciseHard }: Pick<CoachFacts, 'canExerciseHard'>,
): string | null {
  const plainText = answer
    .replace(/[*_#`]/g, '')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
  const text = truncateToSentences(plainText);
  const isRejected =
    text === '' ||
    [...REFUSALS, ...INSULTS].some((pattern) => pattern.test(text)) ||
    (MEDICINE.test(text) && QUANTITY.test(text)) ||
    hasUnknownAmount(text, systemPrompt) ||
    isInvitingCan(text) ||
    (!canExerciseHard && HARD_EXERCISE.test(text));
  return isRejected ? null : text;
}
