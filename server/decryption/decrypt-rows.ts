import type {KeyObject} from 'node:crypto';
import {availableParallelism} from 'node:os';
import {Readable} from 'node:stream';
import {Piscina} from 'piscina';
import {
  type Coordinates,
  locationCiphertextSchema,
  type LocationPlaintext,
  locationPlaintextSchema,
} from '../../models/location';

export interface EncryptedRow {
  rowNumber: number;
  id: string;
  locEncrypted: string;
}

/** Has either `position` or `warning`. */
export interface DecryptedRow<Row> {
  row: Row;
  position?: Coordinates;
  warning?: string;
}

/** Batches in flight per thread, so that one slow batch leaves no thread idle. */
const BATCHES_PER_THREAD = 4;

function parsePlaintext(plaintext: string): LocationPlaintext | undefined {
  try {
    return locationPlaintextSchema.parse(JSON.parse(plaintext));
  } catch {
    // The error is discarded because its message can quote the position.
    return undefined;
  }
}

function verifyPlaintext<Row extends EncryptedRow>(
  row: Row,
  plaintext: string | null,
): DecryptedRow<Row> {
  const rejectRow = (cause: string): DecryptedRow<Row> => ({
    row,
    warning: `Row ${row.rowNumber} (id ${JSON.stringify(row.id)}) has no position: locEncrypted ${cause}`,
  });
  if (plaintext === null) {
    return rejectRow(
      locationCiphertextSchema.safeParse(row.locEncrypted).success
        ? 'was encrypted for another key, or is damaged'
        : 'is not 512 base64 characters',
    );
  }
  const location = parsePlaintext(plaintext);
  if (!location) {
    return rejectRow('does not contain a valid version 1 location');
  }
  const {id, latitude, longitude} = location;
  return id.toLowerCase() === row.id.toLowerCase()
    ? {row, position: {latitude, longitude}}
    : rejectRow('belongs to another observation');
}

/** Decrypts on every core, in bounded memory, and yields the batches in input order. */
export async function* decryptRows<Row extends EncryptedRow>(
  rowBatches: AsyncIterable<Row[]>,
  privateKeys: KeyObject[],
): AsyncGenerator<DecryptedRow<Row>[]> {
  const threadCount = availableParallelism();
  const pool = new Piscina<string[], (string | null)[]>({
    filename: require.resolve('./decryption-worker'),
    name: 'decryptCiphertexts',
    execArgv: ['--require', require.resolve('tsx/cjs')],
    workerData: privateKeys.map(key =>
      key.export({type: 'pkcs8', format: 'pem'}),
    ),
    minThreads: 1,
    maxThreads: threadCount,
    idleTimeout: Infinity,
    concurrentTasksPerWorker: 2,
  });
  try {
    yield* Readable.from(rowBatches).map(
      async (rows: Row[]) => {
        const plaintexts = await pool.run(rows.map(row => row.locEncrypted));
        return rows.map((row, index) =>
          verifyPlaintext(row, plaintexts[index] ?? null),
        );
      },
      {concurrency: threadCount * BATCHES_PER_THREAD},
    );
  } finally {
    await pool.destroy();
  }
}
