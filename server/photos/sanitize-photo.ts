import sharp from 'sharp';
import {ApiError} from '../../models/api-errors';
import {MAX_PHOTO_DIMENSION_PX} from '../../models/limits';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_QUALITY = 85;

// No input is decoded twice, so the operation cache would only retain memory.
sharp.cache(false);

function rejectInvalidPhoto(): never {
  throw new ApiError('invalid_photo', 'file must be a complete JPEG image');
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
  // metadata() reads only the header; the check below is the pixel limit.
  const image = sharp(input, {autoOrient: true, limitInputPixels: false});
  const {width, height} = await image.metadata().catch(rejectInvalidPhoto);
  if (Math.max(width, height) > MAX_PHOTO_DIMENSION_PX) {
    throw new ApiError(
      'photo_too_large',
      `file exceeds the limit of ${MAX_PHOTO_DIMENSION_PX} pixels per side`,
    );
  }
  return image
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer()
    .catch(rejectInvalidPhoto);
}
