import Medal from 'lucide-react-native/icons/medal';
import X from 'lucide-react-native/icons/x';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { MILESTONES } from '../../content/milestones';
import type { Day } from '../../domain/days';
import { listReachedMilestones, type Milestone } from '../../domain/milestones';
import type { Quit } from '../../domain/quit';
import { markMilestonesCelebrated } from '../../state/progressActions';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row, Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { useAppState, useRuntime } from '../hooks/useRuntime';

/** Celebrates the largest new milestone once: it is stored as celebrated as soon as it is shown. */
export function MilestoneCard({ quit }: { quit: Quit }): ReactNode {
  const runtime = useRuntime();
  const celebratedIds = useAppState((state) => state.settings.celebratedMilestoneIds);
  const [shown, setShown] = useState<{ milestone: Milestone; day: Day } | null>(null);
  const { day } = quit.progress.today;
  const newMilestone = listReachedMilestones(MILESTONES, quit).findLast(
    ({ id }) => !celebratedIds.includes(id),
  );

  useFocusEffect(
    useCallback(() => {
      if (!newMilestone) return;
      setShown({ milestone: newMilestone, day });
      // After a failed write, the milestone is only celebrated again.
      markMilestonesCelebrated(runtime).catch(() => undefined);
    }, [runtime, newMilestone, day]),
  );

  if (shown?.day !== day) return null;
  return (
    <Card accent="clean">
      <Row>
        <Icon glyph={Medal} color="clean" size={26} />
        <Stack isFlexible>
          <Heading color="clean" aria-label={`Milestone: ${shown.milestone.title}`}>
            {shown.milestone.title}
          </Heading>
        </Stack>
        <IconButton
          label="Dismiss milestone"
          icon={X}
          color="muted"
          onPress={() => setShown(null)}
        />
      </Row>
      <Text>{shown.milestone.remark}</Text>
    </Card>
  );
}
