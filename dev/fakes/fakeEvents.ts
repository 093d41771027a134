import type { DeviceEvents } from '../../src/services/events';

export interface FakeEvents extends DeviceEvents {
  emitForeground(isForeground: boolean): void;
  emitReconnect(): void;
}

export function createFakeEvents(): FakeEvents {
  const foregroundListeners = new Set<(isForeground: boolean) => void>();
  const reconnectListeners = new Set<() => void>();
  return {
    addForegroundListener(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    addReconnectListener(listener) {
      reconnectListeners.add(listener);
      return () => reconnectListeners.delete(listener);
    },
    emitForeground: (isForeground) =>
      foregroundListeners.forEach((listener) => listener(isForeground)),
    emitReconnect: () => reconnectListeners.forEach((listener) => listener()),
  };
}
