import { describe, expect, it } from 'vitest';
import { getInstant, START_DATE } from '../../test/support/builders';
import { COUNTER_MOVES } from '../content/counterMoves';
import { HEALTH_FLAGS } from './doseNotices';
import { chooseNextMove, countCravingsByMove, isHardExerciseAllowed } from './panic';

function listMoves(moveCount: number, constraintOverrides = {}, countsByMove = new Map()) {
  const constraints = {
    isHardExerciseAllowed: true,
    isDiscreetOnly: false,
    ...constraintOverrides,
  };
  const shownMoveIds: string[] = [];
  return Array.from({ length: moveCount }, () => {
    const move = chooseNextMove(COUNTER_MOVES, shownMoveIds, countsByMove, constraints);
    shownMoveIds.push(move.id);
    return move;
  });
}

function countOneCraving(moves: { id: string }[], held: boolean) {
  return countCravingsByMove([
    {
      id: 'craving',
      startedAt: 0,
      day: START_DATE,
      utcOffsetMinutes: 0,
      trigger: null,
      held,
      movesShown: moves.map(({ id }) => id),
    },
  ]);
}

describe('chooseNextMove', () => {
  const hardMoveCounts = countOneCraving(
    COUNTER_MOVES.filter((move) => move.exertion === 'hard'),
    true,
  );

  it('opens without exertion even when hard exercise has held', () => {
    expect(listMoves(2, {}, hardMoveCounts).map((move) => move.exertion)).toEqual(['none', 'hard']);
  });

  it('never offers disallowed hard exercise even when it has held', () => {
    expect(
      listMoves(100, { isHardExerciseAllowed: false }, hardMoveCounts).map((move) => move.exertion),
    ).not.toContain('hard');
  });

  it('offers only discreet moves on request', () => {
    expect(listMoves(100, { isDiscreetOnly: true }).filter((move) => !move.isDiscreet)).toEqual([]);
  });

  it('shows every move before it repeats one', () => {
    expect(new Set(listMoves(COUNTER_MOVES.length)).size).toBe(COUNTER_MOVES.length);
  });

  it('opens with a move that has held', () => {
    const heldMove = COUNTER_MOVES.findLast((move) => move.exertion === 'none')!;
    expect(listMoves(1, {}, countOneCraving([heldMove], true))).toEqual([heldMove]);
  });

  it('puts a move that has failed after the untried ones', () => {
    const failedMoves = listMoves(1);
    expect(
      listMoves(COUNTER_MOVES.length, {}, countOneCraving(failedMoves, false)).slice(-1),
    ).toEqual(failedMoves);
  });

  it('gives the third turn to an untried move', () => {
    const counts = countOneCraving(COUNTER_MOVES.slice(0, 10), true);
    expect(listMoves(4, {}, counts).map(({ id }) => counts.has(id))).toEqual([
      true,
      true,
      false,
      true,
    ]);
  });
});

describe('isHardExerciseAllowed', () => {
  const risk = { loadMg: 200, healthFlags: [], lastSymptomAt: null, now: getInstant(10) };

  it.each([{}, { lastSymptomAt: getInstant(3, '11:59') }])(
    'is true at 200 mg with %j',
    (overrides) => {
      expect(isHardExerciseAllowed({ ...risk, ...overrides })).toBe(true);
    },
  );

  it.each([
    ['over 200 mg', { loadMg: 201 }],
    ['7 days after symptoms', { lastSymptomAt: getInstant(3) }],
    ['when the clock is set to before the symptoms', { lastSymptomAt: getInstant(30) }],
  ])('is false %s', (_, overrides) => {
    expect(isHardExerciseAllowed({ ...risk, ...overrides })).toBe(false);
  });

  it.each(HEALTH_FLAGS)('is false with the %s flag', (flag) => {
    expect(isHardExerciseAllowed({ ...risk, healthFlags: [flag] })).toBe(false);
  });
});
