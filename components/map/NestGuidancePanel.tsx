import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import type {MeasuredLocation} from '../../models/location';
import {
  computeNestGuidance,
  type Course,
  getCompassPoint,
  type NestGuidance,
  updateCourse,
} from '../../models/nest-guidance';
import {Column} from '../../stylesheets/layout';
import {
  BodyText,
  CaptionText,
  DisplayText,
  RowTitle,
} from '../../stylesheets/typography';
import {Icon} from '../generic/Icon';
import {Notice} from '../generic/Notice';
import {Spinner} from '../generic/Spinner';
import {ICON_BY_TYPE} from '../generic/type-icons';
import {useAnnouncement} from '../generic/use-announcement';
import {ValueRow} from '../generic/ValueRow';
import {NestDial} from './NestDial';
import {useDistanceFormatter} from './use-distance-formatter';
import {useUserLocation} from './use-user-location';

const DistanceText = styled(DisplayText).attrs({maxFontSizeMultiplier: 1.3})`
  font-size: 48px;
  line-height: 56px;
`;

function AccuracyRow({
  label,
  accuracyM,
}: {
  label: string;
  accuracyM: number | null;
}): ReactElement {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormatter();
  return (
    <ValueRow
      label={label}
      value={
        accuracyM === null
          ? t('map.findNest.unknownAccuracy')
          : `±\u00A0${formatDistance(accuracyM)}`
      }
    />
  );
}

function GuidanceSummary({
  status,
  distanceM,
  bearingDegrees,
  searchRadiusM,
}: NestGuidance): ReactElement {
  const {t} = useTranslation();
  const formatDistance = useDistanceFormatter();
  useAnnouncement(
    status === 'arrived' ? t('map.findNest.arrivedTitle') : undefined,
  );
  if (status === 'arrived') {
    return (
      <Column accessible>
        <DisplayText $align="center" $color="success">
          {t('map.findNest.arrivedTitle')}
        </DisplayText>
        <BodyText $align="center">
          {t('map.findNest.arrivedMessage', {
            distance: formatDistance(distanceM + searchRadiusM),
          })}
        </BodyText>
      </Column>
    );
  }
  return (
    <>
      {status !== 'impreciseGps' && (
        <Column accessible>
          <DistanceText $align="center">
            {formatDistance(distanceM)}
          </DistanceText>
          <RowTitle $align="center">{`${t(`map.directions.${getCompassPoint(bearingDegrees)}`)} (${bearingDegrees}°)`}</RowTitle>
        </Column>
      )}
      {status !== 'approaching' && (
        <Notice
          severity="warning"
          title={t('map.findNest.impreciseTitle')}
          message={t(`map.findNest.${status}`)}
        />
      )}
    </>
  );
}

/** The live distance and bearing from the user to `nestLocation`. */
export function NestGuidancePanel({
  nestLocation,
}: {
  nestLocation: MeasuredLocation;
}): ReactElement {
  const {t} = useTranslation();
  const [course, setCourse] = useState<Course | null>(null);
  const {location, error} = useUserLocation(useIsFocused(), fix =>
    setCourse(previous => updateCourse(previous, fix)),
  );
  if (error) {
    return <Notice severity="error" {...error} />;
  }

  const guidance = location && computeNestGuidance(location, nestLocation);
  const hasArrived = guidance?.status === 'arrived';
  // Inside the GPS's own error, a distance and a bearing are noise.
  const isWaitingForGps = !guidance || guidance.status === 'impreciseGps';
  const isGuiding = !isWaitingForGps && !hasArrived;
  const courseDegrees = isGuiding && course ? course.bearingDegrees : null;
  return (
    <>
      <NestDial
        bearingDegrees={isGuiding ? guidance.bearingDegrees : null}
        courseDegrees={courseDegrees}>
        {hasArrived && (
          <Icon icon={ICON_BY_TYPE.nest} color="success" size={88} />
        )}
        {isWaitingForGps && <Spinner size="large" />}
      </NestDial>
      {guidance ? (
        <GuidanceSummary {...guidance} />
      ) : (
        <RowTitle $align="center">{t('map.locating')}</RowTitle>
      )}
      {isGuiding && (
        <Column>
          {courseDegrees !== null && (
            <BodyText $align="center">
              {t('map.findNest.course', {
                direction: t(
                  `map.directions.${getCompassPoint(courseDegrees)}`,
                ),
              })}
            </BodyText>
          )}
          <CaptionText $align="center">
            {t('map.findNest.dialHint')}
          </CaptionText>
        </Column>
      )}
      <Column>
        <AccuracyRow
          label={t('map.findNest.gpsAccuracy')}
          accuracyM={location?.accuracyM ?? null}
        />
        <AccuracyRow
          label={t('map.findNest.nestAccuracy')}
          accuracyM={nestLocation.accuracyM}
        />
      </Column>
    </>
  );
}
