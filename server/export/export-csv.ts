import path from 'node:path';
import type {Database} from 'better-sqlite3';
import {openExistingDatabase} from '../database/open-database';
import {
  writeOutputDirectory,
  writeOutputFile,
} from '../operations/atomic-output';
import {
  copyPhotos,
  describeSkippedPhotos,
  type PhotoCopy,
  selectReferencedKeys,
} from '../operations/copy-photos';
import {readSnapshot} from '../operations/read-snapshot';
import {listPhotoFiles} from '../repositories/photo-repository';
import {buildCsvRow, COLUMN_NAMES, formatPhotoFileName} from './columns';
import {formatCsvHeader, formatCsvRows} from './csv-format';
import {
  type ExportOptions,
  listDatabasePaths,
  readObservationBatches,
} from './observation-snapshot';

interface CsvExportResult {
  rowCount: number;
  photoCount: number;
  warnings: string[];
}

/** Returns the number of rows. */
async function writeCsvFile(
  database: Database,
  {outputPath, filter}: ExportOptions,
): Promise<number> {
  let rowCount = 0;
  async function* generateCsv(): AsyncGenerator<string> {
    yield formatCsvHeader(COLUMN_NAMES);
    for await (const observations of readObservationBatches(database, {
      filter,
      sortColumn: 'row_id',
      progressLabel: 'Exporting observations',
    })) {
      rowCount += observations.length;
      yield formatCsvRows(observations.map(buildCsvRow));
    }
  }
  await writeOutputFile(
    {outputPath, isPrivate: true, inputPaths: listDatabasePaths(database)},
    generateCsv(),
  );
  return rowCount;
}

async function listPhotoCopies(
  database: Database,
  {filter}: ExportOptions,
  targetDirectory: string,
): Promise<PhotoCopy[]> {
  const copies: PhotoCopy[] = [];
  for await (const observations of readObservationBatches(database, {
    filter,
    sortColumn: 'row_id',
    progressLabel: 'Listing photos',
  })) {
    for (const {id} of observations) {
      for (const {sortIndex, ...file} of listPhotoFiles(database, id)) {
        const fileName = formatPhotoFileName(id, sortIndex);
        copies.push({
          ...file,
          targetPath: path.join(targetDirectory, fileName),
        });
      }
    }
  }
  return copies;
}

/** Writes one row per observation and, into `photoDirectory`, their photos. */
export async function exportCsv({
  photoDirectory,
  ...options
}: ExportOptions & {photoDirectory?: string}): Promise<CsvExportResult> {
  const {dataDirectory} = options;
  const database = openExistingDatabase(dataDirectory, {readonly: true});
  return readSnapshot(database, async () => {
    if (!photoDirectory) {
      const rowCount = await writeCsvFile(database, options);
      return {rowCount, photoCount: 0, warnings: []};
    }
    return writeOutputDirectory(photoDirectory, async stagingDirectory => {
      const copies = await listPhotoCopies(database, options, stagingDirectory);
      const skippedKeys = await copyPhotos(dataDirectory, copies);
      return {
        photoCount: copies.length - skippedKeys.length,
        warnings: describeSkippedPhotos(
          dataDirectory,
          selectReferencedKeys(dataDirectory, skippedKeys),
        ),
        rowCount: await writeCsvFile(database, options),
      };
    });
  });
}
