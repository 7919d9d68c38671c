import type {MeasuredLocation} from './location';
import {
  clampZoom,
  computeMetersPerDp,
  computeOffset,
  fitCamera,
  type MapCamera,
  projectCoordinates,
  type Size,
} from './map-camera';
import {findSpeciesRegion} from './species-regions';

/** Nearer to the poles turtles are vagrants, and the bundled coastline is coarser. */
export const MAX_DETAILED_LATITUDE = 51;

/** Shows enough coastline around a position to recognise the place. */
export const LOCALITY_ZOOM = 11;

/** `locAccuracyM` is uploaded as plaintext, and an unrounded resolution discloses the latitude. */
const ACCURACY_STEPS_M = [10, 50, 250, 1000, 5000];

/** How precisely a finger can align the pin with a feature, in dp. */
const PLACEMENT_TOLERANCE = 4;

/** A pin that is nearer than this to a known location, in dp, has not been moved from it. */
const SNAP_DISTANCE = 1;

const WORLD_CAMERA: MapCamera = {
  center: {latitude: 5, longitude: -70},
  zoom: 1,
};

/** The bundled coastline does not resolve a beach. */
export function getCoastlineResolutionM({center}: MapCamera): number {
  return Math.abs(center.latitude) > MAX_DETAILED_LATITUDE ? 5000 : 1000;
}

export function computeViewResolutionM(camera: MapCamera): number {
  return computeMetersPerDp(camera) * PLACEMENT_TOLERANCE;
}

/**
 * The location of a pin at the view's centre, or null when the view is too
 * coarse. A pin on one of `knownLocations` is that location, with its accuracy.
 */
export function computePinLocation(
  camera: MapCamera,
  dataResolutionM: number,
  knownLocations: readonly MeasuredLocation[],
): MeasuredLocation | null {
  const [nearest] = knownLocations
    .map(location => {
      const {x, y} = computeOffset(camera, location.coordinates);
      return {location, distance: Math.hypot(x, y)};
    })
    .sort((left, right) => left.distance - right.distance);
  if (nearest && nearest.distance < SNAP_DISTANCE) {
    return nearest.location;
  }
  const resolutionM = Math.max(computeViewResolutionM(camera), dataResolutionM);
  const accuracyM = ACCURACY_STEPS_M.find(stepM => stepM >= resolutionM);
  const coordinates = {
    latitude: Number(camera.center.latitude.toFixed(5)),
    longitude: Number(camera.center.longitude.toFixed(5)),
  };
  return accuracyM === undefined ? null : {coordinates, accuracyM};
}

/** Centres on `location`, at `maxZoom` or as far out as its accuracy circle requires. */
export function frameLocation(
  {coordinates, accuracyM}: MeasuredLocation,
  size: Size,
  maxZoom: number,
): MapCamera {
  const maxRadius = Math.max(Math.min(size.width, size.height) * 0.4, 1);
  const radiusAtZoomZero =
    (accuracyM ?? 0) / computeMetersPerDp({center: coordinates, zoom: 0});
  return {
    center: coordinates,
    zoom: clampZoom(Math.min(Math.log2(maxRadius / radiusAtZoomZero), maxZoom)),
  };
}

/** Shows the whole named region that `homeRegion` stands for, or the world. */
export function frameHomeRegion(
  homeRegion: string | null,
  size: Size,
): MapCamera {
  const corners = findSpeciesRegion(homeRegion)?.boxes.flatMap(box => [
    projectCoordinates({latitude: box.south, longitude: box.west}),
    projectCoordinates({latitude: box.north, longitude: box.east}),
  ]);
  return corners ? fitCamera(corners, size, LOCALITY_ZOOM) : WORLD_CAMERA;
}
