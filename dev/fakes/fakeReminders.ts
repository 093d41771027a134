import type { Reminder, ReminderPermission, ReminderService } from '../../src/services/reminders';
import type { FakeOptions } from './fakeOptions';

export const REMINDER_BEHAVIORS = [
  /** The user allows notifications at the prompt or, after the prompt, in Settings. */
  'allowed',
  /** The user refuses at the prompt or, after the prompt, blocks notifications in Settings. */
  'refused',
  'failing',
] as const;
export type ReminderBehavior = (typeof REMINDER_BEHAVIORS)[number];

export interface FakeRemindersState {
  behavior: ReminderBehavior;
  /** The system prompts only once. */
  hasPrompted: boolean;
  remindersById: Map<string, Reminder>;
}

export function createFakeRemindersState(): FakeRemindersState {
  return { behavior: REMINDER_BEHAVIORS[0], hasPrompted: false, remindersById: new Map() };
}

export function createFakeReminders(
  state: FakeRemindersState,
  { clock, onChange }: FakeOptions,
): ReminderService {
  function getPermission(): ReminderPermission {
    if (!state.hasPrompted) return 'undetermined';
    return state.behavior === 'refused' ? 'denied' : 'granted';
  }

  function assertAvailable(): void {
    if (state.behavior === 'failing') throw new Error('Notification scheduler error');
  }

  return {
    getPermission: async () => getPermission(),
    async requestPermission() {
      state.hasPrompted = true;
      onChange?.();
      return getPermission();
    },
    // As on a phone, scheduling without permission reports no error.
    async scheduleReminder(reminder) {
      assertAvailable();
      const { trigger } = reminder;
      if (trigger.type === 'once' && trigger.instant <= clock.getNow()) {
        throw new Error(`trigger.instant ${trigger.instant} is not in the future`);
      }
      state.remindersById.set(reminder.id, reminder);
      onChange?.();
    },
    async cancelReminder(id) {
      assertAvailable();
      if (state.remindersById.delete(id)) onChange?.();
    },
  };
}
