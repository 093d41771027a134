import { expect, it } from 'vitest';
import { commitChanges } from '../../src/state/commit';
import { createTestDevice } from '../../test/support/testDevice';
import { createScenarioData } from './scenarioData';

async function loadQuit(overrides = {}) {
  const device = await createTestDevice({
    now: Date.parse('2027-04-02T00:30+02:00'),
    timeZone: 'Europe/Berlin',
  });
  const scenario = {
    plan: 'steady',
    baseline: 3,
    days: 11,
    cans: 2,
    access: 'active',
    ...overrides,
  } as const;
  await commitChanges(device.runtime, createScenarioData(scenario, device.clock));
  return device.getQuit();
}

it('starts the quit `days` days ago, with no can today', async () => {
  expect((await loadQuit()).progress).toMatchObject({
    dayNumber: 12,
    today: { cans: 0, targetCans: 2.5 },
    totals: { streak: 11 },
  });
});

it('logs single cans on each past day, across a DST change', async () => {
  const { closedDays } = (await loadQuit({ cans: 2.5 })).progress;
  expect(closedDays.map(({ logs }) => logs.map((log) => log.count))).toEqual(
    Array(11).fill([1, 1, 0.5]),
  );
});

it('includes the holds that daily visits would have stored', async () => {
  expect((await loadQuit({ cans: 4 })).records.hold.size).toBe(2);
});
