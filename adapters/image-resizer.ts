import type Resizer from '@bam.tech/react-native-image-resizer';
import type {ImageResizer} from '../services/dependencies';
import {createTaskQueue} from '../services/task-queue';

/** The library applies the EXIF orientation by itself. */
const ROTATION_DEGREES = 0;
/** Selects the cache directory. */
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export function createImageResizer(resizer: typeof Resizer): ImageResizer {
  // A decoded photo takes up to 200 MB, so the calls run one at a time.
  const enqueueTask = createTaskQueue();
  return {
    async resizeImage(sourceUri, {maxDimensionPx, quality}) {
      const {uri, width, height} = await enqueueTask(() =>
        resizer.createResizedImage(
          sourceUri,
          maxDimensionPx,
          maxDimensionPx,
          'JPEG',
          quality,
          ROTATION_DEGREES,
          OUTPUT_DIRECTORY,
          KEEP_METADATA,
          {mode: 'contain', onlyScaleDown: true},
        ),
      );
      return {uri, width, height};
    },
  };
}
