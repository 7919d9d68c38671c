import {clearInterval, setInterval} from 'node:timers';
import type {FastifyBaseLogger} from 'fastify';

interface BackgroundJobOptions {
  name: string;
  intervalMs: number;
  logger: FastifyBaseLogger;
  /** Must return soon after `signal` aborts. */
  executeTask(signal: AbortSignal): Promise<void>;
}

/** Runs a task at start, at an interval and on demand, one run at a time. */
export class BackgroundJob {
  private readonly abortController = new AbortController();
  private timer: NodeJS.Timeout | undefined;
  private lastRun = Promise.resolve();
  private hasQueuedRun = false;

  constructor(private readonly options: BackgroundJobOptions) {}

  start(): void {
    this.timer = setInterval(() => this.run(), this.options.intervalMs).unref();
    this.run();
  }

  /** Resolves after a run that starts later than this call. Failures are logged. */
  run(): Promise<void> {
    const {name, logger, executeTask} = this.options;
    const {signal} = this.abortController;
    if (!this.hasQueuedRun && !signal.aborted) {
      this.hasQueuedRun = true;
      this.lastRun = this.lastRun
        .then(() => {
          this.hasQueuedRun = false;
          return executeTask(signal);
        })
        .catch(error => logger.error({err: error, job: name}, 'Job failed'));
    }
    return this.lastRun;
  }

  stop(): Promise<void> {
    clearInterval(this.timer);
    this.abortController.abort();
    return this.lastRun;
  }
}
