import {type AppErrorCode, getErrorCode} from '../models/app-error';
import {getErrorDetails} from './backend-errors';
import {BackoffTimers} from './backoff-timers';
import {Downloader} from './download-service';
import {type SyncContext, SyncPass} from './sync-pass';

/**
 * What a sync attempts: `due` respects backoff and `Retry-After`, `failed`
 * ignores both, and `refused` also repeats what the server has refused.
 */
export type SyncScope = 'due' | 'failed' | 'refused';

type SyncOptions = Omit<SyncContext, 'backend' | 'backoff' | 'downloader'> & {
  /** Called when no further pass is requested. `errorCode` is null if nothing failed. */
  reportResult(errorCode: AppErrorCode | null): void;
};

const PASS_BACKOFF_KEY = 'pass';
const RETRY_AFTER_KEY = 'retry-after';

/** Schedules the sync passes of one session, one at a time, until the session ends. */
export class SyncScheduler {
  private readonly context: SyncContext & SyncOptions;
  private readonly requestedScopes = new Set<SyncScope>();
  private activeRun: Promise<void> | null = null;

  constructor(options: SyncOptions) {
    const {dependencies, session, records} = options;
    const backoff = new BackoffTimers(dependencies.clock, () =>
      this.requestSync('due'),
    );
    session.signal.addEventListener('abort', () => backoff.cancelTimers());
    this.context = {
      ...options,
      backend: session.backend,
      backoff,
      downloader: new Downloader(session, records),
    };
  }

  /** Resolves after a pass that started after this call. Never rejects. */
  requestSync(scope: SyncScope): Promise<void> {
    this.requestedScopes.add(scope);
    if (!this.activeRun && this.canStartPass()) {
      // Deferred, so that `activeRun` is set before any listener can call back.
      this.activeRun = Promise.resolve().then(() => this.runPasses());
      this.context.reportProgress(
        {step: 'account', completedCount: 0, totalCount: null},
        null,
      );
    }
    return this.activeRun ?? Promise.resolve();
  }

  private shouldIgnoreBackoff(): boolean {
    return (
      this.requestedScopes.has('failed') || this.requestedScopes.has('refused')
    );
  }

  private canStartPass(): boolean {
    const {session, backoff, isOnline} = this.context;
    return (
      this.requestedScopes.size > 0 &&
      !session.signal.aborted &&
      isOnline() &&
      (this.shouldIgnoreBackoff() || !backoff.isWaiting(RETRY_AFTER_KEY))
    );
  }

  private async runPasses(): Promise<void> {
    let errorCode: AppErrorCode | null = 'network_unreachable';
    while (this.canStartPass()) {
      errorCode = await this.runPass();
    }
    this.activeRun = null;
    if (!this.context.session.signal.aborted) {
      this.context.reportResult(errorCode);
    }
  }

  private async runPass(): Promise<AppErrorCode | null> {
    const {dependencies, session, records, backoff} = this.context;
    const shouldRetryRefusals = this.requestedScopes.has('refused');
    if (this.shouldIgnoreBackoff()) {
      backoff.cancelTimers();
    }
    this.requestedScopes.clear();
    try {
      await new SyncPass(this.context).runSteps(shouldRetryRefusals);
    } catch (error) {
      const {retryAfterMs} = getErrorDetails(error);
      if (!session.signal.aborted) {
        backoff.scheduleRetry(
          retryAfterMs === undefined ? PASS_BACKOFF_KEY : RETRY_AFTER_KEY,
          retryAfterMs,
        );
      }
      return getErrorCode(error);
    }
    backoff.resetBackoff(PASS_BACKOFF_KEY);
    await session.updateData({lastSyncedAtMs: dependencies.clock.getTimeMs()});
    const failedRecord = records
      .listPendingRecords(session.email)
      .find(record => record.failure);
    return failedRecord?.failure?.code ?? null;
  }
}
