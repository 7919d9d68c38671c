import type {ObservationType} from './fields';
import type {ObservationSummary} from './observation-summary';
import type {SpeciesCode} from './species-codes';

export const GROUP_DIMENSIONS = ['year', 'month', 'species', 'type'] as const;

export type GroupDimension = (typeof GROUP_DIMENSIONS)[number];

export type ObservationGroup =
  /** `key` is `YYYY` or `YYYY-MM`, in each record's own UTC offset. */
  | {dimension: 'year' | 'month'; key: string}
  | {dimension: 'species'; key: SpeciesCode}
  | {dimension: 'type'; key: ObservationType};

export type CountedGroup = ObservationGroup & {count: number};

export function isInGroup(
  observation: ObservationSummary,
  {dimension, key}: ObservationGroup,
): boolean {
  switch (dimension) {
    case 'year':
    case 'month':
      return observation.observedAt.startsWith(key);
    case 'species':
      return observation.speciesCode === key;
    case 'type':
      return observation.type === key;
  }
}

/** Counts the items of each key, most frequent first. A null key is not counted. */
export function countByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key | null,
): {key: Key; count: number}[] {
  const entries = new Map<Key, {key: Key; count: number}>();
  for (const item of items) {
    const key = getKey(item);
    if (key === null) {
      continue;
    }
    const entry = entries.get(key);
    if (entry) {
      entry.count += 1;
    } else {
      entries.set(key, {key, count: 1});
    }
  }
  return [...entries.values()].sort(
    (first, second) => second.count - first.count,
  );
}

/** Lists the non-empty groups: periods latest first, others largest first. */
export function listGroups(
  observations: readonly ObservationSummary[],
  dimension: GroupDimension,
): CountedGroup[] {
  switch (dimension) {
    case 'year':
    case 'month': {
      const keyLength = dimension === 'year' ? 4 : 7;
      return countByKey(observations, ({observedAt}) =>
        observedAt.slice(0, keyLength),
      )
        .map(entry => ({dimension, ...entry}))
        .sort((first, second) => (first.key < second.key ? 1 : -1));
    }
    case 'species':
      return countByKey(observations, ({speciesCode}) => speciesCode).map(
        entry => ({dimension, ...entry}),
      );
    case 'type':
      return countByKey(observations, ({type}) => type).map(entry => ({
        dimension,
        ...entry,
      }));
  }
}
