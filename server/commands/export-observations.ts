import {Command} from 'commander';
import type {CalendarDate} from '../../models/calendar-date';
import {OBSERVATION_TYPES, type ObservationType} from '../../models/fields';
import {SPECIES_CODES, type SpeciesCode} from '../../models/species-codes';
import {readSettings} from '../config';
import type {ExportOptions} from '../export/observation-snapshot';
import {formatCount} from '../operations/format-count';
import {OperatorError} from '../operator-error';
import {
  createChoiceParser,
  createListParser,
  createOutputPathParser,
  parseDate,
  parseInputPath,
  parsePath,
} from './option-parsers';
import {printResult} from './print-result';

interface CommandOptions {
  output: string;
  format?: 'csv' | 'dwca';
  startDate?: CalendarDate;
  endDate?: CalendarDate;
  type?: ObservationType[];
  species?: SpeciesCode[];
  photoDirectory?: string;
  metadataFile?: string;
}

function buildExportOptions(options: CommandOptions): ExportOptions {
  const {startDate, endDate, type: types, species: speciesCodes} = options;
  if (startDate && endDate && startDate > endDate) {
    throw new OperatorError(
      `--start-date ${startDate} is after --end-date ${endDate}`,
    );
  }
  return {
    dataDirectory: readSettings(process.env, ['DATA_DIR']).DATA_DIR,
    outputPath: options.output,
    filter: {startDate, endDate, types, speciesCodes},
  };
}

async function runCsvExport(options: CommandOptions): Promise<void> {
  const {output, photoDirectory, metadataFile} = options;
  if (metadataFile) {
    throw new OperatorError('--metadata-file requires --format dwca');
  }
  const {exportCsv} = await import('../export/export-csv');
  const {rowCount, photoCount, warnings} = await exportCsv({
    ...buildExportOptions(options),
    photoDirectory,
  });
  const photoSummary = photoDirectory
    ? ` and ${formatCount(photoCount, 'photo')} to ${photoDirectory}`
    : '';
  printResult(
    `Exported ${formatCount(rowCount, 'observation')} to ${output}${photoSummary}`,
    warnings,
  );
}

async function runArchiveExport(options: CommandOptions): Promise<void> {
  const {output, photoDirectory, metadataFile} = options;
  if (photoDirectory) {
    throw new OperatorError(
      '--photo-directory requires --format csv; a public archive has no photos',
    );
  }
  if (!metadataFile) {
    throw new OperatorError('--format dwca requires --metadata-file');
  }
  const {exportArchive} = await import('../export/darwin-core/export-archive');
  const {occurrenceCount, withheldCount} = await exportArchive({
    ...buildExportOptions(options),
    metadataPath: metadataFile,
    nowMs: Date.now(),
  });
  printResult(
    `Exported ${formatCount(occurrenceCount, 'occurrence')} to ${output}, and withheld ${formatCount(withheldCount, 'recent nesting record')}`,
  );
}

export const exportObservationsCommand = new Command('export-observations')
  .description(
    'Export the dataset as a private CSV file or a public Darwin Core Archive. Reads DATA_DIR, and works while the server runs.',
  )
  .requiredOption(
    '--output <path>',
    'file to write',
    createOutputPathParser(['.csv', '.zip']),
  )
  .option(
    '--format <format>',
    'csv or dwca (default: dwca for a .zip output, otherwise csv)',
    createChoiceParser(['csv', 'dwca']),
  )
  .option('--start-date <date>', 'first day to include, YYYY-MM-DD', parseDate)
  .option('--end-date <date>', 'last day to include, YYYY-MM-DD', parseDate)
  .option(
    '--type <types>',
    `comma-separated types to include: ${OBSERVATION_TYPES.join(', ')}`,
    createListParser(createChoiceParser(OBSERVATION_TYPES), ','),
  )
  .option(
    '--species <codes>',
    `comma-separated species to include: ${SPECIES_CODES.join(', ')}`,
    createListParser(createChoiceParser(SPECIES_CODES), ','),
  )
  .option(
    '--photo-directory <path>',
    'csv only: new or empty directory for copies of the photos',
    parsePath,
  )
  .option(
    '--metadata-file <path>',
    'required for dwca: JSON file with title, abstract, organization, contactEmail and license',
    parseInputPath,
  )
  .action((options: CommandOptions) => {
    const {output, format = /\.zip$/i.test(output) ? 'dwca' : 'csv'} = options;
    return format === 'csv' ? runCsvExport(options) : runArchiveExport(options);
  });
