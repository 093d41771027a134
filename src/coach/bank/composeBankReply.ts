import {
  AGREEMENTS,
  CLARIFICATIONS,
  EXHAUSTED_TOPIC_REPLIES,
  NO_CONTEXT_REPLIES,
  QUESTIONS,
  THANKS_REPLIES,
} from '../../content/replies/followUps';
import { createIntentOption, STARTERS, YES_NO_OPTIONS } from '../../content/replies/options';
import type { Reply } from '../../content/replies/reply';
import { REPLY_BANK } from '../../content/replies/replyBank';
import type { CoachFacts } from '../../domain/coachFacts';
import type { CoachReply, Topic } from '../../domain/coachMessages';
import type { FollowUpMeaning, Meaning } from '../interpretMessage';
import {
  filterFittingReplies,
  getReplyId,
  markReplyUsed,
  renderReply,
  selectReply,
} from './selectReply';

export interface BankResult {
  reply: CoachReply;
  usedReplyIds: readonly string[];
}

function listFollowUpReplies({ followUp, topic, questionId }: FollowUpMeaning): readonly Reply[] {
  const { reasons, alternatives, acknowledgments } = REPLY_BANK[topic];
  const question = questionId && QUESTIONS[questionId];
  switch (followUp) {
    case 'yes':
      return question?.yes ?? acknowledgments ?? AGREEMENTS;
    case 'no':
      return question?.no ?? alternatives;
    case 'why':
      return reasons;
    case 'didnt-work':
      return alternatives;
    case 'thanks':
      return acknowledgments ?? THANKS_REPLIES;
  }
}

function listCandidates(meaning: Meaning): readonly Reply[] {
  switch (meaning.kind) {
    case 'topic':
      return REPLY_BANK[meaning.topic].replies;
    case 'followUp':
      return listFollowUpReplies(meaning);
    case 'ambiguous':
      return CLARIFICATIONS;
    case 'noContext':
      return NO_CONTEXT_REPLIES;
  }
}

export function renderFigures(topic: Topic, facts: CoachFacts, userText = ''): string[] {
  return filterFittingReplies(REPLY_BANK[topic].figures ?? [], facts, userText).map((statement) =>
    renderReply(statement, facts),
  );
}

export function buildCoachReply(
  reply: Reply,
  meaning: Meaning,
  facts: CoachFacts,
  userText: string,
): CoachReply {
  const { actions, questionId } = reply;
  const text = renderReply(reply, facts);
  switch (meaning.kind) {
    case 'topic': {
      const { topic } = meaning;
      const questionTexts = questionId ? [QUESTIONS[questionId].text] : [];
      return {
        text: [...renderFigures(topic, facts, userText), text, ...questionTexts].join(' '),
        actions,
        options: questionId && YES_NO_OPTIONS,
        context: { kind: 'topic', topic, questionId },
      };
    }
    case 'followUp':
      return { text, actions, context: { kind: 'topic', topic: meaning.topic } };
    case 'ambiguous':
      return { text, options: meaning.intents.map(createIntentOption) };
    case 'noContext':
      return { text, options: [...STARTERS] };
  }
}

export function composeBankReply(
  meaning: Meaning,
  facts: CoachFacts,
  userText: string,
  usedReplyIds: readonly string[],
): BankResult {
  const bestReply = selectReply(listCandidates(meaning), facts, userText, usedReplyIds);
  // A driver gets the safety order again rather than an invitation to keep typing.
  const isExhausted =
    meaning.kind === 'followUp' &&
    meaning.topic !== 'driving' &&
    getReplyId(bestReply) === usedReplyIds.at(-1);
  const reply = isExhausted
    ? selectReply(EXHAUSTED_TOPIC_REPLIES, facts, userText, usedReplyIds)
    : bestReply;
  return {
    reply: buildCoachReply(reply, meaning, facts, userText),
    usedReplyIds: markReplyUsed(usedReplyIds, reply),
  };
}
