import {createPublicKey, hash} from 'node:crypto';
import sharp from 'sharp';
import {OBSERVATION_TYPES} from '../../models/fields';
import {computeKeyFingerprint} from '../../services/encryption-service';
import {importPhoto} from '../../services/photo-import-service';
import {listTableValues, readAllBytes} from '../server/data-files';
import {decryptLocation, TEST_PUBLIC_KEY_PEM} from '../support/location-keys';
import {buildPayload} from '../support/observation-payloads';
import {createPhotoFixture} from '../support/photo-fixtures';
import {createDevice, editAndSync, saveAndSync, server} from './sync-harness';

/** All in the cell S18W150. */
const POSITIONS = [
  {latitude: -17.53881, longitude: -149.82952},
  {latitude: -17.01734, longitude: -149.06213},
];
const UNSENT_POSITION = {latitude: -17.96142, longitude: -149.33471};

let device;
let email;
const responseBodies = [];

/** The byte sequences by which text, SQLite or EXIF would hold `degrees`. */
function listEncodings(degrees) {
  const text = Math.abs(degrees).toFixed(4);
  const double = Buffer.alloc(8);
  double.writeDoubleBE(degrees);
  const exifSeconds = Buffer.alloc(8);
  exifSeconds.writeUInt32BE(Math.round(Math.abs(degrees) * 3_600_000) % 60_000);
  exifSeconds.writeUInt32BE(1000, 4);
  return [
    text,
    text.replace('.', ','),
    double,
    Buffer.from(double).swap64(),
    exifSeconds,
    Buffer.from(exifSeconds).swap32(),
  ];
}

function findCoordinates(content) {
  const bytes = Buffer.from(content);
  return [...POSITIONS, UNSENT_POSITION]
    .flatMap(Object.values)
    .filter(degrees =>
      listEncodings(degrees).some(encoding => bytes.includes(encoding)),
    );
}

async function attachPhoto(location) {
  const {dependencies} = device;
  const uri = dependencies.fileSystem.writeTemporaryFile(
    await createPhotoFixture({location, accuracyM: 8}),
  );
  return importPhoto(dependencies, uri);
}

function listPayloads() {
  return device
    .listRequests(/^(POST|PUT) \/observations/)
    .map(({body}) => JSON.parse(body));
}

beforeAll(async () => {
  email = await server.createAccount();
  server.instance.setRole(email, 'scientist');
  device = await createDevice(email);
  const {fileSystem, imageResizer} = device.dependencies;
  // Like the native resizer, and unlike the default fake, this encodes pixels only.
  imageResizer.resizeImage = async uri => {
    const {data, info} = await sharp(fileSystem.readFile(uri)).toBuffer({
      resolveWithObject: true,
    });
    return {...info, uri: fileSystem.writeTemporaryFile(data)};
  };
  device.interceptRequests(/./, async forwardRequest => {
    const response = await forwardRequest();
    responseBodies.push(response.body);
    return response;
  });

  for (const [index, location] of POSITIONS.entries()) {
    for (const type of OBSERVATION_TYPES) {
      // The position is also in extra keys at each depth, and in the accuracy's fraction.
      const id = await saveAndSync(device, {
        ...location,
        type,
        details: {...buildPayload(type).details, location},
        location,
        locAccuracyM: 50 + location.latitude / 100,
        photos: [await attachPhoto(location)],
      });
      await editAndSync(device, id, {location: POSITIONS[1 - index]});
    }
  }
  await saveAndSync(device, {
    notes: `nest at ${Object.values(UNSENT_POSITION).join(', ')}`,
  });
  await device.form.persistForm({
    observationId: 'form',
    values: UNSENT_POSITION,
    photoIds: [(await attachPhoto(UNSENT_POSITION)).id],
  });
  await device.sync.syncNow();
  await device.session.requestPasswordReset(email);
  await server.instance.inbox.waitForMail(email);
});

test('the search finds the positions in an original photo and on the device', async () => {
  const photo = await createPhotoFixture({location: POSITIONS[0]});
  expect(findCoordinates(photo)).toEqual(Object.values(POSITIONS[0]));
  expect(
    findCoordinates(
      [...device.dependencies.keyValueStorage.entries.values()].join(),
    ),
  ).toHaveLength(6);
});

test('no request, response, log line, mail or byte of DATA_DIR holds a position', () => {
  const {logLines, inbox, dataDirectory} = server.instance;
  expect(server.countPhotoFiles()).toBe(12);
  const contents = [
    ...device.requests.flatMap(({url, headers, body}) => [
      decodeURIComponent(url),
      JSON.stringify(headers),
      body ?? '',
    ]),
    ...listPayloads().map(({locEncrypted}) =>
      Buffer.from(locEncrypted, 'base64'),
    ),
    ...responseBodies,
    ...logLines,
    JSON.stringify(inbox.mails),
    readAllBytes(dataDirectory),
  ];
  expect(contents.flatMap(findCoordinates)).toEqual([]);
  expect(contents.filter(content => content.includes('Exif\0\0'))).toEqual([]);
});

test('no photo file or temporary file on the device holds a position', () => {
  const {photoFiles, temporaryFiles} = device.dependencies.fileSystem;
  expect(
    [...photoFiles.values(), ...temporaryFiles.values()].flatMap(
      findCoordinates,
    ),
  ).toEqual([]);
});

test('two positions in one cell give the same plaintext', () => {
  const plaintexts = listPayloads().map(payload =>
    JSON.stringify({
      ...payload,
      locEncrypted: payload.locEncrypted.length,
    }).replace(/[0-9a-f-]{36}/g, 'uuid'),
  );
  expect(plaintexts).toHaveLength(24);
  expect(plaintexts.slice(0, 12)).toEqual(plaintexts.slice(12));
});

test('no table, log line or response joins a record to an account', () => {
  const {queryDatabase, logLines} = server.instance;
  const {accountValues, datasetValues} = listTableValues(server.instance);
  const accountKeys = [
    email,
    device.session.account.user.id,
    device.dependencies.tokenStorage.token,
  ].flatMap(key => [key, hash('sha256', key).slice(0, 16)]);
  const [{ownerId}] = queryDatabase(
    'SELECT lower(hex(owner_id)) AS ownerId FROM observations',
  );
  const datasetKeys = [ownerId, ...device.listObservationIds()];
  const findKeys = (text, keys) => keys.filter(key => text.includes(key));

  expect(findKeys(datasetValues.join(), datasetKeys)).toHaveLength(13);
  expect(findKeys(accountValues.join(), accountKeys)).toContain(email);
  expect(findKeys(datasetValues.join(), accountKeys)).toEqual([]);
  expect(findKeys(accountValues.join(), datasetKeys)).toEqual([]);
  expect(findKeys(logLines.join(), [...accountKeys, ...datasetKeys])).toEqual(
    [],
  );
  expect(responseBodies.join()).not.toContain(ownerId);
});

test('the private key recovers each position, bound to its record', async () => {
  const storedObservations = await server.listObservations(email);
  expect(storedObservations).toHaveLength(12);
  for (const {id, locEncrypted} of storedObservations) {
    expect(decryptLocation(locEncrypted)).toEqual({
      version: 1,
      id,
      ...device.getObservation(id).location,
    });
  }
});

test("the key's fingerprint is the start of the SHA-256 digest of its DER encoding", async () => {
  const der = createPublicKey(TEST_PUBLIC_KEY_PEM).export({
    type: 'spki',
    format: 'der',
  });
  expect(await computeKeyFingerprint(device.dependencies)).toBe(
    hash('sha256', der).slice(0, 32).toUpperCase().match(/.{4}/g).join(' '),
  );
});
