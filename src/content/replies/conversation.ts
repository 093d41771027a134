import { linkLesson, LOG, PANIC, PLAN, PROGRESS, type TopicReplies } from './reply';

export const WIN: TopicReplies = {
  replies: [
    {
      mentions: /\b(slept|sleep|woke)\b/i,
      text: "That's the real pay. Write down how it feels, in one line, today. Some day a can will tell you that you were happier before, and you'll want the evidence.",
    },
    {
      mentions:
        /\b(turned (it |one )?down|said no|walked (past|away)|held|resisted|poured|dumped)\b/i,
      text: "That's the whole skill, right there. It asked and you didn't. Note what you did in the first ten seconds, because that's your move now. Use it next time.",
    },
    {
      when: ['isOver'],
      text: "I'll take it. Today went over, and a win on a day like that is worth more, because it means you didn't write the day off. Keep it there until it closes.",
    },
    {
      when: ['wasYesterdayOver', 'isClean'],
      text: "Yesterday went over and you came back with this. That's the part most of my own quits were missing. Close today clean and it's a comeback.",
    },
    {
      when: ['isWithdrawalPeak'],
      text: "And it's been {lastDoseAge} since your last real dose, so you did that inside the peak. It counts double with me. Eat properly and get to bed on time.",
    },
    {
      text: "Good. That goes on top of a streak of {streak}. Nobody handed you that. Enjoy it for a minute, then decide what you're drinking with your next meal.",
      actions: [PROGRESS],
    },
    {
      when: ['isFirstDay'],
      text: 'First day and something to report already. Good. It may get harder before it gets easier, so remember you can do this bit. Now finish the day.',
    },
    {
      when: ['isDone'],
      text: "Your taper is done and you're still reporting in. That's how it stays done. Go spend the attention on something better than a drink.",
      actions: [linkLesson('staying-out')],
    },
    {
      text: "Noted, with approval. You also have {saved} saved. Spend a bit of it on something that doesn't come with a ring pull.",
    },
    {
      text: "Good. Keep one eye open, though. Your danger hour starts around {dangerTime}, and it hasn't heard the news. Have a plan for the next one.",
    },
    {
      text: "Good. Now watch for the voice that says you've earned one. It always came to my celebrations. Pick a different reward before it gets here.",
    },
    { text: "That wasn't luck. You did something, so work out what, and do it again on purpose." },
    {
      text: "I don't do confetti. But I know what that took, because I failed at it plenty. Tell one person who'll be glad. Then carry on.",
    },
    {
      text: 'Bank it. Good days are for getting ready for bad ones, so stock the fridge with something harmless while you feel like it.',
    },
  ],
  reasons: [
    {
      text: "Because my quits didn't all die on bad days. Some died on good ones, when I felt cured and figured one couldn't hurt. So I take the win, and I keep the guard up.",
      actions: [linkLesson('staying-out')],
    },
  ],
  alternatives: [
    {
      text: "It still happened, whatever came after. If it's turned on you since, tell me what's going on, or go straight to the timer.",
      actions: [PANIC],
    },
  ],
};

export const MOTIVATION: TopicReplies = {
  replies: [
    {
      when: ['isWithdrawalPeak'],
      text: "It's been {lastDoseAge} since your last real dose. This is the peak, the exact stretch that beat me four times. Every hour you sit through is one you don't have to do again. Get the next one.",
    },
    {
      text: "{baseline} a day. {yearlyCost} a year. That's what you were paying to feel about normal. Nobody at that company knows your name. Keep today's share in your pocket.",
    },
    {
      text: "You told me you wake up wrecked {wreckedMornings} a week. That's who you're doing this for: the one who has to get up next. Do them a favor and get to bed on time.",
    },
    {
      text: "A streak of {streak}. You didn't feel like it the whole way, and it got done regardless. So you don't need to feel like it now. Fill your bottle and add today.",
    },
    {
      when: ['isFirstDay'],
      text: "First day. I said I should quit those things for years before I got as far as a plan. You have one. Don't think about forever. Get to bedtime.",
    },
    {
      when: ['wasYesterdayOver', 'isClean'],
      text: 'Yesterday went over. Anyone can do this on a roll. The day after a slip is the one that decides things, and today is still clean. Keep it.',
    },
    {
      when: ['isOver'],
      text: "Today went over, so there's no streak to play for until tomorrow. Good. Now we find out if you'll do it with nobody keeping score. Not one more.",
    },
    {
      when: ['isTapering'],
      text: "You reach the floor, half a can a day, on {floorDate}. That date is coming either way. You can meet it nearly free or exactly as you were. Hit today's number.",
      actions: [PLAN],
    },
    {
      text: "{avoided} avoided. Each was a moment when the old you would have paid up and you didn't. That's no mood. That's a record. Go look at it.",
      actions: [PROGRESS],
    },
    {
      text: "Your record says {heldCravings} held. So you know what it's like to want one badly and be fine afterward. That's all there is to this. Repeat as needed.",
    },
    {
      text: "Motivation is weather. I quit on a day I had none. Set things up so you don't need it: no cans in reach, cold water in hand, a meal planned. Do the first one now.",
    },
    {
      text: "Here's what I got. I wake up and I'm just awake. I leave the house without working out where the next can is. It's quiet, and I wouldn't trade it. Go earn an hour of that.",
    },
    {
      text: "A drink has been telling you when to stop the car, what to spend and when to sleep. You wouldn't take that from a person. Write down your reason for quitting and put it on your lock screen.",
    },
    {
      text: "I drank six a day and I'm nothing special. I was just stubborn one more time than I was thirsty. Your turn. Next hour, on plan.",
    },
  ],
  reasons: [
    {
      text: "Because you asked for this on a day when you could see it clearly. Nobody installs a thing like me for fun. That reason is still true. It's just quieter than a craving, so put it in writing.",
    },
  ],
  alternatives: [
    {
      text: "Then speeches aren't the tool. Action first, feeling later. Do one thing that takes two minutes: throw out the empties, fill a bottle, or read one lesson.",
      actions: [linkLesson('the-loan')],
    },
    { text: 'Then do it unmotivated. It counts the same. The log has no column for enthusiasm.' },
  ],
};

export const GREETING: TopicReplies = {
  replies: [
    {
      mentions: /how (are|r) (you|u)|how('?s| is) it going|how ya/i,
      text: "Same as ever. I'm made of text. You're the one on Day {day}, so you report. How's it going?",
    },
    {
      when: ['isDangerHourNear'],
      text: "Good timing. Your danger hour starts around {dangerTime}. Get a cold drink in your hand and tell me how it's looking.",
      actions: [PANIC],
    },
    {
      when: ['isWithdrawalPeak'],
      text: "There you are. It's been {lastDoseAge} since your last real dose, which is inside the peak. Tell me what's giving you the most trouble.",
    },
    {
      when: ['isFirstDay'],
      text: "Day {day}. I drank six a day and quit, so you won't shock me. Come here before you open one, and tell me the truth after. What's going on?",
    },
    {
      when: ['isOver'],
      text: "You showed up on a day you're {overBy} over. That's the right instinct. Tell me what happened.",
    },
    {
      when: ['wasYesterdayOver', 'isClean'],
      text: "Yesterday went over, and that's filed. Today is still clean. What do you need to keep it that way?",
    },
    {
      when: ['isInSleepWindow'],
      text: "By your own schedule you'd be asleep right now. What's got you up?",
    },
    { text: "Day {day}, with a streak of {streak}. What's the situation?" },
    {
      when: ['isClean'],
      text: "Here. I have {cansOfTarget} logged today. If that's out of date, fix it. Otherwise, what do you need?",
      actions: [LOG],
    },
    {
      when: ['isJustAwake'],
      text: "Day {day}. Water and food before any other decision. What's the hardest part of today going to be?",
    },
    {
      when: ['isNearBedtime', 'isClean'],
      text: 'Nearly bedtime, and today is still clean. Anything between you and the pillow I should know about?',
    },
    { text: "I'm here. Craving, confession or question?" },
    { text: 'Day {day}. Report. Good or bad, short is fine.' },
    {
      text: "Listening. Tell me how it's really going, and skip the version you give other people.",
    },
  ],
  reasons: [
    {
      text: "Because I can see your log and I can't see you. Tell me what's happening and I'll give you one thing to do about it.",
    },
  ],
  alternatives: [
    {
      text: 'Fine. Nothing to report is a good report. Come back when it gets loud, before you open anything.',
    },
  ],
  acknowledgments: [
    { text: 'If something is up, a few words will do: craving, tired, headache, slipped.' },
    { text: "I'm here when you need me. Before the can is better than after." },
  ],
};

export const FAREWELL: TopicReplies = {
  replies: [
    {
      mentions: /night|nite|\b(gn|bed|sleep)\b/i,
      text: 'Sleep well. Water by the bed, phone out of reach. Sleep does more of this job than I do.',
    },
    { when: ['isClean'], text: 'Dismissed. Today is still clean. Bring it back that way.' },
    {
      when: ['isOver'],
      text: "Go on. Today went over, and it stops there. I'll see you on a fresh day.",
    },
    { text: 'Until next time. If it gets loud, come here before you open anything.' },
    { text: 'Off you go. You know where I am.' },
    { text: "See you. Keep the log honest while you're gone." },
  ],
  reasons: [{ text: 'Because the work happens out there. Off you go.' }],
  alternatives: [{ text: "Then stay a minute. Tell me what's going on." }],
  acknowledgments: [{ text: 'Phone down now.' }, { text: 'See you next time.' }],
};

export const INSULT: TopicReplies = {
  replies: [
    {
      mentions: /\b(real|bot|robot|ai|fake|script\w*)\b/i,
      text: "Correct, I'm a written character in a phone. The cans are real, though, and so is your log. Tell me what's going wrong and we'll work on that.",
    },
    {
      when: ['isWithdrawalPeak'],
      text: "It's been {lastDoseAge} since your last real dose. I was worse at that stage. Better me than someone who has feelings. Finished? Then eat something.",
    },
    {
      text: "Say what you like. You have a streak of {streak}, and you don't have to like me to keep it. What's the actual problem?",
    },
    {
      when: ['isOver'],
      text: "Fine. Today went over and I'm the nearest thing to kick. Kick away. Just don't open another to spite me. I won't feel it and you will.",
    },
    {
      text: "I've been called worse, mostly by myself. If I missed the point, give it to me in a few plain words and I'll try again.",
    },
    {
      text: "Noted. Swearing at me has no caffeine in it, so have as much as you want. If there's a craving under that, start the timer.",
      actions: [PANIC],
    },
    {
      text: "You may be right. I'm still on your side, and the can still isn't. What do you need?",
    },
    {
      text: "Fair enough. Put me down and take ten minutes outside. I don't hold grudges. I haven't got the storage.",
    },
  ],
  reasons: [
    {
      text: "I'm blunt because the can is charming, and one of us should be straight with you. It's aimed at the habit. It's never aimed at you.",
    },
  ],
  alternatives: [
    {
      text: 'Then skip me. The timer and the log work without a word from me, and they do most of the job anyway.',
      actions: [PANIC, LOG],
    },
  ],
};

export const OFF_TOPIC: TopicReplies = {
  replies: [
    {
      mentions:
        /\b(who|what) (are|r) (you|u)\b|\b(are|r) (you|u) (an? )?(real|human|ai|bot|person|doctor)/i,
      text: "I'm a written character, not a real person and not a doctor. The figures I quote come from your own log, and nothing you type here leaves this phone. Now, what do you need?",
    },
    {
      text: "Not my department. I do one thing, and it's getting you off the cans. Ask me about a craving, your sleep, your load or your plan.",
    },
    {
      text: "I've got nothing useful on that. If it has to do with caffeine and I missed it, say it again in plainer words.",
    },
    {
      text: "Wrong sergeant. What I do know is that it's Day {day}. How's that going?",
      unless: ['isFirstDay'],
    },
    {
      text: "Can't help you there. If you're just keeping your thumbs busy so they don't open something, I approve, and I have a timer for that.",
      actions: [PANIC],
    },
    {
      text: "I know one subject, and I learned it the expensive way. Try me on headaches, tiredness, what to drink instead, or what you've saved.",
    },
  ],
  reasons: [
    {
      text: "Because I'd be guessing, and you can get guesses anywhere. On cans, cravings and your own figures I can be of use.",
    },
  ],
  alternatives: [
    {
      text: 'Then give it to me short. "I want one." "I can\'t sleep." "When\'s my crash?" I do best with plain words.',
    },
  ],
};
