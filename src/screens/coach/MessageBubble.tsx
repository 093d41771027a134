import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HEALTH_FLAG_TEXT } from '../../content/safetyText';
import type { CoachMessage, ReplyAction } from '../../domain/coachMessages';
import type { HealthFlag } from '../../domain/doseNotices';
import { setHealthFlags } from '../../state/profileActions';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Message } from '../../ui/Message';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useAppState, useRuntime } from '../hooks/useRuntime';
import type { RootParams } from '../navigation/routes';

const ACTION_LABELS: Record<ReplyAction['type'], string> = {
  panic: 'Start Panic',
  log: 'Log the can',
  help: 'Get help',
  plan: 'Open the plan',
  progress: 'Open Progress',
  lesson: 'Open the lesson',
};

function openAction(navigation: NavigationProp<RootParams>, action: ReplyAction): void {
  switch (action.type) {
    case 'panic':
      return navigation.navigate('Panic');
    case 'log':
      return navigation.navigate('Log');
    case 'help':
      return navigation.navigate('Help');
    case 'plan':
      return navigation.navigate('Tabs', { screen: 'Plan' });
    case 'progress':
      return navigation.navigate('Progress');
    case 'lesson':
      return navigation.navigate('Lesson', { lessonId: action.lessonId });
  }
}

function HealthFlagOffer({ flag }: { flag: HealthFlag }): ReactNode {
  const runtime = useRuntime();
  const flags = useAppState((state) => state.privateSettings.healthFlags);
  const save = useAsyncAction(() => setHealthFlags(runtime, [...flags, flag]));
  const { label } = HEALTH_FLAG_TEXT[flag];

  if (flags.includes(flag)) {
    return <Message tone="info" text={`Health flag set: ${label}. You can change it in Me.`} />;
  }
  return (
    <>
      <Row>
        <Chip label={`Set flag: ${label}`} onPress={save.runAction} />
      </Row>
      <Message text={save.error} />
    </>
  );
}

export const MessageBubble = memo(function MessageBubble({
  message,
}: {
  message: CoachMessage;
}): ReactNode {
  const navigation = useNavigation<NavigationProp<RootParams>>();
  const colors = useColors();
  const { role, text, actions = [], offeredFlags = [], isUrgent } = message;

  if (role === 'user') {
    return (
      <View role="article" aria-label="You" style={[styles.user, { backgroundColor: colors.line }]}>
        <Text selectable accessibilityHint="Your message">
          {text}
        </Text>
      </View>
    );
  }

  const borderColor = isUrgent ? colors.danger : colors.curve;
  return (
    <Stack
      role="article"
      aria-label="The Sergeant"
      gap="sm"
      style={[styles.coach, { borderColor }]}
    >
      <Text selectable variant="lead">
        {text}
      </Text>
      {offeredFlags.map((flag) => (
        <HealthFlagOffer key={flag} flag={flag} />
      ))}
      {actions.length > 0 && (
        <Row isWrapping>
          {actions.map((action) => {
            const label = ACTION_LABELS[action.type];
            const handlePress = (): void => openAction(navigation, action);
            return action.type === 'help' ? (
              <Button key={label} label={label} variant="danger" onPress={handlePress} />
            ) : (
              <Chip key={label} label={label} onPress={handlePress} />
            );
          })}
        </Row>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  user: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderBottomEndRadius: SPACING.xs,
  },
  coach: { maxWidth: '94%', borderStartWidth: 3, paddingStart: SPACING.md },
});
