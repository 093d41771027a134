import { minutesInHour } from 'date-fns/constants';
import * as Notifications from 'expo-notifications';
import { APP_LINK_PREFIX } from '../src/services/links';
import type { Reminder, ReminderService } from '../src/services/reminders';

const CHANNEL_ID = 'reminders';
const DAILY_CATEGORY_ID = 'dailyReminder';

/** Each `identifier` is an app link path. A terminated app receives only actions that open it. */
const DAILY_ACTIONS: Notifications.NotificationAction[] = [
  { identifier: 'log', buttonTitle: 'Log a can', options: { opensAppToForeground: true } },
  { identifier: 'panic', buttonTitle: 'Panic', options: { opensAppToForeground: true } },
];

/** Returns the app link for a tap on a reminder or one of its actions, or null if it has none. */
export function getReminderUrl(response: Notifications.NotificationResponse): string | null {
  const action = DAILY_ACTIONS.find(({ identifier }) => identifier === response.actionIdentifier);
  const linkPath = action?.identifier ?? response.notification.request.content.data?.linkPath;
  return typeof linkPath === 'string' ? `${APP_LINK_PREFIX}${linkPath}` : null;
}

/** Does nothing on iOS. */
async function ensureChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function convertTrigger(trigger: Reminder['trigger']): Notifications.NotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.type === 'once') return { type: DATE, channelId: CHANNEL_ID, date: trigger.instant };
  return {
    type: DAILY,
    channelId: CHANNEL_ID,
    hour: Math.floor(trigger.time / minutesInHour),
    minute: trigger.time % minutesInHour,
  };
}

export function createReminderService(): ReminderService {
  // Without a handler, a reminder that fires while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      // Android reports `status` as denied before the first prompt, so `canAskAgain` decides.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      // Android 13 and later prompt only once a channel exists.
      await ensureChannel();
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted ? 'granted' : 'denied';
    },
    async scheduleReminder({ id, title, body, trigger, linkPath }) {
      await ensureChannel();
      await Notifications.setNotificationCategoryAsync(DAILY_CATEGORY_ID, DAILY_ACTIONS);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          ...(linkPath && { data: { linkPath } }),
          ...(trigger.type === 'daily' && { categoryIdentifier: DAILY_CATEGORY_ID }),
        },
        trigger: convertTrigger(trigger),
      });
    },
    cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),
  };
}
