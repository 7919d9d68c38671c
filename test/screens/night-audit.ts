import sharp from 'sharp';
import type {ScreenDriver} from './screen-driver';
import {inspectWholePage} from './whole-page';

/** Reports the first pixel of the whole page, photos aside, whose green or blue is not 0. */
export async function findGreenOrBlueLight(driver: ScreenDriver) {
  const screenshot = await inspectWholePage(driver, () =>
    driver.page.screenshot({style: '[data-testid=photo] {visibility: hidden}'}),
  );
  const {data, info} = await sharp(screenshot)
    .raw()
    .toBuffer({resolveWithObject: true});
  for (let offset = 0; offset < data.length; offset += info.channels) {
    if (data[offset + 1] > 0 || data[offset + 2] > 0) {
      const pixelIndex = offset / info.channels;
      const position = [
        pixelIndex % info.width,
        Math.floor(pixelIndex / info.width),
      ];
      return [
        `the pixel at ${position} is rgb(${data.subarray(offset, offset + 3).join()})`,
      ];
    }
  }
  return [];
}
