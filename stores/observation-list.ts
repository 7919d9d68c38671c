import type {LoggedObservation} from '../models/local-observation';
import {memoizeByIdentity} from '../models/memoize';

type ObservationList = readonly LoggedObservation[];

const getTimeMs = memoizeByIdentity(({observedAt}: LoggedObservation) =>
  Date.parse(observedAt),
);

/** Latest `observedAt` first. The sequence number makes the order total. */
function compareObservations(
  first: LoggedObservation,
  second: LoggedObservation,
): number {
  return (
    getTimeMs(second) - getTimeMs(first) ||
    second.sequenceNumber - first.sequenceNumber
  );
}

/** Returns the index of the first item that does not sort before `observation`. */
function findLowerBound(
  list: ObservationList,
  observation: LoggedObservation,
): number {
  let lowIndex = 0;
  let highIndex = list.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const item = list[middleIndex];
    if (item && compareObservations(item, observation) < 0) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/**
 * Returns the sorted `list` with `observations` inserted or removed, at the cost
 * of one binary search each and block copies. Returns `list` if there are none.
 */
export function updateSortedList(
  list: ObservationList,
  operation: 'insert' | 'remove',
  observations: ObservationList,
): ObservationList {
  if (observations.length === 0) {
    return list;
  }
  const segments: ObservationList[] = [];
  let startIndex = 0;
  for (const observation of [...observations].sort(compareObservations)) {
    const index = findLowerBound(list, observation);
    segments.push(list.slice(startIndex, index));
    if (operation === 'insert') {
      segments.push([observation]);
    }
    startIndex = operation === 'insert' ? index : index + 1;
  }
  segments.push(list.slice(startIndex));
  return concatenateSegments(segments);
}

/** `concat` copies blocks, unlike `flat`, but a call takes a limited number of arguments. */
function concatenateSegments(segments: ObservationList[]): ObservationList {
  const maxArgumentCount = 1000;
  let result: ObservationList = [];
  for (let index = 0; index < segments.length; index += maxArgumentCount) {
    result = result.concat(...segments.slice(index, index + maxArgumentCount));
  }
  return result;
}
