import {setImmediate} from 'node:timers/promises';
import type {Database} from 'better-sqlite3';
import {type CalendarDate, getCalendarDate} from '../../models/calendar-date';
import type {ObservationType} from '../../models/fields';
import type {ObservationContent} from '../../models/observation';
import type {ObservationPayload} from '../../models/observation-api';
import type {SpeciesCode} from '../../models/species-codes';
import {getStatement} from '../database/statements';
import {Progress} from '../operations/progress';
import {listDeletedOwnerIds} from '../repositories/owner-repository';

interface ObservationFilter {
  /** Inclusive, in each observation's own UTC offset. */
  startDate?: CalendarDate;
  endDate?: CalendarDate;
  types?: ObservationType[];
  speciesCodes?: SpeciesCode[];
}

export interface ExportOptions {
  dataDirectory: string;
  outputPath: string;
  filter?: ObservationFilter;
}

export type ExportedObservation = ObservationContent &
  Pick<
    ObservationPayload,
    'id' | 'locEncrypted' | 'regionCode' | 'updatedAt'
  > & {
    /** The `sortIndex` of each photo whose file is uploaded. */
    photoIndexes: number[];
  };

type SortColumn = 'row_id' | 'id';
type ObservationRow = [
  sortKey: number | string,
  id: string,
  contentJson: string,
  photoIndexesJson: string,
];

const BATCH_SIZE = 100;

function buildBatchSql(sortColumn: SortColumn): string {
  return `
    SELECT ${sortColumn}, id, json,
      (SELECT json_group_array(sort_index)
        FROM photos WHERE observation_row_id = row_id AND remote_key IS NOT NULL)
    FROM observations JOIN observation_documents USING (document_id)
    WHERE ${sortColumn} > ?
      AND owner_id NOT IN (SELECT unhex(value) FROM json_each(?))
    ORDER BY ${sortColumn} LIMIT ${BATCH_SIZE}`;
}

function parseRow([
  ,
  id,
  contentJson,
  photoIndexesJson,
]: ObservationRow): ExportedObservation {
  const observation: ExportedObservation = JSON.parse(contentJson);
  observation.id = id;
  observation.photoIndexes = JSON.parse(photoIndexesJson);
  return observation;
}

function matchesFilter(
  {observedAt, type, speciesCode}: ExportedObservation,
  filter: ObservationFilter,
): boolean {
  const date = getCalendarDate(observedAt);
  return (
    date >= (filter.startDate ?? date) &&
    date <= (filter.endDate ?? date) &&
    (filter.types?.includes(type) ?? true) &&
    (filter.speciesCodes?.includes(speciesCode) ?? true)
  );
}

/** Counts the observations that are not deleted. */
export function countObservations(database: Database): number {
  const sql = 'SELECT count(document_id) FROM observations';
  return Number(getStatement(database, sql).pluck().get());
}

/** The files of `database`, which no export may replace. */
export function listDatabasePaths(database: Database): string[] {
  return ['', '-wal', '-shm'].map(suffix => database.name + suffix);
}

/** Yields the observations that match `filter`, in constant memory. A batch can be empty. */
export async function* readObservationBatches(
  database: Database,
  {
    filter = {},
    sortColumn,
    progressLabel,
  }: {
    filter?: ObservationFilter;
    sortColumn: SortColumn;
    progressLabel: string;
  },
): AsyncGenerator<ExportedObservation[]> {
  const statement = getStatement<ObservationRow>(
    database,
    buildBatchSql(sortColumn),
  ).raw();
  // The records of a deleted account are excluded even before they are purged.
  const deletedOwnerIdsJson = JSON.stringify(
    listDeletedOwnerIds(database).map(ownerId => ownerId.toString('hex')),
  );
  const progress = new Progress(progressLabel, countObservations(database));
  try {
    // -1 precedes every row_id, and as text it precedes every UUID.
    let cursor: number | string | undefined = -1;
    while (cursor !== undefined) {
      const rows = statement.all(cursor, deletedOwnerIdsJson);
      cursor = rows.at(-1)?.[0];
      yield rows.map(parseRow).filter(item => matchesFilter(item, filter));
      progress.advance(rows.length);
      // Lets signal handlers and pending writes run.
      await setImmediate();
    }
  } finally {
    progress.stop();
  }
}
