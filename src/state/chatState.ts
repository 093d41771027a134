import type { CoachMessage } from '../domain/coachMessages';
import type { HealthFlag } from '../domain/doseNotices';
import type { ModelProblem } from '../domain/modelProblem';
import type { Instant } from '../domain/time';

export type CautionTimes = Partial<Record<HealthFlag, Instant>>;

export interface ChatState {
  /** Oldest first. Null until loaded. */
  messages: readonly CoachMessage[] | null;
  /** The bank replies shown so far, least recent first. */
  usedReplyIds: readonly string[];
  /** When a message last named each flag's condition. Clearing the chat keeps these. */
  cautionTimes: CautionTimes;
  isReplying: boolean;
  /** The banner shows while this is not null. */
  modelProblem: ModelProblem | null;
}

export const INITIAL_CHAT_STATE: ChatState = {
  messages: null,
  usedReplyIds: [],
  cautionTimes: {},
  isReplying: false,
  modelProblem: null,
};
