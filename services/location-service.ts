import {MAX_LOCATION_ACCURACY_M} from '../models/limits';
import {coordinatesSchema, type MeasuredLocation} from '../models/location';
import type {
  LocationErrorCode,
  LocationFix,
  ServiceDependencies,
  Unsubscribe,
} from './dependencies';

export type LocationFailureCode = LocationErrorCode | 'timeout';

/** A location from the GPS receiver, whose accuracy is always known. */
export interface GpsLocation extends MeasuredLocation {
  accuracyM: number;
}

type LocationDependencies = Pick<
  ServiceDependencies,
  'locationProvider' | 'clock'
>;

const FIX_TIMEOUT_MS = 60_000;
const MAX_FIX_AGE_MS = 10_000;
const TARGET_ACCURACY_M = 10;

function isValidFix({coordinates, accuracyM}: LocationFix): boolean {
  return (
    coordinatesSchema.safeParse(coordinates).success &&
    (coordinates.latitude !== 0 || coordinates.longitude !== 0) &&
    // iOS marks an invalid fix with a negative accuracy.
    accuracyM >= 0 &&
    accuracyM <= MAX_LOCATION_ACCURACY_M
  );
}

/**
 * Returns a predicate that rejects cached fixes. Android stamps fixes with
 * satellite time, so with a wrong device clock all of them seem old. Two
 * successive fixes with the same apparent age are therefore live too.
 */
function createFreshnessFilter(
  clock: LocationDependencies['clock'],
): (fix: LocationFix) => boolean {
  let previous: {timestampMs: number; receivedAtMs: number} | null = null;
  return ({timestampMs}) => {
    const receivedAtMs = clock.getTimeMs();
    const fixIntervalMs = timestampMs - (previous?.timestampMs ?? NaN);
    const clockIntervalMs = receivedAtMs - (previous?.receivedAtMs ?? NaN);
    previous = {timestampMs, receivedAtMs};
    return (
      Math.abs(receivedAtMs - timestampMs) <= MAX_FIX_AGE_MS ||
      (fixIntervalMs <= MAX_FIX_AGE_MS &&
        Math.abs(fixIntervalMs - clockIntervalMs) < fixIntervalMs / 2)
    );
  };
}

interface Watch {
  stopWatch: Unsubscribe;
  restartTimer(): void;
}

/** Reports valid, fresh fixes until `stopWatch`. The provider may call back synchronously. */
function startWatch(
  {locationProvider, clock}: LocationDependencies,
  onLocation: (location: GpsLocation, watch: Watch) => void,
  onError: (code: LocationFailureCode, watch: Watch) => void,
): Unsubscribe {
  const isFresh = createFreshnessFilter(clock);
  let isStopped = false;
  let cancelTimer: Unsubscribe | undefined;
  let unsubscribe: Unsubscribe | undefined;
  const watch: Watch = {
    stopWatch() {
      isStopped = true;
      cancelTimer?.();
      unsubscribe?.();
      unsubscribe = undefined;
    },
    restartTimer() {
      cancelTimer?.();
      cancelTimer = clock.startTimer(
        () => onError('timeout', watch),
        FIX_TIMEOUT_MS,
      );
    },
  };

  watch.restartTimer();
  unsubscribe = locationProvider.watchPosition(
    fix => {
      if (!isStopped && isValidFix(fix) && isFresh(fix)) {
        const accuracyM = Math.max(Math.round(fix.accuracyM), 1);
        onLocation({coordinates: fix.coordinates, accuracyM}, watch);
      }
    },
    code => {
      if (!isStopped) {
        onError(code, watch);
      }
    },
  );
  if (isStopped) {
    watch.stopWatch();
  }
  return watch.stopWatch;
}

interface AcquisitionListener {
  /** Called with the first fresh fix, then with each one that is at least as accurate. */
  onLocation(location: GpsLocation): void;
  /** Called once. `errorCode` is null if `onLocation` was called. */
  onFinish(errorCode: LocationFailureCode | null): void;
}

/** Finds the best fix, stopping at `TARGET_ACCURACY_M` or after `FIX_TIMEOUT_MS`. */
export function acquireLocation(
  dependencies: LocationDependencies,
  listener: AcquisitionListener,
): Unsubscribe {
  let bestAccuracyM = Infinity;
  return startWatch(
    dependencies,
    (location, watch) => {
      if (location.accuracyM > bestAccuracyM) {
        return;
      }
      bestAccuracyM = location.accuracyM;
      listener.onLocation(location);
      if (bestAccuracyM <= TARGET_ACCURACY_M) {
        watch.stopWatch();
        listener.onFinish(null);
      }
    },
    (code, watch) => {
      watch.stopWatch();
      listener.onFinish(bestAccuracyM === Infinity ? code : null);
    },
  );
}

interface TrackingListener {
  onLocation(location: GpsLocation): void;
  /** `timeout` means no fix for `FIX_TIMEOUT_MS`. Tracking continues after an error. */
  onError(code: LocationFailureCode): void;
}

/** Reports every fresh fix until the returned function is called. */
export function trackLocation(
  dependencies: LocationDependencies,
  listener: TrackingListener,
): Unsubscribe {
  return startWatch(
    dependencies,
    (location, watch) => {
      watch.restartTimer();
      listener.onLocation(location);
    },
    code => listener.onError(code),
  );
}
