import type {AxiosAdapter} from 'axios';
import type {Coordinates} from '../models/location';
import type {TileStore} from './tile-cache-service';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Up to 999 entries are one transaction; more are written in order, 999 at a time. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface TokenStorage {
  /** Null when no token is stored; rejects when the keystore cannot be read. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface LocationFix {
  coordinates: Coordinates;
  accuracyM: number;
  timestampMs: number;
}

export type LocationErrorCode = 'permission_denied' | 'unavailable';

export interface LocationProvider {
  /** Requests the permission, then reports every fix, stale and coarse ones too. */
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onError: (code: LocationErrorCode) => void,
  ): Unsubscribe;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, possibly asynchronously, and on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickerResult =
  /** `uris` are temporary copies, owned by the app, with their metadata intact. */
  | {
      status: 'picked';
      uris: string[];
      /** Selected photos past `selectionLimit`, which were not copied. */
      excessCount: number;
      /** Selected photos whose copy failed. */
      failedCount: number;
    }
  | {status: 'cancelled' | 'permission_denied' | 'unavailable'};

export interface PhotoPicker {
  pickPhotos(
    source: PhotoSource,
    selectionLimit: number,
  ): Promise<PhotoPickerResult>;
}

export interface ResizedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageResizer {
  /**
   * Writes a temporary, upright JPEG without metadata. Never enlarges.
   * `quality` is from 0 to 100. A phone runs concurrent calls one at a time.
   */
  resizeImage(
    uri: string,
    options: {maxDimensionPx: number; quality: number},
  ): Promise<ResizedImage>;
}

/** Temporary files are addressed by URI; files in the durable photo directory by name. */
export interface FileSystem {
  /** Reads the first `byteCount` bytes, or the whole file if it is shorter. */
  readTemporaryFile(uri: string, byteCount: number): Promise<Uint8Array>;
  removeTemporaryFile(uri: string): Promise<void>;
  moveToPhotoDirectory(uri: string, fileName: string): Promise<void>;
  writePhotoFile(fileName: string, bytes: Uint8Array): Promise<void>;
  listPhotoFiles(): Promise<string[]>;
  /** Succeeds when the file does not exist. */
  removePhotoFile(fileName: string): Promise<void>;
  /** A URI for `Image` and `resizeImage`, valid until the app exits; null if the file is missing. */
  getPhotoUri(fileName: string): Promise<string | null>;
  /** Appends the file to `formData` as an `image/jpeg` part; rejects if it is missing. */
  appendPhotoFile(
    formData: FormData,
    fieldName: string,
    fileName: string,
  ): Promise<void>;
}

/** The subset of Web Crypto that the app calls. */
export interface CryptoProvider {
  randomUUID(): string;
  subtle: {
    importKey(
      format: 'spki',
      keyData: Uint8Array<ArrayBuffer>,
      algorithm: {name: 'RSA-OAEP'; hash: 'SHA-256'},
      isExtractable: boolean,
      usages: ['encrypt'],
    ): Promise<unknown>;
    encrypt(
      algorithm: {name: 'RSA-OAEP'},
      key: unknown,
      data: Uint8Array<ArrayBuffer>,
    ): Promise<ArrayBuffer>;
    digest(
      algorithm: 'SHA-256',
      data: Uint8Array<ArrayBuffer>,
    ): Promise<ArrayBuffer>;
  };
}

export interface LocaleProvider {
  /** ISO 639 codes of the device's languages, in order of preference. */
  getLanguageCodes(): string[];
}

export interface Clock {
  /** Wall-clock epoch milliseconds; can jump in both directions. */
  getTimeMs(): number;
  /** Returns a function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export interface SystemUi {
  /** Opens the app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Makes system keyboards, pickers and dialogs dark, whatever the system's setting. */
  forceDarkAppearance(isForced: boolean): void;
}

export interface AppConfig {
  apiUrl: string;
  locationPublicKeyPem: string;
  mapTileUrl: string | null;
  /** False on an Android build without a maps key, where `MapComponent` must not mount. */
  isMapViewAvailable: boolean;
  appVersion: string;
}

/** The platform capabilities that an entry point hands to services and stores. */
export interface ServiceDependencies {
  httpAdapter: AxiosAdapter;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  photoPicker: PhotoPicker;
  imageResizer: ImageResizer;
  fileSystem: FileSystem;
  tileStore: TileStore;
  crypto: CryptoProvider;
  localeProvider: LocaleProvider;
  clock: Clock;
  systemUi: SystemUi;
  config: AppConfig;
}
