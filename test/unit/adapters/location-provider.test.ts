import {setImmediate as flushPromises} from 'node:timers/promises';
import type {PermissionStatus} from 'react-native';
import {
  createLocationProvider,
  type LocationLibraries,
} from '../../../adapters/location-provider';

type Geolocation = LocationLibraries['geolocation'];

const ERROR_CODES = {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};
const COORDINATES = {latitude: -17.5388, longitude: -149.8295};

function createFakeDevice(
  isAndroid: boolean,
  fineStatus: PermissionStatus = 'granted',
) {
  const watches = new Map<number, Parameters<Geolocation['watchPosition']>>();
  const geolocation: Geolocation = {
    setRNConfiguration: jest.fn(),
    watchPosition(...watch) {
      const watchId = watches.size + 1000;
      watches.set(watchId, watch);
      return watchId;
    },
    clearWatch: watchId => watches.delete(watchId),
  };
  const requestMultiple = jest.fn().mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fineStatus,
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
  });
  const provider = createLocationProvider({
    geolocation,
    permissionsAndroid: {requestMultiple},
    isAndroid,
  });
  return {
    watches,
    requestMultiple,
    addSubscriber() {
      const [onFix, onError] = [jest.fn(), jest.fn()];
      return {onFix, onError, remove: provider.watchPosition(onFix, onError)};
    },
    emitFix() {
      const coords = {
        ...COORDINATES,
        accuracy: 7.5,
        altitude: null,
        altitudeAccuracy: null,
        heading: null,
        speed: null,
      };
      watches.forEach(([onFix]) => onFix({coords, timestamp: 1234}));
    },
    emitError(code: number) {
      watches.forEach(([, onError]) =>
        onError?.({code, message: '', ...ERROR_CODES}),
      );
    },
  };
}

test.each([true, false])(
  'reports unfiltered high-accuracy fixes (isAndroid: %s)',
  async isAndroid => {
    const device = createFakeDevice(isAndroid);
    const {onFix} = device.addSubscriber();
    await flushPromises();
    device.emitFix();
    expect(onFix.mock.calls).toEqual([
      [{coordinates: COORDINATES, accuracyM: 7.5, timestampMs: 1234}],
    ]);
    expect(device.watches.get(1000)?.[2]).toMatchObject({
      enableHighAccuracy: true,
      distanceFilter: 0,
    });
    expect(device.requestMultiple).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  },
);

test('an approximate-only grant on Android counts as denied', async () => {
  const device = createFakeDevice(true, 'denied');
  const {onError} = device.addSubscriber();
  await flushPromises();
  expect(onError.mock.calls).toEqual([['permission_denied']]);
  expect(device.watches.size).toBe(0);
});

test('unsubscribing during the permission prompt starts no watch', async () => {
  const device = createFakeDevice(true);
  device.addSubscriber().remove();
  await flushPromises();
  expect(device.watches.size).toBe(0);
});

test('overlapping subscribers share one prompt and one watch', async () => {
  const device = createFakeDevice(true);
  const first = device.addSubscriber();
  const second = device.addSubscriber();
  await flushPromises();
  expect(device.requestMultiple).toHaveBeenCalledTimes(1);
  first.remove();
  const third = device.addSubscriber();
  await flushPromises();
  device.emitFix();
  expect(
    [first, second, third].map(({onFix}) => onFix.mock.calls.length),
  ).toEqual([0, 1, 1]);
  second.remove();
  third.remove();
  expect(device.watches.size).toBe(0);
});

test.each([
  [false, ERROR_CODES.PERMISSION_DENIED, ['permission_denied']],
  [false, ERROR_CODES.POSITION_UNAVAILABLE, []],
  [true, ERROR_CODES.POSITION_UNAVAILABLE, ['unavailable']],
  [true, ERROR_CODES.TIMEOUT, []],
])(
  'with isAndroid %s, error %d is reported as %j',
  async (isAndroid, code, expectedCodes) => {
    const device = createFakeDevice(isAndroid);
    const {onError} = device.addSubscriber();
    await flushPromises();
    device.emitError(code);
    expect(onError.mock.calls.flat()).toEqual(expectedCodes);
  },
);
