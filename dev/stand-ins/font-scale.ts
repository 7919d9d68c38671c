import {Dimensions, type ScaledSize, type TextProps} from 'react-native';
import {memoizeByIdentity} from '../../models/memoize';
import type {DeviceControlsStore} from '../device-controls';

interface ReactFiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: ReactFiber | null;
}

/** react-native-web gives each `Text` and `TextInput` a `dir`. */
const UNSCALED_TEXT_SELECTOR = '[dir=auto]:not([style*=font-size])';

/** react-native-web drops both scaling props, so they are read from React's tree. */
function findMaxFontScale(element: HTMLElement): number {
  const hostFiber: ReactFiber | undefined = Object.entries(element).find(
    ([key]) => key.startsWith('__reactFiber$'),
  )?.[1];
  for (
    let fiber = hostFiber?.return;
    fiber && typeof fiber.type !== 'string';
    fiber = fiber.return
  ) {
    const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Reads every size before it writes any, so that styles are computed once. */
function scaleNewTextElements(fontScale: number): void {
  const elements = document.querySelectorAll<HTMLElement>(
    UNSCALED_TEXT_SELECTOR,
  );
  const scaledStyles = [...elements].map(element => {
    const {fontSize, lineHeight} = getComputedStyle(element);
    const scale = Math.min(fontScale, findMaxFontScale(element));
    return {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight:
        lineHeight === 'normal' ? '' : `calc(${lineHeight} * ${scale})`,
    };
  });
  elements.forEach(({style}, index) =>
    Object.assign(style, scaledStyles[index]),
  );
}

/**
 * Applies `controls.fontScale` as React Native does on a phone: to font sizes,
 * line heights and `Dimensions`. A change reloads the app, as on Android.
 */
export function simulateFontScale(controls: DeviceControlsStore): void {
  const {fontScale} = controls.getState();
  controls.subscribe(
    state => state.fontScale !== fontScale && window.location.reload(),
  );
  if (fontScale === 1) {
    return;
  }
  const getDimensions = Dimensions.get;
  const addFontScale = memoizeByIdentity((size: ScaledSize) => ({
    ...size,
    fontScale,
  }));
  Dimensions.get = dimension => addFontScale(getDimensions(dimension));
  new MutationObserver(() => scaleNewTextElements(fontScale)).observe(
    document.body,
    {subtree: true, childList: true},
  );
}
