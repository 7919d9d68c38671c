import type {Region} from 'react-native-maps';
import {
  computeWorldSize,
  type MapCamera,
  projectCoordinates,
  type Size,
  TILE_SIZE,
  unprojectPoint,
} from '../models/map-camera';

/** Android reads bounds that span 360° or more as wrapping around. */
const MAX_LONGITUDE_DELTA = 179;

export function convertCameraToRegion(
  {center, zoom}: MapCamera,
  {width}: Size,
): Region {
  const longitudeDelta = Math.min(
    (360 * width) / computeWorldSize(zoom),
    MAX_LONGITUDE_DELTA,
  );
  // Both platforms fit the whole region, so a thin one is fitted by its width.
  return {...center, longitudeDelta, latitudeDelta: longitudeDelta / 100};
}

export function convertRegionToCamera(
  {latitude, longitude, latitudeDelta, longitudeDelta}: Region,
  {width}: Size,
  isAndroid: boolean,
): MapCamera {
  // Android reports the mean latitude of the edges, which is not the view's centre.
  const edgeOffset = isAndroid ? latitudeDelta / 2 : 0;
  const north = projectCoordinates({
    latitude: latitude + edgeOffset,
    longitude,
  });
  const south = projectCoordinates({
    latitude: latitude - edgeOffset,
    longitude,
  });
  // Android's `longitudeDelta` is negative when the view contains the antimeridian.
  const span = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return {
    center: unprojectPoint({x: north.x, y: (north.y + south.y) / 2}),
    zoom: Math.log2((360 * width) / (span * TILE_SIZE)),
  };
}
