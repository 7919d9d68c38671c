import pLimit from 'p-limit';
import sharp from 'sharp';
import {ApiError} from '../../models/api-errors';
import {MAX_PHOTO_DIMENSION_PX} from '../../models/limits';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const START_OF_SCAN_MARKER = Buffer.from([0xff, 0xda]);

/**
 * Encoders write about 10 scans. Each costs a pass over the image but can take
 * only 30 bytes, so a file of valid size could occupy a thread for minutes.
 */
const MAX_SCAN_COUNT = 500;

/** Optimised Huffman tables would double the encoding time for a small gain. */
export const JPEG_OPTIONS = {quality: 85, optimiseCoding: false};

/** The thread pool's size: file operations would wait behind any further encoding. */
const limitConcurrency = pLimit(4);

// No input is decoded twice, so the operation cache would only retain memory.
sharp.cache(false);

function rejectInvalidPhoto(): never {
  throw new ApiError('invalid_photo', 'file must be a complete JPEG image');
}

/** An upper bound: the marker's bytes can also occur in metadata. */
function assertScanCountWithinLimit(input: Buffer): void {
  let offset = 0;
  for (let scanCount = 0; scanCount <= MAX_SCAN_COUNT; scanCount++) {
    offset = input.indexOf(START_OF_SCAN_MARKER, offset + 1);
    if (offset === -1) {
      return;
    }
  }
  throw new ApiError(
    'invalid_photo',
    `file exceeds the limit of ${MAX_SCAN_COUNT} JPEG scans`,
  );
}

/**
 * Decodes a JPEG and encodes its pixels again, upright. No metadata segment,
 * thumbnail or trailing byte of the input reaches the output.
 */
export async function sanitizePhoto(input: Buffer): Promise<Buffer> {
  // libvips picks a decoder by signature: this keeps its other decoders unused.
  if (!input.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    rejectInvalidPhoto();
  }
  assertScanCountWithinLimit(input);
  const image = sharp(input, {
    autoOrient: true,
    // Some cameras write files that decode correctly with a warning.
    failOn: 'error',
    // metadata() reads only the header, and the check below is stricter.
    limitInputPixels: false,
  });
  const {width, height} = await image.metadata().catch(rejectInvalidPhoto);
  if (Math.max(width, height) > MAX_PHOTO_DIMENSION_PX) {
    throw new ApiError(
      'photo_too_large',
      `file exceeds the limit of ${MAX_PHOTO_DIMENSION_PX} pixels per side`,
    );
  }
  return limitConcurrency(() => image.jpeg(JPEG_OPTIONS).toBuffer()).catch(
    rejectInvalidPhoto,
  );
}
