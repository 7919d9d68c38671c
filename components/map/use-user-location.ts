import {useEffect, useEffectEvent, useReducer, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type GpsLocation,
  type LocationFailureCode,
  trackLocation,
} from '../../services/location-service';
import {useDependencies} from '../app-context';
import type {ButtonProps} from '../generic/Button';

/** Both values are null while the first fix is pending. */
interface UserLocation {
  location: GpsLocation | null;
  error: {message: string; actions: ButtonProps[]} | null;
}

interface TrackingState {
  location: GpsLocation | null;
  errorCode: LocationFailureCode | null;
}

const INITIAL_STATE: TrackingState = {location: null, errorCode: null};

/** Follows the user while `isEnabled`. An error discards the last location, which is no longer live. */
export function useUserLocation(
  isEnabled: boolean,
  onLocation: (location: GpsLocation) => void,
): UserLocation {
  const {t} = useTranslation();
  const {locationProvider, clock, systemUi} = useDependencies();
  const [state, setState] = useState(INITIAL_STATE);
  const [restartCount, restartTracking] = useReducer(count => count + 1, 0);
  const handleLocation = useEffectEvent((location: GpsLocation) => {
    setState({location, errorCode: null});
    onLocation(location);
  });

  useEffect(() => {
    setState(INITIAL_STATE);
    if (!isEnabled) {
      return;
    }
    return trackLocation(
      {locationProvider, clock},
      {
        onLocation: location => handleLocation(location),
        onError: errorCode => setState({location: null, errorCode}),
      },
    );
  }, [isEnabled, restartCount, locationProvider, clock]);

  const {location, errorCode} = state;
  if (errorCode === null) {
    return {location, error: null};
  }
  const actions: ButtonProps[] = [
    {label: t('common.retry'), variant: 'secondary', onPress: restartTracking},
  ];
  if (errorCode === 'permission_denied') {
    actions.unshift({
      label: t('common.openSettings'),
      onPress: () => systemUi.openAppSettings(),
    });
  }
  return {location, error: {message: t(`map.gpsErrors.${errorCode}`), actions}};
}
