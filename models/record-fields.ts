import isEqual from 'fast-deep-equal';
import type {RecordContent} from './device-record';
import {
  type COMMON_FIELD_PATHS,
  type FieldVersions,
  MAX_FIELD_VERSION_COUNT,
} from './field-versions';
import {
  type DetailValue,
  type FieldDescriptor,
  getDetailValue,
  getFields,
  type ObservationType,
  type TypedDetails,
} from './fields';
import type {ObservationContent, PhotoReference} from './observation';

type SharedContent = ObservationContent & {photos: PhotoReference[]};

const PHOTO_PATH_PREFIX = 'photos.';

function getDetailPath(field: FieldDescriptor): string {
  return `details.${field.name}`;
}

function getPhotoPath(photo: PhotoReference): string {
  return PHOTO_PATH_PREFIX + photo.id;
}

function buildTypedDetails(
  type: ObservationType,
  getValue: (field: FieldDescriptor) => DetailValue,
): TypedDetails {
  const details = Object.fromEntries(
    getFields(type).map(field => [field.name, getValue(field)]),
  );
  // The keys are those of FIELDS_BY_TYPE[type], from which TypedDetails derives.
  return {type, details} as TypedDetails;
}

/** Copies the values that the server may hold as plaintext, and no other key at any depth. */
export function pickSharedContent(source: SharedContent): SharedContent {
  return {
    ...buildTypedDetails(source.type, field =>
      getDetailValue(source.details, field),
    ),
    speciesCode: source.speciesCode,
    observedAt: source.observedAt,
    dateSource: source.dateSource,
    locAccuracyM: source.locAccuracyM,
    notes: source.notes,
    nestId: source.nestId,
    photos: source.photos.map(({id, width, height}) => ({id, width, height})),
  };
}

/** Splits `content` into units of merging. Values that change together are one unit. */
function getValuesByPath(content: RecordContent): Record<string, unknown> {
  const commonValues: Record<(typeof COMMON_FIELD_PATHS)[number], unknown> = {
    type: content.type,
    speciesCode: content.speciesCode,
    observedAt: [content.observedAt, content.dateSource],
    locEncrypted: [
      content.locEncrypted ?? content.location,
      content.locAccuracyM,
    ],
    notes: content.notes,
    nestId: content.nestId,
  };
  return Object.fromEntries([
    ...Object.entries(commonValues),
    ...getFields(content.type).map(field => [
      getDetailPath(field),
      getDetailValue(content.details, field),
    ]),
    ...content.photos.map(photo => [getPhotoPath(photo), true]),
  ]);
}

export function listDifferingPaths(
  first: RecordContent,
  second: RecordContent,
): string[] {
  const firstValues = getValuesByPath(first);
  const secondValues = getValuesByPath(second);
  return Object.keys({...firstValues, ...secondValues}).filter(
    path => !isEqual(firstValues[path], secondValues[path]),
  );
}

/** Returns `target` with the fields at `paths` taken from `source`. */
export function copyFields(
  target: RecordContent,
  source: RecordContent,
  paths: readonly string[],
): RecordContent {
  const selectContent = (path: string): RecordContent =>
    paths.includes(path) ? source : target;
  const {observedAt, dateSource} = selectContent('observedAt');
  const {location, locEncrypted, locAccuracyM, regionCode} =
    selectContent('locEncrypted');
  const sourcePhotoIds = new Set(source.photos.map(photo => photo.id));
  const targetPhotoIds = new Set(target.photos.map(photo => photo.id));
  return {
    ...buildTypedDetails(selectContent('type').type, field => {
      const path = source.type === target.type ? getDetailPath(field) : 'type';
      return getDetailValue(selectContent(path).details, field);
    }),
    speciesCode: selectContent('speciesCode').speciesCode,
    observedAt,
    dateSource,
    location,
    locEncrypted,
    locAccuracyM,
    regionCode,
    notes: selectContent('notes').notes,
    nestId: selectContent('nestId').nestId,
    photos: [
      ...target.photos.filter(
        photo =>
          sourcePhotoIds.has(photo.id) || !paths.includes(getPhotoPath(photo)),
      ),
      ...source.photos.filter(
        photo =>
          !targetPhotoIds.has(photo.id) && paths.includes(getPhotoPath(photo)),
      ),
    ],
  };
}

/**
 * Keeps `versions` within the server's limit by dropping entries of removed
 * photos. Every device drops the same ones, so that their versions converge.
 */
export function pruneFieldVersions(
  versions: FieldVersions,
  content: RecordContent,
): FieldVersions {
  const excessCount = Object.keys(versions).length - MAX_FIELD_VERSION_COUNT;
  if (excessCount <= 0) {
    return versions;
  }
  const values = getValuesByPath(content);
  const droppedPaths = Object.keys(versions)
    .filter(path => path.startsWith(PHOTO_PATH_PREFIX) && !(path in values))
    .sort()
    .slice(0, excessCount);
  return Object.fromEntries(
    Object.entries(versions).filter(([path]) => !droppedPaths.includes(path)),
  );
}
