import {createReadStream, statSync} from 'node:fs';
import {Readable} from 'node:stream';
import Papa from 'papaparse';
import {findChoice} from '../operations/find-choice';
import {Progress} from '../operations/progress';
import {OperatorError} from '../operator-error';
import {getSystemErrorCode} from '../system-errors';
import {unescapeFormula} from './csv-format';

export interface CsvRow {
  /** As a spreadsheet numbers it: from 1, counting title, header and empty rows. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  columnNames: string[];
  /** The non-empty rows below the header, each with one cell per column. */
  rowBatches: AsyncIterable<CsvRow[]>;
  /** Returns the trimmed cell of one of `requiredColumnNames`. */
  getCell(row: CsvRow, columnName: string): string;
}

interface CsvInput {
  inputPath: string;
  requiredColumnNames: string[];
  progressLabel: string;
}

const MAX_HEADER_ROW_NUMBER = 100;

/** Every table that the commands read has an `id` column. */
const HEADER_LINE_PATTERN = /^(?:.*[,;\t|])?[ "]*id[ "]*(?:[,;\t|].*)?$/im;

async function* readText({
  inputPath,
  progressLabel,
}: CsvInput): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', {fatal: true});
  const progress = new Progress(progressLabel, statSync(inputPath).size);
  try {
    for await (const bytes of createReadStream(inputPath)) {
      yield decoder.decode(bytes, {stream: true});
      progress.advance(bytes.length);
    }
    yield decoder.decode();
  } catch (error) {
    throw getSystemErrorCode(error) === 'ERR_ENCODING_INVALID_ENCODED_DATA'
      ? new OperatorError(
          `"${inputPath}" is not UTF-8 text; save it from the spreadsheet as "CSV UTF-8"`,
        )
      : error;
  } finally {
    progress.stop();
  }
}

/** Streams Papa Parse's result for each chunk. Its own stream omits parse errors. */
function parseChunks(
  text: Readable,
): AsyncIterable<Papa.ParseResult<string[]>> {
  const results = new Readable({
    objectMode: true,
    highWaterMark: 1,
    read: () => text.resume(),
  }).on('close', () => text.destroy());
  Papa.parse<string[]>(text, {
    // A title row or decimal commas would mislead a guess over the whole chunk.
    delimiter: chunk =>
      Papa.parse(HEADER_LINE_PATTERN.exec(chunk)?.[0] ?? chunk).meta.delimiter,
    chunk: result => results.push(result) || text.pause(),
    complete: () => results.push(null),
    error: error => results.destroy(error),
  });
  return results;
}

async function* readRowBatches(input: CsvInput): AsyncGenerator<CsvRow[]> {
  let rowCount = 0;
  for await (const {data, errors} of parseChunks(
    Readable.from(readText(input)),
  )) {
    // An error past `data` is in an incomplete row, which the next chunk parses again.
    const error = errors.find(({row = 0}) => row < data.length);
    if (error) {
      throw new OperatorError(
        `Row ${rowCount + (error.row ?? 0) + 1} of "${input.inputPath}" is not valid CSV: ${error.message}`,
      );
    }
    yield data
      .map(cells => ({
        rowNumber: ++rowCount,
        cells: cells.map(unescapeFormula),
      }))
      .filter(({cells}) => cells.some(cell => cell.trim()));
  }
}

/** Consumes `batches` up to the header: the first row with all the required names. */
async function readHeader(
  batches: AsyncIterator<CsvRow[]>,
  {inputPath, requiredColumnNames}: CsvInput,
): Promise<{columnNames: string[]; firstRows: CsvRow[]}> {
  let missingNames = requiredColumnNames;
  for (
    let batch = await batches.next();
    !batch.done;
    batch = await batches.next()
  ) {
    for (const [index, {cells}] of batch.value.entries()) {
      const columnNames = cells.map(
        cell => findChoice(requiredColumnNames, cell) ?? cell.trim(),
      );
      const absentNames = requiredColumnNames.filter(
        name => !columnNames.includes(name),
      );
      if (absentNames.length === 0) {
        return {columnNames, firstRows: batch.value.slice(index + 1)};
      }
      if (absentNames.length < missingNames.length) {
        missingNames = absentNames;
      }
    }
    if (batch.value.some(({rowNumber}) => rowNumber > MAX_HEADER_ROW_NUMBER)) {
      break;
    }
  }
  throw new OperatorError(
    `"${inputPath}" has no column named ${missingNames.join(', ')}; expected a CSV file from export-observations`,
  );
}

function alignRow(
  {rowNumber, cells}: CsvRow,
  columnNames: string[],
  inputPath: string,
): CsvRow {
  if (cells.slice(columnNames.length).some(cell => cell.trim())) {
    throw new OperatorError(
      `Row ${rowNumber} of "${inputPath}" has ${cells.length} cells, but the header has ${columnNames.length}`,
    );
  }
  return {rowNumber, cells: columnNames.map((_, index) => cells[index] ?? '')};
}

/** Streams an export, as written or as saved again by a spreadsheet, to `consumeTable`. */
export async function readCsvTable<Result>(
  input: CsvInput,
  consumeTable: (table: CsvTable) => Promise<Result>,
): Promise<Result> {
  const {inputPath, requiredColumnNames} = input;
  const batches = readRowBatches(input);
  try {
    const {columnNames, firstRows} = await readHeader(batches, input);
    const repeatedName = requiredColumnNames.find(
      name => columnNames.indexOf(name) !== columnNames.lastIndexOf(name),
    );
    if (repeatedName) {
      throw new OperatorError(
        `"${inputPath}" has more than one column named ${repeatedName}`,
      );
    }
    async function* readAlignedBatches(): AsyncGenerator<CsvRow[]> {
      yield firstRows.map(row => alignRow(row, columnNames, inputPath));
      for await (const rows of batches) {
        yield rows.map(row => alignRow(row, columnNames, inputPath));
      }
    }
    return await consumeTable({
      columnNames,
      rowBatches: readAlignedBatches(),
      getCell: ({cells}, name) =>
        cells[columnNames.indexOf(name)]?.trim() ?? '',
    });
  } finally {
    await batches.return(undefined);
  }
}
