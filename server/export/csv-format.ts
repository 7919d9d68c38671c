import Papa from 'papaparse';

export type CsvValue = string | number | boolean | null;

const NEWLINE = '\r\n';

/**
 * Text that a spreadsheet could evaluate, except a negative number. It is written
 * after an apostrophe. Matching leading apostrophes too makes that reversible.
 */
const FORMULA_PATTERN = /^(?!-\d+(?:[.,]\d+)?$)[\s']*[=+\-@\t\r＝＋－＠]/;

/** LibreOffice's import also splits unquoted text at these by default. */
const ALTERNATE_DELIMITERS = [';', '\t'];

const UNPARSE_CONFIG: Papa.UnparseConfig = {
  newline: NEWLINE,
  escapeFormulae: FORMULA_PATTERN,
  quotes: (value: CsvValue) =>
    typeof value === 'string' &&
    ALTERNATE_DELIMITERS.some(delimiter => value.includes(delimiter)),
};

export function formatCsvRows(rows: CsvValue[][]): string {
  return rows.length > 0 ? Papa.unparse(rows, UNPARSE_CONFIG) + NEWLINE : '';
}

/** Without the byte order mark, Excel does not read the file as UTF-8. */
export function formatCsvHeader(columnNames: string[]): string {
  return Papa.BYTE_ORDER_MARK + formatCsvRows([columnNames]);
}

/** Removes the apostrophe that `formatCsvRows` added, if any. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1))
    ? cell.slice(1)
    : cell;
}
