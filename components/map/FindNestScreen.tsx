import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Panel, Row} from '../../stylesheets/layout';
import {DisplayText, RowTitle} from '../../stylesheets/typography';
import {useObservations} from '../app-context';
import {EmptyState} from '../generic/EmptyState';
import {NightModeButton} from '../generic/NightModeButton';
import {Screen} from '../generic/Screen';
import type {ScreenProps} from '../navigation-types';
import {NestGuidancePanel} from './NestGuidancePanel';

export function FindNestScreen({route}: ScreenProps<'FindNest'>): ReactElement {
  const {t} = useTranslation();
  const nest = useObservations(state =>
    state.observationsById.get(route.params.nestId),
  );
  const markerCode = nest?.type === 'nest' ? nest.details.markerCode : null;
  const emptyReason = nest ? 'noPin' : 'missing';
  return (
    <Screen title={t('map.findNest.title')} endAction={<NightModeButton />}>
      {markerCode ? (
        <Panel accessible>
          <Row $gap={12} $justify="space-between" $wrap>
            <RowTitle $color="primary">
              {t('fields.labels.markerCode')}
            </RowTitle>
            <DisplayText $color="text">{markerCode}</DisplayText>
          </Row>
        </Panel>
      ) : null}
      {nest?.location ? (
        <NestGuidancePanel
          nestLocation={{
            coordinates: nest.location,
            accuracyM: nest.locAccuracyM,
          }}
        />
      ) : (
        <EmptyState
          icon={MapPinOff}
          title={t(`map.findNest.${emptyReason}Title`)}
          message={t(`map.findNest.${emptyReason}Message`)}
        />
      )}
    </Screen>
  );
}
