import { useState, type ReactNode } from 'react';
import type { Day } from '../../domain/days';
import { answerRollCall } from '../../state/progressActions';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CheckList } from '../../ui/CheckList';
import { Message } from '../../ui/Message';
import { Row } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { FormSheet } from '../components/FormSheet';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useRuntime } from '../hooks/useRuntime';

const DAY_PAGE_SIZE = 31;

interface RollCallProps {
  days: readonly Day[];
}

function SlipDaysSheet({ days, onClose }: RollCallProps & { onClose(): void }): ReactNode {
  const runtime = useRuntime();
  const [slipDays, setSlipDays] = useState<readonly Day[]>([]);
  const [rowCount, setRowCount] = useState(DAY_PAGE_SIZE);
  const options = days
    .slice(0, rowCount)
    .map((day) => ({ value: day, title: runtime.formatter.formatDay(day, 'long') }));

  return (
    <FormSheet
      title="Which days?"
      value={slipDays.length > 0 ? slipDays : null}
      onSubmit={(pickedDays) => answerRollCall(runtime, pickedDays)}
      onClose={onClose}
    >
      {(showsErrors) => (
        <>
          <Text color="muted">They count as not clean. No cans are added to your log.</Text>
          <Button label="All of them" variant="secondary" onPress={() => setSlipDays(days)} />
          {showsErrors && slipDays.length === 0 && <Message text="Pick at least one day." />}
          <CheckList label="Days away" options={options} values={slipDays} onChange={setSlipDays} />
          {days.length > rowCount && (
            <TextButton label="Show more" onPress={() => setRowCount(rowCount + DAY_PAGE_SIZE)} />
          )}
        </>
      )}
    </FormSheet>
  );
}

export function RollCallCard({ days }: RollCallProps): ReactNode {
  const runtime = useRuntime();
  const [isPicking, setIsPicking] = useState(false);
  const confirmHeld = useAsyncAction(() => answerRollCall(runtime, []));
  return (
    <Card accent="caffeine">
      <Heading>Held the line, or slipped?</Heading>
      <Text>
        Roll call. You were away for {runtime.formatter.formatCount(days.length, 'day')}, with
        nothing logged. A true streak is the only kind worth having.
      </Text>
      <Row isWrapping>
        <Button label="Held the line" isInRow onPress={confirmHeld.runAction} />
        <Button label="Slipped" variant="secondary" isInRow onPress={() => setIsPicking(true)} />
      </Row>
      <Message text={confirmHeld.error} />
      {isPicking && <SlipDaysSheet days={days} onClose={() => setIsPicking(false)} />}
    </Card>
  );
}
