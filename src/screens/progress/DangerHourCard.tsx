import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DangerHour } from '../../domain/dangerHour';
import { getDangerReminderStatus, setDangerReminderEnabled } from '../../state/reminderActions';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Message } from '../../ui/Message';
import { Heading, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { ToggleRow } from '../../ui/ToggleRow';
import { RemindersBlocked } from '../components/RemindersBlocked';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useAppState, useRuntime } from '../hooks/useRuntime';

export function DangerHourCard({ dangerHour }: { dangerHour: DangerHour | null }): ReactNode {
  const runtime = useRuntime();
  const status = useAppState(getDangerReminderStatus);
  const toggle = useAsyncAction((isOn: boolean) => setDangerReminderEnabled(runtime, isOn));

  return (
    <Card>
      <Heading>Danger hour</Heading>
      {dangerHour ? (
        <>
          <Figure
            value={runtime.formatter.formatTimeOfDay(dangerHour.time)}
            unit={`on ${dangerHour.dayCount} of the last ${dangerHour.observedDayCount} days`}
            color="danger"
          />
          <Text color="muted">
            A can or a craving tends to come around then. Have a plan for it.
          </Text>
          <View style={styles.toggle}>
            <ToggleRow
              title="Remind me 15 minutes ahead"
              isOn={status !== 'off'}
              onChange={toggle.runAction}
            />
          </View>
          {status === 'blocked' && <RemindersBlocked />}
          <Message text={toggle.error} />
        </>
      ) : (
        <Text color="muted">
          No clear pattern yet. It takes about a week of cans and cravings to find one.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.sm },
});
