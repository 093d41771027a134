import type { CaffeineSample, HealthPermission, HealthService } from '../../src/services/health';
import type { FakeOptions } from './fakeOptions';

export const HEALTH_BEHAVIORS = [
  /** The user allows access at the prompt or, after the prompt, in Settings. */
  'allowed',
  /** The user refuses at the prompt or, after the prompt, revokes access in Settings. */
  'refused',
  'unavailable',
  /** As on a locked iPhone, writes succeed and deletes fail. */
  'locked',
  'failing',
] as const;
export type HealthBehavior = (typeof HEALTH_BEHAVIORS)[number];

export interface FakeHealthState {
  behavior: HealthBehavior;
  /** The system prompts only once. */
  hasPrompted: boolean;
  /** Devices can share one map, as Apple Health syncs between them. */
  samplesByLogId: Map<string, CaffeineSample>;
}

export function createFakeHealthState(): FakeHealthState {
  return { behavior: HEALTH_BEHAVIORS[0], hasPrompted: false, samplesByLogId: new Map() };
}

export function createFakeHealth(
  state: FakeHealthState,
  { clock, onChange }: FakeOptions,
): HealthService {
  function getPermission(): HealthPermission {
    if (state.behavior === 'unavailable') return 'unavailable';
    return state.hasPrompted && state.behavior !== 'refused' ? 'granted' : 'denied';
  }

  function assertWritable(): void {
    if (getPermission() !== 'granted') throw new Error(`Permission is ${getPermission()}`);
    if (state.behavior === 'failing') throw new Error('Health store I/O error');
  }

  function assertDeletable(): void {
    assertWritable();
    if (state.behavior === 'locked') throw new Error('Health database is inaccessible');
  }

  return {
    displayName: 'Apple Health',
    getPermission: async () => getPermission(),
    async requestPermission() {
      state.hasPrompted = true;
      onChange?.();
      return getPermission();
    },
    async writeSample(sample) {
      assertWritable();
      if (sample.loggedAt > clock.getNow()) {
        throw new Error(`loggedAt ${sample.loggedAt} is in the future`);
      }
      const stored = state.samplesByLogId.get(sample.logId);
      if (stored && stored.version >= sample.version) return;
      state.samplesByLogId.set(sample.logId, { ...sample });
      onChange?.();
    },
    async deleteSample(logId) {
      assertDeletable();
      if (!state.samplesByLogId.delete(logId)) throw new Error(`No sample has logId "${logId}"`);
      onChange?.();
    },
    async deleteAllSamples() {
      assertDeletable();
      state.samplesByLogId.clear();
      onChange?.();
    },
  };
}
