import type { ReactNode } from 'react';
import type { Profile } from '../../domain/profile';
import { keepQuit } from '../../state/profileActions';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Message } from '../../ui/Message';
import { Heading, Text } from '../../ui/Text';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useRuntime } from '../hooks/useRuntime';

/** `profiles` are oldest first. */
export function QuitConflictCard({ profiles }: { profiles: readonly Profile[] }): ReactNode {
  const runtime = useRuntime();
  const { formatDay, formatTime } = runtime.formatter;
  const keep = useAsyncAction((profileId: string) => keepQuit(runtime, profileId));
  return (
    <Card accent="caffeine">
      <Heading>Which quit do you keep?</Heading>
      <Text>
        These were started separately. Every log stays either way. The older one applies until you
        choose.
      </Text>
      {profiles.map(({ id, startDate, createdAt }, index) => (
        <Button
          key={id}
          label={`Keep ${formatDay(startDate, 'withYear')}, ${formatTime(createdAt)}`}
          variant={index === 0 ? 'primary' : 'secondary'}
          onPress={() => keep.run(id)}
        />
      ))}
      <Message text={keep.error} />
    </Card>
  );
}
