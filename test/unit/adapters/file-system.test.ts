import {randomUUID} from 'node:crypto';
import {posix} from 'node:path';
import {
  createFileSystem,
  type FileLibrary,
} from '../../../adapters/file-system';
import {sweepTemporaryFiles} from '../../../adapters/temporary-files';

const CONTAINER = '/Users/Teva Tama/app';
const CACHE_URI = 'file:///Users/Teva%20Tama/app/Caches';

function createError(code: string) {
  return Object.assign(new Error(code), {code});
}

function createFakeDevice(isAndroid: boolean) {
  const dirs = {
    CacheDir: `${CONTAINER}/Caches`,
    DocumentDir: `${CONTAINER}/Documents`,
  };
  const directories = new Set([...Object.values(dirs), `${CONTAINER}/tmp`]);
  const files = new Map<string, Buffer>();
  function readBytes(path: string) {
    const bytes = files.get(path);
    if (!bytes) {
      throw createError('ENOENT');
    }
    return bytes;
  }
  const fs: FileLibrary = {
    dirs,
    exists: async path => files.has(path) || directories.has(path),
    async ls(directory) {
      if (!directories.has(directory)) {
        throw createError('ENOENT');
      }
      return [...files.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .flatMap(path => posix.relative(directory, path).split('/', 1));
    },
    async mkdir(path) {
      if (directories.has(path)) {
        throw createError('EEXIST');
      }
      directories.add(path);
    },
    async mv(source, destination) {
      const isBlocked = !isAndroid && files.has(destination);
      if (isBlocked || !directories.has(posix.dirname(destination))) {
        throw createError('EUNSPECIFIED');
      }
      files.set(destination, readBytes(source));
      return files.delete(source);
    },
    readFile: async path => readBytes(path).toString('base64'),
    async slice(source, destination, start, end) {
      files.set(destination, readBytes(source).subarray(start, end));
      return destination;
    },
    async unlink(target) {
      const paths = [...files.keys()].filter(path =>
        `${path}/`.startsWith(`${target}/`),
      );
      if (isAndroid && paths.length === 0) {
        throw createError('EUNSPECIFIED');
      }
      paths.forEach(path => files.delete(path));
    },
    async writeFile(path, data) {
      files.set(path, Buffer.from(data as string, 'base64'));
    },
  };
  return {fs, files, fileSystem: createFileSystem(fs, randomUUID)};
}

describe.each([
  ['Android', true],
  ['iOS', false],
])('on %s', (_platform, isAndroid) => {
  test('reads the head of a file and leaves no copy', async () => {
    const {files, fileSystem} = createFakeDevice(isAndroid);
    files.set(`${CONTAINER}/Caches/a.jpg`, Buffer.from([1, 2, 3]));
    const uri = `${CACHE_URI}/a.jpg`;
    expect([...(await fileSystem.readTemporaryFile(uri, 2))]).toEqual([1, 2]);
    expect(await fileSystem.readTemporaryFile(uri, 9)).toHaveLength(3);
    await fileSystem.removeTemporaryFile(uri);
    await fileSystem.removeTemporaryFile(uri);
    expect(files.size).toBe(0);
  });

  test('leaves no copy of the head when reading it fails', async () => {
    const {fs, files, fileSystem} = createFakeDevice(isAndroid);
    files.set(`${CONTAINER}/Caches/a.jpg`, Buffer.from([1]));
    jest.spyOn(fs, 'readFile').mockRejectedValue(createError('EIO'));
    await expect(
      fileSystem.readTemporaryFile(`${CACHE_URI}/a.jpg`, 1),
    ).rejects.toThrow('EIO');
    expect(files.size).toBe(1);
  });

  test('moves, replaces, lists and removes photos', async () => {
    const {files, fileSystem} = createFakeDevice(isAndroid);
    expect(await fileSystem.listPhotoFiles()).toEqual([]);
    files.set(`${CONTAINER}/Caches/a.jpg`, Buffer.from([1]));
    await fileSystem.moveToPhotoDirectory(`${CACHE_URI}/a.jpg`, 'p.jpg');
    await fileSystem.writePhotoFile('p.jpg', Uint8Array.of(7));
    expect([...files]).toEqual([
      [`${CONTAINER}/Documents/photos/p.jpg`, Buffer.from([7])],
    ]);
    expect(await fileSystem.listPhotoFiles()).toEqual(['p.jpg']);
    await fileSystem.removePhotoFile('p.jpg');
    await fileSystem.removePhotoFile('p.jpg');
    expect(await fileSystem.getPhotoUri('p.jpg')).toBeNull();
  });

  test('a write to a full disk leaves no partial photo', async () => {
    const {fs, files, fileSystem} = createFakeDevice(isAndroid);
    jest.spyOn(fs, 'writeFile').mockImplementation(async path => {
      files.set(path, Buffer.from([1]));
      throw createError('ENOSPC');
    });
    await expect(
      fileSystem.writePhotoFile('p.jpg', Uint8Array.of(1, 2)),
    ).rejects.toThrow('ENOSPC');
    expect(files.size).toBe(0);
  });

  test('appends an existing photo by URI, and rejects a missing one', async () => {
    const {fileSystem} = createFakeDevice(isAndroid);
    const formData = new FormData();
    const append = jest.spyOn(formData, 'append');
    await fileSystem.writePhotoFile('p.jpg', Uint8Array.of(1));
    await fileSystem.appendPhotoFile(formData, 'file', 'p.jpg');
    expect(append).toHaveBeenCalledWith('file', {
      uri: 'file:///Users/Teva%20Tama/app/Documents/photos/p.jpg',
      name: 'p.jpg',
      type: 'image/jpeg',
    });
    await expect(
      fileSystem.appendPhotoFile(formData, 'file', 'missing.jpg'),
    ).rejects.toThrow('missing.jpg');
  });

  test('the sweep removes every temporary photo and nothing else', async () => {
    const {fs, files} = createFakeDevice(isAndroid);
    const uuid = randomUUID();
    const temporaryPaths = isAndroid
      ? [
          `Caches/rn_image_picker_lib_temp_${uuid}.jpg`,
          `Caches/${uuid}/photo`,
          `Caches/${uuid}.JPEG`,
        ]
      : [
          `tmp/${uuid.toUpperCase()}.jpg`,
          'tmp/.com.apple.Foundation.NSItemProvider.a1B2c3/IMG_0001.jpeg',
          `Caches/${uuid.toUpperCase()}.jpg`,
        ];
    const otherPaths = [`Documents/photos/${uuid}.jpg`, 'Caches/tiles/3/1/4'];
    for (const path of [
      ...temporaryPaths,
      `Caches/${uuid}.tmp`,
      ...otherPaths,
    ]) {
      files.set(`${CONTAINER}/${path}`, Buffer.from([1]));
    }
    await sweepTemporaryFiles(fs, isAndroid);
    expect([...files.keys()]).toEqual(
      otherPaths.map(path => `${CONTAINER}/${path}`),
    );
  });
});
