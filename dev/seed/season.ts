import {createHash} from 'node:crypto';
import moment from 'moment';
import {canWriteObservationType, type Role} from '../../models/roles';
import {
  NEST_HISTORIES,
  type SeasonEntry,
  UNLINKED_ENTRIES,
} from './season-entries';
import {createSeedObservation, getTahitiTime} from './seed-observation';
import type {SeedObservation} from './seed-types';

function deriveUuid(name: string): string {
  return createHash('sha256')
    .update(name)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/**
 * Builds the season that ends the day before `nowMs`, oldest first, without the
 * types that `role` cannot write. Ids derive from `email`, so seeding an account
 * again updates its records instead of duplicating them.
 */
export function createSeason(
  {email, role}: {email: string; role: Role | null},
  nowMs: number,
): SeedObservation[] {
  const getDay = (daysAgo: number): moment.Moment =>
    getTahitiTime(nowMs).startOf('day').subtract(daysAgo, 'days');

  function resolveEntry({
    daysAgo,
    time,
    ...fields
  }: SeasonEntry): SeedObservation {
    return createSeedObservation({
      ...fields,
      id: deriveUuid(`${email} ${daysAgo} ${time}`),
      observedAt: getDay(daysAgo).add(moment.duration(time)).format(),
    });
  }

  const nestObservations = NEST_HISTORIES.flatMap(
    ({nest, linkedEntries, laidDaysAgo, ...commonFields}) => {
      const laidOn =
        laidDaysAgo === null ? null : getDay(laidDaysAgo).format('YYYY-MM-DD');
      const nestObservation = resolveEntry({
        ...nest,
        ...commonFields,
        details: {...nest.details, laidOn},
      });
      return [
        nestObservation,
        ...linkedEntries.map(entry =>
          resolveEntry({...entry, ...commonFields, nestId: nestObservation.id}),
        ),
      ];
    },
  );
  return [...nestObservations, ...UNLINKED_ENTRIES.map(resolveEntry)]
    .filter(({type}) => canWriteObservationType(role, type))
    .sort((first, second) => first.observedAt.localeCompare(second.observedAt));
}
