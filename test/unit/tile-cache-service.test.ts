import {
  findTileResolutionM,
  MAX_TILE_CACHE_BYTES,
  pruneTileCache,
} from '../../services/tile-cache-service';
import {createFakeTileStore} from '../support/fake-tile-store';

test('pruneTileCache removes the oldest tiles beyond the cap', async () => {
  const tileStore = createFakeTileStore(
    [3, 1, 4, 2].map(modifiedAtMs => ({
      key: `9/0/${modifiedAtMs}`,
      sizeBytes: MAX_TILE_CACHE_BYTES / 2,
      modifiedAtMs,
    })),
  );
  await pruneTileCache(tileStore);
  expect([...tileStore.tiles.keys()]).toEqual(['9/0/3', '9/0/4']);
});

test.each([
  ['16/32768/32767', 9.55],
  ['14/8192/8191', 38.22],
  ['12/2048/2047', 1000],
  ['16/32769/32767', 1000],
])(
  'with only tile %s cached, the resolution at zoom 16 is %d m',
  async (key, resolutionM) => {
    const tileStore = createFakeTileStore([
      {key, sizeBytes: 1, modifiedAtMs: 0},
    ]);
    const camera = {center: {latitude: 0.001, longitude: 0.001}, zoom: 16};
    expect(await findTileResolutionM(tileStore, camera)).toBeCloseTo(
      resolutionM,
      1,
    );
  },
);
