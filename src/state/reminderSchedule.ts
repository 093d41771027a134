import { REMINDER_TEXTS, type ReminderId } from '../content/reminderText';
import { wrapTimeOfDay } from '../domain/time';
import type { Reminder } from '../services/reminders';
import type { RunOutcome } from '../sync/syncWorker';
import type { AppState } from './appState';
import { updateState, type RuntimeCore } from './runtime';

const DANGER_LEAD_MINUTES = 15;

function createReminder(id: ReminderId, trigger: Reminder['trigger']): Reminder {
  return { id, ...REMINDER_TEXTS[id], trigger, linkPath: id === 'panicEnd' ? 'panic' : null };
}

/** The reminders that the settings ask for, whatever the permission. */
function listReminders({ settings, quit, now }: AppState): Reminder[] {
  if (!quit) return [];
  const reminders: Reminder[] = [];
  if (settings.areRemindersEnabled) {
    reminders.push(
      createReminder('checkIn', { type: 'daily', time: settings.checkInTime }),
      createReminder('dayClose', { type: 'daily', time: settings.dayCloseTime }),
    );
  }
  if (settings.isDangerReminderEnabled && quit.dangerHour) {
    const time = wrapTimeOfDay(quit.dangerHour.time - DANGER_LEAD_MINUTES);
    reminders.push(createReminder('dangerHour', { type: 'daily', time }));
  }
  if (settings.panic && settings.panic.endsAt > now) {
    reminders.push(createReminder('panicEnd', { type: 'once', instant: settings.panic.endsAt }));
  }
  return reminders;
}

export function haveRemindersChanged(state: AppState, previous: AppState): boolean {
  if (state.quit === previous.quit && state.settings === previous.settings) return false;
  return JSON.stringify(listReminders(state)) !== JSON.stringify(listReminders(previous));
}

/**
 * Schedules or cancels every reminder id, and never prompts. Unchanged reminders are scheduled
 * again too, because Android does not move them when the time zone changes.
 */
export async function reconcileReminders(runtime: RuntimeCore): Promise<RunOutcome> {
  const { reminders: service, clock } = runtime.services;
  const reminderPermission = await service.getPermission();
  updateState(runtime, { reminderPermission });

  const state = { ...runtime.state.getState(), now: clock.getNow() };
  const reminders = reminderPermission === 'granted' ? listReminders(state) : [];
  const results = await Promise.allSettled(
    Object.keys(REMINDER_TEXTS).map((id) => {
      const reminder = reminders.find((candidate) => candidate.id === id);
      return reminder ? service.scheduleReminder(reminder) : service.cancelReminder(id);
    }),
  );
  return { shouldRetry: results.some(({ status }) => status === 'rejected') };
}
