import type { ReactNode } from 'react';
import { TRIGGER_LABELS } from '../../content/labels';
import { TRIGGERS, type Trigger } from '../../domain/cravings';
import { tagCraving } from '../../state/panicActions';
import { ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useAppState, useRuntime } from '../hooks/useRuntime';

const LABEL = 'What set it off?';
const OPTIONS = TRIGGERS.map((trigger) => ({ value: trigger, label: TRIGGER_LABELS[trigger] }));

/** Tags a craving that is already saved. Each tap is saved at once. */
export function TriggerPicker({ cravingId }: { cravingId: string }): ReactNode {
  const runtime = useRuntime();
  const craving = useAppState((state) => state.records.craving.get(cravingId));
  const tag = useAsyncAction((trigger: Trigger) => tagCraving(runtime, { id: cravingId }, trigger));
  if (!craving) return null;
  return (
    <Field label={LABEL} error={tag.error}>
      <ChipGroup label={LABEL} options={OPTIONS} value={craving.trigger} onChange={tag.runAction} />
    </Field>
  );
}
