import {Command} from 'commander';
import type {LocationFormat} from '../decryption/location-writers';
import {formatCount} from '../operations/format-count';
import {
  createChoiceParser,
  createOutputPathParser,
  parseInputPath,
} from './option-parsers';
import {printResult} from './print-result';
import {createPrivateKeyOption} from './private-key-option';

interface CommandOptions {
  privateKey: string[];
  input: string;
  output: string;
  format?: LocationFormat;
}

export const decryptLocationsCommand = new Command('decrypt-locations')
  .description(
    "Add exact positions to a CSV export. Run it on the key holder's computer; it needs no server and no settings.",
  )
  .addOption(createPrivateKeyOption().makeOptionMandatory())
  .requiredOption(
    '--input <path>',
    'CSV file with the columns id and locEncrypted',
    parseInputPath,
  )
  .requiredOption(
    '--output <path>',
    'file to write, readable only by its owner',
    createOutputPathParser(['.csv', '.geojson', '.json']),
  )
  .option(
    '--format <format>',
    'csv or geojson (default: geojson for a .geojson or .json output, otherwise csv)',
    createChoiceParser(['csv', 'geojson']),
  )
  .addHelpText(
    'after',
    '\nA row that cannot be decrypted is named and kept without a position; the exit status is then 2.',
  )
  .action(async ({privateKey, input, output, format}: CommandOptions) => {
    const {decryptLocations} = await import('../decryption/decrypt-locations');
    const {rowCount, warnings} = await decryptLocations({
      privateKeyPaths: privateKey,
      inputPath: input,
      outputPath: output,
      format: format ?? (/\.(geo)?json$/i.test(output) ? 'geojson' : 'csv'),
    });
    printResult(
      `Wrote ${formatCount(rowCount, 'row')} with ${formatCount(rowCount - warnings.length, 'position')} to ${output}`,
      warnings,
    );
  });
