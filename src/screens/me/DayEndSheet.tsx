import { useState, type ReactNode } from 'react';
import { MAX_DAY_END_HOUR } from '../../domain/profile';
import { setDayEnd } from '../../state/profileActions';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { describeDayEnd } from '../../content/labels';
import { FormSheet } from '../components/FormSheet';
import { useQuit, useRuntime } from '../hooks/useRuntime';

export function DayEndSheet({ onClose }: { onClose(): void }): ReactNode {
  const runtime = useRuntime();
  const [hour, setHour] = useState(useQuit().profile.dayEndHour);
  return (
    <FormSheet
      title="Day end"
      value={hour}
      onSubmit={(dayEndHour) => setDayEnd(runtime, dayEndHour)}
      onClose={onClose}
    >
      <Stepper
        label="Day end"
        value={hour}
        range={{ min: 0, max: MAX_DAY_END_HOUR, step: 1 }}
        verbs={{ decrease: 'Earlier', increase: 'Later' }}
        onChange={setHour}
        formatValue={(value) => describeDayEnd(value, runtime.formatter)}
      />
      <Text color="muted">
        If you work nights, end the day after your shift, so that midnight doesn’t cut it in two.
        Saved logs keep their day, and reminders keep their clock time.
      </Text>
    </FormSheet>
  );
}
