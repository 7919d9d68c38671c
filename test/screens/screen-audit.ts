import {findLayoutDefects} from './layout-audit';
import type {ScreenDriver} from './screen-driver';
import {findRawText} from './text-audit';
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

/** Audits the current screen's layout, text and console, then runs `extraAudits`. */
export async function findDefects(
  screenName: string,
  driver: ScreenDriver,
  extraAudits: Audit[],
) {
  await waitForLayout(driver);
  const defects: string[] = [];
  for (const runAudit of [
    findLayoutDefects,
    findRawText,
    takeConsoleErrors,
    ...extraAudits,
  ]) {
    defects.push(...(await runAudit(driver)));
  }
  return defects.map(defect => `${screenName}: ${defect}`);
}
