import type { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';
import type { Formatter } from '../domain/formatter';
import { computeQuit, type Quit } from '../domain/quit';
import type { Services } from '../services/services';
import type { Databases } from '../storage/databaseReset';
import type { SyncWorker } from '../sync/syncWorker';
import type { AppState } from './appState';
import type { ChatState } from './chatState';
import { computeCloudStatus } from './cloudStatus';

/** The part of a `Runtime` that commits need, and that the workers are built on. */
export interface RuntimeCore extends Databases {
  services: Services;
  formatter: Formatter;
  /** Breaks ties between edits. New on each launch, so that a cloned phone never shares one. */
  deviceId: string;
  /** Held from the start of a transaction until `state` reflects it. */
  commitMutex: Mutex;
  /** The model takes one request at a time, and chat turns must stay in order. */
  chatMutex: Mutex;
  state: StoreApi<AppState>;
  /** Separate from `state`, so that a message never triggers sync or a store check. */
  chatState: StoreApi<ChatState>;
}

export type Workers = Record<'cloud' | 'health' | 'reminders', SyncWorker>;

/** One running app. Every action takes it as its first argument. */
export interface Runtime extends RuntimeCore {
  workers: Workers;
}

/** Applies `patch` without recomputing the quit, so that its screens do not render again. */
export function updateState(runtime: RuntimeCore, patch: Partial<AppState>): void {
  const { settings, cloudActivity, pendingChangeCount } = { ...runtime.state.getState(), ...patch };
  const cloudStatus = computeCloudStatus(settings, cloudActivity, pendingChangeCount);
  runtime.state.setState({ ...patch, cloudStatus });
}

/** Applies `patch`, reads the clock, and recomputes the quit. */
export function refreshState(runtime: RuntimeCore, patch: Partial<AppState> = {}): void {
  const { clock } = runtime.services;
  const now = clock.getNow();
  const { records, privateSettings, quit } = { ...runtime.state.getState(), ...patch };
  const input = { records, now, healthFlags: privateSettings.healthFlags, zone: clock };
  updateState(runtime, { ...patch, now, quit: computeQuit(input, quit) });
}

export function requireQuit({ quit }: Pick<AppState, 'quit'>): Quit {
  if (!quit) throw new Error('state.quit is null: onboarding has not finished');
  return quit;
}
