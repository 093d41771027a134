import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { ScreenFrame } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { useIsWide } from '../../ui/useIsWide';
import { FloatingBar } from '../navigation/FloatingBar';
import { TabScrollArea } from '../navigation/TabScreen';
import { LessonReader } from './LessonReader';
import { useLessonEntries, type LessonEntry } from './useLessonEntries';

const STATUS_ICONS = {
  locked: { glyph: Lock, color: 'muted' },
  read: { glyph: Check, color: 'clean' },
  unread: { glyph: ChevronRight, color: 'muted' },
} as const;

interface LessonRowProps {
  entry: LessonEntry;
  isSelected: boolean;
  onPress(): void;
}

function LessonRow({ entry, isSelected, onPress }: LessonRowProps): ReactNode {
  const { lesson, lessonNumber, isRead, isLocked } = entry;
  const readStatus = isRead ? 'read' : 'unread';
  const status = isLocked ? 'locked' : readStatus;
  return (
    <ListRow
      aria-label={`Lesson ${lessonNumber}: ${lesson.title}, ${status}`}
      accessibilityHint={lesson.summary}
      title={lesson.title}
      titleColor={isSelected ? 'caffeine' : 'text'}
      detail={lesson.summary}
      leading={
        <Text variant="value" color={isSelected ? 'caffeine' : 'muted'} style={styles.number}>
          {lessonNumber}
        </Text>
      }
      trailing={<Icon size={20} {...STATUS_ICONS[status]} />}
      onPress={onPress}
    />
  );
}

export function LessonsScreen(): ReactNode {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const entries = useLessonEntries();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedEntry = entries.find(({ lesson }) => isWide && lesson.id === selectedId);
  const nextEntry = entries.find(({ isRead }) => !isRead);

  function openLesson({ lesson }: LessonEntry): void {
    if (isWide) setSelectedId(lesson.id);
    else navigation.navigate('Lesson', { lessonId: lesson.id });
  }

  const reader = selectedEntry ? (
    <LessonReader entry={selectedEntry} onDecline={() => setSelectedId(null)} />
  ) : (
    <Stack gap="lg" style={styles.placeholder}>
      <Icon glyph={BookOpen} color="muted" size={40} />
      <Text color="muted" isCentered>
        Two minutes each, with one order for the day.
      </Text>
      {nextEntry && <Button label="Read the next one" onPress={() => openLesson(nextEntry)} />}
    </Stack>
  );

  return (
    <ScreenFrame hasBottomInset={false}>
      <View style={styles.panes}>
        <View style={styles.listPane}>
          <TabScrollArea>
            <Row isSpread isWrapping>
              <Heading variant="display">Lessons</Heading>
              <Text color="muted">
                {entries.filter(({ isRead }) => isRead).length} of {entries.length} read
              </Text>
            </Row>
            <List label="Lessons">
              {entries.map((entry) => (
                <LessonRow
                  key={entry.lesson.id}
                  entry={entry}
                  isSelected={entry === selectedEntry}
                  onPress={() => openLesson(entry)}
                />
              ))}
            </List>
          </TabScrollArea>
        </View>
        {isWide && (
          <View style={styles.readerPane}>
            <TabScrollArea key={selectedId}>{reader}</TabScrollArea>
          </View>
        )}
      </View>
      <FloatingBar />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { flex: 4 },
  readerPane: { flex: 5 },
  number: { minWidth: 24, flexShrink: 0 },
  placeholder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
