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
import type {DeviceControls, DeviceControlsStore} from '../device-controls';

/** Android stores a longer value, but its cursor window cannot read it back. */
const MAX_READABLE_VALUE_LENGTH = 2 * 1024 * 1024;
const TOKEN_KEY = 'token';

export function createKeyValueStorage(
  store: UseStore,
  controls: DeviceControlsStore,
): KeyValueStorage {
  function assertStorageMode(
    ...allowedModes: DeviceControls['storageMode'][]
  ): void {
    const {storageMode} = controls.getState();
    if (!allowedModes.includes(storageMode)) {
      throw new Error(`storageMode is "${storageMode}"`);
    }
  }

  return {
    async getAllKeys() {
      assertStorageMode('available', 'full');
      return keys<string>(store);
    },
    async getMany(requestedKeys) {
      assertStorageMode('available', 'full');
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
    async setMany(entries) {
      assertStorageMode('available');
      await setMany(Object.entries(entries), store);
    },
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
