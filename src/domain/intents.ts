export const INTENTS = [
  'craving',
  'slipped',
  'bargaining',
  'giving-up',
  'headache',
  'tired',
  'cant-sleep',
  'mood',
  'focus',
  'driving',
  'social-pressure',
  'substitute',
  'withdrawal-timeline',
  'win',
  'motivation',
  'ask-load',
  'ask-crash',
  'ask-allowance',
  'ask-streak',
  'ask-plan',
  'ask-money',
  'greeting',
  'insult',
  'off-topic',
] as const;

/** What a message to the coach is about. */
export type Intent = (typeof INTENTS)[number];

export const FOLLOW_UPS = ['yes', 'no', 'why', 'didnt-work', 'thanks'] as const;

/** A short message whose meaning depends on the coach's previous reply. */
export type FollowUp = (typeof FOLLOW_UPS)[number];
