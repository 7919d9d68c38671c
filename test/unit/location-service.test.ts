import type {LocationProvider} from '../../services/dependencies';
import {acquireLocation, trackLocation} from '../../services/location-service';
import {createFakeDependencies} from '../support/fake-dependencies';

const coordinates = {latitude: -17.5388, longitude: -149.8295};

function createFixture() {
  const dependencies = createFakeDependencies();
  const listener = {
    onLocation: jest.fn(),
    onFinish: jest.fn(),
    onError: jest.fn(),
  };
  return {
    ...dependencies,
    listener,
    emitFix: (accuracyM: number, ageMs = 0, position = coordinates) =>
      dependencies.locationProvider.emitFix({
        coordinates: position,
        accuracyM,
        timestampMs: dependencies.clock.getTimeMs() - ageMs,
      }),
    listAccuracies: () =>
      listener.onLocation.mock.calls.map(([location]) => location.accuracyM),
  };
}

describe('acquireLocation', () => {
  let fixture: ReturnType<typeof createFixture>;
  let cancelAcquisition: () => void;
  beforeEach(() => {
    fixture = createFixture();
    cancelAcquisition = acquireLocation(fixture, fixture.listener);
  });

  test('reports only improvements, in whole metres, and stops at 10 m', () => {
    [1400, 65.4, 200, 7.6, 3].forEach(accuracyM => fixture.emitFix(accuracyM));
    expect(fixture.listAccuracies()).toEqual([1400, 65, 8]);
    expect(fixture.listener.onFinish.mock.calls).toEqual([[null]]);
    expect(fixture.locationProvider.getWatcherCount()).toBe(0);
  });

  test('discards cached and invalid fixes, then times out after 60 s', () => {
    fixture.emitFix(5, 3_600_000);
    fixture.emitFix(5, 3_599_000);
    fixture.emitFix(-1);
    fixture.emitFix(5, 0, {latitude: 0, longitude: 0});
    fixture.emitFix(5, 0, {latitude: NaN, longitude: 1});
    fixture.clock.advanceTime(59_999);
    expect(fixture.listener.onFinish).not.toHaveBeenCalled();
    fixture.clock.advanceTime(1);
    expect(fixture.listAccuracies()).toEqual([]);
    expect(fixture.listener.onFinish.mock.calls).toEqual([['timeout']]);
    expect(fixture.locationProvider.getWatcherCount()).toBe(0);
  });

  test('accepts live fixes although the device clock is wrong', () => {
    fixture.emitFix(6, 300_000);
    fixture.clock.advanceTime(1000);
    fixture.emitFix(5, 300_040);
    expect(fixture.listAccuracies()).toEqual([5]);
  });

  test('finishes without an error when only a coarse fix arrived', () => {
    fixture.emitFix(80);
    fixture.clock.advanceTime(60_000);
    expect(fixture.listener.onFinish.mock.calls).toEqual([[null]]);
  });

  test('calls nothing after cancellation', () => {
    cancelAcquisition();
    fixture.emitFix(5);
    fixture.clock.advanceTime(60_000);
    expect(fixture.listAccuracies()).toEqual([]);
    expect(fixture.listener.onFinish).not.toHaveBeenCalled();
  });

  test('releases a provider that fails synchronously', () => {
    const unsubscribe = jest.fn();
    const locationProvider: LocationProvider = {
      watchPosition(_onFix, onError) {
        onError('permission_denied');
        return unsubscribe;
      },
    };
    acquireLocation({locationProvider, clock: fixture.clock}, fixture.listener);
    expect(fixture.listener.onFinish.mock.calls).toEqual([
      ['permission_denied'],
    ]);
    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });
});

test('trackLocation reports every fix, and recovers from a lost signal', () => {
  const fixture = createFixture();
  trackLocation(fixture, fixture.listener);
  fixture.emitFix(5);
  fixture.clock.advanceTime(50_000);
  fixture.emitFix(20);
  fixture.clock.advanceTime(50_000);
  expect(fixture.listener.onError).not.toHaveBeenCalled();
  fixture.clock.advanceTime(10_000);
  fixture.emitFix(8);
  expect(fixture.listener.onError.mock.calls).toEqual([['timeout']]);
  expect(fixture.listAccuracies()).toEqual([5, 20, 8]);
});
