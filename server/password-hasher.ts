import {hash, verify} from '@node-rs/argon2';

export interface PasswordHasher {
  hashPassword(password: string): Promise<string>;
  verifyPassword(passwordHash: string, password: string): Promise<boolean>;
}

/** The library's default algorithm is argon2id. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

/** Hashes on the thread pool, so a login does not block the event loop. */
export const argon2PasswordHasher: PasswordHasher = {
  hashPassword: password => hash(password, ARGON2_OPTIONS),
  verifyPassword: (passwordHash, password) => verify(passwordHash, password),
};
