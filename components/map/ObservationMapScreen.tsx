import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, useLayoutEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {projectObservations} from '../../models/map-clusters';
import {Column} from '../../stylesheets/layout';
import {SectionTitle} from '../../stylesheets/typography';
import {useObservations} from '../app-context';
import {EmptyState} from '../generic/EmptyState';
import {LoadingIndicator} from '../generic/LoadingIndicator';
import {Screen} from '../generic/Screen';
import {StatusLabel} from '../generic/StatusLabel';
import {useFormatters} from '../generic/use-formatters';
import type {ScreenProps} from '../navigation-types';
import {MapFrame} from './MapFrame';
import {ObservationMap} from './ObservationMap';

/** The user's own records, at the positions that this device keeps. */
export function ObservationMapScreen({
  navigation,
}: ScreenProps<'ObservationMap'>): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const observations = useObservations(state => state.observationList);
  const isLoading = useObservations(state => state.isLoading);
  const points = useMemo(
    () => projectObservations(observations),
    [observations],
  );

  useLayoutEffect(() => {
    // From iOS 26 a swipe anywhere goes back, which would end every westward pan.
    navigation.setOptions({fullScreenGestureEnabled: false});
  }, [navigation]);

  const formatCount = (key: 'count' | 'withoutPin', count: number): string =>
    t(`map.observations.${key}`, {count, formattedCount: formatNumber(count)});
  const withoutPinCount = observations.length - points.length;
  const withoutPinText =
    withoutPinCount > 0 ? formatCount('withoutPin', withoutPinCount) : null;

  if (points.length === 0) {
    return (
      <Screen>
        {isLoading ? (
          <LoadingIndicator label={t('observations.loading')} />
        ) : (
          <EmptyState
            icon={MapIcon}
            title={t('map.observations.emptyTitle')}
            message={withoutPinText ?? t('map.observations.emptyMessage')}
            action={{
              label: t('common.newObservation'),
              icon: Plus,
              onPress: () => navigation.navigate('ObservationType'),
            }}
          />
        )}
      </Screen>
    );
  }

  const footer = (
    <Column $gap={2}>
      <SectionTitle $color="primary">
        {formatCount('count', points.length)}
      </SectionTitle>
      <StatusLabel
        icon={Lock}
        color="textMuted"
        label={t('map.observations.privacy')}
      />
      {withoutPinText !== null && (
        <StatusLabel
          icon={MapPinOff}
          color="textMuted"
          label={withoutPinText}
        />
      )}
    </Column>
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <MapFrame>
        {size => <ObservationMap points={points} size={size} />}
      </MapFrame>
    </Screen>
  );
}
