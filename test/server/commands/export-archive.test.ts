import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';
import {strFromU8, unzipSync} from 'fflate';
import {OBSERVATION_TYPES} from '../../../models/fields';
import {exportArchive} from '../../../server/export/darwin-core/export-archive';
import {
  directory,
  duplicateFirstObservation,
  parseTable,
  postObservation,
  resolvePath,
  server,
  user,
  writeInputFile,
} from './command-harness';

const METADATA = {
  title: 'Honu & <nests> of Mo’orea',
  abstract: 'Sightings and nests.',
  organization: 'Lagoon Watch',
  contactEmail: 'data@example.org',
  license: 'cc0-1.0',
};
/** 120 days after the default `observedAt` of a test payload. */
const EMBARGO_END_MS = Date.parse('2026-03-14T06:30:00-10:00');

async function readArchive({nowMs = EMBARGO_END_MS, metadata = {}} = {}) {
  const outputPath = resolvePath('archive.zip');
  const counts = await exportArchive({
    dataDirectory: server.dataDirectory,
    outputPath,
    metadataPath: writeInputFile(
      'metadata.json',
      `\uFEFF${JSON.stringify({...METADATA, ...metadata})}`,
    ),
    nowMs,
  });
  const files = Object.fromEntries(
    Object.entries(unzipSync(readFileSync(outputPath))).map(([name, bytes]) => [
      name,
      strFromU8(bytes),
    ]),
  );
  return {
    ...counts,
    files,
    occurrences: parseTable(files['occurrence.txt'], '\t'),
    measurements: parseTable(files['extendedmeasurementorfact.txt'], '\t'),
  };
}

function parseXml(text) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  }).parse(text, true);
}

test('publishes the cell centre, the local date and the measurements under a stable id', async () => {
  await postObservation('live', {
    id: '7b1d2c0e-5a4f-4c61-9d0b-3f6e8a92c4d7',
    observedAt: '2025-11-14T23:30:00-10:00',
    details: {behaviour: 'dead', injuries: ['boat_strike', 'other']},
  });
  const occurrenceID =
    'urn:honulog:occurrence:c6f751e264dcf055772de59776b06926';

  const {occurrences, measurements} = await readArchive();

  expect(occurrences).toMatchObject([
    {
      occurrenceID,
      basisOfRecord: 'HumanObservation',
      occurrenceStatus: 'present',
      eventDate: '2025-11-14',
      scientificName: 'Chelonia mydas',
      scientificNameID: 'urn:lsid:marinespecies.org:taxname:137206',
      kingdom: 'Animalia',
      decimalLatitude: '-17.5',
      decimalLongitude: '-149.5',
      coordinateUncertaintyInMeters: '79000',
      footprintWKT:
        'POLYGON ((-150 -18, -149 -18, -149 -17, -150 -17, -150 -18))',
      vitality: 'dead',
    },
  ]);
  expect(measurements.map(Object.values)).toEqual([
    [occurrenceID, 'behaviour', 'dead', ''],
    [occurrenceID, 'ccl_cm', '85.5', 'cm'],
    [occurrenceID, 'sizeClass', 'large', ''],
    [occurrenceID, 'injuries', 'boat_strike', ''],
    [occurrenceID, 'injuries', 'other', ''],
  ]);
});

test('links an excavation to its nest, and publishes zero counts and derived results', async () => {
  const nest = await postObservation('nest');
  await postObservation('excavation', {
    nestId: nest.id,
    speciesCode: 'unknown',
    details: {depredatedEggs: 60},
  });
  await postObservation('emergence', {nestId: randomUUID()});

  const {occurrences, measurements} = await readArchive();

  const nestRow = occurrences.find(row => row.occurrenceRemarks === 'Nest');
  expect(occurrences.filter(row => row.associatedOccurrences)).toMatchObject([
    {
      scientificName: 'Chelonioidea',
      associatedOccurrences: `nest: ${nestRow.occurrenceID}`,
    },
  ]);
  expect(
    Object.fromEntries(
      measurements.map(row => [row.measurementType, row.measurementValue]),
    ),
  ).toMatchObject({
    laidOn: '2025-11-13',
    pippedLive: '0',
    depredatedEggs: '60',
    hatchingSuccessPct: '50',
  });
});

test('contains no free text, ciphertext, time, accuracy, record id or account', async () => {
  const {payload, remoteKey} =
    await user.createObservationWithPhoto('secret note');
  await postObservation('live', {
    locAccuracyM: 43.21,
    details: {tagId: 'secret tag', feedingItem: 'secret food'},
  });
  const nest = await postObservation('nest', {
    details: {markerCode: 'secret marker'},
  });
  await postObservation('predator', {nestId: nest.id});

  const {files, occurrenceCount} = await readArchive();

  const content = Object.values(files).join('');
  const privateValues = [
    'secret',
    'T06:30',
    '43.21',
    payload.id,
    payload.locEncrypted,
    nest.id,
    remoteKey,
    user.userId,
    user.email,
  ];
  expect(occurrenceCount).toBe(4);
  expect(privateValues.filter(value => content.includes(value))).toEqual([]);
});

test('withholds every kind of nesting record, with its measurements, for 120 days', async () => {
  for (const type of OBSERVATION_TYPES) {
    await postObservation(type);
  }
  await postObservation('live', {details: {behaviour: 'nesting'}});
  await postObservation('live', {nestId: randomUUID()});

  const {occurrences, measurements, withheldCount} = await readArchive({
    nowMs: EMBARGO_END_MS - 1,
  });

  expect(withheldCount).toBe(7);
  expect(occurrences).toMatchObject([{occurrenceRemarks: 'Turtle sighting'}]);
  expect(new Set(measurements.map(row => row.occurrenceID))).toEqual(
    new Set([occurrences[0].occurrenceID]),
  );
  expect(await readArchive()).toMatchObject({
    occurrenceCount: 8,
    withheldCount: 0,
  });
});

test('withholds an old-dated nest with a recent laidOn, and the records linked to it', async () => {
  const nest = await postObservation('nest', {details: {laidOn: '2026-03-01'}});
  await postObservation('track', {nestId: nest.id});

  expect(await readArchive()).toMatchObject({
    occurrences: [],
    measurements: [],
    withheldCount: 2,
  });
});

test('does not reveal the order of upload, and repeats no row across batches', async () => {
  await postObservation('live', {id: 'ffffffff-0000-4000-8000-000000000000'});
  await postObservation('nest', {id: '00000000-0000-4000-8000-000000000000'});
  duplicateFirstObservation(248);

  const {occurrences} = await readArchive();

  expect(occurrences[0].occurrenceRemarks).toBe('Nest');
  expect(occurrences).toHaveLength(250);
  expect(new Set(occurrences.map(row => row.occurrenceID)).size).toBe(250);
});

test('meta.xml maps every column, and eml.xml carries the metadata', async () => {
  const {files} = await readArchive();

  const {core, extension, metadata} = parseXml(files['meta.xml']).archive;
  for (const table of [core, extension]) {
    expect(table.ignoreHeaderLines).toBe('1');
    expect(table.field).toEqual(
      files[table.files.location]
        .trim()
        .split('\t')
        .map((name, index) => ({
          index: String(index),
          term: `http://rs.tdwg.org/dwc/terms/${name}`,
        })),
    );
  }
  expect(parseXml(files[metadata])['eml:eml']).toMatchObject({
    dataset: {
      title: METADATA.title,
      abstract: {para: METADATA.abstract},
      contact: {electronicMailAddress: METADATA.contactEmail},
      licensed: {identifier: 'CC0-1.0'},
    },
    additionalMetadata: {
      metadata: {
        gbif: {citation: expect.stringContaining('Lagoon Watch (2026)')},
      },
    },
  });
});

test('names each invalid metadata key', async () => {
  for (const metadata of [
    {license: 'MIT'},
    {title: ' '},
    {abstract: 'a\u0000b'},
    {contactEmail: undefined},
  ]) {
    await expect(readArchive({metadata})).rejects.toThrow(
      `at ${Object.keys(metadata)}`,
    );
  }
});

test('leaves no file when a record cannot be read', async () => {
  await postObservation('live');
  server.executeSql("UPDATE observation_documents SET json = '{'");

  await expect(readArchive()).rejects.toThrow('JSON');
  expect(readdirSync(directory)).toEqual(['metadata.json']);
});
