import type {BuildSettings} from '../models/build-settings';
import type {AppConfig} from '../services/dependencies';

/** `bundleUrl` is the URL of the running JavaScript bundle: Metro's in a debug build. */
export function createAppConfig(
  {apiUrl, hasGoogleMapsKey, ...settings}: BuildSettings,
  {isAndroid, bundleUrl}: {isAndroid: boolean; bundleUrl: string},
): AppConfig {
  const bundleOrigin = bundleUrl.split('/', 3).join('/');
  return {
    ...settings,
    apiUrl: apiUrl.startsWith('/') ? bundleOrigin + apiUrl : apiUrl,
    isMapViewAvailable: !isAndroid || hasGoogleMapsKey,
  };
}
