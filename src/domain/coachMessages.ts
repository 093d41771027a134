import type { HealthFlag } from './doseNotices';
import type { Intent } from './intents';
import type { UrgentLabel } from './safetyLabels';
import type { Instant } from './time';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_MESSAGE_COUNT = 500;
export const MAX_REPLY_WORD_COUNT = 119;

export type ReplyAction =
  | { type: 'panic' }
  | { type: 'log' }
  | { type: 'help' }
  | { type: 'plan' }
  | { type: 'progress' }
  | { type: 'lesson'; lessonId: string };

/** A tap that sends `label` as the user's message. `intent` overrides the classifier. */
export interface ReplyOption {
  label: string;
  intent?: Intent;
}

export interface UserInput {
  text: string;
  intent?: Intent;
}

/** The classifier's intents, and the topics that are recognized by keyword. */
export type Topic =
  | Intent
  | 'ask-bedtime'
  | 'ask-danger-hour'
  | 'ask-drink'
  | 'ask-yesterday'
  | 'ask-app'
  | 'farewell';

/** A Yes/No question that a reply can end with. */
export type QuestionId = 'hasEaten' | 'hasSlept' | 'isCanInReach' | 'isLogged' | 'isDriving';

/** What the next message is interpreted against. */
export type ReplyContext =
  | { kind: 'topic'; topic: Topic; questionId?: QuestionId }
  | { kind: 'urgent'; label: UrgentLabel }
  | { kind: 'caution' }
  | {
      kind: 'safetyQuestion';
      label: UrgentLabel;
      /** The message to answer after a No. */
      pendingInput: UserInput;
      /** True when the question follows an urgent reply. */
      isRecheck: boolean;
    };

export interface CoachReply {
  text: string;
  actions?: ReplyAction[];
  options?: ReplyOption[];
  /** Health flags that the user can set with one tap. */
  offeredFlags?: HealthFlag[];
  /** Fixed text about heart symptoms, another emergency or self-harm. */
  isUrgent?: boolean;
  isFromModel?: boolean;
  context?: ReplyContext;
}

export interface CoachMessage extends CoachReply {
  id: string;
  role: 'user' | 'coach';
  createdAt: Instant;
}

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}
