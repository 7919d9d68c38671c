import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {
  type ActiveNest,
  listNestsNeedingAttention,
} from '../../models/nest-selection';
import {FlexColumn, Row} from '../../stylesheets/layout';
import {
  CaptionText,
  RowTitle,
  SectionTitle,
} from '../../stylesheets/typography';
import {Button} from '../generic/Button';
import {DisclosureIcon} from '../generic/DisclosureIcon';
import {RowButton} from '../generic/RowButton';
import {StatusLabel} from '../generic/StatusLabel';
import {useCanExcavate} from './use-can-excavate';
import {useNestHistories} from './use-nest-histories';
import {useNestNameFormatter} from './use-nest-name-formatter';
import {useStageDescription} from './use-stage-description';
import {useToday} from './use-today';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 20;

const TitleLine = styled(Row)`
  column-gap: 10px;
`;

function NestRow({
  history,
  progress,
  onPress,
}: ActiveNest & {onPress(): void}): ReactElement {
  const formatNestName = useNestNameFormatter();
  const {schedule, ...status} = useStageDescription(progress);
  return (
    <RowButton onPress={onPress}>
      <FlexColumn>
        <TitleLine $justify="space-between" $wrap>
          <RowTitle>{formatNestName(history.nest)}</RowTitle>
          <StatusLabel {...status} />
        </TitleLine>
        <CaptionText>{schedule}</CaptionText>
      </FlexColumn>
      <DisclosureIcon />
    </RowButton>
  );
}

/** The user's open nests, most urgent first. Empty if there are none. */
export function NestAttentionList(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const histories = useNestHistories();
  const today = useToday();
  const canExcavate = useCanExcavate();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nests = useMemo(
    () => listNestsNeedingAttention(histories.values(), {today, canExcavate}),
    [canExcavate, histories, today],
  );
  if (nests.length === 0) {
    return null;
  }

  function openNest(observationId: string): void {
    navigation.navigate('ObservationDetail', {
      observationId,
      observationIds: nests.map(({history}) => history.nest.id),
    });
  }

  return (
    <View>
      <SectionTitle>{t('nests.attentionTitle')}</SectionTitle>
      {nests.slice(0, rowCount).map(({history, progress}) => (
        <NestRow
          key={history.nest.id}
          history={history}
          progress={progress}
          onPress={() => openNest(history.nest.id)}
        />
      ))}
      {nests.length > rowCount && (
        <Button
          variant="text"
          label={t('nests.showMore', {remainingCount: nests.length - rowCount})}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </View>
  );
}
