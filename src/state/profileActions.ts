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

export function updateQuizAnswers(
  runtime: Runtime,
  { pricePerCan, ...answers }: QuizAnswers,
): Promise<void> {
  const { profile, progress } = requireQuit(runtime.state.getState());
  const prices = setPriceFromDay(profile.prices, progress.today.day, pricePerCan);
  return updateProfile(runtime, { ...answers, prices });
}

export function setHealthFlags(
  runtime: Runtime,
  healthFlags: readonly HealthFlag[],
): Promise<void> {
  return commitPrivateSettings(runtime, { healthFlags });
}

/** Resolves two separately started quits by deleting the other profiles. Every log stays. */
export function keepQuit(runtime: Runtime, profileId: string): Promise<void> {
  const profiles = [...runtime.state.getState().records.profile.values()];
  // The kept profile is stamped again, so that of two opposite choices the later one wins whole.
  const edits = profiles.map((profile) =>
    profile.id === profileId
      ? createPutEdit('profile', profile)
      : createDeleteEdit('profile', profile.id),
  );
  return commitChanges(runtime, { edits });
}

/** `isUsual` also makes `drink` the usual drink, in the same transaction. */
export function saveCustomDrink(runtime: Runtime, drink: Drink, isUsual = false): Promise<void> {
  const { records, quit } = runtime.state.getState();
  // Spreading the stored drink keeps any fields that a newer version of the app added.
  const edits = [createPutEdit('drink', { ...records.drink.get(drink.id), ...drink })];
  if (quit && isUsual) edits.push(createPutEdit('profile', { ...quit.profile, usualDrink: drink }));
  return commitChanges(runtime, { edits });
}

export function deleteCustomDrink(runtime: Runtime, drinkId: string): Promise<void> {
  return commitChanges(runtime, { edits: [createDeleteEdit('drink', drinkId)] });
}
