import {useDeferredValue, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LoggedObservation} from '../../models/local-observation';
import {
  adjustQueryAfterSave,
  applyQuery,
  DEFAULT_QUERY,
  type ObservationQuery,
} from '../../models/observation-query';
import type {SearchLabels} from '../../models/observation-search';
import {SPECIES_BY_CODE} from '../../models/species';
import type {ObservationsState} from '../../stores/store-types';
import {useObservations, useStores} from '../app-context';
import {useFieldText} from '../generic/use-field-text';
import {useFormatters} from '../generic/use-formatters';

export interface QueryControls {
  query: ObservationQuery;
  updateQuery(changes: Partial<ObservationQuery>): void;
}

/** Enough rows to fill a phone's screen. */
const FIRST_PAINT_ROW_COUNT = 10;

function useSearchLabels(): SearchLabels {
  const {t} = useTranslation();
  const {formatMonth} = useFormatters();
  const {getOptionLabel} = useFieldText();
  return useMemo(
    () => ({
      getTypeLabel: type => t(`fields.types.${type}`),
      getSpeciesLabel: speciesCode =>
        speciesCode === 'unknown'
          ? t('observations.unknownSpecies')
          : `${t(`species.names.${speciesCode}`)} ${SPECIES_BY_CODE[speciesCode].scientificName}`,
      getOptionLabel,
      getMonthLabel: month => formatMonth(`2000-${month}`),
    }),
    [formatMonth, getOptionLabel, t],
  );
}

function revealLastSave(
  query: ObservationQuery,
  {observationList, lastSave}: ObservationsState,
  labels: SearchLabels,
): ObservationQuery {
  return lastSave
    ? adjustQueryAfterSave(observationList, query, labels, lastSave)
    : query;
}

/** Holds the list's query, and relaxes it when it would hide a record that was just saved. */
export function useObservationQuery(): QueryControls & {
  matches: readonly LoggedObservation[];
  /** `matches`, or only its first rows until a new query has been painted. */
  listedMatches: readonly LoggedObservation[];
} {
  const store = useStores().observations;
  const observationList = useObservations(state => state.observationList);
  const labels = useSearchLabels();
  // The first save can be what mounts the list.
  const [query, setQuery] = useState(() =>
    revealLastSave(DEFAULT_QUERY, store.getState(), labels),
  );

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.observationList.length === 0) {
          setQuery(DEFAULT_QUERY);
        } else if (state.lastSave !== previousState.lastSave) {
          setQuery(current => revealLastSave(current, state, labels));
        }
      }),
    [labels, store],
  );

  const matches = useMemo(
    () => applyQuery(observationList, query, labels),
    [labels, observationList, query],
  );
  // FlatList would otherwise render its whole window of new rows before painting any.
  const isQueryPainted = useDeferredValue(query) === query;
  return {
    query,
    updateQuery: changes => setQuery(current => ({...current, ...changes})),
    matches,
    listedMatches: isQueryPainted
      ? matches
      : matches.slice(0, FIRST_PAINT_ROW_COUNT),
  };
}
