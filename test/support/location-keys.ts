import {
  createPrivateKey,
  createPublicKey,
  type KeyObject,
  privateDecrypt,
  publicEncrypt,
} from 'node:crypto';
import {
  type Coordinates,
  type LocationPlaintext,
  locationPlaintextSchema,
} from '../../models/location';

function computeModularInverse(value: bigint, modulus: bigint): bigint {
  const remainder = value % modulus;
  return remainder === 1n
    ? 1n
    : modulus -
        (computeModularInverse(modulus, remainder) * modulus) / remainder;
}

function encodeInteger(value: bigint): string {
  const hex = value.toString(16);
  return Buffer.from(hex.length % 2 ? `0${hex}` : hex, 'hex').toString(
    'base64url',
  );
}

function createRsaKey(p: bigint, q: bigint): KeyObject {
  const e = 65537n;
  const d = computeModularInverse(e, (p - 1n) * (q - 1n));
  const qi = computeModularInverse(q, p);
  const integers = {
    n: p * q,
    e,
    d,
    p,
    q,
    dp: d % (p - 1n),
    dq: d % (q - 1n),
    qi,
  };
  const entries = Object.entries(integers).map(([name, value]) => [
    name,
    encodeInteger(value),
  ]);
  return createPrivateKey({
    format: 'jwk',
    key: {kty: 'RSA', ...Object.fromEntries(entries)},
  });
}

/**
 * A 3072-bit key from the two largest 1536-bit primes, so it protects nothing.
 * Unlike a generated key it costs no time, and its ciphertexts can start with
 * `+`, which most keys' smaller modulus excludes.
 */
export const TEST_PRIVATE_KEY = createRsaKey(
  2n ** 1536n - 3453n,
  2n ** 1536n - 4977n,
);

export const TEST_PUBLIC_KEY_PEM = createPublicKey(TEST_PRIVATE_KEY)
  .export({type: 'spki', format: 'pem'})
  .toString();

export function encryptText(plaintext: string, key = TEST_PRIVATE_KEY): string {
  return publicEncrypt(
    {key, oaepHash: 'sha256'},
    Buffer.from(plaintext),
  ).toString('base64');
}

export function encryptLocation(
  id: string,
  location: Coordinates,
  key?: KeyObject,
): string {
  return encryptText(JSON.stringify({version: 1, id, ...location}), key);
}

export function decryptLocation(locEncrypted: string): LocationPlaintext {
  const plaintext = privateDecrypt(
    {key: TEST_PRIVATE_KEY, oaepHash: 'sha256'},
    Buffer.from(locEncrypted, 'base64'),
  );
  return locationPlaintextSchema.parse(JSON.parse(plaintext.toString()));
}
