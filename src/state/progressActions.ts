import { MILESTONES } from '../content/milestones';
import type { Day } from '../domain/days';
import { createPutEdit } from '../domain/envelope';
import { listReachedMilestones } from '../domain/milestones';
import { createSlip } from '../domain/rollCall';
import { commitChanges } from './commit';
import { requireQuit, type Runtime } from './runtime';

/** An empty `slipDays` means that the user held the line. */
export function answerRollCall(runtime: Runtime, slipDays: readonly Day[]): Promise<void> {
  const { profile } = requireQuit(runtime.state.getState());
  return commitChanges(runtime, {
    edits: slipDays.map((day) => createPutEdit('slip', createSlip(profile.id, day))),
    settings: { absences: [] },
  });
}

export function markMilestonesCelebrated(runtime: Runtime): Promise<void> {
  const state = runtime.state.getState();
  const reachedIds = listReachedMilestones(MILESTONES, requireQuit(state)).map(({ id }) => id);
  const celebratedMilestoneIds = [
    ...new Set([...state.settings.celebratedMilestoneIds, ...reachedIds]),
  ];
  return commitChanges(runtime, { settings: { celebratedMilestoneIds } });
}

export function markLessonRead(runtime: Runtime, lessonId: string): Promise<void> {
  const readAt = runtime.services.clock.getNow();
  return commitChanges(runtime, { edits: [createPutEdit('lessonRead', { id: lessonId, readAt })] });
}
