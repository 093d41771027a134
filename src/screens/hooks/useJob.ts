import { useState } from 'react';
import { useAsyncAction, type AsyncAction } from '../hooks/useAsyncAction';

type Job = (onProgress: (fraction: number) => void) => Promise<unknown>;

/** Runs one long task at a time. `fraction` is its progress, and null between tasks. */
export function useJob(failureMessage: string): AsyncAction<[Job]> & { fraction: number | null } {
  const [fraction, setFraction] = useState<number | null>(null);
  const action = useAsyncAction(
    (runJob: Job) => runJob(setFraction).finally(() => setFraction(null)),
    failureMessage,
  );
  return { ...action, fraction };
}
