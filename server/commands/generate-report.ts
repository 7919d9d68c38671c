import {Command} from 'commander';
import {formatCount} from '../operations/format-count';
import {OperatorError} from '../operator-error';
import {
  createOutputPathParser,
  parseInputPath,
  parseMonthNumber,
} from './option-parsers';
import {printResult} from './print-result';
import {createPrivateKeyOption} from './private-key-option';

interface CommandOptions {
  input: string;
  output: string;
  title: string;
  privateKey?: string[];
  beachesFile?: string;
  seasonStartMonth?: number;
}

export const generateReportCommand = new Command('generate-report')
  .description(
    'Summarise a CSV export as one printable HTML page. It needs no server and no settings.',
  )
  .requiredOption(
    '--input <path>',
    'CSV file from export-observations',
    parseInputPath,
  )
  .requiredOption(
    '--output <path>',
    'HTML file to write',
    createOutputPathParser(['.html']),
  )
  .option('--title <text>', "the page's title", 'Sea turtle monitoring report')
  .option(
    '--beaches-file <path>',
    'GeoJSON polygons with a name property; with --private-key, adds season totals per beach',
    parseInputPath,
  )
  .addOption(createPrivateKeyOption())
  .option(
    '--season-start-month <number>',
    'first month of a nesting season, 1 to 12 (default: 7 south of the equator, 1 north of it)',
    parseMonthNumber,
  )
  .action(async (options: CommandOptions) => {
    const {input, output, title, privateKey, beachesFile} = options;
    if (Boolean(privateKey) !== Boolean(beachesFile)) {
      throw new OperatorError(
        'Totals per beach require both --private-key and --beaches-file',
      );
    }
    const {generateReport} = await import('../report/generate-report');
    const {observationCount, warnings} = await generateReport({
      inputPath: input,
      outputPath: output,
      title,
      seasonStartMonth: options.seasonStartMonth,
      beachesPath: beachesFile,
      privateKeyPaths: privateKey,
    });
    printResult(
      `Wrote a report on ${formatCount(observationCount, 'observation')} to ${output}`,
      warnings,
    );
  });
