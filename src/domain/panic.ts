import { millisecondsInHour, millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import type { CravingCounts, CravingEvent } from './cravings';
import type { HealthFlag } from './doseNotices';
import type { Instant } from './time';

export const PANIC_DURATION_MS = 10 * millisecondsInMinute;
const PANIC_EXPIRY_MS = 3 * millisecondsInHour;
const MAX_LOAD_FOR_HARD_EXERCISE_MG = 200;
/** Every third move is an untried one, for as long as any is left. */
const UNTRIED_MOVE_INTERVAL = 3;

export interface CounterMove {
  id: string;
  title: string;
  body: string;
  exertion: 'none' | 'light' | 'hard';
  /** Can be done unnoticed at work or in class. */
  isDiscreet: boolean;
}

export interface PanicSession {
  /** Becomes the id of the craving event, so that answering twice saves one event. */
  id: string;
  startedAt: Instant;
  /** 0 once the user has ended the countdown early. */
  endsAt: Instant;
  /** In the order shown. The last one is on screen. */
  moveIds: string[];
}

interface ExerciseRisk {
  loadMg: number;
  healthFlags: readonly HealthFlag[];
  lastSymptomAt: Instant | null;
  now: Instant;
}

interface MoveConstraints {
  isHardExerciseAllowed: boolean;
  isDiscreetOnly: boolean;
}

export function getOpenPanic(session: PanicSession | null, now: Instant): PanicSession | null {
  return session && Math.abs(now - session.startedAt) < PANIC_EXPIRY_MS ? session : null;
}

export function isHardExerciseAllowed(risk: ExerciseRisk): boolean {
  const hasRecentSymptom =
    risk.lastSymptomAt !== null && risk.now - risk.lastSymptomAt <= millisecondsInWeek;
  return (
    risk.loadMg <= MAX_LOAD_FOR_HARD_EXERCISE_MG &&
    risk.healthFlags.length === 0 &&
    !hasRecentSymptom
  );
}

/** For each move id, the cravings in which that move was shown. */
export function countCravingsByMove(cravings: Iterable<CravingEvent>): Map<string, CravingCounts> {
  const countsByMove = new Map<string, CravingCounts>();
  for (const { held, movesShown } of cravings) {
    for (const moveId of movesShown) {
      const counts = countsByMove.get(moveId) ?? { heldCount: 0, totalCount: 0 };
      counts.totalCount += 1;
      if (held) counts.heldCount += 1;
      countsByMove.set(moveId, counts);
    }
  }
  return countsByMove;
}

/** Laplace smoothing ranks an untried move (0.5) below moves that held and above those that failed. */
function estimateHoldRate(counts: CravingCounts | undefined): number {
  return ((counts?.heldCount ?? 0) + 1) / ((counts?.totalCount ?? 0) + 2);
}

function isMoveAllowed(move: CounterMove, constraints: MoveConstraints, isFirst: boolean): boolean {
  if (constraints.isDiscreetOnly && !move.isDiscreet) return false;
  if (isFirst) return move.exertion === 'none';
  return move.exertion !== 'hard' || constraints.isHardExerciseAllowed;
}

export function chooseNextMove(
  moves: readonly CounterMove[],
  shownMoveIds: readonly string[],
  countsByMove: ReadonlyMap<string, CravingCounts>,
  constraints: MoveConstraints,
): CounterMove {
  // Moves not yet shown have index -1 and sort first. After them, the least recent one repeats.
  const rankedMoves = moves
    .filter((move) => isMoveAllowed(move, constraints, shownMoveIds.length === 0))
    .sort(
      (first, second) =>
        shownMoveIds.lastIndexOf(first.id) - shownMoveIds.lastIndexOf(second.id) ||
        estimateHoldRate(countsByMove.get(second.id)) -
          estimateHoldRate(countsByMove.get(first.id)),
    );
  const isUntriedTurn = (shownMoveIds.length + 1) % UNTRIED_MOVE_INTERVAL === 0;
  const untriedMove = isUntriedTurn
    ? rankedMoves.find(({ id }) => !countsByMove.has(id) && !shownMoveIds.includes(id))
    : undefined;

  const move = untriedMove ?? rankedMoves[0];
  if (!move) throw new Error(`No counter-move satisfies ${JSON.stringify(constraints)}`);
  return move;
}
