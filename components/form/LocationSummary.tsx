import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FormLocation} from '../../models/form-values';
import {CaptionText, RowTitle} from '../../stylesheets/typography';
import {StatusLabel} from '../generic/StatusLabel';
import {useCoordinateFormatter} from '../map/use-coordinate-formatter';
import {useDistanceFormatter} from '../map/use-distance-formatter';

/** About 1 m. */
export const COORDINATE_DECIMAL_COUNT = 5;
const MAX_GOOD_ACCURACY_M = 50;

export type MissingLocationReason =
  'searching' | 'encrypted' | 'typing' | 'none';

interface LocationSummaryProps {
  location: FormLocation | null;
  missingReason: MissingLocationReason;
}

/** Two lines both before and after a GPS fix, so that a fix does not move the fields below. */
export function LocationSummary({
  location,
  missingReason,
}: LocationSummaryProps): ReactElement {
  const {t} = useTranslation();
  const formatCoordinates = useCoordinateFormatter();
  const formatDistance = useDistanceFormatter();
  if (!location) {
    return (
      <>
        <RowTitle>{t(`form.location.missing.${missingReason}.title`)}</RowTitle>
        <CaptionText>
          {t(`form.location.missing.${missingReason}.hint`)}
        </CaptionText>
      </>
    );
  }

  const {coordinates, accuracyM} = location;
  const source = t(
    `form.location.sources.${location.source === 'automatic' ? 'gps' : location.source}`,
  );
  const isCoarse = accuracyM !== null && accuracyM > MAX_GOOD_ACCURACY_M;
  return (
    <>
      <RowTitle>
        {formatCoordinates(coordinates, COORDINATE_DECIMAL_COUNT)}
      </RowTitle>
      <StatusLabel
        icon={isCoarse ? TriangleAlert : CircleCheck}
        color={isCoarse ? 'warning' : 'success'}
        label={
          accuracyM === null
            ? source
            : t('form.location.accuracy', {
                source,
                distance: formatDistance(accuracyM),
              })
        }
      />
    </>
  );
}
