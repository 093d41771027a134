import { useState, type ReactNode } from 'react';
import {
  getDailyReminderStatus,
  setDailyRemindersEnabled,
  setReminderTimes,
} from '../../state/reminderActions';
import { List } from '../../ui/List';
import { NavigationRow } from '../../ui/ListRow';
import { Message } from '../../ui/Message';
import { ToggleRow } from '../../ui/ToggleRow';
import { FormSheet } from '../components/FormSheet';
import { RemindersBlocked } from '../components/RemindersBlocked';
import { TimeField } from '../components/TimeField';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useForm } from '../hooks/useForm';
import { useAppState, useRuntime } from '../hooks/useRuntime';
import { Section } from './Section';

function ReminderTimesSheet({ onClose }: { onClose(): void }): ReactNode {
  const runtime = useRuntime();
  const { form, updateForm } = useForm(() => {
    const { checkInTime, dayCloseTime } = runtime.state.getState().settings;
    return { checkInTime, dayCloseTime };
  });
  return (
    <FormSheet
      title="Reminder times"
      value={form}
      onSubmit={(times) => setReminderTimes(runtime, times)}
      onClose={onClose}
    >
      <TimeField
        label="Check-in"
        value={form.checkInTime}
        onChange={(checkInTime) => updateForm({ checkInTime })}
      />
      <TimeField
        label="Day close"
        value={form.dayCloseTime}
        onChange={(dayCloseTime) => updateForm({ dayCloseTime })}
      />
    </FormSheet>
  );
}

export function ReminderSection(): ReactNode {
  const runtime = useRuntime();
  const { formatTimeOfDay } = runtime.formatter;
  const status = useAppState(getDailyReminderStatus);
  const { checkInTime, dayCloseTime } = useAppState((state) => state.settings);
  const [isEditing, setIsEditing] = useState(false);
  const toggle = useAsyncAction((isOn: boolean) => setDailyRemindersEnabled(runtime, isOn));

  return (
    <Section title="Reminders">
      <List label="Reminder settings">
        <ToggleRow
          title="Daily reminders"
          detail="With Log a can and Panic one tap away"
          isOn={status !== 'off'}
          onChange={toggle.runAction}
        />
        <NavigationRow
          title="Reminder times"
          detail={`Check-in ${formatTimeOfDay(checkInTime)} · Day close ${formatTimeOfDay(dayCloseTime)}`}
          onPress={() => setIsEditing(true)}
        />
      </List>
      {status === 'blocked' && <RemindersBlocked />}
      <Message text={toggle.error} />
      {isEditing && <ReminderTimesSheet onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
