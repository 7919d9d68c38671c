import type {AxiosAdapter} from 'axios';
import type {AppDependencies} from '../components/app-dependencies';
import {version} from '../package.json';
import {systemClock} from '../services/system-clock';
import type {DeviceControlsStore} from './device-controls';
import {applyNetworkMode} from './network-conditions';
import {PREVIEW_ROUTES, type PreviewConfig} from './preview-routes';
import {BrowserDateTimePicker} from './stand-ins/BrowserDateTimePicker';
import {BrowserMap} from './stand-ins/BrowserMap';
import type {DeviceDatabase} from './stand-ins/device-database';
import {createFileSystem} from './stand-ins/file-system';
import {imageResizer} from './stand-ins/image-resizer';
import {createLocationProvider} from './stand-ins/location-provider';
import {createNetworkMonitor} from './stand-ins/network-monitor';
import {createPhotoPicker} from './stand-ins/photo-picker';
import {createKeyValueStorage, createTokenStorage} from './stand-ins/storage';
import {tileStore} from './stand-ins/tile-store';

interface BrowserDevice {
  config: PreviewConfig;
  controls: DeviceControlsStore;
  database: DeviceDatabase;
  backendAdapter: AxiosAdapter;
}

export function createBrowserDependencies({
  config,
  controls,
  database,
  backendAdapter,
}: BrowserDevice): AppDependencies {
  return {
    httpAdapter: applyNetworkMode(
      backendAdapter,
      () => controls.getState().networkMode,
    ),
    keyValueStorage: createKeyValueStorage(database.keyValues, controls),
    tokenStorage: createTokenStorage(database.keystore),
    locationProvider: createLocationProvider(controls),
    networkMonitor: createNetworkMonitor(controls),
    photoPicker: createPhotoPicker(controls),
    imageResizer,
    fileSystem: createFileSystem(database.photos),
    crypto: window.crypto,
    localeProvider: {
      getLanguageCodes: () =>
        navigator.languages.map(tag => new Intl.Locale(tag).language),
    },
    clock: systemClock,
    systemUi: {
      // The panel holds the simulated phone's permissions.
      openAppSettings: async () =>
        window.parent.document.getElementById('permissions')?.focus(),
      forceDarkAppearance(isForced) {
        document.documentElement.style.colorScheme = isForced ? 'dark' : '';
      },
    },
    config: {
      ...config,
      apiUrl: window.location.origin + PREVIEW_ROUTES.api,
      appVersion: version,
    },
    tileStore,
    MapComponent: BrowserMap,
    DateTimePickerComponent: BrowserDateTimePicker,
  };
}
