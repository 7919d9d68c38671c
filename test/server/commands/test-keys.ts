import {createPrivateKey, type KeyObject, publicEncrypt} from 'node:crypto';
import type {Coordinates} from '../../../models/location';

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
 * A 3072-bit key from the two largest 1536-bit primes. Its ciphertexts can start
 * with `+`, which most random keys' smaller modulus excludes.
 */
export const TEST_KEY = createRsaKey(2n ** 1536n - 3453n, 2n ** 1536n - 4977n);

export function encryptText(
  plaintext: string,
  key: KeyObject | string = TEST_KEY,
) {
  return publicEncrypt(
    {key, oaepHash: 'sha256'},
    Buffer.from(plaintext),
  ).toString('base64');
}

export function encryptPosition(
  id: string,
  position: Coordinates,
  key?: KeyObject | string,
) {
  return encryptText(JSON.stringify({version: 1, id, ...position}), key);
}
