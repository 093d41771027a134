import type { Instant, TimeZone } from '../domain/time';

export type CancelTimer = () => void;

export interface Clock extends TimeZone {
  getNow(): Instant;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}
