import type { Lesson } from './lesson';

export const FIRST_DAYS_LESSONS: readonly Lesson[] = [
  {
    id: 'withdrawal',
    title: "What's coming",
    summary: 'What withdrawal feels like, when it peaks and when it ends.',
    paragraphs: [
      "The first time I quit, nobody told me what was coming. By the second afternoon I was sure I had the flu. I bought a can, the flu vanished, and I learned exactly the wrong lesson. You get the briefing I didn't.",
      'After a full stop, symptoms typically start 12 to 24 hours from your last caffeine. They peak somewhere between hour 20 and hour 51. The whole thing usually runs two to nine days. Those are windows, not appointments.',
      "About half of people get the headache. You may also get tiredness, drowsiness, fog, a short temper and a low mood. Some feel sick and achy. For about one in eight, it's bad enough to cause real distress or get in the way of the day. It can happen on as little as 100 mg a day, and more caffeine generally means a rougher exit.",
      "Tapering? Those hours describe a full stop, so don't lay them over a small step down. Learn the symptoms anyway, so you know one when it shows up.",
      "Withdrawal itself is unpleasant, not dangerous. Three things need more care. If you're drowsy, you don't drive. If you take medication, ask your prescriber before a sudden stop. And chest pain, trouble breathing or collapse is never something to wait out. Call your emergency number.",
      'The can will offer to fix how you feel. Remember who caused it.',
    ],
    order:
      'Look at the next three days. Move or cancel one demanding thing, and tell one person why.',
    sources: ['Juliano and Griffiths, 2004', 'US Food and Drug Administration'],
  },
  {
    id: 'the-loan',
    title: "It's a loan",
    summary: 'Why the lift shrinks, and where the crash comes from.',
    paragraphs: [
      'The word on the can is energy. What the caffeine sells you is a delay.',
      "Your brain uses a chemical called adenosine as a sleep signal. Caffeine blocks the receptors that pick it up. You are exactly as short on rest as you were a minute ago. You've put tape over the fuel gauge.",
      "Then your body clears the caffeine, about half of it every five hours for an average adult. The tape peels and the signal gets through. That's what I call the crash. This app marks the moment your load falls to half its peak. It's an estimate from arithmetic, not a reading from your head.",
      "Keep borrowing and the terms get worse. Your body adjusts, and the same dose does less. That's tolerance. In a study of twelve people it was partial after a week at 400 mg a day, so I won't tell you caffeine stops working altogether.",
      "But here's the finding that got under my skin. Some research suggests that caffeine brings daily users up only to the alertness that non-users already have. Not above it. Scientists still dispute that. I can tell you that my first can ever felt like a rocket, and years later it took two before I could answer an email.",
      'I thought I was buying an edge. Meanwhile the man at the next desk drank water and kept up just fine. I was paying six times a day to draw level with him.',
    ],
    order:
      "Write two lines: what your first can ever did for you, and what your last one did. Keep them where you'll see them.",
    sources: ['Reichert, 2022', 'Institute of Medicine, 2001', 'Watson, 2002', 'Rogers, 2014'],
  },
  {
    id: 'cravings',
    title: 'A craving is not an order',
    summary: "You don't have to make it stop. You have to not obey it.",
    paragraphs: [
      'Mine always spoke in a reasonable voice. Long day. Big afternoon. Start properly on Monday. I lost every debate I ever had with it, so I stopped attending.',
      "You'll hear that a craving lasts three minutes. That's expert opinion about cigarettes. I know of no measured figure for caffeine, and I won't promise yours is gone in ten. The Panic clock gives you ten minutes in which the decision is already made.",
      "Here's what matters more than the length. In one study, smokers were taught to notice an urge and watch it without fighting it or acting on it. Their urges got no weaker. They smoked fewer cigarettes that week anyway. In a trial of about 2,400 smokers, an app that taught accepting urges gave roughly one and a half times the odds of quitting, compared with another app.",
      "That's tobacco, not energy drinks. But look at what it shows. People did better while they still wanted it. You've been waiting to stop wanting the can before you stop drinking it, and that's backward.",
      "So here's the drill. Name it: this is a craving. Get distance: out of the aisle, away from the fridge. Give your hands a job. If it's still there when the clock runs out, run the clock again. It can make all the noise it likes. It has no arms. It needs yours to open anything.",
    ],
    order:
      "Decide now where you'll go when the next one hits. Pick a spot with no cans, and find the Panic button before you need it.",
    sources: ['Bowen and Marlatt, 2009', 'Bricker, 2020'],
  },
  {
    id: 'headache',
    title: 'The headache',
    summary: 'What it is, how long it stays, and the trap in the medicine cabinet.',
    paragraphs: [
      "Mine started behind the eyes and tightened like a vise. The pain wasn't the hard part. The hard part was knowing that the store on the corner sold an off switch.",
      'About half of people who stop caffeine get this headache. Specialists have a definition for it. It follows more than two weeks at over 200 mg a day, starts within 24 hours of the last dose, and is gone within seven days off caffeine. Read that last part again. The ending is written into the definition.',
      "Break your plan to kill it and you haven't canceled anything. You've rescheduled. I sat through the same first two days four times that way.",
      "What I did the fifth time was dull. Water, real food, a dark room, early to bed. I don't call that a cure. It kept me from piling thirst and hunger on top.",
      "Now the trap. Some painkillers contain caffeine. Excedrin Extra Strength, Excedrin Migraine and Panadol Extra each carry 65 mg in a single tablet. Read the active ingredients, and ask a pharmacist what suits you. I don't hand out doses.",
      'If you get migraines, talk to your doctor before a sudden stop. In one very small trial, stopping abruptly set off severe attacks in seven of nine people with migraine.',
      "And don't blame everything on the quit. A sudden, severe headache means your emergency number. One that keeps getting worse or outlasts a week means a doctor.",
    ],
    order: 'Read the label of every painkiller you own. Mark the ones that contain caffeine.',
    sources: [
      'Juliano and Griffiths, 2004',
      'International Classification of Headache Disorders, 3rd edition',
      'Alstadhaug, 2020',
    ],
  },
  {
    id: 'driving',
    title: 'Sleepy means parked',
    summary: 'The one place where you never push through.',
    paragraphs: [
      "Most of what I tell you comes down to this: it's uncomfortable, do it anyway. Here is the exception. You do not tough out sleepiness at the wheel. Same for a forklift, a ladder or anything with a blade.",
      "Drowsiness, tiredness and poor concentration are all established symptoms of caffeine withdrawal. After a full stop, symptoms tend to peak between 20 and 51 hours. Have your last caffeine on Sunday morning and that window can cover Monday's commute both ways, and Tuesday's drive in. I have no accident figures for quitters. I don't need any to give you this order.",
      "I kept a can in the cup holder for years and called it safety equipment. What it really did was let me plan trips I was too tired to make. One night I got home and couldn't remember the last three exits. There were two empties on the seat. Caffeine blocks a sleep signal. It doesn't do the sleeping for you.",
      "So decide before you pick up the keys. Heavy eyes in the driveway means a ride, a bus or a phone call to say you'll be late. If it comes on while you're moving, pull over at the first safe place. Sleep, or get someone else to drive.",
      "If driving is your job, put your hardest days on your days off. If the sleepiness doesn't lift, see a doctor. No streak and no shift outranks getting home.",
    ],
    order: 'Name your backup ride today. Save the number or the bus route in your phone.',
    sources: ['Juliano and Griffiths, 2004', 'Reichert, 2022'],
  },
  {
    id: 'taper',
    title: 'Stairs or cliff',
    summary: 'What the evidence says about tapering and cold turkey, and how each one fails.',
    paragraphs: [
      'People want me to say cold turkey is for the tough and tapering is for the soft. No. I know of no trial that has put the two head to head for caffeine.',
      "Here's what has been tested. Sixty-seven heavy users, averaging 666 mg a day, joined a trial of one counseling session, a booklet, a diary and a five-week taper. Intake fell by about three quarters, with no significant rebound a year later. A second trial used only a manual and a six-week taper. Intake fell there too and was still down at 20 weeks. Neither tested this app. The FDA also advises cutting down gradually.",
      'Cold turkey buys you a simple rule and charges for it up front. It fails when you mistake the worst day for the rest of your life.',
      "A taper spreads the work out. It fails by bookkeeping: a bigger can that still counts as one, a half that goes unlogged, tomorrow's number borrowed today. Your target is a ceiling. Nobody is asking you to reach it, and nothing rolls over.",
      'In this app, three days over target in one week holds your step for another week. The steps stop at half a can. Then you cut the tail: pick a date within two weeks and go to zero.',
      'Either way, change plans on evidence. If your log shows the same failure again and again, switch. Do it on a calm morning, never in front of a fridge.',
    ],
    order:
      "Open Plan and read today's target. Then write down the one way you're most likely to cheat it.",
    sources: ['Evatt, 2016', 'Sweeney, 2019', 'US Food and Drug Administration'],
  },
  {
    id: 'slips',
    title: 'After a slip',
    summary: 'One can costs a streak. The story you tell about it can cost the quit.',
    paragraphs: [
      'I once went eleven days, drank one can at a gas station, and said the most expensive sentence I know: "Well, today\'s ruined." I had four more by dinner. The first can was a slip. The other four were that sentence.',
      'Researchers followed 203 smokers through about a thousand lapses. Guilt after the first one didn\'t predict who relapsed. What brought the next lapse sooner was a drop in confidence. So feeling terrible earns you nothing. The thought to watch is "I can\'t do this."',
      "The counter can work against you too. Across seven studies, showing people a broken streak made them less likely to keep going, more so when they blamed themselves. I'm telling you because this app shows you a streak, and if you go over, it will read zero. That zero counts days in a row. It doesn't take back one can you left on the shelf.",
      'In a study of people building new habits, a single miss barely mattered. None of this research was about energy drinks, but it matches what I lived.',
      "Here's the procedure. Stop where you are and pour out what's left. Log it, the true amount. Write down where you were and what happened just before. Change one thing about that setup. Then you're back on the plan, that same hour. No waiting for Monday, and no punishment.",
      "This is a fire drill. Knowing it doesn't give you permission to start one.",
    ],
    order:
      'Write this down and finish it: "If I slip, I log it, and the very next thing I do is..."',
    sources: ['Kirchner, 2012', 'Silverman and Barasch, 2023', 'Lally, 2010'],
  },
];
