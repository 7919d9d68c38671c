import {useEffect, useState} from 'react';
import {applyGpsFix, needsAutomaticFix} from '../../models/form-autofill';
import {
  acquireLocation,
  type LocationFailureCode,
} from '../../services/location-service';
import {useDependencies} from '../app-context';
import {useFormActions} from './form-context';

/** A new `searching` object restarts the acquisition. */
type Acquisition =
  | {status: 'searching'}
  | {status: 'idle'; errorCode: LocationFailureCode | null};

interface GpsFix {
  isSearching: boolean;
  errorCode: LocationFailureCode | null;
  requestFix(): void;
}

function getFailureCode(acquisition: Acquisition): LocationFailureCode | null {
  return acquisition.status === 'idle' ? acquisition.errorCode : null;
}

/** Feeds GPS fixes to the form: automatically for a new record, and on request. */
export function useGpsFix(photoCount: number): GpsFix {
  const dependencies = useDependencies();
  const {getValues, updateValues} = useFormActions();
  const [acquisition, setAcquisition] = useState<Acquisition>(() =>
    needsAutomaticFix(getValues(), dependencies.clock.getTimeMs())
      ? {status: 'searching'}
      : {status: 'idle', errorCode: null},
  );
  useEffect(() => {
    if (acquisition.status === 'searching') {
      return acquireLocation(dependencies, {
        onLocation: fix => updateValues(values => applyGpsFix(values, fix)),
        onFinish: errorCode => setAcquisition({status: 'idle', errorCode}),
      });
    }
  }, [acquisition, dependencies, updateValues]);

  // Android sends no fixes to an app behind the camera, so that timeout is retried.
  useEffect(() => {
    if (needsAutomaticFix(getValues(), dependencies.clock.getTimeMs())) {
      setAcquisition(current =>
        getFailureCode(current) === 'timeout' ? {status: 'searching'} : current,
      );
    }
  }, [dependencies, getValues, photoCount]);

  return {
    isSearching: acquisition.status === 'searching',
    errorCode: getFailureCode(acquisition),
    requestFix() {
      updateValues(values => ({...values, isGpsRequested: true}));
      setAcquisition({status: 'searching'});
    },
  };
}
