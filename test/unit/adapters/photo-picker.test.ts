import type {ImagePickerResponse} from 'react-native-image-picker';
import {
  createPhotoPicker,
  type PhotoPickerLibraries,
} from '../../../adapters/photo-picker';

const ASSET = {uri: 'file:///tmp/a.jpg', fileSize: 2000};
const CLOUD_ONLY_ASSET = {uri: 'file:///tmp/b.jpg'};

function createFakeDevice(
  isAndroid: boolean,
  response: ImagePickerResponse = {assets: [ASSET]},
) {
  const pick = jest.fn();
  const libraries: PhotoPickerLibraries = {
    isAndroid,
    imagePicker: {
      launchCamera: jest.fn(async () => response),
      launchImageLibrary: jest.fn(async () => response),
    },
    documentPicker: {
      pick,
      keepLocalCopy: async ({files: [{uri}], destination}) => [
        uri.includes('offline')
          ? {status: 'error', sourceUri: uri, copyError: 'No data was copied'}
          : {
              status: 'success',
              sourceUri: uri,
              localUri: uri.replace('content:/', `file:///${destination}`),
            },
      ],
      isErrorWithCode: (error): error is Error & {code: string} =>
        'code' in error,
      errorCodes: {
        OPERATION_CANCELED: 'OPERATION_CANCELED',
        IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
        UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE',
        NULL_PRESENTER: 'NULL_PRESENTER',
      },
    },
    permissionsAndroid: {request: jest.fn(async () => 'denied' as const)},
  };
  return {...libraries, pick, picker: createPhotoPicker(libraries)};
}

test.each<[ImagePickerResponse, object]>([
  [{didCancel: true}, {status: 'cancelled'}],
  [{errorCode: 'permission'}, {status: 'permission_denied'}],
  [{errorCode: 'camera_unavailable'}, {status: 'unavailable'}],
  [{errorCode: 'others'}, {status: 'unavailable'}],
  [{assets: [CLOUD_ONLY_ASSET]}, {status: 'unavailable'}],
  [
    {assets: [ASSET, CLOUD_ONLY_ASSET, {}]},
    {
      status: 'picked',
      uris: [ASSET.uri, CLOUD_ONLY_ASSET.uri],
      excessCount: 0,
      failedCount: 1,
    },
  ],
])('converts the response %j', async (response, expectedResult) => {
  const {picker} = createFakeDevice(false, response);
  expect(await picker.pickPhotos('camera', 1)).toEqual(expectedResult);
  expect(await picker.pickPhotos('library', 2)).toEqual(expectedResult);
});

test('the iOS library is opened with no option that re-encodes', async () => {
  const {picker, imagePicker} = createFakeDevice(false);
  await picker.pickPhotos('library', 4);
  expect(imagePicker.launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    quality: 1,
    selectionLimit: 4,
    assetRepresentationMode: 'compatible',
  });
});

test('a limit of 0, which the library reads as unlimited, opens nothing', async () => {
  const {picker, imagePicker} = createFakeDevice(false);
  expect(await picker.pickPhotos('library', 0)).toEqual({status: 'cancelled'});
  expect(imagePicker.launchImageLibrary).not.toHaveBeenCalled();
});

test('a capture is not saved to the shared gallery', async () => {
  const {picker, imagePicker} = createFakeDevice(true);
  await picker.pickPhotos('camera', 1);
  expect(imagePicker.launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({saveToPhotos: false}),
  );
});

describe('the Android library', () => {
  test('copies readable documents up to the limit and counts the others, without the media permission too', async () => {
    const {picker, pick, permissionsAndroid} = createFakeDevice(true);
    pick.mockResolvedValue(
      ['a', 'offline', 'b', 'c', 'd'].map(name => ({uri: `content://${name}`})),
    );
    expect(await picker.pickPhotos('library', 3)).toEqual({
      status: 'picked',
      uris: ['file:///cachesDirectory/a', 'file:///cachesDirectory/b'],
      excessCount: 2,
      failedCount: 1,
    });
    expect(permissionsAndroid.request).toHaveBeenCalledWith(
      'android.permission.ACCESS_MEDIA_LOCATION',
    );
    expect(pick).toHaveBeenCalledWith(expect.objectContaining({mode: 'open'}));
  });

  test.each([
    ['OPERATION_CANCELED', 'cancelled'],
    ['UNABLE_TO_OPEN_FILE_TYPE', 'unavailable'],
  ])('reports %s as %s', async (code, status) => {
    const {picker, pick} = createFakeDevice(true);
    pick.mockRejectedValue({code});
    expect(await picker.pickPhotos('library', 1)).toEqual({status});
  });
});
