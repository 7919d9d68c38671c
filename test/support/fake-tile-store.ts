import type {CachedTile, TileStore} from '../../services/tile-cache-service';

interface FakeTileStore extends TileStore {
  tiles: Map<string, CachedTile>;
}

export function createFakeTileStore(
  initialTiles: CachedTile[] = [],
): FakeTileStore {
  const tiles = new Map(initialTiles.map(tile => [tile.key, tile]));
  return {
    tiles,
    directoryPath: '/cache/map-tiles',
    listTiles: async () => [...tiles.values()],
    hasTile: async key => tiles.has(key),
    async removeTile(key) {
      tiles.delete(key);
    },
    removeAllTiles: async () => tiles.clear(),
  };
}
