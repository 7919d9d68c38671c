import {randomBytes} from 'node:crypto';
import {
  mkdir,
  opendir,
  readdir,
  readFile,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import {getPhotoDirectory, getPhotoPath} from '../data-directory';
import {syncDirectory} from '../sync-directory';

const SHARD_NAME_PATTERN = /^[0-9a-f]{2}$/;
const FILE_NAME_PATTERN = /^([0-9a-f]{32})\.jpg$/;

/** The photo files of a data directory. */
export class PhotoStore {
  /** Files that are written, or being written, and have no row yet. */
  private readonly uncommittedKeys = new Set<string>();
  private readonly durableDirectories = new Set<string>();

  constructor(private readonly dataDirectory: string) {}

  createRootDirectory(): Promise<void> {
    return this.createDirectory(getPhotoDirectory(this.dataDirectory));
  }

  /**
   * Writes `content` durably under a random key, then calls `commitRow`, which
   * resolves with the key that the row holds. The file is removed unless that
   * is its own key.
   */
  async storePhoto(
    content: Buffer,
    commitRow: (remoteKey: string) => Promise<string>,
  ): Promise<string> {
    const remoteKey = randomBytes(16).toString('hex');
    const filePath = getPhotoPath(this.dataDirectory, remoteKey);
    let committedKey: string | undefined;
    this.uncommittedKeys.add(remoteKey);
    try {
      await this.createDirectory(path.dirname(filePath));
      await writeFile(filePath, content, {
        flag: 'wx',
        mode: 0o600,
        flush: true,
      });
      await syncDirectory(path.dirname(filePath));
      committedKey = await commitRow(remoteKey);
      return committedKey;
    } finally {
      this.uncommittedKeys.delete(remoteKey);
      if (committedKey !== remoteKey) {
        await this.removePhoto(remoteKey);
      }
    }
  }

  readPhoto(remoteKey: string): Promise<Buffer> {
    return readFile(getPhotoPath(this.dataDirectory, remoteKey));
  }

  removePhoto(remoteKey: string): Promise<void> {
    return rm(getPhotoPath(this.dataDirectory, remoteKey), {force: true});
  }

  /** Yields the key of every file, except those of uploads in progress. */
  async *listRemoteKeys(): AsyncGenerator<string> {
    const rootDirectory = getPhotoDirectory(this.dataDirectory);
    const entryNames = await readdir(rootDirectory);
    for (const shardName of entryNames.filter(name =>
      SHARD_NAME_PATTERN.test(name),
    )) {
      for await (const file of await opendir(
        path.join(rootDirectory, shardName),
      )) {
        const remoteKey = FILE_NAME_PATTERN.exec(file.name)?.[1];
        if (remoteKey && !this.uncommittedKeys.has(remoteKey)) {
          yield remoteKey;
        }
      }
    }
  }

  private async createDirectory(directory: string): Promise<void> {
    if (!this.durableDirectories.has(directory)) {
      await mkdir(directory, {recursive: true, mode: 0o700});
      await syncDirectory(path.dirname(directory));
      this.durableDirectories.add(directory);
    }
  }
}
