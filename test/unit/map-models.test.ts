import fc from 'fast-check';
import type {LoggedObservation} from '../../models/local-observation';
import type {Coordinates} from '../../models/location';
import {
  applyTouchMove,
  computeCoordinatesAtOffset,
  computeOffset,
  fitCamera,
  isOffsetVisible,
  projectCoordinates,
} from '../../models/map-camera';
import {
  clusterPoints,
  computeExpansionCamera,
  projectObservations,
} from '../../models/map-clusters';
import {
  computePinLocation,
  frameHomeRegion,
  frameLocation,
} from '../../models/map-pin';
import {computeScaleBar} from '../../models/map-scale';
import {listVisibleTiles} from '../../models/map-tiles';
import {createCoordinatesMatcher} from '../support/typed-positions';

const MOOREA = {latitude: -17.5388, longitude: -149.8295};
const SIZE = {width: 390, height: 600};

function createPoints(locations: (Coordinates | null)[]) {
  return projectObservations(
    locations.map(location => ({location}) as LoggedObservation),
  );
}

describe('camera', () => {
  test('a drag crosses the antimeridian', () => {
    const camera = {center: {latitude: 0, longitude: 170}, zoom: 2};
    expect(applyTouchMove(camera, [{x: 64, y: 0}], [{x: 0, y: 0}])).toEqual({
      center: createCoordinatesMatcher(0, -167.5),
      zoom: 2,
    });
  });

  test('a pinch keeps the position between the fingers in place', () => {
    const camera = {center: MOOREA, zoom: 10};
    const focus = computeCoordinatesAtOffset(camera, {x: 100, y: 50});
    const result = applyTouchMove(
      camera,
      [
        {x: 80, y: 50},
        {x: 120, y: 50},
      ],
      [
        {x: 20, y: 50},
        {x: 180, y: 50},
      ],
    );
    expect(result.zoom).toBe(12);
    expect(computeOffset(result, focus)).toEqual({
      x: expect.closeTo(100),
      y: expect.closeTo(50),
    });
  });

  test('fits Fiji across the antimeridian, not around the world', () => {
    const points = [178, -179].map(longitude =>
      projectCoordinates({latitude: -17, longitude}),
    );
    expect(fitCamera(points, SIZE, 18)).toEqual({
      center: createCoordinatesMatcher(-17, 179.5),
      zoom: expect.closeTo(7.5, 1),
    });
  });

  test('lists tiles on both sides of the antimeridian', () => {
    const camera = {center: {latitude: -17.9, longitude: 180}, zoom: 11};
    expect(listVisibleTiles(camera, SIZE, 7).map(tile => tile.key)).toEqual([
      '7/127/70',
      '7/0/70',
    ]);
  });

  test('the scale bar has a round length', () => {
    expect(computeScaleBar({center: MOOREA, zoom: 11})).toEqual({
      distanceM: 5000,
      width: expect.closeTo(68.6, 1),
    });
  });

  test('frames the home region, and a wide accuracy circle', () => {
    const camera = frameHomeRegion('S18W145', SIZE);
    expect(camera.zoom).toBeGreaterThan(4);
    expect(isOffsetVisible(computeOffset(camera, MOOREA), SIZE, 0)).toBe(true);
    expect(
      frameLocation({coordinates: MOOREA, accuracyM: null}, SIZE, 11).zoom,
    ).toBe(11);
    expect(
      frameLocation({coordinates: MOOREA, accuracyM: 50_000}, SIZE, 11).zoom,
    ).toBeCloseTo(8.86, 1);
  });
});

describe('computePinLocation', () => {
  test.each([
    [18, 0, 10],
    [14, 0, 50],
    [12, 0, 250],
    [10, 0, 1000],
    [7, 0, 5000],
    [6, 0, undefined],
    [18, 1000, 1000],
  ])(
    'at zoom %d over %d m data, accuracyM is %s',
    (zoom, dataResolutionM, accuracyM) => {
      expect(
        computePinLocation({center: MOOREA, zoom}, dataResolutionM, [])
          ?.accuracyM,
      ).toBe(accuracyM);
    },
  );

  test('keeps a known location only until the pin moves', () => {
    const fix = {coordinates: MOOREA, accuracyM: 6};
    const camera = {center: MOOREA, zoom: 11};
    const center = computeCoordinatesAtOffset(camera, {x: 2, y: 0});
    expect(computePinLocation(camera, 1000, [fix])).toBe(fix);
    expect(computePinLocation({center, zoom: 11}, 1000, [fix])?.accuracyM).toBe(
      1000,
    );
  });
});

describe('clusters', () => {
  test('hold every located record once, with markers that never overlap', () => {
    const locationArbitrary = fc.record({
      latitude: fc.integer({min: -1900, max: -1600}).map(value => value / 100),
      longitude: fc
        .integer({min: -200, max: 200})
        .map(value => value / 100 + (value > 0 ? -180 : 180)),
    });
    fc.assert(
      fc.property(
        fc.array(fc.option(locationArbitrary), {minLength: 20}),
        fc.nat(12),
        (locations, zoom) => {
          const clusters = clusterPoints(createPoints(locations), zoom);
          expect(clusters.flat()).toHaveLength(
            locations.filter(Boolean).length,
          );
          const spacings = clusters.flatMap(([first], index) =>
            clusters.slice(index + 1).map(([second]) => {
              const {x, y} = computeOffset(
                {center: first.coordinates, zoom},
                second.coordinates,
              );
              return Math.max(Math.abs(x), Math.abs(y));
            }),
          );
          expect(Math.min(...spacings)).toBeGreaterThanOrEqual(48);
        },
      ),
      {seed: 5, numRuns: 200},
    );
  });

  test('expand until they split, unless their records are at one spot', () => {
    const createCluster = (latitudeDelta: number) =>
      clusterPoints(
        createPoints([
          MOOREA,
          {...MOOREA, latitude: MOOREA.latitude + latitudeDelta},
        ]),
        8,
      )[0];
    const camera = computeExpansionCamera(createCluster(0.002), SIZE, 8);
    expect(clusterPoints(createCluster(0.002), camera.zoom)).toHaveLength(2);
    expect(computeExpansionCamera(createCluster(0.00005), SIZE, 8)).toBeNull();
    expect(computeExpansionCamera(createCluster(0), SIZE, 8)).toBeNull();
  });
});
