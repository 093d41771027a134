import { expect, test } from 'vitest';
import { runSimulation } from './runSimulation';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);

test.each(SEEDS)('three devices keep every invariant with seed %i', async (seed) => {
  await expect(runSimulation(seed)).resolves.toBeUndefined();
});
