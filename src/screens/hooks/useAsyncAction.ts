import { useRef, useState } from 'react';

export const SAVE_FAILED_MESSAGE = 'Couldn’t save. Check your phone’s storage and try again.';

/** Most actions finish sooner, and are spared a render and a flash of a spinner. */
const PENDING_DELAY_MS = 120;

export interface AsyncAction<Args extends unknown[]> {
  /** Does nothing while an earlier call is pending, so that a double tap acts once. Never rejects. */
  runAction(...args: Args): Promise<void>;
  isPending: boolean;
  /** `failureMessage` after a rejection, until the next call. */
  error: string | null;
}

export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage = SAVE_FAILED_MESSAGE,
): AsyncAction<Args> {
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  // Two taps can arrive before the next render, so `status` cannot guard them.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus('idle');
    const pendingTimer = setTimeout(() => setStatus('pending'), PENDING_DELAY_MS);
    try {
      await action(...args);
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      clearTimeout(pendingTimer);
      isRunningRef.current = false;
    }
  }

  return {
    runAction,
    isPending: status === 'pending',
    error: status === 'failed' ? failureMessage : null,
  };
}
