import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import type { RootScreenProps } from '../navigation/routes';
import { LessonReader } from './LessonReader';
import { useLessonEntries } from './useLessonEntries';

export function LessonScreen({ navigation, route }: RootScreenProps<'Lesson'>): ReactNode {
  const entry = useLessonEntries().find(({ lesson }) => lesson.id === route.params.lessonId);
  return (
    <Screen onBack={navigation.goBack}>
      {entry && <LessonReader entry={entry} onDecline={navigation.goBack} />}
    </Screen>
  );
}
