import {createPrivateKey, type KeyObject, privateDecrypt} from 'node:crypto';
import {workerData} from 'piscina';

// Each thread parses its own copies: threads that share a key contend for its lock.
const privateKeys: KeyObject[] = workerData.map((pem: string) =>
  createPrivateKey(pem),
);

function decryptCiphertext(ciphertext: string): string | null {
  const bytes = Buffer.from(ciphertext, 'base64');
  for (const [index, key] of privateKeys.entries()) {
    try {
      const plaintext = privateDecrypt({key, oaepHash: 'sha256'}, bytes);
      // Consecutive rows usually share a key, so it is tried first next time.
      privateKeys.unshift(...privateKeys.splice(index, 1));
      return plaintext.toString();
    } catch {
      continue;
    }
  }
  return null;
}

/** The pool's task. A plaintext is null if no key decrypts its ciphertext. */
export function decryptCiphertexts(ciphertexts: string[]): (string | null)[] {
  return ciphertexts.map(decryptCiphertext);
}
