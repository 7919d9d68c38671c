import type {LocationProvider, Unsubscribe} from '../../services/dependencies';
import type {DeviceControls, DeviceControlsStore} from '../device-controls';

type WatchCallbacks = Parameters<LocationProvider['watchPosition']>;

const FIX_INTERVAL_MS = 1000;

function watchBrowserPosition(
  ...[onFix, onError]: WatchCallbacks
): Unsubscribe {
  const watchId = navigator.geolocation.watchPosition(
    ({coords: {latitude, longitude, accuracy}, timestamp}) =>
      onFix({
        coordinates: {latitude, longitude},
        accuracyM: accuracy,
        timestampMs: timestamp,
      }),
    error =>
      onError(
        error.code === error.PERMISSION_DENIED
          ? 'permission_denied'
          : 'unavailable',
      ),
    {enableHighAccuracy: true, maximumAge: 5000},
  );
  return () => navigator.geolocation.clearWatch(watchId);
}

function startWatch(
  {gpsMode, gpsPosition, gpsAccuracyM}: DeviceControls,
  ...[onFix, onError]: WatchCallbacks
): Unsubscribe {
  if (gpsMode === 'browser') {
    return watchBrowserPosition(onFix, onError);
  }
  let timer = setTimeout(function reportState(): void {
    if (gpsMode === 'simulated') {
      timer = setTimeout(reportState, FIX_INTERVAL_MS);
      onFix({
        coordinates: gpsPosition,
        accuracyM: gpsAccuracyM,
        timestampMs: Date.now(),
      });
    } else if (gpsMode !== 'searching') {
      onError(gpsMode === 'denied' ? 'permission_denied' : 'unavailable');
    }
  });
  return () => clearTimeout(timer);
}

export function createLocationProvider(
  controls: DeviceControlsStore,
): LocationProvider {
  return {
    watchPosition(onFix, onError) {
      let stopWatch = startWatch(controls.getState(), onFix, onError);
      const unsubscribe = controls.subscribe(state => {
        stopWatch();
        stopWatch = startWatch(state, onFix, onError);
      });
      return () => {
        unsubscribe();
        stopWatch();
      };
    },
  };
}
