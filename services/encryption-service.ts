import {fromByteArray, toByteArray} from 'base64-js';
import {formatKeyFingerprint} from '../models/key-fingerprint';
import type {Coordinates, LocationPlaintext} from '../models/location';
import type {ServiceDependencies} from './dependencies';

type EncryptionDependencies = Pick<ServiceDependencies, 'crypto' | 'config'>;

function decodePem(pem: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(toByteArray(pem.replace(/-----[^-]+-----|\s/g, '')));
}

/** Returns `locEncrypted`: 512 base64 characters, different on each call. */
export async function encryptLocation(
  {crypto, config}: EncryptionDependencies,
  observationId: string,
  {latitude, longitude}: Coordinates,
): Promise<string> {
  const publicKey = await crypto.subtle.importKey(
    'spki',
    decodePem(config.locationPublicKeyPem),
    {name: 'RSA-OAEP', hash: 'SHA-256'},
    false,
    ['encrypt'],
  );
  const plaintext: LocationPlaintext = {
    version: 1,
    id: observationId,
    latitude,
    longitude,
  };
  const ciphertext = await crypto.subtle.encrypt(
    {name: 'RSA-OAEP'},
    publicKey,
    // A UUID and numbers serialise to ASCII, so each code unit is one byte.
    Uint8Array.from(JSON.stringify(plaintext), character =>
      character.charCodeAt(0),
    ),
  );
  return fromByteArray(new Uint8Array(ciphertext));
}

/** Returns the fingerprint of the public key that is built into the app. */
export async function computeKeyFingerprint({
  crypto,
  config,
}: EncryptionDependencies): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    decodePem(config.locationPublicKeyPem),
  );
  return formatKeyFingerprint(new Uint8Array(digest));
}
