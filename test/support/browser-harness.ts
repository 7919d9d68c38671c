/// <reference types="jest" />
import axios from 'axios';
import {createSeason} from '../../dev/seed/season';
import {seedAccount} from '../../dev/seed/seed-account';
import {
  createSeedObservation,
  type SeedObservationFields,
} from '../../dev/seed/seed-observation';
import type {DeviceSeed} from '../../dev/seed/seed-types';
import {TEST_PASSWORD} from '../../dev/seed/test-logins';
import type {Credentials} from '../../models/account';
import type {Language} from '../../models/language';
import type {Role} from '../../models/roles';
import type {ThemeName} from '../../stylesheets/themes';
import {type BrowserDeviceOptions, openBrowserDevice} from './browser-device';
import buildBrowserApp from './build-browser-app';
import {launchChromium} from './chromium';
import {TEST_PUBLIC_KEY_PEM} from './location-keys';
import {startPreviewServer} from './preview-server';
import {startTestServer, type TestServerOptions} from './test-server';
import type {PreviewConfig} from '../../dev/preview-routes';

export type TestAccount = Credentials & {role: Role};

export interface AppOptions extends BrowserDeviceOptions {
  /** Signs in to a new account with this role. Without `role` or `account`, the user is a guest. */
  role?: Role;
  account?: TestAccount;
  /** Defaults to true. */
  hasCompletedOnboarding?: boolean;
  language?: Language;
  homeRegion?: string;
  theme?: ThemeName;
  /** Records logged on this device. `'season'` is the seed season, relative to `time`. */
  observations?: 'season' | SeedObservationFields[];
  /** False leaves `observations` queued; they stay so only while offline. */
  shouldSync?: boolean;
  /** The address of a proxy in front of the server. */
  proxyUrl?: string;
  /** Build settings. */
  config?: Partial<PreviewConfig>;
}

function createDeviceSeed(options: AppOptions, account?: TestAccount) {
  const {observations: fields = [], language, homeRegion} = options;
  const observations =
    fields === 'season'
      ? createSeason(
          account ?? {email: crypto.randomUUID(), role: null},
          new Date(options.time ?? Date.now()).getTime(),
        )
      : fields.map(createSeedObservation);
  const seed: DeviceSeed = {
    settings: {
      hasCompletedOnboarding: options.hasCompletedOnboarding ?? true,
      isNightMode: options.theme === 'night',
      ...(language && {language}),
      ...(homeRegion && {homeRegion}),
    },
    sessions: [
      {
        credentials: account
          ? {email: account.email, password: account.password}
          : null,
        observations,
        shouldSync: options.shouldSync ?? true,
        shouldSignOut: false,
      },
    ],
  };
  return {seed, observations};
}

/** Starts the real server and Chromium. Outside Jest, it first builds the current source. */
export async function startBrowserHarness(serverOptions?: TestServerOptions) {
  if (!process.env.BROWSER_APP_DIRECTORY) {
    await buildBrowserApp();
  }
  const browser = await launchChromium();
  const server = await startTestServer(serverOptions);
  const client = axios.create({baseURL: server.url, proxy: false});
  const previewServers: {close(): void}[] = [];
  let accountCount = 0;

  async function createAccount(role: Role): Promise<TestAccount> {
    const email = `user${++accountCount}@example.org`;
    const account = {email, password: TEST_PASSWORD, role};
    await seedAccount({client, setRole: server.setRole}, account);
    return account;
  }

  /** Opens the app on a new simulated phone. */
  async function openApp(options: AppOptions = {}) {
    const account =
      options.account ?? (options.role && (await createAccount(options.role)));
    const {seed, observations} = createDeviceSeed(options, account);
    const previewServer = await startPreviewServer(
      options.proxyUrl ? {...server, url: options.proxyUrl} : server,
      {
        locationPublicKeyPem: TEST_PUBLIC_KEY_PEM,
        mapTileUrl: null,
        isMapViewAvailable: true,
        ...options.config,
      },
      seed,
    );
    previewServers.push(previewServer);
    const device = await openBrowserDevice(
      browser,
      previewServer.origin,
      options.theme === 'dark' ? 'dark' : 'light',
      options,
    );
    const {getSentBytes} = previewServer;
    return {...device, account, observations, getSentBytes};
  }

  async function closeApps() {
    await Promise.all(browser.contexts().map(context => context.close()));
    previewServers.splice(0).forEach(previewServer => previewServer.close());
  }

  async function stop() {
    await closeApps();
    await browser.close();
    await server.stop();
  }

  return {server, client, createAccount, openApp, closeApps, stop};
}

export type BrowserHarness = Awaited<ReturnType<typeof startBrowserHarness>>;
export type TestApp = Awaited<ReturnType<BrowserHarness['openApp']>>;

/** Gives a Jest file one harness, and closes its apps after each test. */
export function setUpBrowserHarness(serverOptions?: TestServerOptions) {
  const harness = {} as BrowserHarness;
  beforeAll(async () =>
    Object.assign(harness, await startBrowserHarness(serverOptions)),
  );
  afterEach(() => harness.closeApps());
  afterAll(() => harness.stop());
  return harness;
}
