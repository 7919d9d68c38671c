import type {Language} from '../../models/language';
import type {ThemeName} from '../../stylesheets/themes';
import type {AppOptions, BrowserHarness} from '../support/browser-harness';
import {
  createScreenDriver,
  type ScreenDriver,
  type TextKey,
} from './screen-driver';

/** One state of a screen, dialog, modal or toast. */
export interface CatalogScreen {
  name: string;
  /** A text that is shown once the state is reached. */
  expectedKey: TextKey;
  /** False if night mode has no such state. */
  isShownAtNight?: boolean;
  /** Leads here from the tour's previous screen. */
  navigate?(driver: ScreenDriver): Promise<unknown>;
}

/** The screens that one simulated phone visits, in order. */
export interface Tour {
  name: string;
  appOptions: AppOptions;
  screens: CatalogScreen[];
}

export interface DisplaySettings {
  language: Language;
  theme: ThemeName;
  width: keyof typeof HEIGHT_BY_WIDTH;
  fontScale?: number;
  deviceScaleFactor?: number;
}

/** The smallest supported phone and a common one, in dp. */
export const HEIGHT_BY_WIDTH = {320: 568, 390: 844};

/** In the past, so that the server accepts every record. */
const DEVICE_TIME = '2025-12-10T09:00:00-10:00';

/** Calls `visitScreen` on each of the tour's screens. */
export async function runTour(
  harness: BrowserHarness,
  {appOptions, screens}: Tour,
  {width, fontScale = 1, ...settings}: DisplaySettings,
  visitScreen: (screenName: string, driver: ScreenDriver) => Promise<void>,
) {
  const app = await harness.openApp({
    ...appOptions,
    ...settings,
    locale: settings.language,
    viewport: {width, height: HEIGHT_BY_WIDTH[width]},
    time: DEVICE_TIME,
    isMotionReduced: true,
    controls: {...appOptions.controls, fontScale},
  });
  const driver = createScreenDriver(harness, app, settings.language);
  for (const {name, expectedKey, isShownAtNight = true, navigate} of screens) {
    if (settings.theme === 'night' && !isShownAtNight) {
      continue;
    }
    try {
      await navigate?.(driver);
      await driver.waitForText(expectedKey);
    } catch (error) {
      throw new Error(`Screen "${name}" was not reached: ${error}`);
    }
    await visitScreen(name, driver);
  }
  await harness.closeApps();
}
