import Medal from 'lucide-react-native/icons/medal';
import type { ReactNode } from 'react';
import { MILESTONES } from '../../content/milestones';
import { listReachedMilestones, measureMilestones } from '../../domain/milestones';
import type { Quit } from '../../domain/quit';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ProgressBar } from '../../ui/Meter';
import { Row, Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { useFormatter } from '../hooks/useRuntime';

const COUNTED_METRICS = ['bestStreak', 'cansAvoided', 'cravingsHeld'] as const;

export function MilestoneList({ quit }: { quit: Quit }): ReactNode {
  const { formatNumber } = useFormatter();
  const reached = listReachedMilestones(MILESTONES, quit);
  // The way to the next streak milestone starts from the current streak, not the best one.
  const values = { ...measureMilestones(quit), bestStreak: quit.progress.totals.streak };
  const upcoming = COUNTED_METRICS.flatMap(
    (metric) => MILESTONES.find((next) => next.metric === metric && !reached.includes(next)) ?? [],
  );

  return (
    <Card>
      <Heading>Milestones</Heading>
      {reached.length > 0 && (
        <Row gap="md">
          <Icon glyph={Medal} color="clean" size={28} />
          <Text variant="strong" color="clean">
            Reached: {reached.map(({ title }) => title).join(' · ')}
          </Text>
        </Row>
      )}
      {upcoming.map(({ id, title, metric, threshold }) => (
        <Stack key={id} gap="xs">
          <Row isSpread>
            <Text>Next: {title}</Text>
            <Text variant="caption" color="muted">
              {formatNumber(threshold - values[metric])} to go
            </Text>
          </Row>
          <ProgressBar label={title} fraction={values[metric] / threshold} />
        </Stack>
      ))}
    </Card>
  );
}
