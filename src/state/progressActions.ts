import type { Day } from '../domain/days';
import { createPutEdit } from '../domain/envelope';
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

export function markMilestonesCelebrated(
  runtime: Runtime,
  milestoneIds: readonly string[],
): Promise<void> {
  const earlierIds = runtime.state.getState().settings.celebratedMilestoneIds;
  const celebratedMilestoneIds = [...new Set([...earlierIds, ...milestoneIds])];
  return commitChanges(runtime, { settings: { celebratedMilestoneIds } });
}

export function markLessonRead(runtime: Runtime, lessonId: string): Promise<void> {
  const readAt = runtime.services.clock.getNow();
  return commitChanges(runtime, { edits: [createPutEdit('lessonRead', { id: lessonId, readAt })] });
}
