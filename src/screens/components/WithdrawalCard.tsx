import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WITHDRAWAL_TEXT } from '../../content/outlookText';
import { WITHDRAWAL_WINDOWS, type Withdrawal } from '../../domain/withdrawal';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { ProgressBar } from '../../ui/Meter';
import { Row, Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { useFormatter } from '../hooks/useRuntime';

const MAX_HOURS_SHOWN = 72;
const WINDOWS = [
  { stage: 'onset', label: 'Onset', span: '12–24 h' },
  { stage: 'peak', label: 'Peak', span: '20–51 h' },
  { stage: 'fading', label: 'Fading', span: '2–9 days' },
] as const;

export function WithdrawalCard({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  const { formatCount } = useFormatter();
  const { elapsedHours, lastDose } = withdrawal;
  const { title, advice } = WITHDRAWAL_TEXT[withdrawal.stage];
  const elapsed =
    elapsedHours < MAX_HOURS_SHOWN
      ? formatCount(Math.floor(elapsedHours), 'hour')
      : formatCount(Math.floor(elapsedHours / 24), 'day');
  // Someone who has switched to coffee is not about to go through withdrawal.
  const isOnOtherCaffeine = lastDose?.drink.kind === 'other' && withdrawal.stage === 'beforeOnset';

  return (
    <Card>
      <Heading variant="caption" color="muted">
        Withdrawal · {title}
      </Heading>
      <Figure value={elapsed} unit="since your last caffeine" />
      <Row style={styles.windows}>
        {WINDOWS.map(({ stage, label, span }) => {
          const { startHour, endHour } = WITHDRAWAL_WINDOWS[stage];
          const isCurrent = stage === withdrawal.stage;
          return (
            <Stack key={stage} gap="xs" isFlexible>
              <ProgressBar
                label={`${label} window`}
                color={isCurrent ? 'curve' : 'muted'}
                fraction={(elapsedHours - startHour) / (endHour - startHour)}
              />
              <Text variant="caption" color={isCurrent ? 'caffeine' : 'muted'}>
                {label}
                {'\n'}
                {span}
              </Text>
            </Stack>
          );
        })}
      </Row>
      <Text>
        {isOnOtherCaffeine
          ? 'Coffee and tea restart this clock, and leave your streak alone. While you keep them, expect less withdrawal.'
          : advice}
      </Text>
      {!lastDose && (
        <Text variant="caption" color="muted">
          Estimated from the usual time of your last can.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ windows: { alignItems: 'flex-start' } });
