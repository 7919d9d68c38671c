import ImageResizer from '@bam.tech/react-native-image-resizer';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import * as DocumentPicker from '@react-native-documents/picker';
import axios from 'axios';
import {
  Appearance,
  Linking,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import * as ImagePicker from 'react-native-image-picker';
import * as Keychain from 'react-native-keychain';
import {getLocales} from 'react-native-localize';
import MapView, {UrlTile} from 'react-native-maps';
import QuickCrypto from 'react-native-quick-crypto';
import type {AppDependencies} from '../components/app-dependencies';
import type {BuildSettings} from '../models/build-settings';
import {systemClock} from '../services/system-clock';
import {createAppConfig} from './app-config';
import {
  createAndroidDateTimePicker,
  createIosDateTimePicker,
} from './date-time-picker';
import {createFileSystem} from './file-system';
import {createImageResizer} from './image-resizer';
import {createKeyValueStorage} from './key-value-storage';
import {createLocaleProvider} from './locale-provider';
import {createLocationProvider} from './location-provider';
import {createNativeMap} from './native-map';
import {createNetworkMonitor} from './network-monitor';
import {createPhotoPicker} from './photo-picker';
import {createSystemUi} from './system-ui';
import {sweepTemporaryFiles} from './temporary-files';
import {createTileStore} from './tile-store';
import {createTokenStorage} from './token-storage';

/** Call once, at launch: it also removes the temporary photos of earlier processes. */
export function createNativeDependencies(
  buildSettings: BuildSettings,
): AppDependencies {
  const isAndroid = Platform.OS === 'android';
  const tileStore = createTileStore(BlobUtil.fs);
  sweepTemporaryFiles(BlobUtil.fs, isAndroid);
  return {
    httpAdapter: axios.getAdapter('xhr'),
    keyValueStorage: createKeyValueStorage(createAsyncStorage),
    tokenStorage: createTokenStorage(Keychain),
    locationProvider: createLocationProvider({
      geolocation: Geolocation,
      permissionsAndroid: PermissionsAndroid,
      isAndroid,
    }),
    networkMonitor: createNetworkMonitor(NetInfo),
    photoPicker: createPhotoPicker({
      imagePicker: ImagePicker,
      documentPicker: DocumentPicker,
      permissionsAndroid: PermissionsAndroid,
      isAndroid,
    }),
    imageResizer: createImageResizer(ImageResizer),
    fileSystem: createFileSystem(BlobUtil.fs, QuickCrypto.randomUUID),
    tileStore,
    crypto: QuickCrypto,
    localeProvider: createLocaleProvider(getLocales),
    clock: systemClock,
    systemUi: createSystemUi(Linking, Appearance),
    config: createAppConfig(buildSettings, {
      isAndroid,
      bundleUrl: NativeModules.SourceCode.getConstants().scriptURL,
    }),
    MapComponent: createNativeMap({
      MapView,
      UrlTile,
      tileCachePath: tileStore.directoryPath,
      isAndroid,
    }),
    DateTimePickerComponent: isAndroid
      ? createAndroidDateTimePicker(DateTimePickerAndroid)
      : createIosDateTimePicker(DateTimePicker),
  };
}
