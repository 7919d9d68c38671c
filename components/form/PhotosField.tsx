import isEqual from 'fast-deep-equal';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FormError} from '../../models/form-fields';
import type {FormPhoto} from '../../models/form-values';
import {MAX_PHOTO_COUNT} from '../../models/limits';
import {CaptionText} from '../../stylesheets/typography';
import {Button} from '../generic/Button';
import {ChipGrid} from '../generic/grids';
import {LabeledField} from '../generic/LabeledField';
import {NoFlashReminder} from '../generic/NoFlashReminder';
import {StatusLabel} from '../generic/StatusLabel';
import {DeviceFailureNotice} from './DeviceFailureNotice';
import {FieldContainer} from './FieldContainer';
import {type PhotoImportStatus, useFormActions} from './form-context';
import {PhotoTiles} from './PhotoTiles';
import {useErrorMessage} from './use-error-message';

interface PhotosFieldProps {
  observationId: string;
  photos: readonly FormPhoto[];
  status: PhotoImportStatus;
  isLocationEmpty: boolean;
  error: FormError | undefined;
}

const SOURCES = [
  {source: 'camera', icon: Camera},
  {source: 'library', icon: Images},
] as const;

export const PhotosField = memo(
  ({
    observationId,
    photos,
    status,
    isLocationEmpty,
    error,
  }: PhotosFieldProps): ReactElement => {
    const {t} = useTranslation();
    const {addPhotos} = useFormActions();
    const {isBusy, pendingCount, failures, lastSource} = status;
    const tileCount = photos.length + pendingCount;
    // A photo from the camera needs no location: the GPS fix is where it was taken.
    const isLocationMissing =
      !isBusy &&
      lastSource === 'library' &&
      isLocationEmpty &&
      photos.length > 0 &&
      photos.every(({location}) => !location);
    return (
      <FieldContainer fieldName="photos">
        <LabeledField
          label={t('fields.labels.photos')}
          labelAccessory={
            <CaptionText>{`${photos.length} / ${MAX_PHOTO_COUNT}`}</CaptionText>
          }
          error={useErrorMessage(error)}>
          {tileCount > 0 && (
            <PhotoTiles
              observationId={observationId}
              photos={photos}
              pendingCount={pendingCount}
            />
          )}
          {tileCount < MAX_PHOTO_COUNT && (
            <ChipGrid>
              {SOURCES.map(({source, icon}) => (
                <Button
                  key={source}
                  variant="secondary"
                  icon={icon}
                  label={t(`form.photos.sources.${source}`)}
                  isDisabled={isBusy}
                  onPress={() => addPhotos(source)}
                />
              ))}
            </ChipGrid>
          )}
        </LabeledField>
        {isLocationMissing && (
          <StatusLabel
            icon={MapPinOff}
            color="warning"
            label={t('form.photos.noLocation', {count: photos.length})}
          />
        )}
        {failures.map(failure => (
          <DeviceFailureNotice
            key={failure.code}
            isPermissionDenied={failure.code === 'permission_denied'}
            message={
              'source' in failure
                ? t(`form.photos.${failure.code}.${failure.source}`)
                : t(`form.photos.${failure.code}`, {
                    count: failure.count,
                    max: MAX_PHOTO_COUNT,
                  })
            }
          />
        ))}
        <NoFlashReminder />
      </FieldContainer>
    );
  },
  isEqual,
);
