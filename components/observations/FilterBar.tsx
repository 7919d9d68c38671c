import ListTree from 'lucide-react-native/icons/list-tree';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import styled from 'styled-components/native';
import {OBSERVATION_TYPES, type ObservationType} from '../../models/fields';
import {memoizeByIdentity} from '../../models/memoize';
import {DEFAULT_QUERY, EMPTY_FILTERS} from '../../models/observation-query';
import {Row} from '../../stylesheets/layout';
import {BORDER_RADIUS, PAGE_PADDING} from '../../stylesheets/metrics';
import {RowTitle} from '../../stylesheets/typography';
import {useObservations} from '../app-context';
import {Chip} from '../generic/Chip';
import {Icon} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';
import {ICON_BY_TYPE} from '../generic/type-icons';
import {useCanExcavate} from '../nests/use-can-excavate';
import {GroupingModal} from './GroupingModal';
import {useGroupNameFormatter} from './use-group-name-formatter';
import type {QueryControls} from './use-observation-query';

const includesExcavation = memoizeByIdentity(
  (observations: readonly {type: ObservationType}[]) =>
    observations.some(({type}) => type === 'excavation'),
);

const Content = styled(Row)`
  padding: 0px ${PAGE_PADDING}px;
`;

const TintedButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  padding: 6px 13px;
  border-radius: ${BORDER_RADIUS}px;
  background-color: ${({theme}) => theme.colors.surface};
`;

function RemovableFilter({
  name,
  onRemove,
}: {
  name: string;
  onRemove(): void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <TintedButton
      aria-label={t('observations.filter.remove', {name})}
      onPress={onRemove}>
      <RowTitle $color="primary">{name}</RowTitle>
      <Icon icon={X} size={18} />
    </TintedButton>
  );
}

/** One scrolling line: the grouping menu, the active group and sort order, and the types. */
export function FilterBar({query, updateQuery}: QueryControls): ReactElement {
  const {t} = useTranslation();
  const formatGroupName = useGroupNameFormatter();
  const [isGroupingOpen, setIsGroupingOpen] = useState(false);
  const canExcavate = useCanExcavate();
  const hasExcavation = useObservations(state =>
    includesExcavation(state.observationList),
  );
  const {group, sortOrder} = query;
  const selectedType = group?.dimension === 'type' ? group.key : query.type;

  const types = OBSERVATION_TYPES.filter(
    type => type !== 'excavation' || canExcavate || hasExcavation,
  );

  function selectType(type: ObservationType | null): void {
    updateQuery({type, group: group?.dimension === 'type' ? null : group});
  }

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}>
        <Content $gap={8}>
          <TintedButton
            aria-label={t('observations.grouping.title')}
            onPress={() => setIsGroupingOpen(true)}>
            <Icon icon={ListTree} />
          </TintedButton>
          {group && (
            <RemovableFilter
              name={formatGroupName(group)}
              onRemove={() => updateQuery({group: null})}
            />
          )}
          {sortOrder !== DEFAULT_QUERY.sortOrder && (
            <RemovableFilter
              name={t(`observations.sort.orders.${sortOrder}`)}
              onRemove={() => updateQuery({sortOrder: DEFAULT_QUERY.sortOrder})}
            />
          )}
          <Row
            role="radiogroup"
            aria-label={t('observations.filter.label')}
            $gap={8}>
            <Chip
              label={t('observations.filter.all')}
              isSelected={selectedType === null}
              onPress={() => selectType(null)}
            />
            {types.map(type => (
              <Chip
                key={type}
                icon={ICON_BY_TYPE[type]}
                label={t(`fields.types.${type}`)}
                isSelected={type === selectedType}
                onPress={() => selectType(type)}
              />
            ))}
          </Row>
        </Content>
      </ScrollView>
      {isGroupingOpen && (
        <GroupingModal
          initialDimension={group?.dimension}
          onSelect={selectedGroup => {
            // The other filters are cleared so that the list has the count on the pill.
            updateQuery({...EMPTY_FILTERS, group: selectedGroup});
            setIsGroupingOpen(false);
          }}
          onClose={() => setIsGroupingOpen(false)}
        />
      )}
    </>
  );
}
