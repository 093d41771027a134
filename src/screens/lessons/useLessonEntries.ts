import type { Lesson } from '../../content/lessons/lesson';
import { LESSONS } from '../../content/lessons/lessons';
import { FREE_LESSON_COUNT } from '../../domain/entitlement';
import { useHasAccess } from '../hooks/useAccess';
import { useAppState } from '../hooks/useRuntime';

export interface LessonEntry {
  lesson: Lesson;
  lessonNumber: number;
  isRead: boolean;
  isLocked: boolean;
}

export function useLessonEntries(): LessonEntry[] {
  const readMarks = useAppState((state) => state.records.lessonRead);
  const hasAccess = useHasAccess();
  return LESSONS.map((lesson, index) => ({
    lesson,
    lessonNumber: index + 1,
    isRead: readMarks.has(lesson.id),
    isLocked: !hasAccess && index >= FREE_LESSON_COUNT,
  }));
}
