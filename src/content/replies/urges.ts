import { linkLesson, LOG, PANIC, PLAN, PROGRESS, type TopicReplies } from './reply';

export const CRAVING: TopicReplies = {
  modelActions: [PANIC],
  replies: [
    {
      mentions: /\b(store|shop|aisle|gas station|petrol|vending|checkout)\b/i,
      text: "That place was laid out to sell you one. Don't stand there deciding, because I never once won an argument in front of a cooler. Put a door between you and it, then start the timer.",
      actions: [PANIC],
    },
    {
      mentions: /\b(stress\w*|deadline|boss|argument)\b/i,
      text: 'What you want is five minutes where nobody can ask you anything. The can was just how you got them. Take the five minutes without it. Out of the room, cold water, slow breath out.',
      actions: [PANIC],
    },
    {
      mentions: /\b(taste|fizz\w*|thirsty)\b/i,
      text: "Cold, sharp and loud. That part you can have. Sparkling water, as cold as you can find it, and drink half in one go. Then see what's left of the craving.",
      actions: [linkLesson('substitutes')],
    },
    {
      mentions: /\bbored/i,
      text: "Boredom wants an event, and opening a can is the laziest one going. Pick a job that takes both hands and ten minutes. Start it before you've finished objecting.",
      actions: [PANIC],
    },
    {
      when: ['isDangerHourNear', 'dangerTime'],
      text: 'Right on schedule. Your danger hour starts around {dangerTime}, and look at the clock. This is an appointment, and you can miss it. Be somewhere you never drink one. Go.',
      actions: [PANIC],
    },
    {
      when: ['isNextCanOver'],
      text: "You have a streak of {streak}, and one can ends it. That's the trade on the table, for a drink you'll finish without noticing. Cold water, different room, start the timer.",
      actions: [PANIC],
    },
    {
      when: ['isWithdrawalPeak'],
      text: "It's been {lastDoseAge} since your last real dose. That's inside the peak, so of course it's loud. Drink now and you get to sit through these same hours again. Water, food, timer.",
      actions: [PANIC],
    },
    {
      when: ['hasActiveLoad'],
      text: 'You already have {load} in you. You are not running on empty. This is mostly a hand that wants something to do. Give it a cold glass and walk it to another room.',
      actions: [PANIC],
    },
    {
      when: ['isAtTarget'],
      text: "{cansOfTarget} logged. The bar is closed. Wanting one is allowed and changes nothing. Brush your teeth or chew gum, then get ten minutes away from wherever you'd buy it.",
      actions: [PANIC],
    },
    {
      text: "You're {overBy} over, and now the voice says the day's ruined anyway. That sentence once cost me four more by dinner. The next one stays on the shelf. Start the timer.",
      when: ['isOver'],
      actions: [PANIC],
    },
    {
      text: "You have {cansLeft} left, but a craving doesn't get to spend it. Drink every time it barks and you're training it to bark. Sit out ten minutes first. Decide when it's quiet.",
      actions: [PANIC],
    },
    {
      when: ['isFirstDay'],
      text: "First day, and it's already checking whether you meant it. Answer by standing up. Cold water on your face, a full glass after it, then ten minutes on the timer.",
      actions: [PANIC],
    },
    {
      when: ['wasYesterdayOver', 'isClean'],
      text: "It got its way yesterday, so it's back asking. One day over is a slip. Two starts to look like the old routine. Today is still clean. Get up and move before it makes its case.",
      actions: [PANIC],
    },
    {
      text: 'Your record says {heldCravings} held. It felt urgent then too. Same drill: get up, get water, start the timer.',
      actions: [PANIC],
    },
    {
      when: ['isNearBedtime'],
      text: 'Your bedtime is {bedtime}. A can now would follow you in there and bill you when you wake up. Brush your teeth early. Nothing tastes good after that.',
      actions: [PANIC],
    },
    {
      when: ['isPastWithdrawal'],
      text: 'By your log, the withdrawal window is behind you. So look for the cue: a place, a time, a sound. Name what set this off, then walk away from it for ten minutes.',
      actions: [PANIC],
    },
    {
      text: 'Heard. You can want it and not get it. People do that all day about all sorts of things.',
      questionId: 'isCanInReach',
    },
    {
      text: "Don't debate it. I lost every debate I ever had with a craving, so I stopped attending. Stand up, drink a full glass of cold water, and leave the room you're in.",
      actions: [PANIC],
    },
    {
      text: "I'm not asking for forever. I'm asking for ten minutes, and you've waited longer than that on hold. Start the timer and do what the card says.",
      actions: [PANIC],
    },
    {
      text: 'Half my cravings turned out to be a skipped meal with good marketing.',
      questionId: 'hasEaten',
    },
    {
      text: "It's showing you the first sip. Make it play the rest: the warm last inch, the slump, typing it into the log. Watch that through once, then go fill a glass.",
      actions: [PANIC],
    },
    {
      when: ['canExerciseHard'],
      text: "Give your body something else to complain about. Twenty squats or the nearest stairs, until you're breathing hard. Then water. Then tell me if it's still as loud.",
      actions: [PANIC],
    },
    {
      text: 'Find where you feel it. Mouth, throat, hands. Watch that spot for ten slow breaths and do nothing about it. It can be as loud as it likes. It has no arms.',
      actions: [linkLesson('cravings')],
    },
  ],
  reasons: [
    {
      text: "Because a craving can't open anything. It needs your hands and a few unguarded minutes. Distance and delay take away both. I won't promise it's gone in ten, only that you'll be the one deciding.",
      actions: [linkLesson('cravings')],
    },
    {
      text: 'Because doing something beats sitting there wanting. In smokers, even a few minutes of movement cut cravings in all twelve studies of one review, Taylor 2007. None of them was about cans. It worked on mine.',
    },
  ],
  alternatives: [
    {
      text: "Then change the ground. Leave your card behind and walk five minutes away from anywhere that sells it, and five back. Can't leave? Cold tap over both wrists for a slow count of sixty.",
      actions: [PANIC],
    },
    {
      text: 'Then get a witness. Text one person: "I want an energy drink and I\'m not having it. Ask me in an hour." It\'s harder to fold with someone waiting for the report.',
    },
    {
      text: "Then stop trying to make it leave. It can come along. Eat something, start the next job on your list, and let it whine in the back seat. You don't need it gone to win. You need the can shut.",
    },
  ],
};

export const BARGAINING: TopicReplies = {
  modelActions: [PANIC],
  replies: [
    {
      mentions: /\b(coffee|tea|cola|coke)\b/i,
      text: "Here's the rule. Coffee, tea and cola aren't cans, but they're caffeine, so they get logged. An energy drink is a can whatever it's flavored like, and skipping a coffee doesn't buy you one.",
      actions: [linkLesson('substitutes')],
    },
    {
      mentions: /\b(sugar[- ]?free|zero|diet|no sugar|natural|vitamins?|healthy)\b/i,
      text: "Read the caffeine line on the label. That's the hook, and no sugar-free, natural or vitamin sticker takes it out. If it's an energy drink, it counts as a can. Get sparkling water.",
      actions: [linkLesson('sugar')],
    },
    {
      mentions: /\b(half|sips?|small one|little one)\b/i,
      unless: ['hasRoomInTarget'],
      text: 'Half counts as half, and today has no room for it. Besides, I never in my life poured away the second half. Leave it sealed. Sealed is easy.',
      actions: [PANIC],
    },
    {
      mentions: /\b(earn\w*|deserve\w*|reward|treat|birthday|celebrat\w*|been (so )?good)\b/i,
      text: 'You want to celebrate getting out of the hole with a trip to the hole. Have a reward, by all means. Spend the same money on something you can chew.',
    },
    {
      mentions: /\b(tomorrow|monday|next week|yesterday|make up)\b/i,
      text: "Days don't lend to each other. No credit from yesterday, no advance on next week. I started on Monday about forty times. Today has its own number. Stick to that one.",
    },
    {
      when: ['isNextCanOver'],
      text: "No. Here's the price tag you left off: a streak of {streak}, for one drink. If it were a good deal you wouldn't need my signature. Water, then ten minutes.",
      actions: [PANIC],
    },
    {
      when: ['isAtTarget'],
      text: 'No. {cansOfTarget} logged, and you picked that ceiling with a clear head. The one asking to move it is thirsty and has a conflict of interest. Go get water.',
      actions: [PANIC],
    },
    {
      when: ['hasZeroTarget'],
      text: "No. Your target is zero, and the beauty of zero is there's nothing to work out. No sizes, no occasions, no clever cases. Put something cold and harmless in that hand.",
      actions: [PANIC],
    },
    {
      text: "You don't need a deal. You have {cansLeft} left, and inside that it's your call. It's a ceiling, so under is better. Past it, the answer is no, whatever the story. Wait ten minutes before you decide.",
      actions: [PANIC],
    },
    {
      when: ['isOver'],
      text: "You're {overBy} over already. The day being marked doesn't make the rest free. Every can still goes through your body and your wallet. No. Stop it here.",
      actions: [PANIC],
    },
    {
      text: "No. {todayMg} logged today, and that's past the daily line of {dailyLimit}. This one isn't about the plan. Water from here on.",
    },
    {
      when: ['hasHealthFlag'],
      text: "You gave me a health reason to be careful, so I'm the last one who'll talk you into a can. Take the question of how much to your doctor. Take the next ten minutes to the timer.",
      actions: [PANIC],
    },
    {
      when: ['isWithdrawalPeak'],
      text: "It's been {lastDoseAge} since your last real dose, right when the offers get generous. One can would feel like a cure, and then the clock starts again. I paid for those first two days five times. Pay once.",
      actions: [PANIC],
    },
    {
      when: ['wasYesterdayOver'],
      text: "Yesterday went over, and I'd bet it had a good reason too. Two exceptions in a row is a policy. No deals. Ten minutes on the timer.",
      actions: [PANIC],
    },
    {
      text: 'Notice you never have to negotiate for a glass of water. When a drink needs a lawyer, you know what it is. No side deals. The plan stands. Go do the next thing.',
    },
    {
      text: '"Just this once" was my line for three years. It was always true, too. Just that once, six times a day. The plan stands as written. Walk it off.',
      actions: [PANIC],
    },
    {
      text: "Here's my counteroffer. Write that argument down word for word and read it tomorrow. If it still looks smart, change the plan properly. Nothing gets changed by someone who's thirsty.",
    },
    {
      text: "Run the test: would that reason work again tomorrow? Then it's no exception. It's the habit with a new hat on. Eat something and give it ten minutes.",
      actions: [PANIC],
    },
  ],
  reasons: [
    {
      text: "Because one can isn't what you're buying. You're buying proof that the rule bends if you ask nicely, and you'll use that proof again. A fixed line is less work than a daily trial.",
    },
    {
      text: "Because you set the plan when you were thinking, and you're appealing it while you're wanting. I take orders from the first one.",
      actions: [linkLesson('if-then')],
    },
  ],
  alternatives: [
    {
      text: 'Still haggling. Then quit talking, because the talking keeps it alive. Phone down, leave the room, and do one dull job start to finish.',
      actions: [PANIC],
    },
    {
      text: "I can't take it out of your hand. So look at the bill first: open the log, pick the drink, and read what it does to your day and your bedtime. Then close it without saving and walk away.",
      actions: [LOG],
    },
  ],
};

export const SLIPPED: TopicReplies = {
  modelActions: [LOG],
  replies: [
    {
      mentions: /\b(coffee|tea|cola|coke)\b/i,
      text: "If it was only coffee, tea or cola, that's no slip. Only energy drinks count as cans. Whichever it was, it goes in the log, because your load and your sleep count all of it.",
      actions: [LOG],
    },
    {
      mentions: /\b(yesterday|last night)\b/i,
      text: "Then it belongs to that day, and it stays there. If it isn't logged, log it with the real time. The log reaches back two days. Then name what set it off, and keep clear of that today.",
      actions: [LOG],
    },
    {
      mentions: /\b(failure|ashamed|guilty|pathetic|weak|disgusted|loser)\b/i,
      text: "You drank a drink. That's an event, and I won't have it promoted to a personality. Skip the trial and do the paperwork: make sure it's logged, get rid of what's left, drink some water.",
      actions: [LOG, linkLesson('slips')],
    },
    {
      text: "You went over. The streak of {endingStreak} ends today. {cleanDays} clean, and those are still yours. Make sure it's all logged, and the next one stays on the shelf.",
      when: ['isOver'],
      actions: [LOG],
    },
    {
      when: ['isOver'],
      text: "The log has you {overBy} over. That's the damage, and it only grows if you decide the day is ruined. It isn't ruined, it's marked. Pour out anything open and get water.",
      actions: [linkLesson('slips')],
    },
    {
      when: ['hasNoCanToday', 'isClean'],
      text: "You told me. Now tell the log, because it shows no can today. Real time, real count. I can work with a bad number and I can't work with a missing one. Then pour out whatever's left.",
      actions: [LOG],
    },
    {
      when: ['isClean', 'cans'],
      text: "I see {cansOfTarget} logged, which is inside your target. If that's all of it, the day is still clean, so don't go acting like it's lost. If there's more, log it now.",
      actions: [LOG],
    },
    {
      when: ['hasRepeatedSlips', 'isOver'],
      text: "At least three of your last seven days went over. That's a pattern, and patterns have an address. Look at when those cans happened and change that hour. If the plan is too steep, pick one you'll keep.",
      actions: [PROGRESS, PLAN],
    },
    {
      when: ['wasYesterdayOver', 'isOver'],
      text: 'Yesterday went over and so did today. The third day is where it turns back into a habit, so we win that one now. Get every can out of the house, the car and the desk before you sleep.',
    },
    {
      when: ['isFirstDay'],
      text: "First day. You've found out where one of the holes is, and it cost you no streak at all. Make sure it's logged. You don't restart on Monday. You carry on from this minute.",
      actions: [LOG],
    },
    {
      when: ['hasZeroTarget'],
      text: "It happened. The can isn't the dangerous part. The dangerous part is the next hour, when it tells you that you may as well have another. Your target is zero from this minute, same as before.",
      questionId: 'isLogged',
    },
    {
      text: '{todayMg} logged today, past the daily line of {dailyLimit}. Forget the scoreboard for now. No more caffeine of any kind today. Water, a real meal, and make sure the log is complete.',
      actions: [LOG],
    },
    {
      text: "Noted. {cleanDays} clean on the record so far, and one drink doesn't unteach you how you did that. Make sure it's logged. Then do the next hour properly.",
      actions: [LOG],
    },
    {
      text: 'All right. You said it out loud, which is more than I used to manage.',
      questionId: 'isLogged',
    },
    {
      text: 'I once went eleven days, drank one at a gas station, and announced the day was ruined. Four more by dinner. The announcement did more damage than the can. Get yours in the log and skip the announcement.',
      actions: [LOG, linkLesson('slips')],
    },
    {
      text: "Get something for the money. Where were you, what time was it, and what happened just before? Write one line: next time that happens, I do this instead. Then check it's in the log.",
      actions: [LOG, linkLesson('if-then')],
    },
    {
      text: "No speech. If any is left, it goes down the sink. If it isn't logged, log it. If there are more where it came from, they leave the building. In that order.",
      actions: [LOG],
    },
  ],
  reasons: [
    {
      text: 'Because what you tell yourself next matters more than the can. In a study of smokers, Kirchner 2012, losing confidence after a lapse brought the next one sooner. So we write it down, keep it small, and move.',
      actions: [linkLesson('slips')],
    },
    {
      text: "Because every figure I give you comes from that log. Hide a can and your load, your crash and your bedtime all turn into fiction. And a can you hide is one you'll hide again.",
    },
  ],
  alternatives: [
    {
      text: 'Then stop relying on willpower and cut the supply. Whatever cans you own go in the trash or to someone else, now. Take a different route past wherever you bought the last one.',
    },
    {
      text: 'Then shrink the job. Forget the day. Get through the next ten minutes, then the next meal. If this keeps happening, the plan is too steep, and changing it is no disgrace.',
      actions: [PANIC, PLAN],
    },
  ],
  acknowledgments: [
    { text: "Once it's in the log, we're finished with it. Next time, come to me before the can." },
    { text: "You came back and said so. That's the habit I want. Carry on." },
  ],
};

export const GIVING_UP: TopicReplies = {
  modelActions: [PLAN],
  replies: [
    {
      when: ['isWithdrawalPeak'],
      text: "It's been {lastDoseAge} since your last real dose. You're judging the whole road from the worst stretch of it. Nobody resigns during the peak. Eat, sleep, and bring it to me again in two days.",
      actions: [linkLesson('withdrawal')],
    },
    {
      when: ['isWithdrawalFading'],
      text: "It's been {lastDoseAge} since your last real dose. The usual peak is behind you. Walk out now and you've paid the whole bill and left before the food came. Finish today.",
    },
    {
      when: ['hasRepeatedSlips'],
      text: "At least three of your last seven days went over, and losing that often would wear anybody down. That's a verdict on the plan. Set one that starts from what you really drink, and win a week.",
      actions: [PLAN],
    },
    {
      when: ['isColdTurkey'],
      text: "You're on cold turkey, and there's a lot of ground between that and giving up. If the cliff is too much, take the stairs. Your logs and your streak come with you. Look at a taper before you look at a can.",
      actions: [PLAN],
    },
    {
      when: ['isTapering'],
      text: "Nobody's asking you for never again. Today's ceiling is {target}. That's the whole job. If a week goes badly, the taper waits for you. Do today and leave the rest to the calendar.",
    },
    {
      text: "You say you can't. The log says {cleanDays} clean. One of you is wrong, and the log doesn't get tired. Make no decisions until you've eaten and slept.",
      actions: [PROGRESS],
    },
    {
      when: ['isOver'],
      text: "Today went over, and now you want to burn the rest to match. That's slashing three tires because one went flat. Stop where you are. Tomorrow starts clean whether you feel like it or not.",
    },
    {
      when: ['isFirstDay'],
      text: "First day. You haven't collected enough evidence to fail yet. Something made you set this up, and it hasn't gone anywhere. Write that reason down in one line, then get to bedtime.",
    },
    {
      text: "Look at what you'd be going back to: {baseline} a day, {yearlyCost} a year, and you disliked it enough to come here. That option will keep. Give me until tomorrow.",
    },
    {
      text: "It took me five tries. The fifth didn't feel any different from the other four. I just didn't act on this exact feeling. You can hate it and still do it. Get to bedtime.",
    },
    {
      text: 'You can drop it. Tomorrow, after sleep and a meal, if you still want to. Never on a bad day and never with a craving in the room. For now, ten minutes.',
      actions: [PANIC],
    },
    {
      text: 'Every time I resigned, I was hungry, short of sleep, or both. So first things first.',
      questionId: 'hasEaten',
    },
    {
      text: '"All of it" is too big to fix. Tell me the one part that\'s beating you: the tiredness, the headache, the wanting, or the people. We\'ll go after that one.',
    },
  ],
  reasons: [
    {
      text: "Because giving up doesn't end this. It postpones it. You'd be back in a few months with the same reasons, and the first days to do all over again. I know, because I came back four times.",
    },
    {
      text: "Because low mood is on the list of things that cutting caffeine can cause. The feeling that it's pointless may be a symptom, and symptoms don't get a vote. If it hangs on or gets darker, tell a doctor.",
      actions: [linkLesson('mood')],
    },
  ],
  alternatives: [
    {
      when: ['hasSteadyTaper', 'isTapering'],
      text: "You're already on the gentlest taper I have, and it waits for you after a bad week. If it started lower than what you honestly drink, restart it from the real number in Plan. Otherwise, just finish today.",
      actions: [PLAN],
    },
    {
      unless: ['hasSteadyTaper'],
      text: 'Then make it easier instead of making it nothing. Open Plan and look at a steady taper from what you honestly drink now. Half a can less each week. Slow still gets there.',
      actions: [PLAN],
    },
    {
      text: "Then keep one thing: the log. Whatever happens this week, write it down honestly. No promises beyond that. Anyone who's still counting hasn't left.",
      actions: [LOG],
    },
  ],
};

export const SOCIAL_PRESSURE: TopicReplies = {
  replies: [
    {
      mentions: /\b(bought|gave|gift|free|leav\w+|brought)\b/i,
      text: "A free can costs you the same as a paid one. Thank them for the thought, hand it back, and tell them what to bring next time. Don't keep it for later. I know what later means.",
    },
    {
      mentions: /\b(wife|husband|partner|girlfriend|boyfriend|roommate|flatmate|housemate)\b/i,
      text: "You don't need them to agree, or to quit. You need one favor: their cans out of your sight, and no offers. Ask at a calm moment, in one sentence, today.",
      actions: [linkLesson('people')],
    },
    {
      mentions: /\b(fun of|laugh\w*|teas\w*|mock\w*)\b/i,
      text: 'Let them have the joke. Agree with it, even. "Yeah, tragic. Water, please." Teasing runs on a reaction, so don\'t supply one.',
    },
    {
      when: ['isNextCanOver'],
      text: "You have a streak of {streak}. They'll have forgotten this in five minutes, and you'd be the one looking at the zero. \"No thanks, I'm good.\" Then ask them something about themselves.",
    },
    {
      when: ['hasZeroTarget'],
      text: 'Say "I don\'t drink those anymore." Never "I\'m trying to quit." Trying is an invitation to help you fail. Say it once, flat, and change the subject.',
    },
    {
      when: ['isTapering'],
      text: 'Your taper runs on your schedule, and nobody else gets to add to it. "Not now, thanks" is the whole speech. Have your own drink in your hand when you give it.',
    },
    {
      when: ['isMinor'],
      text: "You don't owe anyone a debate. \"Nah, they mess with my sleep\" ends it. Bring your own bottle, and tell one adult you trust that you're quitting, so someone's on your side.",
    },
    {
      when: ['isOver'],
      text: 'Today went over already, and that\'s no reason to let someone else pick your next one. "I\'m done for today." Say it once and get something else in your hand.',
    },
    {
      text: '"No thanks." Stop there. Every reason you add is a handle for them to pull on. Say it out loud twice now, so it\'s ready.',
      actions: [linkLesson('people')],
    },
    {
      text: 'People offer things to an empty hand. Fill it first: water, seltzer, anything with a lid. Keep the company, keep the break, change the drink.',
    },
    {
      text: "None of them will be there when you're lying awake. They don't pay for it, so they don't get a vote. Pick the most decent one, tell them you're serious, and ask for backup.",
    },
    {
      text: "I thought everyone was watching what I drank. It took my crew three weeks to notice I'd stopped. Say no like it's boring, and it will be.",
    },
  ],
  reasons: [
    {
      text: "Because a reason starts a discussion, and you only have to lose that once. A short no gives them nothing to work on. Most of them aren't against you anyway. They just like company.",
      actions: [linkLesson('people')],
    },
  ],
  alternatives: [
    {
      text: "Then same words, same tone, as many times as it takes. No new material. If they're still at it after the third, you need the restroom. Go, and take ten minutes there.",
      actions: [PANIC],
    },
    {
      text: 'Then get the loudest one alone. "I mean it. Stop offering." People who perform for a group usually fold in private. If not, skip that break for a week.',
    },
  ],
};

export const SUBSTITUTE: TopicReplies = {
  replies: [
    {
      mentions: /coffee|espresso|latte|cold brew|☕/i,
      unless: ['hasHealthFlag', 'hasDoseNotice'],
      text: "Coffee isn't a can, so it won't break your day. It's still caffeine, so it goes in the log and counts toward your load and your sleep. Keep it small and far from bedtime. Swap one for one, never on top.",
      actions: [LOG, linkLesson('substitutes')],
    },
    {
      mentions: /coffee|espresso|latte|\btea\b|matcha|cola|coke|☕/i,
      when: ['hasHealthFlag'],
      text: "That's still caffeine, unless the label says otherwise, and you gave me a health reason to be careful. Ask your doctor how much is all right. Until then, sparkling water or something else without it.",
    },
    {
      mentions: /\b(tea|matcha|cola|coke|pepsi|soda)\b/i,
      unless: ['hasHealthFlag', 'hasDoseNotice'],
      text: "Tea and cola don't count as cans, but most carry caffeine, so log them and watch the bedtime figure. If you find you need five of them, you've only changed the packaging.",
      actions: [LOG],
    },
    {
      mentions: /\bdecaf/i,
      text: "Decaf keeps the ritual and drops nearly all the caffeine. Nearly, so log it anyway. Have it at the hour you'd have opened a can.",
      actions: [LOG],
    },
    {
      mentions: /pre-?\s?workout|\b(pills?|supplements?|vitamins?|guarana|powder)\b/i,
      text: "Turn it over and read the label. A lot of what's sold for energy is caffeine in a different coat. I don't prescribe supplements. A pharmacist can tell you what's in one. From me you get food, water and sleep.",
      actions: [linkLesson('dose')],
    },
    {
      mentions: /\b(foods?|eat|snacks?)\b/i,
      text: 'Something you have to chew: nuts, eggs, an apple, a sandwich. Skip the candy. In a review of the trials, Mantantzis 2019, sugar left people more tired within the hour. Pack it before you need it.',
      actions: [linkLesson('sugar')],
    },
    {
      text: 'Nothing with caffeine. {todayMg} logged today, past the daily line of {dailyLimit}, and coffee or cola would only add to it. Ice water or seltzer, and something to eat.',
    },
    {
      text: "You've had {otherMg} from other drinks today. It doesn't count as cans, but your body doesn't read labels. Make the next one caffeine-free: seltzer if you miss the fizz, mint tea if you want it hot.",
    },
    {
      when: ['isNearBedtime'],
      text: 'Your bedtime is {bedtime}, so nothing with caffeine, and that includes cola and ordinary tea. Mint tea, milk or cold water. Pour it now.',
    },
    {
      text: "You were paying {price} a can. That's your budget for a replacement you actually like. Buy three kinds of sparkling water, hold a tasting, and stock the winner where the cans used to live.",
    },
    {
      text: 'Work out which part you miss. The cold and the fizz: sparkling water from a can. The sharpness: add lemon. The break: take it anyway. Buy it today, before you need it.',
      actions: [linkLesson('substitutes')],
    },
    {
      text: 'Mine was seltzer, so cold it hurt, in a can so I still got the crack of the tab. It felt like a joke for a week and then it was just my drink. Get some in the fridge.',
    },
    {
      text: "Nothing will feel the same, and anything that does is the same. You're filling a hand and a habit. Big bottle, lots of ice, a squeeze of lime, always within reach. Fill it now.",
    },
    {
      text: 'The best replacement is whichever one is closer than the can. Put it in the three places you used to drink, cold if you can manage it. Start with the one nearest you.',
    },
  ],
  reasons: [
    {
      text: 'Because the habit is two things: a drug and a routine. The plan handles the drug. Leave the routine empty and it keeps calling for the old filling, so we give it a harmless one.',
      actions: [linkLesson('substitutes')],
    },
  ],
  alternatives: [
    {
      text: 'Then go the other way. Skip the imitation and pick something nothing like it: hot mint tea, cold milk, strong gum. A bad copy only reminds you of the original.',
    },
    {
      text: 'Then maybe it was never the drink. Maybe it was the walk to get it and the five minutes alone. Take exactly that trip at the usual time, and come back with nothing.',
    },
  ],
};
