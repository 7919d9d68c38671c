import {randomUUID} from 'node:crypto';
import type {Database} from 'better-sqlite3';
import type {FastifyBaseLogger} from 'fastify';
import {LruMap} from 'toad-cache';
import type {Settings} from './config';
import {lockDataDirectory} from './data-directory';
import {openAndMigrateDatabase} from './database/open-database';
import {WalTruncator} from './database/wal-truncator';
import {WriteQueue} from './database/write-queue';
import {WriterThread} from './database/writer-thread';
import {createKeyedHashFunction, type KeyedHashFunction} from './keyed-hash';
import {OperatorError} from './operator-error';
import type {PasswordHasher} from './password-hasher';
import {PhotoStore} from './photos/photo-store';
import {getOrInsertMetadata} from './repositories/metadata-repository';

const OWNER_ID_CACHE_CAPACITY = 1000;

interface ServerDependencies {
  settings: Settings;
  logger: FastifyBaseLogger;
  passwordHasher: PasswordHasher;
  getNowMs(): number;
}

/** The resources that services use. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  writeQueue: WriteQueue;
  walTruncator: WalTruncator;
  photoStore: PhotoStore;
  computeKeyedHash: KeyedHashFunction;
  /** Saves an HMAC per request. The key is a user id. */
  ownerIdCache: LruMap<Buffer>;
  /** Verified for an unknown address, so that its login costs the same work. */
  dummyPasswordHash: string;
  close(): Promise<void>;
}

/** The part of the context that the writer thread also has. */
export type WriteContext = Pick<
  ServerContext,
  'settings' | 'database' | 'writeQueue'
>;

/** Under another secret every user would lose access to their records. */
function assertSecretMatches(
  database: Database,
  computeKeyedHash: KeyedHashFunction,
): void {
  const checkValue = computeKeyedHash('secret-check', '').toString('hex');
  if (
    getOrInsertMetadata(database, 'secret_check', checkValue) !== checkValue
  ) {
    throw new OperatorError(
      'OWNER_ID_SECRET differs from the secret that this database was created with; no user could reach their records. Set the original value',
    );
  }
}

export async function openServerContext(
  dependencies: ServerDependencies,
): Promise<ServerContext> {
  const {settings, logger, passwordHasher} = dependencies;
  const computeKeyedHash = createKeyedHashFunction(settings.OWNER_ID_SECRET);
  const releaseLock = lockDataDirectory(settings.DATA_DIR);
  let database: Database | undefined;
  const writerThread = new WriterThread(settings, logger);
  const close = async (): Promise<void> => {
    await writerThread.stop();
    database?.close();
    releaseLock();
  };
  try {
    database = openAndMigrateDatabase(settings.DATA_DIR);
    assertSecretMatches(database, computeKeyedHash);
    const photoStore = new PhotoStore(settings.DATA_DIR);
    await photoStore.createRootDirectory();
    return {
      ...dependencies,
      database,
      writeQueue: new WriteQueue(database, writerThread),
      walTruncator: new WalTruncator(database, logger),
      photoStore,
      computeKeyedHash,
      ownerIdCache: new LruMap(OWNER_ID_CACHE_CAPACITY),
      dummyPasswordHash: await passwordHasher.hashPassword(randomUUID()),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
