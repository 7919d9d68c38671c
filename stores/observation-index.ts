import isEqual from 'fast-deep-equal';
import {
  type ActiveRecord,
  type DeviceRecord,
  getSyncState,
  isRecordPending,
} from '../models/device-record';
import type {
  LocalObservation,
  LoggedObservation,
} from '../models/local-observation';
import {getFreeText} from '../models/observation-search';
import {getSightingTags} from '../models/tagged-turtles';
import type {RecordChange} from '../services/observation-storage-service';
import {updateSortedList} from './observation-list';
import type {ObservationsState} from './store-types';

type Counts = Pick<
  ObservationsState,
  'pendingCount' | 'hiddenCount' | 'hiddenUnsentCount'
>;

export type IndexSnapshot = Counts &
  Pick<ObservationsState, 'observationsById' | 'observationList'>;

/** Gives `map` a new identity for selectors in constant time, without copying it. */
function createMapView<Key, Value>(
  map: ReadonlyMap<Key, Value>,
): ReadonlyMap<Key, Value> {
  return {
    get size() {
      return map.size;
    },
    get: key => map.get(key),
    has: key => map.has(key),
    keys: () => map.keys(),
    values: () => map.values(),
    entries: () => map.entries(),
    forEach: callback => map.forEach(callback),
    [Symbol.iterator]: () => map.entries(),
  };
}

function convertRecord({
  id,
  sequenceNumber,
  content,
}: ActiveRecord): LoggedObservation {
  // Without the ciphertext, an upload leaves the item unchanged.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  const {locEncrypted, ...values} = content;
  return Object.assign(values, {id, sequenceNumber});
}

/** Otherwise the first search, or the statistics, would parse every record's text at once. */
function warmTextCaches(item: LoggedObservation): void {
  getFreeText(item);
  if (item.type === 'live' && item.details.tagId) {
    getSightingTags(item);
  }
}

/** One user's view of the device's records, updated incrementally. */
export class ObservationIndex {
  /** Null for a guest. */
  readonly ownerEmail: string | null;
  private readonly observationsById = new Map<string, LocalObservation>();
  private readonly listItemsById = new Map<string, LoggedObservation>();
  private readonly counts: Counts = {
    pendingCount: 0,
    hiddenCount: 0,
    hiddenUnsentCount: 0,
  };
  private observationList: readonly LoggedObservation[] = [];

  constructor(ownerEmail: string | null, records: DeviceRecord[]) {
    this.ownerEmail = ownerEmail;
    this.applyChanges(
      records.map(current => ({id: current.id, previous: null, current})),
      null,
    );
  }

  getSnapshot(): IndexSnapshot {
    return {
      ...this.counts,
      observationsById: createMapView(this.observationsById),
      observationList: this.observationList,
    };
  }

  applyChanges(changes: RecordChange[], uploadingId: string | null): void {
    const removedItems: LoggedObservation[] = [];
    const insertedItems: LoggedObservation[] = [];
    for (const {id, previous, current} of changes) {
      this.countRecord(previous, -1);
      this.countRecord(current, 1);
      const previousItem = this.listItemsById.get(id);
      if (
        current?.deleted === false &&
        current.ownerEmail === this.ownerEmail
      ) {
        this.indexRecord(current, id === uploadingId);
      } else {
        this.observationsById.delete(id);
        this.listItemsById.delete(id);
      }
      const currentItem = this.listItemsById.get(id);
      if (previousItem && previousItem !== currentItem) {
        removedItems.push(previousItem);
      }
      if (currentItem && currentItem !== previousItem) {
        insertedItems.push(currentItem);
      }
    }
    this.observationList = updateSortedList(
      updateSortedList(this.observationList, 'remove', removedItems),
      'insert',
      insertedItems,
    );
  }

  /** Keeps the identity of each object whose values are unchanged. */
  private indexRecord(record: ActiveRecord, isUploading: boolean): void {
    const previousItem = this.listItemsById.get(record.id);
    const convertedItem = convertRecord(record);
    const item =
      previousItem && isEqual(previousItem, convertedItem)
        ? previousItem
        : convertedItem;
    const observation: LocalObservation = {
      ...item,
      syncState: getSyncState(record, isUploading),
      syncFailure: record.failure,
    };
    warmTextCaches(item);
    this.listItemsById.set(record.id, item);
    if (!isEqual(observation, this.observationsById.get(record.id))) {
      this.observationsById.set(record.id, observation);
    }
  }

  private countRecord(record: DeviceRecord | null, delta: 1 | -1): void {
    if (!record) {
      return;
    }
    const pendingDelta = isRecordPending(record) ? delta : 0;
    if (record.ownerEmail === this.ownerEmail) {
      this.counts.pendingCount += pendingDelta;
    } else if (record.ownerEmail !== null) {
      this.counts.hiddenCount += record.deleted ? pendingDelta : delta;
      this.counts.hiddenUnsentCount += pendingDelta;
    }
  }
}
