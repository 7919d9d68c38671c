import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {
  GROUP_DIMENSIONS,
  type GroupDimension,
  listGroups,
  type ObservationGroup,
} from '../../models/observation-groups';
import {CaptionText} from '../../stylesheets/typography';
import {useObservations} from '../app-context';
import {Chip} from '../generic/Chip';
import {ChipGrid} from '../generic/grids';
import {ListRow} from '../generic/ListRow';
import {ModalScreen} from '../generic/ModalScreen';
import {ICON_BY_TYPE} from '../generic/type-icons';
import {useFormatters} from '../generic/use-formatters';
import {useGroupNameFormatter} from './use-group-name-formatter';

interface GroupingModalProps {
  initialDimension?: GroupDimension;
  /** `group` is null for all records. */
  onSelect(group: ObservationGroup | null): void;
  onClose(): void;
}

const Pill = styled.View`
  min-width: 40px;
  padding: 3px 10px;
  border-radius: 24px;
  background-color: ${({theme}) => theme.colors.primary};
`;

function CountPill({count}: {count: number}): ReactElement {
  const {formatNumber} = useFormatters();
  return (
    <Pill>
      <CaptionText $color="onPrimary" $font="bold" $align="center">
        {formatNumber(count)}
      </CaptionText>
    </Pill>
  );
}

export function GroupingModal({
  initialDimension = 'month',
  onSelect,
  onClose,
}: GroupingModalProps): ReactElement {
  const {t} = useTranslation();
  const formatGroupName = useGroupNameFormatter();
  const observationList = useObservations(state => state.observationList);
  const [dimension, setDimension] = useState(initialDimension);
  const groups = useMemo(
    () => listGroups(observationList, dimension),
    [dimension, observationList],
  );
  const title = t('observations.grouping.title');
  return (
    <ModalScreen title={title} onClose={onClose}>
      <ChipGrid role="radiogroup" aria-label={title}>
        {GROUP_DIMENSIONS.map(option => (
          <Chip
            key={option}
            label={t(`observations.grouping.dimensions.${option}`)}
            isSelected={option === dimension}
            onPress={() => setDimension(option)}
          />
        ))}
      </ChipGrid>
      <View>
        <ListRow
          title={t('observations.grouping.all')}
          trailing={<CountPill count={observationList.length} />}
          onPress={() => onSelect(null)}
        />
        {groups.map(group => (
          <ListRow
            key={group.key}
            icon={
              group.dimension === 'type' ? ICON_BY_TYPE[group.key] : undefined
            }
            title={formatGroupName(group)}
            trailing={<CountPill count={group.count} />}
            onPress={() => onSelect(group)}
          />
        ))}
      </View>
    </ModalScreen>
  );
}
