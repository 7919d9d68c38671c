import isEqual from 'fast-deep-equal';
import {z} from 'zod';
import {AppError} from '../models/app-error';
import {
  type DeviceRecord,
  deviceRecordSchema,
  isRecordPending,
  listPhotoIds,
} from '../models/device-record';
import {applySyncEvent, type SyncEvent} from '../models/sync-rules';
import type {ServiceDependencies} from './dependencies';
import {
  readDocuments,
  removeDocuments,
  writeDocuments,
} from './document-storage-service';
import {createTaskQueue} from './task-queue';

type Dependencies = Pick<ServiceDependencies, 'keyValueStorage' | 'clock'>;

/** `previous` is null for a new or newly loaded record, `current` for a removed one. */
export interface RecordChange {
  id: string;
  previous: DeviceRecord | null;
  current: DeviceRecord | null;
}

/** `load` reads records that were already stored. */
type ChangeSource = 'load' | 'write';

type RecordListener = (changes: RecordChange[], source: ChangeSource) => void;

/** Pairs an id with its new record, or with null to remove it. */
export type RecordUpdate = [id: string, record: DeviceRecord | null];

const KEY_PREFIX = 'observation:';
const SEQUENCE_DIGIT_COUNT = 9;
const FIRST_BATCH_SIZE = 30;
const BATCH_SIZE = 100;

/** Keys sort by sequence number, and identify a record whose value is unreadable. */
function formatKey({sequenceNumber, id}: DeviceRecord): string {
  return `${KEY_PREFIX}${String(sequenceNumber).padStart(SEQUENCE_DIGIT_COUNT, '0')}:${id}`;
}

function parseKey(key: string): {sequenceNumber: number; id: string} {
  const [, sequenceNumber, id = ''] = key.split(':');
  return {sequenceNumber: Number(sequenceNumber) || 0, id};
}

/** Refuses a record that the next launch could not read. */
function validateRecord(record: DeviceRecord): DeviceRecord {
  const result = deviceRecordSchema.safeParse(record);
  if (!result.success) {
    const paths = result.error.issues.map(issue => issue.path.join('.'));
    throw new AppError(
      'validation_failed',
      `observation ${record.id} is invalid at ${paths.join(', ')}`,
    );
  }
  return result.data;
}

/**
 * The records of every account on the device, one key each. Updates run one at
 * a time, and reach memory and listeners only once they are durable.
 */
export class ObservationStorage {
  /** The ids of stored records that cannot be read. Their keys are never written. */
  readonly unreadableIds = new Set<string>();
  private readonly dependencies: Dependencies;
  private readonly recordsById = new Map<string, DeviceRecord>();
  private readonly pendingRecordsById = new Map<string, DeviceRecord>();
  private readonly referenceCountsByPhotoId = new Map<string, number>();
  private readonly listeners: RecordListener[] = [];
  private readonly enqueueTask = createTaskQueue();
  /** Oldest first. */
  private readonly unloadedKeys: string[];
  private lastSequenceNumber: number;
  private loadPromise: Promise<void> | null = null;

  constructor(dependencies: Dependencies, storedKeys: string[]) {
    this.dependencies = dependencies;
    this.unloadedKeys = storedKeys
      .filter(key => key.startsWith(KEY_PREFIX))
      .sort();
    const [lastKey = ''] = this.unloadedKeys.slice(-1);
    this.lastSequenceNumber = parseKey(lastKey).sequenceNumber;
  }

  get isLoading(): boolean {
    return this.unloadedKeys.length > 0;
  }

  loadNewestRecords(): Promise<void> {
    return this.loadBatch(FIRST_BATCH_SIZE, deviceRecordSchema);
  }

  /** Loads the older records once, yielding to the UI before each batch. Never rejects. */
  loadAllRecords(): Promise<void> {
    this.loadPromise ??= (async () => {
      let compiledSchema: typeof deviceRecordSchema | undefined;
      while (this.isLoading) {
        await new Promise<void>(resolve => {
          this.dependencies.clock.startTimer(resolve, 0);
        });
        // Compiling costs more than it saves on the batch that launch waits for.
        compiledSchema ??= z.compile(deviceRecordSchema);
        await this.loadBatch(BATCH_SIZE, compiledSchema);
      }
    })();
    return this.loadPromise;
  }

  addListener(listener: RecordListener): void {
    this.listeners.push(listener);
  }

  getRecord(id: string): DeviceRecord | null {
    return this.recordsById.get(id) ?? null;
  }

  listRecords(): DeviceRecord[] {
    return [...this.recordsById.values()];
  }

  /** Lists the owner's upload queue, oldest first. */
  listPendingRecords(ownerEmail: string | null): DeviceRecord[] {
    return [...this.pendingRecordsById.values()]
      .filter(record => record.ownerEmail === ownerEmail)
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  }

  isPhotoListed(photoId: string): boolean {
    return (this.referenceCountsByPhotoId.get(photoId) ?? 0) > 0;
  }

  allocateSequenceNumber(): number {
    return ++this.lastSequenceNumber;
  }

  /** `computeUpdates` runs after every earlier update, so it reads current records. */
  updateRecords(computeUpdates: () => RecordUpdate[]): Promise<void> {
    return this.enqueueTask(async () => {
      const {keyValueStorage} = this.dependencies;
      const writtenRecords: DeviceRecord[] = [];
      const removedRecords: DeviceRecord[] = [];
      for (const [id, record] of computeUpdates()) {
        const previous = this.getRecord(id);
        if (record && !isEqual(record, previous)) {
          writtenRecords.push(validateRecord(record));
        } else if (!record && previous) {
          removedRecords.push(previous);
        }
      }
      if (writtenRecords.length > 0) {
        await writeDocuments(
          keyValueStorage,
          Object.fromEntries(
            writtenRecords.map(record => [formatKey(record), record]),
          ),
        );
        this.publishUpdates(
          writtenRecords.map(record => [record.id, record]),
          'write',
        );
      }
      if (removedRecords.length > 0) {
        await removeDocuments(keyValueStorage, removedRecords.map(formatKey));
        this.publishUpdates(
          removedRecords.map(record => [record.id, null]),
          'write',
        );
      }
    });
  }

  async updateRecord(
    id: string,
    computeRecord: (record: DeviceRecord | null) => DeviceRecord | null,
  ): Promise<void> {
    if (this.unloadedKeys.some(key => key.endsWith(id))) {
      await this.loadAllRecords();
    }
    if (this.unreadableIds.has(id)) {
      throw new AppError('storage_failed', `observation ${id} is unreadable`);
    }
    await this.updateRecords(() => [[id, computeRecord(this.getRecord(id))]]);
  }

  /** Applies `event` to each of `ids` that still exists, in one transaction. */
  applyEvent(ids: readonly string[], event: SyncEvent): Promise<void> {
    return this.updateRecords(() =>
      ids.map(id => {
        const record = this.getRecord(id);
        return [id, record && applySyncEvent(record, event)];
      }),
    );
  }

  private async loadBatch(
    batchSize: number,
    schema: z.ZodType<DeviceRecord>,
  ): Promise<void> {
    const {documents, unreadableKeys} = await readDocuments(
      this.dependencies.keyValueStorage,
      this.unloadedKeys.slice(-batchSize),
      schema,
    );
    this.unloadedKeys.splice(-batchSize);
    unreadableKeys.forEach(key => this.unreadableIds.add(parseKey(key).id));
    this.publishUpdates(
      documents.map(record => [record.id, record]),
      'load',
    );
  }

  private publishUpdates(updates: RecordUpdate[], source: ChangeSource): void {
    const changes = updates.map(([id, current]) => {
      const previous = this.getRecord(id);
      if (current) {
        this.recordsById.set(id, current);
      } else {
        this.recordsById.delete(id);
      }
      if (current && isRecordPending(current)) {
        this.pendingRecordsById.set(id, current);
      } else {
        this.pendingRecordsById.delete(id);
      }
      this.countPhotoReferences(previous, -1);
      this.countPhotoReferences(current, 1);
      return {id, previous, current};
    });
    this.listeners.forEach(listener => listener(changes, source));
  }

  private countPhotoReferences(
    record: DeviceRecord | null,
    delta: 1 | -1,
  ): void {
    const counts = this.referenceCountsByPhotoId;
    for (const photoId of listPhotoIds(record)) {
      counts.set(photoId, (counts.get(photoId) ?? 0) + delta);
    }
  }
}
