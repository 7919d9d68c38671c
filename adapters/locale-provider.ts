import type {getLocales} from 'react-native-localize';
import type {LocaleProvider} from '../services/dependencies';

export function createLocaleProvider(
  getDeviceLocales: typeof getLocales,
): LocaleProvider {
  return {
    getLanguageCodes: () =>
      getDeviceLocales().map(locale => locale.languageCode),
  };
}
