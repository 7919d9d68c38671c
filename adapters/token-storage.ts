import type * as Keychain from 'react-native-keychain';
import type {TokenStorage} from '../services/dependencies';

export type KeychainLibrary = Pick<
  typeof Keychain,
  | 'getGenericPassword'
  | 'setGenericPassword'
  | 'resetGenericPassword'
  | 'ACCESSIBLE'
  | 'STORAGE_TYPE'
>;

const SERVICE_NAME = 'org.honulog.app.session';
const ACCOUNT_NAME = 'bearer-token';

export function createTokenStorage(keychain: KeychainLibrary): TokenStorage {
  return {
    async getToken() {
      const credentials = await keychain.getGenericPassword({
        service: SERVICE_NAME,
      });
      return credentials ? credentials.password : null;
    },
    async setToken(token) {
      const result = await keychain.setGenericPassword(ACCOUNT_NAME, token, {
        service: SERVICE_NAME,
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword failed for ${SERVICE_NAME}`);
      }
    },
    async clearToken() {
      await keychain.resetGenericPassword({service: SERVICE_NAME});
    },
  };
}
