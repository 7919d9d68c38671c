/** The paths that the page's own origin serves besides the app's files. */
export const PREVIEW_ROUTES = {
  /** Proxied to the server without this prefix, so that it needs no CORS. */
  api: '/api',
  config: '/preview/config',
  seed: '/preview/seed',
  inbox: '/preview/inbox',
} as const;

/** The values that a native build takes from its build settings. */
export interface PreviewConfig {
  locationPublicKeyPem: string;
  mapTileUrl: string | null;
  isMapViewAvailable: boolean;
}

export async function fetchPreviewJson<Body>(path: string): Promise<Body> {
  const response = await fetch(path);
  if (!response.ok) {
    throw new Error(`GET ${path} returned status ${response.status}`);
  }
  return response.json();
}
