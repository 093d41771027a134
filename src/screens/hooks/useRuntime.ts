import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { Formatter } from '../../domain/formatter';
import type { Quit } from '../../domain/quit';
import type { AppState } from '../../state/appState';
import { requireQuit, type Runtime } from '../../state/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useRuntime().state, selector);
}

/** For screens that the navigator mounts only after onboarding. */
export function useQuit(): Quit {
  return useAppState(requireQuit);
}

export function useFormatter(): Formatter {
  return useRuntime().formatter;
}
