import type { ReactNode } from 'react';
import { findCatalogDrink } from '../../content/catalog';
import { validateDrinkForm, type DrinkForm } from '../../domain/drinkForm';
import type { Drink } from '../../domain/drinks';
import { saveCustomDrink } from '../../state/profileActions';
import { ChipGroup } from '../../ui/Chip';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { ToggleRow } from '../../ui/ToggleRow';
import { FormSheet } from '../components/FormSheet';
import { useForm } from '../hooks/useForm';
import { useAppState, useRuntime } from '../hooks/useRuntime';

const COMMON_VOLUMES_ML = [250, 355, 473, 500];

interface DrinkEditorProps {
  /** A custom drink to edit, a catalog drink to copy, or null for a new drink. */
  source: Drink | null;
  initialName?: string;
  isEnergyOnly?: boolean;
  onSaved?(drink: Drink): void;
  onClose(): void;
}

export function DrinkEditor({
  source,
  initialName = '',
  isEnergyOnly = false,
  onSaved,
  onClose,
}: DrinkEditorProps): ReactNode {
  const runtime = useRuntime();
  const isCopy = source !== null && findCatalogDrink(source.id) !== undefined;
  const isUsual = useAppState(
    ({ quit }) => quit !== null && quit.profile.usualDrink.id === source?.id,
  );
  const { form, updateForm, isDirty } = useForm<DrinkForm>(() => ({
    id: source && !isCopy ? source.id : runtime.services.createId(),
    name: source?.name ?? initialName,
    kind: source?.kind ?? 'energy',
    caffeineMg: String(source?.caffeineMg ?? ''),
    volumeMl: String(source?.volumeMl ?? ''),
    sugarFree: source?.sugarFree ?? false,
  }));
  const { value, errors } = validateDrinkForm(form, source);

  async function saveDrink(drink: Drink): Promise<void> {
    await saveCustomDrink(runtime, drink, isUsual);
    onSaved?.(drink);
  }

  return (
    <FormSheet
      title="Custom drink"
      submitLabel="Save drink"
      value={value}
      isDirty={isDirty}
      onSubmit={saveDrink}
      onClose={onClose}
    >
      {(showsErrors) => (
        <>
          {source && (
            <Text color="muted">
              {isCopy && 'Figures vary by market and year, so go by your can. This saves a copy. '}
              Earlier logs keep their figures.
            </Text>
          )}
          <TextField
            label="Name"
            value={form.name}
            onChangeText={(name) => updateForm({ name })}
            error={showsErrors ? errors.name : null}
            autoCapitalize="words"
          />
          <TextField
            label="Caffeine in mg"
            hint="Labels often give it per 100 ml or per serving. Enter the total."
            inputMode="decimal"
            value={form.caffeineMg}
            onChangeText={(caffeineMg) => updateForm({ caffeineMg })}
            error={showsErrors ? errors.caffeineMg : null}
          />
          <TextField
            label="Volume in ml"
            inputMode="decimal"
            value={form.volumeMl}
            onChangeText={(volumeMl) => updateForm({ volumeMl })}
            error={showsErrors ? errors.volumeMl : null}
          />
          <ChipGroup
            label="Common sizes"
            options={COMMON_VOLUMES_ML.map((volumeMl) => ({
              label: runtime.formatter.formatVolume(volumeMl),
              value: String(volumeMl),
            }))}
            value={form.volumeMl}
            onChange={(volumeMl) => updateForm({ volumeMl })}
          />
          <List label="Drink type">
            <ToggleRow
              title="Sugar-free"
              isOn={form.sugarFree}
              onChange={(sugarFree) => updateForm({ sugarFree })}
            />
            {!isEnergyOnly && !isUsual && (
              <ToggleRow
                title="Energy drink"
                detail="Turn off for coffee, tea or cola. They count as caffeine, but not as cans."
                isOn={form.kind === 'energy'}
                onChange={(isEnergy) => updateForm({ kind: isEnergy ? 'energy' : 'other' })}
              />
            )}
          </List>
        </>
      )}
    </FormSheet>
  );
}
