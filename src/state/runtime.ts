import type { StoreApi } from 'zustand/vanilla';
import type { Formatter } from '../domain/formatter';
import { computeQuit, type Quit } from '../domain/quit';
import type { Services } from '../services/services';
import type { Database } from '../storage/database';
import type { AppState, StoredState } from './appState';
import type { ChatState } from './chatState';

/** One running app. Every action takes it as its first argument. */
export interface Runtime {
  services: Services;
  formatter: Formatter;
  database: Database;
  privateDatabase: Database;
  /** Breaks ties between edits. New on each launch, so that a cloned phone never shares one. */
  deviceId: string;
  state: StoreApi<AppState>;
  /** Separate from `state`, so that a message never wakes sync or a store check. */
  chatState: StoreApi<ChatState>;
}

/** Applies `patch`, reads the clock, and recomputes the quit. */
export function refreshState(runtime: Runtime, patch: Partial<StoredState> = {}): void {
  const { clock } = runtime.services;
  const state = { ...runtime.state.getState(), ...patch, now: clock.getNow() };
  const { records, now, privateSettings } = state;
  const input = { records, now, healthFlags: privateSettings.healthFlags, zone: clock };
  runtime.state.setState({ ...state, quit: computeQuit(input, state.quit) });
}

export function requireQuit({ quit }: Pick<AppState, 'quit'>): Quit {
  if (!quit) throw new Error('state.quit is null: onboarding has not finished');
  return quit;
}
