import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import * as v from 'valibot';
import { loadCloudZoneModule } from '../modules/cloud-zone/cloudZoneModule';
import { loadCoachModelModule } from '../modules/coach-model/coachModelModule';
import { loadDeviceSystemModule } from '../modules/device-system/deviceSystemModule';
import type { Services } from '../src/services/services';
import { createClock } from './clock';
import { createCloudService } from './cloud';
import { createCoachModel } from './coachModel';
import { createDatabaseService } from './databases';
import { createDeviceEvents } from './events';
import { createFileService } from './files';
import { createHealthService } from './health';
import { createLinkService } from './links';
import { readDeviceLocale } from './locale';
import { createReminderService } from './reminders';
import { createSubscriptionService } from './subscription/subscription';
import { TimePicker } from './TimePicker';

/** The shape of `extra.store` in app.config.ts. */
const StoreConfigSchema = v.object({ productId: v.string(), androidPackage: v.string() });

function playConfirmHaptic(): void {
  // The action is already saved, so a failed haptic is not an error.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}

export function createPlatformServices(): Services {
  const storeConfig = v.parse(StoreConfigSchema, Constants.expoConfig?.extra?.store);
  const deviceSystem = loadDeviceSystemModule();
  const clock = createClock(deviceSystem);
  return {
    clock,
    cloud: createCloudService(loadCloudZoneModule()),
    coachModel: createCoachModel(loadCoachModelModule()),
    databases: createDatabaseService(deviceSystem),
    events: createDeviceEvents(),
    files: createFileService(),
    health: createHealthService(),
    links: createLinkService(),
    locale: readDeviceLocale(),
    reminders: createReminderService(),
    subscription: createSubscriptionService(storeConfig, clock),
    TimePicker,
    hideSplashScreen: SplashScreen.hide,
    createId: randomUUID,
    playConfirmHaptic,
  };
}
