import {
  createPrivateKey,
  generateKeyPairSync,
  type KeyObject,
  privateDecrypt,
} from 'node:crypto';
import {
  type LocationPlaintext,
  locationPlaintextSchema,
} from '../../models/location';

/** For tests that never decrypt: the private key was discarded. */
export const TEST_PUBLIC_KEY_PEM = `-----BEGIN PUBLIC KEY-----
MIIBojANBgkqhkiG9w0BAQEFAAOCAY8AMIIBigKCAYEAso/79R4WquEzVLky5qVe
wWeQMn/v+5rG31wg4DL+Ir7sTXBpzCOChkL3su62M1UMQ1tSGmsKn0u7CXGGp9+E
uRuxKN5VXlp1Xo8ebqLWK8BXxBcbe1wc3b9yWLqrnuYVa8X6l3wbBunu8idWnS06
aw2h6EanXXTJtbkq3A/HrfxQm9kIdCXTuTmg4VHyqhIln2TBDd43tGnDVPPSpFuc
S8oEgS6WQ/jOnW1+XA1GgghA9BEQeH6tG0yJbxW431bv8fbM7cG20p+qzCQFjzCv
yLkyUyTPTOb8CX+/g/qEweZOcPaPXf2q5jeHAu2k9dp1FB2E4AXO96cvlA3QoN/o
xJOhtjz2KZeNSKe6DIiY9/mDI5c6sdbrws+AVK+jMcAb+KHfBsGimcQBdtCtsZEz
jkQKr5n8r2qK0h891vmZ2pajCZ7PbPh630l5B69b4isEMBVL7R8pIKEqNCio/AKi
AR1EoEtV/DGFJzTZ20uZ8vXdII+x8PyfbC6fg5l6kdmvAgMBAAE=
-----END PUBLIC KEY-----
`;

interface LocationKeys {
  publicKeyPem: string;
  privateKeyPem: string;
}

let cachedKeys: LocationKeys | undefined;
let cachedPrivateKey: KeyObject | undefined;

/** Generates one key pair per process, on the first call. */
export function getLocationKeys(): LocationKeys {
  if (!cachedKeys) {
    const {publicKey, privateKey} = generateKeyPairSync('rsa', {
      modulusLength: 3072,
      publicKeyEncoding: {type: 'spki', format: 'pem'},
      privateKeyEncoding: {type: 'pkcs8', format: 'pem'},
    });
    cachedKeys = {publicKeyPem: publicKey, privateKeyPem: privateKey};
  }
  return cachedKeys;
}

/** Decrypts a ciphertext made with the public key of `getLocationKeys`. */
export function decryptLocation(locEncrypted: string): LocationPlaintext {
  cachedPrivateKey ??= createPrivateKey(getLocationKeys().privateKeyPem);
  const plaintext = privateDecrypt(
    {key: cachedPrivateKey, oaepHash: 'sha256'},
    Buffer.from(locEncrypted, 'base64'),
  );
  return locationPlaintextSchema.parse(JSON.parse(plaintext.toString()));
}
