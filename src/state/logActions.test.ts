import { millisecondsInMinute } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { COFFEE, COLD_TURKEY, getDay, getInstant } from '../../test/support/builders';
import { advanceDays, buildDraft, createOnboardedDevice } from '../../test/support/quitHelpers';
import { createTestDevice, type TestDevice } from '../../test/support/testDevice';
import { addDays } from '../domain/days';
import { listLogsAfterDay } from '../domain/logs';
import { createTimeOfDay } from '../domain/time';
import { deleteLog, logUsualDrink, saveLog, saveLogDraft } from './logActions';

describe('saveLogDraft', () => {
  it('shows 80 mg for a 160 mg can 5 hours ago', async () => {
    const device = await createOnboardedDevice();
    await saveLogDraft(
      device.runtime,
      buildDraft({ pickedTime: { date: getDay(1), time: createTimeOfDay(3) } }),
    );
    expect(device.getQuit().outlook.loadMg).toBeCloseTo(80);
  });

  it('uses the moment of saving for a time left at now', async () => {
    const device = await createOnboardedDevice();
    device.clock.setNow(getInstant(2, '00:01'));
    await saveLogDraft(device.runtime, buildDraft());
    expect(device.listLogs()).toMatchObject([{ loggedAt: getInstant(2, '00:01'), day: getDay(2) }]);
  });

  it.each([
    ['future', 1, createTimeOfDay(8, 1)],
    ['48 hours', -1, createTimeOfDay(7, 59)],
  ])('refuses a time with the reason "%s"', async (reason, dayNumber, time) => {
    const device = await createOnboardedDevice();
    const result = await saveLogDraft(
      device.runtime,
      buildDraft({ pickedTime: { date: getDay(dayNumber), time } }),
    );
    expect(result).toEqual({ ok: false, message: expect.stringContaining(reason) });
    expect(device.listLogs()).toEqual([]);
  });

  it('writes one log when a draft is saved twice', async () => {
    const device = await createOnboardedDevice();
    const draft = buildDraft({ count: 1.5 });
    await Promise.all([saveLogDraft(device.runtime, draft), saveLogDraft(device.runtime, draft)]);
    expect(device.listLogs()).toMatchObject([{ caffeineMg: 240 }]);
  });

  it('keeps the day and UTC offset when only the count is edited in another time zone', async () => {
    const device = await createOnboardedDevice();
    const original = await logUsualDrink(device.runtime, 1);
    device.clock.setTimeZone('Pacific/Honolulu');
    await saveLogDraft(device.runtime, buildDraft({ original, count: 2 }));
    expect(device.listLogs()).toEqual([{ ...original, count: 2, caffeineMg: 320 }]);
  });

  it('logs on yesterday after the 23-hour day in Berlin', async () => {
    const device = await createTestDevice({
      now: Date.parse('2027-03-29T00:30+02:00'),
      timeZone: 'Europe/Berlin',
    });
    await device.startQuit();
    const date = addDays(device.getQuit().progress.today.day, -1);
    await saveLogDraft(
      device.runtime,
      buildDraft({ pickedTime: { date, time: createTimeOfDay(15) } }),
    );
    expect(device.listLogs()).toMatchObject([
      { day: '2027-03-28', loggedAt: Date.parse('2027-03-28T15:00+02:00') },
    ]);
  });

  it('accepts a past time during the first pass of the repeated hour in Berlin', async () => {
    const device = await createTestDevice({
      now: Date.parse('2027-10-31T02:45+02:00'),
      timeZone: 'Europe/Berlin',
    });
    await device.startQuit();
    const result = await saveLogDraft(
      device.runtime,
      buildDraft({ pickedTime: { date: '2027-10-31', time: createTimeOfDay(2, 30) } }),
    );
    expect(result.ok).toBe(true);
  });
});

describe('deleteLog', () => {
  it('updates the cans and the load', async () => {
    const device = await createOnboardedDevice();
    const log = await logUsualDrink(device.runtime, 1);
    await deleteLog(device.runtime, log.id);
    expect(device.getQuit()).toMatchObject({
      progress: { today: { cans: 0 } },
      outlook: { loadMg: 0 },
    });
  });

  it('is undone by saveLog, also after a restart', async () => {
    const device = await createOnboardedDevice();
    const log = await logUsualDrink(device.runtime, 1);
    await deleteLog(device.runtime, log.id);
    await saveLog(device.runtime, log);
    await device.restartApp();
    expect(device.listLogs()).toEqual([log]);
  });

  it('restores the streak that a wrong can broke yesterday', async () => {
    const device = await createOnboardedDevice(COLD_TURKEY);
    await advanceDays(device, 6);
    const log = await logUsualDrink(device.runtime, 1);
    await advanceDays(device, 1);
    await deleteLog(device.runtime, log.id);
    expect(device.getQuit().progress.totals.streak).toBe(7);
  });
});

describe('the streak', () => {
  it('is kept until the end of a day that is already over target', async () => {
    const device = await createOnboardedDevice(COLD_TURKEY);
    await advanceDays(device, 3);
    await logUsualDrink(device.runtime, 1);
    expect(device.getQuit().progress).toMatchObject({
      today: { isClean: false },
      totals: { streak: 3 },
    });
  });

  it('resets at midnight after a can on cold turkey', async () => {
    const device = await createOnboardedDevice(COLD_TURKEY);
    await advanceDays(device, 3);
    await logUsualDrink(device.runtime, 1);
    await device.resumeApp(getInstant(5, '00:00'));
    expect(device.getQuit().progress.closedDays.at(-1)).toMatchObject({
      isClean: false,
      totals: { streak: 0 },
    });
  });

  it.each([
    ['foreground', (device: TestDevice) => device.clock.advanceBy(2 * millisecondsInMinute)],
    ['background', (device: TestDevice) => device.resumeApp(Date.parse('2027-03-15T07:00-04:00'))],
  ])('grows when a 23-hour day at target ends in the %s', async (_, passMidnight) => {
    const device = await createTestDevice({
      now: Date.parse('2027-03-11T08:00-05:00'),
      timeZone: 'America/New_York',
    });
    await device.startQuit({}, { baselineCans: 2 });
    await device.resumeApp(Date.parse('2027-03-14T23:59-04:00'));
    await logUsualDrink(device.runtime, 2);
    expect(device.getQuit().progress).toMatchObject({ today: { cans: 2 }, totals: { streak: 3 } });
    await passMidnight(device);
    expect(device.getQuit().progress).toMatchObject({ today: { cans: 0 }, totals: { streak: 4 } });
  });

  it('counts a day once when travel from New York to Los Angeles reopens it', async () => {
    const device = await createTestDevice({
      now: Date.parse('2027-01-02T00:30-05:00'),
      timeZone: 'America/New_York',
    });
    await device.startQuit(COLD_TURKEY);
    await advanceDays(device, 10);
    device.clock.setTimeZone('America/Los_Angeles');
    await device.resumeApp();
    expect(device.getQuit().progress).toMatchObject({
      today: { day: '2027-01-11' },
      totals: { streak: 9 },
    });
    await device.resumeApp(Date.parse('2027-01-12T00:01-08:00'));
    expect(device.getQuit().progress.totals.streak).toBe(10);
  });

  it('keeps its best value and the clean days after a slip', async () => {
    const device = await createOnboardedDevice(COLD_TURKEY);
    await advanceDays(device, 12);
    await advanceDays(device, 1, 1);
    await advanceDays(device, 3);
    expect(device.getQuit().progress).toMatchObject({
      dayNumber: 17,
      totals: { streak: 3, bestStreak: 12, cleanDayCount: 15 },
    });
  });
});

it.each([
  ['a coffee', { drink: COFFEE }],
  ['a can before onboarding', { pickedTime: { date: getDay(1), time: createTimeOfDay(7) } }],
  ['a can before Day 1', { pickedTime: { date: getDay(0), time: createTimeOfDay(23) } }],
])('counts %s toward the load only on cold turkey', async (_, overrides) => {
  const device = await createOnboardedDevice(COLD_TURKEY);
  await saveLogDraft(device.runtime, buildDraft(overrides));
  expect(device.getQuit().outlook.loadMg).toBeGreaterThan(40);
  await advanceDays(device, 1);
  expect(device.getQuit().progress.totals.streak).toBe(1);
});

describe('with the clock set to before Day 1', () => {
  it('keeps the logs reachable', async () => {
    const device = await createOnboardedDevice();
    await advanceDays(device, 3, 1);
    await device.resumeApp(getInstant(-400));
    const { records, progress } = device.getQuit();
    expect(listLogsAfterDay(records.logsByDay, progress.today.day)).toHaveLength(3);
  });

  it('shows Day 1 and its target', async () => {
    const device = await createOnboardedDevice(COLD_TURKEY);
    await device.resumeApp(getInstant(-400));
    expect(device.getQuit().progress).toMatchObject({ dayNumber: 1, today: { targetCans: 0 } });
  });
});
