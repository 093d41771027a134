import { expect, test, vi } from 'vitest';
import { createFakeEvents } from '../../dev/fakes/fakeEvents';
import { createManualClock } from '../../test/support/manualClock';
import { createSyncWorker, MAX_RETRY_DELAY_MS, SYNC_DELAY_MS, type RunOutcome } from './syncWorker';

function createTestWorker(outcome: RunOutcome) {
  const clock = createManualClock(0);
  const events = createFakeEvents();
  const runTimes: number[] = [];
  const task = vi.fn(async () => {
    runTimes.push(clock.getNow());
    return outcome;
  });
  return { clock, events, runTimes, task, worker: createSyncWorker({ clock, events }, task) };
}

test('the retry delay doubles after each failure', async () => {
  const { clock, runTimes, worker } = createTestWorker({ shouldRetry: true });
  await worker.runNow();
  await clock.advanceBy(40_000);
  expect(runTimes).toEqual([0, 5_000, 15_000, 35_000]);
});

test('the retry delay has a maximum', async () => {
  const { clock, runTimes, worker } = createTestWorker({ shouldRetry: true });
  await worker.runNow();
  await clock.advanceBy(5 * MAX_RETRY_DELAY_MS);
  expect(runTimes.at(-1)! - runTimes.at(-2)!).toBe(MAX_RETRY_DELAY_MS);
});

test('a rejection is retried', async () => {
  const { clock, runTimes, task, worker } = createTestWorker({ shouldRetry: false });
  task.mockRejectedValueOnce(new Error('I/O error'));
  await worker.runNow();
  await clock.advanceBy(MAX_RETRY_DELAY_MS);
  expect(runTimes).toEqual([5_000]);
});

test('several scheduled runs become one', async () => {
  const { clock, runTimes, worker } = createTestWorker({ shouldRetry: false });
  worker.scheduleRun();
  worker.scheduleRun();
  await clock.advanceBy(MAX_RETRY_DELAY_MS);
  expect(runTimes).toEqual([SYNC_DELAY_MS]);
});

test('a scheduled run starts at once when the app leaves the foreground', async () => {
  const { clock, events, runTimes, worker } = createTestWorker({ shouldRetry: true });
  worker.scheduleRun();
  events.emitForeground(false);
  await clock.advanceBy(MAX_RETRY_DELAY_MS);
  expect(runTimes).toEqual([0]);
});

test('a stopped worker does not retry', async () => {
  const { clock, runTimes, worker } = createTestWorker({ shouldRetry: true });
  await worker.runNow();
  worker.stop();
  await clock.advanceBy(MAX_RETRY_DELAY_MS);
  expect(runTimes).toEqual([0]);
});
