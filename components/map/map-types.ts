import type {Coordinates} from '../../models/location';
import type {MapCamera, Size} from '../../models/map-camera';

/** An interactive, north-up map that fills its parent. Markers are drawn over it. */
export interface BaseMapProps {
  camera: MapCamera;
  size: Size;
  onCameraChange(camera: MapCamera): void;
  onPress?(coordinates: Coordinates): void;
}

/** The props of the detailed map view that an entry point hands in. */
export interface MapComponentProps extends BaseMapProps {
  /** An XYZ template whose tiles are cached in `tileStore`; null for the platform's base map. */
  tileUrl: string | null;
  /** When true, only cached tiles are shown, and no request is made or queued. */
  isOffline: boolean;
  isDark: boolean;
}
