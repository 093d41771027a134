import type { Settings } from '../domain/settings';
import type { ReminderPermission } from '../services/reminders';
import type { AppState } from './appState';
import { commitChanges } from './commit';
import { updateState, type Runtime } from './runtime';

/** `blocked` means that the user turned it on, but the system does not allow notifications. */
type ReminderStatus = 'on' | 'off' | 'blocked';

function getReminderStatus(isEnabled: boolean, permission: ReminderPermission): ReminderStatus {
  if (!isEnabled || permission === 'undetermined') return 'off';
  return permission === 'granted' ? 'on' : 'blocked';
}

/** The status of the check-in and the day close. */
export function getDailyReminderStatus(state: AppState): ReminderStatus {
  return getReminderStatus(state.settings.areRemindersEnabled, state.reminderPermission);
}

export function getDangerReminderStatus(state: AppState): ReminderStatus {
  return getReminderStatus(state.settings.isDangerReminderEnabled, state.reminderPermission);
}

async function requestPermission(runtime: Runtime): Promise<void> {
  updateState(runtime, {
    reminderPermission: await runtime.services.reminders.requestPermission(),
  });
}

async function saveReminderSettings(runtime: Runtime, settings: Partial<Settings>): Promise<void> {
  await commitChanges(runtime, { settings });
  await runtime.workers.reminders.runNow();
}

/** Enabling can prompt, so only a tap calls this. */
export async function setDailyRemindersEnabled(
  runtime: Runtime,
  isEnabled: boolean,
): Promise<void> {
  if (isEnabled) await requestPermission(runtime);
  await saveReminderSettings(runtime, { areRemindersEnabled: isEnabled });
}

/** Enabling can prompt, so only a tap calls this. */
export async function setDangerReminderEnabled(
  runtime: Runtime,
  isEnabled: boolean,
): Promise<void> {
  if (isEnabled) await requestPermission(runtime);
  await saveReminderSettings(runtime, { isDangerReminderEnabled: isEnabled });
}

export function setReminderTimes(
  runtime: Runtime,
  times: Partial<Pick<Settings, 'checkInTime' | 'dayCloseTime'>>,
): Promise<void> {
  return saveReminderSettings(runtime, times);
}
