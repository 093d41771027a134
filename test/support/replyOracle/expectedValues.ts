import { millisecondsInHour } from 'date-fns/constants';
import { addDays, listDays } from '../../../src/domain/days';
import { getTargetCans } from '../../../src/domain/schedule';
import { TEST_FORMATTER } from '../builders';
import type { QuitSample } from '../randomQuits';

export function sumMg(logs: readonly { caffeineMg: number }[]) {
  return logs.reduce((total, log) => total + log.caffeineMg, 0);
}

export function computeExpectedValues({ quit, lastSymptomAt }: QuitSample) {
  const { now, profile, progress, outlook, healthFlags, dangerHour } = quit;
  const { today, rules } = progress;
  const logs = [...quit.records.logsByDay.values()].flat();
  const computeAgeHours = (instant: number) => (now - instant) / millisecondsInHour;
  const findLatestInstant = (matches: typeof logs) =>
    Math.max(...matches.map((log) => log.loggedAt));
  const computeHoursSince = (minute: number) => ((now / 60_000 - minute) % 1440) / 60;
  const computeLoadAt = (instant: number) =>
    logs.reduce(
      (total, log) =>
        total +
        log.caffeineMg /
          2 ** ((instant - log.loggedAt) / millisecondsInHour / profile.halfLifeHours),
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
    bedtimeMg: computeLoadAt(
      now + ((24 - computeHoursSince(profile.bedtime)) % 24) * millisecondsInHour,
    ),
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

export type Expected = ReturnType<typeof computeExpectedValues>;
export type Claim = [
  pattern: string,
  isTrue: (expected: Expected, ...captures: string[]) => unknown,
];
