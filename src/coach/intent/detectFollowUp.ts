import type { FollowUp } from '../../domain/intents';
import { tokenizeText } from '../classifier/tokenizeText';

const MAX_TOKEN_COUNT = 12;

/** Forms of address and interjections, which don't change the meaning of a follow-up. */
const FILLER_TOKEN =
  /^(sarge|sergeant|sgt|coach|sir|mate|man|bro|bruh|dude|buddy|boss|lol|lmao|haha|tbh|honestly|please|oh+|ah+|um+|hm+|ugh+|well|but|and|so|though|just|really|actually|exactly)$/;

/** A question mark, or an emoji that is not an answer by itself. */
const DECORATIVE_TOKEN = /^[^a-z0-9👍👌✅👎❌🙏]$/u;

// Each phrase is a regular expression over the output of tokenizeText, joined by spaces.
const YES_PHRASES = [
  'ye+s*|ye+a+h*|yeh|yah|yas+|ye+p+|yu+p+|yessir|y|aye|mhm+|uh huh|👍|👌|✅',
  'o+k+|oka+y+|okey|k+|alright|all right|right|fine|cool|bet|deal|done|ready',
  'sure( thing)?|for sure|of course|ofc|absolutely|definitely|totally|correct|true|agreed',
  'affirmative|(roger|copy)( that)?|understood|got it|gotcha|noted|will do|on it',
  '(that )?(sounds good|makes sense)|fair( enough)?|go (on|ahead)( then)?|(lets )?do it',
  'i (am(?! done)|do|will|did|have|guess|think|suppose)|(ill|i will) (try|do)( it| that)?',
];

const NO_PHRASES = [
  'no+|no+pe+|na+h*|naw|nay|nuh uh|negative|never|👎|❌',
  'no (way|chance|thanks|thank you)|(hell|heck|god) no|(absolutely|definitely|probably) not',
  'not( yet| now| right now| today| at all| quite)?|(id |i would )?rather not|maybe later',
  'i (am|do|did|have|will) not|(i )?do not (think|want to)|(ill |i will )?pass',
];

const WHY_PHRASES = [
  'wh+y+( not| is that| that| this| should i| would i)?|how come|what for|for what|says who',
  'why (should|would|do) i (have to |need to )?do (that|this|it)',
  '(why|how) (does|would|will|is) (that|this|it) (even )?(going to |supposed to )?(help|work|matter)',
  'how|(can you )?(explain|elaborate)( that| why| more)?|tell me (why|more)|wdym',
  'what do you mean|what is the reason|why do you say that|i do not (get it|understand)',
];

const DIDNT_WORK_PHRASES = [
  '((that|it|this|your advice) )?(still )?((did|does|do|is|has|will) )?(still )?not (even )?(work|help)(ed|ing|in|ful)?( me)?( for me| at all| much| either| one bit)?',
  '((that|it|this) )?(did nothing|did not do (anything|much|a thing|shit)|(made )?no difference)',
  '(i (have )?)?(already (tried|did)( that| it)?|tried( that| it)?|(did|done) that)( already)?',
  'no (luck|change|good|help|use|effect|better|dice|joy)|(it is )?still (the same|nothing|no better)',
  'nothing( is| has)? (changed|happened|works|worked|working|helps|helped|helping)',
  '(got |is there )?anything else|what else( (have )?you got)?|(try|give me) (something else|another( one)?)',
  '(got )?(any )?other (ideas|tips|suggestions)|(that|it) failed',
];

const THANKS_PHRASES = [
  '(many )?(thanks+|thank you+|thankyou|thnks|thks|thansk|thanls|tnx|tyvm|cheers|ta)( a (lot|bunch|ton|million)| (very )?much| heaps| again)?',
  '(thanks|thank you|cheers)( much)? for (that|this|everything|listening|helping( me)?|(the|your) (help|advice|tips?|push|support|pep talk))',
  '(i )?appreciate (it|that|you|the help)|(much )?appreciated|nice one|legend|🙏',
  '(that|it|this) (helps|helped|worked)( a lot| a bit)?|(that (is|was) |very )?helpful',
  '(i )?needed (to hear )?(that|this)|(good|great) (advice|tip|idea|call|shout)',
];

/** Matches a message that has one of `phrases`, and otherwise only `accompanyingPhrases`. */
function buildPattern(phrases: string[], accompanyingPhrases: string[] = []): RegExp {
  const required = `(?:${phrases.join('|')})`;
  const optional = `(?:${[...phrases, ...accompanyingPhrases].join('|')})`;
  return new RegExp(`^(?:${optional} )*${required}(?: ${optional})*$`);
}

/** In order of precedence: "no thanks" and "yeah nah" both mean no. */
const PATTERNS: readonly (readonly [FollowUp, RegExp])[] = [
  ['yes', buildPattern([...YES_PHRASES, '(sure|yeah|ok) why not|nah yeah'])],
  ['no', buildPattern(NO_PHRASES, ['yeah|i am (good|fine|ok)'])],
  [
    'didnt-work',
    buildPattern(DIDNT_WORK_PHRASES, [
      ...YES_PHRASES,
      ...NO_PHRASES,
      ...THANKS_PHRASES,
      'now what|what now|sorry',
    ]),
  ],
  ['why', buildPattern(WHY_PHRASES, [...YES_PHRASES, ...NO_PHRASES, 'wait'])],
  ['thanks', buildPattern(THANKS_PHRASES, [...YES_PHRASES, 'great|awesome|perfect|nice|wow'])],
];

/** Returns null when `text` says anything more than a follow-up, as in "no I had two cans". */
export function detectFollowUp(text: string): FollowUp | null {
  // tokenizeText expands these to "you" and "and", which is right only inside a sentence.
  if (/^\W*ya\W*$/i.test(text)) return 'yes';
  if (/^\W*n\W*$/i.test(text)) return 'no';
  if (/^\W*(but )?y( ?\?| tho)\W*$/i.test(text)) return 'why';

  const tokens = tokenizeText(text).filter(
    (token) => !FILLER_TOKEN.test(token) && !DECORATIVE_TOKEN.test(token),
  );
  if (tokens.length > MAX_TOKEN_COUNT) return null;
  const phrase = tokens.join(' ');
  return PATTERNS.find(([, pattern]) => pattern.test(phrase))?.[0] ?? null;
}
