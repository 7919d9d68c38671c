import {randomUUID, webcrypto} from 'node:crypto';
import {type AxiosAdapter, AxiosError} from 'axios';
import type {
  ImageResizer,
  LocationErrorCode,
  LocationFix,
  LocationProvider,
  NetworkMonitor,
  PhotoPicker,
  PhotoPickerResult,
  ServiceDependencies,
} from '../../services/dependencies';
import {createFakeClock, type FakeClock} from './fake-clock';
import {
  createFakeFileSystem,
  createFakeKeyValueStorage,
  createFakeTokenStorage,
  type FakeFileSystem,
  type FakeKeyValueStorage,
  type FakeTokenStorage,
} from './fake-storage';
import {createFakeTileStore} from './fake-tile-store';
import {TEST_PUBLIC_KEY_PEM} from './location-keys';

interface FakeNetworkMonitor extends NetworkMonitor {
  readonly isConnected: boolean;
  setConnected(isConnected: boolean): void;
}

interface FakeLocationProvider extends LocationProvider {
  emitFix(fix: LocationFix): void;
  emitError(code: LocationErrorCode): void;
  getWatcherCount(): number;
}

interface FakePhotoPicker extends PhotoPicker {
  /** Each `pickPhotos` call takes the first; with none left, it is cancelled. */
  queuedResults: PhotoPickerResult[];
}

export interface FakeDependencies extends ServiceDependencies {
  clock: FakeClock;
  fileSystem: FakeFileSystem;
  keyValueStorage: FakeKeyValueStorage;
  locationProvider: FakeLocationProvider;
  networkMonitor: FakeNetworkMonitor;
  photoPicker: FakePhotoPicker;
  tileStore: ReturnType<typeof createFakeTileStore>;
  tokenStorage: FakeTokenStorage;
}

function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const listeners = new Set<(isConnected: boolean) => void>();
  const monitor = {
    isConnected: true,
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(monitor.isConnected);
      return () => {
        listeners.delete(listener);
      };
    },
    setConnected(isConnected: boolean) {
      monitor.isConnected = isConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
  return monitor;
}

function createFakeLocationProvider(): FakeLocationProvider {
  const watchers = new Set<Parameters<LocationProvider['watchPosition']>>();
  return {
    watchPosition(...watcher) {
      watchers.add(watcher);
      return () => {
        watchers.delete(watcher);
      };
    },
    emitFix: fix => watchers.forEach(([onFix]) => onFix(fix)),
    emitError: code => watchers.forEach(([, onError]) => onError(code)),
    getWatcherCount: () => watchers.size,
  };
}

function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    queuedResults: [],
    pickPhotos: async () =>
      picker.queuedResults.shift() ?? {status: 'cancelled'},
  };
  return picker;
}

/** Copies the bytes unchanged, and reports a 4:3 image of the largest size. */
function createFakeImageResizer(fileSystem: FakeFileSystem): ImageResizer {
  return {
    resizeImage: async (uri, {maxDimensionPx}) => ({
      uri: fileSystem.writeTemporaryFile(fileSystem.readFile(uri)),
      width: maxDimensionPx,
      height: Math.round(maxDimensionPx * 0.75),
    }),
  };
}

const unreachableAdapter: AxiosAdapter = async config => {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};

/**
 * In-memory dependencies. The server is unreachable unless `httpAdapter` is
 * given, and every request fails while `networkMonitor` is disconnected. To
 * simulate a relaunch, pass the same result to `createAppStores` again.
 */
export function createFakeDependencies<
  Overrides extends Partial<ServiceDependencies> = Record<never, never>,
>(overrides?: Overrides): Omit<FakeDependencies, keyof Overrides> & Overrides;
export function createFakeDependencies({
  httpAdapter = unreachableAdapter,
  ...overrides
}: Partial<FakeDependencies> = {}): FakeDependencies {
  const fileSystem = overrides.fileSystem ?? createFakeFileSystem();
  const networkMonitor = overrides.networkMonitor ?? createFakeNetworkMonitor();
  return {
    httpAdapter: config =>
      networkMonitor.isConnected === false
        ? unreachableAdapter(config)
        : httpAdapter(config),
    keyValueStorage: createFakeKeyValueStorage(),
    tokenStorage: createFakeTokenStorage(),
    locationProvider: createFakeLocationProvider(),
    networkMonitor,
    photoPicker: createFakePhotoPicker(),
    imageResizer: createFakeImageResizer(fileSystem),
    fileSystem,
    tileStore: createFakeTileStore(),
    crypto: {randomUUID: () => randomUUID(), subtle: webcrypto.subtle},
    localeProvider: {getLanguageCodes: () => ['en']},
    clock: createFakeClock(),
    systemUi: {openAppSettings: async () => {}, forceDarkAppearance() {}},
    config: {
      apiUrl: 'https://api.honulog.test',
      locationPublicKeyPem: TEST_PUBLIC_KEY_PEM,
      mapTileUrl: null,
      isMapViewAvailable: true,
      appVersion: '1.0.0',
    },
    ...overrides,
  };
}
