/** The values that Metro compiles into `index.js`. */
export interface BuildSettings {
  /** An absolute URL or, in a debug build, a path on the Metro server. */
  apiUrl: string;
  locationPublicKeyPem: string;
  mapTileUrl: string | null;
  hasGoogleMapsKey: boolean;
  appVersion: string;
}
