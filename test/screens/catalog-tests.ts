import {setUpBrowserHarness} from '../support/browser-harness';
import {TOURS} from './catalog';
import {findLayoutDefects} from './layout-audit';
import type {ScreenDriver} from './screen-driver';
import {findRawText} from './text-audit';
import {type DisplaySettings, runTour} from './tour';
import {waitForLayout} from './whole-page';

type Audit = (driver: ScreenDriver) => Promise<string[]>;

/** Chromium itself logs each HTTP error status, which the tours provoke. */
async function takeConsoleErrors({consoleErrors}: ScreenDriver) {
  return consoleErrors
    .splice(0)
    .filter(
      message => !/server responded with a status of (?!404)/.test(message),
    );
}

/** Defines one test for each tour, which audits the layout, text and console of each screen. */
export function defineCatalogTests(
  settings: DisplaySettings,
  ...extraAudits: Audit[]
) {
  const harness = setUpBrowserHarness();
  const audits = [
    findLayoutDefects,
    findRawText,
    ...extraAudits,
    takeConsoleErrors,
  ];

  test.each(TOURS)('the $name screens have no defect', async tour => {
    const defects: string[] = [];
    await runTour(harness, tour, settings, async (screenName, driver) => {
      await waitForLayout(driver);
      for (const runAudit of audits) {
        for (const defect of await runAudit(driver)) {
          defects.push(`${screenName}: ${defect}`);
        }
      }
    });
    expect(defects).toEqual([]);
  });
}
