import { describe, expect, it } from 'vitest';
import { COLD_TURKEY, getDay, getInstant } from '../../test/support/builders';
import { advanceDays, createOnboardedDevice } from '../../test/support/quitHelpers';
import { type TestDevice } from '../../test/support/testDevice';
import { listDays } from '../domain/days';
import { getTargetCans } from '../domain/schedule';
import { deleteLog, logUsualDrink } from './logActions';
import { cutTail, switchPlan } from './planActions';
import { answerRollCall } from './progressActions';

function listTargets(device: TestDevice, dayNumbers: number[]) {
  return dayNumbers.map((dayNumber) =>
    getTargetCans(device.getQuit().progress.rules.schedule, getDay(dayNumber)),
  );
}

function switchToColdTurkey(device: TestDevice, dayNumber: number) {
  return switchPlan(device.runtime, {
    ...COLD_TURKEY,
    baselineCans: 0,
    startDate: getDay(dayNumber),
  });
}

function switchToTaper(device: TestDevice, dayNumber: number) {
  return switchPlan(device.runtime, {
    mode: 'taper',
    speed: 'steady',
    baselineCans: 2,
    startDate: getDay(dayNumber),
  });
}

describe('startQuit', () => {
  it('stores a quit on Day 1 with a streak of 0 before the paywall', async () => {
    const device = await createOnboardedDevice();
    await device.restartApp();
    expect(device.getState()).toMatchObject({
      settings: { isPaywallPending: true },
      quit: { progress: { dayNumber: 1, totals: { streak: 0 } } },
    });
  });

  it('applies the baseline until a later start', async () => {
    const device = await createOnboardedDevice({ startDate: getDay(11) });
    expect(listTargets(device, [1, 10, 17, 18])).toEqual([3, 3, 3, 2.5]);
  });

  it('leaves cold turkey active for good', async () => {
    const device = await createOnboardedDevice(COLD_TURKEY);
    await device.resumeApp(getInstant(100));
    expect(device.getQuit().progress.planState).toBe('active');
  });
});

describe('a hold', () => {
  it('stays after its logs are deleted', async () => {
    const device = await createOnboardedDevice();
    await advanceDays(device, 3, 4);
    await deleteLog(device.runtime, device.listLogs().at(-1)!.id);
    expect(device.getQuit().progress.rules.schedule.latest.floorDate).toBe(getDay(43));
  });

  it('precedes the move to the floor', async () => {
    const device = await createOnboardedDevice({ baselineCans: 1 });
    await advanceDays(device, 4);
    await advanceDays(device, 3, 2);
    expect(device.getQuit().progress).toMatchObject({
      planState: 'active',
      today: { targetCans: 1 },
    });
  });
});

describe('switchPlan', () => {
  it('starts today when no can is logged, and leaves closed days their plan', async () => {
    const device = await createOnboardedDevice();
    await advanceDays(device, 2, 3);
    await switchToColdTurkey(device, 3);
    expect(device.getQuit().progress).toMatchObject({
      today: { targetCans: 0 },
      totals: { streak: 2 },
    });
  });

  it('causes no slip when a can is logged today', async () => {
    const device = await createOnboardedDevice();
    await logUsualDrink(device.runtime, 1);
    await switchToColdTurkey(device, 1);
    expect(listTargets(device, [1, 2])).toEqual([3, 0]);
  });

  it('erases no slip', async () => {
    const device = await createOnboardedDevice(COLD_TURKEY);
    await logUsualDrink(device.runtime, 1);
    await switchToTaper(device, 1);
    expect(listTargets(device, [1, 2])).toEqual([0, 2]);
  });

  it('replaces a plan that has not started', async () => {
    const device = await createOnboardedDevice();
    await switchToColdTurkey(device, 3);
    await switchToTaper(device, 5);
    expect(listTargets(device, [3, 4, 5])).toEqual([3, 3, 2]);
  });
});

describe('cutTail', () => {
  /** At the floor on Day 8. */
  async function createDeviceAtFloor() {
    const device = await createOnboardedDevice({ baselineCans: 1 });
    await device.resumeApp(getInstant(8));
    expect(device.getQuit().progress.planState).toBe('atFloor');
    return device;
  }

  it('sets the target to 0 from a date 7 days out', async () => {
    const device = await createDeviceAtFloor();
    await cutTail(device.runtime, getDay(15));
    expect(device.getQuit().progress.planState).toBe('tailCut');
    expect(listTargets(device, [8, 14, 15, 100])).toEqual([0.5, 0.5, 0, 0]);
  });

  it('stops no earlier than tomorrow', async () => {
    const device = await createDeviceAtFloor();
    await cutTail(device.runtime, getDay(8));
    expect(listTargets(device, [8, 9])).toEqual([0.5, 0]);
  });

  it('keeps the target at 0.5 when slips are reported afterwards', async () => {
    const device = await createDeviceAtFloor();
    await cutTail(device.runtime, getDay(15));
    await answerRollCall(device.runtime, listDays(getDay(2), 6));
    await device.clock.flushTasks();
    expect(listTargets(device, [8, 14])).toEqual([0.5, 0.5]);
  });

  it('is done after 14 clean days in a row at zero', async () => {
    const device = await createDeviceAtFloor();
    await cutTail(device.runtime, getDay(9));
    await advanceDays(device, 5);
    await advanceDays(device, 1, 1);
    await advanceDays(device, 13);
    expect(device.getQuit().progress.planState).toBe('tailCut');
    await advanceDays(device, 1);
    expect(device.getQuit().progress.planState).toBe('done');
  });

  it('stays done after a later slip', async () => {
    const device = await createDeviceAtFloor();
    await cutTail(device.runtime, getDay(9));
    await advanceDays(device, 15);
    await advanceDays(device, 1, 1);
    expect(device.getQuit().progress).toMatchObject({ planState: 'done', totals: { streak: 0 } });
  });
});

it('gives concurrent plan switches distinct createdAt values', async () => {
  const device = await createOnboardedDevice();
  await Promise.all([switchToColdTurkey(device, 2), switchToTaper(device, 2)]);
  const plans = [...device.getState().records.plan.values()];
  expect(new Set(plans.map((plan) => plan.createdAt)).size).toBe(3);
});
