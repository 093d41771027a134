import type { Instant } from '../domain/time';

export type HealthPermission = 'granted' | 'denied' | 'unavailable';

export interface CaffeineSample {
  logId: string;
  /** A sample replaces the one with the same `logId` only when its version is higher. */
  version: number;
  caffeineMg: number;
  loggedAt: Instant;
}

/** Apple Health or Health Connect. It only writes and deletes, and rejects on any failure. */
export interface HealthService {
  /** The name that users know the health store by. */
  displayName: string;
  /** Never prompts. A permission that was never requested is `denied`. */
  getPermission(): Promise<HealthPermission>;
  /** Prompts when the system still allows it, then returns the real write permission. */
  requestPermission(): Promise<HealthPermission>;
  writeSample(sample: CaffeineSample): Promise<void>;
  /** May reject when the health store has no sample for `logId`. */
  deleteSample(logId: string): Promise<void>;
  /** Deletes every sample that this app wrote. */
  deleteAllSamples(): Promise<void>;
}
