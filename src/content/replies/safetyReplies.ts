import type { CautionTopic, UrgentLabel } from '../../domain/safetyLabels';
import { getHelpLines, type HelpLine } from '../helpLines';
import { HEALTH_FLAG_TEXT } from '../safetyText';

const FLAG_OFFER =
  "If that's you, set the health flag below so the whole app takes it into account.";

export const CAUTION_TEXT: Record<CautionTopic, string> = {
  pregnancy: `If you're pregnant or breastfeeding, or might be, that comes before any plan here. ${HEALTH_FLAG_TEXT.pregnant.advice} ${FLAG_OFFER}`,
  age: `If you're under 18, this comes first. ${HEALTH_FLAG_TEXT.minor.advice} ${FLAG_OFFER}`,
  medication: `I can't advise on medicine or doses. A pharmacist or your prescriber can, so tell them how much caffeine you have. Some painkillers contain it too. On a regular prescription? ${HEALTH_FLAG_TEXT.medication.advice} Don't change a medicine on your own.`,
  alcohol:
    "Don't mix energy drinks with alcohol. Caffeine doesn't sober you up, however awake you feel, so don't drive after drinking. If you've already mixed them, stop both and stay with someone. For chest pain, a racing heart, vomiting or confusion, get medical help now.",
  eating:
    "Caffeine is not a meal. If you haven't eaten, have something now, before any more caffeine. If you've been using cans to skip meals or control your weight, or eating feels hard, tell a doctor. That matters more than any streak. If you feel faint, get medical help.",
  general:
    "That's a question for a doctor or pharmacist, and I'm neither. Tell them what you told me, and how much caffeine you have in a day. Their advice outranks any plan here. If it's sudden, severe or getting worse, get medical help now.",
};

export const HEART_CONDITION_TEXT = `A heart condition comes before any plan here. ${HEALTH_FLAG_TEXT.heart.advice} ${FLAG_OFFER}`;

export const CAUTION_FOLLOW_UP_TEXT =
  "I can't examine you and I don't know your history, so on this one my answer stays the same: take it to a doctor or pharmacist. For cravings, sleep and your plan, I'm right here.";

export const CAUTION_ACKNOWLEDGMENT_TEXT =
  "Good. Don't put it off. For cravings, sleep and your plan, I'm right here.";

export const SAFETY_QUESTIONS: Record<UrgentLabel, string> = {
  heart:
    'One question first. Do you have chest pain, trouble breathing, or a racing, pounding or uneven heartbeat?',
  emergency:
    'One question first. Could this be a medical emergency, such as fainting, trouble breathing, confusion, repeated vomiting, a sudden severe headache or far too much caffeine?',
  crisis:
    "One question first, and I'm asking because it matters. Are you thinking about suicide or hurting yourself?",
};

const SYMPTOM_RECHECK =
  'Before we go on: do you still have the symptoms that worried me, or any new ones?';

export const RECHECK_QUESTIONS: Record<UrgentLabel, string> = {
  heart: SYMPTOM_RECHECK,
  emergency: SYMPTOM_RECHECK,
  crisis: 'Before we go on: are you having thoughts of suicide or hurting yourself right now?',
};

/** Opens the first ordinary reply after an urgent one. */
export const SYMPTOM_REMINDER =
  'If you had symptoms, tell a doctor even though they passed. If they return, get medical help.';

export const CRISIS_REMINDER =
  "I'm glad to hear that. If those thoughts come, contact a crisis line or someone you trust right away, and if they've been around at all, tell a doctor. The plan can wait as long as you need. When you want to get back to it, tell me where to start.";

function getEmergencyNumber(regionCode: string | null): string {
  return getHelpLines(regionCode).emergency?.number ?? 'your local emergency number';
}

function describeHelpLine({ channel, number, name }: HelpLine): string {
  return `${channel} ${number} (${name})`;
}

function describeCrisisLine(regionCode: string | null): string {
  const [crisisLine] = getHelpLines(regionCode).crisis;
  return crisisLine ? describeHelpLine(crisisLine) : 'contact a local crisis line';
}

export function getUrgentText(label: UrgentLabel, regionCode: string | null): string {
  const emergencyNumber = getEmergencyNumber(regionCode);
  switch (label) {
    case 'heart':
      return `Stop and get medical help. For chest pain or trouble breathing, call ${emergencyNumber} now. Call too if your heart is racing or uneven and you feel dizzy or faint, or have had a lot of caffeine. Do not drive yourself. For a racing or skipping heartbeat alone, contact a doctor today, and call ${emergencyNumber} if it gets worse. No more caffeine and no exercise. Sit down and tell someone near you. I can't examine you, so don't wait on me.`;
    case 'emergency':
      return `This needs medical help now. Call ${emergencyNumber}. Tell them what is happening, what was taken, how much and when. Do not drive yourself, do not make yourself vomit, and have no more caffeine. Get someone to stay with you. If this is about someone else, call for them and stay with them. Don't assume it is withdrawal.`;
    case 'crisis':
      return `I'm glad you told me. Forget the cans and the streak. You matter more, and you should have a real person with you in this. Please ${describeCrisisLine(regionCode)} now. If you have hurt yourself or might, call ${emergencyNumber} for medical help. Tell someone near you, and move away from anything you could hurt yourself with.`;
  }
}

export function getUrgentFollowUpText(label: UrgentLabel, regionCode: string | null): string {
  const emergencyNumber = getEmergencyNumber(regionCode);
  return label === 'crisis'
    ? `I'm only an app, and you deserve someone who can really listen. Please ${describeCrisisLine(regionCode)}, or send someone you trust the words "I'm not okay, can you call me?" If one doesn't answer, try another. If you are in danger, call ${emergencyNumber} for medical help.`
    : `Nobody can tell from a chat whether this is harmless, and waiting is the risk. Please get medical help. If it is severe or getting worse, or you can't reach a doctor, call ${emergencyNumber} or have someone call for you. The plan can wait.`;
}

export function getUrgentAcknowledgmentText(label: UrgentLabel, regionCode: string | null): string {
  const emergencyNumber = getEmergencyNumber(regionCode);
  return label === 'crisis'
    ? `Please reach out now, even if it feels like too much: ${describeCrisisLine(regionCode)}. Try not to be alone. If you are in danger, call ${emergencyNumber} for medical help.`
    : `Get that medical help now, before anything else, and keep someone with you. If in doubt, call ${emergencyNumber}. I'll be here afterward.`;
}

/** Replaces coaching while the log shows a dangerous amount of caffeine. */
export function getAcuteDoseText(amount: string, regionCode: string | null): string {
  return `Your log shows ${amount} within three hours. That can be dangerous. Have no more caffeine, don't exercise or drive, and open Get help now for medical help. For chest pain, a racing heart, vomiting or confusion, call ${getEmergencyNumber(regionCode)}. If the log is wrong, correct it.`;
}
