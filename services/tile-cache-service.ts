import type {MapCamera} from '../models/map-camera';
import {
  computeViewResolutionM,
  getCoastlineResolutionM,
} from '../models/map-pin';
import {listVisibleTiles} from '../models/map-tiles';

export interface CachedTile {
  /** `z/x/y`. */
  key: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** The directory in which the map view caches the tiles of `mapTileUrl`. The view never evicts any. */
export interface TileStore {
  directoryPath: string;
  listTiles(): Promise<CachedTile[]>;
  hasTile(key: string): Promise<boolean>;
  removeTile(key: string): Promise<void>;
  /** Also removes the directories, whose names disclose the areas viewed. */
  removeAllTiles(): Promise<void>;
}

export const MAX_TILE_CACHE_BYTES = 50 * 1024 * 1024;

/** Offline, the map view enlarges a cached tile from up to this many levels above. */
const MAX_FALLBACK_LEVEL_COUNT = 3;

/** On a dense screen, the map view can load tiles from this many levels below. */
const MAX_DENSITY_LEVEL_COUNT = 2;

/** Removes the oldest tiles until the rest fit `MAX_TILE_CACHE_BYTES`. */
export async function pruneTileCache(tileStore: TileStore): Promise<void> {
  const tiles = await tileStore.listTiles();
  tiles.sort((left, right) => right.modifiedAtMs - left.modifiedAtMs);
  let totalBytes = 0;
  for (const tile of tiles) {
    totalBytes += tile.sizeBytes;
    if (totalBytes > MAX_TILE_CACHE_BYTES) {
      await tileStore.removeTile(tile.key);
    }
  }
}

/** The resolution of the finest cached tile that the view can show at its centre. */
export async function findTileResolutionM(
  tileStore: TileStore,
  camera: MapCamera,
): Promise<number> {
  const viewZoom = Math.round(camera.zoom);
  const maxZoom = viewZoom + MAX_DENSITY_LEVEL_COUNT;
  const minZoom = Math.max(viewZoom - MAX_FALLBACK_LEVEL_COUNT, 0);
  for (let zoom = maxZoom; zoom >= minZoom; zoom--) {
    const [tile] = listVisibleTiles(camera, {width: 0, height: 0}, zoom);
    if (tile && (await tileStore.hasTile(tile.key))) {
      return computeViewResolutionM({center: camera.center, zoom});
    }
  }
  return getCoastlineResolutionM(camera);
}
