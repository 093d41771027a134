import * as v from 'valibot';

const MAX_DRINK_NAME_LENGTH = 40;
const MIN_CUSTOM_VOLUME_ML = 50;

const NAME_MESSAGE = `Give it a name of 1 to ${MAX_DRINK_NAME_LENGTH} characters.`;
const CAFFEINE_MESSAGE = 'Enter 1 to 600 mg, for the whole can.';
const VOLUME_MESSAGE = 'Enter 50 to 1000 ml.';

export const DrinkNameSchema = v.pipe(
  v.string(),
  v.nonEmpty(NAME_MESSAGE),
  v.check((name) => [...name].length <= MAX_DRINK_NAME_LENGTH, NAME_MESSAGE),
);

export const DrinkCaffeineSchema = v.pipe(
  v.number(),
  v.minValue(1, CAFFEINE_MESSAGE),
  v.maxValue(600, CAFFEINE_MESSAGE),
);

const VolumeSchema = v.pipe(
  v.number(),
  v.minValue(1, VOLUME_MESSAGE),
  v.maxValue(1000, VOLUME_MESSAGE),
);

/** A typed volume. A copy of a catalog drink, such as an espresso, may keep a smaller one. */
export const CustomVolumeSchema = v.pipe(
  VolumeSchema,
  v.minValue(MIN_CUSTOM_VOLUME_ML, VOLUME_MESSAGE),
);

/** The fields that a log copies from its drink. */
export const LoggedDrinkSchema = v.object({
  id: v.string(),
  name: DrinkNameSchema,
  /** Only `energy` counts as cans. Both kinds count as caffeine. */
  kind: v.picklist(['energy', 'other']),
  caffeineMg: DrinkCaffeineSchema,
});

export const DrinkSchema = v.object({
  ...LoggedDrinkSchema.entries,
  volumeMl: VolumeSchema,
  sugarFree: v.boolean(),
});

export type LoggedDrink = v.InferOutput<typeof LoggedDrinkSchema>;
export type Drink = v.InferOutput<typeof DrinkSchema>;

export type Market = 'US' | 'UK-EU' | 'CA' | 'AU';

export interface CatalogDrink extends Drink {
  brand: string;
  market: Market;
}
