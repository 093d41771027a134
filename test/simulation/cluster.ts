import { millisecondsInHour } from 'date-fns/constants';
import { createFakeCloudServer } from '../../dev/fakes/fakeCloudServer';
import type { Clock } from '../../src/services/clock';
import type { CloudService } from '../../src/services/cloud';
import type { CaffeineSample } from '../../src/services/health';
import { getInstant } from '../support/builders';
import { createTestDevice, type TestDevice } from '../support/testDevice';
import { createLogHistory } from './logHistory';
import { createRandom, type Random } from './random';

export const CLOCK_SKEWS_MS = [0, 0, 1_000, -millisecondsInHour, 3 * millisecondsInHour];
export const MAX_LATENCY_MS = 400;

export type Cluster = Awaited<ReturnType<typeof createCluster>>;

/** Delays replies, so that edits, restarts and other devices' requests fall inside a sync. */
function addLatency(cloud: CloudService, clock: Clock, random: Random): CloudService {
  async function delayReply<Reply>(reply: Promise<Reply>) {
    const latencyMs = 1 + random.pickInteger(MAX_LATENCY_MS);
    await new Promise<void>((resolve) => clock.startTimer(resolve, latencyMs));
    return reply;
  }
  return {
    getAccount: cloud.getAccount,
    createZone: () => delayReply(cloud.createZone()),
    deleteZone: () => delayReply(cloud.deleteZone()),
    pullChanges: (changeToken) => delayReply(cloud.pullChanges(changeToken)),
    pushRecords: (records) => delayReply(cloud.pushRecords(records)),
  };
}

/** Three devices with one cloud account and, as Apple Health syncs by itself, one health store. */
export async function createCluster(seed: number) {
  const random = createRandom(seed);
  const cloudServer = createFakeCloudServer();
  const samplesByLogId = new Map<string, CaffeineSample>();

  async function createDevice() {
    const device = await createTestDevice({
      cloudServer,
      now: getInstant(1) + random.pickItem(CLOCK_SKEWS_MS),
      services: ({ cloud, clock }) => ({
        cloud: addLatency(cloud!, clock, random),
        createId: random.createId,
      }),
    });
    device.health.samplesByLogId = samplesByLogId;
    return device;
  }

  return {
    random,
    cloudServer,
    samplesByLogId,
    devices: [await createDevice(), await createDevice(), await createDevice()],
    history: createLogHistory(),
    /** The devices that still hold data from before the Delete all. */
    staleDevices: new Set<TestDevice>(),
  };
}

/** Advances the device's clock until `promise`, which waits for delayed replies, settles. */
export async function advanceUntilSettled<Value>(device: TestDevice, promise: Promise<Value>) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  while (!isSettled) await device.clock.advanceBy(MAX_LATENCY_MS);
  return promise;
}
