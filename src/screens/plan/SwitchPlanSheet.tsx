import type { ReactNode } from 'react';
import { validateNumberText } from '../../domain/numberText';
import { resolvePlanForm, TaperBaselineSchema, type PlanForm } from '../../domain/planForm';
import { FLOOR_CANS } from '../../domain/plans';
import { getEarliestSwitchDay, suggestBaseline } from '../../domain/planSwitch';
import { MAX_CANS_PER_DAY } from '../../domain/profile';
import { estimateLastDoseAt, findLastDose } from '../../domain/withdrawal';
import { switchPlan } from '../../state/planActions';
import { Text } from '../../ui/Text';
import { DayField } from '../components/DayField';
import { FormSheet } from '../components/FormSheet';
import { NumberField } from '../components/NumberField';
import { useForm } from '../hooks/useForm';
import { useQuit, useRuntime } from '../hooks/useRuntime';
import { PlanFields } from '../quitChoice/PlanFields';
import { PlanPreview } from '../quitChoice/PlanPreview';
import { HealthFlagAdvice } from './HealthFlagAdvice';

export function SwitchPlanSheet({ onClose }: { onClose(): void }): ReactNode {
  const runtime = useRuntime();
  const { progress, profile, outlook, now, zone } = useQuit();
  const today = progress.today.day;
  const earliestDay = getEarliestSwitchDay(progress);
  const suggestedCans = suggestBaseline(progress);

  const { form, updateForm } = useForm<PlanForm & { baselineCans: string }>(() => ({
    mode: 'taper',
    speed: 'steady',
    startDate: earliestDay,
    baselineCans: suggestedCans === null ? '' : runtime.formatter.formatNumber(suggestedCans),
  }));
  const baseline = validateNumberText(form.baselineCans, TaperBaselineSchema);
  const isValid = form.mode === 'cold' || baseline.ok;
  const choice = resolvePlanForm(form, baseline.ok ? baseline.value : 0, earliestDay);
  const lastDose = choice.startDate === today ? findLastDose(outlook.recentLogs, now) : null;
  const lastDoseAt = lastDose?.loggedAt ?? estimateLastDoseAt(profile, choice.startDate, now, zone);

  return (
    <FormSheet
      title="Switch plan"
      submitLabel="Start this plan"
      value={isValid ? choice : null}
      onSubmit={(validChoice) => switchPlan(runtime, validChoice)}
      onClose={onClose}
    >
      {(showsErrors) => (
        <>
          <Text color="muted">
            Your logs and your streak stay. Past days keep the plan they had.
          </Text>
          <PlanFields form={form} onChange={updateForm} />
          {form.mode === 'taper' && (
            <NumberField
              label="Cans per day to start from"
              hint={
                suggestedCans === null
                  ? 'There is no full week of logs to go by. Enter what you drink now.'
                  : `Your last seven days suggest ${runtime.formatter.formatCans(suggestedCans)}.`
              }
              text={form.baselineCans}
              error={showsErrors && !baseline.ok ? baseline.message : null}
              range={{ min: FLOOR_CANS, max: MAX_CANS_PER_DAY, step: 0.5 }}
              typicalValue={Math.max(1, progress.today.targetCans)}
              onChangeText={(baselineCans) => updateForm({ baselineCans })}
            />
          )}
          <DayField
            label="Start date"
            value={choice.startDate}
            today={today}
            earliestDay={earliestDay}
            note={earliestDay > today ? 'Today has a can logged, so it keeps its plan.' : undefined}
            onChange={(startDate) => updateForm({ startDate })}
          />
          {isValid && (
            <PlanPreview choice={choice} today={today} lastDoseAt={lastDoseAt}>
              <HealthFlagAdvice />
            </PlanPreview>
          )}
        </>
      )}
    </FormSheet>
  );
}
