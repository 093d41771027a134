import { createStore, type StoreApi } from 'zustand/vanilla';
import { readDeviceLocale } from '../platform/locale';
import type { Services } from '../src/services/services';
import { createBrowserClock } from './browser/browserClock';
import { createBrowserDatabases } from './browser/browserDatabases';
import { BROWSER_FILES } from './browser/browserFiles';
import { createBrowserTimePicker } from './browser/browserTimePicker';
import { createFakeCloud } from './fakes/fakeCloud';
import { createFakeCoachModel } from './fakes/fakeCoachModel';
import { createFakeEvents, type FakeEvents } from './fakes/fakeEvents';
import { createFakeHealth } from './fakes/fakeHealth';
import { createFakeLinks, type FakeLinks } from './fakes/fakeLinks';
import type { FakeOptions } from './fakes/fakeOptions';
import { createFakeReminders } from './fakes/fakeReminders';
import { createFakeSubscription } from './fakes/fakeSubscription';
import { createStateSaver, type PreviewState } from './previewState';

export interface Preview {
  services: Services & { events: FakeEvents; links: FakeLinks };
  state: PreviewState;
  /** Counts the mutations of `state`, so that the dev panel can render after each. */
  changeCount: StoreApi<number>;
  /** Saves a part of `state` that the dev panel mutated, and notifies the app of the change. */
  applyChange(key: keyof PreviewState): void;
}

export function createPreview(state: PreviewState): Preview {
  const clock = createBrowserClock(state.clock);
  const saveState = createStateSaver(state);
  const changeCount = createStore(() => 0);
  const events = createFakeEvents();
  document.addEventListener('visibilitychange', () =>
    events.emitForeground(document.visibilityState === 'visible'),
  );
  window.addEventListener('online', events.emitReconnect);

  function countChange(): void {
    changeCount.setState((count) => count + 1);
  }

  function recordChange(key: keyof PreviewState): void {
    saveState(key);
    countChange();
  }

  function createOptions(key: keyof PreviewState): FakeOptions {
    return { clock, onChange: () => recordChange(key) };
  }

  return {
    state,
    changeCount,
    applyChange(key) {
      recordChange(key);
      // On a phone, such changes are made in Settings, and the app then returns to the foreground.
      events.emitForeground(false);
      events.emitForeground(true);
    },
    services: {
      clock,
      cloud: createFakeCloud(state.cloud, {
        ...createOptions('cloudServer'),
        server: state.cloudServer,
      }),
      coachModel: createFakeCoachModel(state.coachModel),
      databases: createBrowserDatabases(state.database),
      events,
      files: BROWSER_FILES,
      health: createFakeHealth(state.health, createOptions('health')),
      links: createFakeLinks(countChange),
      locale: readDeviceLocale(),
      reminders: createFakeReminders(state.reminders, createOptions('reminders')),
      subscription: createFakeSubscription(state.subscription, createOptions('subscription')),
      TimePicker: createBrowserTimePicker(state.timePicker),
      createId: () => crypto.randomUUID(),
      playConfirmHaptic: () => undefined,
      hideSplashScreen: () => undefined,
    },
  };
}
