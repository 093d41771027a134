import { createDayEndEdits } from '../domain/dayEnd';
import type { HealthFlag } from '../domain/doseNotices';
import type { Drink } from '../domain/drinks';
import { createDeleteEdit, createPutEdit } from '../domain/envelope';
import { setPriceFromDay, type Profile, type QuizAnswers } from '../domain/profile';
import { commitChanges, commitPrivateSettings } from './commit';
import { requireQuit, type Runtime } from './runtime';

export function updateProfile(runtime: Runtime, values: Partial<Profile>): Promise<void> {
  return commitChanges(runtime, (state) => ({
    edits: [createPutEdit('profile', { ...requireQuit(state).profile, ...values })],
  }));
}

export function setDayEnd(runtime: Runtime, dayEndHour: number): Promise<void> {
  return commitChanges(runtime, (state) => ({
    edits: createDayEndEdits(requireQuit(state), dayEndHour),
  }));
}

export function updateQuizAnswers(
  runtime: Runtime,
  { pricePerCan, ...answers }: QuizAnswers,
): Promise<void> {
  return commitChanges(runtime, (state) => {
    const { profile, progress } = requireQuit(state);
    const prices = setPriceFromDay(profile.prices, progress.today.day, pricePerCan);
    return { edits: [createPutEdit('profile', { ...profile, ...answers, prices })] };
  });
}

export function setHealthFlags(
  runtime: Runtime,
  healthFlags: readonly HealthFlag[],
): Promise<void> {
  return commitPrivateSettings(runtime, { healthFlags });
}

/** Resolves two separately started quits by deleting the other profiles. Every log stays. */
export function keepQuit(runtime: Runtime, profileId: string): Promise<void> {
  return commitChanges(runtime, ({ records }) => {
    // A pull can delete `profileId` first, and deleting the others would then leave no profile.
    if (!records.profile.has(profileId)) return {};
    // The kept profile is stamped again, so that of two opposite choices only the later applies.
    const edits = [...records.profile.values()].map((profile) =>
      profile.id === profileId
        ? createPutEdit('profile', profile)
        : createDeleteEdit('profile', profile.id),
    );
    return { edits };
  });
}

/** `isUsual` also makes `drink` the usual drink, in the same transaction. */
export function saveCustomDrink(runtime: Runtime, drink: Drink, isUsual = false): Promise<void> {
  return commitChanges(runtime, ({ records, quit }) => {
    // Spreading the stored drink keeps any fields that a newer version of the app added.
    const edits = [createPutEdit('drink', { ...records.drink.get(drink.id), ...drink })];
    if (quit && isUsual) {
      edits.push(createPutEdit('profile', { ...quit.profile, usualDrink: drink }));
    }
    return { edits };
  });
}

export function deleteCustomDrink(runtime: Runtime, drinkId: string): Promise<void> {
  return commitChanges(runtime, { edits: [createDeleteEdit('drink', drinkId)] });
}
