import type {ImageResizer} from '../../services/dependencies';
import {readTemporaryBlob} from './file-system';

/** Re-encodes through a canvas, which applies the EXIF orientation and drops metadata. */
export const imageResizer: ImageResizer = {
  async resizeImage(uri, {maxDimensionPx, quality}) {
    const bitmap = await createImageBitmap(await readTemporaryBlob(uri));
    const scale = Math.min(
      1,
      maxDimensionPx / Math.max(bitmap.width, bitmap.height),
    );
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) {
      throw new Error(`Cannot allocate a ${width} × ${height} canvas`);
    }
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const blob = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: quality / 100,
    });
    return {uri: URL.createObjectURL(blob), width, height};
  },
};
