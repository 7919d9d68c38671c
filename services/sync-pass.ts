import {AppError, getErrorCode} from '../models/app-error';
import {type DeviceRecord, listUnsentPhotoIds} from '../models/device-record';
import type {SyncProgress} from '../models/sync-progress';
import {getDueUpload, isRecordRefused} from '../models/sync-rules';
import {getErrorDetails} from './backend-errors';
import type {BackoffTimers} from './backoff-timers';
import type {Downloader} from './download-service';
import type {DevicePreferences, Session} from './session-service';
import {
  isUploadRefusal,
  prepareRecord,
  type UploadContext,
  uploadPhoto,
  uploadRecord,
} from './upload-service';

export interface SyncContext extends UploadContext {
  session: Session;
  downloader: Downloader;
  /** Keyed by record id. */
  backoff: BackoffTimers;
  isOnline(): boolean;
  getPreferences(): DevicePreferences;
  /** Resolves once every record that the account is to upload is in `records`. */
  prepareQueue(): Promise<void>;
  /** `uploadingId` is the record whose request is in flight. */
  reportProgress(progress: SyncProgress, uploadingId: string | null): void;
}

/** One pass over the account, the queued records, the server's changes and the photos. */
export class SyncPass {
  private readonly context: SyncContext;
  private isServerAvailable = true;

  constructor(context: SyncContext) {
    this.context = context;
  }

  /** Rejects if the pass must be repeated. A failed upload has its own retry timer. */
  async runSteps(shouldRetryRefusals: boolean): Promise<void> {
    const errors: unknown[] = [];
    const deferError = (error: unknown): void => {
      if (getErrorDetails(error).retryAfterMs !== undefined) {
        throw error;
      }
      errors.push(error);
    };

    this.startRequest({step: 'account', completedCount: 0, totalCount: null});
    await this.refreshAccount().catch(deferError);
    this.isServerAvailable = errors.length === 0;
    await this.context.prepareQueue();
    await this.requeueRefusals(shouldRetryRefusals);
    await this.uploadRecords();
    await this.downloadChanges().catch(deferError);
    await this.uploadRecords();
    await this.uploadPhotos();
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  private startRequest(
    progress: SyncProgress,
    uploadingId: string | null = null,
  ): void {
    const {session, isOnline, reportProgress} = this.context;
    if (session.signal.aborted || !isOnline()) {
      throw new AppError(
        'network_unreachable',
        `sync stopped at step ${progress.step}: offline or signed out`,
      );
    }
    reportProgress(progress, uploadingId);
  }

  private async refreshAccount(): Promise<void> {
    const {session, backend, getPreferences} = this.context;
    const {sentPreferences} = session.getData();
    const {language, homeRegion} = getPreferences();
    const changes = {
      ...(language !== sentPreferences.language && {language}),
      ...(homeRegion !== sentPreferences.homeRegion && {homeRegion}),
    };
    const profile = await (Object.keys(changes).length > 0
      ? backend.updatePreferences(changes)
      : backend.getProfile());
    await session.updateData({
      account: {...profile, email: session.email},
      sentPreferences: {language, homeRegion},
    });
  }

  private requeueRefusals(shouldRetryAll: boolean): Promise<void> {
    const {session, records} = this.context;
    const isScientist = session.getData().account.user.role === 'scientist';
    const ids = records
      .listPendingRecords(session.email)
      .filter(
        record =>
          isRecordRefused(record) &&
          (shouldRetryAll ||
            (isScientist && record.failure?.code === 'scientist_required')),
      )
      .map(record => record.id);
    return records.applyEvent(ids, {type: 'retry_requested'});
  }

  private listDueRecords(upload: 'record' | 'photos'): DeviceRecord[] {
    const {session, records, backoff, downloader} = this.context;
    return records
      .listPendingRecords(session.email)
      .filter(
        record =>
          getDueUpload(record, backoff.isWaiting(record.id)) === upload &&
          (record.deleted || !downloader.isUnverified(record.id)),
      );
  }

  private async uploadRecords(): Promise<void> {
    const ids = this.listDueRecords('record').map(record => record.id);
    for (const [index, id] of ids.entries()) {
      this.startRequest(
        {step: 'records', completedCount: index, totalCount: ids.length},
        id,
      );
      const nextId = ids[index + 1];
      // Preparing the next record during this request keeps the link busy. If
      // that fails, the record's own upload repeats it and reports the error.
      const [result] = await Promise.allSettled([
        uploadRecord(this.context, id),
        nextId && prepareRecord(this.context, nextId),
      ]);
      if (result.status === 'rejected') {
        await this.handleFailure(id, null, result.reason);
      } else {
        this.resetBackoffIfResolved(id);
      }
    }
  }

  private async downloadChanges(): Promise<void> {
    let completedCount = 0;
    for (;;) {
      this.startRequest({step: 'download', completedCount, totalCount: null});
      const {itemCount, hasMore} = await this.context.downloader.downloadPage();
      completedCount += itemCount;
      if (!hasMore) {
        return;
      }
    }
  }

  private async uploadPhotos(): Promise<void> {
    const uploads = this.listDueRecords('photos').flatMap(record =>
      listUnsentPhotoIds(record).map(photoId => ({id: record.id, photoId})),
    );
    for (const [index, {id, photoId}] of uploads.entries()) {
      const record = this.context.records.getRecord(id);
      if (
        record &&
        !record.hasUnsentChanges &&
        listUnsentPhotoIds(record).includes(photoId)
      ) {
        this.startRequest({
          step: 'photos',
          completedCount: index,
          totalCount: uploads.length,
        });
        await uploadPhoto(this.context, id, photoId).then(
          () => this.resetBackoffIfResolved(id),
          error => this.handleFailure(id, photoId, error),
        );
        // A record saved meanwhile goes before the remaining photos.
        await this.uploadRecords();
      }
    }
  }

  private resetBackoffIfResolved(id: string): void {
    if (!this.context.records.getRecord(id)?.failure) {
      this.context.backoff.resetBackoff(id);
    }
  }

  /** Stores the failure, and rethrows `error` if other uploads would fail too. */
  private async handleFailure(
    id: string,
    photoId: string | null,
    error: unknown,
  ): Promise<void> {
    if (this.context.session.signal.aborted) {
      throw error;
    }
    await this.storeFailure(id, photoId, error);
    if (isUploadRefusal(error)) {
      return;
    }
    if (
      !this.isServerAvailable ||
      !this.context.isOnline() ||
      getErrorCode(error) === 'rate_limited' ||
      getErrorDetails(error).retryAfterMs !== undefined
    ) {
      throw error;
    }
    // Distinguishes one failing record from an outage, in which every queued
    // record would wait for its own timeout.
    await this.context.backend.getProfile();
  }

  private async storeFailure(
    id: string,
    photoId: string | null,
    error: unknown,
  ): Promise<void> {
    const {records, backoff} = this.context;
    const record = records.getRecord(id);
    // The photos of one record share one retry, which a later failure must not cancel.
    const hasScheduledRetry =
      photoId !== null &&
      Boolean(record?.failure?.retryAtMs) &&
      backoff.isWaiting(id);
    if (!record || hasScheduledRetry) {
      return;
    }
    // A deletion is on no screen where the user could correct it, so it is always retried.
    const retryAtMs =
      isUploadRefusal(error) && !record.deleted
        ? null
        : backoff.scheduleRetry(id, getErrorDetails(error).retryAfterMs);
    await records.applyEvent([id], {
      type: 'attempt_failed',
      failure: {code: getErrorCode(error), photoId, retryAtMs},
    });
  }
}
