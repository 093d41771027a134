import { addDays, getLaterDay, type Day } from '../domain/days';
import type { HealthFlag } from '../domain/doseNotices';
import { hasAccess } from '../domain/entitlement';
import { createPutEdit } from '../domain/envelope';
import type { Plan, PlanChoice } from '../domain/plans';
import { getEarliestSwitchDay } from '../domain/planSwitch';
import { createProfile, type QuizAnswers } from '../domain/profile';
import { getLocalDay } from '../domain/time';
import { commitChanges, commitPrivateSettings } from './commit';
import { refreshState, requireQuit, type Runtime } from './runtime';

// Each action clamps its date, because the day can end while the form is open.

export async function startQuit(
  runtime: Runtime,
  answers: QuizAnswers,
  choice: PlanChoice,
  healthFlags: readonly HealthFlag[],
): Promise<void> {
  const { services } = runtime;
  const now = services.clock.getNow();
  const today = getLocalDay(now, services.clock);
  const profile = createProfile(answers, {
    id: services.createId(),
    startDate: today,
    createdAt: now,
  });
  const plan: Plan = {
    ...choice,
    id: services.createId(),
    profileId: profile.id,
    createdAt: now,
    createdOn: today,
    startDate: getLaterDay(choice.startDate, today),
    tailStopDate: null,
  };

  await commitPrivateSettings(runtime, { healthFlags });
  await commitChanges(runtime, ({ settings }) => ({
    edits: [createPutEdit('profile', profile), createPutEdit('plan', plan)],
    settings: { lastOpenedDay: today, isPaywallPending: !hasAccess(settings.entitlement, now) },
  }));
}

export function switchPlan(runtime: Runtime, choice: PlanChoice): Promise<void> {
  refreshState(runtime);
  return commitChanges(runtime, (state) => {
    const { profile, progress, now } = requireQuit(state);
    const plan: Plan = {
      ...choice,
      id: runtime.services.createId(),
      profileId: profile.id,
      // Plans are ordered by `createdAt`, so it must increase even on a slow clock.
      createdAt: Math.max(now, progress.rules.schedule.latest.plan.createdAt + 1),
      createdOn: progress.today.day,
      startDate: getLaterDay(choice.startDate, getEarliestSwitchDay(progress)),
      tailStopDate: null,
    };
    return { edits: [createPutEdit('plan', plan)] };
  });
}

export function cutTail(runtime: Runtime, stopDate: Day): Promise<void> {
  refreshState(runtime);
  return commitChanges(runtime, (state) => {
    const { today, rules } = requireQuit(state).progress;
    const tailStopDate = getLaterDay(stopDate, addDays(today.day, 1));
    const plan = { ...rules.schedule.latest.plan, tailStopDate };
    return { edits: [createPutEdit('plan', plan)] };
  });
}
