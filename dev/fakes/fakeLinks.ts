import type { LinkService } from '../../src/services/links';

export interface FakeLinks extends LinkService {
  emitUrl(url: string): void;
  /** What the app asked the system to open. Nothing is really dialed. */
  openedUrls: string[];
}

export function createFakeLinks(onChange?: () => void): FakeLinks {
  const listeners = new Set<(url: string) => void>();
  const openedUrls: string[] = [];

  async function openUrl(url: string): Promise<void> {
    openedUrls.push(url);
    onChange?.();
  }

  return {
    openedUrls,
    openUrl,
    openSystemSettings: () => openUrl('app-settings:'),
    getInitialUrl: async () => null,
    addUrlListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitUrl: (url) => listeners.forEach((listener) => listener(url)),
  };
}
