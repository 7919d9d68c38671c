import type {LoggedObservation} from '../../models/local-observation';
import {memoizeByIdentity} from '../../models/memoize';
import {buildNestHistories, type NestHistory} from '../../models/nest-history';
import {useObservations} from '../app-context';

type LoggedNestHistory = NestHistory<LoggedObservation>;

const getNestHistories = memoizeByIdentity(
  buildNestHistories<LoggedObservation>,
);

/** The user's nests by id. All callers share one result per `observationList`. */
export function useNestHistories(): ReadonlyMap<string, LoggedNestHistory> {
  return getNestHistories(useObservations(state => state.observationList));
}
