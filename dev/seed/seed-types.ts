import type {Credentials} from '../../models/account';
import type {Coordinates} from '../../models/location';
import type {ObservationContent} from '../../models/observation';
import type {Settings} from '../../stores/store-types';
import type {PhotoScene} from './photo-scenes';

export type SeedObservation = ObservationContent & {
  id: string;
  location: Coordinates;
  photoScenes: PhotoScene[];
};

export interface SeedSession {
  /** Null saves the observations as a guest's drafts. */
  credentials: Credentials | null;
  observations: SeedObservation[];
  /** False leaves the observations queued. */
  shouldSync: boolean;
  shouldSignOut: boolean;
}

/** What a device that has never run the app is given before its first launch. */
export interface DeviceSeed {
  sessions: SeedSession[];
  settings: Partial<Settings>;
}
