import {hash, verify} from '@node-rs/argon2';
import pLimit from 'p-limit';

export interface PasswordHasher {
  hashPassword(password: string): Promise<string>;
  verifyPassword(passwordHash: string, password: string): Promise<boolean>;
}

/** The library's default algorithm is argon2id. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

/** Half of the thread pool, so that file operations never queue behind logins. */
const limitConcurrency = pLimit(2);

/** Hashes on the thread pool, so a login does not block the event loop. */
export const argon2PasswordHasher: PasswordHasher = {
  hashPassword: password =>
    limitConcurrency(() => hash(password, ARGON2_OPTIONS)),
  verifyPassword: (passwordHash, password) =>
    limitConcurrency(() => verify(passwordHash, password)),
};
