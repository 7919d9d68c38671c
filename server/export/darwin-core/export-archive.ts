import {PassThrough, Readable} from 'node:stream';
import type {Database} from 'better-sqlite3';
import Papa from 'papaparse';
import {ZipFile} from 'yazl';
import type {SummaryOfType} from '../../../models/observation-summary';
import {openExistingDatabase} from '../../database/open-database';
import {writeOutputFile} from '../../operations/atomic-output';
import {readJsonFile} from '../../operations/read-json-file';
import {readSnapshot} from '../../operations/read-snapshot';
import {findObservationRecord} from '../../repositories/observation-repository';
import {
  type ExportedObservation,
  type ExportOptions,
  listDatabasePaths,
  readObservationBatches,
} from '../observation-snapshot';
import {datasetMetadataSchema} from './dataset-metadata';
import {isEmbargoed} from './embargo';
import {
  type ArchiveTable,
  MEASUREMENT_TABLE,
  OCCURRENCE_TABLE,
  type PublicObservation,
} from './tables';
import {
  buildArchiveDescriptor,
  buildEmlDocument,
  EML_FILE_NAME,
} from './xml-documents';

interface ArchiveOptions extends ExportOptions {
  metadataPath: string;
  nowMs: number;
}

interface ArchiveCounts {
  occurrenceCount: number;
  withheldCount: number;
}

function findNest(
  database: Database,
  nestId: string | null,
): SummaryOfType<'nest'> | undefined {
  const item = nestId && findObservationRecord(database, nestId)?.item;
  return item && !item.deleted && item.type === 'nest' ? item : undefined;
}

function selectPublicObservations(
  database: Database,
  observations: ExportedObservation[],
  nowMs: number,
): PublicObservation[] {
  return observations.flatMap(observation => {
    const nest = findNest(database, observation.nestId);
    return isEmbargoed(observation, nest, nowMs)
      ? []
      : {...observation, nestId: nest?.id ?? null};
  });
}

function formatTsvRows(rows: unknown[][]): string {
  return rows.length > 0
    ? `${Papa.unparse(rows, {delimiter: '\t', newline: '\n'})}\n`
    : '';
}

/** Streams a ZIP file whose entries are generated one after the other. */
async function* generateZip(
  contentsByName: Record<string, string | AsyncIterable<string>>,
): AsyncGenerator<Buffer> {
  const zipFile = new ZipFile();
  const output = zipFile.outputStream.pipe(new PassThrough());
  for (const [fileName, content] of Object.entries(contentsByName)) {
    const input = Readable.from(content);
    // yazl propagates neither an input's error nor the output's closure.
    input.on('error', error => output.destroy(error));
    output.on('close', () => input.destroy());
    zipFile.addReadStream(input, fileName);
  }
  zipFile.end();
  yield* output;
}

/** Writes a Darwin Core Archive that is safe to publish. */
export async function exportArchive({
  dataDirectory,
  outputPath,
  filter,
  metadataPath,
  nowMs,
}: ArchiveOptions): Promise<ArchiveCounts> {
  const metadata = readJsonFile(metadataPath, datasetMetadataSchema);
  const database = openExistingDatabase(dataDirectory, {readonly: true});
  const counts = {occurrenceCount: 0, withheldCount: 0};

  async function* generateTable(table: ArchiveTable): AsyncGenerator<string> {
    yield formatTsvRows([[...table.terms]]);
    for await (const batch of readObservationBatches(database, {
      filter,
      // The order of upload would group each observer's records.
      sortColumn: 'id',
      progressLabel: `Writing ${table.fileName}`,
    })) {
      const observations = selectPublicObservations(database, batch, nowMs);
      if (table === OCCURRENCE_TABLE) {
        counts.occurrenceCount += observations.length;
        counts.withheldCount += batch.length - observations.length;
      }
      yield formatTsvRows(
        observations
          .flatMap(table.buildRows)
          .map(row => table.terms.map(term => row[term])),
      );
    }
  }

  const inputPaths = [metadataPath, ...listDatabasePaths(database)];
  await readSnapshot(database, () =>
    writeOutputFile(
      {outputPath, isPrivate: false, inputPaths},
      generateZip({
        'meta.xml': buildArchiveDescriptor(),
        [EML_FILE_NAME]: buildEmlDocument(metadata, nowMs),
        [OCCURRENCE_TABLE.fileName]: generateTable(OCCURRENCE_TABLE),
        [MEASUREMENT_TABLE.fileName]: generateTable(MEASUREMENT_TABLE),
      }),
    ),
  );
  return counts;
}
