import type { ReactNode } from 'react';
import { describeCrash } from '../../content/outlookText';
import type { LogPreview } from '../../domain/logPreview';
import type { Quit } from '../../domain/quit';
import { Card } from '../../ui/Card';
import { Legend } from '../../ui/Legend';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useFormatter } from '../hooks/useRuntime';
import { LoadChart } from '../loadChart/LoadChart';

interface LogPreviewCardProps {
  quit: Quit;
  preview: LogPreview;
}

export function LogPreviewCard({ quit, preview }: LogPreviewCardProps): ReactNode {
  const formatter = useFormatter();
  const { crash, sleep } = preview.outlook;
  return (
    <Card>
      <Row isSpread isWrapping gap="xs">
        <Text variant="caption">{describeCrash(crash, formatter)}</Text>
        <Text variant="caption" color="sleep">
          {formatter.formatMg(sleep.bedtimeMg)} at bedtime
        </Text>
      </Row>
      <LoadChart quit={quit} preview={preview.outlook} height={112} />
      <Legend
        items={[
          { label: 'After saving', color: 'caffeine' },
          { label: 'As it stands', color: 'muted' },
        ]}
      />
    </Card>
  );
}
