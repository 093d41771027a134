import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { setImmediate } from 'node:timers/promises';
import { AppState } from 'react-native';
import { expect, test, vi } from 'vitest';
import { createDeviceEvents } from './events';

vi.mock('expo-network', () => ({
  addNetworkStateListener: vi.fn(),
  getNetworkStateAsync: vi.fn(),
}));
vi.mock('react-native', () => ({ AppState: { addEventListener: vi.fn() } }));

const ONLINE = { isConnected: true, isInternetReachable: true };
const OFFLINE = { isConnected: false, isInternetReachable: false };
const UNREACHABLE = { isConnected: true, isInternetReachable: false };

function collectForegroundEvents(appStates) {
  const events = [];
  createDeviceEvents().addForegroundListener((isForeground) => events.push(isForeground));
  appStates.forEach(AppState.addEventListener.mock.lastCall[1]);
  return events;
}

async function countReconnects(initialState, laterStates) {
  const listener = vi.fn();
  getNetworkStateAsync.mockResolvedValue(initialState);
  createDeviceEvents().addReconnectListener(listener);
  await setImmediate();
  laterStates.forEach(addNetworkStateListener.mock.lastCall[0]);
  return listener.mock.calls.length;
}

test('reports leaving and returning to the foreground', () => {
  expect(collectForegroundEvents(['inactive', 'background', 'active'])).toEqual([false, true]);
});

test('a system sheet causes no foreground event', () => {
  expect(collectForegroundEvents(['inactive', 'active'])).toEqual([]);
});

test('reports a reconnect after starting offline', async () => {
  expect(await countReconnects(OFFLINE, [ONLINE])).toBe(1);
});

test('reports one reconnect for each outage', async () => {
  expect(await countReconnects(ONLINE, [ONLINE, OFFLINE, ONLINE, ONLINE])).toBe(1);
});

test('a network without internet access is not a reconnect', async () => {
  expect(await countReconnects(OFFLINE, [UNREACHABLE])).toBe(0);
});
