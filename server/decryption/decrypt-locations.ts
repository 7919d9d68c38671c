import {type CsvRow, type CsvTable, readCsvTable} from '../export/csv-reader';
import {writeOutputFile} from '../operations/atomic-output';
import {findChoice} from '../operations/find-choice';
import {OperatorError} from '../operator-error';
import {
  type DecryptedRow,
  decryptRows,
  type EncryptedRow,
} from './decrypt-rows';
import {
  LOCATION_WRITERS,
  type LocationFormat,
  POSITION_COLUMN_NAMES,
} from './location-writers';
import {loadPrivateKeys} from './private-keys';

interface DecryptionOptions {
  privateKeyPaths: string[];
  inputPath: string;
  outputPath: string;
  format: LocationFormat;
}

interface DecryptionResult {
  rowCount: number;
  /** One for each row that has no position. */
  warnings: string[];
}

async function* readEncryptedRows(
  table: CsvTable,
): AsyncGenerator<(CsvRow & EncryptedRow)[]> {
  for await (const rows of table.rowBatches) {
    yield rows.map(row => ({
      ...row,
      id: table.getCell(row, 'id'),
      locEncrypted: table.getCell(row, 'locEncrypted'),
    }));
  }
}

/** Copies every row of an export to a private file, with its position added. */
export async function decryptLocations({
  privateKeyPaths,
  inputPath,
  outputPath,
  format,
}: DecryptionOptions): Promise<DecryptionResult> {
  const privateKeys = await loadPrivateKeys(privateKeyPaths);
  const result: DecryptionResult = {rowCount: 0, warnings: []};

  async function* decryptTable(
    table: CsvTable,
  ): AsyncGenerator<DecryptedRow<CsvRow>[]> {
    for await (const batch of decryptRows(
      readEncryptedRows(table),
      privateKeys,
    )) {
      result.rowCount += batch.length;
      result.warnings.push(...batch.flatMap(({warning}) => warning ?? []));
      yield batch;
    }
  }

  const requiredColumnNames = ['id', 'locEncrypted'];
  await readCsvTable(
    {inputPath, requiredColumnNames, progressLabel: 'Decrypting locations'},
    table => {
      const conflictingName = table.columnNames.find(name =>
        findChoice(POSITION_COLUMN_NAMES, name),
      );
      if (conflictingName) {
        throw new OperatorError(
          `"${inputPath}" already has a column named ${conflictingName}; rename it, or decrypt the original export`,
        );
      }
      return writeOutputFile(
        {
          outputPath,
          isPrivate: true,
          inputPaths: [inputPath, ...privateKeyPaths],
        },
        LOCATION_WRITERS[format](table.columnNames, decryptTable(table)),
      );
    },
  );
  return result;
}
