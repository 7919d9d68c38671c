import {statSync} from 'node:fs';
import {isPointInPolygon} from 'geolib';
import {levels} from '../../assets/map/coastlines.json';
import {buildLandPath} from '../../services/coastline-service';

/** The rings in a square view, as vertices relative to its centre. */
function listRings(
  latitude: number,
  longitude: number,
  zoom: number,
  side: number,
) {
  return buildLandPath(
    levels,
    {center: {latitude, longitude}, zoom},
    {width: side, height: side},
  )
    .split('M')
    .slice(1)
    .map(ring =>
      [...ring.matchAll(/(\S+) ([-\d.]+)/g)].map(([, x, y]) => ({
        longitude: Number(x) - side / 2,
        latitude: Number(y) - side / 2,
      })),
    );
}

test.each([
  ['Moorea', true, -17.54, -149.83],
  ['Cook’s Bay', false, -17.495, -149.822],
  ['the channel between Moorea and Tahiti', false, -17.54, -149.7],
  ['Tahiti', true, -17.63, -149.45],
  ['Taveuni, west of the antimeridian', true, -16.9, 179.97],
  ['Taveuni, east of the antimeridian', true, -16.8, -179.93],
  ['central Australia', true, -25, 134],
  ['Ireland', true, 53.2, -7.8],
  ['the Mediterranean', false, 35, 18],
])('%s has isLand %s', (_name, isLand, latitude, longitude) => {
  const rings = listRings(latitude, longitude, 11, 100);
  expect(
    rings.some(ring => isPointInPolygon({latitude: 0, longitude: 0}, ring)),
  ).toBe(isLand);
});

test.each([
  ['Tetiaroa', -17.01, -149.56],
  ['Scilly', -16.55, -154.68],
  ['Tupai', -16.27, -151.82],
  ['Tikehau', -15.02, -148.17],
  ['Tromelin', -15.89, 54.52],
  ['Ascension', -7.94, -14.36],
])('%s is drawn at every zoom', (_name, latitude, longitude) => {
  for (let zoom = 1; zoom <= 11; zoom++) {
    const side = Math.max(2 ** zoom / 5, 3);
    expect(listRings(latitude, longitude, zoom, side)).not.toHaveLength(0);
  }
});

test('the bundled data is under 4 MB', () => {
  expect(
    statSync(require.resolve('../../assets/map/coastlines.json')).size,
  ).toBeLessThan(4_000_000);
});
