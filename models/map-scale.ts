import {
  computeCoordinatesAtOffset,
  computeMetersPerDp,
  computeOffset,
  computeWorldSize,
  type MapCamera,
  type Size,
} from './map-camera';

const MAX_SCALE_BAR_WIDTH = 100;
const MAX_GRATICULE_SPACING = 180;
const MAX_GRATICULE_STEP_DEGREES = 30;

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `value`. */
function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find(step => step * magnitude <= value) ?? 1);
}

export function computeScaleBar(camera: MapCamera): {
  distanceM: number;
  width: number;
} {
  const metersPerDp = computeMetersPerDp(camera);
  const distanceM = roundDownToStep(metersPerDp * MAX_SCALE_BAR_WIDTH);
  return {distanceM, width: distanceM / metersPerDp};
}

function listMultiples(step: number, min: number, max: number): number[] {
  const firstIndex = Math.ceil(min / step);
  return Array.from(
    {length: Math.floor(max / step) - firstIndex + 1},
    (_, index) => (firstIndex + index) * step,
  );
}

/** SVG path data of meridians and parallels, which show movement over open sea. */
export function buildGraticulePath(
  camera: MapCamera,
  {width, height}: Size,
): string {
  const {longitude} = camera.center;
  const degreesPerDp = 360 / computeWorldSize(camera.zoom);
  const step = Math.min(
    roundDownToStep(degreesPerDp * MAX_GRATICULE_SPACING),
    MAX_GRATICULE_STEP_DEGREES,
  );
  const west = longitude - (degreesPerDp * width) / 2;
  const north = computeCoordinatesAtOffset(camera, {x: 0, y: -height / 2});
  const south = computeCoordinatesAtOffset(camera, {x: 0, y: height / 2});
  const meridians = listMultiples(step, west, west + degreesPerDp * width).map(
    meridian => `M${((meridian - west) / degreesPerDp).toFixed(1)} 0V${height}`,
  );
  const parallels = listMultiples(step, south.latitude, north.latitude).map(
    latitude => {
      const y = height / 2 + computeOffset(camera, {latitude, longitude}).y;
      return `M0 ${y.toFixed(1)}H${width}`;
    },
  );
  return [...meridians, ...parallels].join('');
}
