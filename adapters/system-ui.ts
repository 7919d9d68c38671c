import type {Appearance, Linking} from 'react-native';
import type {SystemUi} from '../services/dependencies';

export function createSystemUi(
  linking: Pick<typeof Linking, 'openSettings'>,
  appearance: Pick<typeof Appearance, 'setColorScheme'>,
): SystemUi {
  return {
    openAppSettings: () => linking.openSettings(),
    forceDarkAppearance: isForced =>
      appearance.setColorScheme(isForced ? 'dark' : 'unspecified'),
  };
}
