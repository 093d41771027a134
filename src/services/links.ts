import type { Unsubscribe } from './events';

/** `caffeinequit://log` opens the Log sheet, and `caffeinequit://panic` opens Panic. */
export const APP_LINK_PREFIX = 'caffeinequit://';

export interface LinkService {
  /** The app link or reminder action that launched the app. */
  getInitialUrl(): Promise<string | null>;
  addUrlListener(listener: (url: string) => void): Unsubscribe;
  /** Opens a `tel:` or `sms:` URL. Rejects when the device cannot. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
