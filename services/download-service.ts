import {isConfirmedOnServer} from '../models/device-record';
import type {ObservationPage} from '../models/observation-api';
import {createDownloadedRecord} from '../models/record-merge';
import {applySyncEvent} from '../models/sync-rules';
import {getErrorDetails} from './backend-errors';
import type {
  ObservationStorage,
  RecordUpdate,
} from './observation-storage-service';
import type {Session} from './session-service';

/**
 * Follows the server's list of changes. Without a cursor it reads the whole
 * list, and queues again whatever the server once confirmed and now lacks.
 */
export class Downloader {
  private readonly session: Session;
  private readonly records: ObservationStorage;
  private cursor: string | null;
  /** The confirmed records that the running comparison has not found yet. */
  private unverifiedIds: Set<string> | null = null;
  private hasSkippedRecords = false;

  constructor(session: Session, records: ObservationStorage) {
    this.session = session;
    this.records = records;
    this.cursor = session.getData().cursor;
  }

  /** While true, the record's revision may name other content on the server. */
  isUnverified(id: string): boolean {
    return this.getUnverifiedIds().has(id);
  }

  /** Resolves with the number of items, and whether more pages follow. */
  async downloadPage(): Promise<{itemCount: number; hasMore: boolean}> {
    const {items, nextCursor, hasMore} = await this.fetchPage();
    const unverifiedIds = this.getUnverifiedIds();
    await this.records.updateRecords(() =>
      items.flatMap(item => this.computeUpdates(item)),
    );
    items.forEach(item => unverifiedIds.delete(item.id));
    if (!hasMore) {
      await this.records.applyEvent([...unverifiedIds], {
        type: 'server_copy_missing',
      });
      unverifiedIds.clear();
    }
    this.cursor = nextCursor;
    // The next launch must repeat an unfinished comparison and skipped changes.
    if (unverifiedIds.size === 0 && !this.hasSkippedRecords) {
      await this.session.updateData({cursor: nextCursor});
    }
    return {itemCount: items.length, hasMore};
  }

  private getUnverifiedIds(): Set<string> {
    this.unverifiedIds ??= new Set(
      (this.cursor === null ? this.records.listRecords() : [])
        .filter(
          record =>
            record.ownerEmail === this.session.email &&
            isConfirmedOnServer(record),
        )
        .map(record => record.id),
    );
    return this.unverifiedIds;
  }

  private async fetchPage(): Promise<ObservationPage> {
    try {
      return await this.session.backend.listObservations(this.cursor);
    } catch (error) {
      if (this.cursor === null || !getErrorDetails(error).isRefusal) {
        throw error;
      }
      this.cursor = null;
      this.unverifiedIds = null;
      return this.fetchPage();
    }
  }

  private computeUpdates(
    item: ObservationPage['items'][number],
  ): RecordUpdate[] {
    const {email} = this.session;
    if (this.records.unreadableIds.has(item.id)) {
      this.hasSkippedRecords = true;
      return [];
    }
    const record = this.records.getRecord(item.id);
    if (record?.ownerEmail === email) {
      const updatedRecord = applySyncEvent(
        record,
        item.deleted
          ? {type: 'tombstone_received'}
          : {type: 'server_copy_received', stored: item},
      );
      return [[item.id, updatedRecord]];
    }
    if (record || item.deleted) {
      return [];
    }
    const downloadedRecord = createDownloadedRecord(item, {
      ownerEmail: email,
      sequenceNumber: this.records.allocateSequenceNumber(),
    });
    return [[item.id, downloadedRecord]];
  }
}
