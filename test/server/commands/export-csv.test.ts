import {readdirSync, readFileSync, rmSync} from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import {OBSERVATION_TYPES} from '../../../models/fields';
import {getDatabasePath, getPhotoPath} from '../../../server/data-directory';
import {COLUMN_NAMES} from '../../../server/export/columns';
import {
  formatCsvRows,
  unescapeFormula,
} from '../../../server/export/csv-format';
import {getFileMode} from '../data-files';
import {runCli} from '../server-process';
import {
  directory,
  duplicateFirstObservation,
  exportDataset,
  parseTable,
  postObservation,
  readCsvRows,
  resolvePath,
  server,
  user,
} from './command-harness';

const VERSION_1_HEADER =
  'id,type,speciesCode,scientificName,observedAt,dateSource,regionCode,locAccuracyM,locEncrypted,updatedAt,nestId,photos,notes,' +
  'behaviour,ccl_cm,sizeClass,tagId,injuries,feedingItem,widthCm,pattern,outcome,status,laidOn,marked,markerCode,distanceToSeaM,' +
  'hatchedShells,liveInNest,deadInNest,unhatchedNoEmbryo,unhatchedEmbryo,pippedLive,pippedDead,depredatedEggs,incubationDays,' +
  'hatchingSuccessPct,emergenceSuccessPct,countToSea,disoriented,lightPollution,predator,evidence';

test('an empty export is a private file with a byte order mark and the whole header', async () => {
  const {outputPath} = await exportDataset();

  expect(readFileSync(outputPath, 'utf8')).toBe(
    `\uFEFF${VERSION_1_HEADER}\r\n`,
  );
  expect(getFileMode(outputPath)).toBe('600');
});

test('the data dictionary describes every column', () => {
  const dictionary = readFileSync(
    path.join(__dirname, '../../../docs/data-dictionary.md'),
    'utf8',
  );

  expect(
    COLUMN_NAMES.filter(name => !dictionary.includes(`| \`${name}\` |`)),
  ).toEqual([]);
});

test('exports every field of every type', async () => {
  const payloads = [];
  for (const type of OBSERVATION_TYPES) {
    payloads.push(await postObservation(type));
  }
  const nestId = payloads[2].id;
  await postObservation('excavation', {nestId, details: {depredatedEggs: 60}});
  await postObservation('live', {
    speciesCode: 'unknown',
    details: {injuries: ['boat_strike', 'other']},
  });

  const {rows} = await exportDataset();

  expect(rows).toMatchObject([
    ...payloads.map(({details, ...common}) =>
      Object.fromEntries(
        Object.entries({...common, ...details}).map(([name, value]) => [
          name,
          // One random ciphertext in 64 starts with a plus sign.
          String(value ?? '').replace(/^\+/, "'+"),
        ]),
      ),
    ),
    {
      nestId,
      depredatedEggs: '60',
      hatchingSuccessPct: '50',
      emergenceSuccessPct: '43.8',
      marked: '',
    },
    {scientificName: 'Chelonioidea', injuries: 'boat_strike|other'},
  ]);
});

test('keeps accents, quotes and line breaks, and disarms formulas', async () => {
  const notes = 'Près de Fa’a’ā, côté "nord";\r\nhōho’a 🐢';
  await postObservation('live', {
    notes,
    details: {tagId: '=1+1', feedingItem: '@A1\n+2'},
  });

  expect((await exportDataset()).rows).toMatchObject([
    {notes, tagId: "'=1+1", feedingItem: "'@A1\n+2"},
  ]);
});

test('formula escaping is reversible, and leaves negative numbers alone', () => {
  const unit = fc.constantFrom(...'=+-@\'" \t\r\n,;.1a＝');
  fc.assert(
    fc.property(fc.string({unit, maxLength: 6}), text => {
      const [{value}] = parseTable(
        formatCsvRows([
          ['id', 'value'],
          [1, text],
        ]),
      );
      expect(value).not.toMatch(/^\s*(?:[=+@＝]|-(?![\d.,]+$))/);
      expect(unescapeFormula(value)).toBe(text);
    }),
    {seed: 1, numRuns: 2000},
  );
  expect(formatCsvRows([[-17.5, '-3.5', 'a;=1']])).toBe(
    '-17.5,-3.5,"a;=1"\r\n',
  );
});

test('filters by local date, type and species, in any letter case', async () => {
  const expectedRecords = [
    await postObservation('nest', {observedAt: '2025-11-01T00:10:00+12:00'}),
    await postObservation('track', {
      observedAt: '2025-11-30T23:50:00-10:00',
      speciesCode: 'Ei',
    }),
  ];
  await postObservation('nest', {observedAt: '2025-10-31T23:50:00-10:00'});
  await postObservation('nest', {observedAt: '2025-12-01T00:10:00+12:00'});
  await postObservation('nest', {speciesCode: 'Dc'});
  await postObservation('live');
  const filters =
    '--start-date 2025-11-01 --end-date 2025-11-30 --species CM --species ei';

  const result = runCli(
    [
      'export-observations',
      '--format',
      'CSV',
      '--output',
      resolvePath('new/nests.csv'),
      '--type',
      'Nest, TRACK',
      ...filters.split(' '),
    ],
    {DATA_DIR: server.dataDirectory},
  );

  expect(result).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('Exported 2 observations'),
  });
  expect(readCsvRows(resolvePath('new/nests.csv'))).toMatchObject(
    expectedRecords.map(({id}) => ({id})),
  );
});

test('omits deleted records, and those of an account whose deletion is in progress', async () => {
  const {id} = await postObservation('live');
  const deletedRecord = await postObservation('live');
  await user.sendRequest('DELETE', `/observations/${deletedRecord.id}`);
  expect((await exportDataset()).rows).toMatchObject([{id}]);

  server.executeSql('UPDATE owners SET deleted = 1');
  expect((await exportDataset()).rows).toEqual([]);
});

test('reads one snapshot while another connection commits', async () => {
  await postObservation('live');
  duplicateFirstObservation(249);

  const exportPromise = exportDataset();
  server.executeSql('DELETE FROM observations WHERE row_id > 120');

  expect(new Set((await exportPromise).rows.map(({id}) => id)).size).toBe(250);
  expect((await exportDataset()).rowCount).toBe(120);
});

test('copies uploaded photos under the names in the photos column, and warns of a lost file', async () => {
  const {payload, remoteKey} = await user.createObservationWithPhoto();
  await user.createObservation();
  const lostKey = (await user.createObservationWithPhoto()).remoteKey;
  rmSync(getPhotoPath(server.dataDirectory, lostKey));
  const photoDirectory = resolvePath('photos');
  const fileName = `${payload.id}_1.jpg`;

  expect(await exportDataset({photoDirectory})).toMatchObject({
    photoCount: 1,
    rows: [{photos: fileName}, {photos: ''}, {}],
    warnings: [expect.stringContaining(`${lostKey}.jpg" is missing`)],
  });
  expect(readdirSync(photoDirectory)).toEqual([fileName]);
  expect(readFileSync(resolvePath('photos', fileName))).toEqual(
    readFileSync(getPhotoPath(server.dataDirectory, remoteKey)),
  );
  await expect(exportDataset({photoDirectory})).rejects.toThrow(
    'is never overwritten',
  );
  expect(readdirSync(photoDirectory)).toEqual([fileName]);
});

test('refuses to replace the database or a directory, and leaves no photos behind', async () => {
  await user.createObservationWithPhoto();
  const photoDirectory = resolvePath('photos');

  await expect(
    exportDataset({
      outputPath: getDatabasePath(server.dataDirectory),
      photoDirectory,
    }),
  ).rejects.toThrow('is also an input');
  await expect(exportDataset({outputPath: directory})).rejects.toThrow(
    'is not a regular file',
  );
  expect(readdirSync(directory)).toEqual([]);
});
