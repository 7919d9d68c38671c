import {useNavigation, useScrollToTop} from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, type ListRenderItem} from 'react-native';
import styled from 'styled-components/native';
import type {LoggedObservation} from '../../models/local-observation';
import {EMPTY_FILTERS} from '../../models/observation-query';
import {PAGE_PADDING} from '../../stylesheets/metrics';
import {SignInNotice} from '../account/SignInNotice';
import {useObservations, useSession, useStores} from '../app-context';
import {EmptyState} from '../generic/EmptyState';
import {IconButton} from '../generic/IconButton';
import {LoadingIndicator} from '../generic/LoadingIndicator';
import {Screen} from '../generic/Screen';
import {ListHeader} from './ListHeader';
import {ListTotals} from './ListTotals';
import {NoObservations} from './NoObservations';
import {ObservationRow} from './ObservationRow';
import {SortDialog} from './SortDialog';
import {useObservationQuery} from './use-observation-query';

/** The mounted area, in screen heights. */
const WINDOW_SIZE = 5;

const NoticeContainer = styled.View`
  padding: ${PAGE_PADDING}px ${PAGE_PADDING}px 0px;
`;

/** The id of the latest record that the user created, ignoring later edits. */
function useLastCreatedId(): string | null {
  const store = useStores().observations;
  const [observationId, setObservationId] = useState<string | null>(null);
  useEffect(
    () =>
      store.subscribe(({lastSave}, previousState) => {
        if (lastSave?.isNew && lastSave !== previousState.lastSave) {
          setObservationId(lastSave.observationId);
        }
      }),
    [store],
  );
  return observationId;
}

export function ObservationListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isLoading = useObservations(state => state.isLoading);
  const isEmpty = useObservations(state => state.observationList.length === 0);
  const isGuest = useSession(state => state.account === null);
  const lastCreatedId = useLastCreatedId();
  const {query, updateQuery, matches, listedMatches} = useObservationQuery();
  const [isSortOpen, setIsSortOpen] = useState(false);
  const listRef = useRef<FlatList<LoggedObservation>>(null);
  useScrollToTop(listRef);

  // A ref keeps openObservation stable, so a new result renders only its new rows.
  const matchesRef = useRef(matches);
  useEffect(() => {
    matchesRef.current = matches;
  }, [matches]);
  const openObservation = useCallback(
    (observationId: string) =>
      navigation.navigate('ObservationDetail', {
        observationId,
        observationIds: matchesRef.current.map(({id}) => id),
      }),
    [navigation],
  );
  const renderRow = useCallback<ListRenderItem<LoggedObservation>>(
    ({item}) => (
      <ObservationRow observationId={item.id} onOpen={openObservation} />
    ),
    [openObservation],
  );

  function renderFooter(): ReactElement {
    if (isLoading) {
      return <LoadingIndicator label={t('observations.loading')} />;
    }
    return matches.length > 0 ? (
      <>
        {isGuest && (
          <NoticeContainer>
            <SignInNotice message={t('sync.guest.message')} />
          </NoticeContainer>
        )}
        <ListTotals observations={matches} />
      </>
    ) : (
      <EmptyState
        icon={SearchX}
        title={t('observations.noMatch.title')}
        message={t('observations.noMatch.message')}
        action={{
          variant: 'secondary',
          label: t('observations.noMatch.action'),
          onPress: () => updateQuery(EMPTY_FILTERS),
        }}
      />
    );
  }

  if (isEmpty) {
    return (
      <Screen title={t('common.myObservations')}>
        <NoObservations />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable={false}
      startAction={
        <IconButton
          icon={ArrowDownUp}
          label={t('observations.sort.title')}
          onPress={() => setIsSortOpen(true)}
        />
      }>
      <FlatList
        // A new key returns to the top, even while another screen covers this one.
        key={`${query.sortOrder} ${lastCreatedId}`}
        ref={listRef}
        data={listedMatches}
        renderItem={renderRow}
        windowSize={WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <ListHeader query={query} updateQuery={updateQuery} />
        }
        ListFooterComponent={renderFooter()}
      />
      {isSortOpen && (
        <SortDialog
          sortOrder={query.sortOrder}
          onSelect={sortOrder => updateQuery({sortOrder})}
          onClose={() => setIsSortOpen(false)}
        />
      )}
    </Screen>
  );
}
