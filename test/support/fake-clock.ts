import {setImmediate as waitForImmediate} from 'node:timers/promises';
import type {Clock} from '../../services/dependencies';

export interface FakeClock extends Clock {
  /** Lets `durationMs` elapse, and fires the timers that become due. */
  advanceTime(durationMs: number): void;
  /** Sets the wall clock only. Timers are monotonic, as on a device. */
  setTimeMs(timeMs: number): void;
}

/** Timers with no delay fire by themselves; all others wait for `advanceTime`. */
export function createFakeClock(initialTimeMs = Date.now()): FakeClock {
  const timers = new Set<{dueMs: number; callback: () => void}>();
  let elapsedMs = 0;
  let offsetMs = initialTimeMs;

  return {
    getTimeMs: () => offsetMs + elapsedMs,
    startTimer(callback, delayMs) {
      const timer = {dueMs: elapsedMs + Math.max(delayMs, 0), callback};
      timers.add(timer);
      if (delayMs <= 0) {
        waitForImmediate().then(() => timers.delete(timer) && callback());
      }
      return () => {
        timers.delete(timer);
      };
    },
    advanceTime(durationMs) {
      const endMs = elapsedMs + durationMs;
      for (;;) {
        const [timer] = [...timers].sort((a, b) => a.dueMs - b.dueMs);
        if (!timer || timer.dueMs > endMs) {
          break;
        }
        timers.delete(timer);
        elapsedMs = timer.dueMs;
        timer.callback();
      }
      elapsedMs = endMs;
    },
    setTimeMs(timeMs) {
      offsetMs = timeMs - elapsedMs;
    },
  };
}
