import { addDays, listDays } from '../../src/domain/days';
import { getTargetCans } from '../../src/domain/schedule';
import { TEST_FORMATTER } from './builders';
import type { QuitSample } from './randomQuits';

// The oracle reads rendered English and compares it with the quit. It shares no code with the
// reply conditions or figures, so a reply with a wrong or missing condition fails here.

const HOUR_MS = 3_600_000;
const { formatTime, formatTimeOfDay } = TEST_FORMATTER;

function sumMg(logs: readonly { caffeineMg: number }[]) {
  return logs.reduce((total, log) => total + log.caffeineMg, 0);
}

export function computeExpectedValues({ quit, lastSymptomAt }: QuitSample) {
  const { now, profile, progress, outlook, healthFlags, dangerHour } = quit;
  const { today, rules } = progress;
  const logs = [...quit.records.logsByDay.values()].flat();
  const computeAgeHours = (instant: number) => (now - instant) / HOUR_MS;
  const findLatestInstant = (matches: typeof logs) =>
    Math.max(...matches.map((log) => log.loggedAt));
  const computeHoursSince = (minute: number) => ((now / 60_000 - minute) % 1440) / 60;
  const computeLoadAt = (instant: number) =>
    logs.reduce(
      (total, log) =>
        total + log.caffeineMg / 2 ** ((instant - log.loggedAt) / HOUR_MS / profile.halfLifeHours),
      0,
    );
  const doses = logs.filter((log) => log.caffeineMg >= 40);
  const futureTargets = listDays(addDays(today.day, 1), 200).map((day) => ({
    date: TEST_FORMATTER.formatDay(day, 'medium'),
    cans: getTargetCans(rules.schedule, day),
    isLatestPlan: day >= rules.schedule.latest.plan.startDate,
  }));

  return {
    ...profile,
    ...outlook,
    ...progress,
    ...progress.totals,
    now,
    healthFlags,
    dangerHour,
    futureTargets,
    plan: rules.schedule.latest.plan,
    hasPlanStarted: rules.schedule.latest.plan.startDate <= today.day,
    holdCount: quit.records.hold.size,
    cans: today.cans,
    target: today.targetCans,
    isOver: today.cans > today.targetCans,
    price: profile.prices[0]!.pricePerCan,
    loadMg: computeLoadAt(now),
    bedtimeMg: computeLoadAt(now + ((24 - computeHoursSince(profile.bedtime)) % 24) * HOUR_MS),
    hoursSinceBedtime: computeHoursSince(profile.bedtime),
    hoursSinceDangerHour: dangerHour ? computeHoursSince(dangerHour.time) : NaN,
    doseAgeHours: computeAgeHours(
      doses.length > 0 ? findLatestInstant(doses) : (outlook.withdrawal?.lastDoseAt ?? -Infinity),
    ),
    canAgeHours: computeAgeHours(
      findLatestInstant(logs.filter((log) => log.drink.kind === 'energy')),
    ),
    otherAgeHours: computeAgeHours(
      findLatestInstant(doses.filter((log) => log.drink.kind === 'other')),
    ),
    symptomAgeHours: computeAgeHours(lastSymptomAt ?? -Infinity),
    heldCount: [...quit.records.craving.values()].filter((craving) => craving.held).length,
  };
}

type Expected = ReturnType<typeof computeExpectedValues>;
type Claim = [pattern: string, isTrue: (expected: Expected, ...captures: string[]) => unknown];

const NUMBER = '(\\d[\\d,]*(?:\\.\\d+)?)';
const CANS = `${NUMBER} cans?`;
const DAYS = `${NUMBER} days?`;
const MONEY = `\\$${NUMBER}`;
const TIME = '(\\d\\d:\\d\\d)';
const DATE = '(\\w{3}, \\w{3} \\d+)';
const AGE = '(less than an hour|about \\d+ (?:hour|day)s?)';

function isEqual(text: string, expected: number, tolerance = 0.0051) {
  return Math.abs(Number(text.replaceAll(',', '')) - expected) <= tolerance;
}

function isAge(text: string, expectedHours: number) {
  const count = Number(/\d+/.exec(text)?.[0] ?? 0);
  return text.includes('day')
    ? Math.abs(count * 24 - expectedHours) <= 12
    : count === Math.floor(expectedHours);
}

const FIGURE_CLAIMS: Claim[] = [
  [`Day ${NUMBER}`, (state, day) => isEqual(day, state.dayNumber)],
  [`streak of ${DAYS} ends`, (state, days) => state.isOver && isEqual(days, state.streak)],
  [`streak of ${DAYS}\\b(?! ends)`, (state, days) => !state.isOver && isEqual(days, state.streak)],
  ['streak is 0|it reads zero', (state) => state.streak === 0],
  [`best is ${DAYS}`, (state, days) => isEqual(days, state.bestStreak)],
  [
    `${NUMBER} of ${DAYS} clean`,
    (state, clean, total) =>
      isEqual(clean, state.cleanDayCount) && isEqual(total, state.dayNumber - 1),
  ],
  [
    `${NUMBER} of ${CANS} logged`,
    (state, cans, target) => isEqual(cans, state.cans) && isEqual(target, state.target),
  ],
  [`you have ${CANS} logged`, (state, cans) => isEqual(cans, state.cans)],
  [`ceiling is ${CANS}`, (state, cans) => isEqual(cans, state.target)],
  [
    `${CANS} left`,
    (state, cans) => state.mayMentionNextCan && isEqual(cans, state.target - state.cans),
  ],
  [`${CANS} over`, (state, cans) => isEqual(cans, state.cans - state.target)],
  [`${CANS} a day`, (state, cans) => isEqual(cans, state.baselineCans)],
  [`${CANS} avoided`, (state, cans) => isEqual(cans, state.cansAvoided)],
  [`${NUMBER} cravings? held`, (state, count) => isEqual(count, state.heldCount)],
  [`${NUMBER} mg in you`, (state, mg) => isEqual(mg, state.loadMg, mg === '0' ? 1 : 0.501)],
  [`${NUMBER} mg at bedtime`, (state, mg) => isEqual(mg, state.bedtimeMg, 0.501)],
  [`${NUMBER} mg logged today`, (state, mg) => isEqual(mg, sumMg(state.today.logs), 0.5)],
  [
    `${NUMBER} mg from other drinks`,
    (state, mg) =>
      isEqual(mg, sumMg(state.today.logs.filter((log) => log.drink.kind === 'other')), 0.5),
  ],
  [
    `daily line of ${NUMBER} mg`,
    (state, mg) => {
      const adultLimitMg = state.healthFlags.includes('pregnant') ? 200 : 400;
      const limitMg = state.healthFlags.includes('minor') ? 100 : adultLimitMg;
      return isEqual(mg, limitMg) && sumMg(state.today.logs) > limitMg;
    },
  ],
  [`half-life of ${NUMBER} hours`, (state, hours) => isEqual(hours, state.halfLifeHours)],
  [
    `you sleep ${NUMBER} hours`,
    (state, hours) => isEqual(hours, state.sleepHours) && state.sleepHours < 7,
  ],
  [`wrecked ${NUMBER} times?`, (state, count) => isEqual(count, state.wreckedMornings)],
  [`bedtime is ${TIME}`, (state, time) => time === formatTimeOfDay(state.bedtime)],
  [
    `cutoff for ${CANS} of your usual is ${TIME}`,
    ({ sleepCutoff, mayMentionNextCan }, cans, time) =>
      mayMentionNextCan &&
      sleepCutoff &&
      isEqual(cans, sleepCutoff.count) &&
      time === formatTime(sleepCutoff.latestAt),
  ],
  [
    `crash is due around ${TIME}`,
    ({ crash, now }, time) =>
      'crashAt' in crash && crash.crashAt > now && time === formatTime(crash.crashAt),
  ],
  [
    `crash came around ${TIME}`,
    ({ crash, now }, time) =>
      'crashAt' in crash && crash.crashAt <= now && time === formatTime(crash.crashAt),
  ],
  [
    `danger hour starts around ${TIME}`,
    ({ dangerHour }, time) => dangerHour && time === formatTimeOfDay(dangerHour.time),
  ],
  [
    `showed up on ${NUMBER} of ${DAYS}`,
    ({ dangerHour }, days, total) =>
      dangerHour &&
      isEqual(days, dangerHour.dayCount) &&
      isEqual(total, dangerHour.observedDayCount),
  ],
  [
    `${AGE} since your last real dose`,
    (state, age) => state.target === 0 && isAge(age, state.doseAgeHours),
  ],
  [`last logged can was ${AGE}`, (state, age) => isAge(age, state.canAgeHours)],
  [
    `drops to ${CANS} on ${DATE}`,
    (state, cans, date) => {
      const next = state.futureTargets.find((target) => target.cans !== state.target);
      return next?.date === date && isEqual(cans, next.cans) && next.cans < state.target;
    },
  ],
  [
    `half a can a day, on ${DATE}`,
    (state, date) =>
      date ===
      state.futureTargets.find((target) => target.isLatestPlan && target.cans === 0.5)?.date,
  ],
  [
    `Zero starts on ${DATE}`,
    (state, date) =>
      date === state.futureTargets.find((target) => target.cans === 0)?.date && state.target > 0,
  ],
  [
    `taper starts on ${DATE}`,
    (state, date) =>
      state.plan.mode === 'taper' &&
      !state.hasPlanStarted &&
      date === state.futureTargets.find((target) => target.isLatestPlan)?.date,
  ],
  [
    `${NUMBER} of 14 clean days in a row`,
    (state, days) => state.planState === 'tailCut' && isEqual(days, state.tailCleanDayCount),
  ],
  [`${MONEY} saved`, (state, amount) => isEqual(amount, state.moneySaved)],
  [`${MONEY} behind`, (state, amount) => isEqual(amount, -state.moneySaved)],
  [`${MONEY} a can`, (state, amount) => isEqual(amount, state.price)],
  [`${MONEY} a week`, (state, amount) => isEqual(amount, state.price * state.baselineCans * 7)],
  [
    `${MONEY} a month`,
    (state, amount) => isEqual(amount, (state.price * state.baselineCans * 365) / 12),
  ],
  [`${MONEY} a year`, (state, amount) => isEqual(amount, state.price * state.baselineCans * 365)],
  // Published figures and citations, which hold in every state.
  ['12 to 24 hours|20 to 51 hours|2 to 9 days|cautious line of 35 mg', () => true],
  [
    '(?:Griffiths|Taylor|Kirchner|Mantantzis|Alstadhaug|Rogers|Gardiner|Evatt) 20\\d\\d',
    () => true,
  ],
];

const VERBAL_CLAIMS: Claim[] = [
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

const CLAIMS = [...FIGURE_CLAIMS, ...VERBAL_CLAIMS].map(([pattern, isTrue]) => ({
  pattern: new RegExp(pattern, 'gi'),
  isTrue,
}));

/** Each statement in `text` about the user's state, with a function that verifies it. */
export function parseClaims(text: string) {
  return CLAIMS.flatMap(({ pattern, isTrue }) =>
    [...text.matchAll(pattern)].map(([phrase, ...captures]) => ({
      phrase,
      isTrue: (expected: Expected) => Boolean(isTrue(expected, ...captures)),
    })),
  );
}

export function hasUnverifiedNumber(text: string) {
  return /\d/.test(CLAIMS.reduce((rest, { pattern }) => rest.replace(pattern, ''), text));
}
