import type { ReactNode } from 'react';
import type { LogPreview } from '../../domain/logPreview';
import type { Quit } from '../../domain/quit';
import { Card } from '../../ui/Card';
import { Legend } from '../../ui/Legend';
import { LoadChart } from '../loadChart/LoadChart';

interface LogPreviewCardProps {
  quit: Quit;
  preview: LogPreview;
}

export function LogPreviewCard({ quit, preview }: LogPreviewCardProps): ReactNode {
  return (
    <Card>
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
