import {createPrivateKey, type KeyObject} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {OperatorError} from '../operator-error';

async function readPassphrase(keyPath: string): Promise<string> {
  if (process.env.PRIVATE_KEY_PASSPHRASE) {
    return process.env.PRIVATE_KEY_PASSPHRASE;
  }
  if (!process.stdin.isTTY) {
    throw new OperatorError(
      `"${keyPath}" requires a passphrase; run the command in a terminal, or set PRIVATE_KEY_PASSPHRASE`,
    );
  }
  const {default: promptPassword} = await import('@inquirer/password');
  return promptPassword(
    {message: `Passphrase for ${keyPath}:`},
    {output: process.stderr},
  ).catch(() => {
    throw new OperatorError('The passphrase prompt was cancelled');
  });
}

async function loadPrivateKey(keyPath: string): Promise<KeyObject> {
  const pem = new TextDecoder().decode(readFileSync(keyPath));
  const isEncrypted = /BEGIN ENCRYPTED|Proc-Type: 4,ENCRYPTED/.test(pem);
  const passphrase = isEncrypted ? await readPassphrase(keyPath) : undefined;
  try {
    return createPrivateKey({key: pem, passphrase});
  } catch {
    throw new OperatorError(
      isEncrypted
        ? `The passphrase for "${keyPath}" is incorrect`
        : `"${keyPath}" is not a PEM private key; expected the private.pem of generate-keys`,
    );
  }
}

/** Sequential, because each key can prompt for its passphrase. */
export async function loadPrivateKeys(
  keyPaths: string[],
): Promise<KeyObject[]> {
  const keys: KeyObject[] = [];
  for (const keyPath of keyPaths) {
    const key = await loadPrivateKey(keyPath);
    if (key.asymmetricKeyType !== 'rsa') {
      throw new OperatorError(
        `"${keyPath}" has key type ${key.asymmetricKeyType}; expected rsa`,
      );
    }
    keys.push(key);
  }
  return keys;
}
