import { createLog, createLogTime } from '../../src/domain/logs';
import {
  approveCloudUpload,
  restoreFromCloud,
  setCloudSyncEnabled,
} from '../../src/state/cloudActions';
import { deleteAllData, deleteDeviceData } from '../../src/state/deleteActions';
import { setHealthSyncEnabled } from '../../src/state/healthActions';
import { deleteLog, saveLog } from '../../src/state/logActions';
import { markLessonRead } from '../../src/state/progressActions';
import { ENERGY_DRINK } from '../support/builders';
import type { TestDevice } from '../support/testDevice';
import { advanceUntilSettled, type Cluster } from './cluster';
import { createLogHistory } from './logHistory';

/** What a stale device saves is erased with it, so the oracle must not expect it. */
function getHistory(cluster: Cluster, device: TestDevice) {
  return cluster.staleDevices.has(device) ? null : cluster.history;
}

function createLogVersion({ random }: Cluster, { clock }: TestDevice, logId: string) {
  const drink = {
    ...ENERGY_DRINK,
    name: random.createId(),
    caffeineMg: 1 + random.pickInteger(600),
  };
  return createLog(logId, drink, 1, createLogTime(clock.getNow(), clock, 0));
}

/** Picks from the two lowest ids, so that devices often edit the same log. */
function pickLog({ random }: Cluster, device: TestDevice) {
  const logs = device.listLogs().sort((first, second) => (first.id < second.id ? -1 : 1));
  return logs[random.pickInteger(2)] ?? logs[0];
}

export async function addLog(cluster: Cluster, device: TestDevice) {
  const log = createLogVersion(cluster, device, cluster.random.createId());
  await saveLog(device.runtime, log);
  getHistory(cluster, device)?.recordSave(log);
}

export async function editLog(cluster: Cluster, device: TestDevice) {
  const original = pickLog(cluster, device);
  if (!original) return;
  const log = createLogVersion(cluster, device, original.id);
  await saveLog(device.runtime, log);
  getHistory(cluster, device)?.recordSave(log, original);
}

export async function removeLog(cluster: Cluster, device: TestDevice) {
  const log = pickLog(cluster, device);
  if (!log) return;
  await deleteLog(device.runtime, log.id);
  getHistory(cluster, device)?.recordDelete(log);
}

/** Devices create this record under one id, so its first push can conflict. */
export function readLesson(_cluster: Cluster, device: TestDevice) {
  return markLessonRead(device.runtime, 'lesson');
}

/** From Welcome: restores the quit in the cloud, or starts one, and turns both syncs on. */
export async function setUpDevice(device: TestDevice) {
  await advanceUntilSettled(device, restoreFromCloud(device.runtime));
  if (!device.getState().quit) await device.startQuit();
  await setCloudSyncEnabled(device.runtime, true);
  await setHealthSyncEnabled(device.runtime, true);
}

export async function deleteAll(cluster: Cluster, device: TestDevice) {
  await deleteAllData(device.runtime);
  cluster.history = createLogHistory();
  cluster.staleDevices = new Set(cluster.devices.filter((other) => other !== device));
  await setUpDevice(device);
}

function hasPendingCloudWipe(device: TestDevice) {
  return device.getState().settings.pendingCloudWipeAccountIds.length > 0;
}

/** Once a Delete all has finished, the user erases each stale device. Otherwise they upload. */
export async function answerDecision(cluster: Cluster, device: TestDevice) {
  if (device.getState().cloudStatus.type !== 'needsDecision') return;
  if (!cluster.staleDevices.has(device)) {
    await advanceUntilSettled(device, approveCloudUpload(device.runtime));
  } else if (!cluster.devices.some(hasPendingCloudWipe)) {
    await deleteDeviceData(device.runtime);
    cluster.staleDevices.delete(device);
    await setUpDevice(device);
  }
}
