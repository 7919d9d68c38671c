import {fromByteArray, toByteArray} from 'base64-js';
import type {Dirs, FS} from 'react-native-blob-util';
import type {FileSystem} from '../services/dependencies';

export interface FileLibrary extends Pick<
  FS,
  | 'exists'
  | 'ls'
  | 'mkdir'
  | 'mv'
  | 'readFile'
  | 'slice'
  | 'unlink'
  | 'writeFile'
> {
  dirs: Pick<Dirs, 'CacheDir' | 'DocumentDir'>;
}

/** blob-util takes plain paths; the pickers and the resizer return percent-encoded URIs. */
function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function createFileSystem(
  fs: FileLibrary,
  randomUUID: () => string,
): FileSystem {
  const photoDirectory = `${fs.dirs.DocumentDir}/photos`;

  /** Android's `unlink` rejects when `path` does not exist. */
  async function removeFile(path: string): Promise<void> {
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  }

  /** The file is named by a UUID, so `sweepTemporaryFiles` removes it after a kill. */
  async function runWithTemporaryFile<Result>(
    operation: (path: string) => Promise<Result>,
  ): Promise<Result> {
    const path = `${fs.dirs.CacheDir}/${randomUUID()}.tmp`;
    try {
      return await operation(path);
    } finally {
      await removeFile(path);
    }
  }

  async function movePhoto(path: string, fileName: string): Promise<void> {
    const destination = `${photoDirectory}/${fileName}`;
    await fs.mkdir(photoDirectory).catch((error: {code?: string}) => {
      if (error.code !== 'EEXIST') {
        throw error;
      }
    });
    // iOS's `mv` rejects when `destination` exists.
    await removeFile(destination);
    await fs.mv(path, destination);
  }

  async function getPhotoUri(fileName: string): Promise<string | null> {
    const path = `${photoDirectory}/${fileName}`;
    return (await fs.exists(path)) ? `file://${encodeURI(path)}` : null;
  }

  return {
    // blob-util has no ranged read, so the head is copied to a file first.
    readTemporaryFile: (uri, byteCount) =>
      runWithTemporaryFile(async headPath => {
        await fs.slice(convertUriToPath(uri), headPath, 0, byteCount);
        return toByteArray(await fs.readFile(headPath, 'base64'));
      }),
    removeTemporaryFile: uri => removeFile(convertUriToPath(uri)),
    moveToPhotoDirectory: (uri, fileName) =>
      movePhoto(convertUriToPath(uri), fileName),
    // The rename keeps a partly written file out of the photo directory.
    writePhotoFile: (fileName, bytes) =>
      runWithTemporaryFile(async path => {
        await fs.writeFile(path, fromByteArray(bytes), 'base64');
        await movePhoto(path, fileName);
      }),
    listPhotoFiles: async () =>
      (await fs.exists(photoDirectory)) ? fs.ls(photoDirectory) : [],
    removePhotoFile: fileName => removeFile(`${photoDirectory}/${fileName}`),
    getPhotoUri,
    async appendPhotoFile(formData, fieldName, fileName) {
      const uri = await getPhotoUri(fileName);
      // The networking module would report a missing file as a network error.
      if (uri === null) {
        throw new Error(`photo file ${fileName} does not exist`);
      }
      // React Native's FormData takes a file reference where the DOM's takes a Blob.
      const fileReference = {uri, name: fileName, type: 'image/jpeg'};
      formData.append(fieldName, fileReference as unknown as Blob);
    },
  };
}
