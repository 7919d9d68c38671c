import type {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../services/dependencies';

/** Names the database file, so changing it hides every stored record. */
const DATABASE_NAME = 'honulog';
/** The library binds one variable per key, and SQLite before Android 12 allows 999. */
const MAX_KEYS_PER_QUERY = 999;

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  const batches = [];
  for (let start = 0; start < items.length; start += MAX_KEYS_PER_QUERY) {
    batches.push(items.slice(start, start + MAX_KEYS_PER_QUERY));
  }
  return batches;
}

export function createKeyValueStorage(
  createStorage: typeof createAsyncStorage,
): KeyValueStorage {
  const storage = createStorage(DATABASE_NAME);
  return {
    getAllKeys: () => storage.getAllKeys(),
    async getMany(keys) {
      const results = await Promise.all(
        splitIntoBatches(keys).map(batch => storage.getMany(batch)),
      );
      return Object.assign({}, ...results);
    },
    async setMany(entries) {
      for (const batch of splitIntoBatches(Object.entries(entries))) {
        await storage.setMany(Object.fromEntries(batch));
      }
    },
    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await storage.removeMany(batch);
      }
    },
  };
}
