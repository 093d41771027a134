import { linkLesson, LOG, PANIC, PLAN, PROGRESS, type TopicReplies } from './reply';

export const ASK_ALLOWANCE: TopicReplies = {
  figures: [
    { text: '{cansOfTarget} logged today.' },
    {
      when: ['hasZeroTarget', 'hasNoCanToday'],
      text: 'Your target is zero, and the log shows no can today.',
    },
    { when: ['hasZeroTarget'], text: 'Your target is zero, and you have {cans} logged today.' },
    { text: 'You have {cansLeft} left.' },
    { when: ['isAtTarget'], text: 'None left.' },
    { text: "You're {overBy} over." },
    {
      when: ['hasRoomInTarget', 'hasHealthFlag'],
      text: "That's under the ceiling, but you gave me a health reason to be careful, so don't read it as an offer.",
    },
    {
      when: ['hasRoomInTarget'],
      unless: ['cansLeft', 'hasHealthFlag'],
      text: "That's under the ceiling, but more of your usual would leave you past the daily caffeine line, so don't read it as an offer.",
    },
  ],
  replies: [
    {
      mentions: /\b(coffee|tea|cola|coke|decaf)\b/i,
      text: 'Only energy drinks count against that. Coffee, tea and cola go in the log for your load and your sleep, and leave the can count alone.',
      actions: [LOG],
    },
    {
      when: ['hasRoomInTarget', 'isTapering'],
      text: "{todayMg} logged today, against a daily line of {dailyLimit}. Your taper starts from what you really drank, so on target doesn't yet mean harmless. Skip every one you can, and tell a doctor how much you've been having.",
      actions: [linkLesson('dose')],
    },
    {
      when: ['hasStrongCans'],
      text: "Those cans run stronger than your usual, though: {todayMg} logged today. Fewer and bigger isn't cutting down. Read the label.",
      actions: [linkLesson('dose')],
    },
    {
      when: ['isAtTarget'],
      text: "Stop here and the day is clean. That's all you have to do: nothing. Water until it closes.",
      actions: [PANIC],
    },
    {
      when: ['isOver'],
      text: 'The day is marked, and it can still get worse or stay as it is. Keep it as it is. Nothing more today.',
      actions: [PANIC],
    },
    {
      text: "It's a ceiling, not a prescription. For your sleep, the cutoff for {cutoffCans} of your usual is {cutoffTime}. After that, leave it.",
    },
    {
      when: ['cansLeft'],
      unless: ['cutoffTime'],
      text: "The plan has room, but your sleep doesn't. More of your usual now would still be working when you go to bed. I'd leave it.",
    },
    {
      when: ['cansLeft'],
      text: "Nobody's making you finish it. Every one you leave is practice for the day the number drops.",
    },
    {
      when: ['hasZeroTarget', 'isClean'],
      text: 'Easiest sum in the app. Keep both numbers the same until the day closes.',
    },
    {
      text: 'The ceiling drops to {nextTarget} on {nextStepDate}. Work out now which one you would miss least.',
      actions: [PLAN],
    },
    {
      when: ['drinksOtherCaffeine'],
      text: 'Your log has caffeine from other drinks too. That never counts as cans, but it does count toward your load and your sleep.',
    },
    {
      text: "That's by the log. If there's one I haven't been told about, put it in before you do any more math.",
      actions: [LOG],
    },
    { text: "Nothing carries over, in either direction. Today's number is for today." },
    { text: "You set that number with a clear head. Don't reopen it with a thirsty one." },
  ],
  reasons: [
    {
      when: ['isTapering'],
      text: "Because that's this week's step on the taper you chose. It comes down slowly so each step can become normal before the next. At or under is a clean day.",
      actions: [PLAN],
    },
    {
      text: "Because that's what your plan sets for today. A number fixed in advance means one decision, instead of one every time you pass a fridge.",
      actions: [PLAN],
    },
  ],
  alternatives: [
    {
      text: "If the count is wrong, fix the log. If the target is wrong for you day after day, change the plan, at a calm moment. If you just want more right now, that's a craving, and it gets the timer.",
      actions: [PLAN, PANIC],
    },
  ],
};

export const ASK_STREAK: TopicReplies = {
  figures: [
    { text: 'Day {day}, with a streak of {streak}.' },
    { text: 'Day {day}. Today went over, so your streak of {endingStreak} ends when it closes.' },
    { unless: ['streak', 'endingStreak'], text: 'Day {day}, and your streak is 0.' },
    { text: 'Your best is {bestStreak}.' },
    {
      mentions: /\b(last (can|one|drink)|since|how long)\b/i,
      text: 'Your last logged can was {lastCanAge} ago.',
    },
  ],
  replies: [
    {
      mentions: /\b(coffee|tea|cola|coke|decaf)\b/i,
      text: 'Coffee, tea and cola never touch it. Only energy drinks count as cans. Log them all the same, because your load and your sleep do count them.',
      actions: [LOG],
    },
    {
      when: ['isFirstDay', 'isClean'],
      text: "A day only counts once it closes, and this is your first. Stay on target and you'll have one on the board tomorrow.",
    },
    {
      when: ['wasYesterdayOver', 'isClean'],
      text: 'Yesterday went over, which is why it reads zero. Today is still clean. Close it that way and the count is moving again.',
    },
    {
      when: ['streak'],
      unless: ['bestStreak'],
      text: "You've never had a longer one here. Every clean day from now sets the record. Go get today's.",
      actions: [PROGRESS],
    },
    {
      when: ['bestStreak'],
      text: "You've done it before, so we can skip the question of whether you can. Go and pass it, one day at a time.",
    },
    {
      when: ['isOver'],
      text: "{cleanDays} clean, and a reset doesn't touch those. Stop where you are and start the next run tomorrow.",
      actions: [PROGRESS],
    },
    {
      text: "{cleanDays} clean overall. That's the figure I watch, because one bad day can't wipe it. Add to it.",
      actions: [PROGRESS],
    },
    {
      text: 'Along the way, {avoided} avoided. Picture that on your kitchen floor. Now leave the next one in the store.',
    },
    {
      text: "It counts closed days at or under target. You can only ever work on one of them, and it's this one.",
    },
    {
      text: "Don't stare at it. I checked mine hourly and it never once went up faster. Go do something else.",
    },
    {
      text: 'The number is a receipt. What you did to get it is the thing you keep. Look at the calendar and see which days give you trouble.',
      actions: [PROGRESS],
    },
  ],
  reasons: [
    {
      text: "A day counts when it closes at or under target. One that goes over puts the streak back to zero, and today isn't counted until it's finished. Your best streak and your total of clean days survive any slip.",
      actions: [PROGRESS],
    },
  ],
  alternatives: [
    {
      text: 'If it looks wrong, open the calendar and tap the day. A can logged twice or at the wrong time can be fixed for two days. If you work nights, set when your day ends in Me.',
      actions: [PROGRESS],
    },
  ],
};

export const ASK_PLAN: TopicReplies = {
  figures: [
    { when: ['isColdTurkey'], text: "You're on cold turkey. Your target is zero, every day." },
    {
      when: ['isTapering'],
      text: "You're on a taper. Today's ceiling is {target}. It drops to {nextTarget} on {nextStepDate}.",
    },
    { text: 'Your taper starts on {taperStart}.' },
    { text: 'You reach the floor, half a can a day, on {floorDate}.' },
    {
      when: ['isAtFloor'],
      text: "You're at the floor of your taper. Today's ceiling is {target}.",
    },
    { when: ['target'], text: 'Zero starts on {stopDate}.' },
    {
      when: ['hasZeroTarget'],
      unless: ['isColdTurkey', 'tailDays', 'isDone'],
      text: 'For today, your target is zero.',
    },
    { unless: ['isTapering', 'isAtFloor'], text: "Today's ceiling is {target}." },
    {
      text: "You've cut the tail. Your target is zero, and you have {tailDays} clean days in a row to finish.",
    },
    { when: ['isDone'], text: 'Your taper is done. Your target is zero, and it stays there.' },
  ],
  replies: [
    {
      mentions: /\b(switch\w*|change|easier|harder|faster|slower|adjust|skip|or)\b/i,
      text: "You can switch in Plan, and your logs and streak come with you. Cold turkey is shorter and rougher. A taper is longer and gentler. I know of no trial that picks a winner, so pick the one you'll keep.",
      actions: [PLAN, linkLesson('taper')],
    },
    {
      when: ['isWeekHeld', 'isTapering'],
      text: "A week was held because three of its days went over, so this step runs an extra week. That's the plan doing its job. Win this step before you think about the next.",
      actions: [PLAN],
    },
    {
      when: ['isTapering'],
      text: "Three days over in one week and the step repeats. The dates never move earlier, so there's no prize for heroics. Just hit today's number.",
      actions: [PLAN],
    },
    {
      when: ['isAtFloor'],
      text: 'That last half is mostly ceremony. One step is left: Cut the tail. Open Plan and pick a date, ideally just before days off.',
      actions: [PLAN],
    },
    {
      when: ['stopDate', 'target'],
      text: 'No farewell party. Use the time to run down your stock and keep the first two days at zero as light as you can.',
      actions: [linkLesson('withdrawal')],
    },
    {
      when: ['taperStart'],
      text: "Until it starts, log everything and buy nothing in bulk. You're learning where the habit lives.",
      actions: [PLAN],
    },
    {
      when: ['tailDays'],
      text: 'A can restarts that count. Nothing clever is left to do. Keep none in the house.',
    },
    {
      when: ['isDone'],
      text: 'The only trap left is thinking you could handle just one now. I fell for that. Read up on it before it comes.',
      actions: [linkLesson('staying-out')],
    },
    {
      when: ['isColdTurkey'],
      text: 'No steps and no end date to wait for. Keep none in the house, and hit Panic when it gets loud.',
      actions: [PLAN],
    },
    { text: "That's the map. You only ever have to walk today's piece of it.", actions: [PLAN] },
    {
      text: 'I redesigned my plan every time it got hard. Lovely plans, all of them. Follow this one for a week before you touch it.',
    },
    {
      text: 'Tell one person what it is. A plan nobody knows about is very easy to mislay.',
      actions: [PLAN],
    },
  ],
  reasons: [
    {
      when: ['isTapering'],
      text: 'Because small steps give your body and your routine time to catch up. It ends at half a can on a real date, and then you choose when to cut that. A five-week taper with a diary held up a year later in Evatt 2016.',
      actions: [linkLesson('taper')],
    },
    {
      text: 'Because "cutting back" has no number and no date, so you can never be caught failing at it. I cut back for years. A plan tells you each day whether you did it.',
      actions: [linkLesson('taper')],
    },
  ],
  alternatives: [
    {
      text: "If it doesn't fit your life, switch it. Start a taper from what you honestly drink now, or go to zero if the counting is what's killing you. Your logs and your streak come along.",
      actions: [PLAN],
    },
  ],
};

export const ASK_MONEY: TopicReplies = {
  figures: [
    { text: '{saved} saved so far.' },
    { text: "Nothing saved yet. You're {overspent} behind your old habit." },
    { unless: ['saved', 'overspent'], text: 'Nothing saved yet.' },
    { text: 'The old habit, {baseline} a day, costs {yearlyCost} a year.' },
    { mentions: /month/i, text: "That's {monthlyCost} a month." },
    { mentions: /week/i, text: "That's {weeklyCost} a week." },
  ],
  replies: [
    {
      when: ['isFirstDay', 'yearlyCost'],
      text: "Savings are counted when a day closes, and this is your first. It's {price} a can, so every one you skip shows up tomorrow.",
    },
    {
      when: ['saved'],
      text: "Your savings come from {avoided} avoided. Move the money somewhere you can see it, today, or it'll leak out on something just as forgettable.",
      actions: [PROGRESS],
    },
    {
      when: ['saved'],
      text: "Give those savings a name. Boots, a trip, a debt. It's harder to drink a thing that has a name.",
      actions: [linkLesson('money')],
    },
    {
      when: ['overspent'],
      text: "You've logged more than your starting rate. Either it's been a rough stretch or the starting figure was flattering. Each day under it pulls you back.",
      actions: [PROGRESS],
    },
    {
      when: ['isTapering', 'price'],
      text: 'A taper pays slowly at first and more with every step. Stay on it and the raise is automatic.',
    },
    {
      unless: ['price'],
      text: "You have the price of a can set to nothing, so there's little for me to count. If you do pay for them, set it in Me.",
    },
    {
      text: "It never felt like money at {price} a can. That's how it got so much of it. Think of the yearly figure at the register.",
    },
    {
      text: "I never added mine up until I'd quit, and then I had to sit down. Check yours once a week.",
      actions: [PROGRESS],
    },
    {
      text: "That's only the cans. It leaves out whatever else you grab while you're in there. Stay out of the store and you save twice.",
    },
    {
      text: "And don't fall for the multipack. A cheaper can you drink twice as fast is no bargain.",
      actions: [linkLesson('money')],
    },
  ],
  reasons: [
    {
      text: "For each closed day I take the cans you used to drink, subtract the ones you logged, and multiply by that day's price. Days above the old rate count against you. I don't know what you spend on other drinks.",
      actions: [PROGRESS],
    },
  ],
  alternatives: [
    {
      text: "If the sum is off, set the real price in Me. It applies from that day on. And if money doesn't move you, fine. It didn't move me. Go by your sleep instead.",
      actions: [linkLesson('sleep')],
    },
  ],
};
