import type {Dirs, FS} from 'react-native-blob-util';
import type {CachedTile, TileStore} from '../services/tile-cache-service';

export interface TileFileLibrary extends Pick<
  FS,
  'exists' | 'lstat' | 'unlink'
> {
  dirs: Pick<Dirs, 'CacheDir'>;
}

export function createTileStore(fs: TileFileLibrary): TileStore {
  // Neither platform backs up CacheDir.
  const directoryPath = `${fs.dirs.CacheDir}/map-tiles`;

  async function listDirectory(path: string): Promise<CachedTile[]> {
    const tiles: CachedTile[] = [];
    for (const entry of await fs.lstat(path)) {
      const entryPath = `${path}/${entry.filename}`;
      if (entry.type === 'directory') {
        tiles.push(...(await listDirectory(entryPath)));
      } else {
        // `lstat` returns these as strings, although they are declared as numbers.
        tiles.push({
          key: entryPath.slice(directoryPath.length + 1),
          sizeBytes: Number(entry.size),
          modifiedAtMs: Number(entry.lastModified),
        });
      }
    }
    return tiles;
  }

  return {
    directoryPath,
    listTiles: async () =>
      (await fs.exists(directoryPath)) ? listDirectory(directoryPath) : [],
    hasTile: key => fs.exists(`${directoryPath}/${key}`),
    removeTile: key => fs.unlink(`${directoryPath}/${key}`),
    async removeAllTiles() {
      if (await fs.exists(directoryPath)) {
        await fs.unlink(directoryPath);
      }
    },
  };
}
