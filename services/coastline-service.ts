import {decode} from '@googlemaps/polyline-codec';
import type {MapCamera, Size} from '../models/map-camera';
import {listVisibleTiles, type VisibleTile} from '../models/map-tiles';

/** The world's land at one level of detail. */
export interface CoastlineLevel {
  /** The lowest camera zoom that uses this level. */
  minZoom: number;
  tileZoom: number;
  /** Vertices are integers from 0 to `extent` across a tile. */
  extent: number;
  /** By tile key: rings as encoded polylines, separated by spaces. Open sea has no entry. */
  tiles: Partial<Record<string, string>>;
}

/** Returns an empty string for a ring that is outside the view. */
function buildRingPath(
  encodedRing: string,
  tile: VisibleTile,
  extent: number,
  size: Size,
): string {
  const scale = tile.size / extent;
  const values: number[] = [];
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const vertex of decode(encodedRing, 0)) {
    const x = Math.round((tile.left + vertex[0] * scale) * 10) / 10;
    const y = Math.round((tile.top + vertex[1] * scale) * 10) / 10;
    minX = Math.min(minX, x);
    maxX = Math.max(maxX, x);
    minY = Math.min(minY, y);
    maxY = Math.max(maxY, y);
    values.push(x, y);
  }
  if (maxX < 0 || maxY < 0 || minX > size.width || minY > size.height) {
    return '';
  }
  // A single vertex is an islet: the stroke of a short segment draws it as a dot.
  return `M${values.join(' ')}${values.length === 2 ? 'h0.1' : 'Z'}`;
}

/** SVG path data of the land in view. `levels` is ordered from the finest to the coarsest. */
export function buildLandPath(
  levels: readonly CoastlineLevel[],
  camera: MapCamera,
  size: Size,
): string {
  const level = levels.find(({minZoom}) => camera.zoom >= minZoom);
  if (!level) {
    return '';
  }
  return listVisibleTiles(camera, size, level.tileZoom)
    .flatMap(tile =>
      (level.tiles[tile.key]?.split(' ') ?? []).map(ring =>
        buildRingPath(ring, tile, level.extent, size),
      ),
    )
    .join('');
}
