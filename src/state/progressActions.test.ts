import { describe, expect, it } from 'vitest';
import { buildLog, COLD_TURKEY, getDay, getInstant } from '../../test/support/builders';
import { createOnboardedDevice } from '../../test/support/quitHelpers';
import { type TestDevice } from '../../test/support/testDevice';
import { listRollCallDays } from '../domain/rollCall';
import { saveLog } from './logActions';
import { answerRollCall, markLessonRead, markMilestonesCelebrated } from './progressActions';

function listPendingDays(device: TestDevice) {
  const { records, progress } = device.getQuit();
  return listRollCallDays(
    device.getState().settings.absences,
    records.logsByDay,
    progress.rules.slipDays,
  );
}

async function createDeviceOpenedOn(dayNumbers: number[]) {
  const device = await createOnboardedDevice(COLD_TURKEY);
  for (const dayNumber of dayNumbers) await device.resumeApp(getInstant(dayNumber));
  return device;
}

describe('roll call', () => {
  it.each([
    ['nothing after 3 whole days away', [5], []],
    ['4 whole days away', [6], [2, 3, 4, 5]],
    ['two unanswered absences', [6, 11], [2, 3, 4, 5, 7, 8, 9, 10]],
    ['nothing after a clock that was a year ahead', [366, 2], []],
    ['nothing after a clock that was a year behind', [-365, 2], []],
    ['only the real absence after a clock that was a year ahead', [366, 6], [2, 3, 4, 5]],
  ])('asks about %s', async (_, openedDayNumbers, expectedDayNumbers) => {
    const device = await createDeviceOpenedOn(openedDayNumbers);
    expect(listPendingDays(device)).toEqual(expectedDayNumbers.map(getDay));
  });

  it('asks nothing when a log splits the absence', async () => {
    const device = await createDeviceOpenedOn([8]);
    await saveLog(device.runtime, buildLog(getInstant(4)));
    expect(listPendingDays(device)).toEqual([]);
  });

  it('ends with the streak intact when the user reports no slip', async () => {
    const device = await createDeviceOpenedOn([8]);
    await answerRollCall(device.runtime, []);
    await device.restartApp();
    expect(listPendingDays(device)).toEqual([]);
    expect(device.getQuit().progress.totals.streak).toBe(7);
  });

  it('stores slipped days as not clean, with no cans and no money saved', async () => {
    const device = await createDeviceOpenedOn([8]);
    await answerRollCall(device.runtime, listPendingDays(device));
    expect(device.getQuit().progress.closedDays.at(-1)).toMatchObject({
      isClean: false,
      cans: 0,
      totals: { streak: 0, moneySaved: 7.5 },
    });
  });
});

it('marks each reached milestone once', async () => {
  const device = await createDeviceOpenedOn([4]);
  await markMilestonesCelebrated(device.runtime);
  await markMilestonesCelebrated(device.runtime);
  expect(device.getState().settings.celebratedMilestoneIds).toEqual([
    'bestStreak-1',
    'bestStreak-3',
  ]);
});

it('reaches no milestone by starting at the floor', async () => {
  const device = await createOnboardedDevice({}, { baselineCans: 0.5 });
  await markMilestonesCelebrated(device.runtime);
  expect(device.getState().settings.celebratedMilestoneIds).toEqual([]);
});

it('keeps a read mark after a restart', async () => {
  const device = await createOnboardedDevice();
  await markLessonRead(device.runtime, 'lesson');
  await device.restartApp();
  expect(device.getState().records.lessonRead.has('lesson')).toBe(true);
});
