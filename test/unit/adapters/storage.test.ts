import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {SetOptions} from 'react-native-keychain';
import {createKeyValueStorage} from '../../../adapters/key-value-storage';
import {
  createTokenStorage,
  type KeychainLibrary,
} from '../../../adapters/token-storage';

describe('key-value storage', () => {
  function createStorage() {
    const values = new Map<string, string>();
    const transactions: string[][] = [];
    function bindVariables(keys: string[]) {
      if (keys.length > 999) {
        throw new Error('too many SQL variables');
      }
      return keys;
    }
    const library: AsyncStorage = {
      getAllKeys: async () => [...values.keys()],
      getMany: async keys =>
        Object.fromEntries(
          bindVariables(keys).map(key => [key, values.get(key) ?? null]),
        ),
      async setMany(entries) {
        transactions.push(bindVariables(Object.keys(entries)));
        Object.entries(entries).forEach(entry => values.set(...entry));
      },
      removeMany: async keys =>
        bindVariables(keys).forEach(key => values.delete(key)),
      getItem: jest.fn(),
      setItem: jest.fn(),
      removeItem: jest.fn(),
      clear: jest.fn(),
    };
    const createLibrary = jest.fn(() => library);
    const storage = createKeyValueStorage(createLibrary);
    return {storage, transactions, createLibrary};
  }

  test('opens the database in which released versions store records', () => {
    expect(createStorage().createLibrary).toHaveBeenCalledWith('honulog');
  });

  test('writes related entries in one transaction', async () => {
    const {storage, transactions} = createStorage();
    await storage.setMany({record: '1', cursor: '2'});
    expect(transactions).toEqual([['record', 'cursor']]);
    expect(await storage.getMany(['record', 'missing'])).toEqual({
      record: '1',
      missing: null,
    });
  });

  test('handles more keys than SQLite can bind, in order', async () => {
    const {storage, transactions} = createStorage();
    const keys = Array.from({length: 2500}, (_, index) => `record/${index}`);
    const entries = Object.fromEntries(keys.map(key => [key, key]));
    await storage.setMany(entries);
    expect(transactions.flat()).toEqual(keys);
    expect(await storage.getMany(keys)).toEqual(entries);
    await storage.removeMany(keys);
    expect(await storage.getAllKeys()).toEqual([]);
  });
});

describe('token storage', () => {
  function createKeychain() {
    const items = new Map<string, {password: string; options?: SetOptions}>();
    const enums = {
      ACCESSIBLE: {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
          'AccessibleAfterFirstUnlockThisDeviceOnly',
      },
      STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
    } as Pick<KeychainLibrary, 'ACCESSIBLE' | 'STORAGE_TYPE'>;
    const storage = enums.STORAGE_TYPE.AES_GCM_NO_AUTH;
    const keychain: KeychainLibrary = {
      ...enums,
      async setGenericPassword(_username, password, options) {
        const service = options?.service ?? '';
        items.set(service, {password, options});
        return {service, storage};
      },
      async getGenericPassword({service = ''} = {}) {
        const item = items.get(service);
        return item
          ? {service, storage, username: '', password: item.password}
          : false;
      },
      resetGenericPassword: async ({service = ''} = {}) =>
        items.delete(service),
    };
    return {keychain, items, tokenStorage: createTokenStorage(keychain)};
  }

  test('stores and clears a token that cannot move to another phone', async () => {
    const {tokenStorage, items} = createKeychain();
    await tokenStorage.setToken('secret');
    expect(await tokenStorage.getToken()).toBe('secret');
    expect([...items.values()][0]?.options).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
    await tokenStorage.clearToken();
    expect(await tokenStorage.getToken()).toBeNull();
  });

  test('a failed read rejects and deletes nothing', async () => {
    const {tokenStorage, keychain} = createKeychain();
    await tokenStorage.setToken('secret');
    jest
      .spyOn(keychain, 'getGenericPassword')
      .mockRejectedValueOnce(new Error('locked'));
    await expect(tokenStorage.getToken()).rejects.toThrow('locked');
    expect(await tokenStorage.getToken()).toBe('secret');
  });

  test('a write that resolves to false rejects', async () => {
    const {tokenStorage, keychain} = createKeychain();
    jest.spyOn(keychain, 'setGenericPassword').mockResolvedValueOnce(false);
    await expect(tokenStorage.setToken('secret')).rejects.toThrow('failed');
  });
});
