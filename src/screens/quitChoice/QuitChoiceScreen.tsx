import { useState, type ReactNode } from 'react';
import type { HealthFlag } from '../../domain/doseNotices';
import { resolvePlanForm, type PlanForm } from '../../domain/planForm';
import { getLocalDay } from '../../domain/time';
import { estimateLastDoseAt } from '../../domain/withdrawal';
import { startQuit } from '../../state/planActions';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Screen } from '../../ui/Screen';
import { Heading } from '../../ui/Text';
import { DayField } from '../components/DayField';
import { HealthFlagList } from '../components/HealthFlagList';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useForm } from '../hooks/useForm';
import { useAppState, useRuntime } from '../hooks/useRuntime';
import type { RootScreenProps } from '../navigation/routes';
import { PlanFields } from './PlanFields';
import { PlanPreview } from './PlanPreview';

export function QuitChoiceScreen({ navigation, route }: RootScreenProps<'QuitChoice'>): ReactNode {
  const { answers } = route.params;
  const runtime = useRuntime();
  const { clock } = runtime.services;
  const now = useAppState((state) => state.now);
  const today = getLocalDay(now, clock);
  const drinksCans = answers.baselineCans > 0;

  const { form, updateForm } = useForm<PlanForm>(() => ({
    mode: drinksCans ? 'taper' : 'cold',
    speed: 'steady',
    startDate: today,
  }));
  const [healthFlags, setHealthFlags] = useState<HealthFlag[]>([]);
  const choice = resolvePlanForm(form, answers.baselineCans, today);
  const lastDoseAt = estimateLastDoseAt(
    { ...answers, dayEndHour: 0 },
    choice.startDate,
    now,
    clock,
  );
  const start = useAsyncAction(() => startQuit(runtime, answers, choice, healthFlags));

  return (
    <Screen onBack={navigation.goBack}>
      <Heading variant="display">Choose your quit</Heading>
      <PlanFields form={form} isTaperOffered={drinksCans} onChange={updateForm} />
      <DayField
        label="Start date"
        value={choice.startDate}
        today={today}
        earliestDay={today}
        onChange={(startDate) => updateForm({ startDate })}
      />
      <PlanPreview choice={choice} today={today} lastDoseAt={drinksCans ? lastDoseAt : null}>
        <Heading>Does any of this apply?</Heading>
        <HealthFlagList flags={healthFlags} onChange={setHealthFlags} />
        <Message text={start.error} />
        {/* Not pinned, so that nobody starts without passing the health flags. */}
        <Button label="Start my quit" onPress={start.runAction} />
      </PlanPreview>
    </Screen>
  );
}
