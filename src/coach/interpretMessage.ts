import { ASK_APP } from '../content/replies/lookups';
import type { QuestionId, ReplyContext, Topic, UserInput } from '../domain/coachMessages';
import type { FollowUp, Intent } from '../domain/intents';
import { parseDrinkNames } from './drinkQuestions';
import { classifyIntent } from './intent/classifyIntent';
import { detectFollowUp } from './intent/detectFollowUp';

export interface FollowUpMeaning {
  kind: 'followUp';
  followUp: FollowUp;
  topic: Topic;
  questionId?: QuestionId;
}

export type Meaning =
  | { kind: 'topic'; topic: Topic }
  | FollowUpMeaning
  | { kind: 'ambiguous'; intents: readonly [Intent, Intent, Intent] }
  | { kind: 'noContext' };

/** Messages that the classifier has no intent for. */
const KEYWORD_TOPICS: readonly (readonly [Topic, RegExp])[] = [
  [
    'off-topic',
    /\b(who|what) (are|r) (you|u)\W*$|\b(are|r) (you|u) (an? )?(real|human|ai|bot|person|doctor)\b/i,
  ],
  ['substitute', /^(i |just )*(had|drank) (an?|some) (coffee|tea|cola|coke|decaf)\W*$/i],
  ['ask-danger-hour', /\b(danger|weak(est)?|riskiest) (hours?|times?|zone|spot)\b/i],
  ['ask-danger-hour', /\bmy (worst|hardest) (hour|time)\b/i],
  [
    'ask-danger-hour',
    /\b(when|what time) (do|am) i (usually|normally|tend to|mostly|most likely to) (fold|slip|cave|crack|crave|give in|get cravings)/i,
  ],
  ['ask-bedtime', /\b(mg|how much|load|level)\b[^.?!]{0,50}\b(bedtime|(at|by|to) bed)\b/i],
  ['ask-bedtime', /\b(will|am) i\b[^.?!]{0,20}\bsleep (tonight|ok|okay|well|later|today)\b/i],
  ['ask-bedtime', /\b(will|am) i (going to |gonna )?be able to sleep\b/i],
  ['ask-bedtime', /\b(what|when)(['’]?s| is) my bedtime\b|\b(my|caffeine|sleep) cut-?off\b/i],
  [
    'ask-bedtime',
    /\b(how late can i|latest (time )?i can|too late (for|to))\b[^.?!]{0,20}\b(have|drink|can|one|another|coffee|caffeine)\b/i,
  ],
  [
    'ask-bedtime',
    /\b(what time|how (early|late)) (should|do|can|must) i\b[^.?!]{0,20}\b(stop|cut off|last (can|one|coffee|drink))\b/i,
  ],
  [
    'ask-bedtime',
    /\bwhen (should|do|must|to)\b[^.?!]{0,20}\b(stop|last (can|one|coffee|drink))\b[^.?!]{0,40}\b(sleep|bed)/i,
  ],
  ['ask-bedtime', /\bhow (long|many hours) before (bed|sleep)/i],
  [
    'ask-yesterday',
    /(\bhow (many|much|did i do|was)|\bwhat (did i|about|was)|^\W*(was i|did i))\b(?![^.,?!]*\b(from|since|after|than|if|left|save|spend)\b)[^.,?!]*\byesterday\b/i,
  ],
  [
    'ask-yesterday',
    /^\W*(and yesterday\W*$|was yesterday\b|yesterday['’]?s (count|total|cans|log)\W*$)/i,
  ],
  [
    'farewell',
    /^\W*((ok(ay)?|alright|thanks|thank you|well|i['’]?m|i am)\W+)*((good ?night|g?nighty?|nite|gn|(good ?)?bye+|cya|see (you|ya|u)|(talk|catch you) (to you )?(later|soon|tomorrow)|later|ttyl|gotta go|gtg|(signing )?off|(off|going|heading) to (bed|sleep)( now)?)\b\W*)+((sarge|sergeant|coach|for now|now|then|tomorrow|in the morning|soon|thanks)\W*)*$/i,
  ],
];

const APP_QUESTION =
  /\b(how (do|can|would) (i|you)|how to|where)\b|\b(how does|what does|what is|what['’]?s) (the |this )?(panic|app)\b|\b(can (i|you)|i (want|need) to) (add|edit|delete|remove|undo|export|change|switch|set|turn|cancel)\b/i;

/** After an order to stop driving, these intents are arguments for driving on. */
const DRIVING_OBJECTION_INTENTS: Intent[] = [
  'focus',
  'tired',
  'craving',
  'bargaining',
  'motivation',
  'giving-up',
  'substitute',
];
const STOPPED_DRIVING =
  /\b(parked|arrived|pulled over|not driving|(i['’]?m|am|got|at|made it) home)\b|^home\b/i;

/** Reports that the previous order did not help, as in "still want one". */
const LEADING_STILL = /^\W*(i |i['’]?m |i am )?still\b[^?]*$/i;
/** The same report after naming the attempt, as in "did that, still tired". */
const ATTEMPT_THEN_STILL =
  /^\W*(ok(ay)?\W+)?(i |i['’]?ve )?(already )?(did|tried|done)\b[^?]*\bstill\b[^?]*$/i;
const LEADING_YES = /^\W*(yes|yeah|yep|yup)\b/i;
/** A bare "no" can be a determiner, as in "no energy", so it needs a delimiter or a new clause. */
const LEADING_NO = /^\W*(nope\b|nah\b|no\s*[,.!]|no (i|im|it|its|not|nothing|just|sorry|all)\b)/i;

/** Reads the answer that opens a longer message, such as "yes, in the fridge". */
export function detectLeadingAnswer(text: string): 'yes' | 'no' | null {
  if (LEADING_YES.test(text)) return 'yes';
  return LEADING_NO.test(text) ? 'no' : null;
}

function detectKeywordTopic(text: string, previousTopic: Topic | undefined): Topic | undefined {
  const isAppQuestion =
    APP_QUESTION.test(text) && ASK_APP.figures?.some(({ mentions }) => mentions?.test(text));
  if (isAppQuestion) return 'ask-app';
  const topic = KEYWORD_TOPICS.find(([, pattern]) => pattern.test(text))?.[0];
  return topic ?? (parseDrinkNames(text, previousTopic).length > 0 ? 'ask-drink' : undefined);
}

export function interpretMessage(
  { text, intent }: UserInput,
  context: ReplyContext | null,
): Meaning {
  if (intent) return { kind: 'topic', topic: intent };

  const previous = context?.kind === 'topic' ? context : null;
  const followUp =
    detectFollowUp(text) ?? (previous?.questionId ? detectLeadingAnswer(text) : null);
  if (followUp)
    return previous ? { ...previous, kind: 'followUp', followUp } : { kind: 'noContext' };

  const { rankedIntents, isConfident } = classifyIntent(text);
  const [firstIntent] = rankedIntents;
  // A driver gets the safety order at once, never a menu or a figure.
  if (firstIntent === 'driving') return { kind: 'topic', topic: firstIntent };

  const isSameProblem = previous?.topic === firstIntent && firstIntent !== 'win';
  const hasOrderFailed = ATTEMPT_THEN_STILL.test(text)
    ? isSameProblem || !isConfident
    : isSameProblem && LEADING_STILL.test(text);
  if (previous && hasOrderFailed) {
    return { kind: 'followUp', followUp: 'didnt-work', topic: previous.topic };
  }

  const mayBeDriving = previous?.topic === 'driving' && !STOPPED_DRIVING.test(text);
  const keywordTopic = detectKeywordTopic(text, previous?.topic);
  // The acknowledgments of `driving` repeat the safety order, which a farewell would omit.
  if (mayBeDriving && keywordTopic === 'farewell') {
    return { kind: 'followUp', followUp: 'thanks', topic: 'driving' };
  }
  if (keywordTopic) return { kind: 'topic', topic: keywordTopic };

  if (mayBeDriving && (!isConfident || DRIVING_OBJECTION_INTENTS.includes(firstIntent))) {
    return { kind: 'followUp', followUp: 'didnt-work', topic: 'driving' };
  }
  return isConfident
    ? { kind: 'topic', topic: firstIntent }
    : { kind: 'ambiguous', intents: rankedIntents };
}
