import type {Database, Transaction} from 'better-sqlite3';

/** A batch of this many writes is committed without waiting for more. */
const FULL_BATCH_SIZE = 32;

/** Smaller batches mean a light load, where a second thread only adds latency. */
const MIN_DELEGATED_BATCH_SIZE = 8;

/** Commits writes on another connection to the same database. */
export interface WriteDelegate {
  /**
   * Returns undefined while unavailable. Otherwise resolves, after a durable
   * commit, with each task's result, or undefined for a task that failed.
   */
  commitTasks(tasks: object[]): Promise<unknown[]> | undefined;
}

interface PendingWrite {
  operation(): unknown;
  task: object | undefined;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

/**
 * Group commit: the writes that arrive together share one transaction and
 * its fsync. A transaction never spans an `await`, so reads on the same
 * connection see only committed data.
 */
export class WriteQueue {
  private pendingWrites: PendingWrite[] = [];
  private isFlushScheduled = false;
  private delegatedBatchCount = 0;
  private readonly executeInSavepoint: (write: PendingWrite) => unknown;
  private readonly executeBatch: Transaction<
    (writes: PendingWrite[]) => (() => void)[]
  >;

  constructor(
    private readonly database: Database,
    private readonly delegate?: WriteDelegate,
  ) {
    // better-sqlite3 turns a nested transaction into a savepoint.
    this.executeInSavepoint = database.transaction((write: PendingWrite) =>
      write.operation(),
    );
    this.executeBatch = database.transaction((writes: PendingWrite[]) =>
      writes.map(write => this.executeWrite(write)),
    );
  }

  /**
   * Runs the synchronous `operation` atomically, and resolves with its result
   * after a durable commit. If it throws, only its own changes are rolled back.
   * `task` describes the same operation to the delegate; it must be idempotent.
   */
  commit<Result>(operation: () => Result, task?: object): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.pendingWrites.push({operation, task, resolve, reject});
      this.dispatchWrites();
    });
  }

  private dispatchWrites(): void {
    this.delegateWrites();
    if (this.pendingWrites.length > 0 && !this.isFlushScheduled) {
      this.scheduleFlush(0);
    }
  }

  private delegateWrites(): void {
    const writes = this.pendingWrites;
    if (
      writes.length < MIN_DELEGATED_BATCH_SIZE ||
      !writes.every(write => write.task)
    ) {
      return;
    }
    const resultsPromise = this.delegate?.commitTasks(
      writes.flatMap(write => write.task ?? []),
    );
    if (!resultsPromise) {
      return;
    }
    this.pendingWrites = [];
    this.delegatedBatchCount++;
    resultsPromise.then(results => {
      this.delegatedBatchCount--;
      writes.forEach((write, index) => {
        if (results[index] === undefined) {
          // Repeating it on this connection raises the error with its class.
          this.pendingWrites.push({...write, task: undefined});
        } else {
          write.resolve(results[index]);
        }
      });
      this.dispatchWrites();
    });
  }

  /** Flushes after the first event loop iteration that adds no write. */
  private scheduleFlush(previousWriteCount: number): void {
    this.isFlushScheduled = true;
    setImmediate(() => {
      this.isFlushScheduled = false;
      // One connection writes at a time, so neither waits for SQLite's lock.
      if (this.delegatedBatchCount > 0) {
        return;
      }
      const writeCount = this.pendingWrites.length;
      if (writeCount > previousWriteCount && writeCount < FULL_BATCH_SIZE) {
        this.scheduleFlush(writeCount);
      } else {
        this.commitWrites(this.pendingWrites.splice(0));
      }
    });
  }

  private executeWrite(write: PendingWrite): () => void {
    try {
      const result = this.executeInSavepoint(write);
      return () => write.resolve(result);
    } catch (error) {
      // SQLITE_FULL and SQLITE_IOERR can roll back the whole transaction.
      if (!this.database.inTransaction) {
        throw error;
      }
      return () => write.reject(error);
    }
  }

  private commitWrites(writes: PendingWrite[]): void {
    if (writes.length === 0) {
      return;
    }
    try {
      this.executeBatch.immediate(writes).forEach(settleWrite => settleWrite());
    } catch (error) {
      writes.forEach(write => write.reject(error));
    }
  }
}
