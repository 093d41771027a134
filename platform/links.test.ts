import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { beforeEach, expect, test, vi } from 'vitest';
import { createLinkService } from './links';

vi.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
  dismissNotificationAsync: vi.fn(async () => {}),
  getLastNotificationResponse: vi.fn(() => null),
}));
vi.mock('react-native', () => ({ Linking: { addEventListener: vi.fn(), getInitialURL: vi.fn() } }));

const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
const service = createLinkService();

function createResponse(actionIdentifier, data) {
  return {
    actionIdentifier,
    notification: { request: { identifier: 'checkIn', content: { data } } },
  };
}

function collectUrls(response) {
  const urls = [];
  service.addUrlListener((url) => urls.push(url));
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  return urls;
}

beforeEach(() => vi.resetAllMocks());

test('returns the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue('caffeinequit://log');
  expect(await service.getInitialUrl()).toBe('caffeinequit://log');
});

test('returns the link of the reminder action that launched the app', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse('panic'));
  expect(await service.getInitialUrl()).toBe('caffeinequit://panic');
});

test('clears the launch response once it is read', async () => {
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse('panic'));
  await service.getInitialUrl();
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledOnce();
});

test('forwards a link that arrives while the app runs', () => {
  const listener = vi.fn();
  service.addUrlListener(listener);
  Linking.addEventListener.mock.lastCall[1]({ url: 'caffeinequit://log' });
  expect(listener).toHaveBeenCalledWith('caffeinequit://log');
});

test('a tap on a reminder opens its link', () => {
  expect(collectUrls(createResponse(DEFAULT_ACTION, { linkPath: 'panic' }))).toEqual([
    'caffeinequit://panic',
  ]);
});

test('an action takes precedence over the link of its reminder', () => {
  expect(collectUrls(createResponse('log', { linkPath: 'panic' }))).toEqual(['caffeinequit://log']);
});

test('a tap on a reminder without a link opens nothing', () => {
  expect(collectUrls(createResponse(DEFAULT_ACTION, null))).toEqual([]);
});

test('dismisses the reminder after an action', () => {
  collectUrls(createResponse('log'));
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('checkIn');
});
