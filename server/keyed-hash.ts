import {createHmac, createSecretKey} from 'node:crypto';

/** Separates the uses of one secret. Stored hashes depend on these strings. */
type HashPurpose =
  | 'owner-id'
  | 'secret-check'
  | 'reset-code'
  | 'attempt-email'
  | 'attempt-client';

export type KeyedHashFunction = (purpose: HashPurpose, value: string) => Buffer;

const HASH_BYTE_COUNT = 16;

/** HMAC-SHA-256 of `<purpose>:<value>` under `secret`, truncated to 128 bits. */
export function createKeyedHashFunction(secret: string): KeyedHashFunction {
  const key = createSecretKey(secret, 'utf8');
  return (purpose, value) =>
    createHmac('sha256', key)
      .update(`${purpose}:${value}`)
      .digest()
      .subarray(0, HASH_BYTE_COUNT);
}
