import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {decryptLocations} from '../../../server/decryption/decrypt-locations';
import {
  encryptLocation,
  encryptText,
  TEST_PUBLIC_KEY_PEM,
} from '../../support/location-keys';
import {getFileMode} from '../data-files';
import {runCli} from '../server-process';
import {
  directory,
  exportDataset,
  postObservation,
  readCsvRows,
  resolvePath,
  TEST_POSITION,
  writeInputFile,
  writePrivateKey,
} from './command-harness';

const POSITION_CELLS = {latitude: '-17.538812', longitude: '-149.829534'};
const OTHER_KEY = generateKeyPairSync('rsa', {modulusLength: 3072}).privateKey;

async function decryptFile(inputPath, options = {}) {
  const outputPath = resolvePath('positions');
  const result = await decryptLocations({
    privateKeyPaths: [writePrivateKey()],
    inputPath,
    outputPath,
    format: 'csv',
    ...options,
  });
  return {...result, outputPath};
}

function writeInputRows(rows, header = 'id,locEncrypted') {
  return writeInputFile('input.csv', [header, ...rows].join('\n'));
}

function runDecryption(inputPath, outputName, keyPaths, environment?) {
  return runCli(
    [
      'decrypt-locations',
      '--input',
      inputPath,
      '--output',
      resolvePath(outputName),
      ...keyPaths.flatMap(keyPath => ['--private-key', keyPath]),
    ],
    environment,
  );
}

test('adds positions to an export, also for a ciphertext that starts with a plus sign', async () => {
  const id = randomUUID();
  let locEncrypted = '';
  while (!locEncrypted.startsWith('+')) {
    locEncrypted = encryptLocation(id, TEST_POSITION);
  }
  await postObservation('nest', {id, locEncrypted, notes: '=1+1'});
  await postObservation('live', {
    notes: 'Fa’a’ā,\n"nord"',
    details: {tagId: '0042'},
  });
  const {outputPath: exportPath, rows} = await exportDataset();
  writeInputFile('positions', 'an earlier, world-readable output');

  const {outputPath, warnings} = await decryptFile(exportPath);

  expect(rows[0]).toMatchObject({
    locEncrypted: `'${locEncrypted}`,
    notes: "'=1+1",
  });
  expect(warnings).toEqual([]);
  expect(readCsvRows(outputPath)).toEqual(
    rows.map(row => ({...row, ...POSITION_CELLS})),
  );
  expect(getFileMode(outputPath)).toBe('600');
});

test('decrypts the version 1 ciphertext fixture', async () => {
  const {outputPath} = await decryptFile(
    require.resolve('../../fixtures/ciphertext-v1.csv'),
  );

  expect(readCsvRows(outputPath)).toMatchObject([POSITION_CELLS]);
});

test('keeps the order of rows across threads and several keys', () => {
  const latitudes = Array.from({length: 400}, (_, index) => index / 7);
  const inputPath = writeInputRows(
    latitudes.map((latitude, index) => [
      index,
      encryptLocation(
        String(index),
        {latitude, longitude: 0},
        index % 50 < 25 ? OTHER_KEY : undefined,
      ),
    ]),
  );

  const {status} = runDecryption(inputPath, 'positions.csv', [
    writePrivateKey(),
    writeInputFile(
      'second.pem',
      OTHER_KEY.export({type: 'pkcs8', format: 'pem'}),
    ),
  ]);

  expect(status).toBe(0);
  expect(
    readCsvRows(resolvePath('positions.csv')).map(row => row.latitude),
  ).toEqual(latitudes.map(String));
});

test('names each bad row, keeps it without a position, and exits with status 2', () => {
  const ciphertext = encryptLocation('a', TEST_POSITION);
  const inputPath = writeInputRows([
    ['A', ciphertext],
    ['b', ciphertext],
    [],
    ['c', ciphertext.slice(0, 255)],
    ['d', encryptLocation('d', TEST_POSITION, OTHER_KEY)],
    ['e', encryptLocation('e', {latitude: 91, longitude: 0})],
    ['f', encryptText('-17.538812, -149.829534')],
  ]);

  const {status, stdout, stderr} = runDecryption(
    inputPath,
    'positions.geojson',
    [writePrivateKey()],
  );

  expect(status).toBe(2);
  expect(stdout).toContain('6 rows with 1 position');
  expect(stderr.match(/Row .*/g)).toEqual([
    'Row 3 (id "b") has no position: locEncrypted belongs to another observation',
    'Row 5 (id "c") has no position: locEncrypted is not 512 base64 characters',
    'Row 6 (id "d") has no position: locEncrypted was encrypted for another key, or is damaged',
    'Row 7 (id "e") has no position: locEncrypted does not contain a valid version 1 location',
    'Row 8 (id "f") has no position: locEncrypted does not contain a valid version 1 location',
  ]);
  const {features} = JSON.parse(
    readFileSync(resolvePath('positions.geojson'), 'utf8'),
  );
  expect(features.map(({geometry}) => geometry && geometry.type)).toEqual([
    'Point',
    null,
    null,
    null,
    null,
    null,
  ]);
});

test('GeoJSON has the longitude first and every cell as unescaped text', async () => {
  const locEncrypted = encryptLocation('a', TEST_POSITION);
  const inputPath = writeInputRows(
    [`a;${locEncrypted};'=1+1;0042;85,5`],
    'id;locEncrypted;notes;notes;',
  );

  const {outputPath} = await decryptFile(inputPath, {format: 'geojson'});

  expect(JSON.parse(readFileSync(outputPath, 'utf8'))).toEqual({
    type: 'FeatureCollection',
    features: [
      {
        type: 'Feature',
        geometry: {type: 'Point', coordinates: [-149.829534, -17.538812]},
        properties: {
          id: 'a',
          locEncrypted,
          notes: '=1+1',
          notes_4: '0042',
          column_5: '85,5',
        },
      },
    ],
  });
});

test('reads a passphrase from the environment', () => {
  const keyPaths = [
    writePrivateKey({cipher: 'aes-256-cbc', passphrase: 'te hōnu'}),
  ];
  const inputPath = writeInputRows([
    ['a', encryptLocation('a', TEST_POSITION)],
  ]);
  const runWithPassphrase = PRIVATE_KEY_PASSPHRASE =>
    runDecryption(inputPath, 'positions.csv', keyPaths, {
      PRIVATE_KEY_PASSPHRASE,
    });

  expect(runWithPassphrase('').stderr).toMatch(
    /^error: .* requires a passphrase/,
  );
  expect(runWithPassphrase('other').stderr).toMatch(
    /^error: The passphrase .* is incorrect/,
  );
  expect(runWithPassphrase('te hōnu').status).toBe(0);
  expect(readCsvRows(resolvePath('positions.csv'))).toMatchObject([
    POSITION_CELLS,
  ]);
});

test('refuses a wrong kind of key, a position column, and an output that is an input', async () => {
  const inputPath = writeInputRows([]);
  const decryptWithKey = pem =>
    decryptFile(inputPath, {
      privateKeyPaths: [writeInputFile('other.pem', pem)],
    });
  const {privateKey} = generateKeyPairSync('ed25519');

  await expect(decryptWithKey(TEST_PUBLIC_KEY_PEM)).rejects.toThrow(
    'is not a PEM private key',
  );
  await expect(
    decryptWithKey(privateKey.export({type: 'pkcs8', format: 'pem'})),
  ).rejects.toThrow('expected rsa');
  for (const outputPath of [inputPath, writePrivateKey()]) {
    await expect(decryptFile(inputPath, {outputPath})).rejects.toThrow(
      'is also an input',
    );
  }
  await expect(
    decryptFile(writeInputRows([], 'id,locEncrypted,Latitude')),
  ).rejects.toThrow('already has a column named Latitude');
});

test('an error late in the input leaves the earlier output unchanged', async () => {
  const inputPath = writeInputRows([
    ...Array(2000).fill(['a', 'x'.repeat(600)]),
    'b,"',
  ]);
  const outputPath = writeInputFile('positions', 'earlier output');

  await expect(decryptFile(inputPath)).rejects.toThrow('Row 2002');
  expect(readFileSync(outputPath, 'utf8')).toBe('earlier output');
  expect(readdirSync(directory)).toEqual([
    'input.csv',
    'positions',
    'private.pem',
  ]);
});
