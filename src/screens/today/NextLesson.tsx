import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/List';
import { NavigationRow } from '../../ui/ListRow';
import { useLessonEntries } from '../lessons/useLessonEntries';

export const NextLesson = memo(function NextLesson(): ReactNode {
  const navigation = useNavigation();
  const entry = useLessonEntries().find(({ isRead }) => !isRead);
  if (!entry) return null;
  return (
    <List label="Next lesson">
      <NavigationRow
        title={entry.lesson.title}
        detail={entry.isLocked ? 'Next lesson · for subscribers' : 'Next lesson'}
        leading={<Icon glyph={entry.isLocked ? Lock : BookOpen} color="muted" />}
        onPress={() => navigation.navigate('Lesson', { lessonId: entry.lesson.id })}
      />
    </List>
  );
});
