import { createLog, createLogTime } from '../../src/domain/logs';
import { wrapTimeOfDay } from '../../src/domain/time';
import { createRandom, type Random } from '../simulation/random';
import { buildPlan, buildProfile, buildQuit, ENERGY_DRINK, getInstant, UTC } from './builders';

interface UserModel {
  name: string;
  /** The kind of the planted event and of the noise events. */
  eventKind: 'can' | 'craving';
  /** Cans a day at uniformly random times, in addition to the planted and noise events. */
  randomCanCount: number;
  targetCans: number;
  plantedDayCount: 6 | 7;
  /** Null spreads the planted event uniformly over its clock hour. */
  deviationMinutes: number | null;
  /** The inclusive range of noise events a day. */
  noiseRange: [number, number];
  wakeHour: number;
  wakingHours: number;
}

const DAY_COUNT = 7;
const DEFAULTS: Omit<UserModel, 'name'> = {
  eventKind: 'can',
  randomCanCount: 0,
  targetCans: 3,
  plantedDayCount: 7,
  deviationMinutes: null,
  noiseRange: [0, 2],
  wakeHour: 7,
  wakingHours: 16,
};

function createModel(name: string, overrides: Partial<UserModel>): UserModel {
  return { ...DEFAULTS, name, ...overrides };
}

/** Models in which a week holds enough evidence for both rates to reach 9 in 10. */
export const CLEAR_MODELS = [
  createModel('1 can, no noise, 6 days', { targetCans: 1, noiseRange: [0, 0], plantedDayCount: 6 }),
  createModel('2 cans', { targetCans: 2, noiseRange: [1, 1] }),
  createModel('1-3 cans', {}),
  createModel('1-4 cans', { noiseRange: [0, 3] }),
  createModel('3 cans, SD 20', { noiseRange: [2, 2], deviationMinutes: 20 }),
  createModel('4 cans, SD 10', { targetCans: 4, noiseRange: [3, 3], deviationMinutes: 10 }),
  createModel('1-3 cans, 6 days', { plantedDayCount: 6 }),
  createModel('1-3 cans, 6 days, SD 15, awake 17 h', {
    plantedDayCount: 6,
    deviationMinutes: 15,
    wakeHour: 6,
    wakingHours: 17,
  }),
  createModel('1-3 cans, awake 10 h', { wakingHours: 10 }),
  createModel('1-3 cans, night shift, SD 15', {
    wakeHour: 17,
    wakingHours: 15,
    deviationMinutes: 15,
  }),
  createModel('1-4 cravings, no cans', { eventKind: 'craving', noiseRange: [0, 3] }),
  createModel('1-3 cravings, 6 days, 5 cans', {
    eventKind: 'craving',
    plantedDayCount: 6,
    randomCanCount: 5,
    targetCans: 5,
  }),
  createModel('1-3 cravings, 10 cans against 7', {
    eventKind: 'craving',
    randomCanCount: 10,
    targetCans: 7,
  }),
];

/** Models in which random times often form a cluster as dense as the planted one. */
export const NOISY_MODELS = [
  createModel('1-4 cans, 6 days, SD 20', {
    noiseRange: [0, 3],
    plantedDayCount: 6,
    deviationMinutes: 20,
  }),
  createModel('4 cans', { targetCans: 4, noiseRange: [3, 3] }),
  createModel('4 cans, 6 days', { targetCans: 4, noiseRange: [3, 3], plantedDayCount: 6 }),
  createModel('4 cans, 6 days, SD 20, awake 10 h', {
    targetCans: 4,
    noiseRange: [3, 3],
    plantedDayCount: 6,
    deviationMinutes: 20,
    wakingHours: 10,
  }),
  createModel('10 cans, SD 10', { targetCans: 10, noiseRange: [9, 9], deviationMinutes: 10 }),
];

function samplePlantedMinute({ deviationMinutes }: UserModel, hour: number, random: Random) {
  if (deviationMinutes === null) return hour * 60 + random.pickInteger(60);
  const sampleUniform = () => (random.pickInteger(1e9) + 1) / 1e9;
  // The Box-Muller transform.
  const normal =
    Math.sqrt(-2 * Math.log(sampleUniform())) * Math.cos(2 * Math.PI * sampleUniform());
  return Math.round(hour * 60 + 30 + normal * deviationMinutes);
}

/** A null `plantedHour` gives the same number of events, all at random times. */
function simulateWeek(model: UserModel, plantedHour: number | null, random: Random) {
  const {
    wakeHour,
    wakingHours,
    eventKind,
    noiseRange: [minNoise, maxNoise],
  } = model;
  const dayEndHour = wakeHour + wakingHours > 24 ? 12 : 0;
  const sampleMinutes = (length: number) =>
    Array.from({ length }, () => wakeHour * 60 + random.pickInteger(wakingHours * 60));
  const skippedDayNumber =
    model.plantedDayCount < DAY_COUNT ? 1 + random.pickInteger(DAY_COUNT) : null;

  const instants = { can: [] as number[], craving: [] as number[] };
  for (let dayNumber = 1; dayNumber <= DAY_COUNT; dayNumber += 1) {
    const convertToInstant = (minute: number) => getInstant(dayNumber, '00:00') + minute * 60_000;
    const plantedMinutes =
      plantedHour === null || dayNumber === skippedDayNumber
        ? sampleMinutes(1)
        : [samplePlantedMinute(model, plantedHour, random)];
    const noiseMinutes = sampleMinutes(minNoise + random.pickInteger(maxNoise - minNoise + 1));
    instants[eventKind].push(...[...plantedMinutes, ...noiseMinutes].map(convertToInstant));
    instants.can.push(...sampleMinutes(model.randomCanCount).map(convertToInstant));
  }

  const createTime = (instant: number) => createLogTime(instant, UTC, dayEndHour);
  return buildQuit(getInstant(DAY_COUNT + 1, '13:00'), {
    profile: [buildProfile({ dayEndHour })],
    plan: [buildPlan({ baselineCans: model.targetCans })],
    log: instants.can.map((instant, index) =>
      createLog(`${index}`, ENERGY_DRINK, 1, createTime(instant)),
    ),
    craving: instants.craving.map((startedAt, index) => ({
      ...createTime(startedAt),
      id: `${index}`,
      startedAt,
    })),
  });
}

/**
 * `foundRate` is the share of users whose reported time lies in their planted clock hour.
 * `silentRate` is the share of users without a pattern for whom nothing is reported.
 */
export function measureModel(model: UserModel, firstSeed: number, userCount: number) {
  let foundCount = 0;
  let silentCount = 0;
  for (let seed = firstSeed; seed < firstSeed + userCount; seed += 1) {
    const random = createRandom(seed);
    const plantedHour = model.wakeHour + random.pickInteger(model.wakingHours);
    const { dangerHour } = simulateWeek(model, plantedHour, random);
    if (dangerHour && wrapTimeOfDay(dangerHour.time - plantedHour * 60) <= 60) foundCount += 1;
    if (!simulateWeek(model, null, random).dangerHour) silentCount += 1;
  }
  return { foundRate: foundCount / userCount, silentRate: silentCount / userCount };
}
