import { useState, type ReactNode } from 'react';
import { getPlanName } from '../../content/labels';
import type { Profile } from '../../domain/profile';
import { computeSchedule } from '../../domain/schedule';
import { keepQuit } from '../../state/profileActions';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { List } from '../../ui/List';
import { Message } from '../../ui/Message';
import { Heading, Text } from '../../ui/Text';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useQuit, useRuntime } from '../hooks/useRuntime';

export function QuitConflictCard({ profiles }: { profiles: readonly Profile[] }): ReactNode {
  const runtime = useRuntime();
  const { formatDay, formatCans } = runtime.formatter;
  const { profile: oldestProfile, records } = useQuit();
  const [selectedId, setSelectedId] = useState(oldestProfile.id);
  const keep = useAsyncAction(() => keepQuit(runtime, selectedId));

  function describeQuit({ id, baselineCans }: Profile): string {
    const plan = computeSchedule(records, id)?.latest.plan;
    return `${plan ? getPlanName(plan) : 'Quit'}, from ${formatCans(baselineCans)} a day`;
  }

  return (
    <Card accent="caffeine">
      <Heading>Which quit do you keep?</Heading>
      <Text>
        These were started separately. Every log stays, but the other quit’s plan, streak and
        savings go for good.
      </Text>
      <List label="Quits" role="radiogroup">
        {profiles.map((profile) => (
          <ChoiceRow
            key={profile.id}
            role="radio"
            title={`Day 1 on ${formatDay(profile.startDate, 'withYear')}`}
            detail={describeQuit(profile)}
            isChecked={profile.id === selectedId}
            onPress={() => setSelectedId(profile.id)}
          />
        ))}
      </List>
      <Button label="Keep this quit" onPress={keep.runAction} />
      <Message text={keep.error} />
    </Card>
  );
}
