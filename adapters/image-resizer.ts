import type Resizer from '@bam.tech/react-native-image-resizer';
import type {ImageResizer} from '../services/dependencies';

/** The library applies the EXIF orientation by itself. */
const ROTATION_DEGREES = 0;
/** Selects the cache directory. */
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export function createImageResizer(resizer: typeof Resizer): ImageResizer {
  // A decoded photo takes up to 200 MB, so the calls run one at a time.
  let previousResult: Promise<unknown> = Promise.resolve();
  return {
    async resizeImage(sourceUri, {maxDimensionPx, quality}) {
      const result = previousResult.then(() =>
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
      previousResult = Promise.allSettled([result]);
      const {uri, width, height} = await result;
      return {uri, width, height};
    },
  };
}
