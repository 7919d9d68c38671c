import {useEffect, useMemo, useState} from 'react';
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
import {useObservations, useStores} from '../app-context';
import {useFieldText} from '../generic/use-field-text';
import {useFormatters} from '../generic/use-formatters';

export interface QueryControls {
  query: ObservationQuery;
  updateQuery(changes: Partial<ObservationQuery>): void;
}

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

/** Holds the list's query, and relaxes it when it would hide a record that was just saved. */
export function useObservationQuery(): QueryControls & {
  matches: readonly LoggedObservation[];
} {
  const store = useStores().observations;
  const observationList = useObservations(state => state.observationList);
  const labels = useSearchLabels();
  const [query, setQuery] = useState(DEFAULT_QUERY);

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        const {lastSave} = state;
        if (state.observationList.length === 0) {
          setQuery(DEFAULT_QUERY);
        } else if (lastSave && lastSave !== previousState.lastSave) {
          setQuery(current =>
            adjustQueryAfterSave(
              state.observationList,
              current,
              labels,
              lastSave,
            ),
          );
        }
      }),
    [labels, store],
  );

  return {
    query,
    updateQuery: changes => setQuery(current => ({...current, ...changes})),
    matches: useMemo(
      () => applyQuery(observationList, query, labels),
      [labels, observationList, query],
    ),
  };
}
