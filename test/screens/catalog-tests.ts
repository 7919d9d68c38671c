import {setUpBrowserHarness} from '../support/browser-harness';
import {findAxeViolations} from './axe-audit';
import {TOURS} from './catalog';
import {findGreenOrBlueLight} from './night-audit';
import {findDefects} from './screen-audit';
import {runTour} from './tour';

/** The languages with the longest texts. The tours alternate between them. */
const TESTED_LANGUAGES = ['fr', 'es'] as const;

/** The least room for text, and the lowest contrast. */
const WORST_CASE_SETTINGS = {theme: 'night', width: 320, fontScale: 2} as const;

const TOUR_TIMEOUT_MS = 180_000;

/** Defines a test for each of the language's tours, which runs every audit on every screen. */
export function defineCatalogTests(
  language: (typeof TESTED_LANGUAGES)[number],
) {
  const harness = setUpBrowserHarness();
  const tours = TOURS.filter(
    (_tour, index) =>
      TESTED_LANGUAGES[index % TESTED_LANGUAGES.length] === language,
  );

  test.each(tours)(
    'the $name screens have no defect in night mode, at 320 dp with doubled text',
    async tour => {
      const defects: string[] = [];
      await runTour(
        harness,
        tour,
        {...WORST_CASE_SETTINGS, language},
        async (screenName, driver) => {
          defects.push(
            ...(await findDefects(screenName, driver, [
              findAxeViolations,
              findGreenOrBlueLight,
            ])),
          );
        },
      );
      expect(defects).toEqual([]);
    },
    TOUR_TIMEOUT_MS,
  );
}
