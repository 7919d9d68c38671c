import {readFileSync} from 'node:fs';
import type {Browser, Locator, Request} from 'playwright-core';
import {
  DEVICE_CONTROLS_KEY,
  type DeviceControls,
} from '../../dev/device-controls';

export interface BrowserDeviceOptions {
  viewport?: {width: number; height: number};
  deviceScaleFactor?: number;
  /** The device's language tag. */
  locale?: string;
  /** An IANA name. */
  timeZone?: string;
  /** Starts the clock at this time, and lets `page.clock` move it. */
  time?: string | number | Date;
  isMotionReduced?: boolean;
  /** Network, GPS, photo permission, storage and text size. */
  controls?: Partial<DeviceControls>;
}

/** A file's path, or a JPEG's bytes. */
type PhotoFile = string | Uint8Array;

const ACTION_TIMEOUT_MS = 30_000;

function serializeControls(controls: Partial<DeviceControls>) {
  return JSON.stringify({state: controls, version: 0});
}

/** Opens the app at `origin` in a browser context of its own, and waits until it renders. */
export async function openBrowserDevice(
  browser: Browser,
  origin: string,
  colorScheme: 'light' | 'dark',
  options: BrowserDeviceOptions,
) {
  const controls = {...options.controls};
  const context = await browser.newContext({
    viewport: options.viewport ?? {width: 390, height: 844},
    deviceScaleFactor: options.deviceScaleFactor,
    locale: options.locale ?? 'en-US',
    timezoneId: options.timeZone ?? 'Pacific/Tahiti',
    colorScheme,
    reducedMotion: options.isMotionReduced ? 'reduce' : 'no-preference',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript(
    ([key, value]) =>
      localStorage.setItem(key, localStorage.getItem(key) ?? value),
    [DEVICE_CONTROLS_KEY, serializeControls(controls)] as const,
  );
  if (options.time !== undefined) {
    await context.clock.install({time: options.time});
  }

  const page = await context.newPage();
  const requests: Request[] = [];
  const consoleErrors: string[] = [];
  context.on('request', request => requests.push(request));
  page.on('pageerror', error =>
    consoleErrors.push(error.stack ?? error.message),
  );
  page.on('console', message => {
    if (message.type() === 'error') {
      consoleErrors.push(message.text());
    }
  });

  /** Restarts the app; its storage and the device controls persist. */
  async function reloadApp() {
    await page.goto(`${origin}/app.html`);
    try {
      await page.getByRole('button').first().waitFor();
    } catch (cause) {
      throw new Error(`The app did not render: ${consoleErrors.join('\n')}`, {
        cause,
      });
    }
  }

  async function setControls(changes: Partial<DeviceControls>) {
    await page.evaluate(
      ([key, value]) => {
        localStorage.setItem(key, value);
        window.dispatchEvent(new StorageEvent('storage', {key}));
      },
      [
        DEVICE_CONTROLS_KEY,
        serializeControls(Object.assign(controls, changes)),
      ] as const,
    );
  }

  /** Presses `button`, and gives `files` to the photo picker that it opens. */
  async function attachPhotos(button: Locator, ...files: PhotoFile[]) {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button.click(),
    ]);
    await fileChooser.setFiles(
      files.map((file, index) => ({
        name: `photo-${index}.jpg`,
        mimeType: 'image/jpeg',
        buffer:
          typeof file === 'string' ? readFileSync(file) : Buffer.from(file),
      })),
    );
  }

  await reloadApp();
  return {
    page,
    origin,
    /** Every request since the context opened, `blob:` URLs included. */
    requests,
    /** Console errors and uncaught exceptions. */
    consoleErrors,
    reloadApp,
    setControls,
    goOffline: () => setControls({networkMode: 'offline'}),
    goOnline: () => setControls({networkMode: 'online'}),
    attachPhotos,
  };
}
