import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { markLessonRead } from '../../state/progressActions';
import { Card } from '../../ui/Card';
import { Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { useRuntime } from '../hooks/useRuntime';
import { PaywallContent } from '../paywall/PaywallContent';
import type { LessonEntry } from './useLessonEntries';

interface LessonReaderProps {
  entry: LessonEntry;
  /** Called when the user declines the paywall that a locked lesson shows. */
  onDecline(): void;
}

export function LessonReader({ entry, onDecline }: LessonReaderProps): ReactNode {
  const runtime = useRuntime();
  const { lesson, lessonNumber, isRead, isLocked } = entry;

  useEffect(() => {
    // After a failed write, the lesson only stays unread.
    if (!isRead && !isLocked) markLessonRead(runtime, lesson.id).catch(() => undefined);
  }, [runtime, lesson.id, isRead, isLocked]);

  if (isLocked) return <PaywallContent onDecline={onDecline} />;
  return (
    <Stack role="article" gap="lg">
      <View>
        <Text variant="caption" color="muted">
          Lesson {lessonNumber}
        </Text>
        <Heading variant="title">{lesson.title}</Heading>
      </View>
      {lesson.paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="reading">
          {paragraph}
        </Text>
      ))}
      <Card accent="caffeine">
        <Heading color="caffeine">Your order for today</Heading>
        <Text variant="lead">{lesson.order}</Text>
      </Card>
      <Text variant="caption" color="muted">
        Sources: {lesson.sources.join('; ')}.
      </Text>
    </Stack>
  );
}
