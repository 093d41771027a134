import { CLEAR_MODELS, measureModel, NOISY_MODELS } from '../support/dangerHourUsers';

/** Seeds below this one are for development. */
const FIRST_MEASUREMENT_SEED = 1_000_000;
const USER_COUNT = 1000;

const firstSeed = Number(process.argv[2] ?? FIRST_MEASUREMENT_SEED);
if (!Number.isInteger(firstSeed))
  throw new Error(`firstSeed must be an integer, got "${process.argv[2]}"`);

console.table(
  [...CLEAR_MODELS, ...NOISY_MODELS].map((model) => ({
    model: model.name,
    ...measureModel(model, firstSeed, USER_COUNT),
  })),
);
