import { entries, set } from 'idb-keyval';
import type { ClockState } from './browser/browserClock';
import type { DatabaseState } from './browser/browserDatabases';
import type { TimePickerState } from './browser/browserTimePicker';
import { createFakeCloudState, type FakeCloudState } from './fakes/fakeCloud';
import { createFakeCloudServer, type FakeCloudServer } from './fakes/fakeCloudServer';
import { createFakeCoachModelState, type FakeCoachModelState } from './fakes/fakeCoachModel';
import { createFakeHealthState, type FakeHealthState } from './fakes/fakeHealth';
import { createFakeRemindersState, type FakeRemindersState } from './fakes/fakeReminders';
import { createFakeSubscriptionState, type FakeSubscriptionState } from './fakes/fakeSubscription';

const SAVE_DEBOUNCE_MS = 150;

/** The mutable state of each fake. It is kept in IndexedDB, so that it survives a reload. */
export interface PreviewState {
  clock: ClockState;
  database: DatabaseState;
  timePicker: TimePickerState;
  cloud: FakeCloudState;
  cloudServer: FakeCloudServer;
  coachModel: FakeCoachModelState;
  health: FakeHealthState;
  reminders: FakeRemindersState;
  subscription: FakeSubscriptionState;
}

export function createPreviewState(): PreviewState {
  return {
    clock: { offsetMs: 0 },
    database: { behavior: 'working' },
    timePicker: { behavior: 'working' },
    cloud: createFakeCloudState(),
    cloudServer: createFakeCloudServer(),
    coachModel: createFakeCoachModelState(),
    health: createFakeHealthState(),
    reminders: createFakeRemindersState(),
    subscription: createFakeSubscriptionState(),
  };
}

export async function loadPreviewState(): Promise<PreviewState> {
  return { ...createPreviewState(), ...Object.fromEntries(await entries()) };
}

/** Saves the first change at once, and a burst of further ones, as in a first sync, when it ends. */
export function createStateSaver(state: PreviewState): (key: keyof PreviewState) => void {
  const timersByKey = new Map<string, ReturnType<typeof setTimeout>>();
  return (key) => {
    const isInBurst = timersByKey.has(key);
    if (!isInBurst) void set(key, state[key]);
    clearTimeout(timersByKey.get(key));
    const timer = setTimeout(() => {
      timersByKey.delete(key);
      if (isInBurst) void set(key, state[key]);
    }, SAVE_DEBOUNCE_MS);
    timersByKey.set(key, timer);
  };
}
