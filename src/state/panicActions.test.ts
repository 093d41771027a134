import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { expect, it } from 'vitest';
import { getInstant } from '../../test/support/builders';
import { createOnboardedDevice } from '../../test/support/quitHelpers';
import { createTestDevice, type TestDevice } from '../../test/support/testDevice';
import { COUNTER_MOVES } from '../content/counterMoves';
import { logUsualDrink } from './logActions';
import {
  advancePanic,
  answerPanic,
  resumeOrCreatePanic,
  savePanic,
  tagCraving,
} from './panicActions';
import { setHealthFlags } from './profileActions';

async function createDeviceInPanic() {
  const device = await createOnboardedDevice();
  const session = resumeOrCreatePanic(device.runtime);
  await savePanic(device.runtime, session, false);
  return { device, session };
}

function listCravings(device: TestDevice) {
  return [...device.getState().records.craving.values()].sort(
    (first, second) => first.startedAt - second.startedAt,
  );
}

function isHardExerciseOffered({ runtime }: TestDevice) {
  let session = resumeOrCreatePanic(runtime);
  while (session.moveIds.length < COUNTER_MOVES.length)
    session = advancePanic(runtime, session, false);
  return COUNTER_MOVES.some(
    ({ id, exertion }) => exertion === 'hard' && session.moveIds.includes(id),
  );
}

it('resumes toward the same 10-minute deadline after a restart', async () => {
  const { device, session } = await createDeviceInPanic();
  device.clock.setNow(getInstant(1, '08:04'));
  await device.restartApp();
  expect(resumeOrCreatePanic(device.runtime)).toEqual({
    ...session,
    endsAt: getInstant(1, '08:10'),
  });
});

it('resumes with at most 10 minutes when the clock was set back', async () => {
  const { device } = await createDeviceInPanic();
  await device.resumeApp(getInstant(1, '07:00'));
  expect(resumeOrCreatePanic(device.runtime).endsAt).toBe(getInstant(1, '07:10'));
});

it('lapses after 3 hours without saving a craving', async () => {
  const { device, session } = await createDeviceInPanic();
  await device.resumeApp(getInstant(1, '11:00'));
  expect(resumeOrCreatePanic(device.runtime).id).not.toBe(session.id);
  expect(listCravings(device)).toEqual([]);
});

it('saves one craving that was not held, even when answered twice', async () => {
  const { device, session } = await createDeviceInPanic();
  await device.clock.advanceBy(10 * millisecondsInMinute);
  await answerPanic(device.runtime, session, false);
  await answerPanic(device.runtime, session, false);
  expect(listCravings(device)).toMatchObject([{ held: false, movesShown: session.moveIds }]);
});

it('keeps two failed cravings of one day, even at the same repeated clock time', async () => {
  const device = await createTestDevice({
    now: Date.parse('2027-11-07T01:30-04:00'),
    timeZone: 'America/New_York',
  });
  await device.startQuit();
  for (const trigger of ['tired', 'stress'] as const) {
    await answerPanic(device.runtime, resumeOrCreatePanic(device.runtime), false);
    await tagCraving(device.runtime, listCravings(device).at(-1)!, trigger);
    await device.resumeApp(device.clock.getNow() + millisecondsInHour);
  }
  await device.restartApp();
  expect(listCravings(device)).toMatchObject([
    { day: '2027-11-07', trigger: 'tired' },
    { day: '2027-11-07', trigger: 'stress' },
  ]);
});

it.each([
  [true, 1],
  [false, 1.5],
])('offers hard exercise (%s) after %d cans', async (expected, count) => {
  const device = await createOnboardedDevice();
  await logUsualDrink(device.runtime, count);
  expect(isHardExerciseOffered(device)).toBe(expected);
});

it('offers no hard exercise with a health flag', async () => {
  const device = await createOnboardedDevice();
  await setHealthFlags(device.runtime, ['heart']);
  expect(isHardExerciseOffered(device)).toBe(false);
});
