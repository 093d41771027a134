import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { LinkService } from '../src/services/links';
import { getReminderUrl } from './reminders';

/** Returns the app link of `response`, and clears it so that it is handled only once. */
function consumeResponse(response: Notifications.NotificationResponse): string | null {
  Notifications.clearLastNotificationResponse();
  // Android keeps a notification visible after a tap on one of its actions.
  Notifications.dismissNotificationAsync(response.notification.request.identifier).catch(
    () => undefined,
  );
  return getReminderUrl(response);
}

export function createLinkService(): LinkService {
  return {
    async getInitialUrl() {
      const response = Notifications.getLastNotificationResponse();
      return response ? consumeResponse(response) : Linking.getInitialURL();
    },
    addUrlListener(listener) {
      const subscriptions = [
        Linking.addEventListener('url', ({ url }) => listener(url)),
        Notifications.addNotificationResponseReceivedListener((response) => {
          const url = consumeResponse(response);
          if (url) listener(url);
        }),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    openUrl: (url) => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
  };
}
