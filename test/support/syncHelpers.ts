import { DEFAULT_ACCOUNT_ID } from '../../dev/fakes/fakeCloud';
import { setCloudSyncEnabled, syncCloudNow } from '../../src/state/cloudActions';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './testDevice';

export async function syncDevices(...devices: TestDevice[]) {
  for (const device of devices) {
    await syncCloudNow(device.runtime);
    await device.clock.flushTasks();
  }
}

export async function enableCloudSync(device: TestDevice) {
  await setCloudSyncEnabled(device.runtime, true);
  await device.clock.flushTasks();
}

/** A device that has started a quit and pushed it. */
export async function createSyncedDevice(options: TestDeviceOptions = {}) {
  const device = await createTestDevice(options);
  await device.startQuit();
  await enableCloudSync(device);
  return device;
}

/** Two devices that share one quit. `phoneOptions` apply to the phone only. */
export async function createSyncedPair(phoneOptions: TestDeviceOptions = {}) {
  const phone = await createSyncedDevice(phoneOptions);
  const tablet = await createTestDevice({ cloudServer: phone.cloudServer });
  await enableCloudSync(tablet);
  return { phone, tablet };
}

export function getCloudZone({ cloudServer }: TestDevice, accountId = DEFAULT_ACCOUNT_ID) {
  return cloudServer.zonesByAccountId.get(accountId);
}

export function listCloudRecords(device: TestDevice, accountId = DEFAULT_ACCOUNT_ID) {
  return [...(getCloudZone(device, accountId)?.recordsByName.values() ?? [])];
}

export function countCloudLogs(device: TestDevice, accountId = DEFAULT_ACCOUNT_ID) {
  return listCloudRecords(device, accountId).filter(({ recordType }) => recordType === 'Log')
    .length;
}
