import { MILESTONES } from '../content/milestones';
import type { Day } from '../domain/days';
import { createPutEdit } from '../domain/envelope';
import { listReachedMilestones } from '../domain/milestones';
import { createSlip } from '../domain/rollCall';
import { commitChanges } from './commit';
import { requireQuit, type Runtime } from './runtime';

/** An empty `slipDays` means that the user reported no slip. */
export function answerRollCall(runtime: Runtime, slipDays: readonly Day[]): Promise<void> {
  return commitChanges(runtime, (state) => {
    const { profile } = requireQuit(state);
    return {
      edits: slipDays.map((day) => createPutEdit('slip', createSlip(profile.id, day))),
      settings: { absences: [] },
    };
  });
}

export function markMilestonesCelebrated(runtime: Runtime): Promise<void> {
  // Read before the commit, so that a milestone reached by a queued commit is still shown.
  const quit = requireQuit(runtime.state.getState());
  const reachedIds = listReachedMilestones(MILESTONES, quit).map(({ id }) => id);
  return commitChanges(runtime, ({ settings }) => {
    const celebratedIds = new Set([...settings.celebratedMilestoneIds, ...reachedIds]);
    return { settings: { celebratedMilestoneIds: [...celebratedIds] } };
  });
}

export function markLessonRead(runtime: Runtime, lessonId: string): Promise<void> {
  const readAt = runtime.services.clock.getNow();
  return commitChanges(runtime, { edits: [createPutEdit('lessonRead', { id: lessonId, readAt })] });
}
