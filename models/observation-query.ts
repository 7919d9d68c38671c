import type {ObservationType} from './fields';
import type {LoggedObservation} from './local-observation';
import {isInGroup, type ObservationGroup} from './observation-groups';
import {createSearchPredicate, type SearchLabels} from './observation-search';

export const SORT_ORDERS = ['newest', 'oldest', 'added'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export interface ObservationQuery {
  searchText: string;
  type: ObservationType | null;
  group: ObservationGroup | null;
  sortOrder: SortOrder;
}

export const EMPTY_FILTERS = {searchText: '', type: null, group: null};

export const DEFAULT_QUERY: ObservationQuery = {
  ...EMPTY_FILTERS,
  sortOrder: 'newest',
};

/** The rows that the smallest screen shows without scrolling. */
const VISIBLE_ROW_COUNT = 3;

/** `observations` must be sorted latest `observedAt` first. */
export function applyQuery(
  observations: readonly LoggedObservation[],
  {searchText, type, group, sortOrder}: ObservationQuery,
  labels: SearchLabels,
): readonly LoggedObservation[] {
  let matches = observations;
  if (type) {
    matches = matches.filter(observation => observation.type === type);
  }
  if (group) {
    matches = matches.filter(observation => isInGroup(observation, group));
  }
  if (searchText) {
    matches = matches.filter(createSearchPredicate(searchText, labels));
  }
  switch (sortOrder) {
    case 'newest':
      return matches;
    case 'oldest':
      return [...matches].reverse();
    case 'added':
      return [...matches].sort(
        (first, second) => second.sequenceNumber - first.sequenceNumber,
      );
  }
}

/**
 * Returns the query closest to `query` that lists a saved record: anywhere for
 * an edited one, and in the first rows for a new one.
 */
export function adjustQueryAfterSave(
  observations: readonly LoggedObservation[],
  query: ObservationQuery,
  labels: SearchLabels,
  {observationId, isNew}: {observationId: string; isNew: boolean},
): ObservationQuery {
  const listsSavedRecord = (candidate: ObservationQuery): boolean =>
    applyQuery(observations, candidate, labels)
      .slice(0, isNew ? VISIBLE_ROW_COUNT : undefined)
      .some(({id}) => id === observationId);
  return (
    [query, {...query, ...EMPTY_FILTERS}, DEFAULT_QUERY].find(
      listsSavedRecord,
    ) ?? {...EMPTY_FILTERS, sortOrder: 'added'}
  );
}
