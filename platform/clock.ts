import { secondsInMinute } from 'date-fns/constants';
import type { DeviceSystemModule } from '../modules/device-system/deviceSystemModule';
import type { Clock } from '../src/services/clock';

/** The UTC offset comes from the system, because Hermes keeps the time zone it started in. */
export function createClock(deviceSystem: DeviceSystemModule): Clock {
  return {
    getNow: () => Date.now(),
    getUtcOffsetMinutes: (instant) =>
      Math.round(deviceSystem.getUtcOffsetSeconds(instant) / secondsInMinute),
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
