import {rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {
  formatCsvHeader,
  formatCsvRows,
} from '../../../server/export/csv-format';
import {readCsvTable} from '../../../server/export/csv-reader';
import {createTemporaryDirectory} from '../../support/test-server';

const directory = createTemporaryDirectory();
afterAll(() => rmSync(directory, {recursive: true}));

function readRows(content) {
  const inputPath = path.join(directory, 'input.csv');
  writeFileSync(inputPath, content);
  return readCsvTable(
    {inputPath, requiredColumnNames: ['id', 'notes'], progressLabel: 'Reading'},
    async table => {
      const rows = [];
      for await (const batch of table.rowBatches) {
        rows.push(...batch);
      }
      return rows.map(row => [
        row.rowNumber,
        table.getCell(row, 'id'),
        table.getCell(row, 'notes'),
      ]);
    },
  );
}

test.each([
  [
    'a byte order mark and quoted names',
    '\uFEFF"id","notes"\r\na,"ā, é"\r\n',
    2,
  ],
  ['semicolons and decimal commas', 'id;ccl;width;notes\na;85,5;90,5;ā, é', 2],
  ['tabs', 'id\tnotes\na\tā, é\n', 2],
  ['reordered, padded and recased names', ' NOTES , Id \n"ā, é", a \n', 2],
  [
    'a title row and empty rows',
    'Nests, tracks, 2025\n\nid;notes\n;\n\na;ā, é\n;\n',
    6,
  ],
  ["Excel's separator line", 'sep=;\r\nid;notes\r\na;ā, é\r\n', 3],
  ['trailing empty cells', 'id,notes\na,"ā, é",,\n', 2],
  ['trimmed empty cells', 'id,notes,tagId\ra,"ā, é"\r', 2],
])('reads a file with %s', async (_, content, rowNumber) => {
  expect(await readRows(content)).toEqual([[rowNumber, 'a', 'ā, é']]);
});

test('reads quotes, line breaks and multibyte characters at any chunk boundary', async () => {
  // Rows of 17 bytes put the ends of 17 chunks at every offset within a row.
  const row = ['ab', '🐢"\r\nā'];
  const rowCount = 2 ** 16;
  expect(Buffer.byteLength(formatCsvRows([row]))).toBe(17);

  const rows = await readRows(
    formatCsvHeader(['id', 'notes']) + formatCsvRows([row]).repeat(rowCount),
  );

  expect(rows.length).toBe(rowCount);
  expect(
    rows.filter(([, id, notes]) => id !== row[0] || notes !== row[1]),
  ).toEqual([]);
});

test.each([
  ['', /no column named id, notes/],
  ['id,comment\na,b\n', /no column named notes;/],
  ['id,notes,ID\na,b,c\n', /more than one column named id/],
  ['id,notes\na,b\nc,"d\ne,f\n', /^Row 3 .* Quoted field unterminated/],
  ['id,notes\na,b,c\n', /^Row 2 .* has 3 cells, but the header has 2/],
  [Buffer.from('id,notes\na,é\n', 'latin1'), /save it .* as "CSV UTF-8"/],
])('refuses invalid input %# and names the cause', async (content, pattern) => {
  await expect(readRows(content)).rejects.toThrow(pattern);
});
