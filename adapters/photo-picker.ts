import type * as DocumentPicker from '@react-native-documents/picker';
import type {PermissionsAndroid} from 'react-native';
import type * as ImagePicker from 'react-native-image-picker';
import type {PhotoPicker, PhotoPickerResult} from '../services/dependencies';

export interface PhotoPickerLibraries {
  imagePicker: Pick<typeof ImagePicker, 'launchCamera' | 'launchImageLibrary'>;
  documentPicker: Pick<
    typeof DocumentPicker,
    'pick' | 'keepLocalCopy' | 'isErrorWithCode' | 'errorCodes'
  >;
  permissionsAndroid: Pick<typeof PermissionsAndroid, 'request'>;
  isAndroid: boolean;
}

/** A lower `quality` or a maximum size makes the picker re-encode, which drops the metadata. */
const ORIGINAL_PHOTO_OPTIONS = {mediaType: 'photo', quality: 1} as const;

/** `copyUris` has an undefined entry for each photo whose copy failed. */
function createPickedResult(
  copyUris: (string | undefined)[],
  excessCount = 0,
): PhotoPickerResult {
  const uris = copyUris.filter(uri => uri !== undefined);
  const failedCount = copyUris.length - uris.length;
  return uris.length > 0
    ? {status: 'picked', uris, excessCount, failedCount}
    : {status: 'unavailable'};
}

function convertResponse({
  didCancel,
  errorCode,
  assets = [],
}: ImagePicker.ImagePickerResponse): PhotoPickerResult {
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode === 'permission') {
    return {status: 'permission_denied'};
  }
  // A cloud-only photo picked offline has a URI but no file. In a mixed
  // selection its URI is kept, so that the caller reports it as unreadable.
  return assets.some(asset => asset.fileSize)
    ? createPickedResult(assets.map(asset => asset.uri))
    : {status: 'unavailable'};
}

/** Android's Photo Picker zeroes GPS tags; the document picker keeps them. */
async function pickAndroidDocuments(
  {documentPicker, permissionsAndroid}: PhotoPickerLibraries,
  selectionLimit: number,
): Promise<PhotoPickerResult> {
  // After a refusal the photos are still readable, without their location.
  await permissionsAndroid.request('android.permission.ACCESS_MEDIA_LOCATION');
  const documents = await documentPicker.pick({
    mode: 'open',
    type: 'image/*',
    allowMultiSelection: selectionLimit > 1,
  });
  const copyUris: (string | undefined)[] = [];
  for (const {uri} of documents.slice(0, selectionLimit)) {
    // Each call copies into a new directory, so `fileName` cannot collide.
    const [copy] = await documentPicker.keepLocalCopy({
      files: [{uri, fileName: 'photo'}],
      destination: 'cachesDirectory',
    });
    copyUris.push(copy.status === 'success' ? copy.localUri : undefined);
  }
  return createPickedResult(copyUris, documents.length - copyUris.length);
}

export function createPhotoPicker(
  libraries: PhotoPickerLibraries,
): PhotoPicker {
  const {imagePicker, documentPicker, isAndroid} = libraries;
  return {
    async pickPhotos(source, selectionLimit) {
      // image-picker reads a `selectionLimit` of 0 as unlimited.
      if (selectionLimit < 1) {
        return {status: 'cancelled'};
      }
      if (source === 'camera') {
        return convertResponse(
          await imagePicker.launchCamera({
            ...ORIGINAL_PHOTO_OPTIONS,
            saveToPhotos: false,
            presentationStyle: 'fullScreen',
          }),
        );
      }
      if (!isAndroid) {
        return convertResponse(
          await imagePicker.launchImageLibrary({
            ...ORIGINAL_PHOTO_OPTIONS,
            selectionLimit,
            assetRepresentationMode: 'compatible',
          }),
        );
      }
      try {
        return await pickAndroidDocuments(libraries, selectionLimit);
      } catch (error) {
        const isCancelled =
          documentPicker.isErrorWithCode(error) &&
          error.code === documentPicker.errorCodes.OPERATION_CANCELED;
        return {status: isCancelled ? 'cancelled' : 'unavailable'};
      }
    },
  };
}
