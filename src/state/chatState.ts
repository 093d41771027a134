import type { CoachMessage } from '../domain/coachMessages';
import type { ModelProblem } from '../domain/modelProblem';

export interface ChatState {
  /** Oldest first. Null until loaded. */
  messages: readonly CoachMessage[] | null;
  /** The bank replies shown so far, least recent first. */
  usedReplyIds: readonly string[];
  isReplying: boolean;
  /** The banner shows while this is not null. */
  modelProblem: ModelProblem | null;
}

export const INITIAL_CHAT_STATE: ChatState = {
  messages: null,
  usedReplyIds: [],
  isReplying: false,
  modelProblem: null,
};
