import { TEST_FORMATTER } from '../builders';
import { sumMg, type Claim } from './expectedValues';

const { formatTime, formatTimeOfDay } = TEST_FORMATTER;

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

export const FIGURE_CLAIMS: Claim[] = [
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
  [
    `Yesterday's log shows ${CANS}, against a target of ${NUMBER}`,
    ({ closedDays }, cans, target) =>
      isEqual(cans, closedDays.at(-1)!.cans) && isEqual(target, closedDays.at(-1)!.targetCans),
  ],
  [
    `caffeine came to ${NUMBER} mg`,
    ({ closedDays }, mg) => isEqual(mg, sumMg(closedDays.at(-1)!.logs), 0.5),
  ],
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
