import type { Clock } from '../../src/services/clock';

export interface FakeOptions {
  clock: Clock;
  /** Called after the fake mutates its state. */
  onChange?(): void;
}
