import { millisecondsInMinute } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import {
  buildPlan,
  buildProfile,
  COFFEE,
  COLD_TURKEY,
  ENERGY_DRINK,
  getDay,
  getInstant,
  QUIZ_ANSWERS,
} from '../../test/support/builders';
import { advanceDays, buildDraft, createOnboardedDevice } from '../../test/support/quitHelpers';
import { createTestDevice } from '../../test/support/testDevice';
import { createPutEdit } from '../domain/envelope';
import { createTimeOfDay } from '../domain/time';
import { commitChanges } from './commit';
import { logUsualDrink, saveLogDraft } from './logActions';
import {
  deleteCustomDrink,
  keepQuit,
  saveCustomDrink,
  setDayEnd,
  setHealthFlags,
  updateProfile,
  updateQuizAnswers,
} from './profileActions';

describe('a day end of 06:00', () => {
  async function createNightWorkerDevice(onboardedAt: string) {
    const device = await createTestDevice({
      now: Date.parse(onboardedAt),
      timeZone: 'Europe/Berlin',
    });
    await device.startQuit({}, { baselineCans: 2 });
    await setDayEnd(device.runtime, 6);
    return device;
  }

  it('puts cans at 22:00 and 02:00 on one day', async () => {
    const device = await createNightWorkerDevice('2027-01-04T22:00+01:00');
    await logUsualDrink(device.runtime, 1);
    await device.resumeApp(Date.parse('2027-01-05T02:00+01:00'));
    await logUsualDrink(device.runtime, 1);
    await device.resumeApp(Date.parse('2027-01-05T06:00+01:00'));
    expect(device.getQuit().progress).toMatchObject({
      closedDays: [{ day: '2027-01-04', cans: 2 }],
      today: { day: '2027-01-05', cans: 0 },
    });
  });

  it('leaves reminders on clock time', async () => {
    const device = await createNightWorkerDevice('2027-01-04T22:00+01:00');
    device.reminders.hasPrompted = true;
    await device.resumeApp();
    await device.clock.advanceBy(millisecondsInMinute);
    expect([...device.reminders.remindersById.values()]).toContainEqual(
      expect.objectContaining({ trigger: { type: 'daily', time: createTimeOfDay(14) } }),
    );
  });

  it.each([
    ['2027-03-27T22:00+01:00', '2027-03-28T05:59+02:00'],
    ['2027-10-30T22:00+02:00', '2027-10-31T05:59+01:00'],
  ])('closes the DST night from %s at 06:00', async (onboardedAt, lastMinute) => {
    const device = await createNightWorkerDevice(onboardedAt);
    await device.resumeApp(Date.parse(lastMinute));
    expect(device.getQuit().progress.dayNumber).toBe(1);
    await device.clock.advanceBy(millisecondsInMinute);
    expect(device.getQuit().progress.dayNumber).toBe(2);
  });

  it('counts the cans of someone who onboards at 02:00 toward Day 1', async () => {
    const device = await createNightWorkerDevice('2027-01-05T02:00+01:00');
    await logUsualDrink(device.runtime, 1);
    await saveLogDraft(device.runtime, buildDraft());
    expect(device.getQuit().progress).toMatchObject({ dayNumber: 1, today: { cans: 2 } });
  });

  it('starts Day 2 before the next shift of someone who onboards at 02:00', async () => {
    const device = await createNightWorkerDevice('2027-01-05T02:00+01:00');
    await logUsualDrink(device.runtime, 1);
    await device.resumeApp(Date.parse('2027-01-05T22:00+01:00'));
    expect(device.getQuit().progress).toMatchObject({ dayNumber: 2, today: { cans: 0 } });
  });

  it('leaves saved logs on their day', async () => {
    const device = await createOnboardedDevice();
    await device.resumeApp(getInstant(3, '02:00'));
    await logUsualDrink(device.runtime, 1);
    await setDayEnd(device.runtime, 6);
    expect(device.listLogs()).toMatchObject([{ day: getDay(3) }]);
  });
});

it('applies a new price from the day of the change', async () => {
  const device = await createOnboardedDevice(COLD_TURKEY);
  await advanceDays(device, 10);
  await updateQuizAnswers(device.runtime, { ...QUIZ_ANSWERS, pricePerCan: 3 });
  await advanceDays(device, 10);
  expect(device.getQuit().progress.totals.moneySaved).toBe(165);
});

it('applies a health flag at once', async () => {
  const device = await createOnboardedDevice();
  await logUsualDrink(device.runtime, 1);
  await setHealthFlags(device.runtime, ['minor']);
  expect(device.getQuit().outlook.doseNotice).toMatchObject({ limitMg: 100 });
});

it('applies an edited usual drink to new logs only', async () => {
  const device = await createOnboardedDevice();
  const drink = { ...ENERGY_DRINK, id: 'custom' };
  await saveCustomDrink(device.runtime, drink, true);
  await advanceDays(device, 1, 1);
  await saveCustomDrink(device.runtime, { ...drink, caffeineMg: 300 }, true);
  await advanceDays(device, 1, 1);
  expect(device.listLogs().map((log) => log.caffeineMg)).toEqual([160, 300]);
});

it('keeps the logs of a deleted drink', async () => {
  const device = await createOnboardedDevice();
  await saveCustomDrink(device.runtime, COFFEE);
  await saveLogDraft(device.runtime, buildDraft({ drink: COFFEE }));
  await deleteCustomDrink(device.runtime, COFFEE.id);
  expect(device.listLogs()).toMatchObject([{ drink: { name: 'Coffee' } }]);
});

describe('a profile edit that is still being committed', () => {
  it('is not overwritten by saveCustomDrink', async () => {
    const device = await createOnboardedDevice();
    await Promise.all([
      updateProfile(device.runtime, { halfLifeHours: 7 }),
      saveCustomDrink(device.runtime, ENERGY_DRINK, true),
    ]);
    expect(device.getQuit().profile.halfLifeHours).toBe(7);
  });

  it('is not overwritten by updateQuizAnswers', async () => {
    const device = await createOnboardedDevice();
    await advanceDays(device, 1);
    await Promise.all([
      updateProfile(device.runtime, { prices: [{ fromDay: getDay(1), pricePerCan: 9 }] }),
      updateQuizAnswers(device.runtime, { ...QUIZ_ANSWERS, pricePerCan: 3 }),
    ]);
    expect(device.getQuit().profile.prices).toMatchObject([{ pricePerCan: 9 }, { pricePerCan: 3 }]);
  });
});

describe('keepQuit', () => {
  async function createDeviceWithTwoQuits() {
    const device = await createOnboardedDevice();
    const firstProfileId = device.getQuit().profile.id;
    await commitChanges(device.runtime, {
      edits: [
        createPutEdit('profile', buildProfile({ id: 'second' })),
        createPutEdit('plan', buildPlan({ profileId: 'second' })),
      ],
    });
    return { device, firstProfileId };
  }

  it('deletes the other profile', async () => {
    const { device } = await createDeviceWithTwoQuits();
    await keepQuit(device.runtime, 'second');
    expect([...device.getState().records.profile.keys()]).toEqual(['second']);
  });

  it('changes nothing when the chosen profile is already deleted', async () => {
    const { device, firstProfileId } = await createDeviceWithTwoQuits();
    await keepQuit(device.runtime, 'second');
    await keepQuit(device.runtime, firstProfileId);
    expect([...device.getState().records.profile.keys()]).toEqual(['second']);
  });
});
