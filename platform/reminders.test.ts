import * as Notifications from 'expo-notifications';
import { beforeEach, expect, test, vi } from 'vitest';
import { createReminderService } from './reminders';

vi.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(async () => ({ granted: false, canAskAgain: true })),
  scheduleNotificationAsync: vi.fn(),
  setNotificationCategoryAsync: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  setNotificationHandler: vi.fn(),
}));

const DAILY_REMINDER = {
  id: 'checkIn',
  title: 'Check in',
  body: 'Log it.',
  trigger: { type: 'daily', time: 14 * 60 + 30 },
  linkPath: null,
};
const PANIC_REMINDER = {
  ...DAILY_REMINDER,
  trigger: { type: 'once', instant: 5000 },
  linkPath: 'panic',
};
const service = createReminderService();

async function getScheduledRequest(reminder) {
  await service.scheduleReminder(reminder);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => vi.resetAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await service.getPermission()).toBe(expected);
});

test('a refused request is denied even when Android allows another prompt', async () => {
  expect(await service.requestPermission()).toBe('denied');
});

test('creates the channel before it requests permission', async () => {
  await service.requestPermission();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledBefore(
    Notifications.requestPermissionsAsync,
  );
});

test('schedules a daily reminder by clock time under its own id', async () => {
  expect(await getScheduledRequest(DAILY_REMINDER)).toMatchObject({
    identifier: 'checkIn',
    trigger: { type: 'daily', hour: 14, minute: 30, channelId: 'reminders' },
  });
});

test('a daily reminder has the two actions, and both open the app', async () => {
  const { content } = await getScheduledRequest(DAILY_REMINDER);
  const options = { opensAppToForeground: true };
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
    content.categoryIdentifier,
    [
      { identifier: 'log', buttonTitle: 'Log a can', options },
      { identifier: 'panic', buttonTitle: 'Panic', options },
    ],
  );
});

test('schedules a one-time reminder at its instant, with its link', async () => {
  expect(await getScheduledRequest(PANIC_REMINDER)).toMatchObject({
    content: { data: { linkPath: 'panic' } },
    trigger: { type: 'date', date: 5000 },
  });
});

test('a one-time reminder has no actions', async () => {
  expect((await getScheduledRequest(PANIC_REMINDER)).content).not.toHaveProperty(
    'categoryIdentifier',
  );
});
