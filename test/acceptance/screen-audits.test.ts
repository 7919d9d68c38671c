import {findAxeViolations} from '../screens/axe-audit';
import {findLayoutDefects} from '../screens/layout-audit';
import {findGreenOrBlueLight} from '../screens/night-audit';
import {createScreenDriver} from '../screens/screen-driver';
import {findRawText} from '../screens/text-audit';
import {setUpBrowserHarness} from '../support/browser-harness';

const DEFECTIVE_MARKUP = `
  <div role="button" style="width: 40px; height: 40px; background: #000100"></div>
  <div dir="auto" style="width: 40px; overflow: hidden">home.title</div>
  <div dir="auto" style="width: 40px; overflow-wrap: anywhere">swimming</div>
  <div dir="auto" style="width: 500px; color: #300">Wide</div>`;

const harness = setUpBrowserHarness();

test('the simulated text size obeys its limits, and each audit reports an inserted defect', async () => {
  const app = await harness.openApp({theme: 'night', controls: {fontScale: 2}});
  const driver = createScreenDriver(harness, app, 'en');
  const getFontSize = (text: string) =>
    app.page
      .getByText(text, {exact: true})
      .evaluate(element => parseFloat(getComputedStyle(element).fontSize));
  expect(await getFontSize('New observation')).toBe(16 * 2);
  expect(await getFontSize('Seen a turtle?')).toBe(25 * 1.5);

  await driver.topLayer.evaluate(
    (layer, markup) => layer.insertAdjacentHTML('afterbegin', markup),
    DEFECTIVE_MARKUP,
  );

  expect(await findLayoutDefects(driver)).toEqual([
    'text is truncated: "home.title"',
    'a word is broken across lines: "swimming"',
    'text overflows its container: "Wide"',
    'touch target is 40 by 40 dp: ""',
  ]);
  expect(await findRawText(driver)).toEqual([
    'a translation key is shown: "home.title"',
    'an enum value is shown: "swimming"',
  ]);
  const violations = (await findAxeViolations(driver)).join();
  expect(violations).toContain('aria-command-name');
  expect(violations).toContain('color-contrast');
  expect(await findGreenOrBlueLight(driver)).toEqual([
    'the pixel at 0,0 is rgb(0,1,0)',
  ]);
});
