import type {FastifyBaseLogger} from 'fastify';
import {Piscina} from 'piscina';
import type {Settings} from '../config';
import type {WriteDelegate} from './write-queue';

/** Commits large batches on a second core. The first such batch starts the thread. */
export class WriterThread implements WriteDelegate {
  private pool: Piscina<object[], unknown[]> | undefined;
  private startup: Promise<unknown> | undefined;
  private isReady = false;

  constructor(
    private readonly settings: Settings,
    private readonly logger: FastifyBaseLogger,
  ) {}

  commitTasks(tasks: object[]): Promise<unknown[]> | undefined {
    if (!this.pool) {
      this.pool = new Piscina({
        filename: require.resolve('../services/writer-worker'),
        name: 'commitTasks',
        execArgv: ['--require', require.resolve('tsx/cjs')],
        workerData: this.settings,
        minThreads: 1,
        maxThreads: 1,
        // Batches that arrive during a commit then share the next one.
        concurrentTasksPerWorker: Infinity,
        atomics: 'disabled',
        recordTiming: false,
      }).on('error', error => this.handleFailure(error));
      this.startup = this.pool.run([]).then(
        () => {
          this.isReady = true;
          this.logger.info('Writer thread started');
        },
        error => this.handleFailure(error),
      );
    }
    return this.isReady
      ? this.pool.run(tasks).catch(error => this.handleFailure(error))
      : undefined;
  }

  async stop(): Promise<void> {
    await this.startup;
    this.isReady = false;
    await this.pool?.close();
  }

  /** Leaves this batch and all later ones to the main thread. */
  private handleFailure(error: unknown): [] {
    this.isReady = false;
    this.logger.error({err: error}, 'Writer thread failed');
    return [];
  }
}
