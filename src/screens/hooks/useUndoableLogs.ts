import { useMemo } from 'react';
import type { CanLog } from '../../domain/logs';
import { deleteLog, saveLog } from '../../state/logActions';
import { useSetToast } from '../../ui/Toast';
import { useRuntime } from './useRuntime';

interface UndoableLogs {
  /** Confirms a log that was just saved. `original` is what it replaced, if it was an edit. */
  confirmSavedLog(log: CanLog, original: CanLog | null): void;
  deleteLogWithUndo(log: CanLog): Promise<void>;
}

export function useUndoableLogs(): UndoableLogs {
  const runtime = useRuntime();
  const setToast = useSetToast();

  return useMemo(() => {
    function offerUndo(text: string, undoChange: () => Promise<void>): void {
      setToast({
        text,
        onUndo: () => void undoChange().catch(() => offerUndo('Undo failed', undoChange)),
      });
    }

    return {
      confirmSavedLog(log, original) {
        runtime.services.playConfirmHaptic();
        if (original) {
          offerUndo('Log changed', () => saveLog(runtime, original));
        } else {
          const amount = runtime.formatter.formatMg(log.caffeineMg);
          offerUndo(`Logged ${amount}`, () => deleteLog(runtime, log.id));
        }
      },
      async deleteLogWithUndo(log) {
        await deleteLog(runtime, log.id);
        offerUndo('Log deleted', () => saveLog(runtime, log));
      },
    };
  }, [runtime, setToast]);
}
