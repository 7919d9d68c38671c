import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import sharp from 'sharp';
import {z} from 'zod';
import {LANGUAGES} from '../../models/language';
import {startBrowserHarness} from '../support/browser-harness';
import {findAxeViolations} from './axe-audit';
import {TOURS} from './catalog';
import {findDefects} from './screen-audit';
import type {ScreenDriver} from './screen-driver';
import {type DisplaySettings, runTour} from './tour';
import {inspectWholePage, waitForLayout} from './whole-page';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const THEME_NAMES = ['light', 'dark', 'night'] as const;
const WIDTHS = [320, 390] as const;

const README_SCREENS_BY_THEME = {
  light: /^(home|form|logbook|detail-excavation)$/,
  night: /^detail-nest$/,
};

const optionsSchema = z.object({
  language: z.array(z.enum(LANGUAGES)).default([...LANGUAGES]),
  theme: z.array(z.enum(THEME_NAMES)).default([...THEME_NAMES]),
  width: z
    .array(z.coerce.number().pipe(z.literal(WIDTHS)))
    .default([...WIDTHS]),
  'font-scale': z.coerce.number().positive().default(1),
  screen: z.string().default(''),
  axe: z.boolean().default(false),
  readme: z.boolean().default(false),
});

/** Runs each tour as far as its last screen that matches `screenPattern`. */
async function visitScreens(
  settings: DisplaySettings,
  screenPattern: RegExp,
  visitScreen: (screenName: string, driver: ScreenDriver) => Promise<unknown>,
) {
  const harness = await startBrowserHarness();
  try {
    for (const tour of TOURS) {
      const lastIndex = tour.screens.findLastIndex(({name}) =>
        screenPattern.test(name),
      );
      if (lastIndex < 0) {
        continue;
      }
      const screens = tour.screens.slice(0, lastIndex + 1);
      await runTour(
        harness,
        {...tour, screens},
        settings,
        async (name, driver) => {
          if (screenPattern.test(name)) {
            await visitScreen(name, driver);
          }
        },
      );
    }
  } finally {
    await harness.stop();
  }
}

async function captureCatalog(options: z.infer<typeof optionsSchema>) {
  const fontScale = options['font-scale'];
  for (const language of options.language) {
    for (const theme of options.theme) {
      for (const width of options.width) {
        const outputDirectory = path.join(
          PROJECT_DIRECTORY,
          'build/screenshots',
          `${language}-${theme}-${width}-x${fontScale}`,
        );
        await visitScreens(
          {language, theme, width, fontScale},
          new RegExp(options.screen),
          async (name, driver) => {
            for (const defect of await findDefects(
              name,
              driver,
              options.axe ? [findAxeViolations] : [],
            )) {
              console.error(defect);
              process.exitCode = 1;
            }
            await inspectWholePage(driver, () =>
              driver.page.screenshot({
                path: path.join(outputDirectory, `${name}.png`),
              }),
            );
          },
        );
        console.log(outputDirectory);
      }
    }
  }
}

async function captureReadmeScreens() {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'docs/screenshots');
  mkdirSync(outputDirectory, {recursive: true});
  for (const theme of ['light', 'night'] as const) {
    await visitScreens(
      {language: 'en', theme, width: 390, deviceScaleFactor: 2},
      README_SCREENS_BY_THEME[theme],
      async (name, driver) => {
        await waitForLayout(driver);
        await sharp(await driver.page.screenshot())
          .png({palette: true, effort: 10})
          .toFile(
            path.join(
              outputDirectory,
              `${theme === 'night' ? theme : name}.png`,
            ),
          );
      },
    );
  }
  console.log(outputDirectory);
}

async function main() {
  const {values} = parseArgs({
    options: {
      language: {type: 'string', multiple: true},
      theme: {type: 'string', multiple: true},
      width: {type: 'string', multiple: true},
      'font-scale': {type: 'string'},
      screen: {type: 'string'},
      axe: {type: 'boolean'},
      readme: {type: 'boolean'},
    },
  });
  const {data: options, error} = optionsSchema.safeParse(values);
  if (error) {
    throw new Error(z.prettifyError(error));
  }
  await (options.readme ? captureReadmeScreens() : captureCatalog(options));
}

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
