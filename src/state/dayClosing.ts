import { createPutEdit } from '../domain/envelope';
import { findDueHolds } from '../domain/holds';
import { updateAbsences } from '../domain/rollCall';
import type { Unsubscribe } from '../services/events';
import type { AppState } from './appState';
import { commitChanges, type Changes } from './commit';
import type { Runtime } from './runtime';

/** The two facts that follow from closed days: due holds, and absences for roll call. */
function findDueChanges({ quit, settings }: AppState): Changes | null {
  if (!quit) return null;
  const today = quit.progress.today.day;
  // Only a wrong clock or a later day end gives a day before Day 1, and neither closes a day.
  if (today < quit.profile.startDate) return null;
  const holds = findDueHolds(quit.progress, quit.records.hold);
  const edits = holds.map((hold) => createPutEdit('hold', hold));
  if (settings.lastOpenedDay === today) return edits.length > 0 ? { edits } : null;

  const absences = updateAbsences(settings.absences, settings.lastOpenedDay ?? today, today);
  return { edits, settings: { lastOpenedDay: today, absences } };
}

/** Runs now, then whenever the closed days change. A failed write is retried on the next tick. */
export async function startDayClosing(runtime: Runtime): Promise<Unsubscribe> {
  let hasFailed = false;

  async function closeDays(): Promise<void> {
    hasFailed = false;
    if (!findDueChanges(runtime.state.getState())) return;
    try {
      // Computed again, because a pull or Delete all can commit first.
      await commitChanges(runtime, (state) => findDueChanges(state) ?? {});
    } catch {
      hasFailed = true;
    }
  }

  await closeDays();
  return runtime.state.subscribe(({ quit }, previous) => {
    const hasChanged = quit?.progress.closedDays !== previous.quit?.progress.closedDays;
    if (hasChanged || hasFailed) void closeDays();
  });
}
