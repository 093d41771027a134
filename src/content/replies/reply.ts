import type { QuestionId, ReplyAction } from '../../domain/coachMessages';
import type { FactName } from '../../domain/coachFacts';

/**
 * A reply fits when every `{figure}` in `text` has a value, every fact in `when` holds, none in
 * `unless` does, and the user's message matches `mentions`.
 */
export interface Reply {
  text: string;
  when?: FactName[];
  unless?: FactName[];
  mentions?: RegExp;
  actions?: ReplyAction[];
  /** A Yes/No question that is appended to `text`. */
  questionId?: QuestionId;
}

export interface TopicReplies {
  /** Statements of the asked figure. All that fit are joined, and open every reply. */
  figures?: Reply[];
  replies: Reply[];
  /** Answers to "why". */
  reasons: Reply[];
  /** Answers to "that didn't work", and to a "no" that refuses an order. */
  alternatives: Reply[];
  /** Answers to "yes" and "thanks", where the shared ones would be wrong. */
  acknowledgments?: Reply[];
  /** Attached when the on-device model answers this topic. */
  modelActions?: ReplyAction[];
}

export const PANIC: ReplyAction = { type: 'panic' };
export const LOG: ReplyAction = { type: 'log' };
export const HELP: ReplyAction = { type: 'help' };
export const PLAN: ReplyAction = { type: 'plan' };
export const PROGRESS: ReplyAction = { type: 'progress' };

export function linkLesson(lessonId: string): ReplyAction {
  return { type: 'lesson', lessonId };
}
