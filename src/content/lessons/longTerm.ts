import type { Lesson } from './lesson';

export const LONG_TERM_LESSONS: readonly Lesson[] = [
  {
    id: 'people',
    title: 'Other people',
    summary: 'What to say when somebody holds one out.',
    paragraphs: [
      "The most dangerous can I ever faced was free. A friend set it on my desk, my flavor, still cold. He was being kind. I drank it to be polite, and he didn't even stay to watch.",
      "You trained these people. For years you were the one who always wanted one. They'll keep acting on that until you give them new information.",
      'So get a line, and keep it short. "No thanks, I\'m quitting those." Then change the subject. Don\'t say "I shouldn\'t," which asks to be talked into it. Don\'t give reasons, because every reason is a handle somebody can grab. If they push, say the same words again in the same tone. Boring wins.',
      "If it's already in your hand, give it back. Don't put it in a drawer for a guest. You know who the guest is. And if you're tapering, a gift counts like any other can.",
      'Settling on a response in advance had a small benefit in studies of drinking and smoking. The wording here is just what worked for me.',
      "Then pick one ally, and pick carefully. You don't want somebody to yell at you. In a small study of drinkers, the more a counselor confronted them, the more they drank a year later. That's a link, not proof, but it's why I go after the can and the excuse and leave you standing. Find someone who will ask how it went and wait for the true answer.",
      'Last thing: no preaching. Their can is their business.',
    ],
    order:
      'Message the person most likely to hand you one: "I\'m quitting energy drinks. Don\'t get me any, even if I ask."',
    sources: ['Malaguti, 2020', 'Miller, 1993'],
  },
  {
    id: 'money',
    title: 'The bill',
    summary: 'Small change, multiplied by every day of the year.',
    paragraphs: [
      "If a man had come to my door and asked for 5,475 dollars a year to keep me feeling roughly normal, I'd have shut it on his foot. So he asked for two-fifty, six times a day, and I thanked him.",
      'Run yours, in your own currency. Cans a day, times the price, times 365. At 2.50 a can, two a day is 1,825 a year. Four is 3,650. Now multiply by the years. Then think about what rode along: the chips at the register, the delivery fee, the detour.',
      "That money is gone. Look at it once and don't bring it up again. Next year's is still yours.",
      "Watch for the bargain. I bought cases because the price per can was lower. A case was supposed to last a week, and I never saw one reach Friday. There's no discount on something you're quitting that beats leaving it in the store.",
      "Here's the catch with the savings. They leave the way the spending did, a little at a time, and you never see them. Progress shows an estimate of what you've kept, but a figure on a screen buys nothing. Move the real money, every week, somewhere separate.",
      'Then give it a name. "Savings" loses to a cold can at two in the afternoon. Boots, a paid-off card or a weekend away has a chance. If it has to be groceries, that\'s the best name there is.',
      "No study here. It's multiplication, and you can check it yourself.",
    ],
    order:
      "Work out one month of your old habit. Name what that money buys instead, and set aside the first day's worth.",
    sources: ['Arithmetic, not a study: cans a day × price × 365'],
  },
  {
    id: 'half-life',
    title: 'Your own clock',
    summary: 'Why the same dose lingers far longer in some people than in others.',
    paragraphs: [
      "I worked with a man who drank as much as I did and claimed he never felt it by evening. I took that as proof I'd be fine too. I might as well have borrowed his glasses.",
      'Half-life is the time your body takes to clear half the caffeine in it. The average is about five hours. The range runs from an hour and a half to nine and a half. Ten hours after 160 mg, a three-hour body holds about 16. An eight-hour body holds about 67.',
      "Several things move it. In one small study, smokers averaged three and a half hours and non-smokers six. In another, people who quit smoking but kept their caffeine had about double the level three weeks later. If you're quitting both, tell your doctor.",
      'Women on the contraceptive pill averaged nearly eight hours in one study, against a little over five. Pregnancy can stretch it well past that. In seven people given the medicine fluvoxamine, it went from five hours to 56.',
      "It works in the other direction too. Caffeine can change the levels of some medicines, clozapine among them. In one reported case, a patient's lithium rose too high after a sudden cut in caffeine. If you take medication, tell the prescriber about this quit. Never adjust a medicine on your own.",
      "The curve in this app assumes five hours. You can set three to eight in Me, and some people fall outside even that. It's a sketch, not a blood test.",
    ],
    order:
      'Check that list against yourself: smoking, the pill, pregnancy, any medicine. If one applies, ask a pharmacist or doctor about it today.',
    sources: [
      'Institute of Medicine, 2001',
      'Parsons and Neims, 1978',
      'Addictive Behaviors, 1997',
      'Abernethy and Todd, 1985',
      'Culm-Merdek, 2005',
    ],
  },
  {
    id: 'sugar',
    title: 'The other ingredient',
    summary: "The sugar rush doesn't hold up, and sugar-free isn't a way out.",
    paragraphs: [
      'I would never have sat at my desk eating sugar with a spoon. People would have said something. Dissolve it and paint a logo on the side, and nobody looks up.',
      "By UK figures from 2018, a 500 ml Monster held 55 grams. A small Red Bull held 27.5. Recipes change, so look up yours. The World Health Organization's ideal is under about 25 grams for a whole day. One big can was more than two days' worth. At six, I was putting away over two kilograms a week. That's five pounds.",
      "At least you get the rush, right? Researchers pooled 31 studies looking for it. They found no lift in mood. Within the hour, people who had the sugar were more tired than people who didn't.",
      "Then the teeth. In a laboratory test, enamel samples soaked in energy drinks showed damage in five days, twice as much as with sports drinks. That's a dish, not a mouth, so don't read it as a forecast. Do tell your dentist what you've been drinking.",
      "If you drink the sugar-free kind, you've been enjoying this lesson. Stop. You dodged the sugar and kept the caffeine. Many of the strongest cans on the shelf, the 300 mg ones, have no sugar at all. I switched to the white can once and called it quitting. All I'd changed was the color of my recycling.",
      'If the cans were standing in for meals, you now have a gap. Fill it with food you have to chew.',
    ],
    order:
      'Pack real food for the hour you most often reached for a can. Have it within reach before that hour comes.',
    sources: ['World Health Organization, 2015', 'Mantantzis, 2019', 'Jain, 2012'],
  },
  {
    id: 'exercise',
    title: 'Move first',
    summary: "A little movement blunts an urge. You don't need a beating.",
    paragraphs: [
      "You'd expect a sergeant to prescribe push-ups until you see stars. The evidence won't let me.",
      "A review looked at twelve studies that compared a short bout of exercise with sitting still, in smokers. Exercise helped in all twelve, with effects lasting up to 50 minutes. And it didn't take much. Fifteen minutes of light effort was enough. So was five minutes of tensing muscles without going anywhere.",
      "Hard exercise cut cravings too, another review found, but withdrawal symptoms and bad mood rose while people were doing it. That's all tobacco research, and I'm borrowing it. What I take from it is that the walk counts. Mine was to a mailbox and back. I wore a path to that thing and never mailed a letter.",
      "If the can was part of your gym routine, expect the excuse that you can't train without it. Then train lighter for a while. The weights will wait. And read the tub before you switch to a pre-workout powder, because caffeine from a scoop is still caffeine.",
      "Never try to sweat off a heavy day. European regulators found no concern for healthy adults with up to 200 mg before hard exercise, and that finding goes no higher. That's why Panic leaves out the hard moves when your load is over 200 mg.",
      'Pregnant, on medication or living with a heart condition? Ask your doctor what effort suits you. Dizziness means stop. Chest pain means stop and call your emergency number.',
    ],
    order:
      'Pick an easy fifteen-minute route that passes no cans, or five minutes of movement you can do seated. Do it once today.',
    sources: ['Taylor, 2007', 'Roberts, 2012', 'European Food Safety Authority, 2015'],
  },
  {
    id: 'alcohol',
    title: 'Nights out',
    summary: "The mixer counts, it doesn't sober you up, and the morning is the second ambush.",
    paragraphs: [
      'I once told a whole table I was off energy drinks while holding one with vodka in it. It was in a glass, you see. Different thing entirely.',
      'It counts. In a glass, in a pitcher, with a shot dropped in it. If it came out of that can, it goes in the log.',
      'Get one fact straight: caffeine does not sober you up. However awake you feel, the alcohol is all still there. Nothing in a can makes you fit to drive.',
      "The CDC reports that drinkers aged 15 to 23 who mix the two are four times as likely to binge heavily. That's an association. It doesn't prove the mixer did it, and researchers still dispute whether caffeine hides how drunk you feel. You don't need that argument settled to leave it out.",
      "A late night comes at you three times, whether or not you drink alcohol. Before, when you're tired and want a running start. During, when somebody orders a round without asking. And the next morning, when you'd trade the whole quit for something cold. I usually survived the first two and fell to the third.",
      "So cover all three before you leave. Eat a meal. Know your order and your ride home. Put water and breakfast where you'll find them. Plans made in advance had a small benefit in studies of drinking, and mine never got better after midnight.",
      "When you get tired, go home. That feeling is the end of the evening. You just haven't met it in a while.",
    ],
    order:
      "Plan your next late night in three lines: what you'll order, when you'll leave, and what's for breakfast.",
    sources: ['US Centers for Disease Control and Prevention', 'Malaguti, 2020'],
  },
  {
    id: 'staying-out',
    title: 'Staying out',
    summary: "The last excuse is the friendliest: you've beaten it, so one won't hurt.",
    paragraphs: [
      "This is the last lesson, and you may have heard that a habit takes 21 days. Don't plan on it.",
      "When researchers tracked people building a new daily habit, it took from 18 to 254 days to become automatic. The typical figure was 66. It was a small study, and about making habits, not breaking them. Take one thing from it: people differ enormously. If you still look at the cooler in month three, you aren't behind.",
      "Withdrawal usually ends within nine days of a full stop. My routines lasted much longer. They waited in places I hadn't been yet: the first road trip, the first deadline, the first hot day moving furniture. Each one had to be done once without a can before it went quiet.",
      "Then came the friendliest excuse of all. You've proved you can stop, so now you can have one. Notice that it uses your success as its evidence. I believed it once. One on Friday turned into one on hard days, and it was remarkable how many days turned out to be hard.",
      "I keep my number at zero because zero takes no management. No counting, no special occasions, no meeting with myself in aisle four. If you're still on the steps, that's what waits at the bottom.",
      "Keep what got you here: the replacement, the route, the person who asks. And write down how bad it was, because you will forget. One day you'll pay for gas, drive off, and realize miles later that you never looked. Nobody will clap. That's what winning is.",
    ],
    order:
      'Write three sentences on what an ordinary day on the cans was really like. Set a reminder to read them in 90 days.',
    sources: ['Lally, 2010', 'Juliano and Griffiths, 2004'],
  },
];
