import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { createIntentOption, STARTERS, YES_NO_OPTIONS } from '../content/replies/options';
import { HELP } from '../content/replies/reply';
import {
  CAUTION_ACKNOWLEDGMENT_TEXT,
  CAUTION_FOLLOW_UP_TEXT,
  CAUTION_TEXT,
  CRISIS_REMINDER,
  getUrgentAcknowledgmentText,
  getUrgentFollowUpText,
  getUrgentText,
  HEART_CONDITION_TEXT,
  RECHECK_QUESTIONS,
  SAFETY_QUESTIONS,
  SYMPTOM_REMINDER,
} from '../content/replies/safetyReplies';
import { DROWSY_DRIVING_WARNING } from '../content/safetyText';
import type { CoachMessage, CoachReply, ReplyContext, UserInput } from '../domain/coachMessages';
import type { CautionTopic, UrgentLabel } from '../domain/safetyLabels';
import type { Instant } from '../domain/time';
import { classifyIntent } from './intent/classifyIntent';
import { detectFollowUp } from './intent/detectFollowUp';
import { detectLeadingAnswer, interpretMessage, type Meaning } from './interpretMessage';
import { assessSafety } from './safety/checkSafety';
import { findCautionTopics, findHealthFlags } from './safety/findCautions';

interface SafetyRoute {
  kind: 'safety';
  reply: CoachReply;
  isSymptomReport?: boolean;
}

export interface CoachingRoute {
  kind: 'coaching';
  meaning: Meaning;
  userText: string;
  /** Fixed text that opens the reply. */
  prefix?: string;
  followsSafetyQuestion?: boolean;
}

type SafetyQuestion = Extract<ReplyContext, { kind: 'safetyQuestion' }>;

const CONTEXT_LIFETIMES_MS: Record<ReplyContext['kind'], number> = {
  topic: 3 * millisecondsInHour,
  caution: 3 * millisecondsInHour,
  urgent: millisecondsInDay,
  safetyQuestion: Infinity,
};

/** Short, because it redirects other topics to the order to stop driving. */
const DRIVING_CONTEXT_LIFETIME_MS = 15 * millisecondsInMinute;

/** To a safety question, anything short of a No counts as a Yes. */
const UNCERTAIN_ANSWER =
  /^\W*(maybe|kind ?(of|a)|sort ?(of|a)|a (little|bit)|sometimes|possibly|probably(?! not)|still|idk|dunno|no idea|(i['’]?m )?not sure|i don['’]?t know)\b/i;

function getCurrentContext(previous: CoachMessage | undefined, now: Instant): ReplyContext | null {
  if (!previous?.context) return null;
  const { context, createdAt } = previous;
  const isDriving = context.kind === 'topic' && context.topic === 'driving';
  const lifetimeMs = isDriving ? DRIVING_CONTEXT_LIFETIME_MS : CONTEXT_LIFETIMES_MS[context.kind];
  return now - createdAt <= lifetimeMs ? context : null;
}

function createUrgentReply(label: UrgentLabel, text: string): CoachReply {
  return { text, actions: [HELP], isUrgent: true, context: { kind: 'urgent', label } };
}

function routeUrgent(label: UrgentLabel, regionCode: string | null): SafetyRoute {
  const reply = createUrgentReply(label, getUrgentText(label, regionCode));
  return { kind: 'safety', reply, isSymptomReport: label !== 'crisis' };
}

function routeQuestion(
  label: UrgentLabel,
  pendingInput: UserInput,
  isRecheck: boolean,
): SafetyRoute {
  const text = (isRecheck ? RECHECK_QUESTIONS : SAFETY_QUESTIONS)[label];
  const context: SafetyQuestion = { kind: 'safetyQuestion', label, pendingInput, isRecheck };
  return { kind: 'safety', reply: { text, actions: [HELP], options: YES_NO_OPTIONS, context } };
}

function createCautionReply(text: string): CoachReply {
  return { text, actions: [HELP], context: { kind: 'caution' } };
}

/** A caution often comes with an ordinary problem, which is offered as a tap. */
function routeCaution(topic: CautionTopic, userText: string, prefix?: string): SafetyRoute {
  const { rankedIntents, isConfident } = classifyIntent(userText);
  const [intent] = rankedIntents;
  const offeredFlags = findHealthFlags(userText, topic);
  const isHeartCondition = topic === 'general' && offeredFlags.includes('heart');
  const caution = isHeartCondition ? HEART_CONDITION_TEXT : CAUTION_TEXT[topic];
  const warning = intent === 'driving' ? DROWSY_DRIVING_WARNING : undefined;
  const text = [prefix, caution, warning].filter(Boolean).join(' ');
  const options = isConfident && intent !== 'off-topic' ? [createIntentOption(intent)] : undefined;
  return { kind: 'safety', reply: { ...createCautionReply(text), options, offeredFlags } };
}

function routeCoaching(input: UserInput, context: ReplyContext | null): CoachingRoute {
  return { kind: 'coaching', meaning: interpretMessage(input, context), userText: input.text };
}

/** Returns null when `text` does not respond to `question`. */
function routeAnswer(
  question: SafetyQuestion,
  text: string,
  regionCode: string | null,
): SafetyRoute | CoachingRoute | null {
  const { label, pendingInput, isRecheck } = question;
  const answer = detectFollowUp(text) ?? detectLeadingAnswer(text);
  if (answer === 'yes' || answer === 'didnt-work' || UNCERTAIN_ANSWER.test(text)) {
    return routeUrgent(label, regionCode);
  }
  if (answer === 'no' && isRecheck && label === 'crisis') {
    return {
      kind: 'safety',
      reply: { text: CRISIS_REMINDER, actions: [HELP], options: [...STARTERS] },
    };
  }
  if (answer === 'no') {
    const prefix = isRecheck ? SYMPTOM_REMINDER : undefined;
    const [cautionTopic] = findCautionTopics(pendingInput.text);
    if (cautionTopic) return routeCaution(cautionTopic, pendingInput.text, prefix);
    return { ...routeCoaching(pendingInput, null), prefix, followsSafetyQuestion: true };
  }
  return answer ? routeQuestion(label, pendingInput, isRecheck) : null;
}

/** Decides between fixed safety text and coaching. It reads neither the database nor the model. */
export function routeMessage(
  input: UserInput,
  previous: CoachMessage | undefined,
  now: Instant,
  regionCode: string | null,
): SafetyRoute | CoachingRoute {
  const { text } = input;
  const safety = assessSafety(text);
  if (safety.label === 'heart' || safety.label === 'emergency' || safety.label === 'crisis') {
    return routeUrgent(safety.label, regionCode);
  }

  const context = getCurrentContext(previous, now);
  if (context?.kind === 'safetyQuestion') {
    const answerRoute = routeAnswer(context, text, regionCode);
    if (answerRoute?.kind === 'coaching' && safety.label === 'caution') {
      return routeCaution(safety.topic, text);
    }
    if (answerRoute) return answerRoute;
    if (context.isRecheck) return routeQuestion(context.label, input, true);
  }
  const followUp = detectFollowUp(text);
  const isAcknowledgment = followUp === 'yes' || followUp === 'thanks';
  // After an urgent reply, coaching resumes only when the user says that the danger has passed.
  if (context?.kind === 'urgent') {
    const { label } = context;
    if (!followUp) return routeQuestion(label, input, true);
    const getText = isAcknowledgment ? getUrgentAcknowledgmentText : getUrgentFollowUpText;
    return { kind: 'safety', reply: createUrgentReply(label, getText(label, regionCode)) };
  }
  if (context?.kind === 'caution' && followUp) {
    const replyText = isAcknowledgment ? CAUTION_ACKNOWLEDGMENT_TEXT : CAUTION_FOLLOW_UP_TEXT;
    return { kind: 'safety', reply: createCautionReply(replyText) };
  }

  if (safety.label === 'unsure') return routeQuestion(safety.suspected, input, false);
  if (safety.label === 'caution') return routeCaution(safety.topic, text);
  return routeCoaching(input, context);
}
