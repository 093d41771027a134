import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { addDays } from '../domain/days';
import { ADULT_DAILY_LIMIT_MG } from '../domain/doseNotices';
import type { Formatter } from '../domain/formatter';
import { DAYS_TO_FINISH } from '../domain/progress';
import type { Quit } from '../domain/quit';
import { getTargetCans } from '../domain/schedule';
import { createTimeOfDay, getTimeOfDay, wrapTimeOfDay } from '../domain/time';

type LineRule = (quit: Quit, formatter: Formatter) => string | null;

const DANGER_LEAD_MINUTES = 45;
const DANGER_WINDOW_MINUTES = 90;

const QUIET_LINES = [
  'Zero is the easiest number to keep track of. Keep it.',
  'Nothing to decide today. You decided already.',
  'Walk past the fridge like it belongs to someone else.',
  'Eat something real before the slump comes looking for you.',
  'A dull day at zero counts the same as a hard one. Take it.',
];

const describeAcuteDose: LineRule = ({ outlook }) =>
  outlook.doseNotice?.level === 'acute'
    ? 'That is too much caffeine, too fast, whatever the target says. Have no more, and open Get help.'
    : null;

const describeOverTarget: LineRule = ({ progress: { today, totals } }, format) => {
  if (today.cans <= today.targetCans) return null;
  const excess = `Over target by ${format.formatCans(today.cans - today.targetCans)}.`;
  const standing =
    totals.cleanDayCount > 0
      ? `You keep your ${format.formatCount(totals.cleanDayCount, 'clean day')}.`
      : 'Tomorrow starts clean.';
  return `${excess} ${standing} The next one stays on the shelf.`;
};

const describeStrongCans: LineRule = ({ outlook }) =>
  outlook.hasStrongCans
    ? 'The count is within target, but those cans are stronger than your usual. Bigger cans are not a taper.'
    : null;

/** A heavy user passes the daily guideline for weeks while keeping to the taper. */
function isHighDoseWithinPlan({ progress: { today }, profile, healthFlags }: Quit): boolean {
  return (
    healthFlags.length === 0 && today.caffeineMg <= today.targetCans * profile.usualDrink.caffeineMg
  );
}

const describeUnplannedHighDose: LineRule = (quit) =>
  quit.outlook.doseNotice && !isHighDoseWithinPlan(quit)
    ? 'That is enough caffeine for one day, whatever the target says. Water now.'
    : null;

const describePlannedHighDose: LineRule = ({ outlook }) =>
  outlook.doseNotice && outlook.cansLeft > 0
    ? 'Within target, and past the daily guideline. Every can you skip counts. If you are sleepy, do not drive.'
    : null;

const describeDangerHour: LineRule = ({ dangerHour, outlook, now, zone }, format) => {
  if (!dangerHour) return null;
  const elapsedMinutes = wrapTimeOfDay(
    getTimeOfDay(now, zone) - dangerHour.time + DANGER_LEAD_MINUTES,
  );
  const windowStart = now - elapsedMinutes * millisecondsInMinute;
  const hasCanInWindow = outlook.recentLogs.some(
    ({ drink, loggedAt }) => drink.kind === 'energy' && loggedAt >= windowStart && loggedAt <= now,
  );
  if (elapsedMinutes > DANGER_WINDOW_MINUTES || hasCanInWindow) return null;
  return `Around ${format.formatTimeOfDay(dangerHour.time)} is when you usually reach for one. Get cold water in your hand first.`;
};

const describeWithdrawalPeak: LineRule = ({ outlook: { withdrawal } }) =>
  withdrawal?.stage === 'peak'
    ? 'This is about when withdrawal peaks. Mine felt permanent, and it let go. Eat, drink water, keep the day small.'
    : null;

const describeYesterdaysSlip: LineRule = ({ progress }) =>
  progress.closedDays.at(-1)?.isClean === false && progress.today.cans === 0
    ? 'Yesterday was not clean. It is also finished. Today is still at zero, so start there.'
    : null;

const describeLateNight: LineRule = ({ outlook }) =>
  outlook.sleep.isPastBedtime
    ? 'It is past your bedtime. No can fixes that. If you can sleep, put the phone down.'
    : null;

const describeNearCrash: LineRule = ({ outlook: { crash }, now }, format) =>
  crash.status === 'upcoming' && crash.crashAt - now <= millisecondsInHour
    ? `The dip is due around ${format.formatTime(crash.crashAt)}. It will ask for a can. Take a break instead.`
    : null;

const describeTomorrowsDrop: LineRule = ({ progress: { today, rules }, profile }, format) => {
  const targetCans = getTargetCans(rules.schedule, addDays(today.day, 1));
  if (targetCans >= today.targetCans) return null;
  // At 02:00 on a night shift, "tomorrow" would name the wrong date.
  const nextDayLabel =
    profile.dayEndHour === 0
      ? 'Tomorrow'
      : `From ${format.formatTimeOfDay(createTimeOfDay(profile.dayEndHour))}`;
  return targetCans === 0
    ? `${nextDayLabel} the target is zero. Get every can out of the house before you sleep.`
    : `${nextDayLabel} the target drops to ${format.formatCans(targetCans)}. Decide now what goes.`;
};

const describeZeroTarget: LineRule = ({ progress }, format) => {
  if (progress.today.targetCans > 0) return null;
  if (progress.planState === 'tailCut') {
    const remaining = format.formatCount(DAYS_TO_FINISH - progress.tailCleanDayCount, 'clean day');
    return `${remaining} to go and the taper is done. Today is the only one you can work on.`;
  }
  return QUIET_LINES[progress.dayNumber % QUIET_LINES.length] ?? null;
};

const describeAllowance: LineRule = ({ outlook, progress, profile, healthFlags }, format) => {
  if (outlook.cansLeft === 0) return 'You are at the target. The fridge is closed.';
  if (healthFlags.length > 0) return null;
  const guideline = `the ${format.formatMg(ADULT_DAILY_LIMIT_MG)} daily guideline`;
  if (!outlook.mayMentionNextCan) return `One more would take you past ${guideline}. Leave it.`;

  const left = outlook.cansLeft === 0.5 ? 'Half a can' : format.formatCans(outlook.cansLeft);
  const mgAtTarget = progress.today.caffeineMg + outlook.cansLeft * profile.usualDrink.caffeineMg;
  if (mgAtTarget > ADULT_DAILY_LIMIT_MG) {
    return `${left} left. A ceiling, not an order: that much passes ${guideline}.`;
  }
  return outlook.sleepCutoff
    ? `${left} left. That is a ceiling, not an order.`
    : `${left} left. Any can you open now, you take to bed with you.`;
};

/** In priority order. */
const LINE_RULES = [
  describeAcuteDose,
  describeOverTarget,
  describeStrongCans,
  describeUnplannedHighDose,
  describeDangerHour,
  describeYesterdaysSlip,
  describeWithdrawalPeak,
  describeLateNight,
  describeNearCrash,
  describeTomorrowsDrop,
  describeZeroTarget,
  describePlannedHighDose,
  describeAllowance,
];

/** The Sergeant's one line on Today. */
export function composeTodayLine(quit: Quit, formatter: Formatter): string {
  for (const describe of LINE_RULES) {
    const line = describe(quit, formatter);
    if (line) return line;
  }
  return 'A target is a ceiling, not a dose. Every can you skip counts.';
}
