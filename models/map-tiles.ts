import {
  computeWorldSize,
  type MapCamera,
  projectCoordinates,
  type Size,
} from './map-camera';

/** A tile and its square in the view, in dp from the top left corner. */
export interface VisibleTile {
  /** `z/x/y` in the XYZ scheme. */
  key: string;
  left: number;
  top: number;
  size: number;
}

export function formatTileKey(
  tileZoom: number,
  column: number,
  row: number,
): string {
  return `${tileZoom}/${column}/${row}`;
}

/** Lists the tiles of `tileZoom` that cover the view. Columns wrap around the antimeridian. */
export function listVisibleTiles(
  camera: MapCamera,
  {width, height}: Size,
  tileZoom: number,
): VisibleTile[] {
  const tileCount = 2 ** tileZoom;
  const worldSize = computeWorldSize(camera.zoom);
  const size = worldSize / tileCount;
  const center = projectCoordinates(camera.center);
  const left = center.x * worldSize - width / 2;
  const top = center.y * worldSize - height / 2;
  const lastRow = Math.min(Math.floor((top + height) / size), tileCount - 1);
  const lastColumn = Math.floor((left + width) / size);

  const tiles: VisibleTile[] = [];
  for (let row = Math.max(Math.floor(top / size), 0); row <= lastRow; row++) {
    for (let column = Math.floor(left / size); column <= lastColumn; column++) {
      const wrappedColumn = ((column % tileCount) + tileCount) % tileCount;
      tiles.push({
        key: formatTileKey(tileZoom, wrappedColumn, row),
        left: column * size - left,
        top: row * size - top,
        size,
      });
    }
  }
  return tiles;
}
