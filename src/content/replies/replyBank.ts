import type { Topic } from '../../domain/coachMessages';
import {
  ASK_BEDTIME,
  ASK_CRASH,
  ASK_DANGER_HOUR,
  ASK_LOAD,
  WITHDRAWAL_TIMELINE,
} from './caffeineQuestions';
import { FAREWELL, GREETING, INSULT, MOTIVATION, OFF_TOPIC, WIN } from './conversation';
import { ASK_APP, ASK_DRINK, ASK_YESTERDAY } from './lookups';
import { ASK_ALLOWANCE, ASK_MONEY, ASK_PLAN, ASK_STREAK } from './planQuestions';
import type { TopicReplies } from './reply';
import { CANT_SLEEP, DRIVING, FOCUS, HEADACHE, MOOD, TIRED } from './symptoms';
import { BARGAINING, CRAVING, GIVING_UP, SLIPPED, SOCIAL_PRESSURE, SUBSTITUTE } from './urges';

export const REPLY_BANK: Record<Topic, TopicReplies> = {
  craving: CRAVING,
  slipped: SLIPPED,
  bargaining: BARGAINING,
  'giving-up': GIVING_UP,
  headache: HEADACHE,
  tired: TIRED,
  'cant-sleep': CANT_SLEEP,
  mood: MOOD,
  focus: FOCUS,
  driving: DRIVING,
  'social-pressure': SOCIAL_PRESSURE,
  substitute: SUBSTITUTE,
  'withdrawal-timeline': WITHDRAWAL_TIMELINE,
  win: WIN,
  motivation: MOTIVATION,
  'ask-load': ASK_LOAD,
  'ask-crash': ASK_CRASH,
  'ask-allowance': ASK_ALLOWANCE,
  'ask-streak': ASK_STREAK,
  'ask-plan': ASK_PLAN,
  'ask-money': ASK_MONEY,
  'ask-bedtime': ASK_BEDTIME,
  'ask-danger-hour': ASK_DANGER_HOUR,
  'ask-drink': ASK_DRINK,
  'ask-yesterday': ASK_YESTERDAY,
  'ask-app': ASK_APP,
  greeting: GREETING,
  farewell: FAREWELL,
  insult: INSULT,
  'off-topic': OFF_TOPIC,
};
