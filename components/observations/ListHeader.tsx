import {useNavigation} from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {bottomDivider, Column, FlexColumn, Row} from '../../stylesheets/layout';
import {BORDER_RADIUS, PAGE_PADDING} from '../../stylesheets/metrics';
import {PageTitle} from '../../stylesheets/typography';
import {Icon} from '../generic/Icon';
import {IconButton} from '../generic/IconButton';
import {InputBox} from '../generic/InputBox';
import {Touchable} from '../generic/Touchable';
import {FilterBar} from './FilterBar';
import type {QueryControls} from './use-observation-query';

const MAX_SEARCH_LENGTH = 100;

const Container = styled(Column)`
  padding: 8px 0px 10px;
  ${bottomDivider}
`;

const TitleRow = styled(Row)`
  margin: 0px 4px -4px ${PAGE_PADDING}px;
`;

const SearchRow = styled(Row)`
  padding: 0px ${PAGE_PADDING}px;
`;

const SearchIcon = styled.View`
  padding-left: 10px;
`;

const AddButton = styled(Touchable)`
  align-items: center;
  justify-content: center;
  width: 52px;
  border-radius: ${BORDER_RADIUS}px;
  background-color: ${({theme}) => theme.colors.primary};
`;

export function ListHeader({query, updateQuery}: QueryControls): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Container $gap={8}>
      <TitleRow $justify="space-between" $wrap>
        <PageTitle>{t('common.myObservations')}</PageTitle>
        <Row>
          <IconButton
            icon={ChartColumn}
            label={t('statistics.title')}
            onPress={() => navigation.navigate('Statistics')}
          />
          <IconButton
            icon={MapIcon}
            label={t('observations.map')}
            onPress={() => navigation.navigate('ObservationMap')}
          />
        </Row>
      </TitleRow>
      <SearchRow $gap={8} $align="stretch">
        <FlexColumn>
          <InputBox
            label={t('observations.search.label')}
            placeholder={t('observations.search.label')}
            role="searchbox"
            enterKeyHint="search"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_SEARCH_LENGTH}
            value={query.searchText}
            onChangeText={searchText => updateQuery({searchText})}
            leading={
              <SearchIcon>
                <Icon icon={Search} color="textMuted" size={20} />
              </SearchIcon>
            }
            trailing={
              query.searchText !== '' && (
                <IconButton
                  icon={X}
                  label={t('observations.search.clear')}
                  onPress={() => updateQuery({searchText: ''})}
                />
              )
            }
          />
        </FlexColumn>
        <AddButton
          aria-label={t('common.newObservation')}
          onPress={() => navigation.navigate('ObservationType')}>
          <Icon icon={Plus} color="onPrimary" size={26} />
        </AddButton>
      </SearchRow>
      <FilterBar query={query} updateQuery={updateQuery} />
    </Container>
  );
}
