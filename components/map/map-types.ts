import type {Coordinates} from '../../models/location';

/** The props of the native map view that an entry point hands in. */
export interface MapComponentProps {
  center: Coordinates;
  zoom: number;
}
