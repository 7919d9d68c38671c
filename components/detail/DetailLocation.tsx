import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Coordinates} from '../../models/location';
import {Column} from '../../stylesheets/layout';
import {
  BodyText,
  CaptionText,
  SectionTitle,
} from '../../stylesheets/typography';
import {Notice} from '../generic/Notice';
import {LocationPreview} from '../map/LocationPreview';
import {useCoordinateFormatter} from '../map/use-coordinate-formatter';
import {useDistanceFormatter} from '../map/use-distance-formatter';
import {InlineField} from './InlineField';

interface DetailLocationProps {
  /** Null when this device has only the ciphertext. */
  coordinates: Coordinates | null;
  accuracyM: number | null;
}

/** About 1 km, so that a screenshot does not locate a nest. */
const COORDINATE_DECIMAL_COUNT = 2;

export function DetailLocation({
  coordinates,
  accuracyM,
}: DetailLocationProps): ReactElement {
  const {t} = useTranslation();
  const formatCoordinates = useCoordinateFormatter();
  const formatDistance = useDistanceFormatter();
  return (
    <Column $gap={8}>
      <SectionTitle>{t('detail.location.title')}</SectionTitle>
      {coordinates ? (
        <>
          <LocationPreview location={{coordinates, accuracyM}} />
          <Column $gap={2}>
            <BodyText>
              {formatCoordinates(coordinates, COORDINATE_DECIMAL_COUNT)}
            </BodyText>
            {accuracyM !== null && (
              <InlineField
                label={t('detail.location.accuracy')}
                value={`±\u00A0${formatDistance(accuracyM)}`}
              />
            )}
            <CaptionText>{t('detail.location.privacy')}</CaptionText>
          </Column>
        </>
      ) : (
        <Notice icon={MapPinOff} message={t('detail.location.noPin')} />
      )}
    </Column>
  );
}
