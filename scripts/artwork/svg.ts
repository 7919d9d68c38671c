import {colord} from 'colord';
import {simplify} from 'points-on-curve';
import {listAdjacentPairs, type Point, type Polyline} from './geometry';
import type {DetailLevel, Layer} from './layers';

/** `scale` is the number of integer SVG units per artwork unit. */
const PRECISION_BY_DETAIL_LEVEL = {
  thumbnail: {scale: 0.5, tolerance: 1.8},
  full: {scale: 1.5, tolerance: 0.6},
};

function serializePolyline(
  polyline: Polyline,
  scale: number,
  tolerance: number,
  minPointCount: number,
): string {
  const points = simplify(polyline, tolerance).map(([x, y]): Point => [
    Math.round((x + 500) * scale),
    Math.round(y * scale),
  ]);
  if (points.length < minPointCount) {
    return '';
  }
  const deltas = listAdjacentPairs(points).flatMap(([from, to]) => [
    to[0] - from[0],
    to[1] - from[1],
  ]);
  return `M${points[0]?.join(' ')}l${deltas.join(' ')}`.replaceAll(' -', '-');
}

function serializeLayer(
  {polylines, color, opacity, strokeWidth}: Layer,
  detailLevel: DetailLevel,
): string {
  const isFilled = strokeWidth === undefined;
  const {scale, tolerance} = PRECISION_BY_DETAIL_LEVEL[detailLevel];
  // The edge of a faint layer is barely visible, so it needs fewer vertices.
  const layerTolerance = opacity < 0.14 ? tolerance * 2 : tolerance;
  const pathData = polylines
    .map(polyline =>
      serializePolyline(polyline, scale, layerTolerance, isFilled ? 3 : 2),
    )
    .join('');
  const paint = isFilled
    ? `fill="${color}"`
    : `fill="none" stroke="${color}" stroke-width="${strokeWidth * scale}" stroke-linecap="round" stroke-linejoin="round"`;
  const paintOpacity =
    opacity < 1
      ? ` ${isFilled ? 'fill' : 'stroke'}-opacity="${Number(opacity.toFixed(3))}"`
      : '';
  return pathData === ''
    ? ''
    : `<path ${paint}${paintOpacity} d="${pathData}"/>\n`;
}

/** Serializes to plain paths, with no ids, gradients, masks or filters. */
export function serializeSvg(
  layers: Layer[],
  detailLevel: DetailLevel,
): string {
  const size = 1000 * PRECISION_BY_DETAIL_LEVEL[detailLevel].scale;
  const paths = layers
    .filter(layer => (layer.detailLevel ?? detailLevel) === detailLevel)
    .map(layer => serializeLayer(layer, detailLevel));
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">\n${paths.join('')}</svg>\n`;
}

/** Maps each layer's brightness to the red channel and zeroes green and blue. */
export function convertToNightColors(layers: Layer[], gain: number): Layer[] {
  return layers.map(layer => ({
    ...layer,
    color: colord({
      r: 255 * (colord(layer.color).brightness() * gain) ** 1.2,
      g: 0,
      b: 0,
    }).toHex(),
  }));
}
