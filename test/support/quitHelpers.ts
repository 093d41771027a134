import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import type { LogDraft } from '../../src/domain/logDraft';
import type { PlanChoice } from '../../src/domain/plans';
import type { QuizAnswers } from '../../src/domain/profile';
import { logUsualDrink } from '../../src/state/logActions';
import { ENERGY_DRINK } from './builders';
import { createTestDevice, type TestDevice } from './testDevice';

/** A device at 08:00 UTC on Day 1. The default is a steady taper from 3 cans. */
export async function createOnboardedDevice(
  choice: Partial<PlanChoice> = {},
  answers: Partial<QuizAnswers> = {},
) {
  const device = await createTestDevice();
  await device.startQuit(choice, answers);
  return device;
}

/** Logs `cansPerDay` and reopens the app 24 hours later, `dayCount` times. */
export async function advanceDays(device: TestDevice, dayCount: number, cansPerDay = 0) {
  for (let index = 0; index < dayCount; index += 1) {
    if (cansPerDay > 0) await logUsualDrink(device.runtime, cansPerDay);
    await device.resumeApp(device.clock.getNow() + millisecondsInDay);
  }
}

export function buildDraft(overrides: Partial<LogDraft> = {}): LogDraft {
  const id = overrides.original?.id ?? randomUUID();
  return { id, drink: ENERGY_DRINK, count: 1, pickedTime: null, original: null, ...overrides };
}
