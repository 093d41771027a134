import { expect, test } from 'vitest';
import { logUsualDrink } from '../../src/state/logActions';
import { createTestDevice } from './testDevice';

test('a log survives a restart', async () => {
  const device = await createTestDevice();
  await device.startQuit();
  const log = await logUsualDrink(device.runtime, 1);
  await device.restartApp();
  expect(device.listLogs()).toEqual([log]);
});

test('the clock follows daylight saving time in its IANA zone', async () => {
  const { clock } = await createTestDevice({ timeZone: 'America/St_Johns' });
  expect(clock.getUtcOffsetMinutes(Date.parse('2027-01-01'))).toBe(-210);
  expect(clock.getUtcOffsetMinutes(Date.parse('2027-07-01'))).toBe(-150);
});
