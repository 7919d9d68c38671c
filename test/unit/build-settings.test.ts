import {createPublicKey, generateKeyPairSync} from 'node:crypto';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {version} from '../../package.json';
import {resolveBuildSettings} from '../../scripts/build-settings';

/** The settings check a modulus's length only, so any odd number serves. */
function createPublicKeyPem(bitCount, type = 'spki') {
  const n = Buffer.alloc(bitCount / 8, 0xff).toString('base64url');
  const key = createPublicKey({format: 'jwk', key: {kty: 'RSA', n, e: 'AQAB'}});
  return key.export({type, format: 'pem'});
}

const PUBLIC_KEY_PEM = createPublicKeyPem(3072);
const RELEASE_ENVIRONMENT = {
  API_URL: 'https://api.example.org',
  LOCATION_PUBLIC_KEY_FILE: 'public.pem',
};
let directory;

function writeProjectFile(name, content) {
  const file = path.join(directory, name);
  mkdirSync(path.dirname(file), {recursive: true});
  writeFileSync(file, content);
}

function resolveRelease(overrides = {}) {
  const environment = {...RELEASE_ENVIRONMENT, ...overrides};
  return resolveBuildSettings('release', directory, environment);
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'honulog-settings-'));
  writeProjectFile('public.pem', PUBLIC_KEY_PEM);
  writeProjectFile('.dev-data/keys/public.pem', PUBLIC_KEY_PEM);
});

afterEach(() => rmSync(directory, {recursive: true}));

test('a debug build needs no setting, and ignores blank ones', () => {
  writeProjectFile('.env', 'API_URL=\nGOOGLE_MAPS_API_KEY=\n');
  expect(resolveBuildSettings('debug', directory, {}).settings).toEqual({
    apiUrl: '/api',
    locationPublicKeyPem: PUBLIC_KEY_PEM,
    mapTileUrl: null,
    hasGoogleMapsKey: false,
    appVersion: version,
  });
});

test('a debug build without the development key says what creates it', () => {
  rmSync(path.join(directory, '.dev-data'), {recursive: true});
  expect(resolveBuildSettings('debug', directory, {}).errorMessage).toMatch(
    /LOCATION_PUBLIC_KEY_FILE.*npm run dev/s,
  );
});

test('a release build has no defaults, and names each missing setting', () => {
  expect(resolveBuildSettings('release', directory, {}).errorMessage).toMatch(
    /API_URL.*LOCATION_PUBLIC_KEY_FILE/s,
  );
});

test('the environment overrides .env, and values are normalised', () => {
  const mapTileUrl = 'https://tiles.example.org/{z}/{x}/{y}.png?key=1';
  writeProjectFile(
    '.env',
    `API_URL=https://old.example.org\nMAP_TILE_URL=${mapTileUrl}\nGOOGLE_MAPS_API_KEY=secret`,
  );
  writeProjectFile('public.pem', createPublicKeyPem(3072, 'pkcs1'));
  expect(resolveRelease({API_URL: ' HTTPS://Example.org/v1/ '})).toEqual({
    settings: {
      apiUrl: 'https://example.org/v1',
      locationPublicKeyPem: PUBLIC_KEY_PEM,
      mapTileUrl,
      hasGoogleMapsKey: true,
      appVersion: version,
    },
  });
});

test.each([
  ['API_URL', 'http://api.example.org'],
  ['API_URL', 'api.example.org'],
  ['API_URL', '/api'],
  ['API_URL', 'https://user:password@api.example.org'],
  ['LOCATION_PUBLIC_KEY_FILE', 'missing.pem'],
  ['MAP_TILE_URL', 'http://tiles.example.org/{z}/{x}/{y}.png'],
  ['MAP_TILE_URL', 'https://tiles.example.org/'],
])('a release build refuses %s=%s', (name, value) => {
  expect(resolveRelease({[name]: value}).errorMessage).toContain(name);
});

const {publicKey, privateKey} = generateKeyPairSync('ed25519');

test.each([
  ['a 2048-bit key', createPublicKeyPem(2048), '3072-bit RSA'],
  ['Ed25519', publicKey.export({type: 'spki', format: 'pem'}), '3072-bit RSA'],
  ['other text', 'not a key', '3072-bit RSA'],
  [
    'a private key',
    privateKey.export({type: 'pkcs8', format: 'pem'}),
    'private key',
  ],
])('a key file with %s is refused', (_description, pem, expectedReason) => {
  writeProjectFile('public.pem', pem);
  expect(resolveRelease().errorMessage).toContain(expectedReason);
});
