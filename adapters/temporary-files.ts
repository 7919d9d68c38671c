import type {FileLibrary} from './file-system';

/**
 * The resizer, both pickers and `createFileSystem` start each name with a UUID,
 * which image-picker prefixes on Android. iOS hands a picked photo over in an
 * NSItemProvider directory.
 */
const TEMPORARY_NAME_PATTERN =
  /^(rn_image_picker_lib_temp_|\.com\.apple\.Foundation\.NSItemProvider|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})/i;

/**
 * Removes the temporary photos, with their GPS tags, that a killed process left
 * behind. Call it at launch, before anything creates one. Never rejects.
 */
export async function sweepTemporaryFiles(
  fs: FileLibrary,
  isAndroid: boolean,
): Promise<void> {
  const {CacheDir, DocumentDir} = fs.dirs;
  // blob-util has no constant for NSTemporaryDirectory(), a sibling of Documents.
  const directories = isAndroid
    ? [CacheDir]
    : [CacheDir, DocumentDir.replace(/Documents$/, 'tmp')];
  await Promise.allSettled(
    directories.map(async directory => {
      const names = await fs.ls(directory);
      await Promise.allSettled(
        names
          .filter(name => TEMPORARY_NAME_PATTERN.test(name))
          .map(name => fs.unlink(`${directory}/${name}`)),
      );
    }),
  );
}
