import {useNavigation} from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {computeNestProgress} from '../../models/nest-stage';
import {Column} from '../../stylesheets/layout';
import {ListRow} from '../generic/ListRow';
import {ICON_BY_TYPE} from '../generic/type-icons';
import {NestStagePanel} from './NestStagePanel';
import {useCanExcavate} from './use-can-excavate';
import {useNestHistories} from './use-nest-histories';
import {useToday} from './use-today';

const FOLLOW_UP_TYPES = ['emergence', 'predator', 'excavation'] as const;

/** A nest's stage, and the actions that follow it up. */
export function NestFollowUp({nestId}: {nestId: string}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const history = useNestHistories().get(nestId);
  const today = useToday();
  const canExcavate = useCanExcavate();
  if (!history) {
    return null;
  }
  const progress = computeNestProgress(history, today);
  const followUpTypes = FOLLOW_UP_TYPES.filter(
    type =>
      type !== 'excavation' || (canExcavate && progress.stage !== 'finished'),
  );
  return (
    <Column>
      <NestStagePanel
        progress={progress}
        laidOn={history.nest.details.laidOn}
        today={today}
      />
      {history.nest.location && (
        <ListRow
          icon={Navigation}
          title={t('nests.find')}
          onPress={() => navigation.navigate('FindNest', {nestId})}
        />
      )}
      {followUpTypes.map(type => (
        <ListRow
          key={type}
          icon={ICON_BY_TYPE[type]}
          title={t(`nests.followUp.${type}`)}
          onPress={() =>
            navigation.navigate('ObservationForm', {
              mode: 'create',
              type,
              sourceObservationId: nestId,
            })
          }
        />
      ))}
    </Column>
  );
}
