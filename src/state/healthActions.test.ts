import { expect, test, vi } from 'vitest';
import { saveManyLogs } from '../../test/support/backupHelpers';
import { buildLog, getInstant } from '../../test/support/builders';
import { createSyncedPair, syncDevices } from '../../test/support/syncHelpers';
import { createTestDevice, type TestDevice } from '../../test/support/testDevice';
import { createLog } from '../domain/logs';
import { MAX_DELETE_ATTEMPT_COUNT } from '../sync/healthSync';
import { MAX_RETRY_DELAY_MS, SYNC_DELAY_MS } from '../sync/syncWorker';
import { setHealthSyncEnabled } from './healthActions';
import { deleteLog, logUsualDrink, saveLog } from './logActions';

async function createHealthDevice() {
  const device = await createTestDevice();
  await device.startQuit();
  await setHealthSyncEnabled(device.runtime, true);
  await device.clock.advanceBy(SYNC_DELAY_MS);
  return device;
}

function listSampleMg(device: TestDevice) {
  return [...device.health.samplesByLogId.values()].map(({ caffeineMg }) => caffeineMg);
}

async function waitForSampleMg(device: TestDevice) {
  await device.clock.advanceBy(SYNC_DELAY_MS);
  return listSampleMg(device);
}

test('deleting a log updates the count and the load, and removes the sample', async () => {
  const device = await createHealthDevice();
  const log = await logUsualDrink(device.runtime, 1);
  expect(await waitForSampleMg(device)).toEqual([160]);
  await deleteLog(device.runtime, log.id);
  expect(device.getQuit()).toMatchObject({
    progress: { today: { cans: 0 } },
    outlook: { loadMg: 0 },
  });
  expect(await waitForSampleMg(device)).toEqual([]);
});

test('Undo brings back the log and its sample', async () => {
  const device = await createHealthDevice();
  const log = await logUsualDrink(device.runtime, 1);
  await waitForSampleMg(device);
  await deleteLog(device.runtime, log.id);
  await waitForSampleMg(device);
  await saveLog(device.runtime, log);
  expect(device.listLogs()).toEqual([log]);
  expect(await waitForSampleMg(device)).toEqual([160]);
});

test('1.5 cans, edited to 1 and deleted, give one sample of 240 mg, one of 160, then none', async () => {
  const device = await createHealthDevice();
  const log = await logUsualDrink(device.runtime, 1.5);
  expect(await waitForSampleMg(device)).toEqual([240]);
  await saveLog(device.runtime, createLog(log.id, log.drink, 1, log));
  expect(await waitForSampleMg(device)).toEqual([160]);
  await deleteLog(device.runtime, log.id);
  expect(await waitForSampleMg(device)).toEqual([]);
});

test.each([
  ['refused', 'denied'],
  ['unavailable', 'unavailable'],
] as const)(
  'when access is %s, the toggle stays off and logging works',
  async (behavior, healthProblem) => {
    const device = await createTestDevice();
    await device.startQuit();
    device.health.behavior = behavior;
    await setHealthSyncEnabled(device.runtime, true);
    const log = await logUsualDrink(device.runtime, 1);
    expect(device.getState().settings).toMatchObject({ isHealthSyncEnabled: false, healthProblem });
    expect(device.listLogs()).toEqual([log]);
  },
);

test('a later revocation turns the toggle off', async () => {
  const device = await createHealthDevice();
  device.health.behavior = 'refused';
  await device.resumeApp();
  expect(device.getState().settings).toMatchObject({
    isHealthSyncEnabled: false,
    healthProblem: 'denied',
  });
});

test('allowing access in Settings resumes sync', async () => {
  const device = await createHealthDevice();
  device.health.behavior = 'refused';
  await device.resumeApp();
  await logUsualDrink(device.runtime, 1);
  device.health.behavior = 'allowed';
  await device.resumeApp();
  expect(device.getState().settings).toMatchObject({
    isHealthSyncEnabled: true,
    healthProblem: null,
  });
  expect(listSampleMg(device)).toEqual([160]);
});

test('a log is committed before any call to the health store', async () => {
  const device = await createHealthDevice();
  const getPermission = vi.spyOn(device.runtime.services.health, 'getPermission');
  await logUsualDrink(device.runtime, 1);
  await device.clock.flushTasks();
  expect(getPermission).not.toHaveBeenCalled();
});

test.each(['restartApp', 'resumeApp'] as const)('%s retries a failed write', async (method) => {
  const device = await createHealthDevice();
  device.health.behavior = 'failing';
  await logUsualDrink(device.runtime, 1);
  expect(await waitForSampleMg(device)).toEqual([]);
  device.health.behavior = 'allowed';
  await device[method]();
  expect(listSampleMg(device)).toEqual([160]);
});

test('a sample that the store refuses does not block the others', async () => {
  const device = await createHealthDevice();
  await saveLog(device.runtime, { ...buildLog(getInstant(9), 2), id: '0' });
  await logUsualDrink(device.runtime, 1);
  expect(await waitForSampleMg(device)).toEqual([160]);
});

test('deleting a sample that does not exist is attempted a bounded number of times', async () => {
  const device = await createHealthDevice();
  const deleteSample = vi.spyOn(device.runtime.services.health, 'deleteSample');
  const log = await logUsualDrink(device.runtime, 1);
  await deleteLog(device.runtime, log.id);
  await device.clock.advanceBy(MAX_DELETE_ATTEMPT_COUNT * MAX_RETRY_DELAY_MS);
  expect(deleteSample).toHaveBeenCalledTimes(MAX_DELETE_ATTEMPT_COUNT);
});

test('turning sync on writes the whole history', async () => {
  const device = await createTestDevice();
  await device.startQuit();
  await saveManyLogs(device, 250);
  await setHealthSyncEnabled(device.runtime, true);
  expect(await waitForSampleMg(device)).toHaveLength(250);
});

test('a log deleted while sync is off loses its sample once sync is on again', async () => {
  const device = await createHealthDevice();
  const log = await logUsualDrink(device.runtime, 1);
  await waitForSampleMg(device);
  await setHealthSyncEnabled(device.runtime, false);
  await deleteLog(device.runtime, log.id);
  expect(await waitForSampleMg(device)).toEqual([160]);
  await setHealthSyncEnabled(device.runtime, true);
  expect(await waitForSampleMg(device)).toEqual([]);
});

test('a pulled edit replaces the sample even when its stamp equals the local one', async () => {
  const { phone, tablet } = await createSyncedPair();
  const log = buildLog(phone.clock.getNow());
  for (const [index, device] of [phone, tablet].entries()) {
    device.cloud.behavior = 'offline';
    await setHealthSyncEnabled(device.runtime, true);
    await saveLog(device.runtime, createLog(log.id, log.drink, index + 1, log));
    await waitForSampleMg(device);
    device.cloud.behavior = 'online';
  }
  await syncDevices(phone, tablet, phone);
  expect(await waitForSampleMg(phone)).toEqual(await waitForSampleMg(tablet));
});
