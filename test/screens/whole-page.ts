import type {ScreenDriver} from './screen-driver';

/** A virtualized list mounts more rows after each resize. */
const MAX_RESIZE_COUNT = 3;

/** Waits for `onLayout` callbacks, fonts and images. */
export function waitForLayout({page}: ScreenDriver) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    await Promise.allSettled([
      document.fonts.ready,
      ...[...document.images].map(image => image.decode()),
    ]);
  });
}

function measureScrollRange({topLayer}: ScreenDriver) {
  return topLayer.evaluate(layer =>
    Math.max(
      0,
      ...[...layer.querySelectorAll('div')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );
}

/** Runs `inspectPage` with a viewport tall enough that nothing scrolls. */
export async function inspectWholePage<Result>(
  driver: ScreenDriver,
  inspectPage: () => Promise<Result>,
) {
  const {page} = driver;
  const viewport = page.viewportSize();
  let {height} = viewport;
  await waitForLayout(driver);
  for (let resizeCount = 0; resizeCount < MAX_RESIZE_COUNT; resizeCount++) {
    const scrollRange = await measureScrollRange(driver);
    if (scrollRange === 0) {
      break;
    }
    height += scrollRange;
    await page.setViewportSize({...viewport, height});
    await waitForLayout(driver);
  }
  const result = await inspectPage();
  await page.setViewportSize(viewport);
  return result;
}
