import { sumMg, type Claim } from './expectedValues';

export const VERBAL_CLAIMS: Claim[] = [
  ["today went over|you went over|(day is|it's|day being) marked", (state) => state.isOver],
  ['still clean|inside your target|the day is clean', (state) => !state.isOver],
  [
    'yesterday went over|got its way yesterday',
    (state) => state.closedDays.at(-1)?.isClean === false,
  ],
  [
    'three of your last seven',
    (state) =>
      state.dayNumber > 7 && state.closedDays.slice(-7).filter((day) => !day.isClean).length >= 3,
  ],
  ['^first day|this is your first', (state) => state.dayNumber === 1],
  ['target is zero', (state) => state.target === 0],
  ['shows no can today', (state) => state.cans === 0],
  ['one can ends it', (state) => state.cans + 1 > state.target],
  ['none left|bar is closed|today has no room', (state) => state.cans >= state.target],
  ['under the ceiling', (state) => state.cans < state.target],
  [
    "plan has room|it's your call|making you finish it|add your usual",
    (state) => state.mayMentionNextCan,
  ],
  [
    'past the daily caffeine line',
    (state) => sumMg(state.today.logs) + state.usualDrink.caffeineMg > 400,
  ],
  ['never had a longer one', (state) => state.streak === state.bestStreak],
  ['nothing saved', (state) => state.moneySaved < 0.005],
  ['price of a can set to nothing', (state) => state.price === 0],
  ["you're on cold turkey", (state) => state.plan.mode === 'cold' && state.target === 0],
  [
    "you're on a taper|your taper|the taper (waits|you chose)|stepping down a taper",
    (state) => state.plan.mode === 'taper',
  ],
  ["you're at the floor|that last half", (state) => state.target === 0.5],
  ['taper is done', (state) => state.planState === 'done'],
  ['a week was held', (state) => state.holdCount > 0],
  ["isn't at a full stop", (state) => state.target > 0],
  ['ahead of the usual start|use the quiet', (state) => state.doseAgeHours < 12],
  ['tends to knock', (state) => state.doseAgeHours >= 12 && state.doseAgeHours <= 24],
  [
    '(inside|this is|during) the peak|when it peaks|peak about now|as bad as it usually gets',
    (state) => state.doseAgeHours >= 20 && state.doseAgeHours <= 51,
  ],
  ['peak is behind you', (state) => state.doseAgeHours > 51],
  ['withdrawal window is behind you', (state) => state.target === 0 && state.doseAgeHours > 216],
  ["no load|can't blame the can|nothing went up", (state) => state.loadMg < 1],
  ['heavy load', (state) => state.loadMg > 200],
  ['on the low side', (state) => state.loadMg < 80],
  ["not running on empty|what's keeping you up", (state) => state.loadMg >= 80],
  ['above my cautious line', (state) => state.bedtimeMg > 35],
  ['within my cautious line', (state) => state.bedtimeMg < 35.5],
  [
    "you'd be asleep right now|when you usually sleep",
    (state) => state.hoursSinceBedtime < state.sleepHours,
  ],
  [
    'nearly bedtime|tired at this hour|start landing|end of a long day',
    (state) => state.hoursSinceBedtime >= 21,
  ],
  [
    'not long past your usual wake-up',
    ({ hoursSinceBedtime, sleepHours }) =>
      hoursSinceBedtime >= sleepHours && hoursSinceBedtime < sleepHours + 2,
  ],
  [
    'you sleep by day|your shift|while the world is up|a night (on your feet|awake)',
    (state) => state.bedtime >= 5 * 60 && state.bedtime < 17 * 60,
  ],
  [
    "right on schedule|that's about now|good timing",
    ({ hoursSinceDangerHour }) => hoursSinceDangerHour <= 1 || hoursSinceDangerHour >= 23,
  ],
  ['no danger hour', (state) => state.dangerHour === null],
  ['log has caffeine from other drinks', (state) => state.otherAgeHours <= 24],
  ['health reason', (state) => state.healthFlags.length > 0],
  ["you're pregnant", (state) => state.healthFlags.includes('pregnant')],
  ['one adult you trust', (state) => state.healthFlags.includes('minor')],
  ['swap one for one', (state) => state.healthFlags.length === 0 && sumMg(state.today.logs) <= 400],
  [
    'squats|push-?ups|burpees|sprint|breathing hard',
    (state) => state.loadMg <= 200 && state.healthFlags.length === 0 && state.symptomAgeHours > 168,
  ],
  [
    'price tag you left off|looking at the zero|asking to move it',
    (state) => state.cans >= state.target,
  ],
  ["a reset doesn't touch", (state) => state.isOver],
  ['keep both numbers the same', (state) => state.cans === state.target],
  ["don't drink those anymore", (state) => state.target === 0],
  [
    'stronger than your usual',
    (state) => state.today.logs.some((log) => log.drink.caffeineMg > state.usualDrink.caffeineMg),
  ],
  ["you've done it before", (state) => state.bestStreak > state.streak],
  ['(your|those) savings', (state) => state.moneySaved > 0],
  ['more than your starting rate', (state) => state.cansAvoided < 0],
  [
    'the step repeats|because small steps|a taper (takes|pays)',
    (state) => state.plan.mode === 'taper' && state.target > 0.5,
  ],
  ['no steps and no end date', (state) => state.plan.mode === 'cold'],
  ['until it starts', (state) => !state.hasPlanStarted],
  [
    'no farewell party',
    (state) => state.target > 0 && state.futureTargets.some((target) => target.cans === 0),
  ],
  ['restarts that count', (state) => state.planState === 'tailCut'],
  ['the only trap left', (state) => state.planState === 'done'],
  ['may turn up about now', (state) => state.doseAgeHours >= 12 && state.doseAgeHours <= 24],
  ['expect it to lift', (state) => state.doseAgeHours > 51],
  ["what's left is habit", (state) => state.doseAgeHours > 216],
  ['no real crash|small hills', (state) => state.loadMg < 80 && !('crashAt' in state.crash)],
  [
    "that's after your bedtime",
    ({ crash, sleep }) => 'crashAt' in crash && crash.crashAt > sleep.bedtimeAt,
  ],
  [
    "when it lands|doesn't cancel it",
    ({ crash, now }) => 'crashAt' in crash && crash.crashAt > now,
  ],
  [
    'that may be why|sending its bill|to get a new one',
    ({ crash, now }) => 'crashAt' in crash && crash.crashAt <= now,
  ],
  [
    "already too late|can't get that out|may drop off anyway|can't hurry it out",
    (state) => Math.max(state.bedtimeMg, state.sleep.isPastBedtime ? state.loadMg : 0) > 35,
  ],
  ['follow you in there|buys a poor hour', (state) => state.hoursSinceBedtime >= 21],
  [
    "and you're still tired|if caffeine were focus|sleepy on top of that|asking for more",
    (state) => state.loadMg >= 80,
  ],
  ['an ambush you know about', (state) => state.dangerHour !== null],
  // No state guarantees these: a night worker's day does not follow the sun.
  ['tonight|this (morning|afternoon|evening)|good (morning|evening)|midnight', () => false],
  ['(^|\\. )(have|drink|grab|enjoy|open) (a can|another|one\\b)', () => false],
];
