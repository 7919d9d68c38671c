import {createPublicKey, type KeyObject} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parseEnv} from 'node:util';
import {z} from 'zod';
import type {BuildSettings} from '../models/build-settings';
import {version} from '../package.json';

type BuildVariant = 'debug' | 'release';
type Environment = Record<string, string | undefined>;
type BuildSettingsResult = {settings: BuildSettings} | {errorMessage: string};

/** Metro forwards this path to the server of `npm run dev`, which listens on loopback only. */
export const DEV_API_PROXY = {path: '/api', target: 'http://127.0.0.1:8790'};
const DEV_PUBLIC_KEY_FILE = '.dev-data/keys/public.pem';
const RSA_MODULUS_BITS = 3072;

function parsePublicKey(pem: string): KeyObject | null {
  try {
    return createPublicKey(pem);
  } catch {
    return null;
  }
}

/** Returns the key as SPKI PEM, which is the form that the app imports. */
function readPublicKey(file: string, context: z.RefinementCtx): string {
  function rejectFile(reason: string): never {
    context.addIssue(`(${file}) ${reason}`);
    return z.NEVER;
  }
  let pem: string;
  try {
    pem = readFileSync(file, 'utf8');
  } catch {
    return rejectFile('is not a readable file');
  }
  // createPublicKey() would accept a private key and derive its public half.
  if (pem.includes('PRIVATE KEY')) {
    return rejectFile(
      'holds a private key, which must stay with the key holder',
    );
  }
  const key = parsePublicKey(pem);
  if (
    key?.asymmetricKeyType !== 'rsa' ||
    key.asymmetricKeyDetails?.modulusLength !== RSA_MODULUS_BITS
  ) {
    return rejectFile(
      `must hold a ${RSA_MODULUS_BITS}-bit RSA public key in PEM`,
    );
  }
  return key.export({type: 'spki', format: 'pem'}).toString();
}

/** Variables of `environment` override those of `.env`. A blank value counts as unset. */
function readVariables(
  projectDirectory: string,
  environment: Environment,
): Environment {
  const file = path.join(projectDirectory, '.env');
  const variables: Environment = {
    ...(existsSync(file) && parseEnv(readFileSync(file, 'utf8'))),
    ...environment,
  };
  return Object.fromEntries(
    Object.entries(variables).map(([name, value]) => [
      name,
      value?.trim() || undefined,
    ]),
  );
}

export function resolveBuildSettings(
  variant: BuildVariant,
  projectDirectory: string,
  environment: Environment,
): BuildSettingsResult {
  const isRelease = variant === 'release';
  const urlSchema = z.url({
    protocol: isRelease ? /^https$/ : /^https?$/,
    error: `must be an ${isRelease ? 'HTTPS' : 'HTTP or HTTPS'} URL`,
    abort: true,
  });
  const apiUrlSchema = urlSchema
    .regex(/^[^?#@]*$/, 'must have no credentials, query or fragment')
    .transform(url => new URL(url).href.replace(/\/+$/, ''));
  const keyFileSchema = z
    .string({error: 'must name the public.pem that generate-keys wrote'})
    .transform((file, context) =>
      readPublicKey(path.resolve(projectDirectory, file), context),
    );

  const {data, error} = z
    .object({
      API_URL: isRelease
        ? apiUrlSchema
        : apiUrlSchema.default(DEV_API_PROXY.path),
      LOCATION_PUBLIC_KEY_FILE: isRelease
        ? keyFileSchema
        : keyFileSchema.prefault(DEV_PUBLIC_KEY_FILE),
      MAP_TILE_URL: urlSchema
        .refine(
          url => ['{z}', '{x}', '{y}'].every(part => url.includes(part)),
          'must contain {z}, {x} and {y}',
        )
        .optional(),
      GOOGLE_MAPS_API_KEY: z.string().optional(),
    })
    .safeParse(readVariables(projectDirectory, environment));

  if (error) {
    const lines = [
      `Invalid settings for a ${variant} build:`,
      ...error.issues.map(issue => `  ${issue.path.join()} ${issue.message}`),
      isRelease
        ? 'Set them in the environment or in .env; see docs/building.md.'
        : '`npm run dev` creates the default key. Restart Metro after a change.',
    ];
    return {errorMessage: lines.join('\n')};
  }
  return {
    settings: {
      apiUrl: data.API_URL,
      locationPublicKeyPem: data.LOCATION_PUBLIC_KEY_FILE,
      mapTileUrl: data.MAP_TILE_URL ?? null,
      hasGoogleMapsKey: data.GOOGLE_MAPS_API_KEY !== undefined,
      appVersion: version,
    },
  };
}
