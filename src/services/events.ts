export type Unsubscribe = () => void;

export interface DeviceEvents {
  /** The app is in the foreground when it opens. */
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Fires when the network comes back after being offline. */
  addReconnectListener(listener: () => void): Unsubscribe;
}
