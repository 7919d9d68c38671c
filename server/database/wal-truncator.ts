import {clearTimeout, setTimeout} from 'node:timers';
import type {Database} from 'better-sqlite3';
import type {FastifyBaseLogger} from 'fastify';
import {SECOND_MS} from '../time';

/** Empties the write-ahead log, which holds the earlier versions of deleted rows. */
export class WalTruncator {
  private retryTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly database: Database,
    private readonly logger: FastifyBaseLogger,
  ) {}

  /**
   * Never waits for a reader such as a backup or an export: while one holds a
   * snapshot, the checkpoint is retried in the background.
   */
  truncateWal(): void {
    clearTimeout(this.retryTimer);
    if (this.database.open && !this.attemptCheckpoint()) {
      this.retryTimer = setTimeout(() => this.truncateWal(), SECOND_MS).unref();
    }
  }

  private attemptCheckpoint(): boolean {
    const busyTimeoutMs = this.database.pragma('busy_timeout', {simple: true});
    this.database.pragma('busy_timeout = 0');
    try {
      const busyFlag = this.database.pragma('wal_checkpoint(TRUNCATE)', {
        simple: true,
      });
      return busyFlag === 0;
    } catch (error) {
      this.logger.error({err: error}, 'WAL checkpoint failed');
      return false;
    } finally {
      this.database.pragma(`busy_timeout = ${Number(busyTimeoutMs)}`);
    }
  }
}
