import type {
  FileSystem,
  KeyValueStorage,
  TokenStorage,
} from '../../services/dependencies';

export interface FakeKeyValueStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** While true, `setMany` rejects and writes nothing. */
  isFull: boolean;
}

export function createFakeKeyValueStorage(
  initialEntries: Record<string, string> = {},
): FakeKeyValueStorage {
  const entries = new Map(Object.entries(initialEntries));
  const storage: FakeKeyValueStorage = {
    entries,
    isFull: false,
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    async setMany(newEntries) {
      if (storage.isFull) {
        throw new Error('SQLITE_FULL: database or disk is full');
      }
      for (const [key, value] of Object.entries(newEntries)) {
        entries.set(key, value);
      }
    },
    async removeMany(keys) {
      keys.forEach(key => entries.delete(key));
    },
  };
  return storage;
}

export interface FakeTokenStorage extends TokenStorage {
  token: string | null;
  /** While true, every call rejects, as before a phone's first unlock. */
  isLocked: boolean;
}

export function createFakeTokenStorage(): FakeTokenStorage {
  function assertUnlocked() {
    if (storage.isLocked) {
      throw new Error('keystore is locked');
    }
  }
  const storage: FakeTokenStorage = {
    token: null,
    isLocked: false,
    async getToken() {
      assertUnlocked();
      return storage.token;
    },
    async setToken(token) {
      assertUnlocked();
      storage.token = token;
    },
    async clearToken() {
      assertUnlocked();
      storage.token = null;
    },
  };
  return storage;
}

export interface FakeFileSystem extends FileSystem {
  /** File contents by file name. */
  photoFiles: Map<string, Uint8Array>;
  /** File contents by URI. */
  temporaryFiles: Map<string, Uint8Array>;
  /** Changes with an app update on iOS. */
  photoDirectoryUri: string;
  /** Returns the URI of the new file. */
  writeTemporaryFile(bytes: Uint8Array): string;
  /** Reads a temporary or a photo file; throws if `uri` names neither. */
  readFile(uri: string): Uint8Array;
}

export function createFakeFileSystem(): FakeFileSystem {
  const photoFiles = new Map<string, Uint8Array>();
  const temporaryFiles = new Map<string, Uint8Array>();
  let temporaryFileCount = 0;

  const fileSystem: FakeFileSystem = {
    photoFiles,
    temporaryFiles,
    photoDirectoryUri: 'file:///documents/photos/',
    writeTemporaryFile(bytes) {
      const uri = `file:///cache/${++temporaryFileCount}.jpg`;
      temporaryFiles.set(uri, bytes);
      return uri;
    },
    readFile(uri) {
      const bytes =
        temporaryFiles.get(uri) ??
        photoFiles.get(uri.replace(fileSystem.photoDirectoryUri, ''));
      if (!bytes) {
        throw new Error(`ENOENT: ${uri}`);
      }
      return bytes;
    },
    readTemporaryFile: async (uri, byteCount) =>
      Uint8Array.from(fileSystem.readFile(uri).subarray(0, byteCount)),
    async removeTemporaryFile(uri) {
      temporaryFiles.delete(uri);
    },
    async moveToPhotoDirectory(uri, fileName) {
      photoFiles.set(fileName, fileSystem.readFile(uri));
      temporaryFiles.delete(uri);
    },
    async writePhotoFile(fileName, bytes) {
      photoFiles.set(fileName, bytes);
    },
    listPhotoFiles: async () => [...photoFiles.keys()],
    async removePhotoFile(fileName) {
      photoFiles.delete(fileName);
    },
    getPhotoUri: async fileName =>
      photoFiles.has(fileName) ? fileSystem.photoDirectoryUri + fileName : null,
    async appendPhotoFile(formData, fieldName, fileName) {
      const bytes = fileSystem.readFile(
        fileSystem.photoDirectoryUri + fileName,
      );
      const blob = new Blob([Uint8Array.from(bytes)], {type: 'image/jpeg'});
      formData.append(fieldName, blob, fileName);
    },
  };
  return fileSystem;
}
