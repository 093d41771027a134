import { CLOUD_BEHAVIORS, DEFAULT_ACCOUNT_ID } from '../../dev/fakes/fakeCloud';
import { expireChangeTokens, removeZone, ZONE_LOSS_CODES } from '../../dev/fakes/fakeCloudServer';
import { HEALTH_BEHAVIORS } from '../../dev/fakes/fakeHealth';
import type { TestDevice } from '../support/testDevice';
import { CLOCK_SKEWS_MS, MAX_LATENCY_MS, type Cluster } from './cluster';

export function advanceTime({ random }: Cluster, device: TestDevice) {
  return device.clock.advanceBy(random.pickItem([1, 2, 2, 5, 25]) * MAX_LATENCY_MS);
}

export async function skewClock({ random }: Cluster, { clock }: TestDevice) {
  clock.setNow(clock.getNow() + random.pickItem(CLOCK_SKEWS_MS));
}

export function restartApp(_cluster: Cluster, device: TestDevice) {
  return device.restartApp();
}

export async function changeCloudBehavior({ random }: Cluster, device: TestDevice) {
  device.cloud.behavior = random.pickItem(CLOUD_BEHAVIORS);
}

export async function interruptNetwork({ random }: Cluster, device: TestDevice) {
  device.cloud.behavior = random.pickItem(['offline', 'lostReplies'] as const);
}

export async function changeHealthBehavior({ random }: Cluster, device: TestDevice) {
  device.health.behavior = random.pickItem(HEALTH_BEHAVIORS);
}

export async function switchAccount({ random }: Cluster, device: TestDevice) {
  device.cloud.accountId = random.createId();
  await device.resumeApp();
}

export async function expireTokens({ cloudServer }: Cluster) {
  expireChangeTokens(cloudServer);
}

export async function loseZone({ cloudServer, random }: Cluster) {
  removeZone(cloudServer, DEFAULT_ACCOUNT_ID, random.pickItem(ZONE_LOSS_CODES));
}

export async function clearFaults(_cluster: Cluster, device: TestDevice) {
  device.cloud.behavior = 'online';
  device.cloud.accountId = DEFAULT_ACCOUNT_ID;
  device.health.behavior = 'allowed';
  device.events.emitReconnect();
}
