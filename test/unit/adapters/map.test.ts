import type {ReactNativeBlobUtilStat} from 'react-native-blob-util';
import {
  convertCameraToRegion,
  convertRegionToCamera,
} from '../../../adapters/map-region';
import {
  createTileStore,
  type TileFileLibrary,
} from '../../../adapters/tile-store';
import {computeCoordinatesAtOffset} from '../../../models/map-camera';

const SIZE = {width: 390, height: 600};
const CAMERA = {center: {latitude: -17, longitude: 179.5}, zoom: 6};
const EXPECTED_CAMERA = {
  center: {
    latitude: expect.closeTo(-17, 6),
    longitude: expect.closeTo(179.5, 6),
  },
  zoom: expect.closeTo(6, 6),
};

test('a camera survives the round trip through an iOS region', () => {
  expect(
    convertRegionToCamera(convertCameraToRegion(CAMERA, SIZE), SIZE, false),
  ).toEqual(EXPECTED_CAMERA);
});

test('reads the region that Android reports across the antimeridian', () => {
  const northEast = computeCoordinatesAtOffset(CAMERA, {x: 195, y: -300});
  const southWest = computeCoordinatesAtOffset(CAMERA, {x: -195, y: 300});
  const region = {
    latitude: (northEast.latitude + southWest.latitude) / 2,
    longitude: 179.5,
    latitudeDelta: northEast.latitude - southWest.latitude,
    longitudeDelta: northEast.longitude - southWest.longitude,
  };
  expect(convertRegionToCamera(region, SIZE, true)).toEqual(EXPECTED_CAMERA);
});

function createFakeFileLibrary(initialPaths: string[]): TileFileLibrary {
  let paths = initialPaths;
  const listUnder = (path: string) =>
    paths.filter(file => `${file}/`.startsWith(`${path}/`));
  const requireExisting = (path: string) => {
    if (listUnder(path).length === 0) {
      throw new Error(`${path} does not exist`);
    }
    return listUnder(path);
  };
  return {
    dirs: {CacheDir: '/cache'},
    exists: async path => listUnder(path).length > 0,
    async unlink(path) {
      const removedPaths = requireExisting(path);
      paths = paths.filter(file => !removedPaths.includes(file));
    },
    async lstat(path) {
      const names = requireExisting(path).map(
        file => file.slice(path.length + 1).split('/')[0],
      );
      return [...new Set(names)].map(
        filename =>
          ({
            filename,
            type: paths.includes(`${path}/${filename}`) ? 'file' : 'directory',
            size: '2048',
            lastModified: '1700000000000',
          }) as unknown as ReactNativeBlobUtilStat,
      );
    },
  };
}

test('the tile store lists and removes only the files that UrlTile writes', async () => {
  const fs = createFakeFileLibrary([
    '/cache/map-tiles/9/42/281',
    '/cache/map-tiles/10/85/562',
    '/cache/photo.jpg',
  ]);
  const tileStore = createTileStore(fs);
  await tileStore.removeTile('9/42/281');
  expect(await tileStore.hasTile('10/85/562')).toBe(true);
  expect(await tileStore.listTiles()).toEqual([
    {key: '10/85/562', sizeBytes: 2048, modifiedAtMs: 1_700_000_000_000},
  ]);
  await tileStore.removeAllTiles();
  await tileStore.removeAllTiles();
  expect(await tileStore.listTiles()).toEqual([]);
  expect(await fs.exists('/cache/photo.jpg')).toBe(true);
});
