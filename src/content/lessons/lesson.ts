export interface Lesson {
  /** Read marks and coach replies reference the id, so it is never renamed or reused. */
  id: string;
  title: string;
  /** One line for the lesson list. */
  summary: string;
  paragraphs: string[];
  /** The closing instruction for the day; not a sort index. */
  order: string;
  /** Author or organization, with the year where it is known. */
  sources: string[];
}
