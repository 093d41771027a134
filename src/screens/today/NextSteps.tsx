import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { setDailyRemindersEnabled } from '../../state/reminderActions';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/List';
import { NavigationRow } from '../../ui/ListRow';
import { Message } from '../../ui/Message';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useAppState, useRuntime } from '../hooks/useRuntime';
import { useLessonEntries } from '../lessons/useLessonEntries';

/** The next unread lesson and, until the system has asked, the offer of reminders. */
export const NextSteps = memo(function NextSteps(): ReactNode {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const entry = useLessonEntries().find(({ isRead }) => !isRead);
  const offersReminders = useAppState((state) => state.reminderPermission === 'undetermined');
  const enableReminders = useAsyncAction(() => setDailyRemindersEnabled(runtime, true));
  if (!entry && !offersReminders) return null;

  return (
    <>
      <List label="Next steps">
        {entry && (
          <NavigationRow
            title={entry.lesson.title}
            detail={entry.isLocked ? 'Next lesson · for subscribers' : 'Next lesson'}
            leading={<Icon glyph={entry.isLocked ? Lock : BookOpen} color="muted" />}
            onPress={() => navigation.navigate('Lesson', { lessonId: entry.lesson.id })}
          />
        )}
        {offersReminders && (
          <NavigationRow
            title="Turn on reminders"
            detail="Two a day, and one when your ten minutes end"
            leading={<Icon glyph={Bell} color="muted" />}
            onPress={() => enableReminders.runAction()}
          />
        )}
      </List>
      <Message text={enableReminders.error} />
    </>
  );
});
