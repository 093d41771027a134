import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { DeviceEvents, Unsubscribe } from '../src/services/events';

function isOnline({ isInternetReachable, isConnected }: NetworkState): boolean {
  return isInternetReachable ?? isConnected ?? false;
}

function addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe {
  let wasForeground = true;
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS reports `inactive` under system sheets, while the app is still visible.
    if (state !== 'active' && state !== 'background') return;
    const isForeground = state === 'active';
    if (isForeground === wasForeground) return;
    wasForeground = isForeground;
    listener(isForeground);
  });
  return () => subscription.remove();
}

function addReconnectListener(listener: () => void): Unsubscribe {
  let wasOnline: boolean | null = null;
  // Android sends no initial event when the app starts offline.
  void getNetworkStateAsync()
    .then(isOnline, () => false)
    .then((isInitiallyOnline) => {
      wasOnline ??= isInitiallyOnline;
    });
  const subscription = addNetworkStateListener((state) => {
    const hasReconnected = wasOnline === false && isOnline(state);
    wasOnline = isOnline(state);
    if (hasReconnected) listener();
  });
  return () => subscription.remove();
}

export function createDeviceEvents(): DeviceEvents {
  return { addForegroundListener, addReconnectListener };
}
