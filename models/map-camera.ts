import type {Coordinates} from './location';
import {clampValue} from './numeric-range';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A north-up view. At `zoom`, the world is `256 × 2^zoom` dp wide. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 18;
export const TILE_SIZE = 256;

const MAX_LATITUDE = 85;
export const EQUATOR_LENGTH_M = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function clampZoom(zoom: number): number {
  return clampValue(zoom, MIN_ZOOM, MAX_ZOOM);
}

export function computeWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Web Mercator, with the world from 0 to 1 and `y` increasing southward. */
export function projectCoordinates({latitude, longitude}: Coordinates): Point {
  const radians =
    clampValue(latitude, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    x: longitude / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI),
  };
}

/** The inverse of `projectCoordinates`. `x` wraps around the antimeridian. */
export function unprojectPoint({x, y}: Point): Coordinates {
  const radians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return {
    latitude: clampValue(
      radians / RADIANS_PER_DEGREE,
      -MAX_LATITUDE,
      MAX_LATITUDE,
    ),
    longitude: (x - Math.floor(x) - 0.5) * 360,
  };
}

/** The offset in dp between two projected points, by the shorter way round the world. */
export function computePointOffset(
  origin: Point,
  point: Point,
  worldSize: number,
): Point {
  const deltaX = point.x - origin.x;
  return {
    x: (deltaX - Math.round(deltaX)) * worldSize,
    y: (point.y - origin.y) * worldSize,
  };
}

/** The offset in dp from the view's centre to `coordinates`. */
export function computeOffset(
  camera: MapCamera,
  coordinates: Coordinates,
): Point {
  return computePointOffset(
    projectCoordinates(camera.center),
    projectCoordinates(coordinates),
    computeWorldSize(camera.zoom),
  );
}

/** The inverse of `computeOffset`. */
export function computeCoordinatesAtOffset(
  camera: MapCamera,
  offset: Point,
): Coordinates {
  const center = projectCoordinates(camera.center);
  const worldSize = computeWorldSize(camera.zoom);
  return unprojectPoint({
    x: center.x + offset.x / worldSize,
    y: center.y + offset.y / worldSize,
  });
}

export function isOffsetVisible(
  offset: Point,
  size: Size,
  margin: number,
): boolean {
  return (
    Math.abs(offset.x) <= size.width / 2 + margin &&
    Math.abs(offset.y) <= size.height / 2 + margin
  );
}

export function computeMetersPerDp({center, zoom}: MapCamera): number {
  const latitude = Math.min(Math.abs(center.latitude), MAX_LATITUDE);
  return (
    (EQUATOR_LENGTH_M * Math.cos(latitude * RADIANS_PER_DEGREE)) /
    computeWorldSize(zoom)
  );
}

/** The midpoint of the first two touches, and their distance (0 for a single touch). */
function measureTouches(touches: readonly Point[]): Point & {span: number} {
  const [first = {x: 0, y: 0}, second = first] = touches;
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    span: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/** Pans and zooms so that the map follows the touches, given as offsets from the view's centre. */
export function applyTouchMove(
  camera: MapCamera,
  startTouches: readonly Point[],
  endTouches: readonly Point[],
): MapCamera {
  const start = measureTouches(startTouches);
  const end = measureTouches(endTouches);
  const zoom =
    start.span > 0 && end.span > 0
      ? clampZoom(camera.zoom + Math.log2(end.span / start.span))
      : camera.zoom;
  const focus = computeCoordinatesAtOffset(camera, start);
  return {
    center: computeCoordinatesAtOffset(
      {center: focus, zoom},
      {x: -end.x, y: -end.y},
    ),
    zoom,
  };
}

/** The closest camera that shows all projected `points` (at least one), across the antimeridian if that is shorter. */
export function fitCamera(
  points: readonly Point[],
  size: Size,
  maxZoom: number,
): MapCamera {
  let [minX, minShiftedX, minY] = [Infinity, Infinity, Infinity];
  let [maxX, maxShiftedX, maxY] = [-Infinity, -Infinity, -Infinity];
  for (const {x, y} of points) {
    const shiftedX = x < 0.5 ? x + 1 : x;
    minX = Math.min(minX, x);
    maxX = Math.max(maxX, x);
    minShiftedX = Math.min(minShiftedX, shiftedX);
    maxShiftedX = Math.max(maxShiftedX, shiftedX);
    minY = Math.min(minY, y);
    maxY = Math.max(maxY, y);
  }
  const [west, east] =
    maxShiftedX - minShiftedX < maxX - minX
      ? [minShiftedX, maxShiftedX]
      : [minX, maxX];
  const worldSize = Math.min(
    Math.max(size.width, 1) / (east - west),
    Math.max(size.height, 1) / (maxY - minY),
  );
  return {
    center: unprojectPoint({x: (west + east) / 2, y: (minY + maxY) / 2}),
    zoom: clampValue(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, maxZoom),
  };
}
