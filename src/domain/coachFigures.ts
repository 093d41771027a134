import {
  daysInWeek,
  millisecondsInDay,
  millisecondsInHour,
  monthsInYear,
} from 'date-fns/constants';
import { computeYearlyCost } from './crashScore';
import { countCravings } from './cravings';
import type { Day } from './days';
import type { Formatter } from './formatter';
import { sumCaffeine } from './logs';
import { getPriceOnDay } from './profile';
import { DAYS_TO_FINISH } from './progress';
import type { Quit } from './quit';
import { BEDTIME_LIMIT_MG } from './sleep';

/** Smaller totals are floating-point residue, and would be displayed as zero. */
const MIN_MONEY_AMOUNT = 0.005;

type TargetFigure = 'target' | 'cans' | 'cansOfTarget' | 'cansLeft' | 'overBy';
type HistoryFigure =
  | 'day'
  | 'streak'
  | 'endingStreak'
  | 'bestStreak'
  | 'cleanDays'
  | 'yesterdayCans'
  | 'yesterdayTarget'
  | 'yesterdayMg'
  | 'heldCravings'
  | 'dangerTime'
  | 'dangerDays';
type CaffeineFigure =
  | 'load'
  | 'todayMg'
  | 'otherMg'
  | 'dailyLimit'
  | 'halfLife'
  | 'crashTime'
  | 'pastCrashTime'
  | 'lastDoseAge'
  | 'lastCanAge';
type SleepFigure =
  | 'bedtime'
  | 'bedtimeMg'
  | 'bedtimeLimit'
  | 'cutoffCans'
  | 'cutoffTime'
  | 'sleepHours'
  | 'wreckedMornings';
type PlanFigure =
  'taperStart' | 'nextTarget' | 'nextStepDate' | 'floorDate' | 'stopDate' | 'tailDays';
type MoneyFigure =
  | 'baseline'
  | 'avoided'
  | 'price'
  | 'saved'
  | 'overspent'
  | 'weeklyCost'
  | 'monthlyCost'
  | 'yearlyCost';

export type FigureName =
  TargetFigure | HistoryFigure | CaffeineFigure | SleepFigure | PlanFigure | MoneyFigure;

type Figures<Name extends FigureName> = Record<Name, string | null>;

function formatIfPositive(value: number, formatValue: (value: number) => string): string | null {
  return value > 0 ? formatValue(value) : null;
}

function formatElapsedTime(elapsedMs: number, { formatCount }: Formatter): string {
  if (elapsedMs < millisecondsInHour) return 'less than an hour';
  return elapsedMs < 3 * millisecondsInDay
    ? `about ${formatCount(Math.floor(elapsedMs / millisecondsInHour), 'hour')}`
    : `about ${formatCount(Math.round(elapsedMs / millisecondsInDay), 'day')}`;
}

function formatTargetFigures(
  { progress, outlook }: Quit,
  formatter: Formatter,
): Figures<TargetFigure> {
  const { formatCans, formatNumber } = formatter;
  const { cans, targetCans } = progress.today;
  const target = formatIfPositive(targetCans, formatCans);
  return {
    target,
    cans: formatIfPositive(cans, formatCans),
    cansOfTarget: target && `${formatNumber(cans)} of ${target}`,
    cansLeft: outlook.mayMentionNextCan ? formatCans(outlook.cansLeft) : null,
    overBy: formatIfPositive(cans - targetCans, formatCans),
  };
}

function formatHistoryFigures(quit: Quit, formatter: Formatter): Figures<HistoryFigure> {
  const { formatCount, formatNumber } = formatter;
  const { progress, dangerHour } = quit;
  const { totals, today, closedDays } = progress;
  const streak = formatIfPositive(totals.streak, (count) => formatCount(count, 'day'));
  const { heldCount } = countCravings(quit.records.craving.values());
  const hasCleanHistory = totals.cleanDayCount > 0 && closedDays.length > 1;
  const yesterday = closedDays.at(-1) ?? null;

  function formatDayRatio(dayCount: number, totalDayCount: number): string {
    return `${formatNumber(dayCount)} of ${formatCount(totalDayCount, 'day')}`;
  }

  return {
    day: formatNumber(progress.dayNumber),
    streak: today.isClean ? streak : null,
    endingStreak: today.isClean ? null : streak,
    bestStreak: totals.bestStreak > totals.streak ? formatCount(totals.bestStreak, 'day') : null,
    cleanDays: hasCleanHistory ? formatDayRatio(totals.cleanDayCount, closedDays.length) : null,
    yesterdayCans: yesterday && formatter.formatCans(yesterday.cans),
    yesterdayTarget: yesterday && formatNumber(yesterday.targetCans),
    yesterdayMg: yesterday && formatIfPositive(yesterday.caffeineMg, formatter.formatMg),
    heldCravings: formatIfPositive(heldCount, (count) => formatCount(count, 'craving')),
    dangerTime: dangerHour && formatter.formatTimeOfDay(dangerHour.time),
    dangerDays: dangerHour && formatDayRatio(dangerHour.dayCount, dangerHour.observedDayCount),
  };
}

function formatCaffeineFigures(quit: Quit, formatter: Formatter): Figures<CaffeineFigure> {
  const { formatMg, formatTime } = formatter;
  const { crash, doseNotice, loadMg, recentLogs, withdrawal } = quit.outlook;
  const { today } = quit.progress;
  const otherLogs = today.logs.filter((log) => log.drink.kind === 'other');
  const lastCan = recentLogs.findLast(
    (log) => log.drink.kind === 'energy' && log.loggedAt <= quit.now,
  );
  return {
    load: crash.status === 'noLoad' ? null : formatMg(loadMg),
    todayMg: formatIfPositive(today.caffeineMg, formatMg),
    otherMg: formatIfPositive(sumCaffeine(otherLogs), formatMg),
    dailyLimit: doseNotice?.level === 'daily' ? formatMg(doseNotice.limitMg) : null,
    halfLife: formatter.formatCount(quit.profile.halfLifeHours, 'hour'),
    crashTime: crash.status === 'upcoming' ? formatTime(crash.crashAt) : null,
    pastCrashTime: crash.status === 'passed' ? formatTime(crash.crashAt) : null,
    lastDoseAge: withdrawal && formatElapsedTime(quit.now - withdrawal.lastDoseAt, formatter),
    lastCanAge: lastCan ? formatElapsedTime(quit.now - lastCan.loggedAt, formatter) : null,
  };
}

function formatSleepFigures(
  { profile, outlook }: Quit,
  formatter: Formatter,
): Figures<SleepFigure> {
  const { formatCount, formatMg } = formatter;
  const { sleep, sleepCutoff } = outlook;
  return {
    bedtime: formatter.formatTimeOfDay(profile.bedtime),
    bedtimeMg: sleep.isPastBedtime ? null : formatMg(sleep.bedtimeMg),
    bedtimeLimit: formatMg(BEDTIME_LIMIT_MG),
    cutoffCans: sleepCutoff && formatter.formatCans(sleepCutoff.count),
    cutoffTime: sleepCutoff && formatter.formatTime(sleepCutoff.latestAt),
    sleepHours: formatCount(profile.sleepHours, 'hour'),
    wreckedMornings: formatIfPositive(profile.wreckedMornings, (count) =>
      formatCount(count, 'time'),
    ),
  };
}

function formatPlanFigures({ progress }: Quit, formatter: Formatter): Figures<PlanFigure> {
  const { today, planState, tailCleanDayCount } = progress;
  const { plan, steps, floorDate, stopDate } = progress.rules.schedule.latest;
  const hasStarted = plan.startDate <= today.day;
  const nextStep = hasStarted
    ? steps.find((step) => step.targetCans < today.targetCans)
    : undefined;
  const isTailRunning = planState === 'tailCut' && today.targetCans === 0;

  function formatFutureDay(day: Day | null): string | null {
    return day !== null && day > today.day ? formatter.formatDay(day, 'medium') : null;
  }

  return {
    taperStart: plan.mode === 'taper' ? formatFutureDay(plan.startDate) : null,
    nextTarget: nextStep ? formatter.formatCans(nextStep.targetCans) : null,
    nextStepDate: formatFutureDay(nextStep?.weekStart ?? null),
    floorDate: formatFutureDay(floorDate),
    stopDate: formatFutureDay(stopDate),
    tailDays: isTailRunning
      ? `${formatter.formatNumber(tailCleanDayCount)} of ${formatter.formatNumber(DAYS_TO_FINISH)}`
      : null,
  };
}

function formatMoneyFigures(
  { profile, progress }: Quit,
  formatter: Formatter,
): Figures<MoneyFigure> {
  const { baselineCans } = profile;
  const { cansAvoided, moneySaved } = progress.totals;
  const price = getPriceOnDay(profile.prices, progress.today.day);
  const yearlyCost = computeYearlyCost(baselineCans, price);

  function formatAmount(amount: number): string | null {
    return amount >= MIN_MONEY_AMOUNT ? formatter.formatMoney(amount, profile.currency) : null;
  }

  return {
    baseline: formatIfPositive(baselineCans, formatter.formatCans),
    avoided: formatIfPositive(cansAvoided, formatter.formatCans),
    price: formatAmount(price),
    saved: formatAmount(moneySaved),
    overspent: formatAmount(-moneySaved),
    weeklyCost: formatAmount(baselineCans * price * daysInWeek),
    monthlyCost: formatAmount(yearlyCost / monthsInYear),
    yearlyCost: formatAmount(yearlyCost),
  };
}

export function formatFigures(quit: Quit, formatter: Formatter): Figures<FigureName> {
  return {
    ...formatTargetFigures(quit, formatter),
    ...formatHistoryFigures(quit, formatter),
    ...formatCaffeineFigures(quit, formatter),
    ...formatSleepFigures(quit, formatter),
    ...formatPlanFigures(quit, formatter),
    ...formatMoneyFigures(quit, formatter),
  };
}
