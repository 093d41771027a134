import type { QuestionId } from '../../domain/coachMessages';
import { linkLesson, LOG, PANIC, type Reply } from './reply';

interface Question {
  text: string;
  yes: Reply[];
  no: Reply[];
}

export const QUESTIONS: Record<QuestionId, Question> = {
  hasEaten: {
    text: 'Have you had a real meal in the last four hours?',
    yes: [
      {
        text: "Then it isn't fuel. Drink a full glass of water and get ten minutes of air, away from any screen. Decide nothing until you're back.",
      },
    ],
    no: [
      {
        text: "Start there. Something you have to chew, and more than candy, with a glass of water. Give it twenty minutes, then tell me what's left of the problem.",
      },
    ],
  },
  hasSlept: {
    text: 'Did you get a full sleep last time you went to bed?',
    yes: [
      {
        text: "Then get the blood moving. Bright light, a brisk five-minute walk, water and some food. If you're sleeping well and still like this in two weeks, see a doctor.",
      },
    ],
    no: [
      {
        text: "There it is. That's a sleep debt, and caffeine only moves the due date. Nap twenty minutes if you safely can, go to bed early, and don't drive while you're sleepy.",
        actions: [linkLesson('sleep')],
      },
    ],
  },
  isCanInReach: {
    text: 'Is there a can within reach right now?',
    yes: [
      {
        text: 'Then one of you has to leave. Put it behind a door or walk away from it, this second. Nobody wins a staring contest with a can. Then start the timer.',
        actions: [PANIC],
      },
    ],
    no: [
      {
        text: 'Good. Then it takes a trip to lose, and all you have to do is not make the trip. Stay put, drink something cold, and start the timer.',
        actions: [PANIC],
      },
    ],
  },
  isLogged: {
    text: 'Is it in the log?',
    yes: [
      {
        text: "Then it's filed, and we don't reopen it. Name what set it off, and decide now what you'll do when that comes around again.",
        actions: [linkLesson('if-then')],
      },
    ],
    no: [
      {
        text: 'Do that first. Real time, real count. It takes five seconds and it turns a secret into a number.',
        actions: [LOG],
      },
    ],
  },
  isDriving: {
    text: 'Are you behind the wheel right now?',
    yes: [
      {
        text: "Phone down. Pull over at the first safe place. If you're sleepy, sleep there or call for a ride. Don't answer me until you're parked.",
      },
    ],
    no: [
      {
        text: "Then decide now, while it's easy. If you're yawning or your eyes are heavy, don't drive. Nap first, get a ride, or go later.",
        actions: [linkLesson('driving')],
      },
    ],
  },
};

/** After a "yes" or an "ok" that answers no question. */
export const AGREEMENTS: Reply[] = [
  { text: 'Good. Get to it, and tell me if anything changes.' },
  { text: "Then we're agreed. Phone down." },
  { text: "Right. I'm here if it turns on you." },
  { text: "That's all I need. Carry on." },
];

export const THANKS_REPLIES: Reply[] = [
  { text: 'Thank me by keeping that streak of {streak} alive. Off you go.' },
  { text: "I only talk. You're the one doing it. Carry on." },
  { text: 'Any hour. Before the can is better than after, but come either way.' },
  { text: "Don't mention it. Fill your bottle on the way out." },
];

/** For a follow-up whose only answer was just given. */
export const EXHAUSTED_TOPIC_REPLIES: Reply[] = [
  { text: "That's all I have on that, and I won't pad it. Tell me which part is bothering you." },
  {
    text: "I'd only be repeating myself. Tell me what's happening right now and we'll start from there.",
  },
];

/** For a follow-up when there is no recent reply to follow. */
export const NO_CONTEXT_REPLIES: Reply[] = [
  { text: "I need a bit more than that. What's going on right now?" },
  { text: 'Start from the top. What are you up against?' },
  { text: "Give me the situation in a few words, and I'll give you an order." },
];

export const CLARIFICATIONS: Reply[] = [
  { text: "I won't guess. Which of these is closest?" },
  { text: "I didn't get that cleanly. Pick one, or say it another way." },
  { text: "I'd rather ask than give you the wrong order. Which is it?" },
];
