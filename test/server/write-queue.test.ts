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

describe('with a delegate', () => {
  const commitTasks = count =>
    Array.from({length: count}, (_, index) =>
      writeQueue.commit(() => insertValue(`task ${index}`) && 'local', {index}),
    );

  test('holds other writes until the delegate commits, and repeats only its failed task', async () => {
    let resolveResults;
    writeQueue = new WriteQueue(database, {
      commitTasks: () => new Promise(resolve => (resolveResults = resolve)),
    });
    const writes = commitTasks(8);
    const otherWrite = writeQueue.commit(() => insertValue('other'));
    for (let index = 0; index < 5; index++) {
      await new Promise(setImmediate);
    }
    expect(listValues()).toEqual([]);

    const delegateResults = Array(7).fill('delegated');
    resolveResults([undefined, ...delegateResults]);

    expect(await Promise.all(writes)).toEqual(['local', ...delegateResults]);
    await otherWrite;
    expect(listValues()).toEqual(['other', 'task 0']);
  });

  test('commits every task itself while the delegate is unavailable', async () => {
    writeQueue = new WriteQueue(database, {commitTasks: () => undefined});

    await Promise.all(commitTasks(10));

    expect(listValues()).toHaveLength(10);
  });
});
