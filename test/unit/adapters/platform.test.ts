import type {NetInfoState} from '@react-native-community/netinfo';
import {createAppConfig} from '../../../adapters/app-config';
import {createLocaleProvider} from '../../../adapters/locale-provider';
import {createNetworkMonitor} from '../../../adapters/network-monitor';
import {createSystemUi} from '../../../adapters/system-ui';

test('the network monitor probes no host, and treats an unknown state as connected', () => {
  let isProbeEnabled = true;
  const unsubscribe = jest.fn();
  const listener = jest.fn();
  const monitor = createNetworkMonitor({
    configure({reachabilityShouldRun}) {
      isProbeEnabled = reachabilityShouldRun?.() ?? true;
    },
    addEventListener(onChange) {
      expect(isProbeEnabled).toBe(false);
      for (const isConnected of [null, false, true]) {
        onChange({isConnected, isInternetReachable: false} as NetInfoState);
      }
      return unsubscribe;
    },
  });
  expect(monitor.subscribe(listener)).toBe(unsubscribe);
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test('the locale provider drops the region', () => {
  const provider = createLocaleProvider(() => [
    {languageCode: 'fr', countryCode: 'PF', languageTag: 'fr-PF', isRTL: false},
  ]);
  expect(provider.getLanguageCodes()).toEqual(['fr']);
});

test('the system UI opens the settings, and forces and releases dark mode', async () => {
  const openSettings = jest.fn();
  const setColorScheme = jest.fn();
  const systemUi = createSystemUi({openSettings}, {setColorScheme});
  await systemUi.openAppSettings();
  systemUi.forceDarkAppearance(true);
  systemUi.forceDarkAppearance(false);
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(setColorScheme.mock.calls.flat()).toEqual(['dark', 'unspecified']);
});

describe('app config', () => {
  const settings = {
    apiUrl: 'https://api.example.org',
    locationPublicKeyPem: 'key',
    mapTileUrl: null,
    hasGoogleMapsKey: false,
    appVersion: '1.0.0',
  };

  test.each([
    [settings.apiUrl, 'assets://index.android.bundle', settings.apiUrl],
    ['/api', 'http://10.0.2.2:8081/index.bundle', 'http://10.0.2.2:8081/api'],
  ])('resolves %s from the bundle %s', (apiUrl, bundleUrl, expectedUrl) => {
    const device = {isAndroid: true, bundleUrl};
    expect(createAppConfig({...settings, apiUrl}, device).apiUrl).toBe(
      expectedUrl,
    );
  });

  test.each([
    [true, false, false],
    [true, true, true],
    [false, false, true],
  ])(
    'with isAndroid %s and hasGoogleMapsKey %s, isMapViewAvailable is %s',
    (isAndroid, hasGoogleMapsKey, isMapViewAvailable) => {
      const device = {isAndroid, bundleUrl: ''};
      expect(
        createAppConfig({...settings, hasGoogleMapsKey}, device),
      ).toMatchObject({isMapViewAvailable});
    },
  );
});
