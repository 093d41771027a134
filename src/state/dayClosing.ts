import { createPutEdit } from '../domain/envelope';
import { findDueHolds } from '../domain/holds';
import { updateAbsences } from '../domain/rollCall';
import type { Unsubscribe } from '../services/events';
import { commitChanges } from './commit';
import type { Runtime } from './runtime';

/** Stores the two facts that follow from closed days: due holds, and absences for roll call. */
async function commitClosedDays(runtime: Runtime): Promise<void> {
  const { quit, settings } = runtime.state.getState();
  if (!quit) return;

  const today = quit.progress.today.day;
  const holds = findDueHolds(quit.progress, quit.records.hold);
  const edits = holds.map((hold) => createPutEdit('hold', hold));
  if (settings.lastOpenedDay !== today) {
    // Days before Day 1 are no absence. Only a wrong clock can open the app on one.
    const { startDate } = quit.profile;
    const lastOpenedDay = settings.lastOpenedDay ?? today;
    const absentAfter = lastOpenedDay < startDate ? today : lastOpenedDay;
    const absences = updateAbsences(settings.absences, absentAfter, today);
    await commitChanges(runtime, { edits, settings: { lastOpenedDay: today, absences } });
  } else if (edits.length > 0) {
    await commitChanges(runtime, { edits });
  }
}

/** Runs now, then whenever the closed days change. A failed write is retried on the next tick. */
export async function startDayClosing(runtime: Runtime): Promise<Unsubscribe> {
  let hasFailed = false;

  async function closeDays(): Promise<void> {
    hasFailed = false;
    try {
      await commitClosedDays(runtime);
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
