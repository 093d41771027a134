import { HELP, linkLesson, LOG, PANIC, PROGRESS, type Reply, type TopicReplies } from './reply';

export const BEDTIME_FIGURES: Reply[] = [
  { when: ['isInSleepWindow'], text: 'You have {load} in you, in hours when you usually sleep.' },
  { when: ['isInSleepWindow', 'hasNoLoad'], text: 'Your log puts 0 mg in you.' },
  {
    when: ['isBedtimeHigh'],
    unless: ['isInSleepWindow'],
    text: "Your bedtime is {bedtime}, and you're on course for {bedtimeMg} at bedtime. That's above my cautious line of {bedtimeLimit}.",
  },
  {
    unless: ['isInSleepWindow', 'isBedtimeHigh'],
    text: "Your bedtime is {bedtime}, and you're on course for {bedtimeMg} at bedtime. That's within my cautious line of {bedtimeLimit}.",
  },
];

const CHECK_LOG: Reply = {
  text: 'If the figure looks wrong, check the log first. A missed drink or a wrong time throws everything off, and coffee, tea and cola count too. Fix that and ask me again.',
  actions: [LOG],
};

export const ASK_LOAD: TopicReplies = {
  figures: [
    { text: 'About {load} in you right now.' },
    { when: ['hasNoLoad'], text: 'Your log puts 0 mg in you.' },
    { text: '{todayMg} logged today.' },
  ],
  replies: [
    {
      when: ['hasDoseNotice'],
      text: "That's past the daily line of {dailyLimit}. Every further drink takes you further past it, so make the next one water. If your chest hurts or your heart races, get medical help.",
      actions: [HELP],
    },
    {
      when: ['isBedtimeHigh'],
      unless: ['isInSleepWindow'],
      text: "Even if you stop here, you'll have {bedtimeMg} at bedtime. You can't hurry it out. You can stop topping it up. Water from here.",
    },
    {
      when: ['hasHighLoad'],
      text: "You're carrying a heavy load. Add nothing to it, and skip hard exercise until it's come down. Water and a meal.",
    },
    {
      text: 'Your crash is due around {crashTime}. Have food and a walk lined up before it lands.',
    },
    {
      when: ['hasNoLoad'],
      text: "No load, no crash. Whatever you're running on right now is your own. If you've had something I don't know about, log it.",
      actions: [LOG],
    },
    {
      text: "That includes {otherMg} from other drinks. They don't touch your can count, but they ride the same curve. Keep logging them.",
    },
    {
      when: ['load'],
      unless: ['hasActiveLoad'],
      text: "What's left in you is on the low side, and low is when the hand starts reaching. It's a reading, not a fuel gauge. It doesn't need filling.",
    },
    {
      when: ['load'],
      text: 'With your half-life of {halfLife}, your load falls by half in that time, with no effort from you. Leave it alone and let it drop.',
      actions: [linkLesson('half-life')],
    },
    {
      text: "It's an estimate from your log, not a blood test. It's exactly as honest as you are. If anything's missing, put it in.",
      actions: [LOG],
    },
    {
      text: 'I went years without knowing that number, and it suited me not to. Look at it before you open anything, every time.',
    },
    {
      text: 'Count milligrams as well as cans. I once cut from six to four, changed brands, and went up. Read the label on yours.',
      actions: [linkLesson('dose')],
    },
  ],
  reasons: [
    {
      text: "I take every drink you logged and shrink it by your half-life of {halfLife}, then add up what's left. People clear it at very different speeds, so treat it as an estimate. You can change the half-life in Me.",
      actions: [linkLesson('half-life')],
    },
  ],
  alternatives: [CHECK_LOG],
};

export const ASK_CRASH: TopicReplies = {
  figures: [
    { text: 'Your crash is due around {crashTime}, by my estimate.' },
    { text: 'Your last crash came around {pastCrashTime}, and no other is on the way.' },
    {
      when: ['hasLowPeak'],
      text: 'No real crash to predict. You have {load} in you, and the peak was too low to fall from.',
    },
    { when: ['hasNoLoad'], text: 'No load. No crash.' },
  ],
  replies: [
    {
      when: ['isCrashAfterBedtime', 'crashTime'],
      text: "That's after your bedtime, so the slump isn't your problem. The caffeine you take to bed is. Add nothing to it.",
    },
    {
      when: ['crashTime'],
      unless: ['isCrashAfterBedtime'],
      text: "That's when the next can will start sounding like your own idea. Get there first. Food and water half an hour before, and a walk when it lands.",
    },
    {
      when: ['crashTime'],
      unless: ['isCrashAfterBedtime'],
      text: "Another can doesn't cancel it. It moves it later and charges you for the move. Do the hard work now and leave something mindless for then.",
      actions: [linkLesson('the-loan')],
    },
    {
      when: ['isCrashRecent'],
      text: "If you feel flat, that may be why. Ride it out and it's over. Top up and you've ordered another. Five minutes on your feet.",
      actions: [PANIC],
    },
    {
      when: ['pastCrashTime'],
      text: 'The only way to get a new one is to buy it. Keep your money.',
    },
    {
      when: ['hasNoLoad'],
      text: "Nothing went up, so nothing has to come down. If you're dragging anyway, look at sleep, food or withdrawal, in that order.",
    },
    { when: ['hasLowPeak'], text: "That's the idea. Small hills, small drops. Keep it that flat." },
    {
      text: "That's arithmetic on your log, and no promise of how alert you'll be. If you're sleepy, you're sleepy, and you don't drive.",
    },
    {
      text: 'I used to plan my whole day around that dip without knowing I was the one digging it. Watch the curve on Today for a week and see if it matches your slumps.',
    },
    {
      text: 'Every lift is a loan, and the crash is the collector. I can only see the loans you log, so keep it complete.',
      actions: [linkLesson('the-loan')],
    },
  ],
  reasons: [
    {
      text: "I call it a crash when your load falls under half of its last peak, if that peak was big enough to matter. It's a marker on a smooth slope, so you may feel it earlier, later or not at all. Its job is to keep you from being surprised.",
      actions: [linkLesson('the-loan')],
    },
  ],
  alternatives: [
    {
      text: "If you're flat whatever the curve says, believe your body. Eat, get into bright light, or shut your eyes for twenty minutes somewhere safe. Don't answer it with a can.",
    },
    CHECK_LOG,
  ],
};

export const ASK_BEDTIME: TopicReplies = {
  figures: [
    {
      mentions: /too late|how late|latest|cut[- ]?off|stop|last (can|one|coffee|drink)/i,
      when: ['isBedtimeHigh'],
      text: "It's already too late for more.",
    },
    ...BEDTIME_FIGURES,
    {
      unless: ['isInSleepWindow'],
      text: 'To stay within it, the cutoff for {cutoffCans} of your usual is {cutoffTime}. Skipping it is better still.',
    },
    {
      when: ['cansLeft'],
      unless: ['cutoffTime', 'isInSleepWindow', 'isBedtimeHigh'],
      text: "It's too late to add your usual and stay within it.",
    },
  ],
  replies: [
    {
      when: ['isBedtimeHigh'],
      text: 'You may drop off anyway. I always did, and woke up wrecked. Nothing more with caffeine before you sleep.',
      actions: [linkLesson('sleep')],
    },
    {
      when: ['sleepsByDay'],
      text: 'You sleep by day, so forget the usual advice about afternoons. Count back from your own bedtime, and keep the back half of your shift dry.',
    },
    {
      when: ['drinksOtherCaffeine'],
      text: "Your log has caffeine from other drinks, and it's in that figure. Sleep can't tell a cup from a can, so give both the same curfew.",
    },
    {
      text: 'That holds only if you add nothing. Coffee, tea and cola all count. Make the next drink water.',
    },
    {
      text: "Bad sleep sold me my first can of every day. Guard that figure and tomorrow's fight gets smaller.",
    },
    {
      text: "It's an estimate, and caffeine is only one thief. Dark room, phone out of reach, same wake-up time.",
      actions: [linkLesson('sleep')],
    },
  ],
  reasons: [
    {
      text: "I run your logged drinks forward to bedtime with your half-life of {halfLife}. My cautious line of {bedtimeLimit} is worked out from the cutoffs in Gardiner 2023. It's our arithmetic, not a published threshold.",
      actions: [linkLesson('sleep')],
    },
  ],
  alternatives: [CHECK_LOG],
};

export const WITHDRAWAL_TIMELINE: TopicReplies = {
  figures: [
    {
      text: 'After a full stop it usually starts in 12 to 24 hours, peaks at 20 to 51 hours, and lasts 2 to 9 days.',
    },
    { text: "For you it's been {lastDoseAge} since your last real dose." },
    { when: ['isBeforeWithdrawal'], text: "That's ahead of the usual start." },
    { when: ['isWithdrawalOnset'], text: "That's when it tends to knock." },
    { when: ['isWithdrawalPeak'], text: "That's inside the peak." },
    { when: ['isWithdrawalFading'], text: 'The usual peak is behind you.' },
    { when: ['isPastWithdrawal'], text: 'By your log, the withdrawal window is behind you.' },
    {
      when: ['target'],
      text: "Your plan isn't at a full stop, so I'm not running that clock for you.",
    },
  ],
  replies: [
    {
      mentions: /crav/i,
      text: 'Cravings keep their own calendar, and I have no honest figure for it. Mine went from hourly to daily to the odd ambush. Keep the timer handy.',
      actions: [linkLesson('cravings')],
    },
    {
      when: ['drinksOtherCaffeine', 'lastDoseAge'],
      text: "Your log has caffeine from other drinks, and each real dose restarts that clock. While you keep that up, you may feel little of this. Off the cans first is a fair order of battle. Just don't let the cups multiply.",
    },
    {
      when: ['isBeforeWithdrawal'],
      text: 'Use the quiet. Get food in, get the cans out, and clear what you can from the next two days.',
      actions: [linkLesson('withdrawal')],
    },
    {
      when: ['isWithdrawalOnset'],
      text: "Headache, yawning and a short fuse may turn up about now. Eat, fill a bottle, and plan an early bed. No driving if you're sleepy.",
    },
    {
      when: ['isWithdrawalPeak'],
      text: "If it's bad, this is about as bad as it usually gets. A can now means doing these hours again. Your only job is to reach bedtime.",
    },
    {
      when: ['isWithdrawalFading'],
      text: "Expect it to lift unevenly, a good hour and then a bad one. Don't read a bad one as a verdict. If it's getting worse instead, see a doctor.",
    },
    {
      when: ['isPastWithdrawal'],
      text: "What's left is habit, and that answers to routine. If you still feel ill, don't pin it on caffeine. See a doctor.",
      actions: [linkLesson('staying-out')],
    },
    {
      when: ['isTapering'],
      text: 'A taper takes it in small bites, and I know of no timetable for those. Keep the first two days after each step light.',
      actions: [linkLesson('taper')],
    },
    {
      text: 'Those are ranges from Juliano and Griffiths 2004, and no promise about you. About half of people get the headache. Plan for it and be pleased if it skips you.',
      actions: [linkLesson('withdrawal')],
    },
    {
      text: 'The first time, nobody told me, and I thought I had the flu. It has an end. Meals, water and sleep are the whole kit. Anything severe or strange goes to a doctor.',
    },
    {
      text: "Days, then. Set that against how long you've been drinking them. Don't count the whole stretch. Count to your next meal.",
    },
  ],
  reasons: [
    {
      text: 'Caffeine blocks a sleep signal, and a body that gets it daily adjusts to that. Take it away and the adjustment needs time to undo. The ranges come from Juliano and Griffiths 2004, and heavier habits generally get it worse.',
      actions: [linkLesson('withdrawal')],
    },
  ],
  alternatives: [
    {
      text: "If yours isn't following the timetable, look for hidden caffeine restarting the clock: cola, tea, some painkillers. If there's none and it runs past nine days, or it's severe, see a doctor.",
      actions: [linkLesson('headache')],
    },
  ],
};

export const ASK_DANGER_HOUR: TopicReplies = {
  figures: [
    { text: 'Your danger hour starts around {dangerTime}. It showed up on {dangerDays}.' },
    {
      unless: ['dangerTime'],
      text: "No danger hour stands out in your log, and I won't invent one.",
    },
  ],
  replies: [
    {
      when: ['isDangerHourNear', 'dangerTime'],
      text: "That's about now. Don't wait to see if it shows. Get water and be somewhere else.",
      actions: [PANIC],
    },
    {
      when: ['dangerTime'],
      text: 'An ambush you know about is just a meeting. Be fed, holding a cold drink and somewhere different fifteen minutes before.',
      actions: [linkLesson('if-then')],
    },
    {
      unless: ['dangerTime'],
      text: "Log each can at its real time and use Panic for each craving. If there's a pattern, about a week of that usually shows it.",
    },
    {
      text: 'I thought my cravings came out of nowhere until I wrote them down. Same two spots, every day. Keep recording yours.',
      actions: [PROGRESS],
    },
    {
      text: 'Watch places and people as well as the clock. Pick your likeliest trap and finish this sentence: if that happens, then I do this.',
      actions: [linkLesson('if-then')],
    },
  ],
  reasons: [
    {
      text: 'I look at the times of your cans and cravings over the last two weeks, and name an hour only when it repeats too often to be luck. Habits keep appointments. Knowing the time lets you be elsewhere.',
    },
  ],
  alternatives: [
    {
      text: 'Then go by what you know. You can probably name your worst hour without me. Set an alarm fifteen minutes ahead of it, and be eating or walking when it comes.',
    },
  ],
};
