import type {AppErrorCode} from './app-error';
import type {Coordinates} from './location';
import type {ObservationContent, PhotoReference} from './observation';

export type SyncState = 'draft' | 'queued' | 'uploading' | 'synced' | 'error';

/** What the form saves. */
export type ObservationInput = ObservationContent & {
  /** Generated when the form opens, so that a repeated save is idempotent. */
  id: string;
  /** Null only for a record logged on another device: its ciphertext is kept. */
  location: Coordinates | null;
  photos: PhotoReference[];
};

/** A device record without its sync state: the input of lists, charts and maps. */
export type LoggedObservation = ObservationInput & {
  regionCode: string;
  /** Increases with each record added to this device; orders the upload queue. */
  sequenceNumber: number;
};

export interface SyncFailure {
  code: AppErrorCode;
  /** The photo that failed, or null when the record itself did. */
  photoId: string | null;
  /** Epoch milliseconds of the next automatic attempt; null if there is none. */
  retryAtMs: number | null;
}

/** A record as the screens see it. */
export type LocalObservation = LoggedObservation & {
  syncState: SyncState;
  syncFailure: SyncFailure | null;
};
