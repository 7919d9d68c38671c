import {z} from 'zod';
import {resolveUserPath} from './operations/resolve-user-path';
import {OperatorError} from './operator-error';

export type Environment = Record<string, string | undefined>;

/** Digits only: `Number` would read 6.000, with a group separator, as 6. */
const integerSchema = z.string().regex(/^\d+$/).transform(Number);

const positiveIntegerSchema = integerSchema.pipe(z.int().min(1));

/** Split here, because nodemailer would read `:` or `;` in a name as address syntax. */
const mailboxSchema = z
  .string()
  .regex(/^(?:[^\s<>@]+@[^\s<>@]+|[^\r\n<>]*<[^\s<>@]+@[^\s<>@]+>)$/)
  .transform(value => {
    const [, name = '', address = value] =
      /^"?(.*?)"?\s*<(.*)>$/.exec(value) ?? [];
    return {name, address};
  });

/** A hop count or a list of proxy addresses. `true` trusts one hop, not all. */
const trustProxySchema = z.union([
  z.stringbool().transform(Number),
  z.string().regex(/^\d$/).transform(Number),
  z
    .string()
    .transform(value => value.split(/\s*,\s*/))
    .pipe(
      z.array(
        z.union([
          z.ipv4(),
          z.ipv6(),
          z.cidrv4(),
          z.cidrv6(),
          z.literal('loopback'),
        ]),
      ),
    ),
]);

/** Each description completes the sentence "NAME must be …". */
const settingsSchema = z.object({
  DATA_DIR: z
    .string()
    .transform(value => resolveUserPath(value))
    .describe('the path of the directory for the database and the photos'),
  OWNER_ID_SECRET: z
    .string()
    .min(32)
    .describe('a secret of 32 characters or more'),
  SMTP_URL: z
    .url({protocol: /^smtps?$/, hostname: /./})
    .describe('an smtp:// or smtps:// URL, with percent-encoded credentials'),
  MAIL_FROM: mailboxSchema.describe(
    'an e-mail address, alone or as "Name <address>"',
  ),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()])
    .default('127.0.0.1')
    .describe('an IP address or a host name'),
  PORT: integerSchema
    .pipe(z.int().max(65535))
    .default(8080)
    .describe('an integer from 0 to 65535'),
  TRUST_PROXY: trustProxySchema
    .default(0)
    .describe(
      'true, false, a hop count, or a comma-separated list of IP addresses and CIDR ranges',
    ),
  RATE_LIMIT_PER_MINUTE: positiveIntegerSchema
    .default(6000)
    .describe('a positive integer without separators'),
  AUTH_RATE_LIMIT_PER_MINUTE: positiveIntegerSchema
    .default(300)
    .describe('a positive integer without separators'),
  STORAGE_LIMIT_MIB: positiveIntegerSchema
    .default(20 * 1024)
    .describe('a positive integer without separators'),
});

export type Settings = z.infer<typeof settingsSchema>;
type SettingName = keyof Settings;

const SECRET_SETTING_NAMES: SettingName[] = ['OWNER_ID_SECRET', 'SMTP_URL'];

function describeInvalidSetting(name: SettingName, value?: string): string {
  const requirement = `${name} must be ${settingsSchema.shape[name].description}`;
  if (value === undefined) {
    return `${requirement}, but is not set`;
  }
  return SECRET_SETTING_NAMES.includes(name)
    ? requirement
    : `${requirement}, received ${JSON.stringify(value)}`;
}

/** Reads only the settings in `names`. A blank variable counts as not set. */
export function readSettings<Name extends SettingName>(
  environment: Environment,
  names: readonly Name[],
): Pick<Settings, Name> {
  const errorMessages: string[] = [];
  const entries = names.map(name => {
    const value = environment[name]?.trim() || undefined;
    const result = settingsSchema.shape[name].safeParse(value);
    if (!result.success) {
      errorMessages.push(describeInvalidSetting(name, value));
    }
    return [name, result.data];
  });
  if (errorMessages.length > 0) {
    throw new OperatorError(errorMessages.join('\n'));
  }
  return Object.fromEntries(entries);
}

export function readServerSettings(environment: Environment): Settings {
  return readSettings(environment, settingsSchema.keyof().options);
}
