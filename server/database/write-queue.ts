import type {Database, Transaction} from 'better-sqlite3';

/** A batch of this many writes is committed without waiting for more. */
const FULL_BATCH_SIZE = 32;

interface PendingWrite {
  /** Runs the operation, and returns the callback that resolves its promise. */
  execute(): () => void;
  reject(error: unknown): void;
}

/**
 * Group commit: the writes that arrive together share one transaction and
 * its fsync. A transaction never spans an `await`, so reads on the same
 * connection see only committed data.
 */
export class WriteQueue {
  private pendingWrites: PendingWrite[] = [];
  private readonly executeInSavepoint: (write: PendingWrite) => () => void;
  private readonly executeBatch: Transaction<
    (writes: PendingWrite[]) => (() => void)[]
  >;

  constructor(private readonly database: Database) {
    // better-sqlite3 turns a nested transaction into a savepoint.
    this.executeInSavepoint = database.transaction((write: PendingWrite) =>
      write.execute(),
    );
    this.executeBatch = database.transaction((writes: PendingWrite[]) =>
      writes.map(write => this.executeWrite(write)),
    );
  }

  /**
   * Runs the synchronous `operation` atomically, and resolves with its result
   * after a durable commit. If it throws, only its own changes are rolled back.
   */
  commit<Result>(operation: () => Result): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (this.pendingWrites.length === 0) {
        this.scheduleFlush(0);
      }
      this.pendingWrites.push({
        execute: () => {
          const result = operation();
          return () => resolve(result);
        },
        reject,
      });
    });
  }

  /** Flushes after the first event loop iteration that adds no write. */
  private scheduleFlush(previousWriteCount: number): void {
    setImmediate(() => {
      const writeCount = this.pendingWrites.length;
      if (writeCount > previousWriteCount && writeCount < FULL_BATCH_SIZE) {
        this.scheduleFlush(writeCount);
      } else {
        this.flushWrites();
      }
    });
  }

  private executeWrite(write: PendingWrite): () => void {
    try {
      return this.executeInSavepoint(write);
    } catch (error) {
      // SQLITE_FULL and SQLITE_IOERR can roll back the whole transaction.
      if (!this.database.inTransaction) {
        throw error;
      }
      return () => write.reject(error);
    }
  }

  private flushWrites(): void {
    const writes = this.pendingWrites;
    this.pendingWrites = [];
    try {
      this.executeBatch.immediate(writes).forEach(settleWrite => settleWrite());
    } catch (error) {
      writes.forEach(write => write.reject(error));
    }
  }
}
