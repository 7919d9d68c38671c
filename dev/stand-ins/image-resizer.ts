import type {ImageResizer} from '../../services/dependencies';
import {readTemporaryBlob} from './file-system';

/** Encodes only the pixels of `image`, at the given size. `quality` is from 0 to 100. */
export function encodeJpeg(
  image: ImageBitmap | HTMLImageElement,
  {width, height}: {width: number; height: number} = image,
  quality = 85,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(`Cannot allocate a ${width} × ${height} canvas`);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({type: 'image/jpeg', quality: quality / 100});
}

export const imageResizer: ImageResizer = {
  async resizeImage(uri, {maxDimensionPx, quality}) {
    // Decoding applies the EXIF orientation.
    const bitmap = await createImageBitmap(await readTemporaryBlob(uri));
    const scale = Math.min(
      1,
      maxDimensionPx / Math.max(bitmap.width, bitmap.height),
    );
    const size = {
      width: Math.max(1, Math.round(bitmap.width * scale)),
      height: Math.max(1, Math.round(bitmap.height * scale)),
    };
    const jpeg = await encodeJpeg(bitmap, size, quality);
    bitmap.close();
    return {uri: URL.createObjectURL(jpeg), ...size};
  },
};
