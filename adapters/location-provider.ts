import type Geolocation from '@react-native-community/geolocation';
import type {
  GeolocationError,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import type {PermissionsAndroid} from 'react-native';
import type {
  LocationErrorCode,
  LocationFix,
  LocationProvider,
} from '../services/dependencies';

export interface LocationLibraries {
  geolocation: Pick<
    typeof Geolocation,
    'setRNConfiguration' | 'watchPosition' | 'clearWatch'
  >;
  permissionsAndroid: Pick<typeof PermissionsAndroid, 'requestMultiple'>;
  isAndroid: boolean;
}

interface Subscriber {
  onFix(fix: LocationFix): void;
  onError(code: LocationErrorCode): void;
}

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 5000,
};

/**
 * Subscribers share one native watch, because the library derives a watch's id
 * from the number of open watches, and so gives two of them the same id.
 */
export function createLocationProvider({
  geolocation,
  permissionsAndroid,
  isAndroid,
}: LocationLibraries): LocationProvider {
  const subscribers = new Set<Subscriber>();
  let watchId: number | null = null;
  let permissionRequest: Promise<boolean> | null = null;

  geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  /** On iOS the watch itself prompts, and reports a refusal as an error. */
  async function requestPermission(): Promise<boolean> {
    if (!isAndroid) {
      return true;
    }
    // Android 12 ignores a request for FINE alone. A COARSE grant gives no GPS fix.
    const statuses = await permissionsAndroid.requestMultiple([
      FINE_LOCATION,
      COARSE_LOCATION,
    ]);
    return statuses[FINE_LOCATION] === 'granted';
  }

  function publishFix({coords, timestamp}: GeolocationResponse): void {
    const fix = {
      coordinates: {latitude: coords.latitude, longitude: coords.longitude},
      accuracyM: coords.accuracy,
      timestampMs: timestamp,
    };
    subscribers.forEach(({onFix}) => onFix(fix));
  }

  function publishError(error: GeolocationError): void {
    if (error.code === error.PERMISSION_DENIED) {
      subscribers.forEach(({onError}) => onError('permission_denied'));
    } else if (isAndroid && error.code === error.POSITION_UNAVAILABLE) {
      subscribers.forEach(({onError}) => onError('unavailable'));
    }
    // The other errors are transient, such as iOS's kCLErrorLocationUnknown: the watch goes on.
  }

  function stopWatch(): void {
    if (watchId !== null) {
      geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  async function startWatch(subscriber: Subscriber): Promise<void> {
    // Android denies a request that overlaps another.
    permissionRequest ??= requestPermission().catch(() => false);
    const isGranted = await permissionRequest;
    permissionRequest = null;
    if (!subscribers.has(subscriber)) {
      return;
    }
    if (!isGranted) {
      subscriber.onError('permission_denied');
      return;
    }
    // A refusal or a disabled provider is reported only when a native watch starts.
    stopWatch();
    watchId = geolocation.watchPosition(
      publishFix,
      publishError,
      WATCH_OPTIONS,
    );
  }

  return {
    watchPosition(onFix, onError) {
      const subscriber = {onFix, onError};
      subscribers.add(subscriber);
      startWatch(subscriber).catch(() => onError('unavailable'));
      return () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) {
          stopWatch();
        }
      };
    },
  };
}
