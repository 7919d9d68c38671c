import axe from 'axe-core';
import type {ScreenDriver} from './screen-driver';

/** Each of these concerns web documents only. */
const DISABLED_RULES = [
  // A native screen has no landmarks.
  'region',
  // A native scroll view needs no focus for a screen reader or a keyboard to scroll it.
  'scrollable-region-focusable',
];

export async function findAxeViolations({page, topLayer}: ScreenDriver) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({content: axe.source});
  }
  return topLayer.evaluate(
    async (layer, rules) => {
      const {violations} = await (
        window as unknown as {axe: typeof axe}
      ).axe.run(layer, {
        rules,
        resultTypes: ['violations'],
        selectors: false,
        preload: false,
      });
      return violations.flatMap(({id, nodes}) =>
        nodes.map(
          ({failureSummary, html}) => `${id}: ${failureSummary}\n${html}`,
        ),
      );
    },
    Object.fromEntries(DISABLED_RULES.map(id => [id, {enabled: false}])),
  );
}
