import {AppError} from './app-error';
import type {ActiveRecord} from './device-record';
import {MAX_PHOTO_COUNT} from './limits';
import {findFieldsWithCoordinates} from './observation';
import type {ObservationPayload} from './observation-api';
import {pickSharedContent} from './record-fields';

/**
 * Builds the request body from an allowlist of keys. Throws an `AppError` for
 * content that must not, or cannot, be sent.
 */
export function buildObservationPayload(
  {id, content, updatedAt, fieldVersions}: ActiveRecord,
  locEncrypted: string,
): ObservationPayload {
  const fieldPaths = findFieldsWithCoordinates(content);
  if (fieldPaths.length > 0) {
    throw new AppError(
      'plaintext_coordinates',
      `observation ${id} has coordinates in ${fieldPaths.join(', ')}`,
    );
  }
  if (content.photos.length > MAX_PHOTO_COUNT) {
    throw new AppError(
      'too_many_photos',
      `observation ${id} has ${content.photos.length} photos; the maximum is ${MAX_PHOTO_COUNT}`,
    );
  }
  return {
    id,
    ...pickSharedContent(content),
    // A fractional accuracy computed from a map's resolution encodes the latitude.
    locAccuracyM:
      content.locAccuracyM === null ? null : Math.round(content.locAccuracyM),
    locEncrypted,
    regionCode: content.regionCode,
    updatedAt,
    ...(Object.keys(fieldVersions).length > 0 && {fieldVersions}),
  };
}
