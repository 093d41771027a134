import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WITHDRAWAL_TEXT } from '../../content/outlookText';
import type { Formatter } from '../../domain/formatter';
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

function describeElapsed(hours: number, { formatCount }: Formatter): string {
  if (hours < 1) return 'Under 1 h';
  if (hours < MAX_HOURS_SHOWN) return formatCount(Math.floor(hours), 'hour');
  return formatCount(Math.floor(hours / 24), 'day');
}

function WindowBars({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  return (
    <Row style={styles.windows}>
      {WINDOWS.map(({ stage, label, span }) => {
        const { startHour, endHour } = WITHDRAWAL_WINDOWS[stage];
        const isCurrent = stage === withdrawal.stage;
        return (
          <Stack key={stage} gap="xs" isFlexible>
            <ProgressBar
              label={`${label} window`}
              color={isCurrent ? 'curve' : 'muted'}
              fraction={(withdrawal.elapsedHours - startHour) / (endHour - startHour)}
            />
            <Text variant="caption" color={isCurrent ? 'caffeine' : 'muted'}>
              {`${label}\n${span}`}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );
}

export function WithdrawalCard({ withdrawal }: { withdrawal: Withdrawal }): ReactNode {
  const formatter = useFormatter();
  const { stage, elapsedHours, lastDose } = withdrawal;

  return (
    <Card>
      <Heading variant="caption" color="muted">
        Withdrawal · {WITHDRAWAL_TEXT[stage].title}
      </Heading>
      <Figure value={describeElapsed(elapsedHours, formatter)} unit="since your last caffeine" />
      {stage !== 'deferred' && <WindowBars withdrawal={withdrawal} />}
      <Text>{WITHDRAWAL_TEXT[stage].advice}</Text>
      <Text variant="caption" color="muted">
        {lastDose
          ? `Counted from your last ${lastDose.drink.name}.`
          : 'Estimated from your quiz answers.'}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ windows: { alignItems: 'flex-start' } });
