import type { ReactNode } from 'react';
import { TRIGGER_LABELS } from '../../content/labels';
import { countCravings, countCravingsByTrigger } from '../../domain/cravings';
import type { Records } from '../../domain/records';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Meter } from '../../ui/Meter';
import { Row, Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';

export function CravingsCard({ cravings }: { cravings: Records['craving'] }): ReactNode {
  const events = [...cravings.values()];
  const overall = countCravings(events);
  const triggerCounts = countCravingsByTrigger(events);
  const maxCount = triggerCounts[0]?.totalCount ?? 0;

  return (
    <Card>
      <Heading>Cravings</Heading>
      {overall.totalCount === 0 ? (
        <Text color="muted">
          None recorded yet. When one hits, tap Panic and it is counted here.
        </Text>
      ) : (
        <Figure value={String(overall.heldCount)} unit={`of ${overall.totalCount} cravings held`} />
      )}
      {triggerCounts.map(({ trigger, heldCount, totalCount }) => (
        <Stack key={trigger} gap="xs">
          <Row isSpread accessible>
            <Text variant="strong">{TRIGGER_LABELS[trigger]}</Text>
            <Text variant="caption" color="muted">
              held {heldCount} of {totalCount}
            </Text>
          </Row>
          <Meter
            segments={[
              { weight: heldCount, color: 'clean' },
              { weight: totalCount - heldCount, color: 'danger' },
              { weight: maxCount - totalCount, color: 'card' },
            ]}
          />
        </Stack>
      ))}
    </Card>
  );
}
