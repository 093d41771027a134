import { describe, expect, it } from 'vitest';

import { COUNTER_MOVES } from './counterMoves';

const countWords = (text) => text.split(' ').length;
const countSentences = (text) => text.split(/[.?]"? /).length;
const HARD_MOVES = COUNTER_MOVES.filter((move) => move.exertion === 'hard');

describe('COUNTER_MOVES', () => {
  it('has at least 44 moves', () => {
    expect(COUNTER_MOVES.length).toBeGreaterThanOrEqual(44);
  });

  it('has at least 16 discreet moves without exertion', () => {
    const moves = COUNTER_MOVES.filter((move) => move.isDiscreet && move.exertion === 'none');
    expect(moves.length).toBeGreaterThanOrEqual(16);
  });

  it.each(['id', 'title', 'body'])('has a unique %s for each move', (field) => {
    expect(new Set(COUNTER_MOVES.map((move) => move[field])).size).toBe(COUNTER_MOVES.length);
  });

  it('has titles of 2 to 6 words', () => {
    const isInvalid = ({ title }) => countWords(title) < 2 || countWords(title) > 6;
    expect(COUNTER_MOVES.filter(isInvalid)).toEqual([]);
  });

  it('has bodies of at most 3 sentences', () => {
    expect(COUNTER_MOVES.filter(({ body }) => countSentences(body) > 3)).toEqual([]);
  });

  it.each([
    ['cold-water', 'none'],
    ['leave-the-room', 'none'],
    ['push-ups', 'hard'],
  ])('includes %s with exertion %s', (id, exertion) => {
    expect(COUNTER_MOVES.find((move) => move.id === id)).toMatchObject({ exertion });
  });

  it('says when to stop in every hard move', () => {
    expect(HARD_MOVES.filter(({ body }) => !body.includes('Stop at once'))).toEqual([]);
  });

  it('marks no hard move as discreet', () => {
    expect(HARD_MOVES.filter((move) => move.isDiscreet)).toEqual([]);
  });
});
