import {findCoordinatesInText} from '../../models/coordinate-detector';
import {isCoordinateKey} from '../../models/request-validation';
import {parsePhotoMetadata} from '../../services/photo-metadata-service';

/** No measurement has 4 decimals; in degrees they resolve 11 m. */
const PRECISE_DEGREES_PATTERN = /^-?\d{1,3}\.\d{4,}$/;

/** Lists the dotted paths under `path` whose key, text, number or photo discloses a position. */
export async function findPlaintextCoordinates(
  value: unknown,
  path: string,
): Promise<string[]> {
  if (value instanceof Blob) {
    const {location} = await parsePhotoMetadata(
      new Uint8Array(await value.arrayBuffer()),
    );
    return location ? [path] : [];
  }
  if (typeof value !== 'object' || value === null) {
    const text = String(value);
    return PRECISE_DEGREES_PATTERN.test(text) || findCoordinatesInText(text)
      ? [path]
      : [];
  }
  const pathsByEntry = await Promise.all(
    Object.entries(value).map(([key, child]) =>
      isCoordinateKey(key)
        ? [`${path}.${key}`]
        : findPlaintextCoordinates(child, `${path}.${key}`),
    ),
  );
  return pathsByEntry.flat();
}
