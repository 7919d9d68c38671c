import {useCallback, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {getErrorCode} from '../../models/app-error';
import {addPhoto} from '../../models/form-autofill';
import {MAX_PHOTO_COUNT} from '../../models/limits';
import type {PhotoSource} from '../../services/dependencies';
import {removePhotoFiles} from '../../services/photo-file-service';
import {importPhoto} from '../../services/photo-import-service';
import {useDependencies} from '../app-context';
import type {
  FormActions,
  PhotoFailure,
  PhotoImportStatus,
} from './form-context';
import type {FormPersistence} from './use-form-persistence';

interface PhotoImportOptions extends Pick<
  FormActions,
  'getValues' | 'updateValues'
> {
  persistence: FormPersistence;
}

const IDLE_STATUS: PhotoImportStatus = {
  isBusy: false,
  pendingCount: 0,
  failures: [],
  lastSource: null,
};

/** Opens the picker and attaches its photos one at a time. A failure skips only its photo. */
export function usePhotoImport({
  getValues,
  updateValues,
  persistence,
}: PhotoImportOptions): [PhotoImportStatus, FormActions['addPhotos']] {
  const dependencies = useDependencies();
  const [status, setStatus] = useState(IDLE_STATUS);
  const isBusyRef = useRef(false);
  const updateStatus = useCallback(
    (changes: Partial<PhotoImportStatus>) =>
      setStatus(current => ({...current, ...changes})),
    [],
  );

  const pickAndImportPhotos = useCallback(
    async (source: PhotoSource): Promise<PhotoFailure[]> => {
      // Android can kill the app behind the camera.
      await persistence.storeForm(getValues()).catch(() => undefined);
      const result = await dependencies.photoPicker
        .pickPhotos(source, MAX_PHOTO_COUNT - getValues().photos.length)
        .catch(() => ({status: 'unavailable'}) as const);
      if (result.status !== 'picked') {
        return result.status === 'cancelled'
          ? []
          : [{code: result.status, source}];
      }

      const failureCounts = {
        unreadable: result.failedCount,
        storage_failed: 0,
        over_limit: result.excessCount,
      };
      for (const [index, uri] of result.uris.entries()) {
        updateStatus({pendingCount: result.uris.length - index});
        try {
          const photo = await importPhoto(dependencies, uri);
          if (persistence.isClosed) {
            await removePhotoFiles(dependencies, [photo.id]);
          } else {
            updateValues(values =>
              addPhoto(values, photo, dependencies.clock.getTimeMs()),
            );
            updateStatus({lastSource: source});
          }
        } catch (error) {
          const code = getErrorCode(error);
          failureCounts[code === 'storage_failed' ? code : 'unreadable'] += 1;
        }
      }
      return (['unreadable', 'storage_failed', 'over_limit'] as const)
        .map(code => ({code, count: failureCounts[code]}))
        .filter(({count}) => count > 0);
    },
    [dependencies, getValues, persistence, updateStatus, updateValues],
  );

  const addPhotos = useCallback(
    async (source: PhotoSource) => {
      if (isBusyRef.current) {
        return;
      }
      isBusyRef.current = true;
      Keyboard.dismiss();
      updateStatus({isBusy: true, failures: []});
      const failures = await pickAndImportPhotos(source);
      isBusyRef.current = false;
      updateStatus({isBusy: false, pendingCount: 0, failures});
    },
    [pickAndImportPhotos, updateStatus],
  );
  return [status, addPhotos];
}
