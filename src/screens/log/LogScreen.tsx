import type { ReactNode } from 'react';
import { describeAmount } from '../../content/labels';
import { resolveLogDraft, type LogDraft } from '../../domain/logDraft';
import { previewLog } from '../../domain/logPreview';
import { LOG_COUNT_RANGE, type CanLog } from '../../domain/logs';
import { saveLogDraft } from '../../state/logActions';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { Sheet } from '../../ui/Sheet';
import { Row } from '../../ui/Stack';
import { Stepper } from '../../ui/Stepper';
import { TriggerPicker } from '../components/TriggerPicker';
import { DrinkPicker } from '../drinks/DrinkPicker';
import { useOwnDrinks } from '../drinks/useDrinkSearch';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useForm } from '../hooks/useForm';
import { useQuit, useRuntime } from '../hooks/useRuntime';
import { useUndoableLogs } from '../hooks/useUndoableLogs';
import type { RootScreenProps } from '../navigation/routes';
import { LogPreviewCard } from './LogPreviewCard';
import { LogTimeField } from './LogTimeField';
import { LogVerdict } from './LogVerdict';

export function LogScreen({ navigation, route }: RootScreenProps<'Log'>): ReactNode {
  const { log: original = null, cravingId } = route.params ?? {};
  const runtime = useRuntime();
  const quit = useQuit();
  // A craving that was not held ended in a can, even for someone who mostly logs coffee.
  const mostUsedDrink = useOwnDrinks().find(({ kind }) => !cravingId || kind === 'energy');
  const { confirmSavedLog, deleteLogWithUndo } = useUndoableLogs();
  const { form: draft, updateForm: updateDraft } = useForm<LogDraft>(() => ({
    id: original?.id ?? runtime.services.createId(),
    drink: original?.drink ?? mostUsedDrink ?? quit.profile.usualDrink,
    count: original?.count ?? 1,
    pickedTime: null,
    original,
  }));

  const save = useAsyncAction(async () => {
    const result = await saveLogDraft(runtime, draft);
    if (!result.ok) return;
    confirmSavedLog(result.value, original);
    navigation.goBack();
  });
  const remove = useAsyncAction(async (log: CanLog) => {
    await deleteLogWithUndo(log);
    navigation.goBack();
  });

  const resolved = resolveLogDraft(draft, quit.now, quit.zone, quit.profile);
  const timeError = resolved.ok ? null : resolved.message;
  const preview = resolved.ok ? previewLog(quit, resolved.value, original) : null;
  const isAboutToDrink = !original && !draft.pickedTime && !cravingId;
  const offersPanic = isAboutToDrink && preview?.breaksDay === true;

  function describeCount(count: number): string {
    const amount = describeAmount({ ...draft, count }, runtime.formatter);
    return `${amount} · ${runtime.formatter.formatMg(draft.drink.caffeineMg * count)}`;
  }

  const footer = (
    <>
      {resolved.ok && preview && (
        <LogVerdict quit={quit} log={resolved.value} preview={preview} offersPanic={offersPanic} />
      )}
      {timeError && <Message tone="info" text="Fix the time to save this log." />}
      <Message text={save.error ?? remove.error} />
      <Row isWrapping>
        {original && (
          <Button
            label="Delete"
            variant="secondary"
            isInRow
            onPress={() => remove.runAction(original)}
          />
        )}
        {offersPanic && (
          <Button
            label="Panic first"
            variant="danger"
            isInRow
            onPress={() => navigation.replace('Panic')}
          />
        )}
        <Button label="Save" isInRow onPress={save.runAction} />
      </Row>
    </>
  );

  return (
    <Sheet
      title={original ? 'Edit log' : 'Log a can'}
      onClose={navigation.goBack}
      isTall
      footer={footer}
    >
      {cravingId !== undefined && <TriggerPicker cravingId={cravingId} />}
      <DrinkPicker
        selectedId={draft.drink.id}
        onSelect={(drink) => updateDraft({ drink })}
        initialRowCount={2}
      />
      <Stepper
        label="Count"
        value={draft.count}
        range={LOG_COUNT_RANGE}
        onChange={(count) => updateDraft({ count })}
        formatValue={describeCount}
      />
      <LogTimeField
        draft={draft}
        error={timeError}
        onChange={(pickedTime) => updateDraft({ pickedTime })}
      />
      {preview && <LogPreviewCard quit={quit} preview={preview} />}
    </Sheet>
  );
}
