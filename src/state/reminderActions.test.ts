import { expect, test } from 'vitest';
import { buildDailyLogs, getInstant } from '../../test/support/builders';
import { createTestDevice, type TestDevice } from '../../test/support/testDevice';
import { REMINDER_TEXTS } from '../content/reminderText';
import { createTimeOfDay } from '../domain/time';
import { saveLog } from './logActions';
import { answerPanic, resumeOrCreatePanic, savePanic } from './panicActions';
import {
  getDailyReminderStatus,
  getDangerReminderStatus,
  setDailyRemindersEnabled,
  setDangerReminderEnabled,
  setReminderTimes,
} from './reminderActions';

async function createRemindedDevice() {
  const device = await createTestDevice();
  await device.startQuit();
  await setDailyRemindersEnabled(device.runtime, true);
  return device;
}

async function startPanic({ runtime, clock }: TestDevice) {
  const session = resumeOrCreatePanic(runtime);
  await savePanic(runtime, session, false);
  await clock.flushTasks();
  return session;
}

function listTriggers(device: TestDevice) {
  return [...device.reminders.remindersById.values()].map(({ trigger }) => trigger);
}

function createDailyTrigger(hour: number, minute = 0) {
  return { type: 'daily', time: createTimeOfDay(hour, minute) };
}

test('the app never prompts without a tap', async () => {
  const device = await createTestDevice();
  await device.startQuit();
  await startPanic(device);
  await device.restartApp();
  expect(device.reminders.hasPrompted).toBe(false);
  expect(getDailyReminderStatus(device.getState())).toBe('off');
});

test('turning reminders on after a refusal shows them as blocked', async () => {
  const device = await createTestDevice();
  await device.startQuit();
  device.reminders.behavior = 'refused';
  await setDailyRemindersEnabled(device.runtime, true);
  expect(getDailyReminderStatus(device.getState())).toBe('blocked');
  expect(listTriggers(device)).toEqual([]);
});

test('the default reminders start once permission is granted in Settings', async () => {
  const device = await createTestDevice();
  await device.startQuit();
  device.reminders.hasPrompted = true;
  await device.resumeApp();
  expect(getDailyReminderStatus(device.getState())).toBe('on');
  expect(listTriggers(device)).toEqual([createDailyTrigger(14), createDailyTrigger(21)]);
});

test('five launches and a changed time leave one reminder at each time', async () => {
  const device = await createRemindedDevice();
  for (let launchCount = 0; launchCount < 5; launchCount += 1) await device.restartApp();
  await setReminderTimes(device.runtime, { dayCloseTime: createTimeOfDay(22, 30) });
  expect(listTriggers(device)).toEqual([createDailyTrigger(14), createDailyTrigger(22, 30)]);
});

test('turning reminders off cancels them', async () => {
  const device = await createRemindedDevice();
  await setDailyRemindersEnabled(device.runtime, false);
  expect(listTriggers(device)).toEqual([]);
});

test('reminders are scheduled again on foreground', async () => {
  const device = await createRemindedDevice();
  device.reminders.remindersById.clear();
  await device.resumeApp();
  expect(listTriggers(device)).toHaveLength(2);
});

test('the danger reminder fires 15 minutes before the danger hour', async () => {
  const device = await createRemindedDevice();
  await setDangerReminderEnabled(device.runtime, true);
  for (const log of buildDailyLogs([1, 1, 1, 1, 1, 1])) await saveLog(device.runtime, log);
  await device.resumeApp(getInstant(7));
  expect(getDangerReminderStatus(device.getState())).toBe('on');
  expect(listTriggers(device)).toContainEqual(createDailyTrigger(11, 45));
});

test('Panic schedules a reminder for its deadline', async () => {
  const device = await createRemindedDevice();
  const { endsAt } = await startPanic(device);
  expect(device.reminders.remindersById.get('panicEnd')).toMatchObject({
    trigger: { type: 'once', instant: endsAt },
    linkPath: 'panic',
  });
});

test('ending Panic early cancels its reminder', async () => {
  const device = await createRemindedDevice();
  const session = await startPanic(device);
  await savePanic(device.runtime, { ...session, endsAt: device.clock.getNow() }, false);
  await device.clock.flushTasks();
  expect(device.reminders.remindersById.has('panicEnd')).toBe(false);
});

test('answering Panic cancels its reminder', async () => {
  const device = await createRemindedDevice();
  await answerPanic(device.runtime, await startPanic(device), true);
  await device.clock.flushTasks();
  expect(device.reminders.remindersById.has('panicEnd')).toBe(false);
});

test('no reminder text reveals the habit on a lock screen', () => {
  const texts = Object.values(REMINDER_TEXTS).flatMap(({ title, body }) => [title, body]);
  expect(texts.join(' ')).not.toMatch(/caffeine|drink|\bcans?\b|\bmg\b|crav|streak|\d/i);
});
