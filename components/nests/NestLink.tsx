import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LoggedObservation} from '../../models/local-observation';
import {useObservations} from '../app-context';
import {ListRow} from '../generic/ListRow';
import {Notice} from '../generic/Notice';
import {ICON_BY_TYPE} from '../generic/type-icons';
import {useObservationOpener} from '../observations/use-observation-opener';
import {useNestNameFormatter} from './use-nest-name-formatter';

/** Leads to a record's nest, or offers to log the nest of a nested track. */
export function NestLink({
  observation,
}: {
  observation: LoggedObservation;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openObservation = useObservationOpener();
  const formatNestName = useNestNameFormatter();
  const {id, nestId, type, details} = observation;
  const nest = useObservations(state =>
    nestId === null ? undefined : state.observationsById.get(nestId),
  );
  const isNestLoading = useObservations(
    state => nestId !== null && state.isLoading,
  );

  if (nest?.type === 'nest') {
    return (
      <ListRow
        icon={ICON_BY_TYPE.nest}
        title={formatNestName(nest)}
        subtitle={t('nests.linked')}
        onPress={() => openObservation(nest.id)}
      />
    );
  }
  if (type !== 'track' || details.outcome !== 'nested' || isNestLoading) {
    return null;
  }
  return (
    <Notice
      icon={ICON_BY_TYPE.nest}
      message={t('nests.nestedTrack.message')}
      actions={[
        {
          label: t('nests.nestedTrack.action'),
          onPress: () =>
            navigation.navigate('ObservationForm', {
              mode: 'create',
              type: 'nest',
              sourceObservationId: id,
            }),
        },
      ]}
    />
  );
}
