import type {ParseKeys} from 'i18next';
import type {Route} from 'playwright-core';
import {PREVIEW_ROUTES} from '../../dev/preview-routes';
import {STATUS_BY_ERROR_CODE} from '../../models/api-errors';
import type {Language} from '../../models/language';
import {createI18n} from '../../translation';
import type {BrowserHarness, TestApp} from '../support/browser-harness';

export type TextKey = ParseKeys;

/** Operates `app` in `language`, addressing each control by its translation key. */
export function createScreenDriver(
  harness: BrowserHarness,
  app: TestApp,
  language: Language,
) {
  const {page} = app;
  const {t} = createI18n(language);
  const topLayer = page.locator('#root, [aria-modal]').last();

  /** The source of a regular expression in which each placeholder matches any text. */
  function createPattern(key: TextKey) {
    return String(t(key, {skipInterpolation: true}))
      .replace(/[.*+?^$()|[\]\\]/g, '\\$&')
      .replace(/{{\w+}}/g, '.+')
      .replace(/\s/g, '\\s');
  }

  function getControl(
    role: Parameters<typeof page.getByRole>[0],
    key: TextKey,
  ) {
    return topLayer
      .getByRole(role, {name: new RegExp(`^${createPattern(key)}$`)})
      .last();
  }

  /** `requestLine` is a method and a path prefix, such as `POST /photos`. */
  function interceptRequests(
    requestLine: string,
    handleRoute: (route: Route) => unknown,
  ) {
    const [method, path] = requestLine.split(' ');
    return page.route(
      url => url.pathname.startsWith(PREVIEW_ROUTES.api + path),
      route =>
        route.request().method() === method
          ? handleRoute(route)
          : route.fallback(),
    );
  }

  let resumeRequests = () => {};

  return {
    ...app,
    harness,
    /** The topmost modal, or else the app's root. */
    topLayer,
    getControl,
    async pressButtons(...keys: TextKey[]) {
      for (const key of keys) {
        await getControl('button', key).click();
      }
    },
    /** Presses the first button whose name starts with the text of `key`. */
    pressRow: (key: TextKey) =>
      topLayer
        .getByRole('button', {name: new RegExp(`^${createPattern(key)}`)})
        .first()
        .click(),
    /** Presses the first button that shows a record's own `text`, such as a marker code. */
    pressRecord: (text: string | RegExp) =>
      topLayer.getByRole('button', {name: text}).first().click(),
    openTab: (name: 'Home' | 'Observations' | 'Species' | 'Settings') =>
      getControl('tab', `common.tabs.${name}`).click(),
    selectOption: (key: TextKey) => getControl('radio', key).click(),
    toggleCheckbox: (key: TextKey) => getControl('checkbox', key).click(),
    async fillFields(textByKey: Partial<Record<TextKey, string>>) {
      for (const [key, text] of Object.entries(textByKey)) {
        await getControl('textbox', key as TextKey).fill(text);
      }
    },
    /** Waits for the text of `key`, as visible text or as an accessibility label. */
    waitForText(key: TextKey) {
      const pattern = new RegExp(createPattern(key));
      return topLayer
        .getByText(pattern)
        .or(topLayer.getByLabel(pattern))
        .filter({visible: true})
        .first()
        .waitFor();
    },
    /** Answers matching requests with the API error `code`, until `restoreRequests`. */
    refuseRequests: (
      requestLine: string,
      code: keyof typeof STATUS_BY_ERROR_CODE,
    ) =>
      interceptRequests(requestLine, route =>
        route.fulfill({
          status: STATUS_BY_ERROR_CODE[code],
          json: {error: {code, message: `${requestLine} is refused`}},
        }),
      ),
    /** Leaves matching requests pending, until `restoreRequests`. */
    suspendRequests(requestLine: string) {
      const resumption = new Promise<void>(resolve => {
        resumeRequests = resolve;
      });
      return interceptRequests(requestLine, route =>
        resumption.then(() => route.continue()),
      );
    },
    restoreRequests() {
      resumeRequests();
      return page.unrouteAll({behavior: 'wait'});
    },
  };
}

export type ScreenDriver = ReturnType<typeof createScreenDriver>;
