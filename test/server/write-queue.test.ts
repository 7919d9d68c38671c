import Sqlite from 'better-sqlite3';
import {WriteQueue} from '../../server/database/write-queue';

let database;
let executedStatements;
let writeQueue;

const insertValue = value =>
  database.prepare('INSERT INTO items VALUES (?)').run(value);
const listValues = () =>
  database.prepare('SELECT value FROM items').pluck().all();

async function commitOperations(...operations) {
  const results = await Promise.allSettled(
    operations.map(operation => writeQueue.commit(operation)),
  );
  return results.map(result => result.status);
}

beforeEach(() => {
  executedStatements = [];
  database = new Sqlite(':memory:', {
    verbose: sql => executedStatements.push(sql),
  });
  database.exec('CREATE TABLE items (value TEXT)');
  writeQueue = new WriteQueue(database);
});

afterEach(() => database.close());

test('commits concurrent writes once, and rolls back only the one that throws', async () => {
  const statuses = await commitOperations(
    () => insertValue('first'),
    () => {
      insertValue('second');
      throw new Error('Refused');
    },
    () => insertValue('third'),
  );

  expect(statuses).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(listValues()).toEqual(['first', 'third']);
  expect(executedStatements.filter(sql => sql === 'COMMIT')).toHaveLength(1);
});

test('rejects the whole batch that SQLITE_FULL rolls back, and recovers when space returns', async () => {
  database.pragma('max_page_count = 3');
  const statuses = await commitOperations(
    () => insertValue('first'),
    () => insertValue('x'.repeat(20_000)),
    () => insertValue('third'),
  );
  expect(statuses).toEqual(['rejected', 'rejected', 'rejected']);
  expect(listValues()).toEqual([]);

  database.pragma('max_page_count = 100');
  expect(await commitOperations(() => insertValue('x'.repeat(20_000)))).toEqual(
    ['fulfilled'],
  );
});
