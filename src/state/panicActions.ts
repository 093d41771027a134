import { COUNTER_MOVES } from '../content/counterMoves';
import type { CravingEvent, Trigger } from '../domain/cravings';
import { createPutEdit } from '../domain/envelope';
import { createQuitLogTime } from '../domain/logs';
import {
  chooseNextMove,
  countCravingsByMove,
  getOpenPanic,
  isHardExerciseAllowed,
  PANIC_DURATION_MS,
  type PanicSession,
} from '../domain/panic';
import { commitChanges } from './commit';
import { requireQuit, type Runtime } from './runtime';

function appendMove(runtime: Runtime, moveIds: string[], isDiscreetOnly: boolean): string[] {
  const state = runtime.state.getState();
  const { outlook, records, now } = requireQuit(state);
  const risk = { ...state.privateSettings, loadMg: outlook.loadMg, now };
  const move = chooseNextMove(
    COUNTER_MOVES,
    moveIds,
    countCravingsByMove(records.craving.values()),
    {
      isHardExerciseAllowed: isHardExerciseAllowed(risk),
      isDiscreetOnly,
    },
  );
  return [...moveIds, move.id];
}

/** Returns the unanswered session, or a new one that is not stored yet. */
export function resumeOrCreatePanic(runtime: Runtime): PanicSession {
  const now = runtime.services.clock.getNow();
  const { panic, isPanicDiscreet } = runtime.state.getState().settings;
  const session = getOpenPanic(panic, now);
  const endsAt = now + PANIC_DURATION_MS;
  // A clock that was set back must not lengthen the countdown.
  if (session) return { ...session, endsAt: Math.min(session.endsAt, endsAt) };
  return {
    id: runtime.services.createId(),
    startedAt: now,
    endsAt,
    moveIds: appendMove(runtime, [], isPanicDiscreet),
  };
}

export function advancePanic(
  runtime: Runtime,
  session: PanicSession,
  isDiscreetOnly: boolean,
): PanicSession {
  return { ...session, moveIds: appendMove(runtime, session.moveIds, isDiscreetOnly) };
}

export function savePanic(
  runtime: Runtime,
  panic: PanicSession,
  isPanicDiscreet: boolean,
): Promise<void> {
  return commitChanges(runtime, { settings: { panic, isPanicDiscreet } });
}

export function discardPanic(runtime: Runtime): Promise<void> {
  return commitChanges(runtime, { settings: { panic: null } });
}

export function answerPanic(runtime: Runtime, session: PanicSession, held: boolean): Promise<void> {
  const { profile, zone } = requireQuit(runtime.state.getState());
  const { day, utcOffsetMinutes } = createQuitLogTime(session.startedAt, zone, profile);
  const craving: CravingEvent = {
    id: session.id,
    startedAt: session.startedAt,
    day,
    utcOffsetMinutes,
    held,
    movesShown: [...new Set(session.moveIds)],
    trigger: null,
  };
  return commitChanges(runtime, {
    edits: [createPutEdit('craving', craving)],
    settings: { panic: null },
  });
}

export function tagCraving(
  runtime: Runtime,
  { id }: Pick<CravingEvent, 'id'>,
  trigger: Trigger,
): Promise<void> {
  return commitChanges(runtime, ({ records }) => {
    const craving = records.craving.get(id);
    return craving ? { edits: [createPutEdit('craving', { ...craving, trigger })] } : {};
  });
}
