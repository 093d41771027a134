import type { Lesson } from './lesson';

export const DAILY_LIFE_LESSONS: readonly Lesson[] = [
  {
    id: 'mood',
    title: 'The short fuse',
    summary: 'Irritable and flat are symptoms. What you do with them is still yours.',
    paragraphs: [
      'On my third day I swore at a drawer. Then I sat on the kitchen floor and concluded that I was a miserable man, had always been one, and that the cans were the only thing hiding it.',
      'Bad analysis. Irritability and low mood are both on the established list of caffeine withdrawal symptoms, right beside the headache. The difference is that a headache feels like a symptom. A mood feels like the truth. It comes with reasons attached: the job, the partner, the way that man chews.',
      "After a full stop, withdrawal usually runs two to nine days. While you're in it, or any time a step down leaves you raw, three rules apply.",
      "No verdicts. You don't resign, break up or decide what kind of person you are. Write the complaint down. If it's real, it will still be real in two weeks.",
      'No instant replies. The angry message sits in drafts for an hour. Face to face, say you need five minutes and take them.',
      "No free pass. The people around you didn't drink the cans. If you snap, apologize the same day, in one sentence, with no speech about caffeine.",
      "Now the serious part. If the low mood is deep, keeps getting worse or outlasts that window, see a doctor. Don't assume it's the quit. If you think about hurting yourself, contact a crisis line or your emergency number right then. The Get help page is always open. That comes before any plan.",
    ],
    order:
      'Warn the person who sees you most: "I\'m quitting energy drinks. If I\'m short with you, tell me."',
    sources: ['Juliano and Griffiths, 2004'],
  },
  {
    id: 'focus',
    title: 'Working in fog',
    summary: 'How to get through a job or a class while your head catches up.',
    paragraphs: [
      "I read one paragraph six times and couldn't have told you the subject. Then came the thought that had ended my earlier quits: I can't do my job without it.",
      "Look at that experiment. You take caffeine away from a daily user, test him in the middle of withdrawal, and call the result his natural ability. Poor concentration and fog are established withdrawal symptoms. After a full stop, withdrawal usually lasts two to nine days. You're timing a runner while he has a cramp.",
      "Some research suggests the daily dose only returns regular users to the alertness everybody else gets free. That's disputed, so I won't promise you'll come out sharper. I'm saying a foggy week can't tell you.",
      'Meanwhile the work is still due. What follows is my method, not a study.',
      'Keep nothing in your head. Write the next action on paper, small enough to be embarrassing. Not "do the report." "Open the file and type the heading." Set a timer for fifteen minutes, put the phone out of reach, and do that one thing. When it rings, stand up, walk to the window, and write the next action.',
      "Give your clearest hour to the hardest job. Give the worst hour to filing, laundry and anything else that can't be ruined. Check figures twice. Where a mistake could hurt somebody, get a second pair of eyes or put it off.",
      'You learned your trade. The can sat on the desk and took the credit.',
    ],
    order:
      "Pick the task you're avoiding. Write its first action on paper and give it fifteen minutes.",
    sources: ['Juliano and Griffiths, 2004', 'Rogers, 2014'],
  },
  {
    id: 'sleep',
    title: 'It follows you to bed',
    summary: 'The afternoon can is still on duty at midnight.',
    paragraphs: [
      '"It doesn\'t affect my sleep." I said that for years, usually while yawning.',
      "Do the arithmetic. At a five-hour half-life, 160 mg at one in the afternoon is 80 at six and 40 at eleven. That's a single can. I was stacking six.",
      'A review of 24 studies found that caffeine cut sleep by 45 minutes on average. People took longer to drop off, lay awake more and got less deep sleep. In a small experiment, 400 mg taken a full six hours before bed still cost over an hour.',
      "And you may be a poor witness. In another small trial, 400 mg eight hours before bed broke up men's sleep, yet their own ratings fell only when the gap was four hours. The instruments caught what the sleepers missed.",
      "Dose matters, and the evidence isn't all on one side. That same trial found no significant effect from 100 mg. A study of twenty daily users, with the last dose eight hours before bed, found sleep length and stages unchanged. So I won't promise you 45 extra minutes.",
      "Here's what I found. I woke up wrecked, so I drank. I drank, so I stayed up. Then I quit and still woke up wrecked, because I was still going to bed at one with a phone in my face. The cans had been covering for a schedule that never worked. Taking them away exposes that. Fixing it is a separate job, and it's yours.",
    ],
    order:
      "Set an alarm for thirty minutes before bedtime. When it rings, the phone goes on a charger you can't reach from bed.",
    sources: ['Gardiner, 2023', 'Drake, 2013', 'Gardiner, 2025', 'Weibel, 2021'],
  },
  {
    id: 'substitutes',
    title: 'What goes in your hand',
    summary: 'Work out which job the can was doing, then hire for that job.',
    paragraphs: [
      "Take away the can and you've got an empty hand at the same hour every day. Leave that position open and the old employee reapplies.",
      'Caffeine was only one of its jobs. Mine was also cold, loud, sharp on the tongue, and five minutes in which nobody could ask me anything. Work out which part you miss. I have no trial for this, just my own fridge.',
      "If it's the crack and the fizz, get plain sparkling water in cans and keep it on the same shelf. If it's the bite, add lemon or chew something mint. If it's the break, take the break. You never needed to buy a ticket for it. If the can was breakfast, the replacement is breakfast.",
      "Now the impostors. Coffee, tea and cola don't count as cans here, but your body keeps one set of books. A small study, funded by industry, found that 160 mg made much the same curve in the blood whether it came from coffee or an energy drink.",
      "A small cup of brewed coffee has about 96 mg. A big one from a coffee shop can pass 300. Black tea is around 47 and a can of cola around 34. Trade a 160 mg can for a 300 mg coffee and you've kept your streak while nearly doubling the dose. If you drink any of them, log it, so your load tells the truth.",
      'Read labels on anything that says focus, natural or boost. Even some sparkling water has caffeine in it.',
    ],
    order:
      "Choose one caffeine-free replacement. Put three days' worth exactly where the cans used to go.",
    sources: ['White, 2016', "Published caffeine figures in this app's drink catalog"],
  },
  {
    id: 'if-then',
    title: 'Decide it in advance',
    summary: 'One sentence that does the thinking before the craving arrives.',
    paragraphs: [
      'I thought my cravings came out of nowhere. Then I wrote them down for a week. Gas station, ten to eight. Vending machine, ten past two. I was being ambushed at the same two spots every day and acting surprised.',
      "\"I'll try to be strong\" is no use there. It doesn't say when, and it doesn't say what. You need a sentence with both: if this happens, then I do that.",
      "Researchers pooled 21 studies of such plans for drinking and smoking. The plans helped. The effect was small, and nobody tested energy drinks. But it costs one sentence, and I'll take small at that price.",
      'The "if" has to be something a camera could see. Not "if I\'m stressed." Try "if I walk out of the two o\'clock meeting."',
      'The "then" has to be an action you can start in five seconds with what you have on you. "Then I won\'t buy one" is not an action. It leaves you standing in front of the machine, not buying things.',
      'These were mine. If I stop for gas, then I pay at the pump. If the clock says two, then I fill my bottle on the other floor. If I sit down to play, then the ice water is poured before the screen comes on.',
      "Start with one. Run it in your head three times, with the real door and the real hallway. If it fails in the field, don't promise to try harder. Rewrite the sentence.",
    ],
    order:
      'Find your most predictable can. Write one if-then sentence for it and put it on your lock screen.',
    sources: ['Malaguti, 2020'],
  },
  {
    id: 'dose',
    title: 'A can is not a unit',
    summary: "Read the milligrams, and know what the limits do and don't mean.",
    paragraphs: [
      "I once cut from six cans to four and bragged about it for a month. I had also changed brands. Six at 160 mg is 960. Four at 300 is 1,200. I'd gone up.",
      'A small Red Bull has 80 mg. A standard Monster has 160. In the US, a slim Celsius has 200 and a Bang has 300. A shot you can hide in your fist can hold 200 or more. Size tells you nothing, and the same name can carry a different dose in another country.',
      "Now the limits. For healthy adults, US and European authorities put the daily figure at 400 mg from all sources. Europe adds 200 mg for a single dose, which some cans pass by themselves. Pregnant or breastfeeding, it's 200 for the whole day. For children and teenagers, American pediatricians say no energy drinks at all.",
      "Those are upper limits for a population. They aren't a ration, and they aren't a guarantee for you. About 1,200 mg taken fast can cause seizures, and that does not make anything below it safe. Vomiting, twitching or a fast or uneven pulse after a lot of caffeine means a poison line or your emergency number, now.",
      "Even the label is approximate. In a 2012 test, five of sixteen products that stated their caffeine held over 20 percent more. That's an old, small sample, but treat the number as an estimate.",
      'Your streak counts cans. Your body counts milligrams. Both have to come down.',
    ],
    order:
      'Work out your old daily total in milligrams, coffee and cola included. Write it next to the limit that applies to you.',
    sources: [
      'European Food Safety Authority, 2015',
      'US Food and Drug Administration',
      'American Academy of Pediatrics, 2011',
      'Consumer Reports, 2012',
    ],
  },
  {
    id: 'heart',
    title: 'Your heart, without the hype',
    summary: 'What the studies found, and the signs you never wait out.',
    paragraphs: [
      "I could try to scare you with headlines. You'd look them up, find the holes and stop believing me. So here it is at actual size.",
      'In one trial, 34 people drank about a quart of energy drink in an hour. Four hours later, the time their hearts took to reset between beats was six to eight milliseconds longer than with a placebo. In another, with 18 people, the same volume left blood pressure nearly five points up six hours later. The same caffeine alone left it up less than one.',
      "Those are small, short studies. They show measurable changes. They don't tell you what happens to one person over ten years.",
      "A clinic for inherited heart conditions looked at 144 survivors of cardiac arrest. Seven had had an energy drink close to the event. That doesn't prove the drink did it. Still, with angina or a rhythm problem, the standing advice is little or no caffeine. Take that to your doctor.",
      'Now the part to memorize. Chest pain, trouble breathing or collapse: call your emergency number. A racing or uneven heartbeat with dizziness, fainting or shortness of breath: same call. A fast or uneven pulse after a lot of caffeine: that number or a poison line, now. Palpitations with none of that: see a doctor.',
      'I lay awake with a thumping chest more than once and told nobody. That was luck, not toughness. Neither I nor this app can examine you. Ask somebody who can.',
    ],
    order:
      'Open "Chest pain or racing heart?" from Today and read the warning signs once, while you\'re calm.',
    sources: ['Shah, 2019', 'Fletcher, 2017', 'Mayo Clinic, 2024', 'UK National Health Service'],
  },
];
