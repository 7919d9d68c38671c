import {clear, createStore, del, entries, get, set} from 'idb-keyval';
import type {TileStore} from '../../services/tile-cache-service';

const database = createStore('honulog-map-tiles', 'tiles');

export const tileStore: TileStore = {
  directoryPath: 'map-tiles',
  listTiles: async () =>
    (await entries<string, File>(database)).map(([key, file]) => ({
      key,
      sizeBytes: file.size,
      modifiedAtMs: file.lastModified,
    })),
  hasTile: async key => (await get(key, database)) !== undefined,
  removeTile: key => del(key, database),
  removeAllTiles: () => clear(database),
};

/** Reads a tile from the cache, else downloads and caches it, as `UrlTile` does. */
export async function loadTile(
  tileUrl: string,
  key: string,
  isOffline: boolean,
): Promise<File | undefined> {
  const cachedFile = await get<File>(key, database);
  if (cachedFile || isOffline) {
    return cachedFile;
  }
  const [z = '', x = '', y = ''] = key.split('/');
  const url = tileUrl.replace('{z}', z).replace('{x}', x).replace('{y}', y);
  const response = await fetch(url).catch(() => undefined);
  if (!response?.ok) {
    return undefined;
  }
  const file = new File([await response.blob()], key);
  await set(key, file, database);
  return file;
}
