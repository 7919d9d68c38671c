import {
  del,
  delMany,
  get,
  getMany,
  keys,
  set,
  setMany,
  type UseStore,
} from 'idb-keyval';
import type {KeyValueStorage, TokenStorage} from '../../services/dependencies';

/** Android stores a longer value, but its cursor window cannot read it back. */
const MAX_READABLE_VALUE_LENGTH = 2 * 1024 * 1024;
const TOKEN_KEY = 'token';

export function createKeyValueStorage(store: UseStore): KeyValueStorage {
  return {
    getAllKeys: () => keys<string>(store),
    async getMany(requestedKeys) {
      const values = await getMany<string | undefined>(requestedKeys, store);
      return Object.fromEntries(
        requestedKeys.map((key, index) => {
          const value = values[index] ?? null;
          if (value !== null && value.length > MAX_READABLE_VALUE_LENGTH) {
            throw new Error(
              `The value of key "${key}" exceeds ${MAX_READABLE_VALUE_LENGTH} characters`,
            );
          }
          return [key, value];
        }),
      );
    },
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: removedKeys => delMany(removedKeys, store),
  };
}

export function createTokenStorage(store: UseStore): TokenStorage {
  return {
    getToken: async () => (await get<string>(TOKEN_KEY, store)) ?? null,
    setToken: token => set(TOKEN_KEY, token, store),
    clearToken: () => del(TOKEN_KEY, store),
  };
}
