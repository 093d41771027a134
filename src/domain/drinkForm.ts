import * as v from 'valibot';
import {
  CustomVolumeSchema,
  DrinkCaffeineSchema,
  DrinkNameSchema,
  DrinkSchema,
  type Drink,
} from './drinks';
import { ML_PER_FLUID_OUNCE } from './formatter';
import { validateForm, type FormResult } from './formValidation';
import { createNumberTextSchema } from './numberText';

/** A custom drink as typed. */
export interface DrinkForm extends Omit<Drink, 'caffeineMg' | 'volumeMl'> {
  caffeineMg: string;
  volumeMl: string;
}

const NameTextSchema = v.pipe(
  v.string(),
  v.normalize(),
  v.transform((name) => name.replace(/[\s\0-\x1f]+/g, ' ').trim()),
  DrinkNameSchema,
);

const VolumeTextSchema = v.pipe(
  createNumberTextSchema({
    threeDigitTail: 'thousands',
    unitFactors: [
      [/^(fl ?)?(oz|ounces?)$/i, ML_PER_FLUID_OUNCE],
      [/^cl$/i, 10],
      [/^(l|liters?|litres?)$/i, 1000],
    ],
  }),
  v.transform(Math.round),
);

/** `source` is the drink being edited or copied. Its volume stays valid even when under 50 ml. */
export function validateDrinkForm(
  form: DrinkForm,
  source: Drink | null,
): FormResult<DrinkForm, Drink> {
  const keepsSourceVolume = form.volumeMl.trim() === String(source?.volumeMl);
  const schema = v.object({
    ...DrinkSchema.entries,
    name: NameTextSchema,
    caffeineMg: v.pipe(createNumberTextSchema(), DrinkCaffeineSchema),
    volumeMl: keepsSourceVolume ? VolumeTextSchema : v.pipe(VolumeTextSchema, CustomVolumeSchema),
  });
  return validateForm(schema, form);
}
