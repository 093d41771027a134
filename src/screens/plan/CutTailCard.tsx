import { useState, type ReactNode } from 'react';
import { DROWSY_DRIVING_WARNING } from '../../content/safetyText';
import { addDays, getLaterDay } from '../../domain/days';
import { DAYS_TO_FINISH } from '../../domain/progress';
import { estimateLastDoseAt } from '../../domain/withdrawal';
import { cutTail } from '../../state/planActions';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Heading, Text } from '../../ui/Text';
import { DayField } from '../components/DayField';
import { FormSheet } from '../components/FormSheet';
import { usePaidAction } from '../hooks/useAccess';
import { useQuit, useRuntime } from '../hooks/useRuntime';
import { HealthFlagAdvice } from './HealthFlagAdvice';
import { PeakForecast } from './PeakForecast';

const DEFAULT_LEAD_DAYS = 7;

function CutTailSheet({ onClose }: { onClose(): void }): ReactNode {
  const runtime = useRuntime();
  const { progress, profile, now, zone } = useQuit();
  const today = progress.today.day;
  const earliestDay = addDays(today, 1);
  const [pickedDay, setPickedDay] = useState(addDays(today, DEFAULT_LEAD_DAYS));
  const stopDate = getLaterDay(pickedDay, earliestDay);

  return (
    <FormSheet
      title="Cut the tail"
      submitLabel="Accept"
      value={stopDate}
      onSubmit={(day) => cutTail(runtime, day)}
      onClose={onClose}
    >
      <Text>
        The target stays at half a can until the stop date, and is zero from then on. After{' '}
        {DAYS_TO_FINISH} clean days in a row at zero, you are done.
      </Text>
      <DayField
        label="Stop date"
        value={stopDate}
        today={today}
        earliestDay={earliestDay}
        onChange={setPickedDay}
      />
      <Card>
        <PeakForecast lastDoseAt={estimateLastDoseAt(profile, stopDate, now, zone)} />
      </Card>
      <Text color="muted">{DROWSY_DRIVING_WARNING}</Text>
      <HealthFlagAdvice />
    </FormSheet>
  );
}

export function CutTailCard(): ReactNode {
  const runPaidAction = usePaidAction();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card accent="caffeine">
      <Heading>You reached the floor</Heading>
      <Text>Half a can is all that is left of the habit. Pick the day it goes.</Text>
      <Button label="Cut the tail" onPress={() => runPaidAction(() => setIsOpen(true))} />
      {isOpen && <CutTailSheet onClose={() => setIsOpen(false)} />}
    </Card>
  );
}
