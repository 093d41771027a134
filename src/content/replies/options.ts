import type { ReplyOption } from '../../domain/coachMessages';
import type { Intent } from '../../domain/intents';

const INTENT_LABELS: Record<Intent, string> = {
  craving: 'I want a can',
  slipped: 'I slipped',
  bargaining: 'Can I have just one?',
  'giving-up': 'I want to drop the plan',
  headache: 'I have a headache',
  tired: "I'm tired",
  'cant-sleep': "I can't sleep",
  mood: "I'm in a bad mood",
  focus: "I can't focus",
  driving: 'I have to drive',
  'social-pressure': 'People keep offering me one',
  substitute: 'What can I drink instead?',
  'withdrawal-timeline': 'How long does withdrawal last?',
  win: 'I have good news',
  motivation: 'Give me a push',
  'ask-load': 'How much caffeine is in me?',
  'ask-crash': 'When is my crash?',
  'ask-allowance': "What's my target today?",
  'ask-streak': "What's my streak?",
  'ask-plan': "What's my plan?",
  'ask-money': 'How much have I saved?',
  greeting: 'Just checking in',
  insult: "You're not helping",
  'off-topic': 'Something else',
};

const STARTER_INTENTS: Intent[] = [
  'craving',
  'tired',
  'slipped',
  'ask-load',
  'withdrawal-timeline',
];

export function createIntentOption(intent: Intent): ReplyOption {
  return { label: INTENT_LABELS[intent], intent };
}

/** Offered in an empty chat. */
export const STARTERS: readonly ReplyOption[] = STARTER_INTENTS.map(createIntentOption);

export const YES_NO_OPTIONS: ReplyOption[] = [{ label: 'Yes' }, { label: 'No' }];
