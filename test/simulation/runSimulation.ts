import assert from 'node:assert/strict';
import { millisecondsInDay } from 'date-fns/constants';
import { DEFAULT_ACCOUNT_ID } from '../../dev/fakes/fakeCloud';
import type { TestDevice } from '../support/testDevice';
import { createCluster, MAX_LATENCY_MS, type Cluster } from './cluster';
import * as environment from './environmentSteps';
import * as user from './userSteps';

type Step = (cluster: Cluster, device: TestDevice) => Promise<void>;

const STEP_WEIGHTS: [Step, number][] = [
  [user.addLog, 6],
  [user.editLog, 12],
  [user.removeLog, 3],
  [user.readLesson, 1],
  [user.answerDecision, 4],
  [environment.advanceTime, 20],
  [environment.skewClock, 1],
  [environment.restartApp, 2],
  [environment.changeCloudBehavior, 3],
  [environment.interruptNetwork, 2],
  [environment.changeHealthBehavior, 1],
  [environment.switchAccount, 1],
  [environment.expireTokens, 1],
  [environment.loseZone, 1],
  [environment.clearFaults, 6],
];
const WEIGHTED_STEPS = STEP_WEIGHTS.flatMap(([step, weight]) => Array<Step>(weight).fill(step));
const MAX_SYNC_ROUND_COUNT = 8;
const SYNC_ROUND_MS = 20 * MAX_LATENCY_MS;

async function runRandomSteps(cluster: Cluster, stepCount: number) {
  const { random, devices } = cluster;
  for (let index = 0; index < stepCount; index += 1) {
    await random.pickItem(WEIGHTED_STEPS)(cluster, random.pickItem(devices));
  }
}

/** Returns true when every device reported `synced`. */
async function runSyncRound(cluster: Cluster) {
  const statusTypes = [];
  for (const device of cluster.devices) {
    await device.resumeApp();
    await device.clock.advanceBy(SYNC_ROUND_MS);
    statusTypes.push(device.getState().cloudStatus.type);
    await user.answerDecision(cluster, device);
  }
  return statusTypes.every((type) => type === 'synced');
}

/** Ends after two consecutive synced rounds: one in which all push, and one in which all pull. */
async function syncAllDevices(cluster: Cluster) {
  for (const device of cluster.devices) {
    // A day on, no log is in any device's future, which the health store would refuse.
    device.clock.setNow(device.clock.getNow() + millisecondsInDay);
    await environment.clearFaults(cluster, device);
  }
  for (let roundIndex = 0; roundIndex < MAX_SYNC_ROUND_COUNT; roundIndex += 1) {
    if ((await runSyncRound(cluster)) && (await runSyncRound(cluster))) return;
  }
  const statuses = cluster.devices.map((device) => device.getState().cloudStatus);
  assert.fail(`Devices never reported synced: ${JSON.stringify(statuses)}`);
}

function assertInvariants({ devices, history, samplesByLogId }: Cluster) {
  const [firstDevice, ...otherDevices] = devices;
  for (const device of otherDevices) {
    assert.deepEqual(device.getState().records, firstDevice!.getState().records);
  }

  const logs = firstDevice!.listLogs();
  history.assertMatches(logs);

  const samples = [...samplesByLogId.values()];
  assert.deepEqual(
    new Map(samples.map(({ logId, caffeineMg, loggedAt }) => [logId, { caffeineMg, loggedAt }])),
    new Map(logs.map(({ id, caffeineMg, loggedAt }) => [id, { caffeineMg, loggedAt }])),
  );
}

async function runScenario(cluster: Cluster) {
  for (const device of cluster.devices) {
    await user.setUpDevice(device);
    await user.addLog(cluster, device);
    await environment.advanceTime(cluster, device);
  }
  await runRandomSteps(cluster, 50);
  await syncAllDevices(cluster);
  assertInvariants(cluster);

  await runRandomSteps(cluster, 10);
  // Delete all wipes the account that the device last synced with, which must be the shared one.
  const device = cluster.random.pickItem(cluster.devices);
  const { cloudAccountId } = device.getState().settings;
  if (cloudAccountId !== DEFAULT_ACCOUNT_ID) await syncAllDevices(cluster);
  await user.deleteAll(cluster, device);
  await runRandomSteps(cluster, 25);
  await syncAllDevices(cluster);
  assert.equal(cluster.staleDevices.size, 0, 'A device did not detect the Delete all');
  assertInvariants(cluster);
}

/** Rejects when an invariant fails. The same seed always gives the same run. */
export async function runSimulation(seed: number) {
  const cluster = await createCluster(seed);
  try {
    await runScenario(cluster);
  } finally {
    await Promise.all(cluster.devices.map((device) => device.runtime.close()));
  }
}
