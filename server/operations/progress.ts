import {SingleBar} from 'cli-progress';
import {SECOND_MS} from '../time';

/** Work that ends sooner prints no progress. */
const PROGRESS_DELAY_MS = 2 * SECOND_MS;

/** Progress on standard error: a bar in a terminal, and a periodic line in a log. */
export class Progress {
  private readonly bar: SingleBar;
  private readonly startTimeMs = performance.now();
  private isStarted = false;
  private value = 0;

  constructor(
    label: string,
    private readonly total: number,
  ) {
    this.bar = new SingleBar({
      format: `${label} [{bar}] {percentage}%`,
      noTTYOutput: true,
      notTTYSchedule: 10 * SECOND_MS,
      // Changes no terminal mode, so an interruption has none to restore.
      linewrap: true,
    });
  }

  advance(amount = 1): void {
    this.update(this.value + amount);
  }

  update(value: number): void {
    this.value = value;
    if (this.isStarted) {
      this.bar.update(value);
    } else if (performance.now() - this.startTimeMs > PROGRESS_DELAY_MS) {
      this.isStarted = true;
      this.bar.start(this.total, value);
    }
  }

  stop(): void {
    this.bar.stop();
  }
}
