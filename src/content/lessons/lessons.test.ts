import { describe, expect, it } from 'vitest';

import { LESSONS } from './lessons';

const LINKED_LESSON_IDS = [
  'withdrawal',
  'the-loan',
  'cravings',
  'sleep',
  'headache',
  'slips',
  'substitutes',
  'driving',
  'money',
  'people',
  'if-then',
  'focus',
  'mood',
  'taper',
];

const UNDATED_SOURCES = [
  'Arithmetic, not a study: cans a day × price × 365',
  'International Classification of Headache Disorders, 3rd edition',
  "Published caffeine figures in this app's drink catalog",
  'UK National Health Service',
  'US Centers for Disease Control and Prevention',
  'US Food and Drug Administration',
];
const AUTHOR_AND_YEAR_PATTERN = /^[A-Z][A-Za-z -]+, (19|20)\d\d$/;

const LESSON_IDS = LESSONS.map((lesson) => lesson.id);
const countWords = (text) => text.split(/\s+/).length;
const isValidSource = (source) =>
  AUTHOR_AND_YEAR_PATTERN.test(source) || UNDATED_SOURCES.includes(source);

describe('LESSONS', () => {
  it('has 21 lessons', () => {
    expect(LESSONS).toHaveLength(21);
  });

  it.each(['id', 'title', 'summary', 'order'])('has a unique %s for each lesson', (field) => {
    expect(new Set(LESSONS.map((lesson) => lesson[field])).size).toBe(LESSONS.length);
  });

  it('includes withdrawal in the three free lessons', () => {
    expect(LESSON_IDS.slice(0, 3)).toContain('withdrawal');
  });

  it('includes every lesson that coach replies link to', () => {
    expect(LESSON_IDS).toEqual(expect.arrayContaining(LINKED_LESSON_IDS));
  });
});

describe.each(LESSONS)('lesson $id', ({ title, summary, paragraphs, order, sources }) => {
  const fullText = [title, summary, ...paragraphs, order, ...sources].join(' ');

  it('has at least 190 words in its paragraphs', () => {
    expect(countWords(paragraphs.join(' '))).toBeGreaterThanOrEqual(190);
  });

  it('has at most 340 words in all fields', () => {
    expect(countWords(fullText)).toBeLessThanOrEqual(340);
  });

  it('has an order of 5 to 30 words', () => {
    expect(countWords(order)).toBeGreaterThanOrEqual(5);
    expect(countWords(order)).toBeLessThanOrEqual(30);
  });

  it('names at least one source', () => {
    expect(sources).not.toHaveLength(0);
  });

  it('cites each dated source by author and year', () => {
    expect(sources.filter((source) => !isValidSource(source))).toEqual([]);
  });

  it('contains no exclamation mark or emoji', () => {
    expect(fullText).not.toMatch(/[!\p{Extended_Pictographic}]/u);
  });
});
