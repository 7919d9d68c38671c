import {getBackoffDelayMs} from '../models/sync-rules';
import type {Clock, Unsubscribe} from './dependencies';

/** Counts consecutive failures by key. Uses timers, so a change of the wall clock has no effect. */
export class BackoffTimers {
  private readonly clock: Clock;
  private readonly onElapsed: () => void;
  private readonly failureCountsByKey = new Map<string, number>();
  private readonly cancelFunctionsByKey = new Map<string, Unsubscribe>();

  constructor(clock: Clock, onElapsed: () => void) {
    this.clock = clock;
    this.onElapsed = onElapsed;
  }

  isWaiting(key: string): boolean {
    return this.cancelFunctionsByKey.has(key);
  }

  /** Returns the time of the retry in epoch milliseconds. `retryAfterMs` replaces the backoff. */
  scheduleRetry(key: string, retryAfterMs?: number): number {
    const failureCount = (this.failureCountsByKey.get(key) ?? 0) + 1;
    const delayMs = retryAfterMs ?? getBackoffDelayMs(failureCount);
    this.resetBackoff(key);
    this.failureCountsByKey.set(key, failureCount);
    this.cancelFunctionsByKey.set(
      key,
      this.clock.startTimer(() => {
        this.cancelFunctionsByKey.delete(key);
        this.onElapsed();
      }, delayMs),
    );
    return this.clock.getTimeMs() + delayMs;
  }

  resetBackoff(key: string): void {
    this.cancelFunctionsByKey.get(key)?.();
    this.cancelFunctionsByKey.delete(key);
    this.failureCountsByKey.delete(key);
  }

  /** Keeps the failure counts. */
  cancelTimers(): void {
    this.cancelFunctionsByKey.forEach(cancelTimer => cancelTimer());
    this.cancelFunctionsByKey.clear();
  }
}
