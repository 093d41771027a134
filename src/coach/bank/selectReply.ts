import type { Reply } from '../../content/replies/reply';
import type { CoachFacts, FactName } from '../../domain/coachFacts';
import type { FigureName } from '../../domain/coachFigures';

const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;
/** Answering the user's own words outranks any number of matching facts. */
const MENTION_SPECIFICITY = 10;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** The FNV-1a hash of the text, so that an id survives additions to the bank and reordering. */
export function getReplyId({ text }: Reply): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(36);
}

function listRequiredFacts({ text, when = [] }: Reply): FactName[] {
  const placeholders = text.match(PLACEHOLDER_PATTERN) ?? [];
  return [...when, ...placeholders.map((placeholder) => placeholder.slice(1, -1) as FigureName)];
}

function computeSpecificity(reply: Reply): number {
  return new Set(listRequiredFacts(reply)).size + (reply.mentions ? MENTION_SPECIFICITY : 0);
}

export function filterFittingReplies(
  replies: readonly Reply[],
  facts: CoachFacts,
  userText: string,
): Reply[] {
  return replies.filter(
    (reply) =>
      listRequiredFacts(reply).every((name) => facts[name]) &&
      !reply.unless?.some((name) => facts[name]) &&
      (reply.mentions?.test(userText) ?? true),
  );
}

export function renderReply({ text }: Reply, facts: CoachFacts): string {
  return text.replace(PLACEHOLDER_PATTERN, (placeholder, name: FigureName) => {
    const figure = facts[name];
    if (typeof figure !== 'string') throw new Error(`${placeholder} has no value in "${text}"`);
    return figure;
  });
}

/** Selects the most specific unused reply that fits or, when all are used, the least recent. */
export function selectReply(
  replies: readonly Reply[],
  facts: CoachFacts,
  userText: string,
  usedReplyIds: readonly string[],
): Reply {
  // An unused reply has index -1 and sorts first. Ties keep the order of the bank.
  const [best] = filterFittingReplies(replies, facts, userText)
    .map((reply, bankIndex) => ({
      reply,
      bankIndex,
      usageIndex: usedReplyIds.indexOf(getReplyId(reply)),
      specificity: computeSpecificity(reply),
    }))
    .sort(
      (first, second) =>
        first.usageIndex - second.usageIndex ||
        second.specificity - first.specificity ||
        first.bankIndex - second.bankIndex,
    );
  if (!best) throw new Error(`None of ${replies.length} replies fits the current facts`);
  return best.reply;
}

export function markReplyUsed(usedReplyIds: readonly string[], reply: Reply): string[] {
  const replyId = getReplyId(reply);
  return [...usedReplyIds.filter((id) => id !== replyId), replyId];
}
