import { HELP } from '../content/replies/reply';
import { REPLY_BANK } from '../content/replies/replyBank';
import { getAcuteDoseText } from '../content/replies/safetyReplies';
import { computeCoachFacts, type CoachFacts } from '../domain/coachFacts';
import type { CoachMessage, CoachReply, Topic } from '../domain/coachMessages';
import type { Formatter } from '../domain/formatter';
import type { ModelProblem } from '../domain/modelProblem';
import type { Quit } from '../domain/quit';
import type { Instant } from '../domain/time';
import type { Services } from '../services/services';
import { composeBankReply, renderFigures, type BankResult } from './bank/composeBankReply';
import { describeAskedDrinks } from './drinkQuestions';
import type { Meaning } from './interpretMessage';
import { askModel } from './model/askModel';
import { buildPrompt } from './model/buildPrompt';
import { checkModelAvailability } from './model/modelAvailability';
import type { CoachingRoute } from './routeMessage';

// This module is the one lazily imported entry point to the engine, the bank and the weights.
export { routeMessage } from './routeMessage';
export { findHealthFlags } from './safety/findCautions';

interface CoachInput {
  quit: Quit;
  lastSymptomAt: Instant | null;
  messages: readonly CoachMessage[];
  usedReplyIds: readonly string[];
  formatter: Formatter;
  services: Pick<Services, 'clock' | 'coachModel' | 'locale'>;
}

interface CoachResult extends BankResult {
  modelProblem: ModelProblem | null;
}

/** Figures come from our own functions, and a sleepy driver gets fixed wording only. */
function isBankOnlyTopic(topic: Topic): boolean {
  return topic === 'driving' || topic === 'ask-drink' || REPLY_BANK[topic].figures !== undefined;
}

function canUseModel(route: CoachingRoute, previous: CoachMessage | undefined): boolean {
  const { meaning } = route;
  if (route.followsSafetyQuestion) return false;
  switch (meaning.kind) {
    case 'topic':
      return !isBankOnlyTopic(meaning.topic);
    case 'ambiguous':
      return !isBankOnlyTopic(meaning.intents[0]);
    case 'followUp':
      return previous?.isFromModel === true;
    case 'noContext':
      return false;
  }
}

function getTopic(meaning: Meaning): Topic {
  if (meaning.kind === 'noContext') return 'greeting';
  return meaning.kind === 'ambiguous' ? meaning.intents[0] : meaning.topic;
}

function createModelReply(text: string, meaning: Meaning): CoachReply {
  const topic = getTopic(meaning);
  const { modelActions } = REPLY_BANK[topic];
  return { text, actions: modelActions, isFromModel: true, context: { kind: 'topic', topic } };
}

function createAcuteDoseReply(
  warning: string,
  route: CoachingRoute,
  facts: CoachFacts,
): CoachReply {
  const { meaning, userText } = route;
  const figures = meaning.kind === 'topic' ? renderFigures(meaning.topic, facts, userText) : [];
  return { text: [warning, ...figures].join(' '), actions: [HELP], isUrgent: true };
}

export async function composeReply(route: CoachingRoute, input: CoachInput): Promise<CoachResult> {
  const { meaning, userText, prefix } = route;
  const { quit, messages, usedReplyIds, formatter } = input;
  const { coachModel, clock, locale } = input.services;
  const facts = computeCoachFacts(quit, formatter, input.lastSymptomAt);
  let modelProblem = await checkModelAvailability(coachModel, clock);

  const { doseNotice } = quit.outlook;
  if (doseNotice?.level === 'acute') {
    const warning = getAcuteDoseText(formatter.formatMg(doseNotice.caffeineMg), locale.regionCode);
    return { reply: createAcuteDoseReply(warning, route, facts), usedReplyIds, modelProblem };
  }

  if (modelProblem === null && canUseModel(route, messages.at(-1))) {
    const result = await askModel(coachModel, clock, buildPrompt(facts, messages, userText), facts);
    if (result.ok)
      return { reply: createModelReply(result.text, meaning), usedReplyIds, modelProblem };
    modelProblem = result.problem;
  }

  const result = composeBankReply(meaning, facts, userText, usedReplyIds);
  const isDrinkQuestion = meaning.kind === 'topic' && meaning.topic === 'ask-drink';
  const drinkText = isDrinkQuestion
    ? describeAskedDrinks(userText, quit, formatter, locale.regionCode)
    : undefined;
  const text = [prefix, drinkText, result.reply.text].filter(Boolean).join(' ');
  return { ...result, reply: { ...result.reply, text }, modelProblem };
}
