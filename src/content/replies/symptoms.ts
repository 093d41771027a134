import { BEDTIME_FIGURES } from './caffeineQuestions';
import { HELP, linkLesson, PANIC, PLAN, type TopicReplies } from './reply';

export const HEADACHE: TopicReplies = {
  replies: [
    {
      mentions:
        /ibuprofen|advil|nurofen|tylenol|paracetamol|acetaminophen|aspirin|excedrin|panadol|pain ?killer/i,
      text: "I don't hand out medicine or doses. That's for the label and a pharmacist. One warning: some headache tablets have caffeine in them, Excedrin and Panadol Extra included. Read the box first. Meanwhile, water, food, low light.",
      actions: [linkLesson('headache')],
    },
    {
      mentions: /migraine/i,
      text: 'If you get real migraines, talk to your doctor about how you cut down. A sudden stop set off attacks in a small trial, Alstadhaug 2020. For now: dark, quiet, water. If this one is sudden, severe or unlike your usual, get medical help.',
      actions: [HELP],
    },
    {
      when: ['isPregnant', 'hasHealthFlag'],
      text: "If you're pregnant or breastfeeding, I won't write a headache off as withdrawal. Call your doctor or midwife, and ask before you take anything. If it's sudden or severe, get medical help now.",
      actions: [HELP],
    },
    {
      when: ['isWithdrawalPeak'],
      text: "It's been {lastDoseAge} since your last real dose. This is about when it peaks. Mine felt like a vise, and it let go. Water, food, dark room. Check the label on any painkiller: some hide caffeine.",
      actions: [linkLesson('headache')],
    },
    {
      when: ['isWithdrawalOnset'],
      text: "It's been {lastDoseAge} since your last real dose, which is when withdrawal tends to knock. It may get louder before it leaves. Eat now, fill a bottle, and cancel whatever you can for the next day.",
    },
    {
      when: ['isWithdrawalFading'],
      text: "It's been {lastDoseAge} since your last real dose. The usual peak is behind you, and a withdrawal headache is normally gone within a week. Water, a meal, screen down. If yours is getting worse or outstays that, see a doctor.",
    },
    {
      when: ['hasActiveLoad'],
      text: "You have {load} in you, so don't assume your head is asking for more. Try the dull suspects: water, food, ten minutes off the screen. If it's sudden or severe, get medical help.",
    },
    {
      when: ['isPastWithdrawal'],
      text: "By your log, the withdrawal window is behind you, so I wouldn't blame caffeine for this one, or treat it with any. Water, food, rest. If it keeps coming back, see a doctor.",
    },
    {
      when: ['isTapering'],
      text: "Stepping down a taper can do that. So can a skipped meal or six hours of screen. Don't treat it with an extra can. Big glass of water, something to eat, ten minutes with your eyes shut.",
    },
    {
      text: "About half of people who stop get the headache. Before we blame it all on that, let's rule out the stupid cause.",
      questionId: 'hasEaten',
    },
    {
      text: "Mine started behind the eyes and tightened. What got me through was dull: water, real food, a cold cloth, lights down. Do all four. If it's sudden or the worst you've had, that's different. Get medical help.",
    },
    {
      text: "If it's withdrawal, a can would shift it, and book you the same headache for later. That's the whole trap. Drop your shoulders, unclench your jaw, dim the screen, and drink a full glass.",
    },
    {
      text: 'This is no day for heroics. Do the minimum, somewhere dim, with water next to you. If you reach for a painkiller, follow the label and check it for caffeine.',
      actions: [linkLesson('headache')],
    },
  ],
  reasons: [
    {
      text: "A body that's used to daily caffeine can complain when it gets less. Headache hit about half of people who stopped, in Juliano and Griffiths 2004. Water and food don't cure that. They keep you from stacking a second headache on top.",
      actions: [linkLesson('headache')],
    },
    {
      text: "Because if it's withdrawal, time is what ends it, and caffeine restarts the clock. I can't examine you, so anything sudden, severe or strange goes to a doctor and not to me.",
    },
  ],
  alternatives: [
    {
      text: "Then lie down in the dark with something cold on your forehead for twenty minutes. Ask a pharmacist about a painkiller with no caffeine in it. If it's severe or getting worse fast, get medical help.",
      actions: [HELP],
    },
    {
      text: "Then it's past what I can do from a phone. If it keeps you from working or sleeping, call a doctor, and ask whether you should be coming down more slowly. Pain earns no medals here.",
      actions: [HELP, PLAN],
    },
  ],
};

export const TIRED: TopicReplies = {
  replies: [
    {
      mentions: /\bnap\b/i,
      when: ['isFarFromBedtime'],
      text: "Take the nap, if you're somewhere safe to. Twenty minutes, alarm set, then straight up and into the light. It's the only pick-me-up I know that pays the debt instead of moving it.",
    },
    {
      mentions: /\b(forklift|machine\w*|ladder|crane|saw|scaffold\w*)\b/i,
      text: "Sleepy and machinery don't mix, and neither do sleepy and heights. If that's your situation, stop and tell whoever's in charge. A can doesn't make it safe. Rest first, job second.",
      actions: [linkLesson('driving')],
    },
    {
      when: ['sleepsByDay', 'isLateNight', 'isFarFromBedtime'],
      text: "These are the hardest hours of a night on your feet, and your bedtime is {bedtime}. A can now comes to bed with you. Brightest room you can find, cold water, small snack, keep moving. If you're sleepy at the end, don't drive.",
    },
    {
      when: ['isWithdrawalPeak'],
      text: "It's been {lastDoseAge} since your last real dose. Tiredness is on the list and this is the peak, so don't mistake it for the real you. Do the day at half speed. Light, water, food, and no driving while you're sleepy.",
    },
    {
      when: ['isNearBedtime'],
      text: 'Your bedtime is {bedtime}. Tired at this hour is the equipment working. I spent years paying to switch that signal off. Wrap up what you must and go to bed early.',
    },
    {
      when: ['isInSleepWindow'],
      text: "By your own schedule you'd be asleep right now. Of course you're tired. If you can go to bed, go. If you can't, bright light, cold water, and stay away from the wheel.",
    },
    {
      when: ['isJustAwake'],
      text: "You're not long past your usual wake-up. Don't review the day from its first hour. I gave the can credit for years for what getting up did by itself. Bright light, water, breakfast, then judge.",
    },
    {
      when: ['hasActiveLoad'],
      text: "You have {load} in you and you're still tired. Think about what that says for the next can. You're short of rest, and they don't sell it cold. Ten minutes on your feet, then get to bed on time.",
    },
    {
      when: ['isCrashRecent'],
      text: 'Your crash came around {pastCrashTime}. This may be the last dose sending its bill. Pay it with another and you get another bill. Stand up, get into the light, and walk for five minutes.',
      actions: [linkLesson('the-loan')],
    },
    {
      when: ['isWithdrawalFading'],
      text: "It's been {lastDoseAge} since your last real dose. The usual peak is behind you, though the drag can run to nine days. Mine lifted so slowly I missed it happening. Short walk now, full sleep next.",
    },
    {
      when: ['isShortSleeper'],
      text: 'You told me you sleep {sleepHours}. No drink fixes that. It only hid it. Get through the next stretch on light, water and movement, then go to bed an hour early.',
      actions: [linkLesson('sleep')],
    },
    {
      text: "Tired is real, and I won't tell you it isn't. Let's find out which kind.",
      questionId: 'hasSlept',
    },
    {
      text: "Caffeine never gave you energy. It taped over the fuel gauge, and now you can see the needle. Stand up, cold water on your face, five minutes' walk. If you're sleepy, no driving.",
      actions: [linkLesson('the-loan')],
    },
    {
      text: "You're allowed to be tired. It isn't an emergency and it doesn't need a purchase. Pick the one thing that has to get done, do it standing up, and let the rest be mediocre.",
    },
    {
      text: "The cans used to stand in for my meals, and I didn't notice until they were gone.",
      questionId: 'hasEaten',
    },
    {
      text: "The chair is making it worse. Get up, find the brightest spot around, and move for five minutes. You won't feel wonderful. You'll feel a notch better, and a notch is enough.",
    },
  ],
  reasons: [
    {
      text: "Your body builds up a sleep signal called adenosine while you're awake. Caffeine blocks you from hearing it. It doesn't replace the sleep. With less caffeine you hear the signal at full volume, and only rest answers it.",
      actions: [linkLesson('the-loan')],
    },
    {
      text: "Because the lift may be smaller than you remember. Rogers 2014 argues that in daily users, caffeine only brings you back to where non-users already are. That's disputed. It described me exactly.",
    },
  ],
  alternatives: [
    {
      text: "Then you need the real thing. Twenty minutes with your eyes shut and an alarm set, anywhere safe. If that's impossible, switch to work you can do on your feet. No driving and no machinery while you're like this.",
    },
    {
      text: "Then quit fighting it and lower the bar. Cancel one thing, eat, and get to bed as early as life allows. If you're still this flat after two weeks of decent sleep, see a doctor. It may not be caffeine.",
    },
  ],
};

export const CANT_SLEEP: TopicReplies = {
  figures: BEDTIME_FIGURES,
  replies: [
    {
      mentions: /melatonin|magnesium|sleeping (pill|tablet)|sleep aid/i,
      text: "I don't advise on pills or supplements. Ask a pharmacist. What I have is free: dark room, cool air, phone out of reach, same wake-up time every day.",
    },
    {
      when: ['sleepsByDay', 'isInSleepWindow'],
      text: "You're trying to sleep while the world is up, so fake the night. Cover the window, plug your ears, cool the room, silence the phone. Lying still in the dark beats scrolling.",
    },
    {
      when: ['isInSleepWindow', 'hasActiveLoad'],
      text: "That may well be what's keeping you up, and only time clears it. So stop trying. Get out of bed, sit somewhere dim with something dull, and go back when your eyes drop.",
    },
    {
      when: ['isInSleepWindow', 'hasNoLoad'],
      text: "So I can't blame the can for this one. Turn the clock to the wall and stop doing the math on how much sleep is left. Long breaths out. And I'm a screen, so put me down.",
    },
    {
      when: ['isInSleepWindow'],
      text: "One bad sleep is survivable. The real danger is the extra can you'll want to fix it with. Decide now that you get up at the usual time and stick to the plan. Phone face down.",
    },
    {
      when: ['isBedtimeHigh'],
      unless: ['isInSleepWindow'],
      text: "You can't get that out any faster, but you can stop adding to it. No more caffeine of any kind before bed. Next time, finish earlier.",
      actions: [linkLesson('sleep')],
    },
    {
      when: ['isNearBedtime'],
      text: "Start landing now. Lights low, room cool, tomorrow's worries on a piece of paper, and the phone charging where you can't reach it.",
    },
    {
      when: ['drinksOtherCaffeine'],
      text: "Your log has caffeine from other drinks too. Sleep doesn't care that it came in a cup. Move the last one to the first half of your waking day.",
    },
    {
      when: ['sleepsByDay'],
      text: 'Sleeping by day is hard enough without help from a can. Keep caffeine out of the back half of your shift, and make the bedroom properly dark. Tape foil to the window if you have to.',
    },
    {
      text: 'I quit and still slept badly, because I still went to bed with a phone in my face. Charge it across the room, and get up at the same time no matter how it went.',
    },
    {
      text: "You can't force sleep. I tried giving it orders. When you've been lying there long enough to get annoyed, get up, sit somewhere dim, and go back when you're heavy.",
    },
    {
      text: "If it's your head that won't shut up, give it a clerk. Write down everything it's chewing on, one line each, and close the notebook. It'll all be there when you get up.",
    },
  ],
  reasons: [
    {
      text: "Caffeine leaves slowly. With your half-life of {halfLife}, half a dose is still there after that long. Across the studies in Gardiner 2023, it cut sleep by about three quarters of an hour. It isn't the only thief, but it's the one I can count.",
      actions: [linkLesson('sleep')],
    },
  ],
  alternatives: [
    {
      text: "Then drop sleep as the goal and settle for rest. Lie in the dark, tighten your feet for five seconds, let go, and work up to your jaw. If you're short of sleep when you get up, don't drive drowsy.",
    },
    {
      text: 'Then write this one off and protect the next. Up at the usual time, into bright light, no long nap. If it goes on for weeks, take it to a doctor. Not every sleep problem comes in a can.',
    },
  ],
  acknowledgments: [
    { text: "Good. When it's time to sleep, the phone goes out of reach, and that includes me." },
    { text: "Dark, cool and boring. Report back after you've slept." },
  ],
};

export const MOOD: TopicReplies = {
  replies: [
    {
      mentions: /anxi|panick|nervous|on edge|uneasy|wound up/i,
      when: ['hasActiveLoad'],
      text: 'You have {load} in you, and caffeine can make anxiety worse. So no more for now. Feet flat, breathe in for four and out for six, ten times. If this keeps happening, tell a doctor.',
    },
    {
      mentions: /anxi|panick|nervous|on edge|uneasy|wound up/i,
      text: 'A can is the wrong tool for that. Caffeine can make anxiety worse. Feet on the floor, breathe out longer than you breathe in, and name five things you can see. If it keeps coming back, tell a doctor.',
    },
    {
      mentions: /\b(sad|low|down|cry\w*|lonely|depress\w*|empty|flat)\b/i,
      text: "Low mood can come with cutting caffeine, and it's convincing while it's here. Draw no conclusions about your life today. Eat, get outside, and message one person. If it stays or gets darker, talk to a doctor.",
      actions: [linkLesson('mood')],
    },
    {
      mentions: /\b(snapp\w*|yell\w*|shout\w*|head off)\b/i,
      text: 'If someone caught the edge of it, go fix that. "I\'m cutting out energy drinks, I was short with you, sorry." It\'s a reason, never a license. Next time, leave the room first.',
    },
    {
      when: ['isWithdrawalPeak'],
      text: "It's been {lastDoseAge} since your last real dose. Irritable and low are both on the list, and this is the peak. No big decisions and no long messages today. Eat something and take a walk.",
      actions: [linkLesson('mood')],
    },
    {
      when: ['isWithdrawalFading'],
      text: "It's been {lastDoseAge} since your last real dose, still inside the window where mood can take a hit. Don't mistake it for your character. Get outside for ten minutes, and warn whoever you'll see next.",
    },
    {
      when: ['isPastWithdrawal'],
      text: "By your log, the withdrawal window is behind you, so I won't wave this away as caffeine. Tell someone you trust what's going on, today. If it's been weeks, tell a doctor.",
    },
    {
      when: ['isNearBedtime'],
      text: 'Your bedtime is {bedtime}, and nothing ever looked better to me at the end of a long day. Solve nothing now. Write it down in one line and go to bed.',
    },
    {
      when: ['isOver'],
      text: "Today went over, and if you're sore about that, the sentence has been served. Another can won't improve the mood. Water, food, ten minutes outside.",
    },
    {
      text: "On my third day I swore at a drawer, then decided I'd always been a miserable man. I was wrong about the second part. Don't trust today's reviews. Ten minutes outside, alone.",
      actions: [linkLesson('mood')],
    },
    {
      text: "Feel as foul as you like. Just don't send it, say it or drink on it. One check first.",
      questionId: 'hasEaten',
    },
    {
      text: "A can wouldn't fix what's bothering you. You'd have the same problem, faster. Walk around the block, slow breaths out, and answer nobody until you're back.",
    },
    {
      text: "Tell one person near you: \"I'm cutting caffeine and I'm not at my best.\" It takes five seconds and saves three apologies. Then take one thing off today's list.",
    },
  ],
  reasons: [
    {
      text: "Irritability and low mood are recognized withdrawal symptoms, in Juliano and Griffiths 2004. I can't tell from here whether that's your cause. Either way, a pause costs nothing, and what you say in this state can cost plenty.",
      actions: [linkLesson('mood')],
    },
  ],
  alternatives: [
    {
      text: "Then get a human voice. Call someone who likes you and talk about anything for five minutes. I'm words on a screen, and some jobs need a person.",
    },
    {
      text: "Then stop trying to fix it and just get it to bedtime. Shower, food, something easy to watch. If it's too heavy to carry, or it won't lift, get help. That's an order I mean.",
      actions: [HELP],
    },
  ],
};

export const FOCUS: TopicReplies = {
  replies: [
    {
      mentions: /\b(exams?|finals|study\w*|revis\w*|essay|thesis|homework)\b/i,
      text: "Stop rereading. Fog slides right over that. Shut the book and write what you know, badly, for fifteen minutes. Then five on your feet. And don't trade your sleep for it. You need that head tomorrow.",
      actions: [linkLesson('focus')],
    },
    {
      mentions: /\b(meetings?|presentation|interview)\b/i,
      text: "Don't ask a foggy head to remember things. Write your three points on paper, take notes by hand, and bring cold water. You sound slower to yourself than you do to them.",
    },
    {
      when: ['isWithdrawalPeak'],
      text: "It's been {lastDoseAge} since your last real dose. Fog is on the list and this is the peak. It says nothing about how smart you are. Do the dumb jobs today and move the hard one back two days.",
    },
    {
      when: ['isWithdrawalFading'],
      text: "It's been {lastDoseAge} since your last real dose. The usual peak is behind you, but it's too early to judge what your head can do. One task, fifteen minutes, phone in another room.",
    },
    {
      when: ['hasActiveLoad'],
      text: "You have {load} in you. If caffeine were focus, you'd have it by now. Close everything but one thing, write its next step on paper, and do only that.",
    },
    {
      when: ['isInSleepWindow'],
      text: "By your own schedule you'd be asleep right now. That's your focus problem. Write down where you stopped and what comes next, and go to bed as soon as you're able.",
    },
    {
      when: ['isNearBedtime'],
      text: 'Your bedtime is {bedtime}. A can now buys a poor hour and wrecks a good one tomorrow. Give it twenty honest minutes on the one part that matters, then stop.',
    },
    {
      when: ['isPastWithdrawal'],
      text: 'By your log, the withdrawal window is behind you, so look at the ordinary suspects.',
      questionId: 'hasSlept',
    },
    {
      text: "I once read a paragraph six times and decided I couldn't do my job without a can. I still have the job. Make the task stupidly small: one sentence, one line, one email. Do that one.",
      actions: [linkLesson('focus')],
    },
    {
      text: 'Fifteen minutes on a timer, one task, phone out of reach. Then stand up for two. Slow work counts. Start the first block now.',
    },
    {
      text: 'The can was also your starting gun. Crack, sip, begin. You need a new one. Fill a glass with ice water, put it where the can went, and start on the first sip.',
    },
    {
      text: "Quit waiting to feel sharp. Do the bad version now and fix it later. Write the next three steps on paper so your head doesn't have to hold them.",
    },
  ],
  reasons: [
    {
      text: "Poor concentration is a listed withdrawal symptom, and short sleep does no favors either. A foggy head can still do one small thing. It can't choose between twelve. So we do the choosing on paper. That's my method, not a study.",
      actions: [linkLesson('focus')],
    },
  ],
  alternatives: [
    {
      text: 'Then leave it for ten minutes, properly. Walk, no phone. Come back to a different seat and explain the task out loud, as if to a new hire. Start wherever you got stuck explaining.',
    },
    {
      text: "Then this hour isn't for thinking. Spend it on filing, tidying and easy replies, and put the hard thing first after your next sleep. If a deadline's at risk, tell them now.",
      actions: [PANIC],
    },
  ],
};

export const DRIVING: TopicReplies = {
  replies: [
    {
      mentions:
        /rumble|drift|swerv|nodd|fell asleep|falling asleep|dozed|dozing|micro-?sleep|eyes (keep|are) (clos|shut)/i,
      text: "Pull over at the first safe place. Now, and phone down until you're parked. That is sleep taking the wheel, and no can or willpower makes it safe. Sleep, or get someone else to drive. The streak doesn't matter here.",
    },
    {
      when: ['isWithdrawalPeak'],
      text: "If you're sleepy, don't drive, and if you're moving, pull over. It's been {lastDoseAge} since your last real dose, and drowsiness can peak about now. Get a ride, delay the trip, or sleep first. That outranks any streak.",
      actions: [linkLesson('driving')],
    },
    {
      when: ['hasActiveLoad'],
      text: "If you're sleepy, don't drive, and if you're moving, pull over. You have {load} in you already. Sleepy on top of that means you need sleep, and more won't make you safe. Park and shut your eyes. Late is fixable.",
    },
    {
      when: ['sleepsByDay'],
      text: "If you're sleepy, don't drive. The trip home after a night awake is the one I'd worry about. Sleep in the parked car first, or get a ride and fetch it later. Getting home outranks any streak.",
      actions: [linkLesson('driving')],
    },
    {
      when: ['isInSleepWindow'],
      text: "If you're sleepy, don't drive, and if you're moving, pull over. By your own schedule you'd be asleep right now, and your body knows it. Sleep first or hand over the keys.",
    },
    {
      text: "If you're sleepy, don't drive. I'd throw away your streak of {streak} without blinking to get you home, but a can doesn't replace sleep. Park, nap, or call someone.",
    },
    {
      text: 'Sleepy means parked. That comes before the plan, the streak and the schedule.',
      questionId: 'isDriving',
    },
    {
      text: "If you're sleepy, don't drive. This is the one place I never say push through. I once got home and couldn't remember the last three exits. Nap, get a ride, or be late.",
      actions: [linkLesson('driving')],
    },
    {
      text: "Heavy eyelids, yawning, missed signs, a wandering lane: any one of those and you pull over. Loud music and an open window aren't rest. If you haven't left yet, plan the stops now and tell someone you may be late.",
    },
    {
      text: "If you're sleepy, don't drive. If you're properly awake, eat first, take water, stop every couple of hours, and pay at the pump. The moment that changes, park. No streak is worth a ditch.",
    },
  ],
  reasons: [
    {
      text: "Because you don't get to choose the moment you fall asleep, and cutting caffeine can make you drowsier than you expect. Everything else in this app can be fixed tomorrow. That can't. Sleepy means parked.",
      actions: [linkLesson('driving')],
    },
  ],
  alternatives: [
    {
      text: "If you're still sleepy, don't drive. Call someone, get a cab, or tell the boss you're not safe to go on. No deadline changes that, and caffeine can't stand in for sleep. Tell me when you're parked or home, and we'll deal with the rest.",
    },
    {
      text: "I have no trick that makes a sleepy driver safe, and nobody else has one. Stop somewhere safe, make the call that says you'll be late, and sleep. Anything else waits until you tell me you're parked or home.",
    },
  ],
  acknowledgments: [
    {
      text: "Phone away before the wheels turn. If you're sleepy, don't drive. I'll be here when you've arrived.",
    },
    { text: "Get there alive, and we'll talk about cans after. First heavy blink, you pull over." },
  ],
};
