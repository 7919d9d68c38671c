const FINGERPRINT_BYTE_COUNT = 16;

/**
 * Formats the first 128 bits of the SHA-256 digest of a public key (SPKI, DER)
 * as eight groups of four hexadecimal digits, for comparison by eye.
 */
export function formatKeyFingerprint(digest: Uint8Array): string {
  return Array.from(digest.subarray(0, FINGERPRINT_BYTE_COUNT), byte =>
    byte.toString(16).padStart(2, '0'),
  )
    .join('')
    .toUpperCase()
    .replace(/.{4}(?!$)/g, '$& ');
}
